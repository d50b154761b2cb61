import { markDoors } from './door-numbers';
import { joinNumberedPlaces } from './numbered-places';
import { TH, words } from './patterns';
import { STANDARD_FORMS } from './vocabulary';

// From Devanagari to Malayalam, each script has 128 codes, with its zero at the same one.
const INDIC_DIGIT = /(?=\p{Nd})[\u0966-\u0d6f]/gu;
const digitOf = (indic: string) => String((indic.charCodeAt(0) - 0x966) % 128);

// After a number, only dots tell the initials of "70 S.A.S. Nagar" from the letter of "35 C".
const INITIALS =
  /(?:(?<![\d-] ?)|(?<= )(?=[a-z]\.[a-z]\b))\b[a-z](?:[. ] ?[a-z](?![a-z\d]))+/g;
const FLOOR = words(
  String.raw`(?:\d+${TH}|i{1,3}|(?:lower |upper )?ground|top) floor|(?:floor|level) \d\d?|basement`,
);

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
      .replace(/\b[cdsw]\/o\b[^,\d#]*,/g, ',')
      .replace(/\bb\/[hs]\b/g, ' behind ')
      .replace(/(?<=\d) (?=(?:nd|th)\b)/g, '')
      .replace(INITIALS, initials => initials.replace(/[. ]/g, ''))
      .replace(/(?<=\b[1-9]\d\d) (?=\d{3}\W*(?:india\W*)?$)/, '')
      .replace(/(?<=[\p{L}\p{M}]{2})(?=\d)|(?<=\d)(?=\p{L}{3}|ft)/gu, ' ')
      .replace(/[;()|\n]/g, ',')
      .match(/\d+[a-z]?(?:\/\d+[a-z]?)+|[\p{L}\p{M}\d]+|[#,]/gu) ?? []
  );
}

const standardForm = (word: string) =>
  STANDARD_FORMS.get(word) ?? word.replace(/(?<=...)str$/, 'strasse');

/** An address or a name as standard words, with `,` between parts and a mark before a door number. */
export function normalise(text: string): string[] {
  const standard = splitWords(foldLetters(text)).map(standardForm);
  return markDoors(
    joinNumberedPlaces(` , ${standard.join(' ')} `.replace(FLOOR, ',')),
  )
    .trim()
    .split(/ +/);
}
