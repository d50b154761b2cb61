import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pino } from 'pino';
import { clientFor } from '../../../dev/route-client';
import { createApp } from '../../src/app';
import type { Container } from '../../src/container';
import { openDatabase } from '../../src/db/database';
import { upgradeDatabase } from '../../src/db/upgrade';
import { runDueJobs } from '../../src/jobs/worker';
import { folderStore } from '../../src/services/media/folder-store';
import { addAgency } from './agency';
import { createTestDatabase } from './database';

/** Runs with real time, from wherever a test has moved it. */
function movableClock() {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    advance: (ms: number) => void (offsetMs += ms),
    set: (to: Date | string) =>
      void (offsetMs = new Date(to).getTime() - Date.now()),
  };
}

/** The real server on a port and a database of its own. `adapt` replaces parts of its container. */
export async function startTestServer(
  adapt: (container: Container) => Partial<Container> = () => ({}),
) {
  const database = await createTestDatabase();
  const mediaDir = await mkdtemp(join(tmpdir(), 'doorproof-media-'));
  const logger = pino({ level: 'error' });
  const { db, pool } = openDatabase(database.url, logger, 4);
  await upgradeDatabase({ db, pool });

  const http = createServer().listen(0, '127.0.0.1');
  await once(http, 'listening');
  const url = `http://127.0.0.1:${http.address().port}`;
  const clock = movableClock();
  const mailbox = [];
  const usual: Container = {
    db,
    pool,
    mediaStore: folderStore(mediaDir),
    mailer: { send: async mail => void mailbox.push(mail) },
    clock,
    logger,
    secrets: { tokenSecret: randomBytes(32), mediaKey: randomBytes(32) },
    publicUrl: url,
  };
  const container = { ...usual, ...adapt(usual) };
  http.on('request', createApp(container));

  return {
    url,
    databaseUrl: database.url,
    mediaDir,
    container,
    db,
    clock,
    mailbox,
    /** No job runs until a test asks. */
    runJobs: () => runDueJobs(container),
    anonymous: clientFor(url),
    addAgency: (details = {}) => addAgency(container, url, details),
    async stop() {
      http.close().closeAllConnections();
      await pool.end();
      await database.drop();
      await rm(mediaDir, { recursive: true, force: true });
    },
  };
}
