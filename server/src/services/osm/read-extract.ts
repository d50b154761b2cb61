import { polygonContains } from 'd3-polygon';
import { GeometryIndex, type LonLat } from './geometry-index';
import {
  ExtractError,
  readElements,
  type OsmElement,
  type OsmRelation,
  type OsmWay,
  type Tags,
} from './osm-elements';
import { isRing, joinRings, stretchesOf, type Line } from './rings';

/** Valid as GeoJSON, except that rings wind either way. */
export type Geometry =
  | { type: 'Point'; coordinates: LonLat }
  | { type: 'MultiLineString'; coordinates: Line[] }
  | { type: 'MultiPolygon'; coordinates: Line[][] };

export interface OsmFeature {
  tags: Tags;
  geometry: Geometry;
}

interface ExtractFeature extends OsmFeature {
  /** As osmium writes it: `n12`, `w34` or `r56`. */
  id: string;
}

interface ExtractOptions {
  /** Geometry is only worked out for what this accepts. */
  wanted: (tags: Tags) => boolean;
  /** The share of the file that has been read, from 0 to 1. */
  onProgress?: (share: number) => void;
}

/** A closed road or wall is a loop, where any other closed way bounds an area. */
function boundsArea(tags: Tags): boolean {
  if (tags.area) return tags.area !== 'no';
  if (tags.highway) return false;
  const isLoop = tags.railway ?? tags.barrier ?? tags.waterway;
  const isFilled =
    tags.building ?? tags.landuse ?? tags.amenity ?? tags.leisure ?? tags.place;
  return !isLoop || Boolean(isFilled) || tags.waterway === 'riverbank';
}

function wayGeometry(way: OsmWay, index: GeometryIndex): Geometry | null {
  const lines = stretchesOf(index.pointsOf(way.id));
  if (lines.length === 0) return null;
  return lines.every(isRing) && boundsArea(way.tags ?? {})
    ? { type: 'MultiPolygon', coordinates: [lines] }
    : { type: 'MultiLineString', coordinates: lines };
}

function relationGeometry(
  { tags, members }: OsmRelation,
  index: GeometryIndex,
): Geometry | null {
  if (tags?.type !== 'multipolygon' && tags?.type !== 'boundary') return null;
  const ringsWithRole = (...roles: string[]) =>
    joinRings(
      members
        .filter(({ type, role }) => type === 'way' && roles.includes(role))
        .flatMap(({ ref }) => stretchesOf(index.pointsOf(ref))),
    );
  const holes = ringsWithRole('inner');
  const coordinates = ringsWithRole('outer', '').map(outer => [
    outer,
    ...holes.filter(([point]) => point && polygonContains(outer, point)),
  ]);
  return coordinates.length > 0 ? { type: 'MultiPolygon', coordinates } : null;
}

function geometryOf(
  element: OsmElement,
  index: GeometryIndex,
): Geometry | null {
  switch (element.type) {
    case 'node':
      return { type: 'Point', coordinates: [element.lon, element.lat] };
    case 'way':
      return wayGeometry(element, index);
    case 'relation':
      return relationGeometry(element, index);
  }
}

/**
 * Streams the tagged features of an .osm.pbf file in one pass. A file that is cut off
 * throws an ExtractError only at its end, so publish nothing until the loop is over.
 */
export async function* readExtract(
  file: string,
  { wanted, onProgress }: ExtractOptions,
): AsyncGenerator<ExtractFeature> {
  const index = new GeometryIndex();
  for await (const block of readElements(file, onProgress)) {
    for (const element of block) {
      if (element.type === 'node') index.addNode(element);
      if (element.type === 'way') index.addWay(element);
      const { tags } = element;
      if (!tags || !wanted(tags)) continue;
      const geometry = geometryOf(element, index);
      const id = element.type.charAt(0) + element.id;
      if (geometry) yield { id, tags, geometry };
    }
  }
  if (!index.hasWays) {
    throw new ExtractError(
      'The extract has no roads or buildings, so it may be cut off. Download it again.',
    );
  }
}
