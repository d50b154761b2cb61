import { difference, uniq } from 'es-toolkit';
import { anyOf, NUMBER_WORD, words } from './patterns';
import {
  DOOR_WORDS,
  DOOR_WORDS_IN_NAMES,
  FILLER_WORDS,
  NEAR_BEFORE,
  OTHER_NUMBERED_THINGS,
  type Series,
} from './vocabulary';

export interface DoorNumbers {
  /** The numbers that could be on the door, likeliest first. */
  doorNumbers: string[];
  /** What those numbers count, where the address says. */
  series: Map<string, Series>;
  /** "10, Block C" is also written C-10. */
  blockNumber?: string;
}

const DOOR_WORD = anyOf([
  ...difference([...DOOR_WORDS.keys()], DOOR_WORDS_IN_NAMES),
  String.raw`(?<=[,\d] )${anyOf(DOOR_WORDS_IN_NAMES)}`,
]);
const DOOR_MARK = words(
  String.raw`(?:(${DOOR_WORD})(?: ${NUMBER_WORD})?(?: #)?|#(?: ${NUMBER_WORD})?|(?:([hdfम]) |(?<=, ))${NUMBER_WORD})(?: ,)?(?= (?:[a-z]{1,2} ?)?\d)`,
);

// "C 10", and "WZ 12" where it starts a part
const GAP_AFTER_LETTERS = new RegExp(
  String.raw`(?<= [a-z]|[#,] (?!${anyOf([...FILLER_WORDS, ...NEAR_BEFORE])} )[a-z]{2}) (?=\d{1,4}[a-z]?[ /])`,
  'g',
);
const GAP_BEFORE_LETTER =
  /(?<=[#,] \d+) (?=[a-z] )|(?<= [\d/]+) (?=[a-z] (?:,|\d|$))/g;
const LEADING_ZEROS =
  /(?<=# [a-z]{0,2})0+(?=\d)|(?<= [a-z]{0,2})(?!\d{5})0+(?=\d)/g;

const doorMark = (_: string, word?: string, initial = '') =>
  `${DOOR_WORDS.get(word ?? `${initial}no`) ?? ''}#`;

/** Puts `#`, or such as `flat#`, for the words before a door number, and joins the number to its letters. */
export const markDoors = (text: string): string =>
  text
    .replace(DOOR_MARK, doorMark)
    .replace(GAP_BEFORE_LETTER, '')
    .replace(GAP_AFTER_LETTERS, '')
    .replace(LEADING_ZEROS, '');

export const isNumber = (token: string): boolean =>
  /^[a-z]{0,2}\d+[a-z]?(\/|$)/.test(token) && !/^(\d{5,}$|nh)/.test(token);

export const isDoorMark = (token = ''): boolean => token.endsWith('#');

/** As in "SCO 68-69". */
export const adjoins = (number: string, last: string): boolean =>
  [1, 2].includes(Number(number) - Number(last));

export const isShop = (series?: Series): boolean =>
  series === 'shop' || series === 'booth';

/** Such as the 2 of "Gate No. 2". */
const countsOtherThings = (tokens: string[], at: number) =>
  OTHER_NUMBERED_THINGS.includes(
    tokens[at - (tokens[at - 1] === 'no' ? 2 : 1)] ?? '',
  );

/** Five digits are a postcode, unless another follows, or they come first and no number does. */
const isLongNumber = (tokens: string[], at: number) =>
  /^\d{5}$/.test(tokens[at] ?? '') &&
  (tokens.slice(at + 1).some(token => /^\d{5,}$/.test(token)) ||
    (at === 1 && !tokens.some(isNumber)));

/** `block:c` for C-10. */
export const blockOf = (number: string): string =>
  `block:${number.replace(/\d.*/, '')}`;

function withBlock([door = '']: string[], tokens: string[]) {
  const letter = tokens.find(token => /^block:[a-z]$/.test(token))?.at(-1);
  return letter && /^\d/.test(door) ? letter + door : undefined;
}

/**
 * A building's number comes before that of a shop or flat in it.
 * `own` are the tokens that don't describe a neighbour.
 */
export function doorNumbersIn(tokens: string[], own: string[]): DoorNumbers {
  const marked: string[] = [];
  const bare: string[] = [];
  const series = new Map<string, Series>();
  const mark = (number: string, counted?: Series) => {
    marked.push(number);
    if (counted && series.get(number) !== 'house') series.set(number, counted);
  };
  for (const [at, token] of tokens.entries()) {
    if (token === '0') continue;
    const [before = '', last = ''] = [tokens[at - 1], marked.at(-1)];
    if (isDoorMark(before) && /\d/.test(token))
      mark(token, DOOR_WORDS.get(before.slice(0, -1)));
    else if (last && series.get(last) !== 'flat' && adjoins(token, last))
      mark(token, series.get(last));
    else if (
      (isNumber(token) || isLongNumber(tokens, at)) &&
      own.includes(token) &&
      !countsOtherThings(tokens, at)
    )
      bare.push(token);
  }
  const depthOf = (number: string) =>
    series.get(number) === 'flat' ? 2 : Number(isShop(series.get(number)));
  const others = marked.some(number => depthOf(number) === 0) ? [] : bare;
  // In "Flat 4, 4 Park Road" the number is the building's too.
  for (const number of others) {
    if (series.get(number) === 'flat') series.delete(number);
  }
  const doorNumbers = uniq([...marked, ...others]).sort(
    (a, b) => depthOf(a) - depthOf(b),
  );
  return { doorNumbers, series, blockNumber: withBlock(doorNumbers, tokens) };
}
