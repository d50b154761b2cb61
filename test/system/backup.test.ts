import { cp, readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { MINUTE_MS } from '@doorproof/domain';
import axios from 'axios';
import { execa } from 'execa';
import { expect, test } from 'vitest';
import { buildVisit, caseDetails, clientFor } from '../../server/test/support';
import { createFakeClock, createFakePhone } from '../fakes';
import { appOn } from '../phone/support/running-app';
import { eventually } from './support/eventually';
import { emptyDatabase, install, scratchFolder } from './support/installation';
import { databaseInNewCluster } from './support/other-cluster';
import { foundAgency } from './support/staff';
import { expectIntact, keepSending, largeVisit } from './support/uploads';

const FROZEN = join(import.meta.dirname, 'frozen');

const restore = (dump, target) =>
  execa`pg_restore --no-owner --no-privileges --single-transaction --dbname=${target} ${dump}`;

/** The app's own store and outbox, on a phone in memory that speaks to the real server. */
async function phoneOf(executive, server) {
  const clock = createFakeClock();
  const http = {
    baseUrl: server.url,
    adapter: axios.getAdapter('fetch'),
    appendFile: (form, bytes, name) =>
      form.append('file', new Blob([bytes]), name),
  };
  const app = appOn(createFakePhone({ clock, http }));
  await app.open();
  await app.signIn(executive);
  return { app, clock };
}

test.each([
  ['an empty database', emptyDatabase],
  ['another cluster', databaseInNewCluster],
])(
  'a backup restores into %s, and a phone sends again what it made since',
  async (_, openTarget) => {
    const [backup, target] = [await scratchFolder(), await openTarget()];
    const site = await install();
    const server = await site.start();
    const agency = await foundAgency(site, server);
    const statusOf = async params =>
      (await agency.admin.call('getCase', { params })).case.status;
    const isSubmitted = visited =>
      eventually(async () => (await statusOf(visited)) === 'submitted');
    const before = await largeVisit(agency);
    await keepSending([agency.executive], [before]).done;
    const visitedSince = await agency.addCase();
    const sealKey = await server.anonymous.call('evidenceKey');

    const dump = join(backup, 'doorproof.dump');
    await execa`pg_dump --format=custom --file=${dump} --dbname=${site.settings.DATABASE_URL}`;
    await execa`cp -R ${site.settings.MEDIA_DIR} ${backup}`;

    const createdSince = await agency.addCase();
    const { app, clock } = await phoneOf(agency.executive, server);
    for (const visited of [visitedSince, createdSince]) {
      await eventually(() => app.statusOf(visited));
      await app.submit(visited);
      await isSubmitted(visited);
    }
    await eventually(() => app.outbox.length === 0);
    await server.end('SIGKILL');

    await restore(dump, target);
    Object.assign(site.settings, {
      DATABASE_URL: target,
      MEDIA_DIR: join(backup, 'media'),
    });
    expect(await site.admin('after-restore')).toMatchObject({ exitCode: 0 });
    await site.start();
    expect(await statusOf(visitedSince)).toBe('assigned');
    // New work carries the change counter past the phone's cursor, which then looks plausible.
    await Promise.all(
      Array.from({ length: 10 }, () =>
        agency.addCase({ customerName: 'Ravi Das' }),
      ),
    );

    await clock.sleep(5 * MINUTE_MS);
    await isSubmitted(visitedSince);
    await expectIntact(site, agency.admin, [before, app.visitOf(visitedSince)]);
    expect(await server.anonymous.call('evidenceKey')).toEqual(sealKey);
    // The backup knows nothing of the newest case, so the phone goes on holding that visit.
    await eventually(() => app.visitOf(createdSince).fault);
    expect(app.visitOf(createdSince)).toMatchObject({
      stage: 'queued',
      fault: { status: 404 },
    });

    const enteredAgain = await agency.addCase();
    await clock.sleep(5 * MINUTE_MS);
    await isSubmitted(enteredAgain);
    await expectIntact(site, agency.admin, [app.visitOf(enteredAgain)]);
  },
);

test.each(await readdir(FROZEN))(
  'the database and files of version %s still open, and take new work',
  async version => {
    const sample = join(FROZEN, version);
    const facts = JSON.parse(
      await readFile(join(sample, 'facts.json'), 'utf8'),
    );
    const site = await install({ MEDIA_KEY: facts.mediaKey });
    await restore(join(sample, 'doorproof.dump'), site.settings.DATABASE_URL);
    await cp(join(sample, 'media'), site.settings.MEDIA_DIR, {
      recursive: true,
    });
    const { url, anonymous } = await site.start();

    async function signIn(email) {
      const { user, accessToken } = await anonymous.call('login', {
        body: { email, password: facts.password },
      });
      return { ...user, ...clientFor(url, () => accessToken) };
    }
    const [admin, executive] = [
      await signIn(facts.admin),
      await signIn(facts.executive),
    ];
    const visit = await buildVisit(
      await admin.call('createCase', { body: caseDetails(executive) }),
    );
    await keepSending([executive], [visit]).done;

    await executive.call('sendVerification', { body: facts.record });
    await expectIntact(site, admin, [facts, visit]);
    expect(String(await anonymous.call('evidenceKey'))).toBe(facts.sealKey);
  },
);
