import {
  METRES_PER_DEGREE,
  type PinPrecision,
  type Point,
} from '@doorproof/domain';
import { clamp, uniq } from 'es-toolkit';
import {
  compoundsOf,
  joined,
  wordsOfStandardName,
  type Word,
} from './text/parse-address';

export type PlaceKind = Exclude<PinPrecision, 'visited' | 'manual'>;

/** One name at one spot. A long street, or a place with many names, is several of these. */
export interface Place extends Point {
  kind: PlaceKind;
  label: string;
  /** In standard words. A building's is its street's, and is empty if it has none. */
  name: string;
  doorNumber: string | null;
  /** How far from the spot an address that names this place usually lies. */
  radiusM: number;
  /** How likely this place is to be the one meant, beside others of its name. */
  prominence: number;
}

export const CITY_PROMINENCE = 40;

/** The prominence of a name known only because some other address mentions it. */
export const HEARSAY = 0.125;

export const isHearsay = (place: Place): boolean => place.prominence <= HEARSAY;

export const MENTION_RADIUS_M = 350;

/** A street or locality as one mapped address gives it, at that address's own point. */
export const isMention = (place: Place): boolean =>
  isHearsay(place) && place.radiusM <= MENTION_RADIUS_M;

/** A locality that only the postal directory gives, where many are misplaced. */
export const isPostOffice = (place: Place): boolean =>
  place.kind === 'locality' && isHearsay(place) && !isMention(place);

export const ROUGH_TOWN_M = 10_000;

/** A state, or a town that only the postal directory knows. */
export const isRoughTown = (place: Place): boolean =>
  isHearsay(place) && place.radiusM >= ROUGH_TOWN_M;

/** A shop, a stop, a block of flats or a stretch of street, and not a neighbourhood. */
export const isSpot = (place: Place): boolean => place.radiusM <= 200;

export const isMappedArea = (place: Place): boolean =>
  place.kind === 'locality' && !isHearsay(place) && !isSpot(place);

export const isWide = ({ kind }: Place): boolean =>
  kind === 'city' || kind === 'postcode';

/** The prominence of a door that has a street, where it is filed under its locality instead. */
export const DOOR_BY_LOCALITY = 0.5;

const CELLS_PER_DEGREE = 5;

/** Squares of about 20 km, which narrow the search for a name that many places share. */
export const cellOf = ({ lat, lon }: Point): number =>
  Math.floor((lat + 90) * CELLS_PER_DEGREE) * 360 * CELLS_PER_DEGREE +
  Math.floor((lon + 180) * CELLS_PER_DEGREE);

/** The same number for all points in one square of about this size. */
export function squareOf({ lat, lon }: Point, sizeM: number): number {
  const step = sizeM / METRES_PER_DEGREE;
  return Math.round(lat / step) * 1e6 + Math.round(lon / step);
}

// About 7 km: an address can lie in the cell next to its town's centre.
const OUTSKIRTS_DEGREES = 0.06;

export function cellsAround({ lat, lon }: Point): number[] {
  const corner = (north: number, east: number) =>
    cellOf({
      lat: lat + north * OUTSKIRTS_DEGREES,
      lon: lon + east * OUTSKIRTS_DEGREES,
    });
  return uniq([corner(-1, -1), corner(-1, 1), corner(1, -1), corner(1, 1)]);
}

export const isTelling = ({ type }: Word): boolean =>
  type !== 'common' && type !== 'number';

export const doorKey = (key: string, doorNumber: string): string =>
  `${key}#${doorNumber}`;

/** 1204 is in the row `120x`, which finds its neighbours when the map lacks the door itself. */
export function rowOf(doorNumber: string): string {
  return doorNumber.replace(/\d[a-z]?(\/.*)?$/, 'x');
}

/** What a place is found by: each telling word, each compound, and the whole name run together. */
export function keysOf({
  kind,
  name,
  doorNumber,
  prominence,
}: Place): string[] {
  const words = wordsOfStandardName(name);
  const keys = new Set([
    ...words.filter(isTelling).map(word => word.text),
    ...[words, ...compoundsOf(words)].map(joined),
  ]);
  if (!doorNumber) return [...keys];
  // An address may leave out the street, so a building is also found by its number alone.
  if (kind === 'building' && prominence !== DOOR_BY_LOCALITY) keys.add('');
  return [...keys].map(key => doorKey(key, doorNumber));
}

const RADIANS_PER_DEGREE = Math.PI / 180;

/** A flat map stops short of the poles. */
const mapAngleOf = (lat: number) => clamp(lat, -85, 85) * RADIANS_PER_DEGREE;

export const metresPerDegreeOfLongitude = (lat: number): number =>
  METRES_PER_DEGREE * Math.cos(mapAngleOf(lat));

/** Gives the square of a nearby point's distance from this one, in metres. */
export function squaredDistanceFrom({ lat, lon }: Point) {
  const metresPerLon = metresPerDegreeOfLongitude(lat);
  return (point: Point): number => {
    const north = (point.lat - lat) * METRES_PER_DEGREE;
    const east = (point.lon - lon) * metresPerLon;
    return north * north + east * east;
  };
}

/** A PostgreSQL point in Mercator degrees, where nearest means nearest on the ground. */
export function mercatorPoint({ lat, lon }: Point): string {
  const y = Math.asinh(Math.tan(mapAngleOf(lat))) / RADIANS_PER_DEGREE;
  return `(${lon.toFixed(6)},${y.toFixed(6)})`;
}
