import { memoize } from 'es-toolkit';
import {
  DOOR_BY_LOCALITY,
  isWide,
  rowOf,
  squaredDistanceFrom,
} from '../places';
import { adjoins, isShop } from '../text/door-numbers';
import { parseAddress, type Address } from '../text/parse-address';
import type { Series } from '../text/vocabulary';
import { townWordsIn, type Clue } from './clues';
import { localTo } from './far-namesakes';
import {
  bestFit,
  GOOD_FIT,
  SURE_FIT,
  type Fit,
  type NameMatcher,
} from './fits';
import type { KnownPlace } from './gazetteer';
import { isCutShort, numbersOnNoDoor, wordsBeside } from './number-context';

/** A building with one of the address's numbers, or the row that it would be in. */
export interface Door {
  place: KnownPlace;
  /** How well the address fits the street or locality that it is filed under. */
  fit: number;
  isFirstNumber: boolean;
  /** The address counts something else: flats and not houses, or along a street and not through a locality. */
  isOfAnotherSeries: boolean;
  /** The address gives the number as that street's or locality's own. */
  isNamed: boolean;
}

const BESIDE_M = 200;

/** Where the mapper wrote "SCO 83" or "Plot No. 2". */
function mappedSeries({ label, doorNumber }: KnownPlace): Series | undefined {
  if (/^(Near )?\d/.test(label)) return undefined;
  return [...parseAddress(label).series].find(([number]) =>
    [number, rowOf(number)].includes(doorNumber ?? ''),
  )?.[1];
}

export function doorsFrom(
  places: KnownPlace[],
  address: Address,
  clues: Clue[],
  match: NameMatcher,
): Door[] {
  if (places.length === 0) return [];
  // In a whole town, a number tells nothing.
  if (clues.every(({ place }) => place.kind === 'city')) return [];
  const namesStreet = clues.some(
    clue => clue.place.kind === 'street' && !clue.phrase.near && clue.namesSpot,
  );
  const isLocal = localTo(clues);
  const towns = townWordsIn(clues);
  const strays = numbersOnNoDoor(address, clues, towns);
  const {
    series,
    blockNumber,
    doorNumbers: [first = ''],
  } = address;
  const isAHouse = [...series.values()].every(each => each === 'house');
  const beside = memoize((number: string) =>
    wordsBeside(number, address, towns),
  );

  function countsOtherDoors(
    place: KnownPlace,
    number: string,
    mapped?: Series,
  ) {
    const written = series.get(number);
    // The shop lies in the building of the first number.
    if (isShop(written) && number !== first && !adjoins(number, first))
      return true;
    if (written && mapped) return written !== mapped;
    if (written === 'flat' || mapped === 'flat') return true;
    if (isShop(mapped)) return !namesStreet;
    const hasStreet =
      place.name !== '' && place.prominence !== DOOR_BY_LOCALITY;
    return !hasStreet && (namesStreet || !(isAHouse || written === 'house'));
  }

  /** "303, Sai Apartments, Gandhi Nagar" is not Gandhi Nagar's own 303. */
  function isNumberedElsewhere(place: KnownPlace, number: string) {
    const words = beside(number);
    const explains = (fit: Fit) =>
      !isCutShort(fit) &&
      [...fit.words, ...fit.wordsApart].some(word => words.includes(word));
    if (words.length === 0 || match(place.name).some(explains)) return false;
    const squaredM = squaredDistanceFrom(place);
    return !clues.some(
      clue =>
        clue.quality > SURE_FIT &&
        !isWide(clue.place) &&
        squaredM(clue.place) <= BESIDE_M ** 2 &&
        explains(clue),
    );
  }

  return places.flatMap(place => {
    const onDoor = (place.kind === 'building' && place.doorNumber) || first;
    const number = onDoor === blockNumber ? first : onDoor;
    if (strays.includes(number)) return [];
    const fit = bestFit(match(place.name))?.quality ?? 0;
    if (fit === 0 && !isLocal({ place })) return [];
    const mapped = fit >= GOOD_FIT ? mappedSeries(place) : undefined;
    return {
      place,
      fit,
      isFirstNumber: number === first,
      isOfAnotherSeries: countsOtherDoors(place, number, mapped),
      isNamed: fit >= GOOD_FIT && !isNumberedElsewhere(place, onDoor),
    };
  });
}
