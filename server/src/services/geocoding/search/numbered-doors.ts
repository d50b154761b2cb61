import { differenceBy, partition } from 'es-toolkit';
import { DOOR_BY_LOCALITY } from '../places';
import { wordsOf, type Address } from '../text/parse-address';
import { localityWordsIn, type Clue } from './clues';
import { bestFit, type NameMatcher } from './fits';
import type { KnownPlace } from './gazetteer';

/** A building with one of the address's numbers, or the row that it would be in. */
export interface Door {
  place: KnownPlace;
  /** How well the address fits the street or locality that it is filed under. */
  fit: number;
  isFirstNumber: boolean;
  /** It is a locality's house, where the address counts along a street, or counts shops or flats. */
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
  const [first] = address.doorNumbers;
  return places.flatMap(place => {
    const number = place.kind === 'building' ? place.doorNumber : first;
    if (inNames.includes(number ?? '')) return [];
    const hasStreet =
      place.name !== '' && place.prominence !== DOOR_BY_LOCALITY;
    return {
      place,
      fit: bestFit(match(place.name))?.quality ?? 0,
      isFirstNumber: number === first,
      isOfAnotherSeries: !hasStreet && (namesStreet || !address.mayBeAHouse),
    };
  });
}
