import { existsSync } from 'node:fs';
import { cp, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { build, mergeConfig, type InlineConfig } from 'vite';
import { buildMapPage } from './build-map-page';
import { browserConfig } from './vite-config';

const inProject = (name: string) => path.join(import.meta.dirname, '..', name);

const PAGES = ['desk/index.html', 'desk/check/index.html'];
const COMPRESSIBLE = /\.(css|html|js|json|svg|ttf)$/;

// The highest quality saves a further tenth, and takes ten times as long.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

async function bundlePages(outDir: string) {
  // Vite puts this before its mode, and any other value bundles React's development build.
  process.env.NODE_ENV = 'production';
  const desk: InlineConfig = {
    root: inProject('desk'),
    base: '/desk/',
    build: {
      outDir,
      emptyOutDir: true,
      // The content security policy admits only files.
      assetsInlineLimit: 0,
      chunkSizeWarningLimit: 2500,
      rolldownOptions: { input: PAGES.map(inProject) },
    },
  };
  await build(mergeConfig(browserConfig('production'), desk));
}

async function addMap(folder: string) {
  const tilePack = inProject('assets/map');
  if (existsSync(tilePack)) {
    await cp(tilePack, folder, { recursive: true });
  }
  await buildMapPage(folder);
}

async function compress(file: string) {
  const bytes = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, BROTLI));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}

/** Builds all that the server serves under /desk/, compressed ahead of time. */
export async function buildDesk(
  outDir = inProject('server/dist/desk'),
): Promise<void> {
  await bundlePages(outDir);
  await addMap(path.join(outDir, 'map'));
  const names = await readdir(outDir, { recursive: true });
  await Promise.all(
    names
      .filter(name => COMPRESSIBLE.test(name))
      .map(name => compress(path.join(outDir, name))),
  );
}
