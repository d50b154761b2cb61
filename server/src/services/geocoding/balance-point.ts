import { METRES_PER_DEGREE, type Point } from '@doorproof/domain';
import { metresPerDegreeOfLongitude } from './places';

/** Where a weight that is spread over a disc balances, by sampling it on a grid. */
export function balancePoint(
  centre: Point,
  { radiusM, stepM }: { radiusM: number; stepM: number },
  weightAt: (point: Point, distanceM: number) => number,
): Point {
  const metresPerLon = metresPerDegreeOfLongitude(centre.lat);
  const sums = { lat: 0, lon: 0, weight: 0 };
  for (let north = -radiusM; north <= radiusM; north += stepM) {
    for (let east = -radiusM; east <= radiusM; east += stepM) {
      const distanceM = Math.hypot(north, east);
      if (distanceM > radiusM) continue;
      const lat = centre.lat + north / METRES_PER_DEGREE;
      const lon = centre.lon + east / metresPerLon;
      const weight = weightAt({ lat, lon }, distanceM);
      sums.lat += lat * weight;
      sums.lon += lon * weight;
      sums.weight += weight;
    }
  }
  return { lat: sums.lat / sums.weight, lon: sums.lon / sums.weight };
}
