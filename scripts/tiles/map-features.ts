import type { Bounds, TileLayer } from '@doorproof/domain';
import type { Tags } from '../../server/src/services/osm/osm-elements';
import {
  readExtract,
  type Geometry,
  type OsmFeature,
} from '../../server/src/services/osm/read-extract';
import { areaLayerOf, labelOf, lineLayerOf, nameOf } from './layers';

export interface MapFeature {
  layer: TileLayer;
  name: string | undefined;
  bounds: Bounds;
  /** GeoJSON as text, which takes far less memory than its nested arrays. */
  geometry: string;
}

export const unite = (a: Bounds, b: Bounds): Bounds => [
  Math.min(a[0], b[0]),
  Math.min(a[1], b[1]),
  Math.max(a[2], b[2]),
  Math.max(a[3], b[3]),
];

function boundsOf({ type, coordinates }: Geometry): Bounds {
  if (type === 'Point') return [...coordinates, ...coordinates];
  const points =
    type === 'MultiPolygon' ? coordinates.flat(2) : coordinates.flat();
  return points.map(([lon, lat]): Bounds => [lon, lat, lon, lat]).reduce(unite);
}

const centreOf = ([west, south, east, north]: Bounds): Geometry => ({
  type: 'Point',
  coordinates: [(west + east) / 2, (south + north) / 2],
});

const feature = (
  layer: TileLayer,
  geometry: Geometry,
  name?: string,
): MapFeature => ({
  layer,
  name,
  bounds: boundsOf(geometry),
  geometry: JSON.stringify(geometry),
});

function* drawingsOf({ tags, geometry }: OsmFeature): Generator<MapFeature> {
  if (geometry.type === 'MultiLineString') {
    const line = lineLayerOf(tags);
    if (line) yield feature(line, geometry, nameOf(tags));
    return;
  }
  const area = geometry.type === 'MultiPolygon' && areaLayerOf(tags);
  if (area) yield feature(area, geometry);
  const label = labelOf(tags);
  if (label)
    yield feature(label.layer, centreOf(boundsOf(geometry)), label.name);
}

const wanted = (tags: Tags) =>
  Boolean(areaLayerOf(tags) ?? lineLayerOf(tags) ?? labelOf(tags));

/** Everything in an extract that the map draws. */
export async function readMapFeatures(
  extract: string,
  onProgress: (share: number) => void,
): Promise<MapFeature[]> {
  const features: MapFeature[] = [];
  for await (const found of readExtract(extract, { wanted, onProgress })) {
    features.push(...drawingsOf(found));
  }
  return features;
}
