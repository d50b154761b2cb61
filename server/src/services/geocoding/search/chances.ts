import { LIMITS, type Point } from '@doorproof/domain';
import { sumBy } from 'es-toolkit';
import { squaredDistanceFrom } from '../places';
import type { Scored } from './survey';

/** A spot, and the probability that the door is at or close to it. */
export interface Chance extends Point {
  chance: number;
}

// These two are squares of metres.
const CLOSE = LIMITS.mismatchDistanceM ** 2;
const PULLING = 3 * CLOSE;
// A share of the likeliest spot's chance.
const WORTH_CLIMBING = 0.002;
const MOST_STARTS = 15;
const CLIMBING_STEPS = 10;

/** Likeliest first. */
export function chancesOf(spots: Scored[]): Chance[] {
  const best = Math.max(...spots.map(spot => spot.score));
  const total = sumBy(spots, spot => Math.exp(spot.score - best));
  return spots
    .map(({ lat, lon, score }) => ({
      lat,
      lon,
      chance: Math.exp(score - best) / total,
    }))
    .sort((a, b) => b.chance - a.chance);
}

/** 1 at the pin, a half at the distance where a visit is flagged, and then nearly 0. */
const closeness = (squaredM: number) => 1 / (1 + (squaredM / CLOSE) ** 2);

export const isClose = (one: Point, other: Point): boolean =>
  squaredDistanceFrom(one)(other) <= CLOSE;

export function chanceAround(pin: Point, chances: Chance[]): number {
  const squaredM = squaredDistanceFrom(pin);
  return sumBy(chances, spot => spot.chance * closeness(squaredM(spot)));
}

/** Moves a pin to where the chances around it balance. */
function climb(start: Point, chances: Chance[]): Point {
  const fromStart = squaredDistanceFrom(start);
  const nearby = chances.filter(spot => fromStart(spot) < 4 * PULLING);
  let pin = start;
  for (let step = 0; step < CLIMBING_STEPS; step++) {
    const squaredM = squaredDistanceFrom(pin);
    let [lat, lon, total] = [0, 0, 0];
    for (const spot of nearby) {
      const share = squaredM(spot) / PULLING;
      const pull = spot.chance * Math.max(0, 1 - share);
      lat += spot.lat * pull;
      lon += spot.lon * pull;
      total += pull;
    }
    pin = { lat: lat / total, lon: lon / total };
  }
  return pin;
}

function wellApart<Spot extends Point>(spots: Spot[], most: number): Spot[] {
  const kept: Spot[] = [];
  for (const spot of spots) {
    if (kept.length === most) break;
    if (!kept.some(other => isClose(other, spot))) kept.push(spot);
  }
  return kept;
}

/** The pins that are likeliest to be close to the door, best first. */
export function bestPins(chances: Chance[]): Chance[] {
  const least = WORTH_CLIMBING * (chances[0]?.chance ?? 0);
  const starts = chances.filter(spot => spot.chance >= least);
  const pins = wellApart(starts, MOST_STARTS)
    .map(start => climb(start, chances))
    .map(pin => ({ ...pin, chance: chanceAround(pin, chances) }))
    .sort((a, b) => b.chance - a.chance);
  return wellApart(pins, MOST_STARTS);
}
