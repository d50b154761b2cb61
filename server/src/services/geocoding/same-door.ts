import type { DoorMarks } from './door-marks';
import { isTelling } from './places';
import { weightOf, type Word } from './text/parse-address';
import { likeness } from './text/spelling';
import {
  IN_EVERY_LOCALITY,
  LETTERED_PART,
  MAKES_ANOTHER_PLACE,
} from './text/vocabulary';

// Short names that are one letter apart, such as Rama and Rana, are different places.
const SAME_WORD = 0.8;

const isSameWord = (one: string, other: string) =>
  likeness(one, other) >= SAME_WORD;

const isAmong = (words: Word[]) => (word: Word) =>
  words.some(({ text }) => isSameWord(word.text, text));

/** `sector:35c` adds little to `sector:35`, and is often left out. */
const withoutParts = (words: Word[]) =>
  words.filter(({ text }) => !LETTERED_PART.test(text));

const isDistinctive = (word: Word) =>
  isTelling(word) && !IN_EVERY_LOCALITY.test(word.text);

function contradicts(one: DoorMarks, other: DoorMarks): boolean {
  // With no building or street named, a bare number is a house's.
  const isBare = !one.words.some(word => word.type === 'name');
  if (isBare && (one.series ?? 'house') !== (other.series ?? 'house'))
    return true;
  return (
    one.relative !== other.relative ||
    (['series', 'unit', 'subPart'] as const).some(
      mark => one[mark] && other[mark] && one[mark] !== other[mark],
    )
  );
}

/** "12, Mill Road, Gandhi Nagar" may be "12, Mill Road", but not "12, Gandhi Nagar". */
function addsOnlyWiderAreas({ words, numberAt }: DoorMarks, less: Word[]) {
  const isShared = isAmong(less);
  return words.every((word, at) => {
    if (isShared(word)) return true;
    if (
      word.type === 'number' ||
      MAKES_ANOTHER_PLACE.test(word.text) ||
      IN_EVERY_LOCALITY.test(word.text)
    )
      return false;
    const endsAName =
      word.type === 'common' && words.slice(at - 1, at).some(isShared);
    if (endsAName || LETTERED_PART.test(word.text)) return true;
    const [between, beyond] =
      at < numberAt
        ? [words.slice(at, numberAt), words.slice(0, at)]
        : [words.slice(numberAt, at), words.slice(at)];
    return (
      between.filter(isShared).some(isDistinctive) && !beyond.some(isShared)
    );
  });
}

/** One address may say a little more than the other, but nothing against it. */
export function isSameDoor(one: DoorMarks, other: DoorMarks): boolean {
  if (one.numbers.join() !== other.numbers.join()) return false;
  if (contradicts(one, other)) return false;
  const [{ words: less }, more] =
    one.words.length <= other.words.length ? [one, other] : [other, one];
  if (!less.every(isAmong(more.words))) return false;
  const isEqual = less.length === more.words.length;
  // A town has a "12, 4th Cross" in each locality.
  if (!less.some(isDistinctive))
    return isEqual && one.postcode === other.postcode;
  if (one.numbers.length === 0) return isEqual;
  return (
    addsOnlyWiderAreas(more, less) &&
    2 * weightOf(withoutParts(less)) >= weightOf(withoutParts(more.words))
  );
}

/** By their PINs where both have one. Null when the two addresses don't say. */
export function isSameTown(one: DoorMarks, other: DoorMarks): boolean | null {
  if (one.postcode && other.postcode) return one.postcode === other.postcode;
  if (one.towns.length === 0 || other.towns.length === 0) return null;
  const covers = (towns: string[], others: string[]) =>
    others.every(town => towns.some(word => isSameWord(town, word)));
  return covers(one.towns, other.towns) || covers(other.towns, one.towns);
}
