import { haversineM, METRES_PER_DEGREE, type Point } from '@doorproof/domain';
import { polygonArea, polygonCentroid } from 'd3-polygon';
import type { LonLat } from '../../osm/geometry-index';
import type { Geometry } from '../../osm/read-extract';
import type { Line } from '../../osm/rings';
import { metresPerDegreeOfLongitude } from '../places';

const STEP_M = 50;

const toPoint = ([lon, lat]: LonLat): Point => ({ lat, lon });

export const between = (from: Point, to: Point, share: number): Point => ({
  lat: from.lat + (to.lat - from.lat) * share,
  lon: from.lon + (to.lon - from.lon) * share,
});

interface Extent {
  centre: Point;
  /** The distance from the middle to the corner of a square as large as the shape. */
  reachM: number;
}

function extentOfRing(ring: Line): Extent {
  const origin = toPoint(ring[0] ?? [0, 0]);
  const metresPerLon = metresPerDegreeOfLongitude(origin.lat);
  const inMetres = ring.map(([lon, lat]): [number, number] => [
    (lon - origin.lon) * metresPerLon,
    (lat - origin.lat) * METRES_PER_DEGREE,
  ]);
  const reachM = Math.sqrt(Math.abs(polygonArea(inMetres)) / 2);
  const [east, north] = reachM > 1 ? polygonCentroid(inMetres) : [0, 0];
  const lat = origin.lat + north / METRES_PER_DEGREE;
  return { centre: { lat, lon: origin.lon + east / metresPerLon }, reachM };
}

/** That of an area's largest part. A line is taken at its middle point. */
export function extentOf({ type, coordinates }: Geometry): Extent {
  if (type === 'MultiPolygon') {
    return coordinates
      .map(([outer = []]) => extentOfRing(outer))
      .reduce((one, other) => (other.reachM > one.reachM ? other : one));
  }
  const points = type === 'Point' ? [coordinates] : coordinates.flat();
  return { centre: toPoint(points[points.length >> 1] ?? [0, 0]), reachM: 0 };
}

/** The line with points added, each with its distance from the start. */
export function walk(line: Line): { point: Point; alongM: number }[] {
  let alongM = 0;
  return line.map(toPoint).flatMap((to, at, points) => {
    const from = points[at - 1] ?? to;
    const lengthM = haversineM(from, to);
    const steps = Math.ceil(lengthM / STEP_M) || 1;
    return Array.from({ length: steps }, (_, step) => ({
      point: between(from, to, (step + 1) / steps),
      alongM: (alongM += lengthM / steps),
    }));
  });
}

/** Cuts a line into pieces of about the given length. */
export function piecesOf(line: Line, lengthM: number): Point[][] {
  const pieces: Point[][] = [[]];
  for (const { point, alongM } of walk(line)) {
    pieces.at(-1)?.push(point);
    if (alongM >= pieces.length * lengthM) pieces.push([point]);
  }
  return pieces.filter(piece => piece.length > 1);
}
