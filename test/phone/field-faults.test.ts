import { DAY_MS, MB, MINUTE_MS, Refusal, SECOND_MS } from '@doorproof/domain';
import { describe, expect, test } from 'vitest';
import {
  selectLocationBlocker,
  selectSaveState,
  selectShownCases,
  selectStartup,
  selectSyncStatus,
  selectUnsentCount,
  selectUser,
} from '../../src/redux';
import { DOOR, samplePdf } from '../fake-api';
import { settle } from '../fakes';
import { signedInExecutive } from './support/agency';
import { pieceIn, portal, slowLink } from './support/links';

describe('when the app is killed', () => {
  test('the words just typed are there at the next start, on the same step', async () => {
    const { app, door, clock } = await signedInExecutive();
    const id = await app.start(door);
    app.field.drafts.goTo(id, 'outcome');
    app.field.drafts.edit(id, { remarks: 'Met the landlord' });
    await clock.advance(SECOND_MS);

    await app.restart();

    expect(app.draftOf(door)).toMatchObject({
      step: 'outcome',
      record: { remarks: 'Met the landlord' },
    });
  });

  test.each([1, 2, 3])(
    'at write %i of a new photo, the earlier photos are whole and nothing is left over',
    async fatal => {
      const { app, door, phone } = await signedInExecutive();
      const id = await app.fill(door);
      let writes = 0;
      phone.storage.beforeWrite = () => ++writes === fatal && phone.restart();

      void app.field.attachments.takePhoto(id, phone.camera);
      await settle();
      await app.open();

      const photos = app.draftOf(door).record.attachments;
      expect(photos).toHaveLength(2);
      for (const photo of photos) {
        expect(await app.field.files.read(photo)).toHaveLength(photo.sizeBytes);
      }
      expect(phone.storage.folder.size).toBe(2);
      expect(phone.storage.loose.size).toBe(0);
    },
  );

  test.each([
    ['before', 'draft'],
    ['after', 'queued'],
  ])(
    'just %s the write of Submit, there is one %s visit',
    async (when, stage) => {
      const { app, door, phone } = await signedInExecutive();
      const id = await app.fill(door);
      phone.online.set(false);
      phone.storage.beforeWrite = () => {
        phone.storage.beforeWrite = () => {};
        return when === 'before'
          ? phone.restart()
          : queueMicrotask(phone.restart);
      };

      void app.field.drafts.submit(id);
      await settle();
      await app.open();

      expect(Object.values(app.state.visits.byId)).toMatchObject([{ stage }]);
    },
  );

  test('with a file at 60%, the upload goes on from there', async () => {
    const { app, api, door, phone, link, requestsTo } =
      await signedInExecutive();
    const id = await app.fill(door);
    phone.picks.file = () => samplePdf(10 * MB);
    await app.field.attachments.pickDocument(id, 'files', 'id_proof');
    link.carry = config => {
      if (pieceIn(config) && config.data.get('offset') === String(6 * MB)) {
        phone.restart();
        return new Promise(() => {});
      }
      return api.http.adapter(config);
    };
    await app.submit(door);
    api.requests.length = 0;
    link.carry = api.http.adapter;

    await app.open();

    const offsets = requestsTo('sendAttachment').map(
      ({ form }) => form.offset / MB,
    );
    expect(offsets).toEqual([6, 8]);
    expect(app.statusOf(door)).toBe('submitted');
    expect(app.outbox).toEqual([]);
    expect(phone.storage.largestRead).toBeLessThan(MB);
  });
});

describe('on a bad network', () => {
  test('a visit whose every reply is lost once is stored once', async () => {
    const { app, api, door, link, clock } = await signedInExecutive();
    const seen = new Set();
    link.carry = async config => {
      const reply = await api.http.adapter(config);
      const request = pieceIn(config) ? config.data.get('id') : config.url;
      if (!seen.has(request)) {
        seen.add(request);
        throw new Error('Network Error');
      }
      return reply;
    };

    await app.submit(door);
    await clock.advance(10 * MINUTE_MS);

    const { verifications, events } = api.caseFile(door);
    expect(verifications).toMatchObject([{ state: 'accepted' }]);
    expect(events.filter(event => event.action === 'submit')).toHaveLength(1);
    expect(app.outbox).toEqual([]);
  });

  test.each([
    [200, undefined],
    [302, undefined],
    [401, undefined],
    [403, undefined],
    [409, undefined],
    [200, '{"status":"ok"}'],
    [403, '{"error":"Log in first"}'],
  ])(
    "a portal's %i with %s sends, deletes and signs out nothing",
    async (status, page) => {
      const { app, api, door, link, phone, clock } = await signedInExecutive();
      link.carry = portal(status, page);

      await app.submit(door);
      await clock.advance(5 * MINUTE_MS);

      expect(selectUser(app.state)).not.toBeNull();
      expect(app.statusOf(door)).toBe('pending_sync');
      expect(app.outbox).toMatchObject([{ state: 'waiting', sentBytes: 0 }]);
      expect(phone.storage.folder.size).toBe(2);

      link.carry = api.http.adapter;
      await clock.advance(MINUTE_MS);
      expect(app.statusOf(door)).toBe('submitted');
    },
  );

  test('at 50 kbit/s with a drop each minute, a 15 MB document arrives with little sent twice', async ({
    annotate,
  }) => {
    const { app, api, door, link, phone, clock } = await signedInExecutive();
    const id = await app.fill(door);
    phone.picks.file = () => samplePdf(15 * MB);
    await app.field.attachments.pickDocument(id, 'files', 'id_proof');
    const { carry, tally } = slowLink(clock, api.http.adapter);
    link.carry = carry;

    await app.submit(door);
    const [{ totalBytes }] = app.outbox;
    let minutes = 0;
    for (; app.outbox.length > 0 && minutes < 240; minutes++) {
      await clock.advance(MINUTE_MS);
    }

    const twice = tally.fileBytes / totalBytes - 1;
    await annotate(JSON.stringify({ minutes, twice, ...tally }));
    expect(api.caseFile(door).case.status).toBe('submitted');
    expect(tally.drops).toBeGreaterThan(30);
    expect(twice).toBeLessThan(0.15);
    expect(tally.longestMs).toBeLessThan(20 * SECOND_MS);
  });

  test('when the signal returns a minute into a 15-minute backoff, the visit goes at once', async () => {
    const { app, api, door, phone, clock } = await signedInExecutive();
    await app.fill(door);
    api.switches.offline = true;
    await app.submit(door);
    await clock.advance((0.5 + 1 + 2 + 4 + 8 + 1) * MINUTE_MS);
    expect(app.outbox[0].nextTryAt).toBe(clock.now() + 14 * MINUTE_MS);

    phone.online.set(false);
    api.switches.offline = false;
    phone.online.set(true);
    await settle();

    expect(app.statusOf(door)).toBe('submitted');
  });
});

describe('when a visit fails', () => {
  test("a file that can't be read holds up no other visit, and can be replaced", async () => {
    const { app, api, cases, door, phone } = await signedInExecutive(10);
    phone.online.set(false);
    for (const visited of cases) {
      await app.submit(visited);
    }
    const { id, record } = app.visitOf(door);
    phone.storage.folder.get(record.attachments[0].storedAs)[100] ^= 1;

    phone.online.set(true);
    await settle();

    expect(cases.slice(1).map(app.statusOf)).toEqual(
      Array(9).fill('submitted'),
    );
    expect(app.outbox).toMatchObject([
      {
        state: 'failed',
        remedy: 'correct',
        visit: { fault: { kind: 'unreadable_file' } },
      },
    ]);

    await app.field.drafts.correct(id);
    expect(app.draftOf(door).step).toBe('photos');
    await app.field.attachments.takePhoto(id, phone.camera);
    await app.submit(door);

    const states = api.caseFile(door).verifications.map(({ state }) => state);
    expect(states).toEqual(['superseded', 'accepted']);
    expect(phone.storage.folder.size).toBe(20);
  });

  test.each(['retry', 'correct'])(
    "a 422 shows the server's message and waits for the executive to %s",
    async remedy => {
      const { app, api, door, clock } = await signedInExecutive();
      api.refuseNext('sendVerification', new Refusal('validation'));
      await app.submit(door);
      await clock.advance(20 * MINUTE_MS);

      const { id, fault } = app.visitOf(door);
      expect(fault).toMatchObject({ message: 'Some details need correcting.' });
      expect(selectUnsentCount(app.state)).toBe(1);

      if (remedy === 'retry') {
        await app.field.outbox.retry(id);
      } else {
        await app.field.drafts.correct(id);
        await app.submit(door);
      }
      expect(api.caseFile(door).case.status).toBe('submitted');
    },
  );
});

describe('when the sign-in ends', () => {
  test('a colleague sees nothing of the unsent visits, which go when their owner is back', async () => {
    const { app, api, cases, phone, executive, requestsTo } =
      await signedInExecutive(2);
    phone.online.set(false);
    await app.submit(cases[0]);
    await app.submit(cases[1]);
    await app.runtime.session.signOut();
    phone.online.set(true);

    await app.signIn(api.addUser());
    await app.restart();
    expect(app.outbox).toEqual([]);
    expect(selectShownCases(app.state)).toEqual([]);
    expect(requestsTo('sendVerification')).toEqual([]);

    await app.runtime.session.signOut();
    await app.signIn(executive);
    expect(cases.map(app.statusOf)).toEqual(['submitted', 'submitted']);
  });

  test("a deactivated executive's visit goes once they are reactivated", async () => {
    const { app, api, door, executive } = await signedInExecutive();
    await app.fill(door);
    executive.active = false;
    await app.submit(door);
    expect(app.state.session).toMatchObject({
      user: null,
      endedBecause: 'deactivated',
    });

    executive.active = true;
    await app.signIn(executive);

    expect(api.caseFile(door).case.status).toBe('submitted');
  });
});

describe('location', () => {
  test('the last known position, from the previous address, is never used', async () => {
    const { app, door, phone, clock } = await signedInExecutive();
    const fixedAt = clock.now() - 20 * MINUTE_MS;
    phone.gps.cached = {
      lat: 31,
      lon: 77,
      accuracyM: 3,
      mocked: false,
      fixedAt,
    };

    await app.fill(door);

    expect(app.draftOf(door).record).toMatchObject({
      gpsLat: DOOR.lat,
      attachments: [{ lat: DOOR.lat }, { lat: DOOR.lat }],
    });
  });

  test('nor is a fix from before the phone slept, though its uptime stood still', async () => {
    const { app, cases, phone } = await signedInExecutive(2);
    await app.submit(cases[0]);
    phone.clockOffsetMs = 20 * MINUTE_MS;
    phone.gps.accuracyM = null;

    await app.fill(cases[1]);

    expect(phone.camera.stamps.at(-1)).toContain('No GPS fix');
  });

  test.each([
    ['switched_off', 'location_switch'],
    ['approximate', 'app'],
    ['denied', 'app'],
  ])(
    '%s is named, opens the %s settings and uses up no tries',
    async (blocker, page) => {
      const { app, door, phone, clock } = await signedInExecutive();
      phone.gps.switchedOn = blocker !== 'switched_off';
      phone.gps.accuracyM = 2_000;
      phone.permissions.location = phone.gps.switchedOn ? blocker : 'granted';
      app.field.capture.begin(await app.start(door));
      await clock.advance(2 * MINUTE_MS);

      expect(selectLocationBlocker(app.state)).toBe(blocker);
      expect(app.draftOf(door).record.failedCaptures).toBe(0);
      await app.field.position.openSettings();
      expect(phone.handed.settings).toEqual([page]);

      phone.foreground.set(false);
      Object.assign(phone.gps, { switchedOn: true, accuracyM: 8 });
      phone.permissions.location = 'granted';
      phone.foreground.set(true);
      await clock.advance(SECOND_MS);
      expect(selectLocationBlocker(app.state)).toBeNull();
      expect(app.draftOf(door).record.gpsAccuracyM).toBe(8);
    },
  );
});

describe('storage', () => {
  test('low space is warned of before a visit starts', async () => {
    const { app, phone, clock } = await signedInExecutive();
    expect(selectSyncStatus(app.state).lowSpace).toBe(false);
    phone.storage.freeBytes = 40 * MB;
    await clock.advance(MINUTE_MS);
    expect(selectSyncStatus(app.state).lowSpace).toBe(true);
  });

  test('when it is full, each save fails out loud and the stored draft stays as it was', async () => {
    const { app, door, phone } = await signedInExecutive();
    const id = await app.fill(door);
    const before = app.draftOf(door);
    phone.storage.full = true;

    const failed = { kind: 'not_saved' };
    expect(await app.field.attachments.takePhoto(id, phone.camera)).toEqual(
      failed,
    );
    expect(await app.submit(door)).toEqual(failed);
    app.field.drafts.edit(id, { remarks: 'Typed with no room left' });
    await settle();
    expect(selectSaveState(app.state, id)).toBe('failed');

    await app.restart();
    expect(app.draftOf(door)).toEqual(before);
  });

  test('a draft can be discarded while it is full, and its start still reaches the server', async () => {
    const { app, api, door, phone, clock } = await signedInExecutive();
    phone.online.set(false);
    const id = await app.fill(door);
    phone.storage.full = true;

    expect(await app.field.drafts.discard(id)).toBeNull();
    expect(app.draftOf(door)).toBeUndefined();
    expect(phone.storage.folder.size).toBe(0);
    expect(phone.storage.store.has(`visit:${id}`)).toBe(false);

    phone.storage.full = false;
    await clock.advance(MINUTE_MS);
    await app.restart();
    phone.online.set(true);
    await settle();
    expect(api.caseFile(door).case.status).toBe('in_progress');
  });

  test('a submitted visit cannot be discarded while it is full', async () => {
    const { app, door, phone } = await signedInExecutive();
    phone.online.set(false);
    const id = await app.fill(door);
    await app.submit(door);
    const { record } = app.visitOf(door);
    phone.storage.full = true;

    await app.field.drafts.discard(id);
    await app.restart();

    expect(app.visitOf(door)).toMatchObject({ stage: 'queued', record });
    expect(phone.storage.folder.size).toBe(record.attachments.length);
  });

  test('words typed while it was full are stored once there is room', async () => {
    const { app, door, phone, clock } = await signedInExecutive();
    const id = await app.start(door);
    phone.storage.full = true;
    app.field.drafts.edit(id, { remarks: 'Typed with no room left' });
    await settle();

    phone.storage.full = false;
    await clock.advance(MINUTE_MS);
    await app.restart();

    expect(app.draftOf(door).record.remarks).toBe('Typed with no room left');
  });

  test.each(['keystore', 'preferences', 'store', 'folder'])(
    'when the %s fails to read at start, the app writes nothing and a retry finds everything',
    async part => {
      const { app, door, phone, clock } = await signedInExecutive();
      await app.fill(door);
      await clock.advance(MINUTE_MS);
      const before = app.draftOf(door);
      phone.online.set(false);
      phone.storage.failReads[part] = 1;
      let writes = 0;
      phone.storage.beforeWrite = () => writes++;

      await app.restart();
      await clock.advance(MINUTE_MS);
      expect(selectStartup(app.state)).toEqual({
        phase: 'unreadable',
        failedTries: 1,
      });
      expect(writes).toBe(0);

      await app.open();
      expect(app.draftOf(door)).toEqual(before);
      expect(app.statusOf(door)).toBe('in_progress');
    },
  );

  test('after 500 visits in two months, the phone holds only the last three days of them', async () => {
    const { app, api, executive, phone, clock } = await signedInExecutive(0);
    for (let day = 0; day < 63; day++) {
      const cases = Array.from({ length: 8 }, () => api.addCase(executive));
      await clock.sleep(DAY_MS);
      for (const visited of cases) {
        await app.submit(visited);
        api.review(visited, { decision: 'approve' });
      }
    }

    const visits = [...phone.storage.store.keys()].filter(key =>
      key.startsWith('visit:'),
    );
    expect(visits).toHaveLength(3 * 8);
    expect(phone.storage.folder.size).toBe(3 * 8 * 2);
  });
});
