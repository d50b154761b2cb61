import { DAY_MS, HOUR_MS, MINUTE_MS, Refusal } from '@doorproof/domain';
import { describe, expect, test } from 'vitest';
import { selectShownCases, settingsChanged } from '../../src/redux';
import { routeQuery, serverApi } from '../../src/redux/queries/server-api';
import { runtimeOf } from '../../src/services';
import { createFakePhone, settle } from '../fakes';
import { signedInExecutive } from './support/agency';
import { portal } from './support/links';

describe('tokens', () => {
  test('calls that find the token expired share one renewal', async () => {
    const { app, api, door, requestsTo } = await signedInExecutive();
    api.expireAccessTokens();

    const replies = await Promise.all(
      [1, 2, 3].map(() =>
        app.runtime.api.call('getCase', { params: { id: door.id } }),
      ),
    );

    expect(replies.map(reply => reply.data?.case.id)).toEqual(
      Array(3).fill(door.id),
    );
    expect(requestsTo('refresh')).toHaveLength(1);
  });

  test('only the API itself can refuse a renewal', async () => {
    const { app, api, link } = await signedInExecutive();
    api.expireAccessTokens();
    link.carry = config =>
      (config.url === '/auth/refresh' ? portal(401) : api.http.adapter)(config);
    await app.field.outbox.refresh();
    link.carry = api.http.adapter;
    api.refuseNext('refresh', new Refusal('unavailable'));
    await app.field.outbox.refresh();
    expect(app.state.session.user).not.toBeNull();

    api.refuseNext('refresh', new Refusal('unauthenticated'));
    await app.field.outbox.refresh();
    expect(app.state.session).toMatchObject({
      user: null,
      endedBecause: 'expired',
    });
  });

  test("a visit never goes under the next user's token", async () => {
    const { app, api, door, link, requestsTo } = await signedInExecutive();
    await app.fill(door);
    let release;
    link.carry = async config => {
      link.carry = api.http.adapter;
      await new Promise(resolve => (release = resolve));
      return api.http.adapter(config);
    };
    await app.submit(door);
    api.expireAccessTokens();
    await app.runtime.session.signOut();
    await app.signIn(api.addUser());

    release();
    await settle();

    expect(requestsTo('sendVerification')).toHaveLength(1);
    expect(api.caseFile(door).verifications).toEqual([]);
    expect(app.state.session.user).not.toBeNull();
  });

  test('tokens that outlive an uninstall are dropped', async () => {
    const { app, phone } = await signedInExecutive();
    phone.storage.preferences.clear();
    phone.storage.store.clear();
    phone.storage.storeKey = null;

    await app.restart();

    expect(app.state).toMatchObject({
      startup: { phase: 'ready' },
      session: { user: null },
    });
    expect(phone.storage.keystore.has('sign-in')).toBe(false);
  });
});

describe('seven days offline', () => {
  async function offlineFor(ms: number) {
    const world = await signedInExecutive();
    world.phone.online.set(false);
    await world.app.submit(world.door);
    await world.clock.sleep(ms);
    return world;
  }

  test('the sign-in lasts them, ends on the eighth, and loses no visit', async () => {
    const { app, clock, phone, door, executive } = await offlineFor(
      7 * DAY_MS - HOUR_MS,
    );
    await app.restart();
    expect(app.statusOf(door)).toBe('pending_sync');

    await clock.sleep(2 * HOUR_MS);
    expect(app.state.session.endedBecause).toBe('offline_too_long');

    phone.online.set(true);
    await app.signIn(executive);
    expect(app.statusOf(door)).toBe('submitted');
  });

  test('they count from the last time that the server took the token', async () => {
    const { app, clock, phone } = await offlineFor(6 * DAY_MS);
    phone.online.set(true);
    await settle();
    phone.online.set(false);
    await clock.sleep(6 * DAY_MS);
    expect(app.state.session.user).not.toBeNull();
  });

  test.each(['open', 'closed'])(
    'winding the clock back while the app is %s does not extend them',
    async state => {
      const { app, clock, phone } = await offlineFor(6 * DAY_MS);
      if (state === 'closed') {
        phone.restart();
      }
      phone.clockOffsetMs = -5 * DAY_MS;
      await clock.sleep(2 * DAY_MS);
      await app.open();
      await clock.advance(MINUTE_MS);
      expect(app.state.session.endedBecause).toBe('offline_too_long');
    },
  );
});

test('why a sign-in ended is still said after a restart, until the next one', async () => {
  const { app, phone, executive } = await signedInExecutive();
  executive.active = false;
  await phone.backgroundTurn();

  await app.restart();
  expect(app.state.session.endedBecause).toBe('deactivated');

  executive.active = true;
  await app.signIn(executive);
  await app.restart();
  expect(app.state.session.endedBecause).toBeNull();
});

test('a sign-in by code asks for a password, until one is set', async () => {
  const {
    app,
    api,
    executive: { email },
  } = await signedInExecutive();
  const { session } = app.runtime;
  await session.signOut();
  await session.requestCode({ email });
  await session.signInWithCode({ email, code: api.codeFor(email) });
  expect(app.state.session.passwordPrompt).toBe(true);

  await session.setPassword({ password: 'a brand new password' });
  expect(app.state.session.passwordPrompt).toBe(false);
});

test('a rooted phone warns its user and tells the server', async () => {
  const { app, phone, executive, requestsTo } = await signedInExecutive();
  phone.rooted = true;
  await app.restart();
  await app.signIn(executive);
  expect(app.state.session.rootedWarning).toBe(true);
  expect(requestsTo('login').at(-1).body.deviceRooted).toBe(true);
});

test('a promoted executive sends the visit in hand, and pulls no history', async () => {
  const { app, api, door, phone, executive, clock } = await signedInExecutive();
  phone.online.set(false);
  await app.submit(door);
  executive.role = 'supervisor';
  api.override('pullCases', () => expect.unreachable());

  phone.online.set(true);
  await clock.advance(2 * MINUTE_MS);

  expect(api.caseFile(door).case.status).toBe('submitted');
  expect(selectShownCases(app.state)).toEqual([]);
  expect(app.state.syncStatus.pullFailure).toBeNull();
  expect(api.requests.filter(({ name }) => name === 'pullCases')).toHaveLength(
    2,
  );
});

describe('the desk', () => {
  const { getCase } = serverApi.injectEndpoints({
    endpoints: build => ({ getCase: routeQuery(build, 'getCase') }),
  }).endpoints;

  async function signedInDesk() {
    const { api, clock, door } = await signedInExecutive();
    const browser = createFakePhone({ clock, http: api.http });
    async function openTab() {
      const tab = runtimeOf({ ...browser.platform, field: undefined });
      await tab.startup.open();
      return tab;
    }
    const desk = await openTab();
    const { email, password } = api.supervisor;
    await desk.session.signIn({ email, password });
    return {
      api,
      browser,
      desk,
      openTab,
      request: { params: { id: door.id } },
      door,
    };
  }

  test('stores settings and the sign-in, and no customer data', async () => {
    const { browser, desk, openTab, request, door } = await signedInDesk();
    await desk.store.dispatch(getCase.initiate(request));
    desk.store.dispatch(settingsChanged({ theme: 'light' }));
    await settle();

    const { keystore, preferences, store } = browser.storage;
    expect([...keystore, ...preferences, ...store].join()).not.toContain(
      door.customerName,
    );
    expect((await openTab()).store.getState()).toMatchObject({
      settings: { theme: 'light' },
      session: { user: { role: 'supervisor' } },
    });
  });

  test('forgets what it has read at sign-out', async () => {
    const { desk, request, door } = await signedInDesk();
    await desk.store.dispatch(getCase.initiate(request));
    expect(JSON.stringify(desk.store.getState())).toContain(door.customerName);
    await desk.session.signOut();
    expect(JSON.stringify(desk.store.getState())).not.toContain(
      door.customerName,
    );
  });

  test('takes up the tokens that another tab has rotated', async () => {
    const { api, desk, openTab, request } = await signedInDesk();
    const other = await openTab();
    for (const tab of [desk, desk, other]) {
      api.expireAccessTokens();
      expect((await tab.api.call('getCase', request)).error).toBeUndefined();
    }
  });
});
