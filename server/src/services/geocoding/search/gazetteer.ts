import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../../db/database';
import { prepared } from '../../../db/prepared';
import { CITY_PROMINENCE, type Place } from '../places';
import { likeness, variantsOf } from '../text/spelling';

/** For each written word, the known words that it may be, with how alike they are. */
export type Spellings = Map<string, Map<string, number>>;

export interface KnownPlace extends Place {
  id: number;
}

export type PlacesByKey = Map<string, KnownPlace[]>;

/** A key with this many places may have more, to be looked for cell by cell. */
export const MOST_ANYWHERE = 60;
const MOST_IN_A_CELL = 250;
// The postal directory alone has a dozen villages within a letter of many a name.
const MOST_SPELLINGS = 15;
const UNFINISHED_LIKENESS = 0.8;

const anyRegion = prepared<object, object>(db =>
  db.selectFrom('regions').select('id').limit(sql.lit(1)),
);

export const hasRegions = async (db: Db): Promise<boolean> =>
  (await anyRegion(db, {})).length > 0;

const allCities = prepared<object, { name: string }>(
  () => sql`
    select name from places
    where kind = 'city' and spot is not null and prominence = ${sql.lit(CITY_PROMINENCE)}`,
);

/** The standard names of the loaded cities, without the smaller towns. */
export const findCities = async (db: Db): Promise<string[]> =>
  (await allCities(db, {})).map(city => city.name);

// Each of these reads one short run of an index for each value. The limits keep that plan.
const wordsByVariant = prepared<
  { written: string[]; variants: string[] },
  { written: string; word: string }
>(
  (_, { written, variants }) => sql`
    select distinct written, word
    from unnest(${written}::text[], ${variants}::text[]) as asked (written, variant),
      lateral (select word from place_spellings where variant = asked.variant limit 200) as known`,
);

const wordsByStart = prepared<{ start: string }, { word: string }>(
  (_, { start }) => sql`
    select word from (
      select variant, word from place_spellings where variant > ${start} order by variant limit 100
    ) as following
    where variant = word and starts_with(word, ${start})`,
);

const placesWhere = (isAsked: RawBuilder<unknown>, most: number) =>
  prepared<{ keys: string[] }, KnownPlace & { key: string }>(
    (_, { keys }) => sql`
      select asked.key, region_id::bigint << 32 | serial as id, found.*
      from unnest((select ${keys}::text[])) as asked (key), lateral (
        select region_id, serial from place_keys
        where ${isAsked} order by rank desc, serial limit ${sql.lit(most)}
      ) as filed, lateral (
        select kind, label, name, door_number, lat, lon, radius_m, prominence from places
        where (region_id, serial) = (filed.region_id, filed.serial) limit 1
      ) as found`,
  );

const placesAnywhere = placesWhere(sql`key = asked.key`, MOST_ANYWHERE);

const placesInCells = placesWhere(
  sql`key = split_part(asked.key, '@', 1) and cell = split_part(asked.key, '@', 2)::integer`,
  MOST_IN_A_CELL,
);

const lookUp =
  (query: typeof placesAnywhere) =>
  async (db: Db, keys: string[]): Promise<PlacesByKey> => {
    const found: PlacesByKey = new Map(keys.map(key => [key, []]));
    if (found.size === 0) return found;
    for (const place of await query(db, { keys: [...found.keys()] })) {
      found.get(place.key)?.push(place);
    }
    return found;
  };

/** The most prominent places of each key, wherever they are. */
export const findAnywhere = lookUp(placesAnywhere);

export const keyInCell = (key: string, cell: number): string =>
  `${key}@${cell}`;

/** Takes keys made by `keyInCell`. */
export const findInCells = lookUp(placesInCells);

/** `unfinished` is a word that may still be being typed. */
export async function findSpellings(
  db: Db,
  words: string[],
  unfinished?: string,
): Promise<Spellings> {
  const spellings: Spellings = new Map(
    words.map(word => [word, new Map<string, number>()]),
  );
  const asked = [...spellings.keys()].flatMap(word =>
    variantsOf(word).map(variant => ({ word, variant })),
  );
  const found = await wordsByVariant(db, {
    written: asked.map(({ word }) => word),
    variants: asked.map(({ variant }) => variant),
  });
  const options = found.map(pair => ({
    ...pair,
    alike: likeness(pair.written, pair.word),
  }));
  if (unfinished && !found.some(({ word }) => word === unfinished)) {
    for (const { word } of await wordsByStart(db, { start: unfinished })) {
      options.push({ written: unfinished, word, alike: UNFINISHED_LIKENESS });
    }
  }
  options.sort((a, b) => b.alike - a.alike || (a.word < b.word ? -1 : 1));
  for (const { written, word, alike } of options) {
    const kept = spellings.get(written);
    if (kept && alike > 0 && kept.size < MOST_SPELLINGS && !kept.has(word)) {
      kept.set(word, alike);
    }
  }
  return spellings;
}
