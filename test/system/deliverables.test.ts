import { generateKeyPairSync } from 'node:crypto';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { execa } from 'execa';
import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  test,
} from 'vitest';
import { generateTown, writeTown } from '../../dev/town';
import { buildTilePack } from '../../scripts/tiles/build-tile-pack';
import {
  DOOR,
  northOf,
  samplePdf,
  startTestServer,
} from '../../server/test/support';

const town = generateTown();
let scratch, server, agency, cwd;

beforeAll(async () => {
  scratch = await mkdtemp(join(tmpdir(), 'doorproof-deliverables-'));
  const { extract } = await writeTown(town, scratch);
  await buildTilePack({ extract, folder: scratch });
  server = await startTestServer(() => ({ mapFolder: scratch }));
});
beforeEach(async () => {
  agency = await server.addAgency();
  cwd = await mkdtemp(join(scratch, 'bank-'));
});
afterAll(async () => {
  await server.stop();
  await rm(scratch, { recursive: true });
});

async function save(route, { id }, name) {
  await writeFile(
    join(cwd, name),
    await agency.supervisor.call(route, { params: { id } }),
  );
}

describe("a bundle, checked with its own note's commands", () => {
  let openssl, sha256sum;

  beforeEach(async () => {
    const made = await agency.addCase();
    await agency.submitVisit(made);
    await agency.review(made, 'approve');
    await save('caseEvidence', made, 'evidence.zip');
    await writeFile(
      join(cwd, 'evidence-key.pem'),
      await server.anonymous.call('evidenceKey'),
    );
    await execa('unzip', ['evidence.zip'], { cwd });
    const note = await readFile(join(cwd, 'README.txt'), 'utf8');
    [openssl, sha256sum] = note.match(/(openssl|sha256sum) .+/g).map(line => {
      const [program, ...words] = line.split(' ');
      return () => execa(program, words, { cwd, reject: false });
    });
  });

  async function changeOneByte(name) {
    const bytes = await readFile(join(cwd, name));
    bytes[20] ^= 1;
    await writeFile(join(cwd, name), bytes);
  }

  test('passes as it came', async () => {
    expect(await openssl()).toMatchObject({
      exitCode: 0,
      stdout: 'Signature Verified Successfully',
    });
    const { exitCode, stdout } = await sha256sum();
    expect(exitCode).toBe(0);
    expect(stdout.match(/: OK/g)).toHaveLength(6);
  });

  test('fails sha256sum when one byte of a photo changes', async () => {
    await changeOneByte('files/attempt-1/photo-1.jpg');
    expect(await sha256sum()).toMatchObject({
      exitCode: 1,
      stdout: expect.stringContaining('photo-1.jpg: FAILED'),
    });
  });

  test('fails openssl when one byte of the list changes', async () => {
    await changeOneByte('SHA256SUMS');
    expect(await openssl()).toMatchObject({
      exitCode: 1,
      stdout: 'Signature Verification Failure',
    });
  });

  test("fails openssl against anyone else's key", async () => {
    const { publicKey } = generateKeyPairSync('ed25519');
    await writeFile(
      join(cwd, 'evidence-key.pem'),
      publicKey.export({ type: 'spki', format: 'pem' }),
    );
    expect((await openssl()).stdout).toBe('Signature Verification Failure');
  });
});

describe('a report, as a PDF reader sees it', () => {
  async function pagesOf(made) {
    await save('caseReport', made, 'report.pdf');
    const { stdout, stderr } = await execa(
      'pdftotext',
      ['-raw', 'report.pdf', '-'],
      { cwd },
    );
    expect(stderr).toBe('');
    return stdout
      .split('\f')
      .filter(Boolean)
      .map(page => page.replace(/\s+/g, ' '));
  }

  test('leads with a Negative and its reason, and never calls it approved', async () => {
    const made = await agency.addCase({
      clientReference: 'HL/4512',
      customerName: 'Rajesh S/o-कमल',
    });
    await agency.submitVisit(made, {
      outcome: 'negative',
      reasonCode: 'shifted',
      neighbourName: 'Mrs Kaur',
      neighbourConfirmed: false,
    });
    await server.runJobs();
    await agency.review(made, 'approve');
    const pages = await pagesOf(made);

    expect(pages[0]).toMatch(
      /Outcome Negative Shifted Visited by Imran Khan.*Checked by Sunil Mehta.*No flags raised.*The request/,
    );
    for (const words of [
      'Northstar Checks',
      made.reference,
      'HL/4512',
      'S/o-कमल',
      'Neighbour asked Mrs Kaur',
      'Ownership Owned',
    ]) {
      expect(pages[0]).toContain(words);
    }
    expect(pages.join()).not.toMatch(/approved|not final|pending/i);
  });

  test('sets Urdu from right to left, and its numbers from left to right', async () => {
    const made = await agency.addCase({
      address: 'محمد ۴۵، لال (Gali)',
    });
    const [page] = await pagesOf(made);

    const [, printed] =
      /Address (.*?محمد)/.exec(page.replace(/\p{Bidi_Control}/gu, '')) ?? [];
    expect(printed?.split(' ')).toEqual(['(Gali)', 'لال', '،۴۵', 'محمد']);
  });

  test('says in words where it could not print something', async () => {
    const made = await agency.addCase({ customerName: 'Li 李 明 (Tangra)' });
    await agency.submitVisit(made, {
      remarks: 'Met the family 👨‍👩‍👧👍🏽 at home, rent ₹9,000.',
    });
    const [page] = await pagesOf(made);

    expect(page).toContain('Li [unprintable text] (Tangra)');
    expect(page).toContain('Met the family [emoji] at home, rent ₹9,000.');
  });

  test('is not final on any page before approval, and shows unfinished checks as pending', async () => {
    const made = await agency.addCase();
    await agency.submitVisit(made);
    const pages = await pagesOf(made);

    expect(pages.map(page => page.includes('NOT FINAL'))).toEqual([true, true]);
    expect(pages[0]).toContain('Checks pending');
    expect(pages.join()).not.toMatch(/no flag/i);
  });

  test.each([
    [
      'building',
      /1 flag raised.*Location mismatch The position was captured 820 m from the address/,
    ],
    [
      'postcode',
      /checks Far from an approximate pin.*not counted as a mismatch/,
    ],
  ])(
    "tells of a visit far from a %s pin, beside the reviewer's note",
    async (pinPrecision, wording) => {
      const made = await agency.addCase({ pinPrecision });
      await agency.submitVisit(made, { at: northOf(DOOR, 820) });
      await server.runJobs();
      await agency.review(made, 'approve', 'The name plate matches.');
      const text = (await pagesOf(made)).join();

      expect(text).toMatch(wording);
      expect(text).toContain("Reviewer's note The name plate matches.");
    },
  );

  test('draws streets with their credit inside the tile pack, and only the scale outside it', async () => {
    const [{ lat, lon }] = town.houses;
    const inside = await agency.addCase({ addrLat: lat, addrLon: lon });
    const outside = await agency.addCase();
    await agency.submitVisit(inside);
    await agency.submitVisit(outside);

    expect((await pagesOf(inside))[0]).toMatch(
      /Sadar Bazaar.*200 m © OpenStreetMap contributors/,
    );
    expect((await pagesOf(outside))[0]).toContain('Location 200 m Address pin');
  });

  test('carries the photos, and a PDF document as an attachment', async () => {
    const made = await agency.addCase();
    const proof = {
      kind: 'document',
      docType: 'id_proof',
      mime: 'application/pdf',
      bytes: samplePdf(),
    };
    const { contents } = await agency.submitVisit(made, {
      files: [{}, {}, proof],
    });
    await save('caseReport', made, 'report.pdf');
    await execa('pdfimages', ['-j', 'report.pdf', 'photo'], { cwd });
    await execa('pdfdetach', ['-saveall', 'report.pdf'], { cwd });

    const names = ['photo-000.jpg', 'photo-001.jpg', 'document-1.pdf'];
    expect(
      await Promise.all(names.map(name => readFile(join(cwd, name), 'base64'))),
    ).toEqual(contents.map(bytes => bytes.toString('base64')));
  });
});
