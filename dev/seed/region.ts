import { existsSync } from 'node:fs';
import { basename, join } from 'node:path';
import { PACK_FILE } from '@doorproof/domain';
import { groupBy, maxBy, zip } from 'es-toolkit';
import { sql, type NotNull } from 'kysely';
import { buildMapPage } from '../../scripts/build-map-page';
import { buildTilePack } from '../../scripts/tiles/build-tile-pack';
import type { Db } from '../../server/src/db/database';
import { importPlaces } from '../../server/src/services/geocoding/import/import-places';
import { importPostcodes } from '../../server/src/services/geocoding/import/import-postcodes';
import {
  areasAround,
  townOf,
} from '../../server/src/services/geocoding/surroundings';
import { generateTown, writeTown, type Town } from '../town';

const { DEV_EXTRACT } = process.env;

/** Each region has a pack of its own, so that a missing pack means a region yet to be loaded. */
export const mapFolderIn = (folder: string): string =>
  join(folder, 'maps', basename(DEV_EXTRACT || 'sample-town'));

/** The sample town with a real region's doors, so that the seed's cases lie on its map. */
async function withRealDoors(db: Db, town: Town): Promise<Town> {
  const doors = await db
    .selectFrom('places')
    .select(['doorNumber as number', 'postcode', 'lat', 'lon'])
    .where('kind', '=', 'building')
    .where('spot', 'is not', null)
    .$narrowType<{ number: NotNull }>()
    .orderBy(sql`random()`)
    .limit(1000)
    .execute();
  const placed = zip(doors, await areasAround(db, doors)).flatMap(
    ([door, around]) => {
      const [name, locality] = [townOf(around), around.locality?.label];
      const house = { ...door, street: null, postcode: door.postcode ?? '' };
      return name && locality ? { name, house: { ...house, locality } } : [];
    },
  );
  const byTown = Object.entries(groupBy(placed, ({ name }) => name));
  const [name, most = []] = maxBy(byTown, ([, all]) => all.length) ?? [];
  const houses = most.map(({ house }) => house);
  return name ? { ...town, name, houses, landmarks: [] } : town;
}

/** Puts the sample town, or the extract that DEV_EXTRACT names, through the real importer and tile builder. */
export async function loadRegion(db: Db, folder: string): Promise<Town> {
  const town = generateTown();
  const mapFolder = mapFolderIn(folder);
  if (!existsSync(join(mapFolder, PACK_FILE))) {
    console.log(`Loading the map of ${DEV_EXTRACT || town.name}…`);
    const { extract, postcodes } = DEV_EXTRACT
      ? { extract: DEV_EXTRACT, postcodes: null }
      : await writeTown(town, folder);
    await importPlaces(db, extract);
    if (postcodes) {
      await importPostcodes(db, postcodes);
    }
    await buildTilePack({ extract, folder: mapFolder });
  }
  await buildMapPage(mapFolder);
  return DEV_EXTRACT ? withRealDoors(db, town) : town;
}
