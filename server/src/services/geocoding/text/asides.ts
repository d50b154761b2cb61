import { anyOf, NUMBER_WORD, TH, words } from './patterns';
import {
  BEFORE_AN_AREA,
  COMMON_WORDS,
  DOOR_WORDS,
  NAME_ENDINGS,
  NEAR_BEFORE,
  NUMBERED_AREAS,
} from './vocabulary';

const PHONE_DIGITS = anyOf([
  String.raw`(?:\+\d\d?|91-)(?:[ -]?\d){10}`,
  String.raw`0\d{2,4}[ -]\d{7,8}|\d{5}[ -]\d{5}|\d{3}-\d{3}-\d{4}|\d{10,12}`,
]);
const PHONE = new RegExp(
  String.raw`(?:\b(?:m|mob|mobile|ph|phone|tel|contact)[ .:-]{0,3}(?:no[ .:-]{0,3})?)?(?<!\d)${PHONE_DIGITS}(?!\d)`,
  'g',
);
const RELATION = /\b(?:[cdsw] ?\/ ?o|(?:care|daughter|son|wife) of)\b/g;
const RESIDENCE = /\b(?:r\/o|resident of|^address)\b/g;
// G/F or "F F", but not the S.F.S. of a name
const FLOOR_BY_INITIALS = /(?<![a-z]\.)\b[gfst][/ ]f\b(?![. ]?[a-z]\b)/g;
// GF-12 is a shop or flat on the ground floor.
const UNIT_BY_FLOOR = /(?<=(?:^|,) ?)[gfst]f-(?=\d)/g;

/** Takes text that still has its punctuation. */
export const markAsides = (text: string): string =>
  text
    .replace(PHONE, ',')
    .replace(RESIDENCE, ',')
    .replace(RELATION, ', careof ')
    .replace(UNIT_BY_FLOOR, ' unit $&')
    .replace(FLOOR_BY_INITIALS, ' gf ');

const FLOOR = words(
  anyOf([
    String.raw`(?:\d+${TH}|i{1,3}|(?:lower |upper )?ground|top) floor`,
    String.raw`(?<!${NUMBER_WORD} )\d floor(?! \d )`,
    String.raw`(?:floor|level) \d\d?`,
    `(?<!${anyOf([...DOOR_WORDS.keys(), NUMBER_WORD, '#'])} )(?:[ul]?gf|[fst]f)`,
    'basement',
  ]),
);
const OLD = String.raw`old no (?:[a-z] )?\d\S*`;
const FORMER_NUMBER = words(
  String.raw`(?<=(?:,|new|door) no (?:[a-z] )?\S+ (?:, )?)${OLD}|${OLD}(?= (?:, )*new no )|new(?= no )`,
);
const EMPTY_PART = words('(?<=, )(?:na|n a|nil)(?= ,)');

const NEXT_PART = anyOf([
  ...DOOR_WORDS.keys(),
  ...NEAR_BEFORE,
  ...BEFORE_AN_AREA,
  `(?:[a-z] )?${NUMBER_WORD}`,
  String.raw`(?:[a-z]{1,2} ?)?\d\S*|#`,
]);
const PLACE_ENDING = anyOf([
  ...NAME_ENDINGS,
  'colony|enclave|layout|marg|road',
]);
const NOT_A_NAME = anyOf([
  NEXT_PART,
  ...NUMBERED_AREAS,
  ...COMMON_WORDS,
  `[a-z]{3,}${anyOf(NAME_ENDINGS)}`,
]);
const NAME = String.raw`(?: (?!${NOT_A_NAME} )[^ ,\d]+(?= )(?! ${PLACE_ENDING} ))`;
// "Dr" has become "drive" by now.
const TITLE = ' (?:late|sh|shri|sri|smt|mr|mrs|drive|[a-z](?= [a-z]{3}))';
// A name has two words, unless something shows that it has more.
const RELATIVE = words(
  `careof(?:${TITLE}){0,3}(${NAME}{1,4}(?= (?:, )?(?!\\d{6})${NEXT_PART} )|${NAME}{0,2})`,
);

export const isRelative = (token: string): boolean => token.startsWith('@');

/** Drops floors and former numbers from standard words, and makes "S/O Ram Lal" the one token `@ramlal`. */
export const withoutAsides = (text: string): string =>
  text
    .replace(FLOOR, ',')
    .replace(FORMER_NUMBER, ',')
    .replace(EMPTY_PART, ',')
    .replace(RELATIVE, (_, name: string) => `@${name.replaceAll(' ', '')} ,`);
