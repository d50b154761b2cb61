import type { Point } from '@doorproof/domain';
import { groupBy } from 'es-toolkit';
import { isHearsay, isWide } from '../places';
import type { Address, Word } from '../text/parse-address';
import {
  beliefIn,
  localityWordsIn,
  townWordsIn,
  wordsNaming,
  type Clue,
} from './clues';
import type { Leads } from './gather';
import type { Door } from './numbered-doors';
import {
  totalBelief,
  traitsOfDoor,
  traitsOfPlace,
  traitsOfWord,
  type Standing,
  type Traits,
} from './traits';

/** Places that differ only in where they are, such as the stretches of a street. */
export interface Namesakes {
  points: Point[];
  radiusM: number;
  /** Each one's share of the belief in all that the word may mean. */
  belief: number;
  traits: Traits;
}

/** A word of the address, and all the places that it points to. */
export interface Witness {
  traits: Traits;
  meanings: Namesakes[];
}

const DISTRICT_M = 30_000;
const DOOR_M = 150;

function standingsOf({ phrases }: Address, clues: Clue[]): Standing[] {
  const towns = townWordsIn(clues);
  const localities = localityWordsIn(clues);
  const streets = wordsNaming(
    clues.filter(
      ({ place, namesSpot }) => namesSpot && place.kind === 'street',
    ),
  );
  const standings = new Map<Word, Standing>();
  for (const clue of clues.toSorted((a, b) => b.quality - a.quality)) {
    for (const word of [...clue.words, ...clue.wordsApart]) {
      if (!standings.has(word)) {
        const at = phrases.findIndex(({ words }) => words.includes(word));
        standings.set(word, {
          word,
          phrase: phrases[at] ?? clue.phrase,
          clues: [],
          bestFit: clue.quality,
          namesTown: towns.has(word),
          namesLocality: localities.has(word),
          namesStreet: streets.has(word),
          position: at < 0 ? 1 : at / phrases.length,
        });
      }
      standings.get(word)?.clues.push(clue);
    }
  }
  return [...standings.values()];
}

function meaningsOf(standing: Standing): Namesakes[] {
  const total = totalBelief(standing.clues);
  const alike = groupBy(
    standing.clues,
    ({ place }) =>
      `${place.name},${place.kind},${place.prominence},${place.radiusM}`,
  );
  return Object.values(alike).flatMap(clues =>
    clues.slice(0, 1).map(clue => ({
      points: clues.map(({ place }) => place),
      radiusM: clue.place.radiusM,
      belief: beliefIn(clue) / total,
      traits: traitsOfPlace(clue, clues.length, standing),
    })),
  );
}

/** The country around a named town or PIN, which outweighs a village of the right name in another state. */
const districtOf = (clues: Clue[]): Witness => ({
  traits: { district: true },
  meanings: clues
    .filter(({ place }) => isWide(place) && !isHearsay(place))
    .map(({ place, quality }) => ({
      points: [place],
      radiusM: DISTRICT_M,
      belief: quality,
      traits: { [`${place.kind}District`]: true },
    })),
});

/** The door number points to every door that has it, and to its neighbours. */
const numberOf = (doors: Door[]): Witness => ({
  traits: { doorNumber: true, doorsOfNumber: Math.log1p(doors.length) },
  meanings: doors.map(door => ({
    points: [door.place],
    radiusM: DOOR_M,
    belief: 1 / doors.length,
    traits: traitsOfDoor(door),
  })),
});

export function witnessesOf({ address, clues, doors }: Leads): Witness[] {
  return standingsOf(address, clues)
    .map((standing, _, all) => ({
      traits: traitsOfWord(standing, all),
      meanings: meaningsOf(standing),
    }))
    .concat(districtOf(clues), numberOf(doors));
}
