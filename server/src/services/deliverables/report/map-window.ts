import { haversineM, tilePosition, type Point } from '@doorproof/domain';
import type { Box } from '../pdf/print-style';

export interface Spot {
  x: number;
  y: number;
}

export type MapWindow = ReturnType<typeof windowOnto>;

const MARGIN = 19;

export const contains = (box: Box, { x, y }: Spot) =>
  x >= box.x && x <= box.x + box.width && y >= box.y && y <= box.y + box.height;

export const overlap = (a: Box, b: Box) =>
  a.x <= b.x + b.width &&
  b.x <= a.x + a.width &&
  a.y <= b.y + b.height &&
  b.y <= a.y + a.height;

/** The world's width at a latitude, by which Mercator stretches it. */
const parallelM = ({ lat }: Point) =>
  360 * haversineM({ lat, lon: 0 }, { lat, lon: 1 });

// Mercator never reaches the poles.
const onMap = ({ lat, lon }: Point): Point => ({
  lat: Math.max(-85, Math.min(85, lat)),
  lon,
});

/** Fits circles on the ground into a box on the page. World positions run from 0 to 1. */
export function windowOnto(box: Box, circles: (Point & { radiusM: number })[]) {
  const spanOf = (axis: 'x' | 'y') => {
    const edges = circles.flatMap(circle => {
      const centre = tilePosition(onMap(circle), 0)[axis];
      const reach = circle.radiusM / parallelM(onMap(circle));
      return [centre - reach, centre + reach];
    });
    const [from, to] = [Math.min(...edges), Math.max(...edges)];
    return { middle: (from + to) / 2, length: to - from };
  };
  const [across, down] = [spanOf('x'), spanOf('y')];
  const worldWidth = Math.min(
    (box.width - 2 * MARGIN) / across.length,
    (box.height - 2 * MARGIN) / down.length,
  );
  const origin = {
    x: box.x + box.width / 2 - across.middle * worldWidth,
    y: box.y + box.height / 2 - down.middle * worldWidth,
  };
  return {
    box,
    /** In points, as is everything below. */
    worldWidth,
    /** Where the world's north-west corner falls. */
    origin,
    lengthOf: (metres: number, at: Point) =>
      (metres / parallelM(onMap(at))) * worldWidth,
    spotOf(point: Point): Spot {
      const { x, y } = tilePosition(onMap(point), 0);
      return { x: origin.x + x * worldWidth, y: origin.y + y * worldWidth };
    },
  };
}
