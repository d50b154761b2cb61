import { anyOf, NUMBER_WORD, TH, words } from './patterns';
import { likeness } from './spelling';
import {
  LOCALITY_ENDINGS,
  NUMBERED_AREAS,
  NUMBERED_STREETS,
  ROMAN_NUMERALS,
} from './vocabulary';

const AREA = anyOf(NUMBERED_AREAS);
const STREET = anyOf(NUMBERED_STREETS);

const BEFORE_NUMBER = words(String.raw`[a-z]{5,7}(?= \d)`);
// "Phase II", or "II Stage" where no number follows
const ROMAN_AREA = words(
  String.raw`(${AREA}) (${anyOf(ROMAN_NUMERALS)})|(i{1,3}|iv) (phase|stage)(?! \d)`,
);
// "Sector 15 Part 2", which is also written 15-II
const NUMBERED_PART = words(String.raw`(${AREA} \d+)(?: ,)? part (\d)`);
// "Lajpat Nagar II"
const ROMAN_ENDING = words(
  String.raw`(?<=[a-z]{3} )(?:part )?(i{1,3}|iv)(?= (?:,|$|[a-z]{3}|\d{6}))`,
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
  String.raw`(block|pocket|sector) ([a-z])(?: ?\d)?|([a-z]) ?\d? (block)`,
);
const NUMBERED_STREET = words(
  String.raw`(?:(?<=(?:[,\d]|${anyOf(LOCALITY_ENDINGS)}) )(${STREET})|(${STREET}) (?:${NUMBER_WORD}|#)) (\d{1,3})`,
);
// "9th Main Road" and "12th A Cross", which are also written without the "Road"
const ORDINAL_STREET = words(
  String.raw`(\d+)${TH}(?: ([a-h]))? (cross|main|street|lane)(?: road| street)?`,
);
// "II Cross", or "4 Cross" after a door number
const PLAIN_ORDINAL = words(
  String.raw`(?:i{1,3}|iv|(?<=(?:\d[a-z]?|cross|main)(?: ,)? )\d\d?)(?= (?:cross|main) (?!street))`,
);
// "Sector 22/23"
const PARTED_AREA = words(
  String.raw`(${AREA}(?: ${NUMBER_WORD})? \d+[a-z]?)/(\S+)`,
);
const SHORT_WARD = words(String.raw`(?:w no|wno)(?= \d)`);
// The numbers of "80 Feet Road" and "NH 8" are on no door.
const NUMBER_IN_A_NAME = words(String.raw`(\d+)(?: ,)? (feet)|(nh) (\d+)`);
const CROSSROADS = words('(?:char|teen|cross|four|five|six) (?:rasta|roads)');

const valueOf = (numeral = '') => String(ROMAN_NUMERALS.indexOf(numeral) + 1);

const mendedArea = (word: string) =>
  NUMBERED_AREAS.find(area => likeness(word, area) > 0) ?? word;

/** "Sector 35-C" lies in Sector 35, so it becomes both `sector:35` and `sector:35c`. */
export function joinNumberedPlaces(text: string): string {
  return text
    .replace(BEFORE_NUMBER, mendedArea)
    .replace(SHORT_WARD, 'ward')
    .replace(PARTED_AREA, '$1 $2')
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
    .replace(PLAIN_ORDINAL, number => `${Number(number) || valueOf(number)}th`)
    .replace(ROMAN_ENDING, (_, numeral: string) => valueOf(numeral))
    .replace(ORDINAL_STREET, '$3:$1$2')
    .replace(NUMBERED_STREET, '$1$2:$3')
    .replace(NUMBER_IN_A_NAME, '$1$2$3$4')
    .replace(CROSSROADS, 'chowk');
}
