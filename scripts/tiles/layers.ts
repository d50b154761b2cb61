import type {
  AreaLayer,
  LabelLayer,
  LineLayer,
  TileLayer,
} from '@doorproof/domain';
import type { Tags } from '../../server/src/services/osm/osm-elements';

export const MIN_ZOOM = 6;
export const MAX_ZOOM = 14;

/** The first zoom whose tiles hold each layer. The page shows a tile one zoom further in. */
export const FIRST_ZOOM: Record<TileLayer, number> = {
  city: MIN_ZOOM,
  highway: MIN_ZOOM,
  water: MIN_ZOOM,
  built: 8,
  green: 8,
  river: 9,
  road: 9,
  rail: 10,
  farm: 11,
  street: 11,
  suburb: 11,
  campus: 12,
  lane: 12,
  neighbourhood: 13,
  building: MAX_ZOOM,
  house: MAX_ZOOM,
  landmark: MAX_ZOOM,
  path: MAX_ZOOM,
};

/** A layer takes a feature whose tag has one of the values, or any value when none is listed. */
type Rule<Layer> = [layer: Layer, key: string, ...values: string[]];

const LINE_RULES: Rule<LineLayer>[] = [
  ['highway', 'highway', 'motorway', 'trunk'],
  ['road', 'highway', 'primary', 'secondary'],
  ['street', 'highway', 'tertiary', 'motorway_link', 'trunk_link'],
  ['street', 'highway', 'primary_link', 'secondary_link', 'tertiary_link'],
  ['lane', 'highway', 'residential', 'unclassified', 'living_street', 'road'],
  ['path', 'highway', 'service', 'pedestrian', 'track', 'footway', 'path'],
  ['rail', 'railway', 'rail', 'light_rail', 'narrow_gauge'],
  ['river', 'waterway', 'river', 'canal', 'stream'],
];

const AREA_RULES: Rule<AreaLayer>[] = [
  ['building', 'building'],
  ['water', 'natural', 'water'],
  ['water', 'waterway', 'riverbank'],
  ['water', 'landuse', 'reservoir', 'basin'],
  ['green', 'leisure', 'park', 'garden', 'pitch', 'playground', 'golf_course'],
  ['green', 'landuse', 'forest', 'grass', 'recreation_ground', 'cemetery'],
  ['green', 'natural', 'wood', 'scrub', 'grassland'],
  ['campus', 'amenity', 'school', 'college', 'university', 'hospital'],
  ['campus', 'landuse', 'industrial', 'commercial', 'retail'],
  ['built', 'landuse', 'residential'],
  ['farm', 'landuse', 'farmland', 'orchard', 'meadow'],
];

const NAME_RULES: Rule<LabelLayer>[] = [
  ['city', 'place', 'city', 'town'],
  ['suburb', 'place', 'suburb', 'village', 'quarter'],
  ['neighbourhood', 'place', 'neighbourhood', 'hamlet', 'locality'],
  ['neighbourhood', 'landuse', 'residential'],
  ['landmark', 'railway', 'station'],
  ['landmark', 'natural', 'water', 'wood'],
  ['landmark', 'amenity'],
  ['landmark', 'shop'],
  ['landmark', 'office'],
  ['landmark', 'leisure'],
  ['landmark', 'tourism'],
  ['landmark', 'building'],
];

function matcher<Layer>(rules: Rule<Layer>[]) {
  const tests = rules.map(([layer, key, ...values]) => ({
    layer,
    key,
    values,
  }));
  return (tags: Tags) =>
    tests.find(({ key, values }) => {
      const value = tags[key];
      return (
        value && (values.length === 0 ? value !== 'no' : values.includes(value))
      );
    })?.layer;
}

export const lineLayerOf = matcher(LINE_RULES);
export const areaLayerOf = matcher(AREA_RULES);
const nameLayerOf = matcher(NAME_RULES);

/** English first, as banks write addresses, and since the report has fonts for few scripts. */
export const nameOf = (tags: Tags) => tags['name:en'] ?? tags.name;

export function labelOf(
  tags: Tags,
): { layer: LabelLayer; name: string } | undefined {
  const name = nameOf(tags);
  const layer = name && nameLayerOf(tags);
  if (layer) return { layer, name };
  const number = tags['addr:housenumber'];
  return number ? { layer: 'house', name: number } : undefined;
}
