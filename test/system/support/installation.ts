import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import {
  loopbackSettings,
  runWithSettings,
  untilListening,
} from '../../../dev/built-server';
import { buildServer } from '../../../scripts/build-server';
import { clientFor, createTestDatabase } from '../../../server/test/support';
import { startMailServer } from './mail-server';

export async function scratchFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'doorproof-system-'));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

export async function emptyDatabase() {
  const { url, drop } = await createTestDatabase();
  onTestFinished(drop);
  return url;
}

/** Ends a process with the test at the latest. */
export function endWithTest(child, signal = 'SIGKILL') {
  onTestFinished(async () => {
    child.kill(signal);
    await child;
  });
}

/** The production build with an empty database, a media folder and a mail server, for one test. */
export async function install(changes = {}) {
  // Inside server/, so that the build finds the server's libraries.
  const dist = join(
    import.meta.dirname,
    '../../../server/test/dist',
    randomUUID(),
  );
  onTestFinished(() => rm(dist, { recursive: true, force: true }));
  await buildServer(dist);

  const smtp = await startMailServer();
  const settings = {
    ...(await loopbackSettings()),
    DATABASE_URL: await emptyDatabase(),
    DATABASE_POOL_SIZE: '4',
    MEDIA_DIR: join(await scratchFolder(), 'media'),
    SMTP_URL: smtp.url,
    ...changes,
  };

  function run(command, overrides = {}) {
    const child = runWithSettings(command, { ...settings, ...overrides });
    endWithTest(child);
    return child;
  }

  const serve = (overrides = {}, wrapper = []) =>
    run([...wrapper, process.execPath, join(dist, 'main.js')], overrides);

  /** Resolves once the server listens. */
  async function start(overrides = {}, wrapper = []) {
    const child = serve(overrides, wrapper);
    const url = `http://127.0.0.1:${overrides.PORT ?? settings.PORT}`;
    const server = {
      url,
      anonymous: clientFor(url),
      log: '',
      async end(signal) {
        child.kill(signal);
        return (await child).exitCode;
      },
    };
    child.all.on('data', chunk => (server.log += chunk));
    await untilListening(child);
    return server;
  }

  const admin = (...args) =>
    run([process.execPath, join(dist, 'admin.js'), ...args]);

  return { settings, smtp, serve, start, admin, dist };
}
