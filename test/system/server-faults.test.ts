import { readdir, rename, symlink } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { sendFiles } from '../../server/test/support';
import { linkTo } from './support/database-link';
import { eventually } from './support/eventually';
import { install, scratchFolder } from './support/installation';
import { foundAgency } from './support/staff';
import { expectIntact, keepSending, largeVisit } from './support/uploads';

const largeVisits = (agency, length) =>
  Promise.all(Array.from({ length }, () => largeVisit(agency)));

test('a server killed three times under uploads loses nothing that it acknowledged', async () => {
  const site = await install();
  let server = await site.start();
  const agency = await foundAgency(site, server);
  const visits = await largeVisits(agency, 12);

  const { tally, done } = keepSending([agency.executive], visits);
  for (const pieces of [20, 70, 120]) {
    await eventually(() => tally.pieces >= pieces);
    await server.end('SIGKILL');
    server = await site.start();
  }
  await done;

  expect(tally.unanswered).toBeGreaterThan(0);
  await expectIntact(site, agency.admin, visits);
});

test('with its database connections cut it answers 503, and then recovers by itself', async () => {
  const site = await install();
  const link = await linkTo(site.settings.DATABASE_URL);
  const server = await site.start({ DATABASE_URL: link.url });
  const agency = await foundAgency(site, server);
  const { email, password } = agency.executive;
  const visits = await largeVisits(agency, 12);

  const { tally, done } = keepSending([agency.executive], visits);
  for (const pieces of [20, 70, 120]) {
    await eventually(() => tally.pieces >= pieces);
    link.cut();
    expect((await server.anonymous.send('health')).status).toBe(503);
    expect(
      (await server.anonymous.send('login', { body: { email, password } }))
        .status,
    ).toBe(503);
    link.mend();
  }
  await done;

  expect(tally).toMatchObject({ unanswered: 0 });
  expect(tally.unavailable).toBeGreaterThan(0);
  await expectIntact(site, agency.admin, visits);
  await agency.invite('after@agency.test');
  await site.smtp.take('after@agency.test', /invited/);
});

test('with its database silent it answers 503, and then recovers by itself', async () => {
  const site = await install({ DATABASE_TIMEOUT_S: '2' });
  const link = await linkTo(site.settings.DATABASE_URL);
  const server = await site.start({ DATABASE_URL: link.url });
  const agency = await foundAgency(site, server);
  const visits = await largeVisits(agency, 6);

  const { tally, done } = keepSending([agency.executive], visits);
  await eventually(() => tally.pieces >= 20);
  link.silence();
  expect((await server.anonymous.send('health')).status).toBe(503);
  await eventually(() => tally.unavailable > 0);
  link.mend();
  await done;

  await expectIntact(site, agency.admin, visits);
  await agency.invite('after@agency.test');
  await site.smtp.take('after@agency.test', /invited/);
});

test('while the media disk is gone uploads get 503, and go on when it is back', async () => {
  const disk = await scratchFolder();
  const site = await install();
  await symlink(disk, site.settings.MEDIA_DIR);
  const agency = await foundAgency(site, await site.start());
  const visits = await largeVisits(agency, 8);

  const { tally, done } = keepSending([agency.executive], visits);
  await eventually(() => tally.pieces >= 20);
  await rename(disk, `${disk}-away`);
  await eventually(() => tally.unavailable > 16);
  await rename(`${disk}-away`, disk);
  await done;

  await expectIntact(site, agency.admin, visits);
});

test('a write that the disk takes only in part gets 503, and leaves no file behind', async () => {
  const site = await install();
  // As a full disk does, this limit on a file's size cuts a write short.
  const cramped = await site.start({}, [
    'sh',
    '-c',
    'ulimit -f 1 && exec "$@"',
    'sh',
  ]);
  const agency = await foundAgency(site, cramped);
  const visit = await largeVisit(agency);
  await agency.executive.call('sendVerification', { body: visit.record });

  await expect(sendFiles(agency.executive, visit)).rejects.toThrow('503');
  const entries = await readdir(site.settings.MEDIA_DIR, {
    recursive: true,
    withFileTypes: true,
  });
  expect(entries.filter(entry => entry.isFile())).toEqual([]);

  await cramped.end('SIGTERM');
  await site.start();
  await sendFiles(agency.executive, visit);
  await expectIntact(site, agency.admin, [visit]);
});

test('mail that was asked for while SMTP was down goes out when it is back', async () => {
  const site = await install();
  const server = await site.start();
  const agency = await foundAgency(site, server);
  const { email } = agency.executive;

  await site.smtp.down();
  await agency.invite('late@agency.test');
  await server.anonymous.call('requestCode', { body: { email } });
  await eventually(
    () => /mailCode/.test(server.log) && /mailInvitation/.test(server.log),
  );
  await site.smtp.up();

  await site.smtp.take('late@agency.test', /invited/);
  const [code] = /\d{6}/.exec((await site.smtp.take(email, /code/)).text);
  expect(
    (await server.anonymous.send('verifyCode', { body: { email, code } }))
      .status,
  ).toBe(200);
});
