import { DAY_MS, MB, MINUTE_MS, Refusal, SECOND_MS } from '@doorproof/domain';
import { describe, expect, test } from 'vitest';
import {
  selectCaptureProgress,
  selectFix,
  selectOutbox,
  selectShownCases,
} from '../../src/redux';
import { sampleJpeg, samplePdf } from '../fake-api';
import { settle } from '../fakes';
import { signedInExecutive } from './support/agency';

const REFER_BACK = {
  decision: 'refer_back',
  note: 'Say who was met.',
} as const;

describe('a draft', () => {
  test('is made once by a double tap on Start, and sent once by one on Submit', async () => {
    const { app, api, door } = await signedInExecutive();
    const { start, submit } = app.field.drafts;
    await Promise.all([start(door.id), start(door.id)]);
    const id = await app.fill(door);

    expect(await Promise.all([submit(id), submit(id)])).toEqual([null, null]);
    await settle();
    expect(Object.keys(app.state.visits.byId)).toEqual([id]);
    expect(api.caseFile(door).verifications).toHaveLength(1);
  });

  test('is not queued while the server would refuse it', async () => {
    const { app, door } = await signedInExecutive();
    const id = await app.fill(door);
    const [photo] = app.draftOf(door).record.attachments;
    app.field.attachments.describe(id, photo.id, { caption: 'x'.repeat(201) });
    expect(await app.submit(door)).toMatchObject({
      problems: [{ step: 'photos', code: 'too_long' }],
    });

    await app.field.attachments.remove(id, photo.id);
    expect(await app.submit(door)).toMatchObject({
      problems: [{ step: 'photos', code: 'too_few_photos' }],
    });
  });

  test("can't be changed or deleted once submitted, even by a keystroke during the write", async () => {
    const { app, door, phone } = await signedInExecutive();
    const { drafts, attachments } = app.field;
    const id = await app.fill(door);
    phone.online.set(false);
    phone.storage.beforeWrite = () =>
      drafts.edit(id, { remarks: 'Typed too late' });
    await app.submit(door);
    const submitted = app.visitOf(door);

    await attachments.remove(id, submitted.record.attachments[0].id);
    await attachments.takePhoto(id, phone.camera);
    await drafts.discard(id);
    await app.restart();

    expect(app.visitOf(door)).toEqual(submitted);
    expect(submitted.record.remarks).not.toBe('Typed too late');
  });

  test('that is discarded offline takes its files with it, and leaves the case In progress', async () => {
    const { app, api, door, phone } = await signedInExecutive();
    phone.online.set(false);
    await app.field.drafts.discard(await app.fill(door));
    expect(phone.storage.folder.size).toBe(0);
    expect(app.statusOf(door)).toBe('in_progress');

    phone.online.set(true);
    await settle();
    expect(api.caseFile(door).case.status).toBe('in_progress');
    expect(app.state.visits.byId).toEqual({});
  });

  test.each([
    [
      'no PDF, JPG or PNG',
      Buffer.from('MZ not evidence'),
      { kind: 'file_wrong_type' },
    ],
    ['empty', Buffer.alloc(0), { kind: 'file_wrong_type' }],
    [
      'over 15 MB',
      samplePdf(15 * MB + 1),
      { problems: [{ code: 'document_too_large' }] },
    ],
  ])('refuses a document that is %s', async (_, bytes, mishap) => {
    const { app, door, phone } = await signedInExecutive();
    phone.picks.file = () => bytes;
    const id = await app.start(door);

    expect(
      await app.field.attachments.pickDocument(id, 'files', 'other'),
    ).toMatchObject(mishap);
    expect(phone.storage.folder.size + phone.storage.loose.size).toBe(0);
  });

  test('is typed in without rebuilding the list, or writing more as the phone fills', async () => {
    async function keystroke(caseCount: number, queued: number) {
      const { app, cases, door, phone } = await signedInExecutive(caseCount);
      phone.online.set(false);
      for (const visited of cases.slice(1, queued + 1)) {
        await app.submit(visited);
      }
      const id = await app.start(door);
      const list = selectShownCases(app.state);
      const outbox = selectOutbox(app.state);
      let written = 0;
      phone.storage.beforeWrite = (_, bytes) => (written += bytes);
      app.field.drafts.edit(id, { remarks: 'M' });
      await settle();
      expect(selectShownCases(app.state)).toBe(list);
      const remade = selectOutbox(app.state).filter(
        item => !outbox.includes(item),
      );
      expect(remade.map(({ visit }) => visit.id)).toEqual([id]);
      return written;
    }

    expect((await keystroke(300, 8)) - (await keystroke(1, 0))).toBe(0);
  });
});

describe('after Refer back', () => {
  async function referredBack(afterMs: number) {
    const world = await signedInExecutive();
    const { app, api, door, clock } = world;
    await app.submit(door);
    await clock.sleep(afterMs);
    api.review(door, REFER_BACK);
    await app.field.outbox.refresh();
    expect(app.statusOf(door)).toBe('referred_back');
    return { ...world, id: await app.start(door) };
  }

  test('the new attempt carries the fix and files, which outlive the first one', async () => {
    const { app, api, door, clock, id } = await referredBack(DAY_MS);
    await clock.sleep(3 * DAY_MS);
    app.field.drafts.edit(id, { remarks: 'Met the customer herself.' });
    await app.submit(door);

    const [first, second] = api.caseFile(door).verifications;
    expect(second).toMatchObject({
      attempt: 2,
      capturedAt: first.capturedAt,
      attachments: first.attachments.map(({ sha256, takenAt }) => ({
        sha256,
        takenAt,
      })),
    });
  });

  test('it carries the answers alone when the phone no longer holds the visit', async () => {
    const { app, door } = await referredBack(4 * DAY_MS);
    expect(app.draftOf(door).record).toMatchObject({
      personMet: 'Meera Nair',
      gpsLat: null,
      attachments: [],
    });
  });
});

describe('the outbox', () => {
  test.each([
    ['submitted', false],
    ['unfinished', true],
  ])(
    'sends the %s visit of a cancelled case once, with its files',
    async (_, incomplete) => {
      const { app, api, door, phone, clock, requestsTo } =
        await signedInExecutive();
      phone.online.set(false);
      await (incomplete ? app.fill(door) : app.submit(door));
      const params = { id: door.id };
      api.call(api.supervisor, 'updateCase', {
        params,
        body: { status: 'cancelled' },
      });

      phone.online.set(true);
      await clock.advance(20 * MINUTE_MS);
      await app.restart();

      const whole = { remoteHandle: expect.any(String) };
      expect(api.caseFile(door).verifications).toMatchObject([
        { state: 'refused', incomplete, attachments: [whole, whole] },
      ]);
      expect(requestsTo('sendVerification')).toHaveLength(1);
      expect(app.outbox).toMatchObject([{ refused: true, state: 'delivered' }]);
    },
  );

  test('backs off from 30 s to 15 minutes, across restarts', async () => {
    const { app, api, door, clock, requestsTo } = await signedInExecutive();
    api.override('sendVerification', () => {
      throw new Refusal('unavailable');
    });
    await app.submit(door);

    for (const [index, seconds] of [
      30, 60, 120, 240, 480, 900, 900,
    ].entries()) {
      await app.restart();
      await clock.advance(seconds * SECOND_MS - 1);
      expect(requestsTo('sendVerification')).toHaveLength(index + 1);
      await clock.advance(1);
      expect(requestsTo('sendVerification')).toHaveLength(index + 2);
    }
  });

  test.each(['sendVerification', 'sendAttachment'])(
    'waits out a 429 to %s, and goes on by itself',
    async route => {
      const { app, api, door, clock } = await signedInExecutive();
      api.refuseNext(route, new Refusal('too_many_requests'));
      await app.submit(door);
      expect(app.outbox).toMatchObject([{ state: 'waiting' }]);

      await clock.advance(30 * SECOND_MS);
      expect(api.caseFile(door).case.status).toBe('submitted');
    },
  );

  test('sends a whole photo in one request on a good link', async () => {
    const { app, door, phone, requestsTo } = await signedInExecutive();
    phone.camera.shoot = () => sampleJpeg(600_000);
    await app.submit(door);
    expect(requestsTo('sendAttachment')).toHaveLength(2);
  });

  test('sends in a background turn, with no screen open', async () => {
    const { app, api, door, phone, clock } = await signedInExecutive();
    api.switches.offline = true;
    await app.submit(door);
    phone.foreground.set(false);
    await app.restart();
    api.switches.offline = false;
    await clock.sleep(20 * MINUTE_MS);
    expect(api.caseFile(door).case.status).toBe('assigned');

    await phone.backgroundTurn();

    expect(api.caseFile(door).case.status).toBe('submitted');
  });

  test('removes a sent visit after three days, however often its owner signs in', async () => {
    const { app, door, phone, clock, executive } = await signedInExecutive();
    await app.submit(door);

    for (const filesLeft of [2, 2, 0]) {
      await app.runtime.session.signOut();
      await clock.sleep(DAY_MS);
      await app.signIn(executive);
      expect(phone.storage.folder.size).toBe(filesLeft);
    }
  });

  test('never removes a visit that the server has not taken', async () => {
    const { app, api, door, phone, clock } = await signedInExecutive();
    api.refuseNext('sendVerification', new Refusal('not_found'));
    await app.submit(door);
    await clock.sleep(6 * DAY_MS);
    await app.restart();

    expect(app.outbox).toMatchObject([{ state: 'failed' }]);
    expect(phone.storage.folder.size).toBe(2);
  });
});

describe('a capture', () => {
  test('shows where it stands, and keeps the best fix after three tries', async () => {
    const { app, door, phone, clock } = await signedInExecutive();
    phone.gps.accuracyM = 120;
    app.field.capture.begin(await app.start(door));

    await clock.advance(42 * SECOND_MS);
    expect(selectCaptureProgress(app.state)).toEqual({
      attempt: 2,
      accuracyM: 120,
      secondsLeft: 18,
    });

    phone.gps.accuracyM = 300;
    await clock.advance(48 * SECOND_MS);
    expect(selectCaptureProgress(app.state)).toBeNull();
    expect(app.draftOf(door).record).toMatchObject({
      gpsAccuracyM: 120,
      failedCaptures: 3,
    });
    expect(phone.gps.watching).toBe(false);
  });

  test('goes on after a restart from the tries and the best fix that it had', async () => {
    const { app, door, phone, clock } = await signedInExecutive();
    phone.gps.accuracyM = 80;
    const id = await app.start(door);
    app.field.capture.begin(id);
    await clock.advance(65 * SECOND_MS);

    await app.restart();
    phone.gps.accuracyM = 300;
    app.field.capture.begin(id);
    await clock.advance(30 * SECOND_MS);

    expect(app.draftOf(door).record).toMatchObject({
      gpsAccuracyM: 80,
      failedCaptures: 3,
    });
  });

  test.each([null, 0])(
    'with an accuracy of %s ends with no coordinates',
    async accuracyM => {
      const { app, door, phone, clock } = await signedInExecutive();
      phone.gps.accuracyM = accuracyM;
      app.field.capture.begin(await app.start(door));
      await clock.advance(90 * SECOND_MS);
      expect(app.draftOf(door).record).toMatchObject({
        gpsLat: null,
        failedCaptures: 3,
      });
    },
  );

  test('shares one watch with the map, which stops in the background', async () => {
    const { app, door, phone, clock } = await signedInExecutive();
    app.field.position.follow();
    await app.fill(door);
    phone.gps.lat = 30.74;
    await clock.advance(SECOND_MS);
    expect(selectFix(app.state).lat).toBe(30.74);

    phone.foreground.set(false);
    expect(phone.gps.watching).toBe(false);
    expect(phone.handed.crashes).toEqual([]);
  });

  test.each([
    ['Asia/Kolkata', '2099-02-01 00:15:07 +05:30'],
    ['America/St_Johns', '2099-01-31 15:15:07 -03:30'],
  ])(
    "a photo is stamped in the organisation's zone, %s",
    async (timeZone, stamp) => {
      const { app, api, door, phone, clock, executive } =
        await signedInExecutive();
      api.records.organisation = { ...api.records.organisation, timeZone };
      await app.signIn(executive);
      const id = await app.fill(door);
      phone.clockOffsetMs =
        Date.parse('2099-01-31T18:45:07.900Z') - clock.now();
      await app.field.attachments.takePhoto(id, phone.camera);
      expect(phone.camera.stamps.at(-1).split('\n')[0]).toBe(stamp);
    },
  );

  test('a phone that does not know the zone still stamps the true instant', async () => {
    const { app, api, door, phone, executive } = await signedInExecutive();
    api.records.organisation = {
      ...api.records.organisation,
      timeZone: 'Asia/Newtown',
    };
    await app.signIn(executive);
    await app.fill(door);
    const [day, time, offset] = phone.camera.stamps[0].split(/\s/);
    expect(new Date(`${day}T${time}${offset}`).toJSON()).toBe(
      app.draftOf(door).record.attachments[0].takenAt.replace(/\d+Z/, '000Z'),
    );
  });

  test('a photo is stamped with time and place, and a mocked fix on it marks the visit', async () => {
    const { app, door, phone, clock } = await signedInExecutive();
    app.field.position.follow();
    const id = await app.fill(door);
    expect(phone.camera.stamps[0]).toMatch(
      /^\d{4}-\d\d-\d\d \d\d:\d\d:\d\d [+-]\d\d:\d\d\n30\.730000, 76\.780000 ±8 m$/,
    );
    expect(app.draftOf(door).record.gpsMocked).toBe(false);

    phone.gps.mocked = true;
    await clock.advance(SECOND_MS);
    await app.field.attachments.takePhoto(id, phone.camera);
    expect(app.draftOf(door).record.gpsMocked).toBe(true);
  });
});
