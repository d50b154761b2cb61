import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request as httpRequest } from 'node:http';
import { check, LIMITS, MB, ROUTES, validateVisit } from '@doorproof/domain';
import { flattenObject, range } from 'es-toolkit';
import { set } from 'es-toolkit/compat';
import { strFromU8, unzipSync } from 'fflate';
import { describe, expect, onTestFinished, vi } from 'vitest';
import { buildVisit, caseDetails, samplePhoto, sendFiles } from './support';
import {
  expectFaultyFields,
  expectRefusal,
  serveEachTest,
} from './support/each-test';

const { server, test } = await serveEachTest();

const ALWAYS = { from: '1900-01-01', to: '2999-12-31' };

const ODD_VALUES = {
  'control characters': 'NUL \0, half \ud83d, \uffff \u202e\u007f\r\nBcc: x',
  'every kind of quote': `=1+1'"\\%_{a,"b"}</t>&$1 {{max}} ) Tj \\`,
  'many scripts': 'श्री ि ্ ੍ ఁ ಼ ് اردو 住所 👩‍👩‍👧 e\u0301',
  'one endless word': String.fromCodePoint(
    ...range(500).map(at => 0xac00 + ((at * at * 7919) % 11_171)),
  ),
  'a blank': ' ',
  'the first day': ALWAYS.from,
  'the last day': ALWAYS.to,
  'the first instant': '1900-01-01T00:00:00.123456789Z',
  'the last instant': '2999-12-31T23:59:59+14:00',
  'a huge number': Number.MAX_VALUE,
  'a tiny number': Number.MIN_VALUE,
  'a pole': -90,
  'the date line': -180,
  zero: 0,
  null: null,
};

/** The sound input, with the odd value in every field that will have it. */
const soak = (sound, odd, isAllowed) =>
  Object.keys(flattenObject(sound)).reduce((input, path) => {
    const soaked = set(structuredClone(input), path, odd);
    return isAllowed(soaked) ? soaked : input;
  }, sound);

test.for(Object.keys(ODD_VALUES))(
  '%s, wherever it is allowed, goes from a new case to its exports',
  async (name, { agency }) => {
    const { admin, executive } = agency;
    const odd = ODD_VALUES[name];
    const callWith = (route, part, sound, params?) =>
      admin.call(route, {
        params,
        [part]: soak(sound, odd, input => check(ROUTES[route][part], input).ok),
      });

    const extras = {
      reference: 'R',
      client: 'C',
      clientReference: 'A',
      instructions: 'I',
    };
    const created = await callWith(
      'createCase',
      'body',
      caseDetails(executive, extras),
    );
    await callWith('updateUser', 'body', { name: 'Imran' }, executive);

    const visit = await buildVisit(created, {
      files: [{ caption: 'Door', accuracyM: 5 }, {}],
      failedCaptures: LIMITS.gps.captures,
    });
    const record = soak(visit.record, odd, input => {
      const { ok, value } = check(ROUTES.sendVerification.body, input);
      return ok && validateVisit(value, created).length === 0;
    });
    await executive.call('sendVerification', { body: record });
    await sendFiles(executive, visit);
    await server.runJobs();
    const repeat = await executive.call('sendVerification', { body: record });
    expect(repeat.verification).toMatchObject({
      state: 'accepted',
      checksPending: false,
    });

    await callWith(
      'reviewCase',
      'body',
      { decision: 'approve', note: 'Seen' },
      created,
    );
    await callWith('searchCases', 'query', {
      q: 'a',
      client: 'C',
      dueTo: ALWAYS.to,
      ...ALWAYS,
    });
    await callWith('geocode', 'query', { q: 'a' });
    await admin.call('reverseGeocode', {
      query: { lat: created.addrLat, lon: created.addrLon },
    });
    await callWith('getReport', 'query', { client: 'C', ...ALWAYS });
    await callWith('previewLines', 'body', {
      headings: ['Name', 'Phone', 'Address', 'Due', 'Lat'],
      mapping: [
        'customerName',
        'customerPhone',
        'address',
        'dueDate',
        'addrLat',
      ],
      visitType: 'office',
      lines: [
        { line: 2, cells: ['Ravi', '9800000011', 'House 1', '1-Feb-31', '30'] },
      ],
    });
    await admin.call('caseEvidence', { params: created });
    const workbook = unzipSync(
      await admin.call('exportSheet', { query: ALWAYS }),
    );
    expect(strFromU8(workbook['xl/worksheets/sheet1.xml'])).not.toMatch(
      /Infinity|NaN/,
    );
  },
);

describe('a photo', () => {
  const START_OF_FRAME = Buffer.of(0xff, 0xc0);

  function claiming(photo, edgePx) {
    const frame = photo.indexOf(START_OF_FRAME);
    photo.writeUInt16BE(edgePx, frame + 5);
    photo.writeUInt16BE(edgePx, frame + 7);
    return photo;
  }

  const SPOILT = {
    'is only the first bytes of a JPEG': photo => photo.subarray(0, 3),
    'is cut short': photo => photo.subarray(0, 2000),
    'has padding before a marker': photo =>
      Buffer.concat([photo.subarray(0, 2), Buffer.of(0xff), photo.subarray(2)]),
    'claims 60 million pixels': photo => claiming(photo, 7800),
    'claims four billion pixels': photo => claiming(photo, 65_000),
  };

  test.for(Object.keys(SPOILT))(
    'that %s stops neither the checks nor the report',
    async (fault, { agency }) => {
      const created = await agency.addCase();
      const { record } = await agency.submitVisit(created, {
        files: [{ bytes: SPOILT[fault](await samplePhoto()) }, {}],
      });
      await server.runJobs();
      expect((await agency.caseFile(created)).case.checksPending).toBe(false);

      await agency.supervisor.call('getAttachment', {
        params: { remoteHandle: record.attachments[0].id },
        query: { size: 'thumb' },
      });
      const report = await agency.supervisor.call('caseReport', {
        params: created,
      });
      const widths = report.toString('latin1').match(/(?<=\/Width )\d+/g);
      expect(Math.max(...widths)).toBeLessThanOrEqual(LIMITS.photo.longEdgePx);
    },
  );
});

describe('a request', () => {
  const authorised = async user => ({
    authorization: `Bearer ${await user.token()}`,
  });

  test.for([
    ['broken JSON', 'POST /cases', '{"a":', 400, 'bad_request'],
    ['a list for a body', 'POST /cases', '[]', 400, 'bad_request'],
    [
      'endless nesting',
      'POST /cases',
      `{"a":${'['.repeat(1e5)}${']'.repeat(1e5)}}`,
      400,
      'bad_request',
    ],
    [
      'a body over its limit',
      'POST /cases',
      `"${'a'.repeat(MB)}"`,
      413,
      'too_large',
    ],
    [
      'a form that is not multipart',
      'POST /attachments',
      '{}',
      400,
      'bad_request',
    ],
    ['a broken escape in its path', 'GET /cases/%E0', null, 400, 'bad_request'],
    ['an id that is no UUID', 'GET /cases/12', null, 404, 'not_found'],
    [
      'an unknown method',
      `DELETE /cases/${randomUUID()}`,
      null,
      404,
      'not_found',
    ],
    [
      'a long `since`',
      `GET /cases?since=${'1'.repeat(2000)}`,
      null,
      400,
      'bad_cursor',
    ],
    [
      'a long cursor',
      `GET /users?cursor=${'1'.repeat(2000)}`,
      null,
      400,
      'bad_cursor',
    ],
    [
      'a blank for a number',
      'GET /reverse?lat=%20&lon=1',
      null,
      422,
      'validation',
    ],
  ])(
    'with %s gets a JSON error',
    async ([, line, body, status, code], { agency }) => {
      const [method, path] = line.split(' ');
      const headers = await authorised(agency.supervisor);
      const response = await fetch(server.url + path, {
        method,
        headers,
        body,
      });
      expectRefusal(
        { status: response.status, body: await response.json() },
        status,
        code,
      );
      expect(response.headers.get('cache-control')).toBe('no-store');
    },
  );

  test.for([200, 50_000])(
    'with %i faulty cells in a row gets one problem for them all',
    async (count, { agency }) => {
      const lines = [{ line: 2, cells: Array(count).fill(0) }];
      expectFaultyFields(
        await agency.supervisor.send('previewLines', {
          body: { headings: [], lines },
        }),
        'lines.0.cells',
      );
    },
  );

  test('with an endless file is refused as soon as it passes the limit', async ({
    agency,
  }) => {
    const upload = httpRequest(`${server.url}/cases/import`, {
      method: 'POST',
      headers: {
        ...(await authorised(agency.supervisor)),
        'content-type': 'multipart/form-data; boundary=b',
      },
    });
    upload.write(
      '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n',
    );
    upload.write(Buffer.alloc(ROUTES.previewSheet.maxBytes + MB));
    const [reply] = await once(upload, 'response');
    upload.destroy();
    expect(reply.statusCode).toBe(413);
  });
});

test("one sender can't fill a case with records, nor keep a colleague's out", async ({
  agency,
}) => {
  const created = await agency.addCase();
  const draft = () => ({
    body: {
      id: randomUUID(),
      caseId: created.id,
      startedAt: created.createdAt,
      deviceId: 'phone',
      incomplete: true,
    },
  });
  const drafts = range(LIMITS.recordsPerCase).map(draft);
  for (const request of [...drafts, drafts[0]]) {
    expect(
      (await agency.executive.send('sendVerification', request)).status,
    ).toBe(409);
  }
  expectFaultyFields(
    await agency.executive.send('sendVerification', draft()),
    'caseId',
  );

  const colleague = await agency.addUser();
  await agency.supervisor.call('updateCase', {
    params: created,
    body: { assigneeId: colleague.id },
  });
  await agency.submitVisit(created, { by: colleague });
});

test('a value that the database refuses stays out of the log', async ({
  agency,
}) => {
  const { pool, logger } = server.container;
  const logged = vi.spyOn(logger, 'error').mockImplementationOnce(() => {});
  await pool.query(
    'alter table cases add constraint numbered check (customer_name::int > 0) not valid',
  );
  onTestFinished(() =>
    pool.query('alter table cases drop constraint numbered'),
  );

  await expect(agency.addCase({ customerName: 'Zyxwv' })).rejects.toThrow(
    '500',
  );
  expect(logged.mock.lastCall[0].code).toBe('22P02');
  expect(JSON.stringify(logged.mock.calls)).not.toContain('Zyxwv');
});
