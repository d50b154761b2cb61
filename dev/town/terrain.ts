import { METRES_PER_DEGREE, type Point } from '@doorproof/domain';

/** Metres east and north of the town's centre. */
export type Spot = [east: number, north: number];

/** One spot is a node, and more are a way. */
export interface Shape {
  tags: Record<string, string | undefined>;
  spots: Spot[];
  closed?: boolean;
}

export const CENTRE: Point = { lat: 23.62, lon: 78.21 };
export const WARD_M = 820;
export const RIVER_HALF_WIDTH_M = 60;

const NARROWING = Math.cos((CENTRE.lat * Math.PI) / 180);
const toSixPlaces = (degrees: number) => Math.round(degrees * 1e6) / 1e6;

export const pointAt = ([east, north]: Spot): Point => ({
  lat: toSixPlaces(CENTRE.lat + north / METRES_PER_DEGREE),
  lon: toSixPlaces(CENTRE.lon + east / (METRES_PER_DEGREE * NARROWING)),
});

/** The town is planned on a square grid of wards, which this bends until no two are alike. */
export function onGrid(column: number, row: number): Spot {
  const { sin } = Math;
  return [
    WARD_M * (column + 0.16 * row) +
      170 * sin(row * 0.9 + column * 0.5) +
      70 * sin(column * 2.1 + 1) +
      28 * sin(row * 2.9 - column * 1.3),
    WARD_M * (row - 0.14 * column) +
      160 * sin(column * 0.8 - row * 0.4 + 3) +
      60 * sin(row * 2.3) +
      26 * sin(column * 3.1 + row * 1.1),
  ];
}

export const riverNorth = (east: number) =>
  1150 + 0.22 * east + 380 * Math.sin(east / 900) + 90 * Math.sin(east / 370);

export const railNorth = (east: number) =>
  -1250 + 0.2 * east + 260 * Math.sin(east / 2100);

/** Off the river's banks and the railway's land. */
export const isBuildable = ([east, north]: Spot): boolean =>
  Math.abs(north - riverNorth(east)) > RIVER_HALF_WIDTH_M + 85 &&
  Math.abs(north - railNorth(east)) > 35;

/** `steps + 1` values, evenly spread over both ends. */
export const trace = <Value>(
  from: number,
  to: number,
  steps: number,
  at: (position: number) => Value,
): Value[] =>
  Array.from({ length: steps + 1 }, (_, step) =>
    at(from + ((to - from) * step) / steps),
  );

/** The stretches of a lane that remain once the river and the railway have cut it. */
export function buildableStretches(spots: Spot[]): Spot[][] {
  const stretches: Spot[][] = [[]];
  for (const spot of spots) {
    if (isBuildable(spot)) stretches.at(-1)?.push(spot);
    else stretches.push([]);
  }
  return stretches.filter(stretch => stretch.length > 2);
}

/** A rounded, uneven outline, as of a pond or a wood. */
export const blob = ([east, north]: Spot, radiusM: number): Spot[] =>
  trace(0, 2 * Math.PI, 40, (angle): Spot => {
    const reach =
      radiusM *
      (1 +
        0.2 * Math.sin(2 * angle + east) +
        0.1 * Math.sin(5 * angle + north));
    return [east + reach * Math.cos(angle), north + reach * Math.sin(angle)];
  }).slice(1);
