import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { startTestServer } from './support';

let server, agency, admin;
beforeAll(async () => {
  server = await startTestServer(() => ({
    appDownloadUrl: 'https://agency.test/app',
  }));
});
beforeEach(async () => {
  agency = await server.addAgency();
  admin = agency.admin;
});
afterAll(() => server.stop());

const invite = (email, role = 'executive') =>
  admin.send('inviteUser', { body: { name: 'Farah Ali', email, role } });
const change = (params, body, by = admin) =>
  by.send('updateUser', { params, body });

async function everyPage(route, list, query = {}) {
  const items = [];
  for (let page = { more: true }; page.more; items.push(...page[list])) {
    page = await admin.call(route, {
      query: { ...query, limit: 2, cursor: page.cursor },
    });
  }
  return items;
}

test('an invitation sends an executive to the app, and a supervisor to the desk', async () => {
  const { body } = await invite(' Field@Agency.test ');
  await invite('office@agency.test', 'supervisor');
  await server.runJobs();

  expect(body).toMatchObject({
    email: 'field@agency.test',
    active: true,
    hasPassword: false,
  });
  const textFor = to => server.mailbox.find(mail => mail.to === to).text;
  expect(textFor('field@agency.test')).toContain('https://agency.test/app');
  expect(textFor('field@agency.test')).not.toContain('/desk/');
  expect(textFor('office@agency.test')).toContain(`${server.url}/desk/`);
});

test('an address belongs to one user, whatever the organisation', async () => {
  const { executive } = await server.addAgency();
  const { status, body } = await invite(executive.email.toUpperCase());
  expect([status, body.error.fields]).toEqual([
    422,
    { email: 'This is already in use.' },
  ]);
});

test('users are listed by name, a page at a time, and can be searched and filtered', async () => {
  await agency.addUser('executive', { name: 'bela 100%', active: false });
  await agency.addUser('executive', { name: 'Imran Khan' });
  const names = async (query?) =>
    (await everyPage('listUsers', 'users', query)).map(user => user.name);

  expect(await names()).toEqual([
    'Anita Rao',
    'bela 100%',
    'Imran Khan',
    'Imran Khan',
    'Sunil Mehta',
  ]);
  expect(await names({ q: 'MEHTA' })).toEqual(['Sunil Mehta']);
  expect(await names({ q: admin.email })).toEqual(['Anita Rao']);
  expect(await names({ q: '%' })).toEqual(['bela 100%']);
  expect(await names({ role: 'executive', active: 'true' })).toEqual([
    'Imran Khan',
    'Imran Khan',
  ]);
  expect(
    (await admin.send('listUsers', { query: { cursor: 'stale' } })).status,
  ).toBe(400);
});

test('without a limit, the list holds the whole team', async () => {
  const team = await server.addAgency();
  await Promise.all(Array.from({ length: 60 }, () => team.addUser()));
  expect((await team.admin.call('listUsers')).users).toHaveLength(63);
});

test('the last active admin can be neither demoted nor deactivated', async () => {
  await agency.addUser('admin', { active: false });
  expect((await change(admin, { role: 'supervisor' })).body.error.code).toBe(
    'last_admin',
  );
  expect((await change(admin, { active: false })).body.error.code).toBe(
    'last_admin',
  );
  expect((await change(admin, { name: 'Anita R.' })).body).toMatchObject({
    name: 'Anita R.',
    role: 'admin',
  });
});

test('of two admins who remove each other at once, one remains', async () => {
  const other = await agency.addUser('admin');
  const replies = await Promise.all([
    change(other, { active: false }),
    change(admin, { active: false }, other),
  ]);
  expect(replies.filter(reply => reply.status === 200)).toHaveLength(1);
});

test('the activity log says who did what to whom, newest first', async () => {
  await server.anonymous.call('login', {
    body: { email: admin.email, password: admin.password },
  });
  const { body: farah } = await invite('farah@agency.test');
  for (const body of [
    { role: 'supervisor' },
    { active: false },
    { active: false },
    { active: true },
  ]) {
    await change(farah, body);
  }

  const parties = { actorName: 'Anita Rao', subjectName: 'Farah Ali' };
  expect(await everyPage('listActivity', 'activity')).toMatchObject([
    { ...parties, kind: 'reactivated' },
    { ...parties, kind: 'deactivated' },
    {
      ...parties,
      kind: 'role_changed',
      details: { from: 'executive', to: 'supervisor' },
    },
    { ...parties, kind: 'invited' },
    { kind: 'sign_in', details: { method: 'password', address: '127.0.0.1' } },
  ]);
});
