import { format } from 'date-fns/format';
import type { Fix } from '../../platform';

const placeOf = ({ lat, lon, accuracyM }: Fix) =>
  `${lat.toFixed(6)}, ${lon.toFixed(6)} ±${Math.round(accuracyM)} m`;

/** The lines drawn on a photo. The client reads them, so they ignore the app's language. */
export const photoStamp = (takenAt: number, fix: Fix | null): string =>
  [
    format(takenAt, 'yyyy-MM-dd HH:mm:ss xxx'),
    fix ? placeOf(fix) : 'No GPS fix',
  ].join('\n');
