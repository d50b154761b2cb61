import type { Point } from '@doorproof/domain';
import { sumBy } from 'es-toolkit';
import { METRES_PER_DEGREE, metresPerDegreeOfLongitude } from '../places';
import { weightOf, type Phrase, type Word } from '../text/parse-address';
import type { Clue } from './clues';

// A word that tells nothing leaves the address anywhere within about this distance.
const ANYWHERE_M = 30_000;
// The prominence of all the places of a name that the map does not have.
const UNMAPPED = 0.5;
const NEAR_M = 150;
const NEAR_SHARE = 0.7;
const POSTCODE_SHARE = 0.6;
// A phrase heavier than this is several names without their commas.
const HEAVIEST_NAME = 2;

/** A clue as a hill on the map: high and narrow for a landmark, low and wide for a city. */
interface Hill extends Point {
  radiiPerLat: number;
  radiiPerLon: number;
  height: number;
}

export const reachOf = ({ place, phrase }: Clue): number =>
  place.radiusM + (phrase.near ? NEAR_M : 0);

export const beliefIn = ({ place, quality }: Clue): number =>
  quality * place.prominence;

function hillsOf(clues: Clue[]): Hill[] {
  const total = UNMAPPED + sumBy(clues, beliefIn);
  return clues.map(clue => {
    const { lat, lon } = clue.place;
    const radiusM = reachOf(clue);
    return {
      lat,
      lon,
      radiiPerLat: METRES_PER_DEGREE / radiusM,
      radiiPerLon: metresPerDegreeOfLongitude(lat) / radiusM,
      height: (beliefIn(clue) / total) * (ANYWHERE_M / radiusM) ** 2,
    };
  });
}

function heightAt(point: Point, hills: Hill[]): number {
  let height = 0;
  for (const hill of hills) {
    const north = (point.lat - hill.lat) * hill.radiiPerLat;
    const east = (point.lon - hill.lon) * hill.radiiPerLon;
    const slope = 1 + (north * north + east * east) / 2;
    height += hill.height / (slope * slope * slope);
  }
  return height;
}

function shareOf(word: Word, phrase: Phrase): number {
  if (word.type === 'postcode') return POSTCODE_SHARE;
  const named = phrase.words.filter(({ type }) => type !== 'number');
  const whole = Math.max(1, Math.min(weightOf(named), HEAVIEST_NAME));
  return (word.weight / whole) * (phrase.near ? NEAR_SHARE : 1);
}

/**
 * Scores a point by how well it explains each word of the address, as a log of odds.
 * A word that points elsewhere, such as a wrong PIN, adds nothing but rules nothing out.
 */
export function scorerFor(clues: Clue[]): (point: Point) => number {
  const byWord = new Map<Word, { share: number; clues: Clue[] }>();
  for (const clue of clues) {
    for (const word of clue.words) {
      const entry = byWord.get(word) ?? {
        share: shareOf(word, clue.phrase),
        clues: [],
      };
      entry.clues.push(clue);
      byWord.set(word, entry);
    }
  }
  const words = [...byWord.values()].map(word => ({
    share: word.share,
    hills: hillsOf(word.clues),
  }));
  return point =>
    sumBy(
      words,
      ({ share, hills }) => share * Math.log1p(heightAt(point, hills)),
    );
}
