import { afterAll, beforeAll, expect, it } from 'vitest';
import { caseDetails, DOOR, startTestServer } from '../../server/test/support';
import { launchChromium, openPhone } from './support';

const SMALL_PHONE = { viewport: { width: 320, height: 568 }, hasTouch: true };

let server, browser;
beforeAll(async () => {
  [server, browser] = await Promise.all([startTestServer(), launchChromium()]);
});
afterAll(() => Promise.all([browser.close(), server.stop()]));

/** A signed-in phone that counts its taps. Putting the cursor in a field is one. */
async function phoneOf(user) {
  const phone = await openPhone(browser, server.url, SMALL_PHONE);
  const { page } = phone;
  await phone.signIn(user);
  let taps = 0;

  async function tap(name, role = 'button') {
    taps += 1;
    await page.getByRole(role, { name, exact: true }).tap();
  }

  return {
    ...phone,
    tap,
    taps: () => taps,
    sees: (name, role = 'heading') =>
      page.getByRole(role, { name, exact: true }).waitFor(),
    async type(label, text) {
      await tap(label, 'textbox');
      await page.keyboard.insertText(text);
    },
  };
}

it('takes a case from assignment, through a visit in airplane mode, to approval', async () => {
  const agency = await server.addAgency();
  const [supervisor, executive] = await Promise.all([
    phoneOf(agency.supervisor),
    phoneOf(agency.executive),
  ]);
  await executive.sees('No cases assigned');

  await supervisor.tap('New case');
  await supervisor.type('Customer name', 'Kabir Sethi');
  await supervisor.type('Phone', '9800000012');
  await supervisor.type('Address', '14 Neem Lane');
  await supervisor.type('Coordinates', `${DOOR.lat}, ${DOOR.lon}`);
  await supervisor.tap('Assign to', 'combobox');
  await supervisor.tap(agency.executive.name, 'menuitem');
  await supervisor.tap('Save case');
  await supervisor.sees(/Kabir Sethi/, 'button');

  await executive.tap('Refresh');
  await executive.sees('Assigned');
  await executive.steer({ airplaneMode: true });

  const tapsBefore = executive.taps();
  await executive.tap(/Kabir Sethi/);
  await executive.tap('Start verification');
  await executive.tap('Spouse', 'radio');
  await executive.type('Person met', 'Tara Sethi');
  await executive.tap('Yes', 'radio');
  await executive.tap('Rented', 'radio');
  await executive.type('Years at address', '3');
  await executive.tap('Next');
  await executive.tap('Next');
  for (const number of [1, 2]) {
    await executive.tap('Take photo');
    await executive.sees(`View Photo ${number}`, 'button');
  }
  await executive.tap('Next');
  await executive.tap('Next');
  await executive.tap('Positive', 'radio');
  await executive.type('Remarks', 'Met his wife at the door.');
  await executive.tap('Next');
  await executive.tap('Submit');
  await executive.tap('Back to cases');
  expect(executive.taps() - tapsBefore).toBeLessThanOrEqual(20);

  await executive.page.reload();
  await executive.sees('Pending sync');
  await executive.steer({ airplaneMode: false });
  await executive.sees('Submitted');
  await server.runJobs();

  await supervisor.tap(/^Review/, 'tab');
  await supervisor.tap(/Kabir Sethi/);
  await supervisor.tap('View Photo 2');
  const photo = supervisor.page.getByRole('dialog').locator('img').last();
  const longEdge = () =>
    photo.evaluate(image => Math.max(image.naturalWidth, image.naturalHeight));
  await expect.poll(longEdge, { timeout: 20_000 }).toBe(1600);
  await supervisor.tap('Close');
  await supervisor.tap('Approve');
  await supervisor.tap('Approve case');

  const casesOnServer = async () =>
    (await agency.supervisor.call('searchCases', {})).cases;
  await expect
    .poll(casesOnServer, { timeout: 20_000 })
    .toMatchObject([{ status: 'approved' }]);
  const { events, verifications } = await agency.caseFile(
    (await casesOnServer())[0],
  );
  expect(events.map(event => event.toStatus)).toEqual([
    'assigned',
    'in_progress',
    'pending_sync',
    'submitted',
    'approved',
  ]);
  expect(verifications).toMatchObject([
    { personMet: 'Tara Sethi', relation: 'Spouse', locationMismatch: false },
  ]);

  await executive.tap('Refresh');
  await executive.sees('No cases assigned');
  expect([...executive.complaints, ...supervisor.complaints]).toEqual([]);
});

it('keeps a long list whole while a search is typed and cleared', async () => {
  const agency = await server.addAgency();
  const cases = Array.from({ length: 40 }, (_, index) =>
    caseDetails(agency.executive, {
      customerName: index === 39 ? 'Zubin Wadia' : `Meera Nair ${index}`,
    }),
  );
  await agency.supervisor.call('createCases', { body: { cases } });
  const { page, sees } = await phoneOf(agency.executive);
  const search = page.getByPlaceholder('Search name or reference');
  const others = page.getByRole('button', { name: /Meera Nair/ }).first();

  for (const typed of ['zubin', 'wadya']) {
    await search.pressSequentially(typed);
    await sees(/Zubin Wadia/, 'button');
    await others.waitFor({ state: 'hidden' });
    await search.clear();
    await others.waitFor();
  }
  expect(await search.isVisible()).toBe(true);
});
