import { difference, sortBy } from 'es-toolkit';
import { anyOf, NUMBER_WORD, words } from './patterns';
import {
  DOOR_WORDS,
  DOOR_WORDS_IN_NAMES,
  FILLER_WORDS,
  FREESTANDING_SHOPS,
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

const doorMark = (_: string, word?: string, initial?: string) =>
  `${word ?? (initial ? `${initial}no` : '')}#`;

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

/** 0 for a building, 1 for a shop in it, and 2 for a flat or room. */
function depthOf(doorWord = ''): number {
  const series = DOOR_WORDS.get(doorWord);
  if (series === 'flat') return 2;
  return Number(isShop(series) && !FREESTANDING_SHOPS.includes(doorWord));
}

/** `own` are the tokens that don't describe a neighbour. */
export function doorNumbersIn(tokens: string[], own: string[]): DoorNumbers {
  const doorWords = new Map<string, string>();
  // In "Flat 4, 4 Park Road" the number is the building's too.
  const add = (number: string, word = '') => {
    const known = doorWords.get(number);
    if (known === undefined || depthOf(word) < depthOf(known))
      doorWords.set(number, word);
  };
  const bare: string[] = [];
  for (const [at, token] of tokens.entries()) {
    if (token === '0') continue;
    const before = tokens[at - 1] ?? '';
    const [last, lastWord] = [...doorWords].at(-1) ?? [];
    if (isDoorMark(before) && /\d/.test(token)) add(token, before.slice(0, -1));
    else if (last && depthOf(lastWord) < 2 && adjoins(token, last))
      add(token, lastWord);
    else if (
      (isNumber(token) || isLongNumber(tokens, at)) &&
      own.includes(token) &&
      !countsOtherThings(tokens, at)
    )
      bare.push(token);
  }
  if ([...doorWords.values()].every(word => depthOf(word) > 0)) {
    for (const number of bare) add(number);
  }
  const outermostFirst = sortBy([...doorWords], [([, word]) => depthOf(word)]);
  const doorNumbers = outermostFirst.map(([number]) => number);
  const series = new Map<string, Series>();
  for (const [number, word] of outermostFirst) {
    const counted = DOOR_WORDS.get(word);
    if (counted) series.set(number, counted);
  }
  return { doorNumbers, series, blockNumber: withBlock(doorNumbers, tokens) };
}
