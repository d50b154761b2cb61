import { LIMITS } from '../limits';

/** The wait after the given number of failures in a row, counted from 1. */
export const retryDelayMs = (failures: number): number =>
  Math.min(LIMITS.retry.firstMs * 2 ** (failures - 1), LIMITS.retry.longestMs);
