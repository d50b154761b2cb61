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

export function importPlaces(
  db: Db,
  file: string,
  { region = regionOf(file), onProgress }: ImportOptions = {},
) {
  const features = readExtract(file, { wanted: isWanted, onProgress });
  return storeRegion(db, region, placesOfRegion(features));
}
