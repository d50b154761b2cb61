import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { buildMapPage } from '../../scripts/build-map-page';
import { buildTilePack } from '../../scripts/tiles/build-tile-pack';
import type { Container } from '../../server/src/container';
import { importPlaces } from '../../server/src/services/geocoding/import/import-places';
import { importPostcodes } from '../../server/src/services/geocoding/import/import-postcodes';
import { writeTown, type Town } from '../town';

/** Puts the sample town, or the extract that DEV_EXTRACT names, through the real importer and tile builder. */
export async function loadRegion(
  container: Container & { mapFolder: string },
  town: Town,
  folder: string,
): Promise<void> {
  await buildMapPage(container.mapFolder);
  const wanted = process.env.DEV_EXTRACT || town.name;
  const receipt = join(folder, 'region');
  if (wanted === (await readFile(receipt, 'utf8').catch(() => null))) {
    return;
  }
  console.log(`Loading the map of ${wanted}…`);
  const sample = await writeTown(town, folder);
  const extract = process.env.DEV_EXTRACT || sample.extract;
  await Promise.all([
    buildTilePack({ extract, folder: container.mapFolder }),
    importPlaces(container.db, extract),
  ]);
  await importPostcodes(container.db, sample.postcodes);
  await writeFile(receipt, wanted);
}
