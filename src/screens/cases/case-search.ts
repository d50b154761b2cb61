import type { Case } from '@doorproof/domain';
import { lruMemoize } from '@reduxjs/toolkit';
import Fuse from 'fuse.js';

const NEARNESS = { threshold: 0.3, ignoreLocation: true };

const wordsIn = (text: string): string[] => text.match(/\S+/g) ?? [];

// Each keystroke goes through every case, so their texts are made only once.
const knownTexts = new WeakMap<Case, string>();

function textOf(item: Case): string {
  let text = knownTexts.get(item);
  if (text === undefined) {
    const { customerName, reference, clientReference } = item;
    text =
      `${customerName} ${reference} ${clientReference ?? ''}`.toLowerCase();
    knownTexts.set(item, text);
  }
  return text;
}

const isSameList = (one: readonly Case[], other: readonly Case[]) =>
  one.length === other.length && one.every((item, at) => item === other[at]);

function nearMatches(cases: readonly Case[], typed: string): Case[] {
  // Fuse is slow, so it is spared whatever lacks too many of the letters to be near.
  const letters = typed.split('');
  const fewest = letters.length * (1 - NEARNESS.threshold);
  const mayBeNear = (text: string) =>
    text.length >= fewest &&
    letters.filter(letter => text.includes(letter)).length >= fewest;

  const likely = cases.filter(item => mayBeNear(textOf(item)));
  const words = new Set(likely.map(textOf).flatMap(wordsIn));
  const near = new Set(
    new Fuse([...words].filter(mayBeNear), NEARNESS)
      .search(typed)
      .map(({ item }) => item),
  );
  return likely.filter(item =>
    wordsIn(textOf(item)).some(word => near.has(word)),
  );
}

/** Near matches count only when nothing matches as typed, as each reference is near the next. */
const narrow = lruMemoize(
  (cases: readonly Case[], typed: string): readonly Case[] => {
    const exact = cases.filter(item => textOf(item).includes(typed));
    return exact.length > 0 ? exact : nearMatches(cases, typed);
  },
  // A keystroke searches only for the word that it changes, and the same results stay the same list.
  { maxSize: 8, resultEqualityCheck: isSameList },
);

/** The cases whose name or reference holds every word of the query, in any order. */
export const searchCases = (cases: readonly Case[], query: string) =>
  wordsIn(query.toLowerCase()).reduce(
    (left, typed) => narrow(left, typed),
    cases,
  );
