import { MINUTE_MS } from '@doorproof/domain';
import { lruMemoize } from '@reduxjs/toolkit';

/** Hermes knows only the zones that the phone's system does. Undefined stands for the device's own. */
export const knownZone = lruMemoize((timeZone: string | undefined) => {
  try {
    return Intl.DateTimeFormat('en-US', { timeZone }) && timeZone;
  } catch {
    return undefined;
  }
});

// A formatter is slow to make, and every row of a list asks.
const readerIn = lruMemoize(
  (timeZone: string | undefined) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone: knownZone(timeZone),
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      hourCycle: 'h23',
    }),
);

// Hermes only guesses at `formatToParts` on iOS, and on Android calls the first hour 24 regardless.
const offsetMinutesAt = lruMemoize(
  (timeZone: string | undefined, minuteMs: number) => {
    const numbers = readerIn(timeZone).format(minuteMs).match(/\d+/g) ?? [];
    const [month = 1, day, year = 0, hour = 0, minute] = numbers.map(Number);
    return (
      (Date.UTC(year, month - 1, day, hour % 24, minute) - minuteMs) / MINUTE_MS
    );
  },
);

/** What a clock in that zone shows at an instant, and how far it is ahead of UTC. */
export function wallClock(timeZone: string | undefined, instant: number) {
  const offsetMinutes = offsetMinutesAt(
    timeZone,
    instant - (instant % MINUTE_MS),
  );
  const shown = new Date(instant + offsetMinutes * MINUTE_MS).toISOString();
  return { day: shown.slice(0, 10), time: shown.slice(11, 19), offsetMinutes };
}
