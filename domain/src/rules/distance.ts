import { LIMITS } from '../limits';
import { pointOf, type Point } from '../model/place';
import type { Capture } from '../model/verification';

const EARTH_RADIUS_M = 6_371_000;

const radians = (degrees: number) => (degrees * Math.PI) / 180;

/** Of latitude, anywhere. */
export const METRES_PER_DEGREE = EARTH_RADIUS_M * radians(1);

export function haversineM(from: Point, to: Point): number {
  const haversine =
    Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(radians(from.lat)) *
      Math.cos(radians(to.lat)) *
      Math.sin(radians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** To a tenth of a metre, so that rounding noise never decides a limit. Null without a fix. */
export function distanceFromPinM(
  capture: Pick<Capture, 'gpsLat' | 'gpsLon'>,
  pin: Point,
): number | null {
  const fix = pointOf(capture.gpsLat, capture.gpsLon);
  return fix && Math.round(haversineM(fix, pin) * 10) / 10;
}

export const isMismatch = (distanceM: number | null): boolean =>
  distanceM !== null && distanceM > LIMITS.mismatchDistanceM;

/** Devices report an unknown accuracy as zero or less. */
export const isAccurate = (accuracyM: number | null): boolean =>
  accuracyM !== null && accuracyM > 0 && accuracyM <= LIMITS.gps.accuracyM;
