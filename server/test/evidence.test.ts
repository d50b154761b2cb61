import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@doorproof/domain';
import { sql } from 'kysely';
import sharp from 'sharp';
import { describe, expect } from 'vitest';
import { findDamage } from '../src/services/audit/find-damage';
import { verifyEveryCase } from '../src/services/audit/verify-cases';
import { readCaseRecords } from '../src/services/cases/case-file';
import { runChecks } from '../src/services/checks/run-checks';
import { decrypt } from '../src/services/keys/encryption';
import { storedKey } from '../src/services/keys/stored-key';
import { buildVisit, DOOR, northOf, samplePhoto } from './support';
import { edit, serveEachTest } from './support/each-test';

const { server, test } = await serveEachTest();

async function submittedCase(agency) {
  const created = await agency.addCase();
  const { record } = await agency.submitVisit(created, { gpsMocked: true });
  return { id: created.id, visit: record.id, file: record.attachments[0].id };
}

const runSql = (statement: string, ids) =>
  sql
    .raw(statement.replace(/:(\w+)/g, (_, name) => `'${ids[name]}'`))
    .execute(server.db);

test('the database refuses to delete or change collected data', async ({
  agency,
}) => {
  const ids = await submittedCase(agency);
  const tables = [
    'cases',
    'verifications',
    'attachments',
    'attachment_pieces',
    'audit_events',
  ];
  for (const statement of [
    ...tables.flatMap(table => [
      `delete from ${table}`,
      `truncate ${table} cascade`,
    ]),
    `update verifications set remarks = 'Rewritten'`,
    `update verifications set state = 'refused'`,
    `update verifications set flags = '[]'`,
    `update attachments set received_bytes = 0`,
    `update attachments set caption = 'Rewritten'`,
    `update audit_events set note = 'Rewritten'`,
  ]) {
    await expect(runSql(statement, ids), statement).rejects.toThrow(
      'is refused',
    );
  }
});

test('the listing of a file that is still to come is frozen too', async ({
  agency,
}) => {
  const { record } = await buildVisit(await agency.addCase());
  await agency.executive.call('sendVerification', { body: record });
  await expect(
    server.container.pool.query(
      `update attachments set sha256 = 'another', received_bytes = 1 where verification_id = $1`,
      [record.id],
    ),
  ).rejects.toThrow('is refused');
});

describe('verify', () => {
  const damageTo = async ({ id }) =>
    findDamage(server.container, await readCaseRecords(server, id));

  function tamper(statement, ids) {
    const [, table] = /(?:update|from) (\w+)/.exec(statement);
    return runSql(
      `alter table ${table} disable trigger user; ${statement}; alter table ${table} enable trigger user`,
      ids,
    );
  }

  test('finds nothing wrong after a long and honest history', async ({
    agency,
  }) => {
    const created = await agency.addCase({ addrLat: 30.1 + 0.2 });
    await edit(agency.supervisor, created, { client: 'Lotus Bank' });
    await agency.submitVisit(created, {
      startedAt: new Date().toISOString(),
      caseSeen: created,
    });
    await expect(agency.submitVisit(created)).rejects.toThrow('409');
    await agency.review(created, 'refer_back');
    await agency.submitVisit(created, {
      at: DOOR,
      yearsAtAddress: 0.1,
      submittedOffline: true,
    });
    await server.runJobs();
    await agency.review(created, 'approve');
    expect(await damageTo(created)).toEqual([]);
  });

  test.for([
    [
      `update verifications set remarks = 'Rewritten' where id = :visit`,
      /not as it was submitted/,
    ],
    [
      `update verifications set flags = '[]' where id = :visit`,
      /not as it was submitted/,
    ],
    [
      `update attachments set sha256 = repeat('0', 64) where id = :file`,
      /not as it was submitted/,
    ],
    [
      `update audit_events set at = now() where case_id = :id and action = 'start'`,
      /changed at event 2/,
    ],
    [
      `delete from audit_events where case_id = :id and action = 'start'`,
      /changed at event 2/,
    ],
    [
      `delete from audit_events where case_id = :id and action = 'submit'`,
      /lost its last events/,
    ],
    [`update cases set status = 'approved' where id = :id`, /status/],
    [`update cases set outcome = 'negative' where id = :id`, /outcome/],
    [
      `update verifications set checks_pending = false where id = :visit`,
      /flags of the visit/,
    ],
    [`update cases set flag_codes = '{}' where id = :id`, /flags of the case/],
    [`update cases set address = 'Elsewhere' where id = :id`, /details/],
  ])('shows: %s', async ([statement, sentence], { agency }) => {
    const ids = await submittedCase(agency);
    await tamper(statement, ids);
    expect((await damageTo(ids))[0]).toMatch(sentence);
  });

  test('shows a later flag that was removed, even once the checks have run again', async ({
    agency,
  }) => {
    const files = [{ bytes: await samplePhoto() }, {}];
    await agency.submitVisit(await agency.addCase(), { files });
    const created = await agency.addCase();
    const { record } = await agency.submitVisit(created, { files });
    await server.runJobs();
    await tamper(
      `update verifications set flags = '[]' where id = :visit; delete from photo_prints`,
      { visit: record.id },
    );
    expect((await damageTo(created))[0]).toMatch(/flags of the visit/);

    await runChecks(server.container, {
      orgId: created.orgId,
      caseId: created.id,
      verificationId: record.id,
    });
    expect((await damageTo(created))[0]).toMatch(/flags of the visit/);
  });

  test('names the cases whose files have lost a bit or are gone', async ({
    agency,
  }) => {
    const [flipped, emptied, sound] = [
      await submittedCase(agency),
      await submittedCase(agency),
      await submittedCase(agency),
    ];
    await server.runJobs();
    const pathOf = async ids => {
      const { rows } = await runSql(
        'select object_key from attachment_pieces where attachment_id = :file',
        ids,
      );
      return join(server.mediaDir, rows[0].objectKey);
    };
    const bytes = await readFile(await pathOf(flipped));
    bytes[100] ^= 1;
    await writeFile(await pathOf(flipped), bytes);
    await rm(await pathOf(emptied));

    const damageById = {};
    for await (const { id, damage } of verifyEveryCase(server.container)) {
      damageById[id] = damage;
    }
    expect(damageById).toMatchObject({
      [flipped.id]: [`The photo ${flipped.file} is missing or damaged.`],
      [emptied.id]: [`The photo ${emptied.file} is missing or damaged.`],
      [sound.id]: [],
    });
  });
});

describe('stored secrets', () => {
  test('an object of format 1 opens, and only under its own name', () => {
    const frozen = Buffer.from(
      'AVyx2Try/fX5b9MgwzY6saKPo9GmAKt6hnUtxrqQ7CpCoO4e0rmmfgkL',
      'base64',
    );
    const key = Buffer.alloc(32, 7);
    expect(String(decrypt(key, '2027-01-07/a/sample', frozen))).toBe(
      '%PDF-evidence',
    );
    expect(decrypt(key, '2027-01-07/a/other', frozen)).toBeNull();
  });

  test('processes that start together agree on a key, and a wrong MEDIA_KEY is named', async () => {
    const read = (secrets = server.container.secrets) =>
      storedKey('sample')({ db: server.db, secrets });
    const [one, other] = await Promise.all([read(), read()]);
    expect(one).toEqual(other);
    await expect(read({ mediaKey: Buffer.alloc(32) })).rejects.toThrow(
      'MEDIA_KEY',
    );
  });
});

const MORNING = Date.parse('2027-01-05T09:00:00+05:30');
const at = (minutes: number) => new Date(MORNING + minutes * MINUTE_MS);

/** A case `km` north of the usual door, with a visit that ended `minutes` into the day. */
async function visitOf(
  agency,
  { km = 0, minutes = 0, pinPrecision = 'building', ...changes } = {},
) {
  const created = await agency.addCase({
    addrLat: northOf(DOOR, km * 1000).lat,
    pinPrecision,
  });
  return {
    ...created,
    ...(await agency.submitVisit(created, {
      endedAt: at(minutes),
      ...changes,
    })),
  };
}

async function flagsOn(agency, ...cases) {
  await server.runJobs();
  const files = await Promise.all(cases.map(agency.caseFile));
  return files.map(file => file.verifications.at(-1).flags);
}

describe('the background checks', () => {
  test('are pending until they have run, and a second run adds nothing', async ({
    agency,
  }) => {
    const hasty = await visitOf(agency, { startedAt: at(-0.5).toISOString() });
    const expectChecks = async (checksPending, flagCodes) =>
      expect(await agency.caseFile(hasty)).toMatchObject({
        case: { checksPending, flagCodes },
        verifications: [
          { checksPending, flags: flagCodes.map(code => ({ code })) },
        ],
      });
    await expectChecks(true, []);
    await server.runJobs();
    await runChecks(server.container, {
      orgId: hasty.orgId,
      caseId: hasty.id,
      verificationId: hasty.record.id,
    });
    await expectChecks(false, ['short_visit']);
  });

  test('find a photo again after resizing, recompression and a new stamp', async ({
    agency,
  }) => {
    const bytes = await samplePhoto();
    const stamp = {
      create: { width: 200, height: 40, channels: 3, background: 'black' },
    };
    const copy = await sharp(bytes)
      .resize(400)
      .composite([{ input: stamp, gravity: 'southwest' }])
      .jpeg({ quality: 50 })
      .toBuffer();
    const honest = await visitOf(agency, { files: [{ bytes }, {}] });
    const copied = await visitOf(agency, {
      minutes: 60,
      files: [{}, { bytes: copy }],
    });
    const other = {
      caseId: honest.id,
      reference: honest.reference,
      remoteHandle: honest.record.attachments[0].id,
    };
    expect(await flagsOn(agency, honest, copied)).toEqual([
      [],
      [
        {
          code: 'reused_photo',
          attachmentId: copied.record.attachments[1].id,
          other,
        },
      ],
    ]);

    const foreign = await server.addAgency();
    expect(
      await flagsOn(
        foreign,
        await visitOf(foreign, { files: [{ bytes }, {}] }),
      ),
    ).toEqual([[]]);
  });

  test('flag a photo from another place or day', async ({ agency }) => {
    const takenAt = new Date(at(-12).getTime() - DAY_MS).toISOString();
    const visited = await visitOf(agency, {
      files: [northOf(DOOR, 2000), { takenAt }],
    });
    expect(await flagsOn(agency, visited)).toMatchObject([
      [
        { code: 'photo_elsewhere', distanceM: 2000 },
        { code: 'photo_elsewhere', distanceM: null, apartMs: DAY_MS },
      ],
    ]);
  });

  test.for([5, -5])(
    'flag both ends of 40 km in %i minutes',
    async (minutes, { agency }) => {
      const first = await visitOf(agency);
      await server.runJobs();
      const second = await visitOf(agency, { km: 40, minutes });
      const flag = {
        code: 'impossible_travel',
        distanceM: 40_000,
        apartMs: 5 * MINUTE_MS,
      };
      expect(await flagsOn(agency, first, second)).toMatchObject([
        [{ ...flag, other: { caseId: second.id } }],
        [{ ...flag, other: { caseId: first.id } }],
      ]);
    },
  );

  test('flag far addresses verified from one spot, but not the house that stands there', async ({
    agency,
  }) => {
    const visits = [];
    for (const km of [3, 6, 0]) {
      visits.push(
        await visitOf(agency, { km, minutes: km * 20, at: northOf(DOOR, km) }),
      );
      await server.runJobs();
    }
    const flags = [
      { code: 'location_mismatch' },
      { code: 'same_spot', addressesApartM: 3000 },
    ];
    expect(await flagsOn(agency, ...visits)).toMatchObject([flags, flags, []]);
  });
});

describe('honest work', () => {
  test('in one building raises nothing', async ({ agency }) => {
    const flats = [
      await visitOf(agency),
      await visitOf(agency, { minutes: 13 }),
    ];
    expect(await flagsOn(agency, ...flats)).toEqual([[], []]);
  });

  test('that carries evidence into a quick second attempt raises nothing', async ({
    agency,
  }) => {
    const visited = await visitOf(agency);
    await agency.review(visited, 'refer_back');
    const { capturedAt, gpsFixAt, attachments } = visited.record;
    const endedAt = new Date(MORNING + 30 * HOUR_MS);
    await agency.submitVisit(visited, {
      endedAt,
      startedAt: endedAt.toISOString(),
      capturedAt,
      gpsFixAt,
      files: visited.contents.map(bytes => ({
        bytes,
        takenAt: attachments[0].takenAt,
      })),
    });
    expect(await flagsOn(agency, visited)).toEqual([[]]);
  });

  test('with a poor fix or a postcode pin raises only the plain flags', async ({
    agency,
  }) => {
    const visits = [
      await visitOf(agency, { km: 3, pinPrecision: 'postcode', at: DOOR }),
      await visitOf(agency, {
        km: -3,
        pinPrecision: 'postcode',
        at: DOOR,
        minutes: 15,
      }),
      await visitOf(agency, {
        at: northOf(DOOR, 450),
        gpsAccuracyM: 300,
        failedCaptures: 3,
        files: [DOOR, DOOR],
      }),
    ];
    expect(await flagsOn(agency, ...visits)).toMatchObject([
      [{ code: 'location_mismatch' }],
      [{ code: 'location_mismatch' }],
      [{ code: 'low_accuracy' }],
    ]);
  });

  test('with the same dark, blank or undecodable photos raises nothing', async ({
    agency,
  }) => {
    const faded = async (gain, level) => ({
      bytes: await sharp(await samplePhoto())
        .linear(gain, level)
        .jpeg()
        .toBuffer(),
    });
    const files = [
      await faded(0.03, 0),
      await faded(0, 200),
      { bytes: Buffer.from('ffd8ffe000104a46', 'hex') },
    ];
    const visits = [
      await visitOf(agency, { files }),
      await visitOf(agency, { files, minutes: 30 }),
    ];
    expect(await flagsOn(agency, ...visits)).toEqual([[], []]);
    expect((await agency.caseFile(visits[1])).case.checksPending).toBe(false);
  });
});
