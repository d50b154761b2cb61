import { readFile } from 'node:fs/promises';
import path from 'node:path';
import {
  PACK_FILE,
  tileKey,
  tilePath,
  type TileLayer,
  type TilePack,
} from '@doorproof/domain';
import { VectorTile } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import { overlap, type MapWindow, type Spot } from './map-window';

export interface PlacedFeature {
  name: string;
  lines: Spot[][];
}

/** The features of a layer that are in view, placed on the page. */
export type Streets = (layer: TileLayer) => PlacedFeature[];

interface PlacedTile extends Spot {
  size: number;
  tile: VectorTile;
}

/** A tile is drawn between this many points wide and twice that. */
const SMALLEST_TILE = 160;

function* tilesInView({ box, origin, worldWidth }: MapWindow, pack: TilePack) {
  const zoom = Math.min(
    pack.maxZoom,
    Math.floor(Math.log2(worldWidth / SMALLEST_TILE)),
  );
  const size = worldWidth / 2 ** zoom;
  const [left, top] = [(box.x - origin.x) / size, (box.y - origin.y) / size];
  for (let x = Math.floor(left); x < left + box.width / size; x++) {
    for (let y = Math.floor(top); y < top + box.height / size; y++) {
      const key = tileKey(zoom, x, y);
      if (pack.tiles.includes(key))
        yield { key, size, x: origin.x + x * size, y: origin.y + y * size };
    }
  }
}

function* featuresInView(
  { box }: MapWindow,
  { tile, x, y, size }: PlacedTile,
  name: TileLayer,
) {
  const layer = tile.layers[name];
  for (let index = 0; layer && index < layer.length; index++) {
    const feature = layer.feature(index);
    const scale = size / layer.extent;
    const [left = 0, top = 0, right = 0, bottom = 0] = feature
      .bbox()
      .map(edge => edge * scale);
    if (
      overlap(box, {
        x: x + left,
        y: y + top,
        width: right - left,
        height: bottom - top,
      })
    ) {
      yield {
        name: String(feature.properties.name ?? ''),
        lines: feature.loadGeometry().map(line =>
          line.map(spot => ({
            x: x + spot.x * scale,
            y: y + spot.y * scale,
          })),
        ),
      };
    }
  }
}

/** Null when the server has no tile pack, or the pack has nothing here. */
export async function readStreets(
  folder: string | undefined,
  view: MapWindow,
): Promise<Streets | null> {
  const listing =
    folder &&
    (await readFile(path.join(folder, PACK_FILE), 'utf8').catch(() => null));
  if (!listing) return null;
  const pack = JSON.parse(listing) as TilePack;
  const tiles = await Promise.all(
    Array.from(tilesInView(view, pack), async ({ key, ...place }) => {
      const bytes = await readFile(path.join(folder, tilePath(pack, key)));
      return { ...place, tile: new VectorTile(new PbfReader(bytes)) };
    }),
  );
  return tiles.length > 0
    ? layer => tiles.flatMap(tile => [...featuresInView(view, tile, layer)])
    : null;
}
