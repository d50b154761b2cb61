import { difference, sum } from 'es-toolkit';
import { cellsAround, isHearsay } from '../places';
import { joined, type Address, type Word } from '../text/parse-address';
import { townWordsIn, wordsNaming, type Clue } from './clues';
import { runsOf } from './fits';
import { keyInCell } from './gazetteer';

const MOST_CELLS = 4;
// More than a real address has, and it bounds the work of a lookup.
const MOST_CROWDED = 12;

/** The cells in which most of the address's words, and the rarest, are found. */
function likeliestCells(clues: Clue[]): number[] {
  const votes = new Map<Word, Map<number, number>>();
  for (const { words, quality, place } of clues) {
    const around = cellsAround(place);
    for (const word of words) {
      const cells = votes.get(word) ?? new Map<number, number>();
      votes.set(word, cells);
      for (const cell of around) {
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

/** A town needs no more places, and nor does one word of a name that is found whole. */
export function keysToAskNearby(
  crowdedKeys: string[],
  address: Address,
  clues: Clue[],
): string[] {
  if (crowdedKeys.length === 0) return [];
  const towns = townWordsIn(clues);
  const names = clues.filter(
    clue => clue.quality === 1 && clue.words.length > 1,
  );
  const inNames = wordsNaming(names.filter(({ place }) => !isHearsay(place)));
  const needless = address.phrases
    .flatMap(runsOf)
    .filter(
      words =>
        words.every(word => towns.has(word)) ||
        (words.length === 1 &&
          words.some(word => word.type === 'name' && inNames.has(word))),
    );
  const keys = difference(crowdedKeys, needless.map(joined)).slice(
    0,
    MOST_CROWDED,
  );
  if (keys.length === 0) return [];
  return likeliestCells(clues).flatMap(cell =>
    keys.map(key => keyInCell(key, cell)),
  );
}
