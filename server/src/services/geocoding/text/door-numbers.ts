import { difference, uniq } from 'es-toolkit';
import { anyOf, NUMBER_WORD, words } from './patterns';
import { DOOR_WORDS, DOOR_WORDS_IN_NAMES, type Series } from './vocabulary';

export interface DoorNumbers {
  /** The numbers that could be on the door, likeliest first. */
  doorNumbers: string[];
  /** What those numbers count, where the address says. */
  series: Map<string, Series>;
}

const DOOR_WORD = anyOf([
  ...difference([...DOOR_WORDS.keys()], DOOR_WORDS_IN_NAMES),
  String.raw`(?<=[,\d] )${anyOf(DOOR_WORDS_IN_NAMES)}`,
]);
const DOOR_MARK = words(
  String.raw`(?:(${DOOR_WORD})(?: ${NUMBER_WORD})?(?: #)?|#(?: ${NUMBER_WORD})?|(?:([hdf]) |(?<=, ))${NUMBER_WORD})(?: ,)?(?= (?:[a-z] ?)?\d)`,
);

const doorMark = (_: string, word?: string, initial?: string) =>
  `${DOOR_WORDS.get(word ?? `${initial}no`) ?? ''}#`;

/** Puts `#`, or such as `flat#`, for the words before a door number, and joins the number to its letters. */
export const markDoors = (text: string): string =>
  text
    .replace(DOOR_MARK, doorMark)
    .replace(/(?<=[#,] [a-z]) (?=\d)|(?<=[#,] \d+) (?=[a-z] )/g, '')
    .replace(/(?<= [\d/]+) (?=[a-z] (?:,|\d|$))/g, '');

export const isNumber = (token: string): boolean =>
  /^[a-z]?\d+[a-z]?(\/|$)/.test(token) && !/^\d{5,}$/.test(token);

export const isDoorMark = (token = ''): boolean => token.endsWith('#');

/** As in "SCO 68-69". */
const adjoins = (number: string, last = '') =>
  [1, 2].includes(Number(number) - Number(last));

/** Takes the tokens that `normalise` gives. A building's number comes before that of a shop or flat in it. */
export function doorNumbersIn(tokens: string[]): DoorNumbers {
  const marked: string[] = [];
  const bare: string[] = [];
  const series = new Map<string, Series>();
  const mark = (number: string, counted?: Series) => {
    marked.push(number);
    if (counted && series.get(number) !== 'house') series.set(number, counted);
  };
  for (const [at, token] of tokens.entries()) {
    const [before = '', last = ''] = [tokens[at - 1], marked.at(-1)];
    if (isDoorMark(before) && /\d/.test(token))
      mark(token, DOOR_WORDS.get(before.slice(0, -1)));
    else if (series.get(last) === 'shop' && adjoins(token, last))
      mark(token, 'shop');
    else if (isNumber(token)) bare.push(token);
  }
  // In "Flat 4, 4 Park Road" the number is the building's too.
  for (const number of bare) {
    if (series.get(number) === 'flat') series.delete(number);
  }
  const depthOf = (number: string) =>
    ['shop', 'flat'].indexOf(series.get(number) ?? '');
  return {
    doorNumbers: uniq([...marked, ...bare]).sort(
      (a, b) => depthOf(a) - depthOf(b),
    ),
    series,
  };
}
