import { haversineM } from '@doorproof/domain';
import { difference, groupBy, partition, uniqBy } from 'es-toolkit';
import { cellOf, isHearsay, isRoughTown, squaredDistanceFrom } from '../places';
import type { Word } from '../text/parse-address';
import { namesTown, type Clue } from './clues';
import { GOOD_FIT } from './fits';

export const LOCAL_M = 50_000;

function anchorsOf(clues: Clue[]): Clue[] {
  const sound = clues.filter(
    ({ place, quality }) => !isHearsay(place) && quality >= GOOD_FIT,
  );
  const wide = sound.filter(
    clue => clue.place.kind === 'postcode' || namesTown(clue),
  );
  return wide.length > 0 ? wide : uniqBy(sound, ({ place }) => cellOf(place));
}

/** Tells whether a point is in the country around a town or PIN that the address names. With neither, any mapped place that it names will do. */
export function localTo(clues: Clue[]) {
  const anchors = anchorsOf(clues).map(({ place }) =>
    squaredDistanceFrom(place),
  );
  return ({ place }: Pick<Clue, 'place'>): boolean =>
    anchors.length === 0 ||
    anchors.some(squaredM => squaredM(place) <= LOCAL_M ** 2);
}

/** One address on the map doesn't bring a town here that the directory has far away. */
function withoutSlips(clues: Clue[]): Clue[] {
  const towns = clues.filter(({ place }) => place.kind === 'city');
  const slips = Object.values(
    groupBy(towns, ({ place }) => place.name),
  ).flatMap(named => {
    const [listed, [only, another]] = partition(named, ({ place }) =>
      isRoughTown(place),
    );
    if (!only || another || !isHearsay(only.place) || listed.length === 0)
      return [];
    return listed.every(({ place }) => haversineM(place, only.place) > LOCAL_M)
      ? only
      : [];
  });
  return difference(clues, slips);
}

/** Keeps a far place only if it fits better than any local one, so that another region's namesakes don't dilute this one's. */
export function withoutFarNamesakes(all: Clue[]): Clue[] {
  const clues = withoutSlips(all);
  const local = new Set(clues.filter(localTo(clues)));
  const bestFits = new Map<Word, number>();
  for (const { words, quality } of local) {
    for (const word of words) {
      bestFits.set(word, Math.max(quality, bestFits.get(word) ?? 0));
    }
  }
  return clues.filter(
    clue =>
      local.has(clue) ||
      clue.words.some(word => clue.quality > (bestFits.get(word) ?? 0)),
  );
}
