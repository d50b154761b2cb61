import { DOOR_BY_LOCALITY, rowOf, squaredDistanceFrom } from '../places';
import { SURE_FIT } from './fits';
import type { Leads } from './gather';
import type { KnownPlace } from './gazetteer';
import type { Door } from './numbered-doors';
import type { Scored } from './survey';

/** A door, landmark or street that the address names. */
export interface Candidate {
  place: KnownPlace;
  /** What that adds to the score of its point, as a log of odds. */
  bonus: number;
}

// The weights are fitted on doors that the map lacks, so they undervalue a door that it has.
const BONUS = {
  onStreet: 4,
  inLocality: 6,
  row: 1.5,
};
const NEIGHBOURHOOD_M = 1000;
const DISCOUNT = 2;

function bonusOf({ place, fit, isFirstNumber }: Door): number {
  if (place.kind !== 'building') return fit * BONUS.row;
  const full =
    place.prominence === DOOR_BY_LOCALITY ? BONUS.inLocality : BONUS.onStreet;
  return fit * (isFirstNumber ? full : full / 2);
}

/** Numbers under ten are as often a flat's or a block's, so their row shows nothing. */
const mayBeMeant = ({ place, isNamed, isOfAnotherSeries }: Door) =>
  isNamed && !isOfAnotherSeries && place.doorNumber !== rowOf('1');

const highest = (spots: Scored[]) => Math.max(...spots.map(spot => spot.score));

/** A number picks the door in a neighbourhood, and counts for less where another neighbourhood fits better. */
export function doorsNamed({ doors }: Leads, ground: Scored[]): Candidate[] {
  const best = highest(ground);
  return doors.filter(mayBeMeant).map(door => {
    const squaredM = squaredDistanceFrom(door.place);
    const around = ground.filter(
      spot => squaredM(spot) <= NEIGHBOURHOOD_M ** 2,
    );
    const behind = best - highest(around);
    const bonus = Math.max(0, bonusOf(door) - DISCOUNT * behind);
    return { place: door.place, bonus };
  });
}

export const spotsNamed = ({ clues }: Leads): Candidate[] =>
  clues
    .filter(clue => clue.namesSpot && clue.quality > SURE_FIT)
    .map(({ place, quality }) => ({ place, bonus: quality }));
