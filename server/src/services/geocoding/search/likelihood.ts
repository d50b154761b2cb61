import { METRES_PER_DEGREE, type Point } from '@doorproof/domain';
import { sumBy } from 'es-toolkit';
import { metresPerDegreeOfLongitude } from '../places';
import type { Traits } from './traits';
import FITTED from './weights.json';
import type { Witness } from './witnesses';

/** How much each trait adds to the log of a word's say, and of its hills' volume and radius. */
export type Weights = Record<
  'say' | 'volume' | 'radius',
  Partial<Record<string, number>>
>;

/** A place on the map of odds: high and narrow for a landmark, low and wide for a city. */
export interface Hill {
  /** Its top, in degrees. */
  north: number;
  east: number;
  /** Twice the square of its radius in degrees. */
  width: number;
  height: number;
  traits: Traits;
}

/** One word's hills, and how much they count beside the other words'. */
export interface Voice {
  traits: Traits;
  say: number;
  hills: Hill[];
}

// A word that tells nothing leaves the address anywhere within about this distance.
const ANYWHERE_M = 20_000;

function factorOf(traits: Traits, weights: Weights['say']): number {
  let sum = 0;
  for (const trait in traits) {
    if (traits[trait]) sum += Number(traits[trait]) * (weights[trait] ?? 0);
  }
  return Math.exp(sum);
}

export const voicesOf = (
  witnesses: Witness[],
  weights: Weights = FITTED,
): Voice[] =>
  witnesses.map(({ traits, meanings }) => {
    const wordVolume = factorOf(traits, weights.volume);
    const wordRadius = factorOf(traits, weights.radius);
    const hills = meanings.flatMap(each => {
      const volume =
        each.belief * wordVolume * factorOf(each.traits, weights.volume);
      const radiusM =
        each.radiusM * wordRadius * factorOf(each.traits, weights.radius);
      return each.points.map(({ lat, lon }) => ({
        north: lat,
        east: lon,
        width: 2 * (radiusM / METRES_PER_DEGREE) ** 2,
        height: volume * (ANYWHERE_M / radiusM) ** 2,
        traits: each.traits,
      }));
    });
    return { traits, hills, say: factorOf(traits, weights.say) };
  });

/** A point from which hills are measured. */
export class Viewpoint {
  private readonly north: number = NaN;
  private readonly east: number = NaN;
  private readonly shrink: number = NaN;

  constructor({ lat, lon }: Point) {
    this.north = lat;
    this.east = lon;
    this.shrink = metresPerDegreeOfLongitude(lat) / METRES_PER_DEGREE;
  }

  /** From 1 on the hill's top towards 0. The hill's height falls as its square. */
  nearnessOf(hill: Hill): number {
    const north = hill.north - this.north;
    const east = (hill.east - this.east) * this.shrink;
    return hill.width / (hill.width + north * north + east * east);
  }

  /** How much likelier one word makes this point than a point far from all its hills. */
  oddsFrom({ hills }: Voice): number {
    let odds = 1;
    for (const hill of hills) {
      const nearness = this.nearnessOf(hill);
      odds += hill.height * nearness * nearness;
    }
    return odds;
  }
}

/**
 * How well a point explains each word of the address, as a log of odds.
 * A word that points elsewhere, such as a wrong PIN, adds nothing but rules nothing out.
 */
export function scoreAt(point: Point, voices: Voice[]): number {
  const here = new Viewpoint(point);
  return sumBy(voices, voice => voice.say * Math.log(here.oddsFrom(voice)));
}
