import { readFile } from 'node:fs/promises';
import type { Server } from 'node:http';
import { posix } from 'node:path';
import express, { Router } from 'express';
import { createServer, mergeConfig, type InlineConfig } from 'vite';
import { browserConfig } from '../scripts/vite-config';

/** Keeps Vite's module addresses apart from the API's routes. */
const MODULES = '/modules/';

const PAGES = {
  '/phone': 'dev/preview/index.html',
  '/phone/screen': 'dev/preview/screen.html',
  '/desk/check': 'desk/check/index.html',
  '/desk{/*address}': 'desk/index.html',
};

/** Serves the phone preview and the desk from their source, reloading on each edit. */
export async function livePages(
  server: Server,
  mapFolder: string,
): Promise<Router> {
  const vite = await createServer(
    mergeConfig(browserConfig('development'), {
      appType: 'custom',
      base: MODULES,
      optimizeDeps: { entries: Object.values(PAGES) },
      server: {
        middlewareMode: true,
        hmr: { server },
        warmup: { clientFiles: ['dev/preview/screen.ts'] },
        watch: { ignored: ['**/{.cache,.dev,android,dist,ios,out}/**'] },
      },
    } satisfies InlineConfig),
  );

  const router = Router();
  router.use((request, response, next) =>
    request.url.startsWith(MODULES)
      ? vite.middlewares(request, response, next)
      : next(),
  );
  router.use(
    '/desk/map',
    express.static(mapFolder),
    (_, response) => void response.status(204).end(),
  );
  for (const [address, file] of Object.entries(PAGES)) {
    router.get(address, async (_, response) => {
      // A page is not served from its own folder, so its relative links are made absolute.
      const html = (await readFile(file, 'utf8')).replace(
        /"(\.\.?\/[^"]+)"/g,
        (_link, path: string) =>
          `"${posix.join('/', posix.dirname(file), path)}"`,
      );
      response.send(await vite.transformIndexHtml(`/${file}`, html));
    });
  }
  router.get('/', (_, response) => response.redirect('/phone/'));
  return router;
}
