import type { Point } from '@doorproof/domain';
import type { Tags } from '../../osm/osm-elements';
import type { Geometry } from '../../osm/read-extract';
import { balancePoint } from '../balance-point';
import type { Place } from '../places';
import { walk } from './shapes';

const LANE = /^(residential|living_street|service|pedestrian)$/;

const SQUARES_PER_DEGREE = 1000;
const SURVEY = { radiusM: 1200, stepM: 100 };
const WIDEST_PULL_M = 600;
// How much likelier an address is to be on a lane than away from any.
const LANE_ODDS = 10;

export const isLane = ({ highway = '' }: Tags): boolean => LANE.test(highway);

function squareOf({ lat, lon }: Point) {
  const row = Math.floor((lat + 90) * SQUARES_PER_DEGREE);
  const column = Math.floor((lon + 180) * SQUARES_PER_DEGREE);
  return {
    tile: ((row >> 5) << 14) | (column >> 5),
    row: row & 31,
    bit: 1 << (column & 31),
  };
}

/** Which squares of about 100 m have a lane, at a bit each. Lanes are mapped where names and houses are not. */
export class Lanes {
  private readonly tiles = new Map<number, Int32Array>();

  add(geometry: Geometry): void {
    if (geometry.type !== 'MultiLineString') return;
    for (const { point } of geometry.coordinates.flatMap(walk)) {
      const { tile, row, bit } = squareOf(point);
      const rows = this.tiles.get(tile) ?? new Int32Array(32);
      rows[row] = (rows[row] ?? 0) | bit;
      this.tiles.set(tile, rows);
    }
  }

  /** The middle of an area's built-up part, away from its fields, lake or airfield. */
  middleOf(area: Place): Point {
    const pullM = Math.min(area.radiusM, WIDEST_PULL_M);
    return balancePoint(
      area,
      SURVEY,
      (point, distanceM) =>
        (this.has(point) ? LANE_ODDS : 1) *
        Math.exp(-((distanceM / pullM) ** 2) / 2),
    );
  }

  private has(point: Point): boolean {
    const { tile, row, bit } = squareOf(point);
    return Boolean((this.tiles.get(tile)?.[row] ?? 0) & bit);
  }
}
