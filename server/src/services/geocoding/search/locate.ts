import { haversineM, LIMITS, type Point } from '@doorproof/domain';
import { capitalize, maxBy, sumBy, uniqBy } from 'es-toolkit';
import { isHearsay, type PlaceKind } from '../places';
import { weightOf } from '../text/parse-address';
import { bestFit, GOOD_FIT, type Clue } from './clues';
import type { Evidence } from './gather';
import type { KnownPlace } from './gazetteer';
import { beliefIn, reachOf, scorerFor } from './likelihood';

export interface Finding extends Point {
  label: string;
  precision: PlaceKind;
}

interface Candidate {
  place: KnownPlace;
  score: number;
  /** The address names this very building, landmark or street. */
  named: boolean;
}

const MOST_CANDIDATES = 400;
// Scores are logs of odds, so these are added.
const DOOR_ON_ITS_STREET = 5;
const DOOR_IN_THE_AREA = 1;
const ROW_SHARE = 0.6;
const WORTH_OFFERING = 5;
// A precise result needs this share of the odds close to it.
const SURE = 0.85;
const AGREEING_RADII = 2;

const AREA_KINDS = ['locality', 'postcode', 'city'] as const;

const isClose = (one: Point, other: Point) =>
  haversineM(one, other) <= LIMITS.mismatchDistanceM;

const agrees = (clue: Clue, point: Point) =>
  haversineM(clue.place, point) <= AGREEING_RADII * reachOf(clue);

function namesSpot({ place, quality, words }: Clue): boolean {
  const isSpot = place.kind === 'landmark' || place.kind === 'street';
  const isMention = words[0]?.type === 'numbered' && place.name.includes(' ');
  return isSpot && !isMention && quality >= GOOD_FIT && weightOf(words) > 0.5;
}

/** A number belongs to its street where the map gives one, and otherwise to its locality. */
function doorCandidates(
  { address, doors, clues, match }: Evidence,
  score: (point: Point) => number,
): Candidate[] {
  const namesStreet = clues.some(
    clue =>
      clue.place.kind === 'street' && !clue.phrase.near && namesSpot(clue),
  );
  const local = clues.filter(
    ({ place, quality }) =>
      place.kind !== 'city' && place.kind !== 'postcode' && quality >= GOOD_FIT,
  );
  return doors.flatMap(place => {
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

function candidatesFor(evidence: Evidence): Candidate[] {
  const score = scorerFor(evidence.clues);
  const likeliest = evidence.clues.toSorted(
    (a, b) => beliefIn(b) - beliefIn(a),
  );
  return uniqBy(likeliest, clue => clue.place)
    .slice(0, MOST_CANDIDATES)
    .map(clue => ({
      place: clue.place,
      score: score(clue.place),
      named: namesSpot(clue),
    }))
    .concat(doorCandidates(evidence, score))
    .sort((a, b) => b.score - a.score);
}

/** A numbered area that the map knows only from the name of something in it. */
function mentionedArea({ place, words: [word] }: Clue): KnownPlace | undefined {
  if (word?.type !== 'numbered') return undefined;
  const [area = '', number = ''] = word.text.split(':');
  return {
    ...place,
    kind: 'locality',
    label: `${capitalize(area)} ${number.toUpperCase()}`,
  };
}

/** The smallest kind of area that the address names and the point lies in. */
function areaAround(point: Point, clues: Clue[]): KnownPlace | undefined {
  const around = clues.filter(clue => agrees(clue, point));
  const [locality, ...wider] = AREA_KINDS.map(
    kind =>
      maxBy(
        around.filter(
          ({ place, quality }) => place.kind === kind && quality >= GOOD_FIT,
        ),
        beliefIn,
      )?.place,
  );
  return [locality, ...around.map(mentionedArea), ...wider].find(Boolean);
}

function findingAt(
  best: Candidate,
  all: Candidate[],
  clues: Clue[],
): Finding | null {
  const oddsOf = ({ score }: Candidate) => Math.exp(score - best.score);
  const close = all.filter(({ place }) => isClose(place, best.place));
  const odds = sumBy(close, oddsOf);
  const { label, kind, lat, lon } = best.place;
  const area = areaAround(best.place, clues);
  if (best.named) {
    const isSure = odds / sumBy(all, oddsOf) >= SURE;
    return { label, lat, lon, precision: isSure ? kind : 'locality' };
  }
  if (!area) return null;
  if (area.kind !== 'locality' && !isHearsay(area))
    return { ...area, precision: area.kind };
  return {
    label: area.label,
    lat: sumBy(close, one => one.place.lat * oddsOf(one)) / odds,
    lon: sumBy(close, one => one.place.lon * oddsOf(one)) / odds,
    precision: area.kind,
  };
}

/** The spots that explain an address best, each well apart from those before it. */
export function locate(evidence: Evidence, most: number): Finding[] {
  const all = candidatesFor(evidence);
  const findings: Finding[] = [];
  const taken: Candidate[] = [];
  for (const candidate of all) {
    const lead = (taken[0] ?? candidate).score - candidate.score;
    if (findings.length === most || lead > WORTH_OFFERING) break;
    if (taken.some(({ place }) => isClose(place, candidate.place))) continue;
    const finding = findingAt(candidate, all, evidence.clues);
    if (!finding) continue;
    taken.push(candidate);
    findings.push(finding);
  }
  return findings;
}
