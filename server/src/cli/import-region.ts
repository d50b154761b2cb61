import { Command } from 'commander';
import { importPlaces } from '../services/geocoding/import/import-places';
import { importPostcodes } from '../services/geocoding/import/import-postcodes';
import { progressPrinter } from './progress';
import { withContainer } from './with-container';

const importWith =
  (importFile: typeof importPlaces) =>
  (file: string, options: { region?: string }) =>
    withContainer(async ({ db }) => {
      const showProgress = progressPrinter();
      const { region, places } = await importFile(db, file, {
        region: options.region,
        onProgress: share => showProgress(`Read ${Math.floor(share * 100)}%`),
      });
      console.log(`The region "${region}" now has ${places} places.`);
    });

export const importPlacesCommand = new Command('import-places')
  .description('add a region to the address lookup; a repeat updates it')
  .argument('<file>', 'an OpenStreetMap extract (.osm.pbf)')
  .option(
    '--region <name>',
    "the region to add or update (default: the file's name)",
  )
  .action(importWith(importPlaces));

export const importPostcodesCommand = new Command('import-postcodes')
  .description(
    'add postcode centres to the address lookup; a repeat updates them',
  )
  .argument('<file>', 'the All India Pincode Directory (.csv or .csv.gz)')
  .action(importWith(importPostcodes));
