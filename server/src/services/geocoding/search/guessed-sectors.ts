import { ownWordsOf, type Address } from '../text/parse-address';
import { LETTERED_PART } from '../text/vocabulary';
import { namesTown, wordsNaming, type Clue } from './clues';

/** "8/19A" surely means Sector 19A only where the address names no street or locality instead. */
export function leavesOnlyAGuess(address: Address, clues: Clue[]): boolean {
  if (!address.implied.some(phrase => phrase.guessed)) return false;
  const towns = wordsNaming(clues.filter(namesTown));
  return ownWordsOf(address).every(
    word => word.type !== 'name' || towns.has(word),
  );
}

/** Elsewhere "19A" may still move the pin, but "206/46" is more often one number. */
export const withoutIdleGuesses = (clues: Clue[], address: Address): Clue[] =>
  leavesOnlyAGuess(address, clues)
    ? clues
    : clues.filter(
        ({ phrase, words }) =>
          !phrase.guessed || words.some(word => LETTERED_PART.test(word.text)),
      );
