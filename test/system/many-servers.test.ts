import { expect, test } from 'vitest';
import { freePort } from '../../dev/built-server';
import { eventually } from './support/eventually';
import { install } from './support/installation';
import { startObjectStore } from './support/object-store';
import { foundAgency } from './support/staff';
import { expectIntact, keepSending, largeVisit } from './support/uploads';

/** Both start together on an empty database, and so race to migrate it. */
async function twoServers(settings = {}) {
  const site = await install(settings);
  const servers = await Promise.all([
    site.start(),
    site.start({ PORT: await freePort() }),
  ]);
  return { site, servers, agency: await foundAgency(site, servers[0]) };
}

test("two servers take turns at a file's pieces in one bucket, and one is killed", async () => {
  const bucket = await startObjectStore();
  const { site, servers, agency } = await twoServers(bucket.settings);
  const visit = await largeVisit(agency);

  const { tally, done } = keepSending(servers.map(agency.executive.on), [
    visit,
  ]);
  await eventually(() => tally.pieces >= 6);
  await servers[1].end('SIGKILL');
  await done;

  servers.forEach(server => expect(server.log).toContain('sendAttachment'));
  await expectIntact(site, agency.admin, [visit]);
  for (const key of await bucket.keys()) {
    const stored = await bucket.read(key);
    expect(
      visit.contents.some(file => file.includes(stored.subarray(100, 132))),
    ).toBe(false);
    await bucket.remove(key);
  }
  expect(await site.admin('verify')).toMatchObject({
    exitCode: 1,
    stdout: expect.stringContaining(visit.record.caseId),
  });
});

test('two servers share the limits on guessing', async () => {
  const { servers, agency } = await twoServers();
  const body = { email: agency.executive.email, password: 'a guess' };
  const statuses = [];
  for (let turn = 0; turn < 12; turn++) {
    statuses.push(
      (await servers[turn % 2].anonymous.send('login', { body })).status,
    );
  }
  expect(statuses).toEqual([...Array(10).fill(401), 429, 429]);
});

test('each mail goes out once, including those that a killed server was sending', async () => {
  const { site, servers, agency } = await twoServers();
  const addresses = Array.from(
    { length: 12 },
    (_, index) => `new${index}@agency.test`,
  );

  site.smtp.stalling = true;
  for (const [index, address] of addresses.entries()) {
    await agency.invite(address, agency.admin.on(servers[index % 2]));
  }
  await eventually(() => site.smtp.stalled === 8);
  await Promise.all(servers.map(server => server.end('SIGKILL')));
  site.smtp.stalling = false;
  await Promise.all([site.start(), site.start({ PORT: await freePort() })]);

  for (const address of addresses) {
    await site.smtp.take(address, /invited/);
  }
  expect(site.smtp.inbox).toEqual([]);
});

test('several processes share a port and their metrics, and one that dies is replaced', async () => {
  const site = await install({
    PROCESSES: '2',
    METRICS_PORT: await freePort(),
  });
  const server = await site.start();
  const listeners = () =>
    [...server.log.matchAll(/"pid":(\d+).*"Listening"/g)].map(match =>
      Number(match[1]),
    );
  const metrics = () =>
    fetch(`http://127.0.0.1:${site.settings.METRICS_PORT}/metrics`).then(
      reply => reply.text(),
      () => '',
    );
  await eventually(metrics);

  await Promise.all(
    Array.from({ length: 20 }, () => server.anonymous.call('health')),
  );
  expect(await metrics()).toContain(
    'doorproof_request_duration_seconds_count{route="health",status="200"} 20',
  );

  process.kill(listeners()[0], 'SIGKILL');
  await eventually(() => listeners().length === 3);
  await server.anonymous.call('health');
  expect(await server.end('SIGTERM')).toBe(0);
  listeners().forEach(pid =>
    expect(() => process.kill(pid, 0)).toThrow('ESRCH'),
  );
});
