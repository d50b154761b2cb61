import { haversineM, type Point } from '@doorproof/domain';
import { countBy } from 'es-toolkit';
import { isHearsay, isRoughTown, isTelling } from '../places';
import { extendsName, weightOf, type Word } from '../text/parse-address';
import { GOOD_FIT, SURE_FIT, type Fit, type NameMatcher } from './fits';
import type { KnownPlace } from './gazetteer';

/** A place that a part of the address may mean. */
export interface Clue extends Fit {
  place: KnownPlace;
  /** The words are this very landmark's or street's name. */
  namesSpot: boolean;
}

const FEWEST_TOWN_MENTIONS = 4;

const AGREEING_RADII = 2;
const NEAR_M = 100;
// A place that the address does not name as a spot stands for its neighbourhood.
const VAGUE_M = 400;

export const beliefIn = ({ place, quality }: Clue): number =>
  quality * place.prominence;

/** The point is near enough to the clue's place to be described by it. */
export function agrees(
  { place, phrase, namesSpot }: Clue,
  point: Point,
): boolean {
  const reachM =
    Math.max(place.radiusM, namesSpot ? 0 : VAGUE_M) +
    (phrase.near ? NEAR_M : 0);
  return haversineM(place, point) <= AGREEING_RADII * reachM;
}

export const wordsNaming = (clues: Clue[]): Set<Word> =>
  new Set(
    clues.filter(clue => clue.quality > SURE_FIT).flatMap(clue => clue.words),
  );

export const localityWordsIn = (clues: Clue[]): Set<Word> =>
  wordsNaming(
    clues.filter(({ place }) => place.kind === 'locality' && !isHearsay(place)),
  );

/** "Kanpur Road" is not in Kanpur, nor "Sabzi Mandi" in the district of Mandi. */
export function namesTown({ place, phrase, words }: Clue): boolean {
  if (place.kind !== 'city' || place.name.includes(':')) return false;
  const first = phrase.words.findIndex(word => words.includes(word));
  if (isRoughTown(place) && phrase.words[first - 1]?.type === 'name')
    return false;
  const last = phrase.words.findLastIndex(word => words.includes(word));
  return words.some(isTelling) && !extendsName(phrase.words[last + 1]);
}

/** Mappers also give a locality as the town, so one that is not on the map needs several of them. */
export function townWordsIn(clues: Clue[]): Set<Word> {
  const towns = clues.filter(namesTown);
  const mentions = countBy(towns, ({ place }) => place.name);
  const localities = localityWordsIn(clues);
  return wordsNaming(
    towns.filter(
      ({ place, words }) =>
        !isHearsay(place) ||
        ((mentions[place.name] ?? 0) >= FEWEST_TOWN_MENTIONS &&
          !words.some(word => localities.has(word))),
    ),
  );
}

function clueOf(place: KnownPlace, fit: Fit): Clue {
  const { phrase, words, wordsApart, ofName, quality } = fit;
  const { isCorrected, isScattered } = fit;
  const namesSpot =
    (place.kind === 'landmark' || place.kind === 'street') &&
    quality >= GOOD_FIT &&
    weightOf(words) > 0.5 &&
    (words[0]?.type !== 'numbered' || !place.name.includes(' '));
  return {
    place,
    namesSpot,
    phrase,
    words,
    wordsApart,
    ofName,
    quality,
    isCorrected,
    isScattered,
  };
}

/** Shops, stops and streets are named after their town or locality, and that name alone means none of them. */
export function cluesFrom(places: KnownPlace[], match: NameMatcher): Clue[] {
  const clues = places.flatMap(place =>
    match(place.name).map(fit => clueOf(place, fit)),
  );
  const towns = townWordsIn(clues);
  const localities = localityWordsIn(clues);
  for (const clue of clues) {
    clue.namesSpot &&= clue.words.some(word => !localities.has(word));
  }
  return clues.flatMap(clue => {
    const { place, words, quality } = clue;
    if (place.kind === 'city' || words.some(word => !towns.has(word)))
      return clue;
    if (place.kind !== 'locality' || quality < 1) return [];
    // The parts of a mapper's whole address are all stored as localities, its town too.
    return isHearsay(place) ? clueOf({ ...place, kind: 'city' }, clue) : clue;
  });
}
