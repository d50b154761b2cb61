import { markAsides, withoutAsides } from './asides';
import { adjoins, markDoors } from './door-numbers';
import { joinNumberedPlaces } from './numbered-places';
import { STANDARD_FORMS } from './vocabulary';

// From Devanagari to Malayalam, each script has 128 codes, with its zero at the same one.
const INDIC_DIGIT = /(?=\p{Nd})[\u0966-\u0d6f]/gu;
const digitOf = (indic: string) => String((indic.charCodeAt(0) - 0x966) % 128);

// After a number, only dots tell the initials of "70 S.A.S. Nagar" from the letter of "35 C".
const INITIALS =
  /(?:(?<![\d-] ?)|(?<= )(?=[a-z]\.[a-z]\b))\b[a-z](?:(?!\. [a-z]-\d)[. ] ?[a-z](?![a-z\d]))+/g;
const PARTED_NUMBER =
  /(?<!\d)\d{1,4}(?:[a-z]?(?:-| ?\/ ?)\d{1,4}(?!\d|[a-z]{2}))+/g;

/** "412-1" and "412 / 1" are one number, where "68-69" is two. */
function withSlashes(parted: string): string {
  const parts = parted.split(/-| ?\/ ?/);
  const isRange =
    !parted.includes('/') &&
    parts.slice(1).every((part, at) => adjoins(part, parts[at] ?? ''));
  return isRange ? parted : parts.join('/');
}

function foldLetters(text: string): string {
  return text
    .replace(/(?<=[A-Za-z][a-z]{2})(?=[A-Z][a-z]{2})/g, ' ')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|\u093c|\p{Cf}|['’`]/gu, '')
    .replace(/\u0901|[ङञणनम]\u094d(?=[क-भ])/g, '\u0902')
    .replace(INDIC_DIGIT, digitOf)
    .replace(/ß/g, 'ss');
}

function splitWords(text: string): string[] {
  return (
    text
      .replace(/\bb\/[hs]\b/g, ' behind ')
      .replace(/\bgall?i[ -]?(?=\d{1,3}\b)/g, 'gali no ')
      .replace(/(?<=\d) (?=(?:nd|th)\b)/g, '')
      .replace(INITIALS, initials => initials.replace(/[. ]/g, ''))
      .replace(/(?<=\b[1-9]\d\d) (?=\d{3}\b\D{0,30}$)/, '')
      .replace(/(?<=[\p{L}\p{M}]{2})(?=\d)|(?<=\d)(?=\p{L}{3}|ft)/gu, ' ')
      .replace(PARTED_NUMBER, withSlashes)
      .replace(/[;()|\n]/g, ',')
      .match(/[a-z]?\d+[a-z]?(?:\/\d+[a-z]?)+|[\p{L}\p{M}\d]+|[#,]/gu) ?? []
  );
}

const standardForm = (word: string) =>
  STANDARD_FORMS.get(word) ?? word.replace(/(?<=...)str$/, 'strasse');

/** An address or a name as standard words, with `,` between parts and a mark before a door number. */
export function normalise(text: string): string[] {
  const standard = splitWords(markAsides(foldLetters(text))).map(standardForm);
  return markDoors(
    joinNumberedPlaces(withoutAsides(` , ${standard.join(' ')} `)),
  )
    .trim()
    .split(/ +/);
}
