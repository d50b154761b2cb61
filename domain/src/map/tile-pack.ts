export type AreaLayer =
  'farm' | 'built' | 'campus' | 'green' | 'water' | 'building';

export type RoadLayer = 'path' | 'lane' | 'street' | 'road' | 'highway';

export type LineLayer = RoadLayer | 'river' | 'rail';

export type LabelLayer =
  'city' | 'suburb' | 'neighbourhood' | 'landmark' | 'house';

/** The layers of our vector tiles. A feature's only property is its `name`. */
export type TileLayer = AreaLayer | LineLayer | LabelLayer;

export type Bounds = [west: number, south: number, east: number, north: number];

/** What a pack's pack.json holds. */
export interface TilePack {
  /** Beside pack.json, with a Mapbox vector tile at z/x/y.mvt. */
  folder: string;
  bounds: Bounds;
  minZoom: number;
  maxZoom: number;
  /** Each as "z/x/y", so that nobody asks for a tile that is not there. */
  tiles: string[];
}

export const PACK_FILE = 'pack.json';

export const tilePath = (pack: Pick<TilePack, 'folder'>, key: string): string =>
  `${pack.folder}/${key}.mvt`;
