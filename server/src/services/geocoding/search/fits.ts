import { maxBy, memoize } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import { isTelling } from '../places';
import {
  compoundsOf,
  joined,
  spellablesOf,
  weightOf,
  wordsOf,
  wordsOfStandardName,
  type Address,
  type Phrase,
  type Word,
} from '../text/parse-address';
import type { Spellings } from './gazetteer';

/** How well some words of a phrase fit a place's name, from 0 to 1. */
export interface Fit {
  phrase: Phrase;
  words: Word[];
  /** Common words of the name that stand in another phrase. */
  wordsApart: Word[];
  /** The share of the name that the words spell. */
  ofName: number;
  isCorrected: boolean;
  /** Some of the name stands in another phrase: "Phase 2, Industrial Area". */
  isScattered: boolean;
  quality: number;
}

/** From here up, the words are taken to be the place's name and not only to resemble it. */
export const GOOD_FIT = 0.3;

export const SURE_FIT = 0.5;
const LONGEST_RUN = 4;
const WEAKEST_FIT = 0.01;
// "Govt School, Sector 22" is not Sector 22, but it does lie there.
const MENTION_FIT = 0.1;
const GUESSED_FIT = 0.25;
// A word that is spelt as a known one is seldom a slip for another.
const NEEDLESS_CORRECTION = 0.85;

interface Reading {
  words: Word[];
  alike: number;
}

export const runsOf = ({ words }: Phrase): Word[][] =>
  words.flatMap((_, from) =>
    words
      .slice(from, from + LONGEST_RUN)
      .map((__, extra) => words.slice(from, from + extra + 1)),
  );

/** Every known word that a phrase may hold: as written, corrected, or run together. */
function readingsOf(phrase: Phrase, spellings: Spellings) {
  const readings = new Map<string, Reading>();
  for (const words of spellablesOf(phrase.words)) {
    const known = spellings.get(joined(words));
    const doubt = known?.has(joined(words)) ? NEEDLESS_CORRECTION : 1;
    known?.forEach((alike, text) =>
      readings.set(text, { words, alike: alike * doubt }),
    );
  }
  for (const words of runsOf(phrase)) {
    readings.set(joined(words), { words, alike: 1 });
  }
  return readings;
}

/** A place's name, with the forms in which each word may be written. */
function formsOf(standardName: string) {
  const name = wordsOfStandardName(standardName);
  const compounds = new Map<Word, string>();
  for (const pair of compoundsOf(name).reverse()) {
    for (const word of pair) compounds.set(word, joined(pair));
  }
  return { name, together: joined(name), compounds };
}

// The same few thousand names come up in most of a city's lookups.
const knownForms = new LRUCache<string, ReturnType<typeof formsOf>>({
  max: 10_000,
  memoMethod: formsOf,
});

function fitOf(
  { name, together, compounds }: ReturnType<typeof formsOf>,
  phrase: Phrase,
  readings: Map<string, Reading>,
  written: Map<string, Word>,
): Fit | null {
  const whole = readings.get(together);
  if (
    !whole &&
    compounds.size === 0 &&
    !name.some(word => readings.has(word.text))
  )
    return null;
  const words = new Set<Word>();
  let found = 0;
  let tells = Boolean(whole);
  let [isCorrected, isScattered] = [false, false];
  for (const word of name) {
    const compound = compounds.get(word);
    const reading =
      whole ?? readings.get(compound ?? '') ?? readings.get(word.text);
    reading?.words.forEach(used => words.add(used));
    tells ||= Boolean(reading) && isTelling(word);
    isCorrected ||= (reading?.alike ?? 1) < 1;
    isScattered ||= !reading && written.has(word.text);
    found += word.weight * (reading?.alike ?? Number(written.has(word.text)));
  }
  if (!tells) return null;
  const used = [...words];
  const ofName = found / weightOf(name);
  const ofPhrase = weightOf(used) / weightOf(phrase.words);
  // Part of a name in part of a phrase is most often chance.
  const quality = ofName ** 3 * (ofName < 0.8 ? ofPhrase : 1);
  const least = used[0]?.type === 'numbered' ? MENTION_FIT : 0;
  const wordsApart = name
    .flatMap(({ text, type }) => (type === 'common' && written.get(text)) || [])
    .filter(word => !words.has(word));
  return {
    phrase,
    words: used,
    wordsApart,
    ofName,
    isCorrected,
    isScattered,
    quality: Math.max(quality, least) * (phrase.guessed ? GUESSED_FIT : 1),
  };
}

/** Gives the ways in which an address fits a standard name. */
export function nameMatcher(address: Address, spellings: Spellings) {
  const written = new Map(wordsOf(address).map(word => [word.text, word]));
  const phrases = [...address.phrases, ...address.implied].map(phrase => ({
    phrase,
    readings: readingsOf(phrase, spellings),
  }));
  return memoize((name: string): Fit[] => {
    const forms = knownForms.memo(name);
    return phrases
      .flatMap(
        ({ phrase, readings }) => fitOf(forms, phrase, readings, written) ?? [],
      )
      .filter(fit => fit.quality >= WEAKEST_FIT);
  });
}

export type NameMatcher = (name: string) => Fit[];

export const bestFit = (fits: Fit[]): Fit | undefined =>
  maxBy(fits, fit => fit.quality);
