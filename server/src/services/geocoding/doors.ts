import {
  haversineM,
  isAccurate,
  pointOf,
  type PlaceMatch,
  type Point,
  type Verification,
} from '@doorproof/domain';
import { compact, uniq } from 'es-toolkit';
import { sql } from 'kysely';
import type { Db } from '../../db/database';
import { prepared } from '../../db/prepared';
import type { Tables } from '../../db/tables';
import { keysOfDoor, marksFrom, marksOf, type DoorMarks } from './door-marks';
import { isSameDoor, isSameTown } from './same-door';
import { gatherLeads, type Leads } from './search/gather';
import { isShop } from './text/door-numbers';
import { parseAddress } from './text/parse-address';

type Door = Pick<
  Tables['doors'],
  'key' | 'address' | 'towns' | 'lat' | 'lon' | 'visitedAt'
>;

type Visit = Pick<
  Verification,
  'outcome' | 'gpsLat' | 'gpsLon' | 'gpsAccuracyM' | 'gpsMocked'
>;

// How near the map's own answer must be to a door, when the towns or PINs differ or are not given.
const SAME_AREA_M = 2000;
const SAME_TOWN_M = 25_000;
const SAME_DOOR_M = 150;

const doorsByKey = prepared<{ orgId: string; keys: string[] }, Door>(
  (_, { orgId, keys }) => sql`
    select found.* from unnest(${keys}::text[]) as asked (key), lateral (
      select key, address, towns, lat, lon, visited_at from doors
      where org_id = ${orgId} and key = asked.key limit 100
    ) as found`,
);

/** Remembers where an approved visit found an address, if its fix can be trusted. */
export async function learnDoor(
  db: Db,
  { orgId, address }: { orgId: string; address: string },
  visit: Visit,
): Promise<void> {
  const point = pointOf(visit.gpsLat, visit.gpsLon);
  const isTrusted = isAccurate(visit.gpsAccuracyM) && !visit.gpsMocked;
  if (!point || !isTrusted || visit.outcome !== 'positive') return;
  const [leads] = await gatherLeads(db, [parseAddress(address)]);
  const marks = leads && marksFrom(leads);
  if (!marks) return;

  const { words, towns, postcode, subPart, series, unit, relative } = marks;
  const written = [...words.map(word => word.text), ...towns, postcode, subPart]
    .concat(
      compact([isShop(series) && `${series}#`, unit && `#${unit}`, relative]),
    )
    .sort()
    .join();
  const identity = sql<string>`md5(${written})::uuid`;
  const sighting = { ...point, address, visitedAt: sql<string>`now()` };
  await db
    .insertInto('doors')
    .values(
      keysOfDoor(marks)
        .sort()
        .map(key => ({ orgId, key, identity, towns, ...sighting })),
    )
    .onConflict(conflict =>
      conflict.constraint('doors_pkey').doUpdateSet(sighting),
    )
    .execute();
}

function chooseDoor(
  marks: DoorMarks,
  doors: Door[],
  mapped?: Point,
): PlaceMatch | null {
  const fitting = doors.flatMap(door => {
    const known = marksOf(parseAddress(door.address), door.towns);
    if (!known || !isSameDoor(marks, known)) return [];
    const sameTown = isSameTown(marks, known);
    const withinM = sameTown === null ? SAME_TOWN_M : SAME_AREA_M;
    const isThere = mapped
      ? haversineM(mapped, door) <= withinM
      : sameTown === null;
    const unshared = Math.abs(known.words.length - marks.words.length);
    return sameTown || isThere ? { ...door, unshared } : [];
  });
  const [best] = fitting.sort(
    (a, b) => a.unshared - b.unshared || b.visitedAt.localeCompare(a.visitedAt),
  );
  if (!best) return null;
  const isOneOfMany =
    best.unshared > 0 &&
    fitting.some(door => haversineM(door, best) > SAME_DOOR_M);
  const { address: label, lat, lon } = best;
  return isOneOfMany ? null : { label, lat, lon, precision: 'visited' };
}

/** Fetches the organisation's doors for these addresses, and gives a way to pick each one's. */
export async function recallDoors(db: Db, orgId: string, all: Leads[]) {
  const marked = new Map(all.map(leads => [leads, marksFrom(leads)]));
  const keys = [...marked.values()].flatMap(marks =>
    marks ? keysOfDoor(marks) : [],
  );
  const doors = await doorsByKey(db, { orgId, keys: uniq(keys) });

  return (leads: Leads, mapped?: Point): PlaceMatch | null => {
    const marks = marked.get(leads);
    if (!marks) return null;
    const own = keysOfDoor(marks);
    return chooseDoor(
      marks,
      doors.filter(door => own.includes(door.key)),
      mapped,
    );
  };
}
