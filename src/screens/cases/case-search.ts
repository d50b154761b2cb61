import type { Case } from '@doorproof/domain';
import Fuse from 'fuse.js';

const NEARNESS = { threshold: 0.3, ignoreLocation: true };

const wordsIn = (text: string): string[] =>
  text.toLowerCase().match(/\S+/g) ?? [];

// Each keystroke goes through every case, so their words are found only once.
const knownWords = new WeakMap<Case, string[]>();

function wordsOf(item: Case): string[] {
  let words = knownWords.get(item);
  if (!words) {
    words = wordsIn(
      [item.customerName, item.reference, item.clientReference].join(' '),
    );
    knownWords.set(item, words);
  }
  return words;
}

/** Near matches count only when nothing matches as typed, as each reference is near the next. */
function narrow(cases: readonly Case[], typed: string): readonly Case[] {
  const having = (fits: (word: string) => boolean) =>
    cases.filter(item => wordsOf(item).some(fits));

  const exact = having(word => word.includes(typed));
  if (exact.length > 0) {
    return exact;
  }
  const shortest = typed.length * (1 - NEARNESS.threshold);
  const words = [...new Set(cases.flatMap(wordsOf))].filter(
    word => word.length >= shortest,
  );
  const near = new Set(
    new Fuse(words, NEARNESS).search(typed).map(({ item }) => item),
  );
  return having(word => near.has(word));
}

/** The cases whose name or reference holds every word of the query, in any order. */
export const searchCases = (cases: readonly Case[], query: string) =>
  wordsIn(query).reduce(narrow, cases);
