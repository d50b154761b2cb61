import type { Point } from '@doorproof/domain';
import { compact, uniqBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { Db } from '../../db/database';
import { prepared } from '../../db/prepared';
import { mercatorPoint, metresPerDegreeOfLongitude } from './places';

/** How far off a place of each kind may be and still describe a point. */
const REACH_M = {
  building: 250,
  landmark: 150,
  street: 100,
  locality: 2500,
  city: 15_000,
};
type Kind = keyof typeof REACH_M;

const CITY_RADII = 2.5;

interface Neighbour {
  label: string;
  name: string;
  locality: string | null;
  town: string | null;
  postcode: string | null;
  distanceM: number;
  /** The distance in the place's own radii: a suburb reaches farther than a housing estate. */
  remoteness: number;
}

export type Surroundings = Partial<Record<Kind, Neighbour>>;

interface NearbyPlace extends Omit<Neighbour, 'distanceM' | 'remoteness'> {
  position: number;
  kind: Kind;
  radiusM: number;
  degrees: number;
}

const nearest = (kind: Kind, count: number) => sql`(
  select kind, label, name, locality, town, postcode, radius_m,
    coalesce(asked.spot <-> course, asked.spot <-> places.spot) as degrees
  from places where kind = ${sql.lit(kind)} and places.spot is not null
  order by places.spot <-> asked.spot limit ${sql.lit(count)})`;

function surveyOf(searches: ReturnType<typeof nearest>[]) {
  const query = prepared<{ spots: string[] }, NearbyPlace>(
    // The inner select hides the array's length, which would have each call planned afresh.
    (_, { spots }) => sql`
      select position, found.*
      from unnest((select ${spots}::point[])) with ordinality as asked (spot, position),
        lateral (${sql.join(searches, sql` union all `)}) as found`,
  );
  return async (db: Db, points: Point[]): Promise<Surroundings[]> => {
    const all = points.map((): Surroundings => ({}));
    for (const place of await query(db, { spots: points.map(mercatorPoint) })) {
      const [around, point] = [
        all[place.position - 1],
        points[place.position - 1],
      ];
      if (!around || !point) continue;
      const distanceM = place.degrees * metresPerDegreeOfLongitude(point.lat);
      const remoteness = distanceM / place.radiusM;
      const isNearer =
        remoteness < (around[place.kind]?.remoteness ?? Infinity);
      const isWithin =
        distanceM <= REACH_M[place.kind] &&
        (place.kind !== 'city' || remoteness <= CITY_RADII);
      if (isNearer && isWithin) {
        around[place.kind] = { ...place, distanceM, remoteness };
      }
    }
    return all;
  };
}

const AREAS = [nearest('locality', 4), nearest('city', 3)];

export const areasAround = surveyOf(AREAS);

export const placesAround = surveyOf([
  nearest('building', 1),
  nearest('landmark', 1),
  nearest('street', 8),
  ...AREAS,
]);

export const townOf = ({ locality, city }: Surroundings): string | undefined =>
  locality?.town ?? city?.label;

/** Joins an address's parts, leaving out those that are missing or said already. */
export function joinParts(parts: (string | false | undefined)[]): string {
  const written = compact(parts).flatMap(part => part.split(/ *, */));
  return uniqBy(compact(written), part =>
    part.toLowerCase().replace(/[ .-]/g, ''),
  ).join(', ');
}
