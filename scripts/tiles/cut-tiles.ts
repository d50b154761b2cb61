import { tileKey, tilePosition, type Bounds } from '@doorproof/domain';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import type { Geometry } from 'geojson';
import GeoJSONVT, { type LegacyFeature, type LegacyTile } from 'geojson-vt';
import { FIRST_ZOOM, MAX_ZOOM } from './layers';
import type { MapFeature } from './map-features';

// Twice the usual, so that walls stay square when the last zoom is enlarged.
const EXTENT = 8192;
const BUFFER = 128;
/** Tiles are cut in squares of this many a side, so only one square's index is ever in memory. */
const BLOCK = 8;

type Range = [left: number, top: number, right: number, bottom: number];

function tileRange([west, south, east, north]: Bounds, zoom: number): Range {
  const margin = BUFFER / EXTENT;
  const from = tilePosition({ lat: north, lon: west }, zoom);
  const to = tilePosition({ lat: south, lon: east }, zoom);
  return [from.x - margin, from.y - margin, to.x + margin, to.y + margin];
}

/** The squares of `size` tiles that lie in both ranges, each by its first tile. */
function* squaresIn(a: Range, b: Range, size: number) {
  const first = (side: 0 | 1) =>
    Math.floor(Math.max(a[side], b[side]) / size) * size;
  for (let x = first(0); x <= Math.min(a[2], b[2]); x += size) {
    for (let y = first(1); y <= Math.min(a[3], b[3]); y += size) yield { x, y };
  }
}

function groupInBlocks(features: MapFeature[], area: Range, zoom: number) {
  const blocks = new Map<string, { range: Range; members: MapFeature[] }>();
  for (const feature of features) {
    if (FIRST_ZOOM[feature.layer] > zoom) continue;
    for (const { x, y } of squaresIn(
      tileRange(feature.bounds, zoom),
      area,
      BLOCK,
    )) {
      const key = tileKey(zoom, x, y);
      const block = blocks.get(key) ?? {
        range: [x, y, x + BLOCK - 1, y + BLOCK - 1],
        members: [],
      };
      block.members.push(feature);
      blocks.set(key, block);
    }
  }
  return blocks.values();
}

const indexOf = (features: MapFeature[]) =>
  new GeoJSONVT(
    {
      type: 'FeatureCollection',
      features: features.map(({ layer, name, geometry }) => ({
        type: 'Feature',
        properties: name ? { layer, name } : { layer },
        geometry: JSON.parse(geometry) as Geometry,
      })),
    },
    {
      maxZoom: MAX_ZOOM,
      indexMaxZoom: 0,
      extent: EXTENT,
      buffer: BUFFER,
      tolerance: 8,
    },
  );

function encode(tile: LegacyTile): Uint8Array {
  const layers: Record<string, { features: LegacyFeature[] }> = {};
  for (const feature of tile.features) {
    const { layer, ...tags } = feature.tags ?? {};
    (layers[String(layer)] ??= { features: [] }).features.push({
      ...feature,
      tags,
    });
  }
  return fromGeojsonVt(layers, { version: 2, extent: EXTENT });
}

/** One zoom's vector tiles within the bounds. Empty ones are left out. */
export function* cutTiles(
  features: MapFeature[],
  bounds: Bounds,
  zoom: number,
) {
  const area = tileRange(bounds, zoom);
  for (const { range, members } of groupInBlocks(features, area, zoom)) {
    const index = indexOf(members);
    for (const { x, y } of squaresIn(range, area, 1)) {
      const tile = index.getTile(zoom, x, y);
      if (tile?.features.length)
        yield { key: tileKey(zoom, x, y), bytes: encode(tile) };
    }
  }
}
