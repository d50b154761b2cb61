import { LIMITS, MINUTE_MS } from '@doorproof/domain';
import * as z from 'zod';
import type { Platform } from '../../platform';
import { parseJson } from '../parse-json';
import { startStopwatch } from '../stopwatch';

const KEY = 'offline-allowance';

// Long enough for a phone that has signal to reach the server.
const GRACE_MS = MINUTE_MS / 2;

const tallySchema = z.object({ usedMs: z.number(), countedAt: z.number() });

/** Adds up the time since the server last accepted the user's token. */
export function createOfflineAllowance({ clock, preferences }: Platform) {
  let usedMs = 0;
  let uncountedMs = startStopwatch(clock);

  async function record(used: number): Promise<void> {
    const countedAt = clock.now();
    usedMs = used;
    uncountedMs = startStopwatch(clock, countedAt);
    // The tally before this one stays, and never grants more time than this one would.
    await preferences
      .setItem(KEY, JSON.stringify({ usedMs, countedAt }))
      .catch(() => {});
  }

  return {
    /** False when no sign-in has been counted since the app was installed. */
    async load(): Promise<boolean> {
      const stored = parseJson(await preferences.getItem(KEY));
      const { data: tally } = tallySchema.safeParse(stored);
      if (!tally) {
        return false;
      }
      usedMs = tally.usedMs;
      uncountedMs = startStopwatch(clock, tally.countedAt);
      // Set back while the app was closed, the clock says nothing of how long that was.
      if (clock.now() < tally.countedAt - LIMITS.clockOffsetMs) {
        usedMs = Math.max(usedMs, LIMITS.offlineSessionMs - GRACE_MS);
      }
      return true;
    },

    isSpent(): boolean {
      void record(usedMs + uncountedMs());
      return usedMs > LIMITS.offlineSessionMs;
    },

    refill: () => record(0),
    forget: () => preferences.removeItem(KEY),
  };
}
