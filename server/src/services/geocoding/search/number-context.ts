import { compact, differenceBy, partition } from 'es-toolkit';
import { blockOf } from '../text/door-numbers';
import {
  isWrittenBefore,
  ownWordsOf,
  wordsOf,
  type Address,
  type Word,
} from '../text/parse-address';
import {
  IN_EVERY_LOCALITY,
  LETTERED_PART,
  LOCALITY_ENDINGS,
} from '../text/vocabulary';
import { localityWordsIn, type Clue } from './clues';
import type { Fit } from './fits';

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

/** The word that stands nearest to a number on each side. One of them names what it is numbered in. */
export function wordsBeside(
  number: string,
  address: Address,
  towns: Set<Word>,
): Word[] {
  const saysLittle = (word: Word) =>
    towns.has(word) ||
    word.type === 'postcode' ||
    word.type === 'number' ||
    word.text.startsWith('ward:') ||
    (LETTERED_PART.test(word.text) && !IN_EVERY_LOCALITY.test(word.text)) ||
    word.text === blockOf(number);
  const written = number === address.blockNumber ? number.slice(1) : number;
  const [before, after] = partition(
    ownWordsOf(address).filter(word => !saysLittle(word)),
    word => isWrittenBefore(address, word, written),
  );
  return compact([after[0], before.at(-1)]);
}

/** The fit is only the start of a name: Green Park, of "Green Park Extension". */
export const isCutShort = ({ phrase, words }: Fit): boolean =>
  phrase.words.some(
    (word, at) =>
      !words.includes(word) &&
      (word.text === 'extension' || LOCALITY_ENDINGS.has(word.text)) &&
      words.some(before => before === phrase.words[at - 1]),
  );
