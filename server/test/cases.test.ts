import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@doorproof/domain';
import { describe, expect, onTestFinished } from 'vitest';
import { withCase } from '../src/services/cases/case-transaction';
import { voidCursors } from '../src/services/cases/change-feed';
import { caseDetails, DOOR, northOf } from './support';
import {
  actionsOn,
  edit,
  expectFaultyFields,
  expectRefusal,
  idsOf,
  reassign,
  serveEachTest,
  start,
} from './support/each-test';

const { server, test } = await serveEachTest();

const sendBatch = ({ supervisor, executive }, rows) =>
  supervisor.send('createCases', {
    body: { cases: rows.map(row => caseDetails(executive, row)) },
  });
const addCases = async (agency, rows) =>
  (await sendBatch(agency, rows)).body.cases;
const pull = (user, since?: string) =>
  user.call('pullCases', { query: { since } });
const search = async (user, query = {}) =>
  idsOf((await user.call('searchCases', { query })).cases);

function setClock(to: string) {
  server.clock.set(to);
  onTestFinished(() => server.clock.set(new Date()));
}

describe('creating cases', () => {
  test('a new case is Assigned, with a generated reference and one event', async ({
    agency,
  }) => {
    const created = await agency.addCase();
    expect(created).toMatchObject({
      status: 'assigned',
      reference: 'DP-000001',
      pinPrecision: 'manual',
      assigneeName: 'Imran Khan',
    });
    expect(await agency.caseFile(created)).toEqual({
      case: created,
      verifications: [],
      events: [
        expect.objectContaining({
          action: 'create',
          fromStatus: null,
          actorName: 'Sunil Mehta',
        }),
      ],
    });
  });

  test('the same id makes one case, even when its repeats arrive together', async ({
    agency,
  }) => {
    const id = randomUUID();
    const replies = await Promise.all(
      [1, 2, 3, 4].map(() => agency.addCase({ id, reference: 'R-1' })),
    );
    expect(idsOf(replies)).toEqual([id, id, id, id]);
    expect(await actionsOn(agency, { id })).toEqual(['create']);
  });

  test("another organisation's id is refused, and its reference is free", async ({
    agency,
  }) => {
    const { id, reference } = await (await server.addAgency()).addCase();
    expectRefusal(await sendBatch(agency, [{ id }]), 422, 'id_reused');
    expect(await agency.addCase({ reference })).toMatchObject({ reference });
  });

  test('a generated reference passes over those that were typed', async ({
    agency,
  }) => {
    await agency.addCase({ reference: 'DP-000001' });
    const [generated] = await addCases(agency, [
      {},
      { reference: 'DP-000002' },
    ]);
    expect(generated.reference).toBe('DP-000003');
  });

  test('a batch with faults names each row at fault and creates nothing', async ({
    agency,
  }) => {
    const existing = await agency.addCase({ reference: 'R-1' });
    const leaver = await agency.addUser('executive', { active: false });
    const stranger = (await server.addAgency()).executive;
    const reply = await sendBatch(agency, [
      { reference: 'R-2' },
      { reference: 'R-2' },
      { reference: 'R-1' },
      ...[leaver, stranger, agency.supervisor].map(({ id }) => ({
        assigneeId: id,
      })),
    ]);
    expectFaultyFields(
      reply,
      'cases.1.reference',
      'cases.2.reference',
      'cases.3.assigneeId',
      'cases.4.assigneeId',
      'cases.5.assigneeId',
    );
    expect(await search(agency.supervisor)).toEqual([existing.id]);
  });

  test('a batch over the limit is refused without a look at its rows', async ({
    agency,
  }) => {
    const body = { cases: Array(10_001).fill({}) };
    expectFaultyFields(
      await agency.supervisor.send('createCases', { body }),
      'cases',
    );
  });

  test('text is stored as it was typed', async ({ agency }) => {
    const typed = {
      customerName: 'राजेश "O\'Neil" \\x41 🙂',
      reference: '000451',
      address: '=1+1; --',
    };
    expect(
      (await agency.caseFile(await agency.addCase(typed))).case,
    ).toMatchObject(typed);
  });
});

describe('changing cases', () => {
  test('an edit changes only what it names, and a moved pin becomes manual', async ({
    agency,
  }) => {
    const created = await agency.addCase({
      client: 'Lotus Bank',
      pinPrecision: 'postcode',
    });
    const renamed = await edit(agency.supervisor, created, {
      customerName: 'Meera N.',
    });
    expect(renamed.body).toMatchObject({
      customerName: 'Meera N.',
      client: 'Lotus Bank',
      pinPrecision: 'postcode',
    });
    expect(
      (await edit(agency.supervisor, created, { addrLat: 30 })).body
        .pinPrecision,
    ).toBe('manual');
    await edit(agency.supervisor, created, { addrLat: 30 });
    expect(await actionsOn(agency, created)).toEqual([
      'create',
      'edit',
      'edit',
    ]);
  });

  test('an edit to a reference in use is refused on that field', async ({
    agency,
  }) => {
    const [{ reference }, second] = await addCases(agency, [{}, {}]);
    expectFaultyFields(
      await edit(agency.supervisor, second, { reference }),
      'reference',
    );
  });

  test('a started case can be withdrawn, but not edited or cancelled', async ({
    agency,
  }) => {
    const created = await agency.addCase();
    await start(agency.executive, created);
    expectRefusal(
      await edit(agency.supervisor, created, { address: 'Elsewhere' }),
      422,
      'wrong_status',
    );
    expectRefusal(
      await edit(agency.supervisor, created, { status: 'cancelled' }),
      422,
      'wrong_status',
    );
    await reassign(agency.supervisor, created, { cancel: true });
    expect(await actionsOn(agency, created)).toEqual([
      'create',
      'start',
      'reassign',
      'cancel',
    ]);
  });

  test('a start is a 409 to a former holder and a 404 to anyone else', async ({
    agency,
  }) => {
    const created = await agency.addCase();
    await edit(agency.supervisor, created, {
      assigneeId: (await agency.addUser()).id,
    });
    expectRefusal(
      await start(agency.executive, created),
      409,
      'case_not_assigned',
    );
    expectRefusal(
      await start(await agency.addUser(), created),
      404,
      'not_found',
    );
  });

  test('a late repeat of a start does not undo a refer back', async ({
    agency,
  }) => {
    const created = await agency.addCase();
    const { record } = await agency.submitVisit(created);
    await agency.review(created, 'refer_back');
    const statusAfter = async body =>
      (await start(agency.executive, created, body)).body.status;
    expect(await statusAfter({ verificationId: record.id })).toBe(
      'referred_back',
    );
    expect(await statusAfter({ startedAt: record.startedAt })).toBe(
      'referred_back',
    );
    expect(await statusAfter({ verificationId: randomUUID() })).toBe(
      'in_progress',
    );
  });

  test('a bulk change takes open cases in any status and skips the rest', async ({
    agency,
  }) => {
    const [assigned, started, submitted] = await addCases(agency, [{}, {}, {}]);
    const foreign = await (await server.addAgency()).addCase();
    await start(agency.executive, started);
    await agency.submitVisit(submitted);
    const assigneeId = (await agency.addUser()).id;
    const caseIds = idsOf([assigned, started, submitted, foreign]);

    for (const [order, result] of [
      [
        { action: 'move_due_date', dueDate: '2031-01-01' },
        { dueDate: '2031-01-01' },
      ],
      [
        { action: 'reassign', assigneeId, note: 'On leave' },
        { assigneeId, status: 'assigned' },
      ],
      [{ action: 'cancel', note: 'Withdrawn' }, { status: 'cancelled' }],
    ]) {
      expect(
        await agency.supervisor.call('changeCases', {
          body: { ...order, caseIds },
        }),
      ).toMatchObject({
        cases: [result, result],
        skippedIds: [submitted.id, foreign.id],
      });
    }
  });
});

describe('review', () => {
  const decide = (user, { id }, body) =>
    user.send('reviewCase', { params: { id }, body });

  test('of two decisions made at once, one stands', async ({ agency }) => {
    const created = await agency.addCase();
    await agency.submitVisit(created);
    const replies = await Promise.all([
      decide(agency.supervisor, created, { decision: 'approve' }),
      decide(agency.admin, created, { decision: 'reject', note: 'Wrong door' }),
    ]);
    expect(replies.map(reply => reply.status).sort()).toEqual([200, 422]);
    expect(await actionsOn(agency, created)).toHaveLength(4);
  });

  test('a decision on an attempt that has since been replaced is refused', async ({
    agency,
  }) => {
    const created = await agency.addCase();
    const { record } = await agency.submitVisit(created);
    await agency.review(created, 'refer_back');
    await agency.submitVisit(created);
    expectRefusal(
      await decide(agency.admin, created, {
        decision: 'approve',
        verificationId: record.id,
      }),
      422,
      'stale_review',
    );
  });

  test('an executive who is promoted can still send their visit, but not review it', async ({
    agency,
  }) => {
    const created = await agency.addCase();
    const promoted = await agency.changeRole(agency.executive, 'supervisor');
    await agency.submitVisit(created, { by: promoted });
    expectRefusal(
      await decide(promoted, created, { decision: 'approve' }),
      422,
      'self_review',
    );
    expect((await agency.caseFile(created)).case.status).toBe('submitted');
  });
});

describe('the since cursor', () => {
  test('brings each change once, and names the cases that have left the executive', async ({
    agency,
  }) => {
    const { executive, supervisor } = agency;
    const [kept, cancelled, moved, decided] = await addCases(agency, [
      {},
      {},
      {},
      {},
    ]);
    const first = await pull(executive, '');
    expect(first.cases).toHaveLength(4);
    expect(await pull(executive, first.cursor)).toEqual({
      cases: [],
      removedIds: [],
      cursor: first.cursor,
      more: false,
    });

    const colleague = await agency.addUser();
    await edit(supervisor, cancelled, { status: 'cancelled' });
    await edit(supervisor, moved, { assigneeId: colleague.id });
    await agency.submitVisit(decided);
    await agency.review(decided, 'approve');
    expect(await pull(executive, first.cursor)).toMatchObject({
      cases: [],
      removedIds: idsOf([cancelled, moved, decided]),
    });
    expect(await pull(executive)).toMatchObject({
      cases: [kept],
      removedIds: [],
    });
    expect(idsOf((await pull(colleague)).cases)).toEqual([moved.id]);
    expect((await pull(supervisor)).cases).toHaveLength(4);
  });

  test('brings a large batch in compressed pages', async ({ agency }) => {
    const created = await addCases(agency, Array(100).fill({}));
    const first = await pull(agency.executive);
    const second = await pull(agency.executive, first.cursor);
    const { headers } = await agency.executive.send('pullCases');
    expect(headers.get('content-encoding')).toMatch(/gzip|br/);
    expect([first.more, second.more]).toEqual([true, false]);
    expect(idsOf([...first.cases, ...second.cases])).toEqual(idsOf(created));
  });

  test('does not skip a change that commits after a later one', async ({
    agency,
  }) => {
    const slow = await agency.addCase();
    const context = { ...server.container, caller: agency.supervisor };
    const { cursor } = await withCase(context, slow.id, async change => {
      change.edit({ customerName: 'Slow Writer' });
      await agency.addCase();
      return pull(agency.executive);
    });
    expect((await pull(agency.executive, cursor)).cases).toMatchObject([
      { customerName: 'Slow Writer' },
    ]);
  });

  test('refuses a cursor that is garbled, from the future or from before a restore', async ({
    agency,
  }) => {
    const { cursor } = await pull(agency.executive);
    const expectBad = async since =>
      expectRefusal(
        await agency.executive.send('pullCases', { query: { since } }),
        400,
        'bad_cursor',
      );
    await expectBad('yesterday');
    await expectBad(`${cursor}9`);
    await voidCursors(server.db);
    await expectBad(cursor);
  });
});

describe('search', () => {
  test('finds part of a name, a reference or a phone number, and takes wildcards literally', async ({
    agency,
  }) => {
    const [wanted] = await addCases(agency, [
      {
        customerName: 'Rajesh Kumar Sharma',
        reference: '100%_X',
        clientReference: 'LN-77412',
        customerPhone: '+91 98765 43210',
      },
      {},
    ]);
    for (const q of [
      'SHARMA raj',
      '00%',
      '_x',
      'ku',
      'k',
      'ln-774',
      'Ln-77412',
      '9876543210',
    ]) {
      expect(await search(agency.supervisor, { q }), q).toEqual([wanted.id]);
    }
    expect(await search(agency.supervisor, { q: 'dp-77412' })).toEqual([]);
  });

  test('filters by status, assignee, client, outcome, flag and due date', async ({
    agency,
  }) => {
    const by = await agency.addUser();
    const [wanted] = await addCases(agency, [
      { assigneeId: by.id, client: 'Lotus Bank', dueDate: '2031-05-05' },
      {},
    ]);
    await agency.submitVisit(wanted, { by, at: northOf(DOOR, 800) });
    for (const query of [
      { status: 'submitted,approved', q: '', cursor: '' },
      { assigneeId: by.id },
      { client: 'Lotus Bank' },
      { outcome: 'positive' },
      { flag: 'location_mismatch' },
      { flag: 'any' },
      { dueFrom: '2031-05-05', dueTo: '2031-05-05' },
    ]) {
      expect(
        await search(agency.supervisor, query),
        JSON.stringify(query),
      ).toEqual([wanted.id]);
    }
  });

  test("counts days in the organisation's time zone", async ({ agency }) => {
    setClock('2030-03-01T23:59:00+05:30');
    const late = await agency.addCase();
    setClock('2030-03-02T00:00:00+05:30');
    const early = await agency.addCase();
    expect(
      await search(agency.supervisor, { from: '2030-03-01', to: '2030-03-01' }),
    ).toEqual([late.id]);
    expect(await search(agency.supervisor, { from: '2030-03-02' })).toEqual([
      early.id,
    ]);
  });

  test('pages in every order without losing or repeating a tie', async ({
    agency,
  }) => {
    const created = await addCases(
      agency,
      [...'CABACBA'].map(customerName => ({ customerName })),
    );
    created[3] = (await start(agency.executive, created[3])).body;
    for (const sort of [
      'createdAt',
      'statusChangedAt',
      'dueDate',
      'customerName',
      'reference',
    ]) {
      const ascending = idsOf(
        sort === 'createdAt'
          ? created
          : created.toSorted((a, b) =>
              a[sort] + a.id < b[sort] + b.id ? -1 : 1,
            ),
      );
      for (const [order, from] of [['asc'], ['desc'], ['asc', '2000-01-01']]) {
        const query = { sort, order, from, limit: 4 };
        const { cases, cursor } = await agency.supervisor.call('searchCases', {
          query,
        });
        const seen = [
          ...idsOf(cases),
          ...(await search(agency.supervisor, { ...query, cursor })),
        ];
        expect(seen).toEqual(
          order === 'asc' ? ascending : ascending.toReversed(),
        );
      }
    }
    expectRefusal(
      await agency.supervisor.send('searchCases', { query: { cursor: 'x' } }),
      400,
      'bad_cursor',
    );
  });

  test('finds the oldest cases of a range, though they were approved last', async ({
    agency,
  }) => {
    const created = await addCases(agency, Array(20).fill({}));
    for (const visited of created.toReversed()) {
      await agency.submitVisit(visited);
      await agency.review(visited, 'approve');
    }
    const query = { from: '2000-01-01', order: 'asc', limit: 1 };
    for (const sort of ['createdAt', 'reference']) {
      const seen = [];
      let cursor;
      do {
        const page = await agency.supervisor.call('searchCases', {
          query: { ...query, sort, cursor },
        });
        seen.push(...idsOf(page.cases));
        cursor = page.cursor;
      } while (cursor);
      expect(seen).toEqual(idsOf(created));
    }
  });

  test('lists each client once, in order', async ({ agency }) => {
    await addCases(agency, [
      { client: 'Zenith' },
      { client: 'Lotus' },
      { client: 'Zenith' },
      {},
    ]);
    expect((await agency.supervisor.call('listClients')).clients).toEqual([
      'Lotus',
      'Zenith',
    ]);
  });
});

test("today shows each executive's load and last sync", async ({ agency }) => {
  setClock('2030-01-14T01:00:00+05:30');
  await agency.addUser('executive', { name: 'Zoya Ali' });
  const [, , , done] = await addCases(
    agency,
    ['14', '15', '16', '14'].map(day => ({ dueDate: `2030-01-${day}` })),
  );
  await agency.submitVisit(done);
  await agency.executive.call('pullCases', { query: { unsent: 2 } });
  server.clock.advance(DAY_MS);
  const load = { open: 3, overdue: 1, dueToday: 1 };
  expect(await agency.supervisor.call('getToday')).toMatchObject({
    ...load,
    date: '2030-01-15',
    waitingForReview: 1,
    executives: [
      {
        ...load,
        unsentVisits: 2,
        lastSyncAt: expect.stringMatching(/^2030-01-13T19:3/),
      },
      { name: 'Zoya Ali', open: 0, lastSyncAt: null },
    ],
  });
});

describe('access', () => {
  test('a colleague and another organisation see nothing of a case or its files', async ({
    agency,
  }) => {
    const created = await agency.addCase();
    const { record } = await agency.submitVisit(created);
    const { admin: foreigner } = await server.addAgency();
    for (const outsider of [await agency.addUser(), foreigner]) {
      expectRefusal(
        await outsider.send('getCase', { params: created }),
        404,
        'not_found',
      );
      expectRefusal(
        await outsider.send('getAttachment', {
          params: { remoteHandle: record.attachments[0].id },
        }),
        404,
        'not_found',
      );
      expect(
        await search(outsider, { assigneeId: agency.executive.id }),
      ).toEqual([]);
      expect((await pull(outsider)).cases).toEqual([]);
    }
    expectRefusal(await edit(foreigner, created, {}), 404, 'not_found');
    expectRefusal(await edit(agency.executive, created, {}), 403, 'forbidden');
  });

  test('an executive sees only the four flags that the phone itself can work out', async ({
    agency,
  }) => {
    const { executive } = agency;
    const created = await agency.addCase();
    const { record } = await agency.submitVisit(created, {
      gpsMocked: true,
      deviceRooted: true,
    });
    for (const reply of [
      await executive.call('sendVerification', { body: record }),
      await executive.call('getCase', { params: created }),
      await executive.call('searchCases'),
      await pull(executive),
    ]) {
      expect(JSON.stringify(reply)).toContain('rooted_device');
      expect(JSON.stringify(reply)).not.toContain('mock_location');
    }
    expect(await search(executive, { flag: 'mock_location' })).toEqual([]);
    expect(await search(agency.supervisor, { flag: 'mock_location' })).toEqual([
      created.id,
    ]);
  });
});
