import { dropWhile, takeWhile, uniq, uniqBy } from 'es-toolkit';
import { doorKey, isSpot, isTelling } from './places';
import { townWordsIn, wordsNaming } from './search/clues';
import type { Leads } from './search/gather';
import { shortPinsIn } from './search/number-context';
import { isRelative } from './text/asides';
import { blockOf, isShop } from './text/door-numbers';
import {
  compoundsOf,
  isWrittenBefore,
  joined,
  wordsOf,
  type Address,
  type Phrase,
  type Word,
} from './text/parse-address';
import { soundOf } from './text/spelling';
import { AREA_WORDS, LOCALITY_ENDINGS, type Series } from './text/vocabulary';

/** What tells one door from another, however its address is written. */
export interface DoorMarks {
  numbers: string[];
  /** A flat counts as a house here, as on many forms. Unset where the number is bare. */
  series?: Series;
  /** Which of several numbers is the flat's or shop's. */
  unit?: string;
  /** Its street and locality. A door without a number has its landmarks here too. */
  words: Word[];
  /** How many of the words are written before the number. */
  numberAt: number;
  towns: string[];
  postcode?: string;
  subPart?: string;
  /** Tells households apart where no number plainly does. */
  relative: string;
}

const isAUnit = (number: string, { series }: Address) =>
  (series.get(number) ?? 'house') !== 'house';

function seriesOf(
  address: Address,
  numbers: string[],
): Pick<DoorMarks, 'series' | 'unit'> {
  const written = [...address.series.values()];
  const units = numbers.filter(number => isAUnit(number, address));
  return {
    series: written.find(isShop) ?? (written[0] && 'house'),
    unit: units.length < numbers.length ? units[0] : undefined,
  };
}

/** Without the door's numbers and the town, and with Jaya Nagar run together as Jayanagar. */
function placeWordsOf(
  { words }: Phrase,
  towns: string[],
  numbers: string[],
): Word[] {
  const isTownName = (word?: Word) =>
    word?.type === 'name' && towns.includes(word.text);
  const kept = words.filter(
    (word, at) =>
      ![...numbers, '0'].includes(word.text) &&
      word.type !== 'postcode' &&
      !(
        towns.includes(word.text) &&
        (word.type !== 'common' ||
          [words[at - 1], words[at + 1]].some(isTownName))
      ),
  );
  const compounds = compoundsOf(kept);
  return kept.flatMap(word => {
    const compound = compounds.find(pair => pair.includes(word));
    if (!compound) return word;
    return compound[0] === word ? { ...word, text: joined(compound) } : [];
  });
}

const leadsItsPart = (number: string, { tokens }: Address) =>
  /[,#]$/.test(tokens[tokens.indexOf(number) - 1] ?? '');

/** Such as those of "Prem Nagar 3" and ", South 24 Parganas", but not of "Landstrasse 12". */
function isInAName(number: string, address: Address): boolean {
  if (leadsItsPart(number, address)) return false;
  return address.phrases.some(({ words }, position) => {
    const before = words[words.findIndex(word => word.text === number) - 1];
    return before && (position > 0 || LOCALITY_ENDINGS.has(before.text));
  });
}

/** Null for an address that names nothing but its town. */
export function marksOf(address: Address, towns: string[]): DoorMarks | null {
  const { doorNumbers, blockNumber, subPart, tokens } = address;
  const [first = ''] = doorNumbers;
  const onDoor = blockNumber ?? first;
  const numbers = doorNumbers.filter(
    number => !towns.includes(number) && !isInAName(number, address),
  );
  const needsLandmarks =
    numbers.length === 0 ||
    (address.phrases[0]?.near && isAUnit(first, address));
  const phrases = address.phrases.filter(
    phrase => !phrase.near || needsLandmarks,
  );
  const marksIn = (some: Phrase[]) =>
    uniqBy(
      some.flatMap(phrase => placeWordsOf(phrase, towns, numbers)),
      word => word.text,
    ).filter(word => word.text !== blockOf(onDoor));
  const words = marksIn(phrases);
  if (words.length === 0) return null;
  return {
    numbers: uniq(
      numbers.map(number => (number === first ? onDoor : number)),
    ).sort(),
    ...seriesOf(address, numbers),
    words,
    numberAt: marksIn(
      phrases.map(phrase => ({
        ...phrase,
        words: phrase.words.filter(word =>
          isWrittenBefore(address, word, first),
        ),
      })),
    ).length,
    towns,
    postcode: wordsOf(address).find(
      ({ type, text }) => type === 'postcode' && !numbers.includes(text),
    )?.text,
    subPart,
    relative: numbers.some(number => leadsItsPart(number, address))
      ? ''
      : soundOf(tokens.find(isRelative)?.slice(1) ?? ''),
  };
}

export function keysOfDoor({ numbers, words }: DoorMarks): string[] {
  const telling = words.some(isTelling) ? words.filter(isTelling) : words;
  return uniq(
    telling.map(({ text }) => doorKey(soundOf(text), numbers.join())),
  );
}

const isComma = (token: string) => token === ',';

const beginsWithArea = ({ tokens }: Address) =>
  takeWhile(dropWhile(tokens, isComma), token => !isComma(token)).some(token =>
    AREA_WORDS.has(token),
  );

/** It begins with a name that is no street's or area's, and goes on to say where that is. */
function namesPremises({ address, clues }: Leads, { words, towns }: DoorMarks) {
  const [first] = address.phrases;
  if (!first || first.near || beginsWithArea(address)) return false;
  const areas = wordsNaming(
    clues.filter(({ place }) => place.kind === 'street' || !isSpot(place)),
  );
  return (
    first.words.some(word => word.type === 'name' && !areas.has(word)) &&
    words.length > placeWordsOf(first, towns, []).length
  );
}

/** Null for an address that names an area and no door in it. */
export function marksFrom(leads: Leads): DoorMarks | null {
  const { address, clues } = leads;
  const postcodes = clues
    .filter(clue => clue.place.kind === 'postcode')
    .flatMap(clue => clue.words.filter(word => word.type === 'number'))
    .filter(word => word.text !== address.doorNumbers[0]);
  const towns = townWordsIn(clues);
  const wide = [...towns, ...postcodes, ...shortPinsIn(address, towns)];
  const marks = marksOf(address, uniq(wide.map(word => word.text)));
  const isADoor =
    marks &&
    (marks.numbers.length > 0 ||
      Boolean(marks.relative) ||
      namesPremises(leads, marks));
  return isADoor ? marks : null;
}
