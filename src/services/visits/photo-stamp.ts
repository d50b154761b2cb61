import type { Fix } from '../../platform';
import { wallClock } from '../wall-clock';

const twoDigits = (value: number) => String(Math.floor(value)).padStart(2, '0');

function timeOf(instant: number, timeZone: string | undefined): string {
  const { day, time, offsetMinutes } = wallClock(timeZone, instant);
  const apart = Math.abs(offsetMinutes);
  const sign = offsetMinutes < 0 ? '-' : '+';
  return `${day} ${time} ${sign}${twoDigits(apart / 60)}:${twoDigits(apart % 60)}`;
}

const placeOf = ({ lat, lon, accuracyM }: Fix) =>
  `${lat.toFixed(6)}, ${lon.toFixed(6)} ±${Math.round(accuracyM)} m`;

/** The lines drawn on a photo. The client reads them, so they ignore the app's language. */
export const photoStamp = (
  takenAt: number,
  timeZone: string | undefined,
  fix: Fix | null,
): string =>
  [timeOf(takenAt, timeZone), fix ? placeOf(fix) : 'No GPS fix'].join('\n');
