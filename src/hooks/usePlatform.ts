import type { Platform } from '../platform';
import { useRuntime } from '../redux';

export const usePlatform = (): Platform => useRuntime().platform;
