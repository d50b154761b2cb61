import { haversineM, type Point } from '@doorproof/domain';
import { partition } from 'es-toolkit';
import {
  isHearsay,
  isMappedArea,
  isPostOffice,
  isRoughTown,
  isWide,
} from '../places';
import { parseAddress, wordsOf } from '../text/parse-address';
import { agrees, townWordsIn, wordsNaming, type Clue } from './clues';
import { LOCAL_M } from './far-namesakes';
import type { Leads } from './gather';
import { locate, type Guess } from './locate';
import { bestAround, naming } from './named-areas';

// A town's name reaches past its edge, unless another town is this many times nearer.
const RIVAL_NEARER = 2;
// So that the nearest town is never farther than itself.
const MARGIN = 1.02;
const OUTSKIRTS_RADII = 3;
const NAMESAKE_M = 1500;
const LARGE_DISTRICT_M = 120_000;

const isMapped = ({ place }: Clue) => !isHearsay(place);

/** The towns that an address names, as seen from a point that it may mean. */
function townsOf({ address, clues }: Leads, point: Point): Clue[] {
  const all = naming(clues, 'city');
  const [rough, others] = partition(all, ({ place }) => isRoughTown(place));
  if (others.some(isMapped)) return others;
  const states = townWordsIn(rough);
  const named = new Set([
    ...townWordsIn(others),
    ...[...wordsNaming(rough)].filter(word => !states.has(word)),
  ]);
  // A locality can have a far district's name.
  const local = wordsNaming(
    clues.filter(clue => !isWide(clue.place) && agrees(clue, point)),
  );
  // The district and the state are written after the town.
  const first = wordsOf(address).find(
    word => named.has(word) && !local.has(word),
  );
  return all.filter(({ words }) => first && words.includes(first));
}

/** `remoteness` is the point's distance from its nearest town, in that town's radii. */
function isOutside(point: Point, leads: Leads, remoteness = Infinity): boolean {
  const towns = townsOf(leads, point);
  const radii = MARGIN * remoteness;
  const near = towns.filter(
    ({ place }) =>
      haversineM(place, point) <= Math.min(LOCAL_M, radii * place.radiusM),
  );
  // One mapper's slip does not stretch a town that the map or the directory has.
  const isPlaced = (town: Clue) => isMapped(town) || isRoughTown(town.place);
  const isInTown = towns.some(isPlaced)
    ? near.length > 1 || near.some(isPlaced)
    : near.length > 0;
  return (
    towns.length > 0 && !isInTown && !bestAround(point, leads.clues, 'postcode')
  );
}

/** Such as `sector:3`, for a label that has no name beside it. */
function numberedAreaOf({ label }: Guess): string | undefined {
  const words = wordsOf(parseAddress(label));
  return words.some(word => word.type === 'name')
    ? undefined
    : words.find(word => word.type === 'numbered')?.text;
}

const generously = (remoteness: number) =>
  Math.max(1, RIVAL_NEARER * remoteness);

/** A town is known by its centre alone, so only a number that each town may have is judged strictly. */
export const isInAnotherTown = (
  guess: Guess,
  leads: Leads,
  remoteness = Infinity,
): boolean =>
  isOutside(
    guess,
    leads,
    numberedAreaOf(guess) ? remoteness : generously(remoteness),
  );

function locateIn(
  towns: Clue[],
  namesake: Point,
  { address, clues, doors }: Leads,
): Guess[] {
  const isInTown = ({ place }: Pick<Clue, 'place'>) =>
    !isPostOffice(place) &&
    (isWide(place) || haversineM(place, namesake) > NAMESAKE_M) &&
    towns.some(town => haversineM(town.place, place) <= town.place.radiusM);
  return locate(
    { address, clues: clues.filter(isInTown), doors: doors.filter(isInTown) },
    1,
  );
}

function isVillageOfDistrict(best: Guess, towns: Clue[], { clues }: Leads) {
  const areas = clues.filter(({ place }) => isMappedArea(place));
  return (
    bestAround(best, areas, 'locality') !== undefined &&
    towns.some(town => haversineM(town.place, best) <= LARGE_DISTRICT_M)
  );
}

/** People stretch a town's name over the villages of its district, but not over the next town's water tank. */
function isFarNamesake(
  best: Guess,
  towns: Clue[],
  leads: Leads,
  remoteness: number,
) {
  return bestAround(best, leads.clues, 'locality')
    ? isOutside(best, leads) && !isVillageOfDistrict(best, towns, leads)
    : isOutside(best, leads, Math.max(OUTSKIRTS_RADII, generously(remoteness)));
}

/**
 * The best spot in the named town, when the best of all is a namesake elsewhere.
 * The next town has its own Sector 3, and a far one its own Station Road.
 */
export function inNamedTown(
  best: Guess,
  leads: Leads,
  remoteness = Infinity,
): Guess[] {
  if (!isOutside(best, leads, remoteness)) return [];
  const towns = townsOf(leads, best);
  const area = numberedAreaOf(best);
  const isSurelyElsewhere = area
    ? isOutside(best, leads, generously(remoteness))
    : isFarNamesake(best, towns, leads, remoteness);
  if (isSurelyElsewhere) return locateIn(towns, best, leads);
  return area
    ? locateIn(towns, best, leads).filter(own => numberedAreaOf(own) === area)
    : [];
}
