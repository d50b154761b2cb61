import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Town } from './generate-town';
import { encodeExtract } from './osm-pbf';

const DIRECTORY_HEADINGS =
  'circlename,regionname,divisionname,officename,pincode,officetype,delivery,district,statename,latitude,longitude';

/** A post office for each locality, laid out as India Post publishes them. */
function postcodeDirectory({ name, localities }: Town): string {
  const rows = localities.map(({ locality, postcode, lat, lon }) =>
    [
      'Madhya Pradesh Circle',
      `${name} Region`,
      `${name} Division`,
      `${locality} S.O`,
      postcode,
      'PO',
      'Delivery',
      name.toUpperCase(),
      'MADHYA PRADESH',
      lat,
      lon,
    ].join(),
  );
  return [DIRECTORY_HEADINGS, ...rows, ''].join('\n');
}

/** Writes the two files that an agency would download for a real town, and gives their paths. */
export async function writeTown(town: Town, folder: string) {
  const extract = path.join(folder, 'town.osm.pbf');
  const postcodes = path.join(folder, 'postcodes.csv');
  await mkdir(folder, { recursive: true });
  await writeFile(extract, encodeExtract(town.shapes));
  await writeFile(postcodes, postcodeDirectory(town));
  return { extract, postcodes };
}
