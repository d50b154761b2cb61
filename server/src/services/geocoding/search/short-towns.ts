import { uniq } from 'es-toolkit';
import { isHearsay } from '../places';
import { ownWordsOf, type Address, type Word } from '../text/parse-address';
import { townWordsIn, type Clue } from './clues';
import { GOOD_FIT } from './fits';

const THREE_LETTERS = /^[a-z]{3}$/;

/** A word such as "Blr" or "Lko", which stands where the town would and is no mapped place's name. */
export function shortTownIn(address: Address, clues: Clue[]): Word | undefined {
  const last = ownWordsOf(address).findLast(word => word.type === 'name');
  if (!last || !THREE_LETTERS.test(last.text)) return undefined;
  const isMapped = clues.some(
    ({ place, words, quality, isCorrected }) =>
      !isHearsay(place) &&
      !isCorrected &&
      quality >= GOOD_FIT &&
      words.includes(last),
  );
  return isMapped || [...townWordsIn(clues)].some(word => word !== last)
    ? undefined
    : last;
}

/** The only city that starts with the word's first letter and has the others in order. */
export function cityShortenedTo(
  { text }: Word,
  cities: string[],
): string | undefined {
  const letters = new RegExp(`^${[...text].join('.*')}`);
  const [city, rival] = uniq(cities).filter(name => letters.test(name));
  return rival ? undefined : city?.replaceAll(' ', '');
}
