import { randomUUID } from 'node:crypto';
import { beforeAll, expect, it } from 'vitest';
import { sampleCase } from '../fake-api';
import { expectRefusal, idsOf, type Agency, type OpenAgency } from './agency';

export function casesContract(open: OpenAgency) {
  let agency: Agency;
  let colleague: Agency['executive'];
  const pull = async (since = '', by = agency.executive) =>
    (await by.get('/cases', { params: { since } })).data;
  const search = async params =>
    (await agency.supervisor.get('/cases/search', { params })).data;
  const historyOf = async found =>
    (await agency.caseFile(found)).events.map(event => event.toStatus);

  beforeAll(async () => {
    agency = await open();
    colleague = await agency.hire('executive');
  });

  it('creates an Assigned case with a reference, once for each id', async () => {
    const details = { id: randomUUID(), customerName: 'Only Once' };
    const created = await agency.newCase(details);
    await agency.newCase(details);
    expect(created).toMatchObject({
      ...sampleCase(agency.executive.id),
      ...details,
      status: 'assigned',
      createdBy: agency.supervisor.id,
      reference: expect.stringMatching(/\d/),
    });
    expect((await search({ q: 'only once' })).cases).toHaveLength(1);
  });

  it('names the field at fault in a case', async () => {
    const { supervisor, executive } = agency;
    await agency.newCase({ reference: '000451' });
    for (const [field, value] of [
      ['customerName', ' '],
      ['customerPhone', 'call me'],
      ['addrLat', 91],
      ['dueDate', '2031-02-30'],
      ['assigneeId', supervisor.id],
      ['reference', '000451'],
    ] as const) {
      const body = { ...sampleCase(executive.id), [field]: value };
      expectRefusal(await supervisor.post('/cases', body), 422, field);
    }
  });

  it('hides a case from other executives and other organisations', async () => {
    const { id } = await agency.newCase();
    const rival = await open();
    expectRefusal(await colleague.get(`/cases/${id}`), 404);
    expectRefusal(await rival.supervisor.get(`/cases/${id}`), 404);
    expect(idsOf((await pull('', colleague)).cases)).not.toContain(id);
  });

  it('pulls only what changed since the cursor', async () => {
    const { cursor } = await pull();
    const created = await agency.newCase();
    const next = await pull(cursor);
    expect(next).toMatchObject({
      cases: [created],
      removedIds: [],
      more: false,
    });
    expect((await pull(next.cursor)).cases).toEqual([]);
  });

  it('names the reassigned, cancelled and decided cases as removed', async () => {
    const [moved, cancelled, decided] = await Promise.all(
      [1, 2, 3].map(() => agency.newCase()),
    );
    await agency.submit(decided);
    const { cursor } = await pull();
    await agency.supervisor.patch(`/cases/${moved.id}`, {
      assigneeId: colleague.id,
    });
    await agency.cancel(cancelled);
    await agency.review(decided, { decision: 'approve' });

    const { cases, removedIds } = await pull(cursor);
    expect(cases).toEqual([]);
    expect(removedIds.sort()).toEqual(
      idsOf([moved, cancelled, decided]).sort(),
    );
  });

  it('answers 400 bad_cursor to a cursor that it cannot use', async () => {
    const reply = await agency.executive.get('/cases?since=yesterday');
    expectRefusal(reply, 400);
    expect(reply.data.error.code).toBe('bad_cursor');
  });

  it('searches with filters, newest first, a page at a time', async () => {
    const client = 'Beas Bank';
    const older = await agency.newCase({ client });
    const newer = await agency.newCase({ client, assigneeId: colleague.id });
    await agency.submit(older, { gpsLat: older.addrLat + 0.01 });

    const first = await search({ client, limit: 1 });
    const second = await search({ client, limit: 1, cursor: first.cursor });
    expect([idsOf(first.cases), first.more]).toEqual([[newer.id], true]);
    expect([idsOf(second.cases), second.more]).toEqual([[older.id], false]);
    for (const [filter, found] of [
      [{ q: newer.reference }, [newer]],
      [{ status: 'submitted' }, [older]],
      [{ assigneeId: colleague.id }, [newer]],
      [{ flag: 'location_mismatch' }, [older]],
      [{ from: '2001-01-01', to: '2001-01-02' }, []],
    ]) {
      const { cases } = await search({ client, ...filter });
      expect(idsOf(cases)).toEqual(idsOf(found));
    }
  });

  it.each(['asc', 'desc'])(
    'lists a batch as if typed in row by row, in %s order',
    async order => {
      const { id: assigneeId } = await agency.hire('executive');
      const cases = Array.from({ length: 12 }, () => ({
        ...sampleCase(assigneeId),
        id: randomUUID(),
      }));
      await agency.supervisor.post('/cases/batch', { cases });
      await agency.cancel(cases[6]);

      const listed = [];
      for (let page; page?.more !== false;) {
        page = await search({
          assigneeId,
          order,
          limit: 5,
          cursor: page?.cursor,
        });
        listed.push(...page.cases);
      }
      expect(idsOf(listed)).toEqual(
        idsOf(order === 'asc' ? cases : cases.reverse()),
      );
    },
  );

  it('edits and cancels a case only while it is Assigned', async () => {
    const found = await agency.newCase({ client: 'Ravi Finance' });
    const edit = () =>
      agency.supervisor.patch(`/cases/${found.id}`, { address: '2 New Road' });
    expect((await edit()).data).toMatchObject({
      address: '2 New Road',
      client: 'Ravi Finance',
      reference: found.reference,
    });
    await agency.start(found);
    expectRefusal(await edit(), 422);
    expectRefusal(await agency.cancel(found), 422);
  });

  it('starts a case once, however often it is told', async () => {
    const found = await agency.newCase();
    const verificationId = randomUUID();
    await agency.start(found, { verificationId });
    const again = await agency.start(found, { verificationId });
    expect(again.data.status).toBe('in_progress');
    expect(await historyOf(found)).toEqual(['assigned', 'in_progress']);

    await agency.submit(found, { id: verificationId });
    await agency.review(found, { decision: 'refer_back', note: 'Once more.' });
    const late = await agency.start(found, { verificationId });
    expect(late.data.status).toBe('referred_back');
  });

  it('refuses the start of a cancelled case with 409', async () => {
    const found = await agency.newCase();
    await agency.cancel(found);
    const reply = await agency.start(found);
    expectRefusal(reply, 409);
    expect(reply.data.error.message).toBe('Case no longer assigned to you');
  });

  it('reassigns a started case, given a note', async () => {
    const found = await agency.newCase();
    await agency.start(found);
    const assigneeId = colleague.id;
    expectRefusal(await agency.reassign(found, { assigneeId }), 422, 'note');
    const { data } = await agency.reassign(found, { assigneeId, note: 'Ill.' });
    expect(data).toMatchObject({ status: 'assigned', assigneeId });
  });

  it('withdraws a started case with both events', async () => {
    const found = await agency.newCase();
    await agency.start(found);
    await agency.reassign(found, { cancel: true, note: 'The bank withdrew.' });
    expect(await historyOf(found)).toEqual([
      'assigned',
      'in_progress',
      'assigned',
      'cancelled',
    ]);
  });

  it.each([
    ['approve', 'approved'],
    ['reject', 'rejected'],
    ['refer_back', 'referred_back'],
  ])(
    'takes the decision %s on a Submitted case only',
    async (decision, status) => {
      const found = await agency.newCase();
      const body = { decision, note: 'As discussed.' };
      expectRefusal(await agency.review(found, body), 422);
      await agency.submit(found);
      const { data } = await agency.review(found, body);
      expect(data).toMatchObject({ status, reviewNote: 'As discussed.' });
      expect((await agency.caseFile(found)).events.at(-1)).toMatchObject({
        actorId: agency.supervisor.id,
        fromStatus: 'submitted',
        toStatus: status,
      });
    },
  );

  it('refuses a decision without its note, or on an attempt that is not the latest', async () => {
    const found = await agency.newCase();
    const first = await agency.submit(found);
    expectRefusal(
      await agency.review(found, { decision: 'reject' }),
      422,
      'note',
    );
    await agency.review(found, { decision: 'refer_back', note: 'Once more.' });
    await agency.submit(found);
    const stale = { decision: 'approve', verificationId: first.body.id };
    expectRefusal(await agency.review(found, stale), 422);
  });
}
