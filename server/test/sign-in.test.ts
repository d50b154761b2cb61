import { DAY_MS, MINUTE_MS } from '@doorproof/domain';
import { hash } from '@node-rs/argon2';
import { sql } from 'kysely';
import {
  afterAll,
  afterEach,
  beforeAll,
  describe,
  expect,
  test,
  vi,
} from 'vitest';
import { isRightPassword } from '../src/services/accounts/password-hashes';
import { countRequest } from '../src/services/accounts/rate-limits';
import { clientFor, startTestServer } from './support';

let server, agency;
beforeAll(async () => {
  server = await startTestServer(() => ({ trustProxy: 1 }));
  agency = await server.addAgency();
});
afterAll(() => server.stop());
afterEach(() => vi.useRealTimers());

const post = (route, body, from = '192.0.2.1') =>
  server.anonymous.send(route, { body, headers: { 'x-forwarded-for': from } });
const login = ({ email, password }, extra = {}, from?) =>
  post('login', { email, password, ...extra }, from);
const signIn = async (user, extra?) => (await login(user, extra)).body;
const refresh = ({ refreshToken }, extra = {}) =>
  post('refresh', { refreshToken, ...extra });
const holding = ({ accessToken }) => clientFor(server.url, () => accessToken);
const verify = ({ email }, code) => post('verifyCode', { email, code });
const otherThan = code => (code === '000000' ? '000001' : '000000');

async function mailedCode({ email }) {
  await post('requestCode', { email });
  await server.runJobs();
  return /\b\d{6}\b/.exec(
    server.mailbox.findLast(
      mail => mail.to === email && mail.subject.includes('code'),
    ).text,
  )[0];
}

/** Sends all at once, and counts the replies by status. */
async function burst(count, request) {
  const counts = {};
  const replies = await Promise.all(
    Array.from({ length: count }, (_, index) => request(index)),
  );
  replies.forEach(({ status }) => (counts[status] = (counts[status] ?? 0) + 1));
  return counts;
}

describe('a password', () => {
  test('signs in, whatever the case and outer spaces of the address', async () => {
    const user = await agency.addUser();
    const { body } = await login({
      ...user,
      email: ` ${user.email.toUpperCase()} `,
    });
    expect(body.user).toMatchObject({ id: user.id, hasPassword: true });
    expect(JSON.stringify(body)).not.toContain('argon2');
    expect(body.organisation.name).toBe('Northstar Checks');
  });

  test('that is wrong gets the same reply as an unknown address', async () => {
    const wrong = await login({ ...agency.executive, password: 'not it' });
    const unknown = await login({
      email: 'nobody@agency.test',
      password: 'not it',
    });
    expect(wrong.status).toBe(401);
    expect([unknown.status, unknown.body]).toEqual([401, wrong.body]);
  });

  test('or code must be right before a deactivated account says so', async () => {
    const user = await agency.addUser('executive', { active: false });
    const code = await mailedCode(user);
    expect((await login({ ...user, password: 'not it' })).status).toBe(401);
    expect((await verify(user, otherThan(code))).status).toBe(401);
    expect((await login(user)).status).toBe(403);
    expect((await verify(user, code)).status).toBe(403);
  });

  test('changes only with the current one, and signs the other devices out', async () => {
    const user = await agency.addUser();
    const [here, elsewhere] = [await signIn(user), await signIn(user)];
    const change = body => holding(here).send('setPassword', { body });
    const faultsOf = async body =>
      Object.keys((await change(body)).body.error.fields);
    const password = 'दस अक्षरों से लंबा';

    expect(await faultsOf({ password })).toEqual(['currentPassword']);
    expect(await faultsOf({ password, currentPassword: 'not it' })).toEqual([
      'currentPassword',
    ]);
    expect(
      await faultsOf({ password: '123456789', currentPassword: user.password }),
    ).toEqual(['password']);
    expect(
      (await change({ password, currentPassword: user.password })).status,
    ).toBe(204);

    expect((await refresh(elsewhere)).status).toBe(401);
    expect((await refresh(here)).status).toBe(200);
    expect((await login(user)).status).toBe(401);
    expect((await login({ ...user, password })).status).toBe(200);
    const stored = await server.db
      .selectFrom('users')
      .selectAll()
      .where('id', '=', user.id)
      .executeTakeFirst();
    expect(stored.passwordHash).toMatch(/^\$argon2id\$/);
  });

  test('that is replaced during a sign-in lets nobody in', async () => {
    const user = await agency.addUser();
    const change = await server.db.startTransaction().execute();
    await change
      .updateTable('users')
      .set({ passwordHash: await hash('another password') })
      .where('id', '=', user.id)
      .execute();
    const overtaken = login(user);
    const waiters = sql`
      select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
    await vi
      .waitUntil(async () => (await waiters.execute(server.db)).rows.length, {
        timeout: 10_000,
      })
      .finally(() => change.commit().execute());
    expect((await overtaken).status).toBe(401);
  });

  test('that was forgotten is replaced once, just after a sign-in by code', async () => {
    const user = await agency.addUser();
    const body = { password: 'a brand new password' };
    const fresh = holding((await verify(user, await mailedCode(user))).body);
    expect((await fresh.send('setPassword', { body })).status).toBe(204);
    expect((await fresh.send('setPassword', { body })).status).toBe(422);

    const earlier = (await verify(user, await mailedCode(user))).body;
    server.clock.advance(31 * MINUTE_MS);
    const later = holding((await refresh(earlier)).body);
    expect((await later.send('setPassword', { body })).status).toBe(422);
  });
});

describe('a one-time code', () => {
  test('works once, even when sent several times together', async () => {
    const user = await agency.addUser();
    const code = await mailedCode(user);
    expect(await burst(4, () => verify(user, code))).toEqual({
      200: 1,
      401: 3,
    });
  });

  test('survives four wrong tries and dies at the fifth', async () => {
    const user = await agency.addUser();
    for (const [wrongTries, status] of [
      [4, 200],
      [5, 401],
    ]) {
      const code = await mailedCode(user);
      await burst(wrongTries, () => verify(user, otherThan(code)));
      expect((await verify(user, code)).status).toBe(status);
    }
  });

  test('expires after ten minutes', async () => {
    const user = await agency.addUser();
    const code = await mailedCode(user);
    server.clock.advance(10 * MINUTE_MS + 1);
    expect((await verify(user, code)).status).toBe(401);
  });

  test('is asked for with the same reply for an unknown address, which gets no mail', async () => {
    const known = await post('requestCode', { email: agency.admin.email });
    const unknown = await post('requestCode', { email: 'nobody@agency.test' });
    await server.runJobs();
    expect([unknown.status, unknown.body]).toEqual([202, known.body]);
    expect(server.mailbox.map(mail => mail.to)).not.toContain(
      'nobody@agency.test',
    );
  });

  test('is stored neither in the job queue nor in its table', async () => {
    const user = await agency.addUser();
    await post('requestCode', { email: user.email });
    const queued =
      await sql`select payload from graphile_worker._private_jobs`.execute(
        server.db,
      );
    expect(queued.rows).toEqual([{ payload: { userId: user.id } }]);
    const code = await mailedCode(user);
    const stored = await server.db
      .selectFrom('signInCodes')
      .select('codeHash')
      .execute();
    expect(JSON.stringify(stored)).not.toContain(code);
  });

  test.each([
    [
      'the next day',
      () => vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + DAY_MS }),
    ],
    [
      'a fresh invitation',
      ({ id }) => agency.admin.call('inviteAgain', { params: { id } }),
    ],
  ])(
    'is closed by twenty wrong ones until %s, while the password works',
    async (_, reopen) => {
      const user = await agency.addUser();
      expect(await burst(20, () => verify(user, '123456'))).toEqual({
        401: 20,
      });
      expect((await verify(user, await mailedCode(user))).body.error.code).toBe(
        'codes_closed',
      );
      expect((await login(user)).status).toBe(200);
      await reopen(user);
      expect((await verify(user, await mailedCode(user))).status).toBe(200);
    },
  );
});

describe('tokens', () => {
  test('an access token lasts 15 minutes, and a refresh token is none', async () => {
    const held = await signIn(agency.admin);
    const statusWith = async accessToken =>
      (await holding({ accessToken }).send('listUsers')).status;
    expect(await statusWith(held.accessToken)).toBe(200);
    expect(await statusWith(held.refreshToken)).toBe(401);
    expect(await statusWith(held.accessToken.slice(0, -4))).toBe(401);
    expect((await refresh({ refreshToken: held.accessToken })).status).toBe(
      401,
    );
    server.clock.advance(15 * MINUTE_MS);
    expect(await statusWith(held.accessToken)).toBe(401);
  });

  test('a refresh whose reply was lost can be repeated a week later', async () => {
    const first = await signIn(await agency.addUser());
    const lost = (await refresh(first)).body;
    server.clock.advance(7 * DAY_MS);
    const second = (await refresh(first)).body;
    const third = await refresh(second);
    expect(third.status).toBe(200);
    expect((await refresh(first)).status).toBe(401);
    expect((await refresh(lost)).status).toBe(401);
    expect((await refresh(third.body)).status).toBe(200);
  });

  test('a spent refresh token that turns up later ends the whole sign-in', async () => {
    const stolen = await signIn(await agency.addUser());
    const latest = (await refresh((await refresh(stolen)).body)).body;
    server.clock.advance(2 * MINUTE_MS);
    expect((await refresh(stolen)).status).toBe(401);
    expect((await refresh(latest)).status).toBe(401);
  });

  test('a refresh token that is newer than a restored database still works', async () => {
    const user = await agency.addUser();
    const first = await signIn(user);
    const backedUp = await server.db
      .selectFrom('signIns')
      .selectAll()
      .where('userId', '=', user.id)
      .executeTakeFirst();
    const latest = (await refresh((await refresh(first)).body)).body;
    await server.db
      .updateTable('signIns')
      .set(backedUp)
      .where('id', '=', backedUp.id)
      .execute();
    expect((await refresh(latest)).status).toBe(200);
  });

  test('signing out ends that sign-in only, and may be repeated', async () => {
    const user = await agency.addUser();
    const [phone, desk] = [await signIn(user), await signIn(user)];
    expect(await burst(2, () => post('logout', phone))).toEqual({ 204: 2 });
    expect((await refresh(phone)).status).toBe(401);
    expect((await refresh(desk)).status).toBe(200);
  });

  test('a new role or a deactivation takes effect on the next call', async () => {
    const user = await agency.addUser('supervisor');
    const change = body =>
      agency.admin.call('updateUser', { params: user, body });
    const before = await signIn(user);
    await holding(before).call('listUsers');

    await change({ role: 'admin' });
    expect((await holding(before).send('listUsers')).status).toBe(401);
    const after = (await refresh(before)).body;
    await holding(after).call('listActivity');

    await change({ active: false });
    expect((await holding(after).send('listUsers')).body.error.code).toBe(
      'deactivated',
    );
    expect((await refresh(after)).status).toBe(403);

    await change({ active: true });
    expect((await refresh(after)).status).toBe(401);
    expect((await login(user)).status).toBe(200);
  });

  test('a rooted device is logged once, at the sign-in or renewal that first says so', async () => {
    const { admin, executive } = await server.addAgency();
    await signIn(executive, { deviceId: 'first', deviceRooted: true });
    const clean = await signIn(executive, { deviceId: 'second' });
    const rooted = { deviceId: 'second', deviceRooted: true };
    await refresh((await refresh(clean, rooted)).body, rooted);
    const { activity } = await admin.call('listActivity', {
      query: { kind: 'rooted_device' },
    });
    expect(activity.map(entry => entry.details.deviceId)).toEqual([
      'second',
      'first',
    ]);
  });
});

describe('guessing', () => {
  const guess = (user, from, extra?) =>
    login({ ...user, password: 'a guess' }, extra, from);

  test('stops after ten tries from one network, and the owner still gets in', async () => {
    const user = await agency.addUser();
    await login(user, { deviceId: 'own phone' });
    const counts = await burst(14, index =>
      guess(user, `2001:db8::${index}`, { deviceId: `made up ${index}` }),
    );
    expect(counts).toEqual({ 401: 10, 429: 4 });

    const rightButLate = await login(user, {}, '2001:db8::99');
    expect(Number(rightButLate.headers.get('retry-after'))).toBeGreaterThan(
      800,
    );
    expect(
      (await login(user, { deviceId: 'own phone' }, '2001:db8::99')).status,
    ).toBe(200);
    expect((await login(user, {}, '2001:db8:1::1')).status).toBe(200);
  });

  test("with the id of the owner's phone does not shut it out where it usually is", async () => {
    const user = await agency.addUser();
    const device = { deviceId: 'own phone' };
    await login(user, device);
    expect(
      await burst(12, index => guess(user, `198.51.100.${index}`, device)),
    ).toEqual({ 401: 10, 429: 2 });
    expect((await login(user, device)).status).toBe(200);
  });

  test('from many networks stops at 100, except where the owner has signed in before', async () => {
    const user = await agency.addUser();
    await login(user, { deviceId: 'own phone' }, '192.0.2.7');
    expect(
      await burst(103, index => guess(user, `198.51.100.${index}`)),
    ).toEqual({ 401: 100, 429: 3 });
    expect((await login(user, {}, '192.0.2.7')).status).toBe(200);
    expect(
      (await login(user, { deviceId: 'own phone' }, '192.0.2.8')).status,
    ).toBe(200);
  });

  test('at many accounts from one network stops at 500', async () => {
    const counts = await burst(502, index =>
      post(
        'verifyCode',
        { email: `${index}@agency.test`, code: '123456' },
        '203.0.113.5',
      ),
    );
    expect(counts).toEqual({ 401: 500, 429: 2 });
  });

  test('limits let 200 people behind one address sign in together', async () => {
    const staff = await Promise.all(
      Array.from({ length: 200 }, () => agency.addUser()),
    );
    expect(
      await burst(200, index => login(staff[index], {}, '203.0.113.9')),
    ).toEqual({ 200: 200 });
  });

  test('limits count no right password, however many arrive together', async () => {
    const user = await agency.addUser();
    expect(await burst(30, () => login(user))).toEqual({ 200: 30 });
  });

  test('that one limit refuses is not counted against another', async () => {
    const user = await agency.addUser();
    const from = '203.0.113.77';
    const guessCode = () =>
      post('verifyCode', { ...user, code: '123456' }, from);
    expect(await burst(510, guessCode)).toEqual({ 401: 20, 429: 490 });
    expect((await login(user, {}, from)).status).toBe(200);
  });

  test('in a flood is turned away once 400 passwords are waiting', async () => {
    const cheapHash = await hash('the password', {
      memoryCost: 8,
      timeCost: 1,
    });
    const results = await Promise.allSettled(
      Array.from({ length: 403 }, () => isRightPassword('a guess', cheapHash)),
    );
    expect(results.slice(-2)).toMatchObject([
      { value: false },
      { reason: { status: 503 } },
    ]);
  });

  test("limits keep a stranger from flooding someone's inbox with codes", async () => {
    const { email } = await agency.addUser();
    expect(
      await burst(12, () => post('requestCode', { email }, '203.0.113.6')),
    ).toEqual({ 202: 10, 429: 2 });
    expect((await post('requestCode', { email })).status).toBe(202);
  });
});

test('an account past 12,000 requests waits out the minute, and nobody else does', async () => {
  const user = await agency.addUser();
  vi.useFakeTimers({ toFake: ['Date'] });
  for (let made = 1; made < 12_000; made++) {
    await countRequest(user.id);
  }
  expect((await user.send('pullCases')).status).toBe(200);

  const { status, headers, body } = await user.send('pullCases');
  expect([status, body.error?.code]).toEqual([429, 'too_many_requests']);
  expect(headers.get('retry-after')).toBe('60');
  expect((await agency.executive.send('pullCases')).status).toBe(200);

  vi.setSystemTime(Date.now() + MINUTE_MS);
  expect((await user.send('pullCases')).status).toBe(200);
});
