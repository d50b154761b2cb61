import { verify } from 'node:crypto';
import { strFromU8, unzipSync } from 'fflate';
import { readSheet } from 'read-excel-file/node';
import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  test,
} from 'vitest';
import { zipOf } from '../src/services/deliverables/zip';
import { DOOR, northOf, samplePdf, startTestServer } from './support';
import { sha256 } from './support/builders';

const TODAY = { from: '2030-01-10', to: '2030-01-10' };

let server, agency;

beforeAll(async () => {
  server = await startTestServer();
  server.container.logger.level = 'silent';
  server.clock.set('2030-01-10T06:00:00Z');
});
beforeEach(async () => void (agency = await server.addAgency()));
afterAll(() => server.stop());

async function approvedCase(details = {}, visit = {}) {
  const made = await agency.addCase(details);
  const sent = await agency.submitVisit(made, visit);
  await agency.review(made, 'approve');
  return { ...made, ...sent };
}

const download = (route, { id }, user = agency.supervisor) =>
  user.send(route, { params: { id } });
const bundleOf = async made =>
  unzipSync((await download('caseEvidence', made)).body);
const jsonOf = bytes => JSON.parse(strFromU8(bytes));

const tamperWith = ({ id }) =>
  server.db
    .updateTable('cases')
    .set({ address: 'Elsewhere' })
    .where('id', '=', id)
    .execute();

describe.each(['caseReport', 'caseEvidence'])('%s', route => {
  test("is for the organisation's own supervisors, and goes in the activity log", async () => {
    const made = await approvedCase();
    const stranger = (await server.addAgency()).supervisor;

    expect((await download(route, made, server.anonymous)).status).toBe(401);
    expect((await download(route, made, agency.executive)).status).toBe(403);
    expect((await download(route, made, stranger)).status).toBe(404);
    expect((await download(route, made)).status).toBe(200);
    const { activity } = await agency.admin.call('listActivity', {
      query: { kind: 'export' },
    });
    expect(activity).toMatchObject([
      {
        actorName: agency.supervisor.name,
        details: { reference: made.reference },
      },
    ]);
  });

  test('is refused for a case that was changed in the database', async () => {
    const made = await approvedCase();
    await tamperWith(made);
    expect(await download(route, made)).toMatchObject({
      status: 422,
      body: { error: { code: 'evidence_damaged' } },
    });
  });

  test('is refused for a case that has lost a file', async () => {
    const made = await approvedCase();
    const { objectKey } = await server.db
      .selectFrom('attachmentPieces')
      .select('objectKey')
      .where('attachmentId', '=', made.record.attachments[0].id)
      .executeTakeFirstOrThrow();
    await server.container.mediaStore.delete(objectKey);
    expect((await download(route, made)).body.error.code).toBe(
      'evidence_damaged',
    );
  });

  test('has a safe file name, whatever the reference', async () => {
    const made = await agency.addCase({ reference: '../HL/"7"' });
    const { headers } = await download(route, made);
    expect(headers.get('content-disposition')).toMatch(
      /filename="?HL-7-(report\.pdf|evidence\.zip)/,
    );
  });
});

test.each([
  [
    'a photo that no program can open',
    { files: [{}, { bytes: Buffer.from('ffd8ffe0000102030405', 'hex') }] },
  ],
  [
    'no fix',
    {
      gpsLat: null,
      gpsLon: null,
      gpsAccuracyM: null,
      gpsFixAt: null,
      failedCaptures: 3,
    },
  ],
  ['a fix at the pole', { at: { lat: -90, lon: -180 } }],
  ['remarks that run over pages', { remarks: 'क्ष\n'.repeat(250) }],
])('a visit with %s still gets its report', async (_, visit) => {
  const { status, body } = await download(
    'caseReport',
    await approvedCase({}, visit),
  );
  expect(status).toBe(200);
  expect(body.toString('latin1')).toMatch(/^%PDF-.*%%EOF\n$/s);
});

describe('the sealed bundle', () => {
  test('lists every file with its hash, signed by the published key', async () => {
    const {
      SHA256SUMS: sums,
      'SHA256SUMS.sig': signature,
      ...files
    } = await bundleOf(await approvedCase());
    const key = await server.anonymous.call('evidenceKey');

    expect(verify(null, sums, key.toString(), signature)).toBe(true);
    expect(strFromU8(sums)).toBe(
      Object.entries(files)
        .map(([name, bytes]) => `${sha256(bytes)}  ${name}\n`)
        .join(''),
    );
  });

  test("holds the history, and each attempt's record and original files", async () => {
    const made = await agency.addCase();
    const first = await agency.submitVisit(made);
    await agency.review(made, 'refer_back');
    const proof = {
      kind: 'document',
      docType: 'id_proof',
      mime: 'application/pdf',
      bytes: samplePdf(),
    };
    await agency.submitVisit(made, { files: [{}, {}, proof] });
    const files = await bundleOf(made);

    expect(sha256(files['files/attempt-1/photo-2.jpg'])).toBe(
      sha256(first.contents[1]),
    );
    expect(sha256(files['files/attempt-2/document-1.pdf'])).toBe(
      sha256(proof.bytes),
    );
    expect(jsonOf(files['record.json']).verifications).toMatchObject([
      { attempt: 1 },
      { attempt: 2 },
    ]);
    expect(jsonOf(files['history.json'])).toEqual(
      (await agency.caseFile(made)).events,
    );
    expect(strFromU8(files['README.txt'])).toContain('NOT FINAL');
  });

  test('keeps a flag but nothing of the other case that raised it', async () => {
    const other = await approvedCase({ reference: 'OTHER-CASE' });
    const made = await approvedCase({
      addrLat: northOf(DOOR, 90_000).lat,
      address: 'Mill Road, Una',
    });
    await server.runJobs();
    expect(JSON.stringify(await agency.caseFile(made))).toContain(other.id);

    const files = await bundleOf(made);
    expect(jsonOf(files['record.json']).verifications[0].flags).toContainEqual(
      expect.objectContaining({ code: 'impossible_travel' }),
    );
    for (const trace of [other.id, other.reference, String(DOOR.lat)]) {
      expect(Buffer.concat(Object.values(files)).includes(trace)).toBe(false);
    }
  });
});

describe("the approved cases' zip", () => {
  const zipFor = query => agency.supervisor.send('approvedReports', { query });

  test("holds one client's approved reports under distinct names, and their sheet", async () => {
    await approvedCase({ reference: 'A/1', client: 'Ganga Bank' });
    await approvedCase({ reference: 'a-1', client: 'Ganga Bank' });
    await approvedCase({ reference: 'B-1', client: 'Kaveri Finance' });
    await agency.submitVisit(await agency.addCase({ client: 'Ganga Bank' }));
    const files = unzipSync(
      (await zipFor({ ...TODAY, client: 'Ganga Bank' })).body,
    );

    expect(Object.keys(files)).toEqual([
      'cases.xlsx',
      'A-1.pdf',
      'a-1 (2).pdf',
    ]);
    const [, ...rows] = await readSheet(Buffer.from(files['cases.xlsx']));
    expect(rows.map(([reference]) => reference).sort()).toEqual(['A/1', 'a-1']);
  });

  test('names a damaged case instead of reporting on it', async () => {
    await tamperWith(await approvedCase({ reference: 'BAD-1' }));
    await approvedCase({ reference: 'GOOD-1' });
    const files = unzipSync((await zipFor(TODAY)).body);

    expect(Object.keys(files)).toEqual([
      'cases.xlsx',
      'GOOD-1.pdf',
      'LEFT-OUT.txt',
    ]);
    expect(strFromU8(files['LEFT-OUT.txt'])).toContain('BAD-1');
  });

  test('says so when no case was approved', async () => {
    expect((await zipFor(TODAY)).body.error.code).toBe('no_reports');
  });
});

describe('a streamed zip', () => {
  test('breaks when an entry fails', async () => {
    async function* failing() {
      yield Buffer.alloc(10);
      throw new Error('The store went away');
    }
    await expect(
      zipOf([{ name: 'a', content: failing() }], new Date()).toArray(),
    ).rejects.toThrow('went away');
  });

  test('stops making entries when its reader leaves', async () => {
    let stopped = false;
    function* endless() {
      try {
        for (let n = 0; ; n++)
          yield { name: `${n}`, content: Buffer.alloc(100_000) };
      } finally {
        stopped = true;
      }
    }
    await zipOf(endless(), new Date()).take(3).toArray();
    await expect.poll(() => stopped).toBe(true);
  });
});
