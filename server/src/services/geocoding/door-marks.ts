import { uniq, uniqBy } from 'es-toolkit';
import { doorKey, isTelling } from './places';
import {
  weightOf,
  wordsOf,
  type Address,
  type Word,
} from './text/parse-address';
import { likeness, soundOf } from './text/spelling';
import { IN_EVERY_LOCALITY, LETTERED_PART } from './text/vocabulary';

/** What tells one door from another, however its address is written. */
export interface DoorMarks {
  numbers: string[];
  /** Unset where the address gives only a bare number. */
  isShop?: boolean;
  /** Which of several numbers is the flat's or shop's. */
  unit?: string;
  /** Its street and locality. A door without a number has its landmarks here too. */
  words: Word[];
  towns: string[];
  postcode?: string;
  subPart?: string;
}

// Short names that are one letter apart, such as Rama and Rana, are different places.
const SAME_WORD = 0.8;

const isSameWord = (one: string, other: string) =>
  likeness(one, other) >= SAME_WORD;

function unitOf({ doorNumbers, series }: Address) {
  const units = doorNumbers.filter(
    number => (series.get(number) ?? 'house') !== 'house',
  );
  return {
    isShop: series.size > 0 ? [...series.values()].includes('shop') : undefined,
    unit: units.length < doorNumbers.length ? units[0] : undefined,
  };
}

/** Null for an address that names an area and no door in it. */
export function marksOf(address: Address, towns: string[]): DoorMarks | null {
  const numbers = address.doorNumbers.filter(number => !towns.includes(number));
  const isMark = ({ type, text }: Word) =>
    type !== 'number' &&
    type !== 'postcode' &&
    (type === 'common' || !towns.includes(text));
  const phrases = address.phrases
    .filter(phrase => !phrase.near || numbers.length === 0)
    .map(phrase => ({ ...phrase, words: phrase.words.filter(isMark) }))
    .filter(({ words }) => words.some(({ text }) => !towns.includes(text)));
  const words = uniqBy(wordsOf({ phrases }), word => word.text);
  const hasOwnName =
    phrases.length > 1 && words.some(word => word.type === 'name');
  if (words.length === 0 || (numbers.length === 0 && !hasOwnName)) return null;
  const postcode = wordsOf(address).find(
    word => word.type === 'postcode',
  )?.text;
  return {
    numbers: numbers.toSorted(),
    ...unitOf(address),
    words,
    towns,
    postcode,
    subPart: address.subPart,
  };
}

export function keysOfDoor({ numbers, words }: DoorMarks): string[] {
  const telling = words.some(isTelling) ? words.filter(isTelling) : words;
  return uniq(
    telling.map(({ text }) => doorKey(soundOf(text), numbers.join())),
  );
}

/** `sector:35c` adds little to `sector:35`, and is often left out. */
const withoutParts = (words: Word[]) =>
  words.filter(({ text }) => !LETTERED_PART.test(text));

const isDistinctive = (word: Word) =>
  isTelling(word) && !IN_EVERY_LOCALITY.test(word.text);

function contradicts(one: DoorMarks, other: DoorMarks): boolean {
  // With no building or street named, a bare number is a house's.
  const isBare = !one.words.some(word => word.type === 'name');
  if (isBare && Boolean(one.isShop) !== Boolean(other.isShop)) return true;
  return (['isShop', 'unit', 'subPart'] as const).some(
    mark =>
      one[mark] !== undefined &&
      other[mark] !== undefined &&
      one[mark] !== other[mark],
  );
}

/** One address may say a little more than the other, but nothing against it. */
export function isSameDoor(one: DoorMarks, other: DoorMarks): boolean {
  if (one.numbers.join() !== other.numbers.join()) return false;
  if (contradicts(one, other)) return false;
  const [less, more] =
    one.words.length <= other.words.length
      ? [one.words, other.words]
      : [other.words, one.words];
  const isCovered = less.every(word =>
    more.some(({ text }) => isSameWord(word.text, text)),
  );
  if (!isCovered) return false;
  const isEqual = less.length === more.length;
  // A town has a "12, 4th Cross" in each locality.
  if (!less.some(isDistinctive))
    return isEqual && one.postcode === other.postcode;
  return one.numbers.length === 0
    ? isEqual
    : 2 * weightOf(withoutParts(less)) >= weightOf(withoutParts(more));
}

/** By their PINs where both have one. Null when the two addresses don't say. */
export function isSameTown(one: DoorMarks, other: DoorMarks): boolean | null {
  if (one.postcode && other.postcode) return one.postcode === other.postcode;
  if (one.towns.length === 0 || other.towns.length === 0) return null;
  const covers = (towns: string[], others: string[]) =>
    others.every(town => towns.some(word => isSameWord(town, word)));
  return covers(one.towns, other.towns) || covers(other.towns, one.towns);
}
