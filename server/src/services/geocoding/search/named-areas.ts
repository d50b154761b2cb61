import { haversineM, type Point } from '@doorproof/domain';
import { capitalize, maxBy } from 'es-toolkit';
import type { PlaceKind } from '../places';
import { GOOD_FIT, type Clue } from './clues';
import type { KnownPlace } from './gazetteer';
import { agrees, beliefIn } from './weights';

// A town's name reaches past its edge, unless another town is this many times nearer.
const RIVAL_NEARER = 2;

const naming = (clues: Clue[], kind: PlaceKind) =>
  clues.filter(clue => clue.place.kind === kind && clue.quality >= GOOD_FIT);

/** A numbered area that the map knows only from the name of something in it. */
function mentionedArea(clue: Clue, point: Point): KnownPlace | undefined {
  const [word] = clue.words;
  if (word?.type !== 'numbered' || clue.phrase.guessed || !agrees(clue, point))
    return undefined;
  const [area = '', number = ''] = word.text.split(':');
  return {
    ...clue.place,
    kind: 'locality',
    label: `${capitalize(area)} ${number.toUpperCase()}`,
  };
}

/** The likeliest place of a kind that the address names and the point lies in. */
export const bestAround = (
  point: Point,
  clues: Clue[],
  kind: PlaceKind,
): KnownPlace | undefined =>
  maxBy(
    naming(clues, kind).filter(clue => agrees(clue, point)),
    beliefIn,
  )?.place;

/** The smallest kind of area that the address names and the point lies in. */
export const areaAround = (
  point: Point,
  clues: Clue[],
): KnownPlace | undefined =>
  bestAround(point, clues, 'locality') ??
  clues.map(clue => mentionedArea(clue, point)).find(Boolean) ??
  bestAround(point, clues, 'postcode') ??
  bestAround(point, clues, 'city');

/** `remoteness` is the point's distance from its nearest town, in that town's radii. */
export function isInAnotherTown(
  point: Point,
  clues: Clue[],
  remoteness = Infinity,
): boolean {
  const towns = naming(clues, 'city');
  const reach = Math.max(1, RIVAL_NEARER * remoteness);
  return (
    towns.length > 0 &&
    towns.every(
      ({ place }) => haversineM(place, point) > reach * place.radiusM,
    ) &&
    !bestAround(point, clues, 'postcode')
  );
}
