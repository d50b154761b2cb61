import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import express from 'express';
import getPort from 'get-port';
import { pino } from 'pino';
import { createApp } from '../server/src/app';
import type { Container } from '../server/src/container';
import { openDatabase } from '../server/src/db/database';
import { upgradeDatabase } from '../server/src/db/upgrade';
import { startWorker } from '../server/src/jobs/worker';
import { folderStore } from '../server/src/services/media/folder-store';
import { OperatorError } from '../server/src/settings/operator-error';
import { prepareDevDatabase, type DevDatabase } from './dev-database';
import { livePages } from './live-pages';
import { LOGINS, TEST_PASSWORD } from './logins';
import { createMailbox } from './mailbox';
import { sampleSheet, saveSheet } from './sample-sheet';
import { seedAgency } from './seed/agency';
import { loadRegion, mapFolderIn } from './seed/region';
import type { Town } from './town';

const devSecret = (name: string) => createHash('sha256').update(name).digest();

const welcome = (url: string) => `
Doorproof is running.

  Executive's phone    ${url}/phone/?name=executive
  Supervisor's phone   ${url}/phone/?name=supervisor
  Desk                 ${url}/desk/
  API                  ${url}

Test logins, all with the password ${TEST_PASSWORD}

${Object.values(LOGINS)
  .map(({ email, about }) => `  ${email.padEnd(26)}${about}`)
  .join('\n')}
`;

async function fill(
  container: Container,
  database: DevDatabase,
): Promise<Town> {
  await upgradeDatabase(container);
  const town = await loadRegion(container.db, database.folder);
  if (!database.seeded) {
    await seedAgency(container, town);
    await database.markSeeded();
    console.log('The sample agency is ready.');
  }
  return town;
}

async function start({ reset }: { reset: boolean }): Promise<void> {
  const database = await prepareDevDatabase({ reset });
  const port = Number(process.env.PORT) || (await getPort({ port: 4000 }));
  const logger = pino({ level: 'warn' });
  const mailbox = createMailbox();
  const container = {
    ...openDatabase(database.url, logger),
    mediaStore: folderStore(join(database.folder, 'media')),
    mapFolder: mapFolderIn(database.folder),
    mailer: mailbox,
    clock: { now: () => new Date() },
    logger,
    secrets: { tokenSecret: devSecret('tokens'), mediaKey: devSecret('media') },
    publicUrl: `http://127.0.0.1:${port}`,
  } satisfies Container;

  const app = express();
  const server = createServer(app);
  app.use(await livePages(server, container.mapFolder));
  await once(server.listen(port, '127.0.0.1'), 'listening').catch(() => {
    throw new OperatorError(
      `Port ${port} cannot be used. Set PORT to another.`,
    );
  });
  console.log(welcome(container.publicUrl));

  // The pages load while the first seed runs, and the API's callers wait for it.
  const town = fill(container, database);
  app.use((_request, _response, next) => town.then(() => next()));
  app.get('/dev/mailbox', (_, response) => void response.json(mailbox.letters));
  app.get('/dev/sample-sheet.xlsx', async (_, response) => {
    const file = join(database.folder, 'sample-sheet.xlsx');
    await saveSheet(sampleSheet(await town, { untidy: true }), file);
    response.attachment().sendFile(file, { dotfiles: 'allow' });
  });
  app.use(createApp(container));

  await town;
  startWorker(container);
}

const { values } = parseArgs({
  options: { reset: { type: 'boolean', default: false } },
});
await start(values).catch((error: unknown) => {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
});
