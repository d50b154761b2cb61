import { basename } from 'node:path';
import type { Db } from '../../../db/database';
import { readExtract } from '../../osm/read-extract';
import { isWanted, placesOfRegion } from './region-places';
import { storeRegion } from './store-region';

export interface ImportOptions {
  /** An import replaces the earlier one of the same name. */
  region?: string;
  /** The share of the work that is done, from 0 to 1. */
  onProgress?: (share: number) => void;
}

/** Downloads are named like goa-latest.osm.pbf or goa-310214.osm.pbf. */
const regionOf = (file: string) =>
  basename(file)
    .toLowerCase()
    .replace(/(-latest|-\d{6,8})?(\.osm)?( ?\(\d+\))?\.pbf$/, '');

const readPlaces = (file: string, { onProgress }: ImportOptions) =>
  placesOfRegion(readExtract(file, { wanted: isWanted, onProgress }));

export const importPlaces = (
  db: Db,
  file: string,
  options: ImportOptions = {},
) =>
  storeRegion(db, options.region ?? regionOf(file), readPlaces(file, options));
