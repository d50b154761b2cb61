import { METRES_PER_DEGREE, type Point } from '@doorproof/domain';
import { sumBy } from 'es-toolkit';
import { isHearsay, metresPerDegreeOfLongitude } from '../places';
import { weightOf, type Phrase, type Word } from '../text/parse-address';
import type { Clue } from './clues';

// A word that tells nothing leaves the address anywhere within about this distance.
const ANYWHERE_M = 30_000;
// The prominence of all the places of a name that the map does not have.
const UNMAPPED = 0.5;
const DISTRICT_ODDS = 100;
const NEAR_M = 150;
// A place that the address does not name as a spot stands for its neighbourhood.
const VAGUE_M = 400;
const NEAR_SHARE = 0.7;
// A number is matched exactly, so it is seldom matched by chance.
const NUMBERED_SHARE = 1.4;
// Most shops, schools and temples are not on the map, so the one that is may be a namesake.
const LANDMARK_TRUST = 0.2;

// A phrase heavier than this is several names without their commas.
const HEAVIEST_NAME = 2;
const SURVEY_RADII = [-1.5, -1, -0.5, 0, 0.5, 1, 1.5];

export type Scorer = (point: Point) => number;

/** A clue as a hill on the map: high and narrow for a landmark, low and wide for a city. */
interface Hill extends Point {
  radiiPerLat: number;
  radiiPerLon: number;
  height: number;
}

export const reachOf = ({ place, phrase, namesSpot }: Clue): number =>
  Math.max(place.radiusM, namesSpot ? 0 : VAGUE_M) + (phrase.near ? NEAR_M : 0);

export const beliefIn = ({ place, quality }: Clue): number =>
  quality * place.prominence;

const hillAt = (
  { lat, lon }: Point,
  radiusM: number,
  height: number,
): Hill => ({
  lat,
  lon,
  height,
  radiiPerLat: METRES_PER_DEGREE / radiusM,
  radiiPerLon: metresPerDegreeOfLongitude(lat) / radiusM,
});

const trustIn = ({ place, words, quality }: Clue) =>
  (place.kind === 'landmark' ? LANDMARK_TRUST : 1) *
  (words[0]?.type === 'numbered' ? 1 : quality);

function hillsOf(clues: Clue[]): Hill[] {
  const total = UNMAPPED + sumBy(clues, beliefIn);
  return clues.map(clue => {
    const sharpness = (ANYWHERE_M / reachOf(clue)) ** 2;
    return hillAt(
      clue.place,
      reachOf(clue),
      (beliefIn(clue) / total) * trustIn(clue) * sharpness,
    );
  });
}

/** The country around a named town, which outweighs a village of the right name in another state. */
const districtsOf = (clues: Clue[]): Hill[] =>
  clues
    .filter(({ place }) => place.kind === 'city' && !isHearsay(place))
    .map(({ place, quality }) =>
      hillAt(place, ANYWHERE_M, quality * DISTRICT_ODDS),
    );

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
  if (word.type === 'numbered' && !phrase.near) return NUMBERED_SHARE;
  const named = phrase.words.filter(({ type }) => type !== 'number');
  const whole = Math.max(1, Math.min(weightOf(named), HEAVIEST_NAME));
  return (word.weight / whole) * (phrase.near ? NEAR_SHARE : 1);
}

/**
 * Scores a point by how well it explains each word of the address, as a log of odds.
 * A word that points elsewhere, such as a wrong PIN, adds nothing but rules nothing out.
 */
export function scorerFor(clues: Clue[]): Scorer {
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
  words.push({ share: 1, hills: districtsOf(clues) });
  return point =>
    sumBy(
      words,
      ({ share, hills }) => share * Math.log1p(heightAt(point, hills)),
    );
}

/** The pin for an address that is only known to lie in an area: the balance point of its odds. */
export function middleOfOdds(
  score: Scorer,
  around: Point,
  radiusM: number,
): Point {
  const samples = SURVEY_RADII.flatMap(north =>
    SURVEY_RADII.map(east => {
      const lat = around.lat + (north * radiusM) / METRES_PER_DEGREE;
      const lon =
        around.lon + (east * radiusM) / metresPerDegreeOfLongitude(around.lat);
      // Halved, because the words of one address are not independent witnesses.
      return { lat, lon, odds: Math.exp(score({ lat, lon }) / 2) };
    }),
  );
  const mean = (axis: keyof Point) =>
    sumBy(samples, sample => sample[axis] * sample.odds) /
    sumBy(samples, sample => sample.odds);
  return { lat: mean('lat'), lon: mean('lon') };
}
