import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { unzipSync } from 'fflate';
import { build } from 'vite';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createApp } from '../../server/src/app';
import { zipOf } from '../../server/src/services/deliverables/zip';
import { startTestServer } from '../../server/test/support';
import { sha256 } from '../../server/test/support/builders';
import { launchChromium } from './support';

const PHOTO = 'files/attempt-1/photo-1.jpg';
const FORGERY = Buffer.from('forgery');
const NAME = '<b>Meera</b> Nair';

const requests = [];
const complaints = [];
let deskFolder, server, site, browser, page, bundle, files;

beforeAll(async () => {
  deskFolder = await mkdtemp(join(tmpdir(), 'doorproof-check-'));
  await build({
    configFile: false,
    logLevel: 'error',
    root: 'desk',
    base: '/desk/',
    build: {
      outDir: deskFolder,
      rolldownOptions: { input: 'desk/check/index.html' },
    },
  });
  server = await startTestServer();
  site = createApp(server.container, { deskFolder }).listen(0, '127.0.0.1');
  await once(site, 'listening');

  const agency = await server.addAgency();
  const made = await agency.addCase({ customerName: NAME });
  await agency.submitVisit(made, {
    outcome: 'negative',
    reasonCode: 'shifted',
  });
  bundle = await agency.supervisor.call('caseEvidence', {
    params: { id: made.id },
  });
  files = unzipSync(bundle);

  browser = await launchChromium();
  page = await browser.newPage({ timezoneId: 'Europe/London' });
  page.on('console', message => complaints.push(message.text()));
  page.on('request', request =>
    requests.push(`${request.method()} ${new URL(request.url()).pathname}`),
  );
  await page.goto(`http://127.0.0.1:${site.address().port}/desk/check/`);
});

afterAll(async () => {
  await browser.close();
  site.close();
  await server.stop();
  await rm(deskFolder, { recursive: true });
});

async function verdict() {
  await page
    .getByRole('heading', { name: 'Checking…' })
    .waitFor({ state: 'detached' });
  return (await page.getByRole('status').innerText()).replace(/\s+/g, ' ');
}

async function choose(bytes) {
  await page.getByLabel('Choose a file').setInputFiles({
    name: 'evidence.zip',
    mimeType: 'application/zip',
    buffer: bytes,
  });
  return verdict();
}

/** The bundle packed again with some files replaced, or left out when null. */
function repacked(changes, ...more) {
  const entries = [...Object.entries({ ...files, ...changes }), ...more]
    .filter(([, bytes]) => bytes)
    .map(([name, bytes]) => ({ name, content: Buffer.from(bytes) }));
  return buffer(zipOf(entries, new Date()));
}

test('a dropped bundle is found intact and its case is shown, with nothing uploaded', async () => {
  const dataTransfer = await page.evaluateHandle(base64 => {
    const dropped = new DataTransfer();
    dropped.items.add(
      new File(
        [Uint8Array.from(atob(base64), byte => byte.charCodeAt(0))],
        'evidence.zip',
      ),
    );
    return dropped;
  }, bundle.toString('base64'));
  await page
    .getByText('Drop the evidence zip here')
    .dispatchEvent('drop', { dataTransfer });

  expect(await verdict()).toMatch(/^The seal is intact/);
  expect(await verdict()).toContain(
    `Customer ${NAME} Outcome Negative Reason Shifted Report NOT FINAL`,
  );
  expect(await verdict()).toMatch(/Sealed .* [ap]m IST/);
  expect(requests.filter(request => !request.startsWith('GET /desk/'))).toEqual(
    ['GET /evidence-key.pem'],
  );
  expect(complaints).toEqual([]);
});

test('the sealed report can be saved from an intact bundle', async () => {
  await choose(bundle);
  const saving = page.waitForEvent('download');
  await page.getByRole('link', { name: 'Save the sealed report' }).click();
  expect(sha256(await buffer(await (await saving).createReadStream()))).toBe(
    sha256(files['report.pdf']),
  );
});

test.each([
  ['a changed file', [{ [PHOTO]: FORGERY }], `${PHOTO} Changed`],
  ['a missing file', [{ [PHOTO]: null }], `${PHOTO} Removed`],
  [
    'an unlisted file',
    [{ 'final-report.pdf': FORGERY }],
    'final-report.pdf Added',
  ],
  [
    'a second file under a listed name',
    [{}, ['report.pdf', FORGERY]],
    'report.pdf Added',
  ],
])(
  'a bundle with %s fails, and the file is named',
  async (_, changes, fault) => {
    const shown = await choose(await repacked(...changes));
    expect(shown).toMatch(/^This evidence has been altered/);
    expect(shown).toContain(fault);
    expect(shown).not.toContain('Negative');
  },
);

test('a list that was rewritten to match a changed file fails on the signature', async () => {
  const SHA256SUMS = Buffer.from(files.SHA256SUMS)
    .toString()
    .replace(sha256(files[PHOTO]), sha256(FORGERY));
  expect(
    await choose(await repacked({ [PHOTO]: FORGERY, SHA256SUMS })),
  ).toMatch(/^This is not this agency's seal/);
});

test('a zip without a seal and a cut-off download each say what is wrong', async () => {
  expect(await choose(await repacked({ 'SHA256SUMS.sig': null }))).toMatch(
    /^This zip has no seal/,
  );
  expect(await choose(bundle.subarray(0, 5000))).toMatch(
    /^This file cannot be read/,
  );
});
