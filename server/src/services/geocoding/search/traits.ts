import { memoize, sumBy } from 'es-toolkit';
import {
  DOOR_BY_LOCALITY,
  isHearsay,
  isMention,
  isPostOffice,
  isSpot,
  isTelling,
  isWide,
  squareOf,
  type Place,
} from '../places';
import { weightOf, type Phrase, type Word } from '../text/parse-address';
import { IN_EVERY_LOCALITY, LETTERED_PART } from '../text/vocabulary';
import { beliefIn, type Clue } from './clues';
import type { Door } from './numbered-doors';

/** What `weights.json` weighs. A trait that it doesn't list counts for nothing. */
export type Traits = Record<string, number | boolean>;

/** A word of the address, with what the map and the other words show about it. */
export interface Standing {
  word: Word;
  phrase: Phrase;
  clues: Clue[];
  bestFit: number;
  namesTown: boolean;
  namesLocality: boolean;
  namesStreet: boolean;
  /** From 0 in the first phrase to 1 after the last. */
  position: number;
}

// The prominence of all the places of a name that the map does not have.
const UNMAPPED = 0.1;
const USUAL_RADIUS_M = 400;
const USUAL_PHRASES = 3;
const PART_OF_A_TOWN_M = 4000;

export const totalBelief = (clues: Clue[]): number =>
  UNMAPPED + sumBy(clues, beliefIn);

const weightOfName = ({ words }: Phrase) =>
  Math.max(1, weightOf(words.filter(({ type }) => type !== 'number')));

/** In how many parts of the map the word is at home: one for a village, dozens for "Bus Stand". */
function scatterOf({ clues, bestFit }: Standing): number {
  const squares = clues
    .filter(({ place, quality }) => !isWide(place) && 2 * quality > bestFit)
    .map(({ place }) => squareOf(place, PART_OF_A_TOWN_M));
  return new Set(squares).size;
}

export function traitsOfWord(own: Standing, all: Standing[]): Traits {
  const { word, phrase, clues, position } = own;
  const known = sumBy(
    all,
    each => each.word.weight / weightOfName(each.phrase),
  );
  return {
    word: true,
    letteredPart: LETTERED_PART.test(word.text),
    inEveryLocality: IN_EVERY_LOCALITY.test(word.text),
    afterNear: phrase.near,
    namesTown: own.namesTown,
    namesLocality: own.namesLocality,
    namesStreet: own.namesStreet,
    position,
    beforeALocality: all.some(
      other =>
        other.namesLocality && !other.namesTown && other.position > position,
    ),
    wordsInPhrase: Math.log(weightOfName(phrase)),
    knownPhrases: Math.log(Math.max(1, known) / USUAL_PHRASES),
    repeats: Math.log(all.filter(each => each.word.text === word.text).length),
    bestFit: Math.log(own.bestFit),
    scatter: Math.log1p(scatterOf(own)),
    placesOfWord: Math.log(totalBelief(clues)),
    [`${word.type}Word`]: true,
  };
}

/** Such as `streetSize`. Each name is joined once, and not for every place. */
const namesFor = memoize((sort: string) =>
  memoize((trait: string) => sort + trait),
);

function sortOf(place: Place): string {
  if (place.kind !== 'locality')
    return isHearsay(place) ? `${place.kind}Mention` : place.kind;
  if (isMention(place)) return 'mention';
  if (isPostOffice(place)) return 'postOffice';
  return isSpot(place) ? 'estate' : 'area';
}

export function traitsOfPlace(
  clue: Clue,
  namesakes: number,
  { word, bestFit, namesLocality }: Standing,
): Traits {
  const { place, ofName } = clue;
  const sort = sortOf(place);
  const own = namesFor(sort);
  const ofPhrase = weightOf(clue.words) / weightOf(clue.phrase.words);
  return {
    prominence: Math.log(place.prominence),
    ofName: Math.log(ofName),
    ofPhrase: Math.log(ofPhrase),
    ofBestFit: Math.log(clue.quality / bestFit),
    commonWordsOnly: !clue.words.some(isTelling),
    exact: ofName === 1 && ofPhrase === 1,
    corrected: clue.isCorrected,
    scattered: clue.isScattered,
    namesSpot: clue.namesSpot,
    [sort]: true,
    [own('Size')]: Math.log(place.radiusM / USUAL_RADIUS_M),
    [own('Namesakes')]: Math.log(namesakes),
    [own('OfName')]: Math.log(ofName),
    [own('ByNumber')]: word.type === 'numbered',
    [own('ByLetter')]: LETTERED_PART.test(word.text),
    [own('OfLocality')]: namesLocality,
  };
}

export function traitsOfDoor(door: Door): Traits {
  const { place, fit } = door;
  const sort = place.kind === 'building' ? 'door' : 'row';
  const own = namesFor(sort);
  return {
    byLocality: place.prominence === DOOR_BY_LOCALITY,
    ofAnotherSeries: door.isOfAnotherSeries,
    secondNumber: !door.isFirstNumber,
    numberLength: Math.log(place.doorNumber?.length ?? 1),
    [sort]: true,
    [own('Fit')]: fit,
    [own('InEveryLocality')]: IN_EVERY_LOCALITY.test(place.name) && fit,
    [own('WithoutStreet')]: place.name === '',
  };
}
