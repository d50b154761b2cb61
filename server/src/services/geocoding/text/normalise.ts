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
// "412-1" and "412 / 1" are one number, where "68-69" is two.
const PARTED_NUMBER =
  /(?<=(?<!\d)(\d{1,4})[a-z]?)(?:-| ?\/ ?)(?=(\d{1,4})(?!\d|[a-z]{2}))/g;
const partedAs = (gap: string, before: string, after: string) =>
  gap === '-' && adjoins(after, before) ? gap : '/';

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
      .replace(/(?<=\d) (?=(?:nd|th)\b)/g, '')
      .replace(INITIALS, initials => initials.replace(/[. ]/g, ''))
      .replace(/(?<=\b[1-9]\d\d) (?=\d{3}\W*(?:india\W*)?$)/, '')
      .replace(/(?<=[\p{L}\p{M}]{2})(?=\d)|(?<=\d)(?=\p{L}{3}|ft)/gu, ' ')
      .replace(PARTED_NUMBER, partedAs)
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
