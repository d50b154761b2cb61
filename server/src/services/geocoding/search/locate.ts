import { haversineM, LIMITS, type Point } from '@doorproof/domain';
import { minBy, sumBy } from 'es-toolkit';
import { balancePoint } from '../balance-point';
import type { PlaceKind } from '../places';
import { wordsOfStandardName } from '../text/parse-address';
import { candidatesFor, type Candidate } from './candidates';
import type { Clue } from './clues';
import type { Leads } from './gather';
import type { KnownPlace } from './gazetteer';
import { scorerFor, type Scorer } from './likelihood';
import { areaAround } from './named-areas';
import { AGREEING_RADII } from './weights';

export interface Guess extends Point {
  label: string;
  precision: PlaceKind;
}

// Scores are logs of odds.
const WORTH_OFFERING = 5;
// A precise result needs this share of the odds close to it.
const SURE = 0.85;
// The words of one address are not independent witnesses.
const INDEPENDENCE = 0.4;
const SURVEY = { radiusM: 1000, stepM: 250 };

const isClose = (one: Point, other: Point) =>
  haversineM(one, other) <= LIMITS.mismatchDistanceM;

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

/** The pin for an address that is not known to the door. */
const middleOfOdds = (score: Scorer, around: Point) =>
  balancePoint(around, SURVEY, point => Math.exp(score(point) * INDEPENDENCE));

/** The stretch of a street that is nearest to where the whole address points. */
function stretchOf(street: KnownPlace, all: Candidate[], score: Scorer): Point {
  const middle = middleOfOdds(score, street);
  const stretches = all
    .map(({ place }) => place)
    .filter(place => isStretch(place) && place.name === street.name);
  return minBy(stretches, place => haversineM(place, middle)) ?? street;
}

const isStretch = ({ kind, doorNumber }: KnownPlace) =>
  kind === 'street' && doorNumber === null;

function guessAt(
  best: Candidate,
  all: Candidate[],
  clues: Clue[],
  score: Scorer,
): Guess | null {
  const { place, named } = best;
  const { label, kind } = place;
  if (named && isSure(best, all)) {
    const { lat, lon } = isStretch(place)
      ? stretchOf(place, all, score)
      : place;
    return { label, lat, lon, precision: kind };
  }
  // A door, street or landmark with rivals is worth showing, but not as more than a rough pin.
  if (kind === 'building') {
    return { label, lat: place.lat, lon: place.lon, precision: 'locality' };
  }
  const area = areaAround(place, clues);
  if (named && area?.kind !== 'locality') {
    return { ...middleOfOdds(score, place), label, precision: 'locality' };
  }
  if (!area) return null;
  return {
    ...middleOfOdds(score, place),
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
    guesses.push(guess);
  }
  return guesses;
}
