import { METRES_PER_DEGREE, type Point } from '@doorproof/domain';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Db } from '../../../db/database';
import { recordSet } from '../../../db/record-set';
import type { Tables } from '../../../db/tables';
import { OperatorError } from '../../../settings/operator-error';
import { cellOf, keysOf, mercatorPoint, type Place } from '../places';
import {
  compoundsOf,
  joined,
  wordsOfStandardName,
} from '../text/parse-address';
import { isCorrectable, variantsOf } from '../text/spelling';

export interface NewPlace extends Place {
  /** These three are a building's own, where the map gives them. A locality may have a town too. */
  locality?: string;
  town?: string;
  postcode?: string;
  /** Its point, or a street's points. Without it, no point is described by this place. */
  course?: Point[];
}

const TABLES = ['places', 'placeKeys', 'placeSpellings'] as const;
type Batch = { [Table in (typeof TABLES)[number]]: Tables[Table][] };

const PLACES_A_BATCH = 2000;

const emptyBatch = (): Batch => ({
  places: [],
  placeKeys: [],
  placeSpellings: [],
});

/** The same for a name that is given twice at one spot, as by a road's two carriageways. */
function repeatKey({ kind, name, doorNumber, lat, lon, ...place }: Place) {
  const square = (degrees: number) =>
    Math.floor((degrees * METRES_PER_DEGREE) / place.radiusM);
  return [
    kind,
    place.prominence,
    name,
    doorNumber,
    square(lat),
    square(lon),
  ].join();
}

/** Towns come first under a crowded key, because they say where to look for the rest. */
const rankOf = ({ kind, prominence }: Place) =>
  prominence + (kind === 'city' ? 100 : 0);

function columnsOf({
  course = [],
  locality,
  town,
  postcode,
  ...place
}: NewPlace) {
  const spot = course[course.length >> 1];
  return {
    ...place,
    locality: locality ?? null,
    town: town ?? null,
    postcode: postcode ?? null,
    spot: spot ? mercatorPoint(spot) : null,
    course: course.length > 1 ? `[${course.map(mercatorPoint).join()}]` : null,
  };
}

async function* batchesOf(regionId: number, places: AsyncIterable<NewPlace>) {
  // A repeat that slips through only costs a row, so the memory of them can be bounded.
  const recent = new LRUCache<string, true>({ max: 200_000 });
  const spelt = new Set<string>();
  let batch = emptyBatch();
  let serial = 0;
  for await (const place of places) {
    const repeat = repeatKey(place);
    const keys = recent.has(repeat) ? [] : keysOf(place);
    recent.set(repeat, true);
    if (keys.length === 0 && !place.course) continue;

    const id = { regionId, serial: ++serial };
    const filing = { ...id, cell: cellOf(place), rank: rankOf(place) };
    batch.places.push({ ...id, ...columnsOf(place) });
    batch.placeKeys.push(...keys.map(key => ({ ...filing, key })));
    const compounds = compoundsOf(wordsOfStandardName(place.name)).map(joined);
    const words = [...place.name.split(' '), ...compounds];
    for (const word of words.filter(isCorrectable)) {
      if (spelt.has(word)) continue;
      spelt.add(word);
      batch.placeSpellings.push(
        ...variantsOf(word).map(variant => ({ regionId, variant, word })),
      );
    }
    if (batch.places.length === PLACES_A_BATCH) {
      yield batch;
      batch = emptyBatch();
    }
  }
  yield batch;
}

/** Also locks the region's row, so that two imports of it take turns. */
async function emptyRegion(trx: Db, name: string): Promise<number> {
  const { id } = await trx
    .insertInto('regions')
    .values({ name })
    .onConflict(conflict =>
      conflict.column('name').doUpdateSet({ importedAt: sql`now()` }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  for (const table of TABLES) {
    await trx.deleteFrom(table).where('regionId', '=', id).execute();
  }
  return id;
}

async function insertBatch(trx: Db, batch: Batch) {
  for (const name of TABLES) {
    const table = sql.table(name);
    await sql`insert into ${table}
      select * from json_populate_recordset(null::${table}, ${recordSet(batch[name])})
    `.execute(trx);
  }
}

/** Replaces a region in one transaction, so the old serves until the new is whole. */
export async function storeRegion(
  db: Db,
  region: string,
  places: AsyncIterable<NewPlace>,
): Promise<{ region: string; places: number }> {
  let stored = 0;
  await db.transaction().execute(async trx => {
    const id = await emptyRegion(trx, region);
    for await (const batch of batchesOf(id, places)) {
      await insertBatch(trx, batch);
      stored += batch.places.length;
    }
    if (stored === 0) {
      throw new OperatorError(
        'The file has no place with a name and a position.',
      );
    }
  });
  await sql`vacuum analyze places, place_keys, place_spellings`.execute(db);
  return { region, places: stored };
}
