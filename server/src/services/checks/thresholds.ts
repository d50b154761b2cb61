import { MINUTE_MS, SECOND_MS } from '@doorproof/domain';

/** They stay on the server, where no phone can read them. docs/flags.md says how they were chosen. */
export const THRESHOLDS = {
  photoLikeness: 0.97,
  photoAwayM: 200,
  photoOutsideMs: 30 * MINUTE_MS,
  travelKmH: 100,
  spotM: 60,
  addressesApartM: 1000,
  shortestVisitMs: 90 * SECOND_MS,
};

export type Thresholds = typeof THRESHOLDS;
