import { partition, sum, uniq, uniqBy } from 'es-toolkit';
import type { Db } from '../../../db/database';
import { cellsAround, doorKey, isTelling, rowOf } from '../places';
import {
  joined,
  wordsOf,
  type Address,
  type Word,
} from '../text/parse-address';
import { isCorrectable } from '../text/spelling';
import {
  cluesFrom,
  nameMatcher,
  runsOf,
  townWordsIn,
  type Clue,
  type NameMatcher,
} from './clues';
import {
  findAnywhere,
  findInCells,
  findSpellings,
  keyInCell,
  MOST_ANYWHERE,
  type KnownPlace,
  type PlacesByKey,
  type Spellings,
} from './gazetteer';

/** All that the gazetteer has to say about one address. */
export interface Leads {
  address: Address;
  clues: Clue[];
  /** The buildings with the address's door number, and the rows that it would be in. */
  doors: KnownPlace[];
  match: NameMatcher;
}

const MOST_CELLS = 4;
const MOST_DOOR_NUMBERS = 2;

function keysToAsk(address: Address, spellings: Spellings): string[] {
  const words = wordsOf(address)
    .filter(isTelling)
    .flatMap(({ text }) => [text, ...(spellings.get(text)?.keys() ?? [])]);
  const names = uniq([
    ...words,
    ...[...address.phrases, ...address.implied].flatMap(runsOf).map(joined),
  ]);
  const doors = address.doorNumbers
    .slice(0, MOST_DOOR_NUMBERS)
    .flatMap((number, at) => (at === 0 ? [number, rowOf(number)] : number))
    .flatMap(number => ['', ...names].map(name => doorKey(name, number)));
  return [...names, ...doors];
}

/** The cells in which most of the address's words, and the rarest, are found. */
function likeliestCells(clues: Clue[]): number[] {
  const votes = new Map<Word, Map<number, number>>();
  for (const { words, quality, place } of clues) {
    for (const word of words) {
      const cells = votes.get(word) ?? new Map<number, number>();
      votes.set(word, cells);
      for (const cell of cellsAround(place)) {
        cells.set(
          cell,
          Math.max(cells.get(cell) ?? 0, quality * place.prominence),
        );
      }
    }
  }
  const totals = new Map<number, number>();
  for (const cells of votes.values()) {
    const all = sum([...cells.values()]);
    cells.forEach((vote, cell) =>
      totals.set(cell, (totals.get(cell) ?? 0) + Math.sqrt(vote / all)),
    );
  }
  return [...totals]
    .sort(([, a], [, b]) => b - a)
    .slice(0, MOST_CELLS)
    .map(([cell]) => cell);
}

function narrow(crowdedKeys: string[], clues: Clue[]): string[] {
  const towns = [...townWordsIn(clues)].map(word => word.text);
  const keys = crowdedKeys.filter(key => !towns.includes(key));
  if (keys.length === 0) return [];
  return likeliestCells(clues).flatMap(cell =>
    keys.map(key => keyInCell(key, cell)),
  );
}

const placesAt = (found: PlacesByKey, keys: string[]) =>
  keys.flatMap(key => found.get(key) ?? []);

function leadsFrom(
  address: Address,
  match: NameMatcher,
  found: KnownPlace[],
): Leads {
  const [doors, named] = partition(
    uniqBy(found, place => place.id),
    place => place.doorNumber !== null,
  );
  return { address, match, doors, clues: cluesFrom(named, match) };
}

/**
 * Looks up any number of addresses in three queries: their words' spellings, the places
 * that have those words, and more of the places with a crowded word near where the rest point.
 */
export async function gatherLeads(
  db: Db,
  addresses: Address[],
  unfinished?: string,
): Promise<Leads[]> {
  const written = addresses
    .flatMap(wordsOf)
    .filter(word => word.type === 'name');
  const spellings = await findSpellings(
    db,
    written.map(word => word.text).filter(isCorrectable),
    unfinished,
  );
  const asked = addresses.map(address => ({
    address,
    match: nameMatcher(address, spellings),
    keys: keysToAsk(address, spellings),
  }));
  const anywhere = await findAnywhere(
    db,
    asked.flatMap(({ keys }) => keys),
  );

  const narrowed = asked.map(({ address, match, keys }) => {
    const places = placesAt(anywhere, keys);
    const crowded = keys.filter(
      key => anywhere.get(key)?.length === MOST_ANYWHERE,
    );
    const first = leadsFrom(address, match, places);
    return { first, places, cellKeys: narrow(crowded, first.clues) };
  });
  const nearby = await findInCells(
    db,
    narrowed.flatMap(({ cellKeys }) => cellKeys),
  );

  return narrowed.map(({ first, places, cellKeys }) => {
    const more = placesAt(nearby, cellKeys);
    return more.length > 0
      ? leadsFrom(first.address, first.match, [...places, ...more])
      : first;
  });
}
