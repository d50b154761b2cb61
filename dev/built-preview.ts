import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import type { BrowserContext, Page } from 'playwright-core';
import { build, mergeConfig, type InlineConfig } from 'vite';
import { buildMapPage } from '../scripts/build-map-page';
import { buildTilePack } from '../scripts/tiles/build-tile-pack';
import { browserConfig } from '../scripts/vite-config';
import type { Controls } from './preview/controls';
import { generateTown, writeTown } from './town';

const PHONE_PAGE = 'dev/preview/screen.html';
const DESK_PAGE = 'desk/index.html';

/** Bundles the phone, the desk and the sample town's map, for tests and benchmarks to drive. */
export async function buildPreview(
  folder: string,
  mode: 'development' | 'production',
): Promise<void> {
  await build(
    mergeConfig(browserConfig(mode), {
      base: '/phone/',
      define: { 'process.env.NODE_ENV': JSON.stringify(mode) },
      oxc: { jsx: { development: mode === 'development' } },
      build: {
        outDir: resolve(folder, 'phone'),
        emptyOutDir: true,
        minify: mode === 'production',
        chunkSizeWarningLimit: Infinity,
        rolldownOptions: { input: [PHONE_PAGE, DESK_PAGE] },
      },
    } satisfies InlineConfig),
  );
  const { extract } = await writeTown(generateTown(), folder);
  await buildTilePack({ extract, folder: join(folder, 'desk/map') });
  await buildMapPage(join(folder, 'desk/map'));
}

/** Has the browser read the built phone from its folder, as if any server served it. */
export async function servePreview(
  context: BrowserContext,
  folder: string,
): Promise<void> {
  await context.route(/\/(phone|desk\/map)\//, route => {
    const path = join(folder, new URL(route.request().url()).pathname);
    return route.fulfill(existsSync(path) ? { path } : { status: 204 });
  });
}

export const PREVIEW_PATH = `/phone/${PHONE_PAGE}`;
export const PREVIEW_DESK_PATH = `/phone/${DESK_PAGE}`;

/** Does what the panel would, to a phone that is open without one. */
export const steer = (page: Page, change: Partial<Controls>): Promise<void> =>
  page.evaluate(wanted => {
    const key = 'controls/executive';
    const held = JSON.parse(localStorage.getItem(key) ?? '{}') as object;
    localStorage.setItem(key, JSON.stringify({ ...held, ...wanted }));
    window.dispatchEvent(new StorageEvent('storage', { key }));
  }, change);
