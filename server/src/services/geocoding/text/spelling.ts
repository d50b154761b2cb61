import { distance } from 'fastest-levenshtein';
import { NAME_ENDINGS } from './vocabulary';

const SHORTEST_CORRECTED = 3;
const LONGEST_CORRECTED = 40;

/** Sector 35 is never a slip for Sector 36, nor Block A for Block B. */
export const isCorrectable = (word: string): boolean =>
  word.length >= SHORTEST_CORRECTED &&
  word.length <= LONGEST_CORRECTED &&
  !/[\d:]/.test(word);

/** Folds the choices that people make when they spell a name by ear. */
export function soundOf(word: string): string {
  if (!isCorrectable(word)) return word;
  return word
    .replace(/ee|y/g, 'i')
    .replace(/oo|ue/g, 'u')
    .replace(/[ao]u|oe/g, 'o')
    .replace(/ae/g, 'a')
    .replace(/ph/g, 'f')
    .replace(/w/g, 'v')
    .replace(/z/g, 'j')
    .replace(/x/g, 'ks')
    .replace(/q|c(?!h)/g, 'k')
    .replace(/(?<=[^aeiou])h/g, '')
    .replace(/(.)\1+/g, '$1');
}

/** Two words that sound alike, or are one slip apart, share one of these. */
export function variantsOf(word: string): string[] {
  const letters = [...word];
  const shortened =
    letters.length > SHORTEST_CORRECTED
      ? letters.map((_, at) => letters.toSpliced(at, 1).join(''))
      : [];
  return [...new Set([word, soundOf(word), ...shortened])];
}

function swapsNeighbours(one: string, other: string): boolean {
  let at = 0;
  while (one[at] === other[at]) at++;
  const swapped = one.charAt(at + 1) + one.charAt(at) + one.slice(at + 2);
  return swapped === other.slice(at);
}

/** From 1 for the same word down to 0 for another word. */
export function likeness(one: string, other: string): number {
  if (one === other) return 1;
  if (Math.abs(one.length - other.length) > 3) return 0;
  const slips = distance(one, other);
  if (slips > 4 || !isCorrectable(one) || !isCorrectable(other)) return 0;
  if (soundOf(one) === soundOf(other)) return 0.9;
  // Ramnagar and Rajnagar differ as much as Ram and Raj.
  const ending = NAME_ENDINGS.find(
    end => one.endsWith(end) && other.endsWith(end),
  );
  const length = Math.max(one.length, other.length) - (ending?.length ?? 0);
  if (slips === 1 || swapsNeighbours(one, other)) {
    return length > 5 ? 0.85 : length > SHORTEST_CORRECTED ? 0.7 : 0;
  }
  return slips === 2 && length > 7 ? 0.65 : 0;
}
