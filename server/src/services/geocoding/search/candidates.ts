import { uniqBy } from 'es-toolkit';
import { DOOR_BY_LOCALITY, isWide } from '../places';
import { bestFit, GOOD_FIT } from './clues';
import type { Leads } from './gather';
import type { KnownPlace } from './gazetteer';
import type { Scorer } from './likelihood';
import { agrees, beliefIn } from './weights';

export interface Candidate {
  place: KnownPlace;
  score: number;
  /** The address names this very building, landmark or street. */
  named: boolean;
}

const MOST_CANDIDATES = 250;
// Scores are logs of odds, so these are added.
const DOOR_ON_ITS_STREET = 5;
const DOOR_IN_THE_AREA = 1;
const NAMED_SPOT = 1;
const ROW_SHARE = 0.6;
// A spot is judged with the ground around it, since a pin need only be near the door.
const GROUND_M = 400;

/** A number belongs to its street where the map gives one, and otherwise to its locality. */
function doorCandidates(
  { address, doors, clues, match }: Leads,
  score: Scorer,
): Candidate[] {
  const namesStreet = clues.some(
    clue => clue.place.kind === 'street' && !clue.phrase.near && clue.namesSpot,
  );
  const local = clues.filter(
    ({ place, quality }) => !isWide(place) && quality >= GOOD_FIT,
  );
  return doors.flatMap(place => {
    if (namesStreet && place.prominence === DOOR_BY_LOCALITY) return [];
    const isRow = place.kind !== 'building';
    const rank = isRow
      ? 1
      : 1 + address.doorNumbers.indexOf(place.doorNumber ?? '');
    const street = bestFit(match(place.name))?.quality ?? 0;
    const isInArea = () =>
      rank === 1 &&
      !(place.name && namesStreet) &&
      local.some(clue => agrees(clue, place));
    if (street < GOOD_FIT && !isInArea()) return [];
    const bonus = Math.max(
      DOOR_IN_THE_AREA,
      (street * DOOR_ON_ITS_STREET) / rank,
    );
    return {
      place,
      score: score(place, GROUND_M) + bonus * (isRow ? ROW_SHARE : 1),
      named: true,
    };
  });
}

/** The places that an address may be, likeliest first. */
export function candidatesFor(leads: Leads, score: Scorer): Candidate[] {
  const likeliest = leads.clues.toSorted((a, b) => beliefIn(b) - beliefIn(a));
  return uniqBy(likeliest, clue => clue.place)
    .slice(0, MOST_CANDIDATES)
    .map(clue => ({
      place: clue.place,
      score:
        score(clue.place, GROUND_M) +
        (clue.namesSpot ? clue.quality * NAMED_SPOT : 0),
      named: clue.namesSpot,
    }))
    .concat(doorCandidates(leads, score))
    .sort((a, b) => b.score - a.score);
}
