import { maxBy, memoize } from 'es-toolkit';
import { isHearsay, isTelling } from '../places';
import {
  joined,
  weightOf,
  wordsOf,
  wordsOfStandardName,
  type Address,
  type Phrase,
  type Word,
} from '../text/parse-address';
import type { KnownPlace, Spellings } from './gazetteer';

/** How well some words of a phrase fit a place's name, from 0 to 1. */
export interface Fit {
  phrase: Phrase;
  words: Word[];
  /** Common words of the name that stand in another phrase. */
  wordsApart: Word[];
  quality: number;
}

/** A place that a part of the address may mean. */
export interface Clue extends Fit {
  place: KnownPlace;
  /** The words are this very landmark's or street's name. */
  namesSpot: boolean;
}

/** From here up, the words are taken to be the place's name and not only to resemble it. */
export const GOOD_FIT = 0.3;

const SURE_FIT = 0.5;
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
  for (const word of phrase.words) {
    const known = spellings.get(word.text);
    const doubt = known?.has(word.text) ? NEEDLESS_CORRECTION : 1;
    known?.forEach((alike, text) =>
      readings.set(text, { words: [word], alike: alike * doubt }),
    );
  }
  for (const words of runsOf(phrase)) {
    readings.set(joined(words), { words, alike: 1 });
  }
  return readings;
}

function fitOf(
  name: Word[],
  phrase: Phrase,
  readings: Map<string, Reading>,
  written: Map<string, Word>,
): Fit | null {
  const whole = readings.get(joined(name));
  const words = new Set<Word>();
  let found = 0;
  let tells = Boolean(whole);
  for (const word of name) {
    const reading = whole ?? readings.get(word.text);
    reading?.words.forEach(used => words.add(used));
    tells ||= Boolean(reading) && isTelling(word);
    // The rest of a name may stand in another part: "Phase 2, Industrial Area".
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
    const words = wordsOfStandardName(name);
    return phrases
      .flatMap(
        ({ phrase, readings }) => fitOf(words, phrase, readings, written) ?? [],
      )
      .filter(fit => fit.quality >= WEAKEST_FIT);
  });
}

export type NameMatcher = (name: string) => Fit[];

export const bestFit = (fits: Fit[]): Fit | undefined =>
  maxBy(fits, fit => fit.quality);

const wordsNaming = (clues: Clue[], isMeant: (place: KnownPlace) => boolean) =>
  new Set(
    clues
      .filter(({ place, quality }) => quality > SURE_FIT && isMeant(place))
      .flatMap(clue => clue.words),
  );

export const townWordsIn = (clues: Clue[]): Set<Word> =>
  wordsNaming(
    clues,
    ({ kind, name }) => kind === 'city' && !name.includes(':'),
  );

function clueOf(
  place: KnownPlace,
  { phrase, words, wordsApart, quality }: Fit,
): Clue {
  const namesSpot =
    (place.kind === 'landmark' || place.kind === 'street') &&
    quality >= GOOD_FIT &&
    weightOf(words) > 0.5 &&
    (words[0]?.type !== 'numbered' || !place.name.includes(' '));
  return { place, phrase, words, wordsApart, quality, namesSpot };
}

/** Shops, stops and streets are named after their town or locality, and that name alone means none of them. */
export function cluesFrom(places: KnownPlace[], match: NameMatcher): Clue[] {
  const clues = places.flatMap(place =>
    match(place.name).map(fit => clueOf(place, fit)),
  );
  const isLocality = (place: KnownPlace) =>
    place.kind === 'locality' && !isHearsay(place);
  const towns = townWordsIn(clues);
  const localities = wordsNaming(clues, isLocality);
  for (const clue of clues) {
    clue.namesSpot &&= clue.words.some(word => !localities.has(word));
  }
  return clues.filter(
    ({ place, words, quality }) =>
      place.kind === 'city' ||
      (isLocality(place) && quality === 1) ||
      words.some(word => !towns.has(word)),
  );
}
