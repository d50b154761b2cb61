import { differenceBy, partition } from 'es-toolkit';
import { DOOR_BY_LOCALITY, rowOf } from '../places';
import { parseAddress, wordsOf, type Address } from '../text/parse-address';
import type { Series } from '../text/vocabulary';
import { localityWordsIn, type Clue } from './clues';
import { bestFit, GOOD_FIT, type NameMatcher } from './fits';
import type { KnownPlace } from './gazetteer';

/** A building with one of the address's numbers, or the row that it would be in. */
export interface Door {
  place: KnownPlace;
  /** How well the address fits the street or locality that it is filed under. */
  fit: number;
  isFirstNumber: boolean;
  /** The address counts something else: flats and not houses, or along a street and not through a locality. */
  isOfAnotherSeries: boolean;
}

/** Such as the 2 of "Model Town 2". */
function numbersInNames(address: Address, clues: Clue[]): string[] {
  const localities = localityWordsIn(clues);
  const [named, others] = partition(wordsOf(address), word =>
    localities.has(word),
  );
  return differenceBy(named, others, word => word.text).map(word => word.text);
}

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
  // In a whole town, a number tells nothing.
  if (clues.every(({ place }) => place.kind === 'city')) return [];
  const namesStreet = clues.some(
    clue => clue.place.kind === 'street' && !clue.phrase.near && clue.namesSpot,
  );
  const inNames = numbersInNames(address, clues);
  const [first = ''] = address.doorNumbers;
  const isAHouse = [...address.series.values()].every(each => each === 'house');

  function isOfAnotherSeries(place: KnownPlace, number: string, fit: number) {
    const written = address.series.get(number);
    const mapped = fit >= GOOD_FIT ? mappedSeries(place) : undefined;
    if (written && mapped) return written !== mapped;
    if (written === 'flat' || mapped === 'flat') return true;
    if (written === 'shop' && address.series.get(first) !== 'shop') return true;
    if (mapped === 'shop') return !namesStreet;
    const hasStreet =
      place.name !== '' && place.prominence !== DOOR_BY_LOCALITY;
    return !hasStreet && (namesStreet || !(isAHouse || written === 'house'));
  }

  return places.flatMap(place => {
    const number = (place.kind === 'building' && place.doorNumber) || first;
    if (inNames.includes(number)) return [];
    const fit = bestFit(match(place.name))?.quality ?? 0;
    return {
      place,
      fit,
      isFirstNumber: number === first,
      isOfAnotherSeries: isOfAnotherSeries(place, number, fit),
    };
  });
}
