import type { Clock } from '../platform';

/**
 * Returns a reader of the milliseconds since `from`. Neither clock will do alone: the user can wind
 * the time back, and uptime stands still while a phone sleeps.
 */
export function startStopwatch(clock: Clock, from = clock.now()): () => number {
  const uptime = clock.elapsed();
  return () => Math.max(clock.now() - from, clock.elapsed() - uptime);
}
