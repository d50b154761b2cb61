import { difference } from 'es-toolkit';
import { likeness } from './spelling';
import {
  DOOR_WORDS,
  DOOR_WORDS_IN_NAMES,
  NUMBERED_AREAS,
  NUMBERED_STREETS,
  ROMAN_NUMERALS,
  STANDARD_FORMS,
} from './vocabulary';

// From Devanagari to Malayalam, each script has 128 codes, with its zero at the same one.
const INDIC_DIGIT = /(?=\p{Nd})[\u0966-\u0d6f]/gu;
const digitOf = (indic: string) => String((indic.charCodeAt(0) - 0x966) % 128);

const anyOf = (words: string[]) => `(?:${words.join('|')})`;

/** Matches whole words only. `\b` would do, but knows no script beyond Latin. */
const words = (source: string) => new RegExp(`(?<= )(?:${source})(?= )`, 'g');

const AREA = anyOf(NUMBERED_AREAS);
const STREET = anyOf(NUMBERED_STREETS);
const TH = '(?:st|nd|rd|th)';
const NUMBER_WORD = '(?:no|number|num|नं|नंबर|संख्या)';

// After a number, only dots tell the initials of "70 S.A.S. Nagar" from the letter of "35 C".
const INITIALS =
  /(?:(?<![\d-] ?)|(?<= )(?=[a-z]\.[a-z]\b))\b[a-z](?:[. ] ?[a-z](?![a-z\d]))+/g;
const FLOOR = words(
  String.raw`(?:\d+${TH}|i{1,3}|(?:lower |upper )?ground|top) floor|(?:floor|level) \d\d?|basement`,
);
const DOOR_WORD = anyOf([
  ...difference([...DOOR_WORDS.keys()], DOOR_WORDS_IN_NAMES),
  String.raw`(?<=[,\d] )${anyOf(DOOR_WORDS_IN_NAMES)}`,
]);
const DOOR_MARK = words(
  String.raw`(?:(${DOOR_WORD})(?: ${NUMBER_WORD})?(?: #)?|#(?: ${NUMBER_WORD})?|(?:([hdf]) |(?<=, ))${NUMBER_WORD})(?: ,)?(?= (?:[a-z] ?)?\d)`,
);
const BEFORE_NUMBER = words(String.raw`[a-z]{5,7}(?= \d)`);
// "Phase II", or "II Stage" where no number follows
const ROMAN_AREA = words(
  String.raw`(${AREA}) (${anyOf(ROMAN_NUMERALS)})|(i{1,3}|iv) (phase|stage)(?! \d)`,
);
// "Sector 15 Part 2", which is also written 15-II
const NUMBERED_PART = words(String.raw`(${AREA} \d+)(?: ,)? part (\d)`);
// "Lajpat Nagar II"
const ROMAN_ENDING = words(
  String.raw`(?<=[a-z]{3} )(?:part )?(i{1,3}|iv)(?= ,| $)`,
);
// "2nd Phase", or "35 Sector" where no number follows
const ORDINAL_AREA = words(
  String.raw`(\d+)(?:${TH}|(?= sector (?:, [a-z]{2}|$))) (${AREA})(?! \d)`,
);
// "Sector 38 West", which is also written 38-W
const COMPASS_PART = words(
  String.raw`(${AREA} \d+)(?: ,)? (north|south|east|west)(?= ,| $)`,
);
const NUMBERED_AREA = words(
  String.raw`(${AREA})(?: [,#]| ${NUMBER_WORD})? 0*(\d{1,3})(?:(?: , (?=[a-z] (?:,|$))| ?)([a-z])(?: ?\d)?(?! ${NUMBER_WORD} | block ))?`,
);
// "Sector F-6/2", which is also written without the word
const CODED_SECTOR = words(String.raw`sector ([a-z]) ?(\d\d?(?:/\d)?)`);
const LETTERED_AREA = words(
  String.raw`(block|pocket|sector) ([a-z])\d?|([a-z]) ?\d? (block)`,
);
const NUMBERED_STREET = words(
  String.raw`(?:(?<=, )(${STREET})|(${STREET}) (?:${NUMBER_WORD}|#)) (\d{1,3})`,
);
// "9th Main Road" and "12th A Cross", which are also written without the "Road"
const ORDINAL_STREET = words(
  String.raw`(\d+)${TH}(?: ([a-h]))? (cross|main|street|lane)(?: road| street)?`,
);
// The numbers of "80 Feet Road" and "NH 8" are on no door.
const NUMBER_IN_A_NAME = words(String.raw`(\d+)(?: ,)? (feet)|(nh) (\d+)`);
const CROSSROADS = words('(?:char|teen|cross|four|five|six) (?:rasta|roads)');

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

const valueOf = (numeral = '') => String(ROMAN_NUMERALS.indexOf(numeral) + 1);

const mendedArea = (word: string) =>
  NUMBERED_AREAS.find(area => likeness(word, area) > 0) ?? word;

/** "Sector 35-C" lies in Sector 35, so it becomes both `sector:35` and `sector:35c`. */
function joinNumberedPlaces(text: string): string {
  return text
    .replace(BEFORE_NUMBER, mendedArea)
    .replace(
      ROMAN_AREA,
      (_, ...[area, numeral, before, after]: string[]) =>
        `${area ?? after} ${valueOf(numeral ?? before)}`,
    )
    .replace(
      NUMBERED_PART,
      (_, area: string, part: string) =>
        `${area} ${ROMAN_NUMERALS[Number(part) - 1] ?? part}`,
    )
    .replace(ORDINAL_AREA, '$2 $1')
    .replace(
      COMPASS_PART,
      (_, area: string, side: string) => area + side.charAt(0),
    )
    .replace(NUMBERED_AREA, (_, area: string, number: string, part?: string) =>
      part ? `${area}:${number} ${area}:${number}${part}` : `${area}:${number}`,
    )
    .replace(CODED_SECTOR, ', $1$2 ,')
    .replace(LETTERED_AREA, '$1$4:$2$3')
    .replace(ROMAN_ENDING, (_, numeral: string) => valueOf(numeral))
    .replace(ORDINAL_STREET, '$3:$1$2')
    .replace(NUMBERED_STREET, '$1$2:$3')
    .replace(NUMBER_IN_A_NAME, '$1$2$3$4')
    .replace(CROSSROADS, 'chowk');
}

const doorMark = (_: string, word?: string, initial?: string) =>
  `${DOOR_WORDS.get(word ?? `${initial}no`) ?? ''}#`;

/** An address or a name as standard words, with `,` between parts and `#` or such as `flat#` before a door number. */
export function normalise(text: string): string[] {
  const standard = splitWords(foldLetters(text)).map(standardForm);
  return joinNumberedPlaces(` , ${standard.join(' ')} `.replace(FLOOR, ','))
    .replace(DOOR_MARK, doorMark)
    .replace(/(?<=[#,] [a-z]) (?=\d)|(?<=[#,] \d+) (?=[a-z] )/g, '')
    .replace(/(?<= [\d/]+) (?=[a-z] (?:,|\d|$))/g, '')
    .trim()
    .split(/ +/);
}
