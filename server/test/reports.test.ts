import { EXPORT_LIMITS, HOUR_MS } from '@doorproof/domain';
import { parse } from 'csv-parse/sync';
import { strFromU8, unzipSync } from 'fflate';
import { sql } from 'kysely';
import { readSheet } from 'read-excel-file/node';
import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  test,
} from 'vitest';
import { DOOR, northOf, startTestServer } from './support';

const DAY = { from: '2030-01-15', to: '2030-01-15' };

let server;
let agency;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  server.clock.set('2030-01-15T10:00+05:30');
  agency = await server.addAgency();
});

const report = (query = DAY) => agency.supervisor.call('getReport', { query });
const csvBytes = () => agency.supervisor.call('exportCsv', { query: DAY });
const csvRows = async () =>
  parse(await csvBytes(), { bom: true, columns: true });

async function visitedCase(details = {}, visit = {}) {
  const created = await agency.addCase(details);
  await agency.submitVisit(created, visit);
  return created;
}

async function mailTo({ email }) {
  await server.runJobs();
  return server.mailbox.filter(mail => mail.to === email);
}

describe('the report', () => {
  test('counts each case once, overall and for each executive', async () => {
    const other = await agency.addUser('executive', { name: 'Zoya Ali' });
    await agency.addUser('executive', { name: 'Idle Ira' });
    await agency.addUser('executive', { name: 'Gone', active: false });
    await agency.review(await visitedCase(), 'approve');
    await agency.review(
      await visitedCase({}, { outcome: 'negative', reasonCode: 'shifted' }),
      'reject',
    );
    await agency.addCase({ assigneeId: other.id });
    await (await server.addAgency()).addCase();

    expect(await report()).toMatchObject({
      total: 3,
      byStatus: { assigned: 1, submitted: 0, approved: 1, rejected: 1 },
      byOutcome: { positive: 1, negative: 1, untraceable: 0 },
      executives: [
        {
          name: 'Idle Ira',
          total: 0,
          turnaroundMs: null,
          locationMismatch: { share: 0 },
        },
        { id: agency.executive.id, byStatus: { approved: 1, rejected: 1 } },
        { id: other.id, total: 1, byStatus: { assigned: 1 } },
      ],
    });
  });

  test("puts a case on the organisation's day when it entered its status", async () => {
    const decidedLater = await visitedCase();
    for (const time of ['14T23:59', '15T00:00', '15T23:59', '16T00:00']) {
      server.clock.set(`2030-01-${time}+05:30`);
      await agency.addCase();
    }
    await agency.review(decidedLater, 'approve');

    expect(await report()).toMatchObject({
      total: 2,
      byStatus: { assigned: 2 },
    });
    const { cases } = await agency.supervisor.call('searchCases', {
      query: DAY,
    });
    expect(cases).toHaveLength(2);
  });

  test('takes the mismatch share over visits, with approximate pins apart', async () => {
    const away = { at: northOf(DOOR, 800) };
    await visitedCase({}, away);
    await visitedCase({ pinPrecision: 'postcode' }, away);
    await visitedCase({ pinPrecision: 'postcode' });
    await agency.addCase();
    const mended = await visitedCase({}, away);
    await agency.review(mended, 'refer_back');
    await agency.submitVisit(mended);

    const { locationMismatch, executives } = await report();
    expect(locationMismatch).toEqual({
      flagged: 2,
      approximate: 1,
      total: 4,
      share: 0.5,
    });
    expect(executives[0].byFlag.location_mismatch).toBe(2);
  });

  test('times a visit from creation, and calls it late only after its due date', async () => {
    const [prompt, late] = [await agency.addCase(), await agency.addCase()];
    server.clock.set('2030-01-15T23:00+05:30');
    await agency.submitVisit(prompt);
    server.clock.set('2030-01-16T01:00+05:30');
    await agency.submitVisit(late);

    const { onTime, turnaroundMs } = await report({ ...DAY, to: '2030-01-16' });
    expect(onTime).toEqual({ count: 1, share: 0.5 });
    expect(turnaroundMs / HOUR_MS).toBeCloseTo(14, 1);
  });

  test('stays true through edits and crossing bulk changes', async () => {
    const { supervisor, executive } = agency;
    const other = await agency.addUser('executive', { name: 'Zoya Ali' });
    const holders = [executive, other, executive, other, executive, other];
    const cases = await Promise.all(
      holders.map(({ id }) =>
        agency.addCase({ assigneeId: id, client: 'Ravi Bank' }),
      ),
    );
    const swap = (moved, index) =>
      supervisor.call('changeCases', {
        body: {
          action: 'reassign',
          caseIds: [moved.id],
          assigneeId: holders.at(index - 1).id,
          note: 'Swapped',
        },
      });
    await Promise.all(cases.map(swap));
    await supervisor.call('updateCase', {
      params: cases[0],
      body: { client: 'Beas Finance' },
    });
    await supervisor.call('updateCase', {
      params: cases[1],
      body: { status: 'cancelled' },
    });

    expect((await report()).total).toBe(6);
    expect(
      (await report({ ...DAY, client: 'Ravi Bank' })).executives,
    ).toMatchObject([
      { id: executive.id, byStatus: { assigned: 2, cancelled: 1 } },
      { id: other.id, byStatus: { assigned: 2, cancelled: 0 } },
    ]);
  });

  test('gains the flags that later checks raise', async () => {
    const startedAt = new Date(server.clock.now() - 20_000).toISOString();
    await visitedCase(
      {},
      {
        startedAt,
        capturedAt: startedAt,
        gpsFixAt: startedAt,
        files: [{ takenAt: startedAt }, { takenAt: startedAt }],
      },
    );
    await visitedCase({ addrLat: northOf(DOOR, 300_000).lat });
    await server.runJobs();

    const { byFlag } = await report();
    expect(byFlag.short_visit).toBe(1);
    expect(byFlag.impossible_travel).toBeGreaterThan(0);
  });

  test('can be narrowed to one client, and so can the export', async () => {
    await agency.addCase({ client: 'Ravi Bank' });
    await agency.addCase({ client: 'Beas Finance' });
    const query = { ...DAY, client: 'Ravi Bank' };

    expect((await report(query)).total).toBe(1);
    const { body, headers } = await agency.supervisor.send('exportCsv', {
      query,
    });
    expect(parse(body, { bom: true, columns: true })).toMatchObject([
      { Client: 'Ravi Bank' },
    ]);
    expect(headers.get('content-disposition')).toContain(
      'cases-ravi-bank-2030-01-15-to-2030-01-15.csv',
    );
  });

  test.each([
    [
      { ...DAY, to: '2030-01-14' },
      { to: 'The end date is before the start date.' },
    ],
    [{ ...DAY, from: '2030-02-30' }, { from: 'Enter a real date.' }],
    [{ from: DAY.from }, { to: 'This is required.' }],
  ])('refuses the range %j on the field at fault', async (query, fields) => {
    const { status, body } = await agency.supervisor.send('getReport', {
      query,
    });
    expect([status, body.error.fields]).toEqual([422, fields]);
  });
});

describe('an export', () => {
  const RISKY = {
    reference: '000451',
    customerPhone: '+919800000011',
    customerName: '@राजेश "Raju", Jr',
  };
  const remarks = '=1+1\nand a second line';

  test('as CSV has a byte order mark, and one row a case in plain words', async () => {
    const revisited = await visitedCase({ reference: 'A' });
    await agency.review(revisited, 'refer_back');
    await agency.submitVisit(revisited, {
      outcome: 'untraceable',
      reasonCode: 'door_locked',
      phoneConfirmed: false,
    });
    await agency.addCase({ reference: 'B' });

    expect([...(await csvBytes()).subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
    expect(await csvRows()).toMatchObject([
      {
        Reference: 'A',
        Attempt: '2',
        Reason: 'Door locked',
        'Phone confirmed': 'No',
        Created: '2030-01-15 10:00',
        'On time': 'Yes',
      },
      {
        Reference: 'B',
        Status: 'Assigned',
        Executive: 'Imran Khan',
        Outcome: '',
        'On time': '',
      },
    ]);
  });

  test('as CSV lets a spreadsheet run nothing', async () => {
    await visitedCase(RISKY, { remarks });
    expect(await csvRows()).toMatchObject([
      {
        Reference: '000451',
        Phone: "'+919800000011",
        'Customer name': `'${RISKY.customerName}`,
        Remarks: `'${remarks}`,
      },
    ]);
  });

  test('as Excel shows text as typed, with real dates and no formula', async () => {
    await visitedCase(RISKY, { remarks });
    const file = await agency.supervisor.call('exportSheet', { query: DAY });
    const [headings, cells] = await readSheet(file);

    expect(headings).toEqual(Object.keys((await csvRows())[0]));
    expect(
      Object.fromEntries(
        headings.map((heading, index) => [heading, cells[index]]),
      ),
    ).toMatchObject({
      Reference: '000451',
      Phone: '+919800000011',
      'Customer name': RISKY.customerName,
      Remarks: remarks,
      'Due date': new Date('2030-01-15'),
      Attempt: 1,
    });
    expect(
      strFromU8(unzipSync(file)['xl/worksheets/sheet1.xml']),
    ).not.toContain('<f>');
  });

  test('by mail brings the same CSV to the person who asked', async () => {
    await visitedCase();
    await agency.supervisor.call('mailExport', { body: DAY });
    expect(await mailTo(agency.supervisor)).toMatchObject([
      {
        subject: 'Doorproof cases, 15 Jan 2030',
        attachments: [{ content: await csvBytes() }],
      },
    ]);
  });

  test('by mail is dropped when the person is deactivated before it goes', async () => {
    await agency.supervisor.call('mailExport', { body: DAY });
    await agency.admin.call('updateUser', {
      params: { id: agency.supervisor.id },
      body: { active: false },
    });
    expect(await mailTo(agency.supervisor)).toEqual([]);
  });

  test('too large for mail or Excel says so, and still downloads whole', async () => {
    const { id } = await agency.addCase();
    const copied = sql`org_id, customer_name, customer_phone, visit_type, address, addr_lat, addr_lon,
      pin_precision, due_date, assignee_id, created_by, status, created_at, status_changed_at, updated_at, chain_head`;
    await sql`
      insert into cases (id, reference, ${copied})
      select gen_random_uuid(), copy, ${copied}
      from cases, generate_series(1, ${EXPORT_LIMITS.mail}) as copy where id = ${id}`.execute(
      server.db,
    );

    await agency.supervisor.call('mailExport', { body: DAY });
    expect(await mailTo(agency.supervisor)).toMatchObject([
      {
        text: expect.stringMatching(/too large for mail.*\/desk\/reports/),
        attachments: [],
      },
    ]);
    expect(
      await agency.supervisor.send('exportSheet', { query: DAY }),
    ).toMatchObject({
      status: 413,
      body: { error: { code: 'too_many_cases' } },
    });
    const lines = String(await csvBytes())
      .trim()
      .split('\r\n')
      .slice(1);
    expect([lines.length, new Set(lines).size]).toEqual([
      EXPORT_LIMITS.mail + 1,
      EXPORT_LIMITS.mail + 1,
    ]);
  });

  test('of any kind goes to the activity log', async () => {
    await csvBytes();
    await agency.supervisor.call('exportSheet', { query: DAY });
    await agency.supervisor.call('mailExport', { body: DAY });

    const { activity } = await agency.admin.call('listActivity', {
      query: { kind: 'export' },
    });
    expect(activity).toMatchObject(
      ['mail', 'sheet', 'csv'].map(file => ({
        actorName: 'Sunil Mehta',
        details: { file, ...DAY },
      })),
    );
  });
});
