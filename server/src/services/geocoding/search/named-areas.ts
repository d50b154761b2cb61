import { haversineM, type Point } from '@doorproof/domain';
import { capitalize, maxBy } from 'es-toolkit';
import { isHearsay, isRoughTown, isWide, type PlaceKind } from '../places';
import {
  wordsOf,
  wordsOfStandardName,
  type Address,
  type Word,
} from '../text/parse-address';
import { IN_EVERY_LOCALITY } from '../text/vocabulary';
import { agrees, beliefIn, namesTown, townWordsIn, type Clue } from './clues';
import { LOCAL_M } from './far-namesakes';
import { GOOD_FIT } from './fits';
import type { KnownPlace } from './gazetteer';

export const naming = (clues: Clue[], kind: PlaceKind): Clue[] =>
  clues.filter(
    clue =>
      clue.quality >= GOOD_FIT &&
      (kind === 'city' ? namesTown(clue) : clue.place.kind === kind),
  );

/** A numbered area that the map knows only from the name of something in it. */
function mentionedArea(clue: Clue, point: Point): KnownPlace | undefined {
  const [word] = clue.words;
  if (word?.type !== 'numbered' || clue.namesSpot) return undefined;
  if (!agrees(clue, point)) return undefined;
  const [area = '', number = ''] = word.text.split(':');
  return {
    ...clue.place,
    kind: 'locality',
    label: `${capitalize(area)} ${number.toUpperCase()}`,
  };
}

/** The likeliest place of a kind that the address names and the point lies in. */
export const bestAround = (
  point: Point,
  clues: Clue[],
  kind: PlaceKind,
): KnownPlace | undefined =>
  maxBy(
    naming(clues, kind).filter(clue => agrees(clue, point)),
    beliefIn,
  )?.place;

/** The town that the address names and the point lies in, unless only a stray mapper called it one. */
export function townAround(
  point: Point,
  clues: Clue[],
): KnownPlace | undefined {
  const towns = townWordsIn(clues);
  const attested = clues.filter(
    ({ place, words }) =>
      !isRoughTown(place) && words.some(word => towns.has(word)),
  );
  return bestAround(point, attested, 'city');
}

/** The smallest kind of area that the address names and the point lies in. */
export const areaAround = (
  point: Point,
  clues: Clue[],
): KnownPlace | undefined =>
  bestAround(point, clues, 'locality') ??
  clues.map(clue => mentionedArea(clue, point)).find(Boolean) ??
  bestAround(point, clues, 'postcode') ??
  bestAround(point, clues, 'city');

/** The map's own point for a town, which a mapper's address may only mention. */
export function centreOf(
  town: KnownPlace,
  clues: Clue[],
): KnownPlace | undefined {
  const written = clues.find(({ place }) => place === town)?.words ?? [];
  const own = naming(clues, 'city').filter(
    ({ place, words }) =>
      !isHearsay(place) &&
      words.some(word => written.includes(word)) &&
      haversineM(place, town) <= LOCAL_M,
  );
  return maxBy(own, beliefIn)?.place;
}

/** Every locality has a Gali 10, so this one must lie in a place that the address names. */
export function mayBeAnyLane(place: KnownPlace, clues: Clue[]): boolean {
  const isRepeated = ({ text }: Word) => IN_EVERY_LOCALITY.test(text);
  return (
    wordsOfStandardName(place.name).some(isRepeated) &&
    !clues.some(
      clue =>
        clue.quality >= GOOD_FIT &&
        !isWide(clue.place) &&
        !clue.words.some(isRepeated) &&
        agrees(clue, place),
    )
  );
}

/** A place whose longer name holds all that has been typed so far. */
export function partlyNamed(
  point: Point,
  address: Address,
  clues: Clue[],
): KnownPlace | undefined {
  const typed = wordsOf(address).length;
  const begun = clues.filter(
    clue =>
      !isWide(clue.place) &&
      !clue.isCorrected &&
      clue.words.length === typed &&
      agrees(clue, point),
  );
  return maxBy(begun, beliefIn)?.place;
}
