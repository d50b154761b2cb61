import path from 'node:path';
import { MB } from '@doorproof/domain';
import { program } from 'commander';
import { ExtractError } from '../server/src/services/osm/osm-elements';
import { buildMapPage } from './build-map-page';
import { buildTilePack } from './tiles/build-tile-pack';

const STAGES = { reading: 'Reading the extract', cutting: 'Cutting tiles' };

let lastLine = '';

function printProgress(stage: keyof typeof STAGES, share: number) {
  const line = `${STAGES[stage]}: ${Math.floor(share * 10) * 10}%`;
  if (line !== lastLine) console.log(line);
  lastLine = line;
}

async function buildTiles(extract: string, { out: folder }: { out: string }) {
  const { pack, sizeBytes } = await buildTilePack({
    extract,
    folder,
    onProgress: printProgress,
  });
  await buildMapPage(folder);
  console.log(
    `Wrote ${pack.tiles.length} tiles (${(sizeBytes / MB).toFixed(1)} MB) to ${folder}`,
  );
}

await program
  .name('npm run build:tiles --')
  .description('Makes the tile pack that the app bundles.')
  .argument('<extract>', 'an OpenStreetMap extract, FILE.osm.pbf')
  .option(
    '--out <folder>',
    'where the pack goes',
    path.join(import.meta.dirname, '../assets/map'),
  )
  .showHelpAfterError()
  .action(buildTiles)
  .parseAsync()
  .catch((error: unknown) => {
    if (error instanceof ExtractError) program.error(error.message);
    throw error;
  });
