import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { haversineM, tileKey, tilePath, tilePosition } from '@doorproof/domain';
import { VectorTile } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { generateTown, sampleAddresses, writeTown } from '../../dev/town';
import { buildTilePack } from '../../scripts/tiles/build-tile-pack';
import { coverageGap } from '../../src/services/maps/pack-coverage';

const town = generateTown();
const progress = [];
let scratch, folder, extract, pack;

const packOnDisk = async () =>
  JSON.parse(await readFile(join(folder, 'pack.json'), 'utf8'));

beforeAll(async () => {
  scratch = await mkdtemp(join(tmpdir(), 'doorproof-tiles-'));
  folder = join(scratch, 'map');
  ({ extract } = await writeTown(town, scratch));
  ({ pack } = await buildTilePack({
    extract,
    folder,
    onProgress: (...step) => progress.push(step),
  }));
});
afterAll(() => rm(scratch, { recursive: true }));

test('the sample town and its addresses are the same each time, with no door twice', () => {
  const addresses = sampleAddresses(town, 300);
  expect(sampleAddresses(generateTown(), 300)).toEqual(addresses);
  expect(new Set(addresses.map(({ lat, lon }) => `${lat} ${lon}`)).size).toBe(
    300,
  );
});

test('a house number lies on its tile within two metres of its door, among buildings and lanes', async () => {
  const [house] = town.houses;
  const { x, y } = tilePosition(house, pack.maxZoom);
  const bytes = await readFile(
    join(folder, tilePath(pack, tileKey(pack.maxZoom, x, y))),
  );
  const { layers } = new VectorTile(new PbfReader(bytes));
  const distances = Array.from({ length: layers.house.length }, (_, index) =>
    layers.house
      .feature(index)
      .toGeoJSON(Math.floor(x), Math.floor(y), pack.maxZoom),
  )
    .filter(({ properties }) => properties.name === house.number)
    .map(
      ({
        geometry: {
          coordinates: [lon, lat],
        },
      }) => haversineM(house, { lat, lon }),
    );

  expect(Math.min(...distances)).toBeLessThan(2);
  expect(Object.keys(layers)).toEqual(
    expect.arrayContaining(['building', 'lane', 'suburb']),
  );
});

test('the pack covers the town, and not the highway that runs out of it', () => {
  const upTheHighway = { ...town.centre, lat: town.centre.lat + 0.055 };
  expect(coverageGap(pack, town.houses)).toBeNull();
  expect(coverageGap(pack, [upTheHighway])).toBe('outside');
  expect(coverageGap(pack, [town.centre, upTheHighway])).toBe('partly');
  expect(coverageGap(null, [town.centre])).toBe('none');
});

test('both stages report their progress to the end', () => {
  expect(progress).toContainEqual(['reading', 1]);
  expect(progress.at(-1)).toEqual(['cutting', 1]);
});

test.each([
  ['cut-off', bytes => bytes.subarray(0, -1000), /cut off/],
  ['wrong', () => 'address,lat,lon', /not an OpenStreetMap extract/],
])('a %s file is refused, and the old pack stays', async (_, spoil, reason) => {
  const spoiled = join(scratch, 'spoiled.osm.pbf');
  await writeFile(spoiled, spoil(await readFile(extract)));

  await expect(buildTilePack({ extract: spoiled, folder })).rejects.toThrow(
    reason,
  );
  expect(await packOnDisk()).toEqual(pack);
  expect(await readdir(folder)).toContain(pack.folder);
});

test('a new pack replaces the old tiles and nothing else in the folder', async () => {
  await writeFile(join(folder, 'page.html'), '');
  const hamlet = await writeTown(
    { ...town, shapes: town.shapes.slice(-200) },
    join(scratch, 'hamlet'),
  );
  await buildTilePack({ extract: hamlet.extract, folder });

  const replacement = await packOnDisk();
  expect(replacement.tiles.length).toBeLessThan(pack.tiles.length);
  expect((await readdir(folder)).sort()).toEqual([
    'pack.json',
    'page.html',
    replacement.folder,
  ]);
});
