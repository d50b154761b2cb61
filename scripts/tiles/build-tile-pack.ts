import { randomBytes } from 'node:crypto';
import { mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import {
  PACK_FILE,
  tilePath,
  type Bounds,
  type TileLayer,
  type TilePack,
} from '@doorproof/domain';
import { ExtractError } from '../../server/src/services/osm/osm-elements';
import { cutTiles } from './cut-tiles';
import { MAX_ZOOM, MIN_ZOOM } from './layers';
import { readMapFeatures, unite, type MapFeature } from './map-features';

interface TilePackOptions {
  extract: string;
  folder: string;
  /** The share of each stage that is done, from 0 to 1. */
  onProgress?: (stage: 'reading' | 'cutting', share: number) => void;
}

const TILES_FOLDER = /^tiles-[0-9a-f]{8}$/;

/** Highways, rivers and forests run far past an extract's edge, so these alone say where it is. */
const LOCAL_LAYERS: TileLayer[] = [
  'lane',
  'building',
  'house',
  'suburb',
  'city',
];

function coveredArea(features: MapFeature[]): Bounds {
  const local = features.filter(({ layer }) => LOCAL_LAYERS.includes(layer));
  if (local.length === 0) {
    throw new ExtractError('The extract has no streets, buildings or places.');
  }
  return local.map(({ bounds }) => bounds).reduce(unite);
}

async function removeOtherTiles(folder: string, pack: TilePack) {
  for (const name of await readdir(folder)) {
    if (TILES_FOLDER.test(name) && name !== pack.folder) {
      await rm(path.join(folder, name), { recursive: true });
    }
  }
}

/**
 * Turns an OpenStreetMap extract into a tile pack. The tiles go to a new folder and
 * pack.json is replaced last, so an earlier pack serves until this one is whole.
 */
export async function buildTilePack({
  extract,
  folder,
  onProgress,
}: TilePackOptions) {
  const features = await readMapFeatures(extract, share =>
    onProgress?.('reading', share),
  );
  const pack: TilePack = {
    folder: `tiles-${randomBytes(4).toString('hex')}`,
    bounds: coveredArea(features),
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    tiles: [],
  };
  let sizeBytes = 0;
  for (let zoom = MIN_ZOOM; zoom <= MAX_ZOOM; zoom++) {
    for (const { key, bytes } of cutTiles(features, pack.bounds, zoom)) {
      const file = path.join(folder, tilePath(pack, key));
      await mkdir(path.dirname(file), { recursive: true });
      await writeFile(file, bytes);
      pack.tiles.push(key);
      sizeBytes += bytes.length;
    }
    // Each zoom takes about as long as all those before it.
    onProgress?.('cutting', 2 ** (zoom - MAX_ZOOM));
  }
  const draft = path.join(folder, pack.folder, PACK_FILE);
  await writeFile(draft, JSON.stringify(pack));
  await rename(draft, path.join(folder, PACK_FILE));
  await removeOtherTiles(folder, pack);
  return { pack, sizeBytes };
}
