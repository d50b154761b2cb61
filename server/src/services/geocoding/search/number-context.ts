import { differenceBy, partition } from 'es-toolkit';
import { isTelling } from '../places';
import { blockOf } from '../text/door-numbers';
import {
  isWrittenBefore,
  ownWordsOf,
  wordsOf,
  type Address,
  type Word,
} from '../text/parse-address';
import { IN_EVERY_LOCALITY, LETTERED_PART } from '../text/vocabulary';
import { localityWordsIn, type Clue } from './clues';

/** Such as the 3 of "New Delhi-3", which is the end of its PIN. */
export const shortPinsIn = (
  { phrases, tokens }: Address,
  towns: Set<Word>,
): Word[] =>
  phrases.flatMap(({ words }) =>
    words.filter(
      (word, at) =>
        /^\d\d?$/.test(word.text) &&
        tokens.indexOf(word.text) === tokens.lastIndexOf(word.text) &&
        words
          .slice(at - 1, at)
          .some(before => before.type === 'name' && towns.has(before)),
    ),
  );

/** Those, and such as the 2 of "Model Town 2". */
export function numbersOnNoDoor(
  address: Address,
  clues: Clue[],
  towns: Set<Word>,
): string[] {
  const inNames = new Set([
    ...localityWordsIn(clues),
    ...shortPinsIn(address, towns),
  ]);
  const [named, others] = partition(wordsOf(address), word =>
    inNames.has(word),
  );
  return differenceBy(named, others, word => word.text).map(word => word.text);
}

/** The words that stand nearest to a number on each side. They name what it is numbered in. */
export function wordsBeside(
  number: string,
  address: Address,
  towns: Set<Word>,
): Word[] {
  const saysLittle = (word: Word) =>
    towns.has(word) ||
    word.type === 'postcode' ||
    word.text.startsWith('ward:') ||
    (LETTERED_PART.test(word.text) && !IN_EVERY_LOCALITY.test(word.text)) ||
    word.text === blockOf(number);
  const written = number === address.blockNumber ? number.slice(1) : number;
  const [before, after] = partition(
    ownWordsOf(address).filter(word => !saysLittle(word)),
    word => isWrittenBefore(address, word, written),
  );
  return [after, before.reverse()].flatMap(side =>
    side.slice(0, side.findIndex(isTelling) + 1),
  );
}
