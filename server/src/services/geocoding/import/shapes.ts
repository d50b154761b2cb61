import { haversineM, type Point } from '@doorproof/domain';
import type { LonLat } from '../../osm/geometry-index';
import type { Geometry } from '../../osm/read-extract';
import type { Line } from '../../osm/rings';

const STEP_M = 50;

const toPoint = ([lon, lat]: LonLat): Point => ({ lat, lon });

const between = (from: Point, to: Point, share: number): Point => ({
  lat: from.lat + (to.lat - from.lat) * share,
  lon: from.lon + (to.lon - from.lon) * share,
});

function cornersOf(geometry: Geometry): LonLat[] {
  switch (geometry.type) {
    case 'Point':
      return [geometry.coordinates];
    case 'MultiLineString':
      return geometry.coordinates.flat();
    case 'MultiPolygon':
      return geometry.coordinates.flat(2);
  }
}

/** The middle of a shape's bounding box, and the distance from there to its corner. */
export function extentOf(geometry: Geometry): {
  centre: Point;
  reachM: number;
} {
  const low = { lat: Infinity, lon: Infinity };
  const high = { lat: -Infinity, lon: -Infinity };
  for (const [lon, lat] of cornersOf(geometry)) {
    low.lat = Math.min(low.lat, lat);
    low.lon = Math.min(low.lon, lon);
    high.lat = Math.max(high.lat, lat);
    high.lon = Math.max(high.lon, lon);
  }
  return { centre: between(low, high, 0.5), reachM: haversineM(low, high) / 2 };
}

/** The line with points added, each with its distance from the start. */
function walk(line: Line): { point: Point; alongM: number }[] {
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
