import { haversineM, type Point } from '@doorproof/domain';
import { isHearsay, isMention, isSpot, type Place } from '../places';
import { weightOf, type Phrase, type Word } from '../text/parse-address';
import { IN_EVERY_LOCALITY, LETTERED_PART } from '../text/vocabulary';
import type { Clue } from './clues';

export const AGREEING_RADII = 2;
const NEAR_M = 100;
// A place that the address does not name as a spot stands for its neighbourhood.
const VAGUE_M = 400;
// Two addresses that name the same unmapped place are often neighbours.
const MENTION_PEAK_M = 125;

const TRUST = {
  // Most shops, schools and temples are not on the map, so the one that is may be a namesake.
  spot: 0.2,
  street: 0.5,
  // Other addresses show where a town's name is used better than its centre does.
  town: 0.2,
  hearsay: 3,
  inEveryLocality: 0.1,
  // A letter picks a corner of its sector, and should not pick between two towns' sectors.
  letteredPart: 0.02,
};

const SHARE = {
  near: 0.85,
  name: 1.25,
  // A number is matched exactly, so it is seldom matched by chance.
  numbered: 1.6,
};
// A phrase heavier than this is several names without their commas.
const HEAVIEST_NAME = 2;

export const beliefIn = ({ place, quality }: Clue): number =>
  quality * place.prominence;

/** How far from its place a clue still speaks for a point. */
const reachOf = ({ place, phrase, namesSpot }: Clue): number =>
  Math.max(place.radiusM, namesSpot ? 0 : VAGUE_M) + (phrase.near ? NEAR_M : 0);

export const agrees = (clue: Clue, point: Point): boolean =>
  haversineM(clue.place, point) <= AGREEING_RADII * reachOf(clue);

/** How far from its place a clue's odds stay near their highest. */
export function spreadOf(clue: Clue): number {
  const { place, phrase } = clue;
  if (place.kind !== 'locality') return reachOf(clue);
  const radiusM = isMention(place) ? MENTION_PEAK_M : place.radiusM;
  return radiusM + (phrase.near ? NEAR_M : 0);
}

function trustInPlace(place: Place): number {
  if (isHearsay(place)) return TRUST.hearsay;
  if (place.kind === 'city') return TRUST.town;
  if (place.kind === 'street') return TRUST.street;
  return isSpot(place) ? TRUST.spot : 1;
}

function trustInWords({ words: [word], quality }: Clue): number {
  if (word?.type !== 'numbered') return quality;
  if (LETTERED_PART.test(word.text)) return TRUST.letteredPart;
  return IN_EVERY_LOCALITY.test(word.text) ? TRUST.inEveryLocality : 1;
}

export const trustIn = (clue: Clue): number =>
  trustInPlace(clue.place) * trustInWords(clue);

/** A word's say in the score. The words of one name share a single say. */
export function shareOf(word: Word, phrase: Phrase, isTown: boolean): number {
  const named = weightOf(phrase.words.filter(({ type }) => type !== 'number'));
  const whole = isTown ? named : Math.min(named, HEAVIEST_NAME);
  const part = word.weight / Math.max(1, whole);
  if (phrase.near) return part * SHARE.near;
  if (isTown || word.type === 'postcode') return part;
  return part * (word.type === 'numbered' ? SHARE.numbered : SHARE.name);
}
