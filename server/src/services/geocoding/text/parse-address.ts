import { isRelative } from './asides';
import {
  doorNumbersIn,
  isDoorMark,
  isNumber,
  type DoorNumbers,
} from './door-numbers';
import { normalise } from './normalise';
import { PLUS_CODE } from './plus-code';
import {
  CODED_AREA,
  COMMON_WORDS,
  FILLER_WORDS,
  NAME_ENDINGS,
  NEAR_AFTER,
  NEAR_BEFORE,
  PARTS_OF_A_TOWN,
  SUB_PART,
} from './vocabulary';

// Well above any real address, and it bounds the work of a lookup.
const MOST_TOKENS = 80;

/** `numbered` is a place known by its number, such as `sector:35`. */
type WordType = 'name' | 'common' | 'numbered' | 'number' | 'postcode';

export interface Word {
  text: string;
  type: WordType;
  /** How much it does to tell one place from another. */
  weight: number;
}

/** Words that stand together, and so may be one name. */
export interface Phrase {
  words: Word[];
  /** It names a neighbour of the address: "opp. Gurudwara". */
  near: boolean;
  /** It is not written, and only may be meant. */
  guessed?: true;
}

export interface Address extends DoorNumbers {
  /** As `normalise` gives them. */
  tokens: string[];
  phrases: Phrase[];
  /** Areas that its numbers stand for. */
  implied: Phrase[];
  subPart?: string;
  plusCode?: string;
}

function typeOf(text: string): WordType {
  if (text.includes(':')) return 'numbered';
  if (isNumber(text)) return 'number';
  if (/^\d+$/.test(text)) return 'postcode';
  return COMMON_WORDS.has(text) || /^[a-z]{1,2}$/.test(text)
    ? 'common'
    : 'name';
}

function wordOf(text: string): Word {
  const type = typeOf(text);
  return { text, type, weight: type === 'common' ? 0.3 : 1 };
}

export const weightOf = (words: readonly Word[]): number =>
  words.reduce((sum, word) => sum + word.weight, 0);

/** Runs words together, but not numbers: "Sector 12 & 4" is not Sector 124. */
export const joined = (words: readonly Word[]): string =>
  words
    .map(({ text, type }) => (type === 'number' ? `-${text}` : text))
    .join('');

/** Each name with the ending that follows it, such as "gomti nagar". */
export const compoundsOf = (words: readonly Word[]): Word[][] =>
  words.flatMap((word, at) => {
    const next = words[at + 1];
    return word.type === 'name' && next && NAME_ENDINGS.includes(next.text)
      ? [[word, next]]
      : [];
  });

/** After a town's name, this word makes it the name of something else. */
export const extendsName = (word?: Word): boolean =>
  word !== undefined &&
  (COMMON_WORDS.has(word.text) || NAME_ENDINGS.includes(word.text)) &&
  !PARTS_OF_A_TOWN.has(word.text);

/** What may be misspelt in these words. */
export const spellablesOf = (words: readonly Word[]): Word[][] => [
  ...words.flatMap(word => (word.type === 'name' ? [[word]] : [])),
  ...compoundsOf(words),
];

const standsAlone = ({ type }: Word) =>
  type === 'numbered' || type === 'postcode';

function phrasesOf(tokens: string[]): Phrase[] {
  let current: Phrase = { words: [], near: false };
  const phrases = [current];
  const begin = (near = false) => phrases.push((current = { words: [], near }));
  for (const [at, token] of tokens.entries()) {
    if (token === ',') begin(NEAR_BEFORE.has(tokens[at - 1] ?? ''));
    else if (isDoorMark(token) || isDoorMark(tokens[at - 1])) begin();
    else if (NEAR_BEFORE.has(token)) begin(true);
    else if (NEAR_AFTER.has(token)) {
      // A door's number can start the same phrase.
      if (current.words[0]?.type === 'number') {
        const words = current.words.splice(1);
        begin();
        current.words = words;
      }
      current.near = true;
      begin();
    } else if (!FILLER_WORDS.has(token) && !isRelative(token)) {
      const word = wordOf(token);
      if (standsAlone(word) && current.words.length > 0) begin();
      current.words.push(word);
      if (standsAlone(word)) begin();
    }
  }
  return phrases.filter(phrase => phrase.words.length > 0);
}

const wholesOfParts = (phrases: Phrase[]): Phrase[] =>
  wordsOf({ phrases }).flatMap(({ text }) => {
    const [, whole, part] = CODED_AREA.exec(text) ?? [];
    return whole && part ? { words: [wordOf(whole)], near: false } : [];
  });

/** Where the town is all sectors, people leave the word out: "1210, 8C" or "4206/46". */
function guessSectors(phrases: Phrase[], [door = '']: string[]): Phrase[] {
  const texts = wordsOf({
    phrases: phrases.filter(({ words }) => words.length === 1),
  }).map(word => word.text);
  const written = texts.filter(text => text.startsWith('sector:'));
  const addsALetter = (part: string) =>
    written.includes(part.slice(0, -1)) && !written.includes(part);
  return [...door.split('/').slice(1), ...texts]
    .filter(text => /^\d{1,3}[a-z]$/.test(text) && text !== door)
    .concat(/(?<=^\d{3,}\/)\d\d$/.exec(door) ?? [])
    .map(text => `sector:${text}`)
    .filter(part => written.length === 0 || addsALetter(part))
    .map(part => ({ words: [wordOf(part)], near: false, guessed: true }));
}

export function parseAddress(text: string): Address {
  const tokens = normalise(text.replace(PLUS_CODE, ',')).slice(0, MOST_TOKENS);
  const distinct = new Map(
    phrasesOf(tokens).map(phrase => [joined(phrase.words), phrase]),
  );
  const phrases = [...distinct.values()];
  const numbers = doorNumbersIn(
    tokens,
    ownWordsOf({ phrases }).map(word => word.text),
  );
  return {
    tokens,
    phrases,
    ...numbers,
    implied: [
      ...wholesOfParts(phrases),
      ...guessSectors(phrases, numbers.doorNumbers),
    ],
    subPart: text.match(SUB_PART)?.join(),
    plusCode: PLUS_CODE.exec(text)?.[0].toUpperCase(),
  };
}

export const isWrittenBefore = (
  { tokens }: Address,
  word: Word,
  number: string,
): boolean => tokens.indexOf(word.text) < tokens.indexOf(number);

export const wordsOf = ({ phrases }: Pick<Address, 'phrases'>): Word[] =>
  phrases.flatMap(phrase => phrase.words);

/** Without the words that name its neighbours. */
export const ownWordsOf = ({ phrases }: Pick<Address, 'phrases'>): Word[] =>
  phrases.flatMap(phrase => (phrase.near ? [] : phrase.words));

/** A place's name in the form in which it is stored and compared. */
export const standardName = (name: string): string =>
  wordsOf(parseAddress(name))
    .map(word => word.text)
    .join(' ');

export const wordsOfStandardName = (name: string): Word[] =>
  name === '' ? [] : name.split(' ').map(wordOf);
