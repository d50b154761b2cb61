import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFile, rm } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { HOUR_MS, MB } from '@doorproof/domain';
import { pino } from 'pino';
import sharp from 'sharp';
import { describe, expect, vi } from 'vitest';
import {
  buildVisit,
  DOOR,
  northOf,
  samplePdf,
  sendFiles,
  sha256,
} from './support';
import {
  actionsOn,
  edit,
  expectFaultyFields,
  expectRefusal,
  reassign,
  serveEachTest,
} from './support/each-test';

const { server, test } = await serveEachTest(() => ({
  logger: pino({ level: 'silent' }),
}));
const put = vi.spyOn(server.container.mediaStore, 'put');
const remove = vi.spyOn(server.container.mediaStore, 'delete');
const objectCount = () => put.mock.calls.length - remove.mock.calls.length;
const lastObjectPath = () => join(server.mediaDir, put.mock.lastCall[0]);

const send = (user, { record }, headers?) =>
  user.send('sendVerification', { body: record, headers });
const document = bytes => ({
  kind: 'document',
  docType: 'id_proof',
  mime: 'application/pdf',
  bytes,
});
const statesOn = async (agency, visited) =>
  (await agency.caseFile(visited)).verifications.map(visit => visit.state);

describe('a record', () => {
  test('is accepted with its last file, and only then is the case Submitted', async ({
    agency,
  }) => {
    const created = await agency.addCase();
    const visit = await buildVisit(created, { submittedOffline: true });
    expect((await send(agency.executive, visit)).body).toMatchObject({
      verification: { state: 'receiving', attempt: null, flags: [] },
      case: { status: 'pending_sync' },
    });
    expect((await sendFiles(agency.executive, visit)).verificationState).toBe(
      'accepted',
    );
    expect(await agency.caseFile(created)).toMatchObject({
      case: {
        status: 'submitted',
        outcome: 'positive',
        latestVerificationId: visit.record.id,
      },
      verifications: [{ ...visit.record, attempt: 1 }],
    });
    expect(await actionsOn(agency, created)).toEqual([
      'create',
      'start',
      'queue',
      'submit',
    ]);
  });

  test('has its distance and flags worked out by the server', async ({
    agency,
  }) => {
    const visit = await buildVisit(await agency.addCase(), {
      at: northOf(DOOR, 800),
      distanceM: 0,
      flags: [],
    });
    const { body } = await send(agency.executive, visit, {
      'X-Device-Time': new Date(Date.now() - HOUR_MS).toISOString(),
    });
    expect(body.verification).toMatchObject({
      distanceM: 800,
      flags: [
        { code: 'location_mismatch' },
        { code: 'clock_mismatch', against: 'server' },
      ],
    });
  });

  test('that breaks a rule is refused on its fields, and nothing is stored', async ({
    agency,
  }) => {
    const created = await agency.addCase();
    const visit = await buildVisit(created, { files: [{}], remarks: 'Short' });
    expectFaultyFields(
      await send(agency.executive, visit),
      'attachments',
      'remarks',
    );
    expect(await agency.caseFile(created)).toMatchObject({
      case: { status: 'assigned' },
      verifications: [],
    });
  });

  test('and its files, all sent three times at once, make one visit', async ({
    agency,
  }) => {
    const created = await agency.addCase();
    const visit = await buildVisit(created, { files: [{}, {}, {}] });
    const before = objectCount();
    const thrice = act => Promise.all([act(), act(), act()]);
    await thrice(() =>
      agency.executive.call('sendVerification', { body: visit.record }),
    );
    await Promise.all(
      visit.record.attachments.map(({ id }, index) =>
        thrice(() =>
          agency.executive.call('sendAttachment', {
            form: { verificationId: visit.record.id, id },
            file: visit.contents[index],
          }),
        ),
      ),
    );
    expect(await actionsOn(agency, created)).toEqual([
      'create',
      'start',
      'submit',
    ]);
    expect(objectCount() - before).toBe(3);
  });

  test('may be repeated in any key order after approval, but not changed', async ({
    agency,
  }) => {
    const created = await agency.addCase();
    const { record } = await agency.submitVisit(created, {
      startedAt: '2027-01-01T10:00:00.1239+05:30',
    });
    await agency.review(created, 'approve');
    const repeat = await send(agency.executive, {
      record: Object.fromEntries(Object.entries(record).reverse()),
    });
    expect(repeat.body).toMatchObject({
      verification: { state: 'accepted' },
      case: { status: 'approved' },
    });

    const caseId = (await agency.addCase()).id;
    for (const change of [
      { remarks: 'Something else entirely.' },
      { caseId },
      { caseId, id: randomUUID() },
    ]) {
      expectRefusal(
        await send(agency.executive, { record: { ...record, ...change } }),
        422,
        'id_reused',
      );
    }
  });
});

describe('ownership', () => {
  test.for([
    [
      'cancelled',
      (agency, lost) => edit(agency.supervisor, lost, { status: 'cancelled' }),
    ],
    [
      "another's",
      async (agency, lost) =>
        edit(agency.supervisor, lost, {
          assigneeId: (await agency.addUser()).id,
        }),
    ],
    [
      'submitted from a second phone',
      (agency, lost) => agency.submitVisit(lost),
    ],
  ])(
    'a visit to a case that is now %s is kept as refused, with its files',
    async ([, lose], { agency }) => {
      const created = await agency.addCase();
      await lose(agency, created);
      const { status } = (await agency.caseFile(created)).case;
      const visit = await buildVisit(created, { remarks: '' });
      for (const reply of [
        await send(agency.executive, visit),
        await send(agency.executive, visit),
      ]) {
        expect(reply).toMatchObject({
          status: 409,
          body: {
            error: { message: 'Case no longer assigned to you' },
            verification: { state: 'refused' },
          },
        });
      }
      const { remoteHandle, verificationState } = await sendFiles(
        agency.executive,
        visit,
      );
      expect(verificationState).toBe('refused');
      expect(
        sha256(
          await agency.supervisor.call('getAttachment', {
            params: { remoteHandle },
          }),
        ),
      ).toBe(sha256(visit.contents[1]));
      const { case: after, events } = await agency.caseFile(created);
      expect(after.status).toBe(status);
      expect(events.filter(event => event.action === 'refuse')).toHaveLength(1);
    },
  );

  test('someone who never held the case gets a 404, and nothing is stored', async ({
    agency,
  }) => {
    const created = await agency.addCase();
    expectRefusal(
      await send(await agency.addUser(), await buildVisit(created)),
      404,
      'not_found',
    );
    expect(await statesOn(agency, created)).toEqual([]);
  });

  test('an unfinished draft is always refused', async ({ agency }) => {
    const created = await agency.addCase();
    const draft = await buildVisit(created, {
      incomplete: true,
      files: [],
      outcome: null,
    });
    expectRefusal(
      await send(agency.executive, draft),
      409,
      'case_not_assigned',
    );
    expect(await actionsOn(agency, created)).toEqual(['create', 'refuse']);
  });

  test('a reassignment refuses a visit whose files are still coming', async ({
    agency,
  }) => {
    const created = await agency.addCase();
    const visit = await buildVisit(created);
    await send(agency.executive, visit);
    await reassign(agency.supervisor, created, {
      assigneeId: (await agency.addUser()).id,
    });
    expect((await sendFiles(agency.executive, visit)).verificationState).toBe(
      'refused',
    );
    expect((await agency.caseFile(created)).case.status).toBe('assigned');
  });

  test('a correction supersedes a record that is still receiving', async ({
    agency,
  }) => {
    const created = await agency.addCase();
    const first = await buildVisit(created);
    await send(agency.executive, first);
    await agency.submitVisit(created);
    expect((await send(agency.executive, first)).status).toBe(200);
    expect((await sendFiles(agency.executive, first)).verificationState).toBe(
      'superseded',
    );
    expect(await statesOn(agency, created)).toEqual(['superseded', 'accepted']);
  });

  test('a case edited meanwhile is judged as the phone saw it, and flagged', async ({
    agency,
  }) => {
    const created = await agency.addCase();
    await edit(agency.supervisor, created, {
      visitType: 'office',
      addrLat: northOf(DOOR, 900).lat,
    });
    const visit = await buildVisit(created, {
      caseSeen: created,
      remarks: 'All is well.',
    });
    await send(agency.executive, visit);
    expect((await agency.caseFile(created)).verifications[0]).toMatchObject({
      distanceM: 900,
      flags: [
        { code: 'location_mismatch' },
        { code: 'case_changed', fields: ['visitType', 'addrLat'] },
      ],
    });
  });
});

describe('an upload', () => {
  /** Sends a record whose third file is a document with these bytes. */
  async function announce(agency, bytes) {
    const visit = await buildVisit(await agency.addCase(), {
      files: [{}, {}, document(bytes)],
    });
    await send(agency.executive, visit);
    const form = {
      verificationId: visit.record.id,
      id: visit.record.attachments[2].id,
    };
    return {
      form,
      upload: (offset, file, user = agency.executive) =>
        user.send('sendAttachment', { form: { ...form, offset }, file }),
      download: (query?) =>
        agency.supervisor.send('getAttachment', {
          params: { remoteHandle: form.id },
          query,
        }),
    };
  }
  const pdf = samplePdf(3000);

  test('is kept whole when it resembles its boundary and long fields follow it', async ({
    agency,
  }) => {
    const bytes = samplePdf(3 * MB);
    for (let at = 100; at < bytes.length - 100; at += 9973) {
      bytes.write('\r\n--boundarx', at);
    }
    const { form, download } = await announce(agency, bytes);
    const part = (name, content, more = '') => [
      `--boundary\r\nContent-Disposition: form-data; name="${name}"${more}\r\n\r\n`,
      content,
      '\r\n',
    ];
    const reply = await fetch(`${server.url}/attachments`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${await agency.executive.token()}`,
        'content-type': 'multipart/form-data; boundary=boundary',
      },
      body: new Blob([
        ...Object.entries(form).flatMap(([name, value]) => part(name, value)),
        ...part('file', bytes, '; filename="bill.pdf"'),
        ...[...'abcdefghij'].flatMap(name => part(name, name.repeat(16_000))),
        '--boundary--',
      ]),
    });
    expect(await reply.json()).toMatchObject({ remoteHandle: form.id });
    expect(sha256((await download()).body)).toBe(sha256(bytes));
  });

  test('resumes from the true offset, whatever is repeated or skipped', async ({
    agency,
  }) => {
    const { upload, download } = await announce(agency, pdf);
    const received = async (from, to) =>
      (await upload(from, pdf.subarray(from, to))).body.receivedBytes;
    expect(await received(0, 3)).toBe(3);
    expect(await received(0, 3)).toBe(3);
    expect(await received(3, 3)).toBe(3);
    expect(await received(2000, 3000)).toBe(3);
    expectRefusal(await download(), 404, 'not_found');
    expect(await received(3, 3000)).toBe(3000);
    expect((await download()).body).toEqual(pdf);
  });

  test('of exactly 15 MB comes back the same, and one byte more is a 413', async ({
    agency,
  }) => {
    const large = samplePdf(15 * MB);
    const { upload, download } = await announce(agency, large);
    const before = objectCount();
    expectRefusal(
      await upload(0, Buffer.concat([large, Buffer.of(0)])),
      413,
      'too_large',
    );
    expect(objectCount()).toBe(before);
    await upload(0, large);
    expect((await upload(0, large)).body.receivedBytes).toBe(15 * MB);
    expect(sha256((await download()).body)).toBe(sha256(large));
  });

  test.for([
    ['other bytes', Buffer.alloc(2000)],
    ['more bytes', Buffer.concat([pdf.subarray(1000), Buffer.of(0)])],
  ])(
    'with %s than were listed starts again from 0',
    async ([, rest], { agency }) => {
      const { upload } = await announce(agency, pdf);
      const before = objectCount();
      await upload(0, pdf.subarray(0, 1000));
      expectRefusal(await upload(1000, rest), 422, 'file_damaged');
      expect(objectCount()).toBe(before);
      expect((await upload(0, pdf)).body.receivedBytes).toBe(3000);
    },
  );

  test('starts again when the store has lost an earlier piece', async ({
    agency,
  }) => {
    const { upload } = await announce(agency, pdf);
    await upload(0, pdf.subarray(0, 1000));
    await rm(lastObjectPath());
    expectRefusal(await upload(1000, pdf.subarray(1000)), 422, 'file_damaged');
    expect((await upload(0, pdf)).body.receivedBytes).toBe(3000);
  });

  test('is judged by its first bytes', async ({ agency }) => {
    const page = Buffer.from('<html>not a PDF</html>');
    expectRefusal(
      await (await announce(agency, page)).upload(0, page),
      422,
      'file_wrong_type',
    );
  });

  test("is taken only from the visit's sender, and only with a file", async ({
    agency,
  }) => {
    const { upload } = await announce(agency, pdf);
    expectRefusal(await upload(0, pdf, agency.supervisor), 404, 'not_found');
    expectFaultyFields(await upload(0, undefined), 'file');
  });

  test('is encrypted before it reaches the store', async ({ agency }) => {
    await (await announce(agency, pdf)).upload(0, pdf);
    expect(
      (await readFile(lastObjectPath())).includes(pdf.subarray(0, 16)),
    ).toBe(false);
  });

  test('that the store fails is a 503, and goes through on the next try', async ({
    agency,
  }) => {
    const { upload } = await announce(agency, pdf);
    put.mockRejectedValueOnce(new Error('No space left on device'));
    const failed = await upload(0, pdf);
    expectRefusal(failed, 503, 'unavailable');
    expect(failed.headers.get('retry-after')).toBe('5');
    expect((await upload(0, pdf)).body.receivedBytes).toBe(3000);
  });

  test('that is cut off leaves nothing behind', async ({ agency }) => {
    const large = samplePdf(3 * MB);
    const { form, upload } = await announce(agency, large);
    const before = objectCount();
    const part = name =>
      `--edge\r\nContent-Disposition: form-data; name=${name}\r\n\r\n`;
    const sending = request(`${server.url}/attachments`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${await agency.executive.token()}`,
        'content-type': 'multipart/form-data; boundary=edge',
      },
    });
    Object.entries(form).forEach(([name, value]) =>
      sending.write(`${part(name)}${value}\r\n`),
    );
    sending.write(part('file; filename=a'));
    sending.write(large.subarray(0, 1.5 * MB));
    await expect.poll(objectCount, { timeout: 20_000 }).toBe(before + 1);
    await once(sending.destroy(), 'error');
    await expect.poll(objectCount, { timeout: 20_000 }).toBe(before);
    expect((await upload(0, large)).body.receivedBytes).toBe(3 * MB);
  });
});

test('a thumbnail is upright, and is made only once', async ({ agency }) => {
  const sideways = await sharp({
    create: { width: 1600, height: 1200, channels: 3, background: 'teal' },
  })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const { record } = await agency.submitVisit(await agency.addCase(), {
    files: [{ bytes: sideways }, {}],
  });
  const read = () =>
    agency.supervisor.call('getAttachment', {
      params: { remoteHandle: record.attachments[0].id },
      query: { size: 'thumb' },
    });
  const writesBefore = put.mock.calls.length;
  const thumbnail = await read();
  expect(await sharp(thumbnail).metadata()).toMatchObject({
    width: 300,
    height: 400,
  });
  expect(await read()).toEqual(thumbnail);
  expect(put).toHaveBeenCalledTimes(writesBefore + 1);
});

test('a file that the store has lost is refused as damaged, and logged', async ({
  agency,
}) => {
  const { record } = await agency.submitVisit(await agency.addCase());
  const remoteHandle = record.attachments[0].id;
  const { objectKey } = await server.db
    .selectFrom('attachmentPieces')
    .select('objectKey')
    .where('attachmentId', '=', remoteHandle)
    .executeTakeFirstOrThrow();
  await rm(join(server.mediaDir, objectKey));
  const logged = vi.spyOn(server.container.logger, 'error').mockClear();
  expectRefusal(
    await agency.supervisor.send('getAttachment', { params: { remoteHandle } }),
    422,
    'evidence_damaged',
  );
  expect(logged).toHaveBeenCalledOnce();
});

test('a route answers 503 when its database connection is cut, and then recovers', async ({
  agency,
}) => {
  const created = await agency.addCase();
  const cutWaiters = () =>
    server.container.pool.query(
      `select pg_terminate_backend(pid) from pg_stat_activity
         where datname = current_database() and wait_event_type = 'Lock'`,
    );
  await server.db.transaction().execute(async trx => {
    await trx
      .selectFrom('cases')
      .where('id', '=', created.id)
      .forUpdate()
      .execute();
    const waiting = edit(agency.supervisor, created, { status: 'cancelled' });
    await expect
      .poll(cutWaiters, { timeout: 20_000 })
      .toMatchObject({ rowCount: 1 });
    expectRefusal(await waiting, 503, 'unavailable');
  });
  expect(
    (await edit(agency.supervisor, created, { status: 'cancelled' })).status,
  ).toBe(200);
  expect(await server.anonymous.call('health')).toEqual({ status: 'ok' });
});
