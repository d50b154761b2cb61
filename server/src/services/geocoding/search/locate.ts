import { haversineM, LIMITS, type Point } from '@doorproof/domain';
import { capitalize, maxBy, sumBy, uniqBy } from 'es-toolkit';
import { DOOR_BY_LOCALITY, type PlaceKind } from '../places';
import { wordsOfStandardName } from '../text/parse-address';
import { bestFit, GOOD_FIT, type Clue } from './clues';
import type { Leads } from './gather';
import type { KnownPlace } from './gazetteer';
import {
  beliefIn,
  middleOfOdds,
  reachOf,
  scorerFor,
  type Scorer,
} from './likelihood';

export interface Guess extends Point {
  label: string;
  precision: PlaceKind;
  /** Those that the address names, if the spot lies in them. */
  locality?: string;
  town?: string;
}

interface Candidate {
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
const WORTH_OFFERING = 5;
// A precise result needs this share of the odds close to it.
const SURE = 0.85;
const AGREEING_RADII = 2;

const isClose = (one: Point, other: Point) =>
  haversineM(one, other) <= LIMITS.mismatchDistanceM;

const agrees = (clue: Clue, point: Point) =>
  haversineM(clue.place, point) <= AGREEING_RADII * reachOf(clue);

/** A number belongs to its street where the map gives one, and otherwise to its locality. */
function doorCandidates(
  { address, doors, clues, match }: Leads,
  score: Scorer,
): Candidate[] {
  const namesStreet = clues.some(
    clue => clue.place.kind === 'street' && !clue.phrase.near && clue.namesSpot,
  );
  const local = clues.filter(
    ({ place, quality }) =>
      place.kind !== 'city' && place.kind !== 'postcode' && quality >= GOOD_FIT,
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
      score: score(place) + bonus * (isRow ? ROW_SHARE : 1),
      named: true,
    };
  });
}

function candidatesFor(leads: Leads, score: Scorer): Candidate[] {
  const likeliest = leads.clues.toSorted((a, b) => beliefIn(b) - beliefIn(a));
  return uniqBy(likeliest, clue => clue.place)
    .slice(0, MOST_CANDIDATES)
    .map(clue => ({
      place: clue.place,
      score:
        score(clue.place) + (clue.namesSpot ? clue.quality * NAMED_SPOT : 0),
      named: clue.namesSpot,
    }))
    .concat(doorCandidates(leads, score))
    .sort((a, b) => b.score - a.score);
}

/** A numbered area that the map knows only from the name of something in it. */
function mentionedArea(clue: Clue, point: Point): KnownPlace | undefined {
  const [word] = clue.words;
  if (word?.type !== 'numbered' || !agrees(clue, point)) return undefined;
  const [area = '', number = ''] = word.text.split(':');
  return {
    ...clue.place,
    kind: 'locality',
    label: `${capitalize(area)} ${number.toUpperCase()}`,
  };
}

function bestAround(
  point: Point,
  clues: Clue[],
  kind: PlaceKind,
): KnownPlace | undefined {
  const fitting = clues.filter(
    clue =>
      clue.place.kind === kind &&
      clue.quality >= GOOD_FIT &&
      agrees(clue, point),
  );
  return maxBy(fitting, beliefIn)?.place;
}

/** The smallest kind of area that the address names and the point lies in. */
const areaAround = (point: Point, clues: Clue[]) =>
  bestAround(point, clues, 'locality') ??
  clues.map(clue => mentionedArea(clue, point)).find(Boolean) ??
  bestAround(point, clues, 'postcode') ??
  bestAround(point, clues, 'city');

/** Some mappers give a postcode as the name of a locality. */
const precisionOf = ({ kind, name }: KnownPlace): PlaceKind =>
  wordsOfStandardName(name).every(word => word.type === 'postcode')
    ? 'postcode'
    : kind;

/** The middle of a door's own locality is no rival to the door. */
const holdsDoor = ({ place, named }: Candidate, door: KnownPlace) =>
  door.kind === 'building' &&
  !named &&
  haversineM(place, door) <= AGREEING_RADII * place.radiusM;

function isSure(best: Candidate, all: Candidate[]): boolean {
  const oddsOf = ({ score }: Candidate) => Math.exp(score - best.score);
  const close = all.filter(
    other => isClose(other.place, best.place) || holdsDoor(other, best.place),
  );
  return sumBy(close, oddsOf) / sumBy(all, oddsOf) >= SURE;
}

function guessAt(
  best: Candidate,
  all: Candidate[],
  clues: Clue[],
  score: Scorer,
): Guess | null {
  const { label, kind, lat, lon } = best.place;
  if (best.named && isSure(best, all))
    return { label, lat, lon, precision: kind };
  const area = areaAround(best.place, clues);
  // A street or a landmark with rivals is worth showing, but not as more than a rough pin.
  if (best.named && (kind === 'building' || area?.kind !== 'locality')) {
    return { label, lat, lon, precision: 'locality' };
  }
  if (!area) return null;
  return {
    ...middleOfOdds(score, best.place, area.radiusM),
    label: area.label,
    precision: precisionOf(area),
  };
}

/** The spots that explain an address best, each well apart from those before it. */
export function locate(leads: Leads, most: number): Guess[] {
  const score = scorerFor(leads.clues);
  const all = candidatesFor(leads, score);
  const guesses: Guess[] = [];
  const taken: Candidate[] = [];
  for (const candidate of all) {
    const lead = (taken[0] ?? candidate).score - candidate.score;
    if (guesses.length === most || lead > WORTH_OFFERING) break;
    if (taken.some(({ place }) => isClose(place, candidate.place))) continue;
    const guess = guessAt(candidate, all, leads.clues, score);
    if (!guess) continue;
    taken.push(candidate);
    guesses.push({
      ...guess,
      locality: bestAround(guess, leads.clues, 'locality')?.label,
      town: bestAround(guess, leads.clues, 'city')?.label,
    });
  }
  return guesses;
}
