import { METRES_PER_DEGREE, type Point } from '@doorproof/domain';
import { sumBy } from 'es-toolkit';
import {
  isHearsay,
  isMention,
  isWide,
  metresPerDegreeOfLongitude,
} from '../places';
import type { Word } from '../text/parse-address';
import { townWordsIn, type Clue } from './clues';
import { beliefIn, shareOf, spreadOf, trustIn } from './weights';

// A word that tells nothing leaves the address anywhere within about this distance.
const ANYWHERE_M = 80_000;
// The prominence of all the places of a name that the map does not have.
const UNMAPPED = 0.1;
const DISTRICT_M = 30_000;
const TOWN_DISTRICT_ODDS = 100;
// A PIN is more often mistyped, or misplaced in the directory.
const PIN_DISTRICT_ODDS = 10;
const DISTRICT_SHARE = 2.5;

/** With `blurM`, it scores the ground that far around the point, and a lone sharp peak counts for less. */
export type Scorer = (point: Point, blurM?: number) => number;

/** A clue as a hill on the map: high and narrow for a landmark, low and wide for a city. */
interface Hill extends Point {
  radiusM: number;
  height: number;
  hasLongSlopes: boolean;
}

function hillsOf(clues: Clue[]): Hill[] {
  const total = UNMAPPED + sumBy(clues, beliefIn);
  return clues.map(clue => {
    const { lat, lon } = clue.place;
    const radiusM = spreadOf(clue);
    const height =
      (beliefIn(clue) / total) * trustIn(clue) * (ANYWHERE_M / radiusM) ** 2;
    return { lat, lon, radiusM, height, hasLongSlopes: isMention(clue.place) };
  });
}

/** The country around a named town or PIN, which outweighs a village of the right name in another state. */
const districtsOf = (clues: Clue[]): Hill[] =>
  clues
    .filter(({ place }) => isWide(place) && !isHearsay(place))
    .map(({ place: { kind, lat, lon }, quality }) => ({
      lat,
      lon,
      radiusM: DISTRICT_M,
      height:
        quality * (kind === 'city' ? TOWN_DISTRICT_ODDS : PIN_DISTRICT_ODDS),
      hasLongSlopes: false,
    }));

function heightAt(point: Point, blurM: number, hills: Hill[]): number {
  const metresPerLon = metresPerDegreeOfLongitude(point.lat);
  let height = 0;
  for (const hill of hills) {
    const north = (point.lat - hill.lat) * METRES_PER_DEGREE;
    const east = (point.lon - hill.lon) * metresPerLon;
    const width = 2 * hill.radiusM * hill.radiusM;
    const fall = width / (width + north * north + east * east + blurM * blurM);
    height += hill.height * fall * fall * (hill.hasLongSlopes ? 1 : fall);
  }
  return height;
}

/**
 * Scores a point by how well it explains each word of the address, as a log of odds.
 * A word that points elsewhere, such as a wrong PIN, adds nothing but rules nothing out.
 */
export function scorerFor(clues: Clue[]): Scorer {
  const towns = townWordsIn(clues);
  const byWord = new Map<Word, { share: number; clues: Clue[] }>();
  for (const clue of clues) {
    for (const word of [...clue.words, ...clue.wordsApart]) {
      const entry = byWord.get(word) ?? {
        share: shareOf(word, clue.phrase, towns.has(word)),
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
  words.push({ share: DISTRICT_SHARE, hills: districtsOf(clues) });
  return (point, blurM = 0) =>
    sumBy(
      words,
      ({ share, hills }) => share * Math.log1p(heightAt(point, blurM, hills)),
    );
}
