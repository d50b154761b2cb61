import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { HOUR_MS } from '@doorproof/domain';
import { expect, it, onTestFinished } from 'vitest';
import { generateTown, writeTown } from '../../dev/town';
import { buildDesk } from '../../scripts/build-desk';
import { buildVisit, sendFiles } from '../../server/test/support';
import { install, scratchFolder } from '../system/support/installation';
import { foundAgency } from '../system/support/staff';
import { launchChromium, openDesk, openPhone } from './support';
import { accessFaults } from './support/access-faults';

const CUSTOMERS = ['Kabir Sethi', 'Leela Varma', 'Omar Shaikh', 'Tara Joshi'];
const PATIENTLY = { timeout: 30_000 };
const SCRIPT_BUDGET_BYTES = 600_000;

const town = generateTown();
const addresses = town.houses
  .slice(0, CUSTOMERS.length)
  .map(
    ({ number, street, locality }) => `H.No. ${number}, ${street}, ${locality}`,
  );
const sheet = [
  'Application No,Applicant Name,Mobile No,Verification Type,Address,Client,Due Date',
  ...CUSTOMERS.map(
    (name, row) =>
      `00${row},${name},980000001${row},RV,"${addresses[row]}",Kaveri Bank,14-Feb-2099`,
  ),
].join('\n');

/** The built server and desk, set up by the operator's own commands. */
async function startAgency() {
  const installation = await install();
  await buildDesk(join(installation.dist, 'desk'));
  const server = await installation.start();
  const { extract } = await writeTown(town, await scratchFolder());
  await installation.admin('import-places', extract);
  return { url: server.url, ...(await foundAgency(installation, server)) };
}

const control = (page, name, role = 'button') =>
  page.getByRole(role, { name, exact: true });

async function importSheet(page) {
  await control(page, 'Import sheet').click();
  const choosing = page.waitForEvent('filechooser');
  await control(page, 'Choose a file').click();
  await (
    await choosing
  ).setFiles({
    name: 'cases.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(sheet),
  });
  await control(page, 'Check the cases').click();
  await control(page, 'Allocate 4 cases').click();
  await control(page, 'Send 4 cases').click();
  await control(page, '4 cases sent', 'heading').waitFor();
}

async function visitByPhone(page, customerName) {
  const tap = (name, role?) => control(page, name, role).click();
  await tap(new RegExp(customerName));
  await tap('Start verification');
  for (const answer of ['Self', 'Yes', 'Owned']) {
    await tap(answer, 'radio');
  }
  await control(page, 'Years at address', 'textbox').fill('6');
  await tap('Next');
  await tap('Next');
  for (const number of [1, 2]) {
    await tap('Take photo');
    await control(page, `View Photo ${number}`).waitFor();
  }
  await tap(/^Outcome/, 'tab');
  await tap('Positive', 'radio');
  await control(page, 'Remarks', 'textbox').fill('Met him at the door.');
  await tap('Next');
  await tap('Submit');
  await tap('Back to cases');
  await control(page, 'Submitted', 'heading').waitFor();
}

const scriptBytes = page =>
  page.evaluate(() =>
    performance
      .getEntriesByType('resource')
      .filter(({ name }) => name.endsWith('.js'))
      .reduce((sum, { encodedBodySize }) => sum + encodedBodySize, 0),
  );

it("takes a bank's sheet to its report, on the production build", async () => {
  const { url, admin, executive } = await startAgency();
  const browser = await launchChromium();
  onTestFinished(() => browser.close());
  const caseOf = async q =>
    (await admin.call('searchCases', { query: { q } })).cases[0];

  const desk = await openDesk(browser, url);
  const { page } = desk;
  // The map must come from the server here, to run under its policy.
  await page.context().unrouteAll();
  const visited = [];
  page.on('framenavigated', frame =>
    visited.push(decodeURIComponent(frame.url())),
  );
  expect(await scriptBytes(page)).toBeLessThan(SCRIPT_BUDGET_BYTES);

  await page.goto(`${url}/desk/cases?status=submitted`);
  await desk.signIn(admin);
  await control(page, 'No case matches', 'heading').waitFor();
  await page.goto(`${url}/desk/users`);
  await control(page, 'Users', 'heading').waitFor();
  expect(await page.getByRole('tab', { selected: true }).innerText()).toBe(
    'Profile',
  );
  await page.goBack();
  await control(page, 'No case matches', 'heading').waitFor();
  await importSheet(page);

  const phone = await openPhone(browser, url);
  await phone.signIn(executive);
  await visitByPhone(phone.page, 'Kabir Sethi');
  for (const [index, name] of ['Leela Varma', 'Omar Shaikh'].entries()) {
    const endedAt = new Date(Date.now() - (index + 1) * HOUR_MS);
    const visit = await buildVisit(await caseOf(name), { endedAt });
    await executive.call('sendVerification', { body: visit.record });
    await sendFiles(executive, visit);
    await expect
      .poll(() => caseOf(name), PATIENTLY)
      .toMatchObject({ checksPending: false, flagCodes: [] });
  }

  async function read(customerName) {
    await control(page, customerName, 'heading').waitFor();
    await control(page, 'Approve').click({ trial: true });
  }
  async function sendNote(note) {
    await control(page, 'Note', 'textbox')
      .and(page.locator(':focus'))
      .waitFor();
    await page.keyboard.type(note);
    await page.keyboard.press('Control+Enter');
  }

  await control(page, /^Review/, 'tab').press('Space');
  await read('Kabir Sethi');
  await page
    .frameLocator('iframe')
    .getByText(/^Captured/)
    .waitFor();
  expect(await accessFaults(page)).toEqual([]);
  // The visit took seconds, so it is flagged and approval asks for a note.
  await page.keyboard.press('a');
  await sendNote('A quick visit, but complete.');
  await read('Leela Varma');
  await page.keyboard.down('a');
  await read('Omar Shaikh');
  await page.keyboard.down('a');
  await page.keyboard.up('a');
  await page.keyboard.press('b');
  await sendNote('Add a photo of the box by the gate.');
  await control(page, 'Nothing to review', 'heading').waitFor();
  expect(await Promise.all(CUSTOMERS.map(caseOf))).toMatchObject([
    { status: 'approved', reviewNote: 'A quick visit, but complete.' },
    { status: 'approved' },
    {
      status: 'referred_back',
      reviewNote: 'Add a photo of the box by the gate.',
    },
    { status: 'assigned', client: 'Kaveri Bank', clientReference: '003' },
  ]);

  await control(page, 'Cases', 'tab').click();
  await control(page, 'Clear filters').click();
  await control(page, /^Tara Joshi/).waitFor();
  await page.keyboard.press('/');
  await page.keyboard.type('Sethi');
  await control(page, /^Tara Joshi/).waitFor({ state: 'hidden' });
  await control(page, /^Kabir Sethi/).press('Enter');
  await control(page, 'PDF report').waitFor();
  expect(await accessFaults(page)).toEqual([]);
  await page.goBack();
  await control(page, 'PDF report').waitFor({ state: 'hidden' });
  await page.goForward();
  await page.reload();
  const downloading = page.waitForEvent('download');
  await control(page, 'PDF report').click();
  const report = await readFile(await (await downloading).path(), 'latin1');
  expect(report.slice(0, 5)).toBe('%PDF-');

  const kept = JSON.stringify([
    await page.context().storageState({ indexedDB: true }),
    await page.evaluate(
      '[{ ...sessionStorage }, history.state, document.title]',
    ),
    visited,
  ]);
  const surnames = CUSTOMERS.map(name => name.split(' ')[1]);
  expect(
    [...surnames, ...addresses, '980000001'].filter(detail =>
      kept.includes(detail),
    ),
  ).toEqual([]);
  // The browser reports each breach of the content security policy in the console.
  expect([...desk.complaints, ...phone.complaints]).toEqual([]);
});
