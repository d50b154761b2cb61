import { afterAll, beforeAll, it } from 'vitest';
import { DOOR, northOf, startTestServer } from '../../server/test/support';
import { launchChromium, openDevDesk, openPhone } from './support';
import { tourOf } from './support/tour';

const SMALL_PHONE = { viewport: { width: 320, height: 568 } };
const SHEET = [
  'Name,Mobile,Type,Address,Due Date,Latitude,Longitude',
  `Leela Varma,9800000021,RV,4 Neem Lane,14-Feb-2099,${DOOR.lat},${DOOR.lon}`,
  `Omar Shaikh,9.8E+09,OV,9 Mill Road,14-Feb-2099,${DOOR.lat},${DOOR.lon}`,
].join('\n');

let server, browser;
beforeAll(async () => {
  [server, browser] = await Promise.all([startTestServer(), launchChromium()]);
});
afterAll(() => Promise.all([browser.close(), server.stop()]));

/** Kabir Sethi's case is overdue, and Tara Joshi's has a flagged visit that awaits review. */
async function busyAgency() {
  const agency = await server.addAgency();
  await agency.addCase({
    customerName: 'Kabir Sethi',
    client: 'Kaveri Bank',
    dueDate: '2020-01-15',
  });
  const visited = await agency.addCase({ customerName: 'Tara Joshi' });
  await agency.submitVisit(visited, { at: northOf(DOOR, 800) });
  return agency;
}

it.concurrent(
  "an executive's screens are accessible, on a phone set to Hindi",
  async ({ expect }) => {
    const { executive } = await busyAgency();
    const phone = await openPhone(browser, server.url, {
      ...SMALL_PHONE,
      locale: 'hi-IN',
    });
    const tour = await tourOf(phone, expect);
    expect(await phone.page.getAttribute('html', 'lang')).toBe('hi');
    await tour.signIn(executive);
    await tour.inspectTab('common.tabs.Sync');
    await tour.inspectTab('common.tabs.Map');
    await tour.inspectMap();
    await tour.inspectTab('common.tabs.Cases');
    await tour.inspectScreen(/Tara Joshi/);
    await tour.press('common.back');
    await tour.inspectScreen(/Kabir Sethi/);

    await phone.steer({ airplaneMode: true });
    await tour.inspectScreen('cases.detail.start');
    await tour.inspectDialog('visit.discard.action');
    await tour.openTab('visit.step.review');
    await tour.inspectErrors('visit.submit');
    await tour.inspectTab('visit.step.location');
    await tour.press('common.next');
    for (const number of [1, 2]) {
      await tour.press('visit.photos.take');
      await tour.sees('textbox', 'visit.photos.caption', { number });
    }
    await tour.inspect('Photos');
    await tour.inspectTab('visit.step.documents');
    await tour.openTab('visit.step.outcome');
    await tour.choose('terms.outcome.untraceable');
    await tour.inspectMenu('terms.answer.reasonCode');
    await tour.pick('terms.answer.reasonCode', 'terms.reason.door_locked');
    await tour.type('terms.answer.remarks', 'दो बार गए, दोनों बार ताला लगा था।');
    await tour.inspect('Outcome');
    await tour.inspectTab('visit.step.review');
    await tour.press('visit.submit');
    await tour.sees('heading', 'visit.ended.queuedTitle');
    await tour.inspect('Visit saved');
    await tour.press('visit.ended.toCases');
    await tour.inspectTab('common.tabs.Sync');
    expect(phone.complaints).toEqual([]);
  },
);

it.concurrent(
  "a supervisor's screens are accessible on a phone",
  async ({ expect }) => {
    const { supervisor } = await busyAgency();
    const phone = await openPhone(browser, server.url, SMALL_PHONE);
    const tour = await tourOf(phone, expect);
    await tour.signIn(supervisor);
    await tour.inspectTab('common.tabs.Cases');
    await tour.inspectScreen('desk.filter.title');
    await tour.inspectMenu('review.flags.label');
    await tour.press('desk.filter.done');
    await tour.inspectScreen(/Kabir Sethi/);
    await tour.inspectDialog('desk.change.reassign.label');
    await tour.press('common.back');
    await tour.press('caseForm.newTitle');
    await tour.inspectErrors('caseForm.save', 'field.customerName');
    await tour.tabsThrough(
      'field.customerPhone',
      'terms.visitType.residence',
      'terms.visitType.office',
      'field.address',
    );
    await tour.press('common.back');

    await tour.inspectTab('common.tabs.Review');
    await tour.inspectScreen(/Tara Joshi/);
    await tour.inspectDialog('review.file.open', {
      name: tour.t('review.file.photo', { number: 1 }),
    });
    await tour.inspectDialog('review.decision.approve.label');
    await tour.press('common.back');
    await tour.inspectTab('common.tabs.Reports');
    await tour.inspectDialog('reports.export.action');
    expect(phone.complaints).toEqual([]);
  },
);

it.concurrent(
  "an admin's screens and signing in are accessible on a phone",
  async ({ expect }) => {
    const { admin, addUser } = await busyAgency();
    const newcomer = await addUser('executive', { passwordHash: null });
    const phone = await openPhone(browser, server.url, SMALL_PHONE);
    const tour = await tourOf(phone, expect);
    await tour.signIn(admin);
    await tour.inspect('Profile');
    await tour.inspectScreen('users.title');
    await tour.inspectDialog('users.invite.title');
    await tour.inspectScreen(/Imran Khan/);
    await tour.inspectDialog('users.deactivate.action');
    await tour.press('common.back');
    await tour.press('common.back');
    await tour.inspectScreen('users.activity.title');
    await tour.press('common.back');
    await tour.inspectScreen('profile.changePassword');
    await tour.press('common.back');

    await tour.press('profile.signOut');
    await tour.inspectErrors('auth.signIn', 'auth.email');
    await tour.tabsThrough(
      'auth.password',
      'common.showPassword',
      'auth.signIn',
      'auth.useCode',
    );
    await tour.type('auth.email', newcomer.email);
    await tour.press('auth.useCode');
    await tour.sees('heading', 'auth.code.title');
    await tour.inspect('One-time code');
    await server.runJobs();
    const { text } = server.mailbox.find(({ to }) => to === newcomer.email);
    await tour.type('auth.code.label', /\b\d{6}\b/.exec(text)[0]);
    await tour.sees('heading', 'auth.newPassword.title');
    await tour.inspect('Set a password');
    expect(phone.complaints).toEqual([]);
  },
);

it.concurrent('the desk is accessible', async ({ expect }) => {
  const { admin, executive } = await busyAgency();
  const desk = await openDevDesk(browser, server.url);
  const tour = await tourOf(desk, expect);
  await tour.signIn(admin);
  await tour.inspectScreen('users.title');
  await tour.press('common.back');
  await tour.inspectScreen('users.activity.title');
  await tour.inspectTab('common.tabs.Today');
  await tour.inspectTab('common.tabs.Reports');
  await tour.inspectTab('common.tabs.Cases');
  await tour.tick('desk.table.selectAll');
  await tour.inspect('Selected cases');
  await tour.inspectDialog('desk.change.moveDueDate.label');
  await tour.inspectScreen('caseForm.newTitle');
  await tour.press('common.back');

  await tour.inspectScreen('intake.title');
  const choosing = desk.page.waitForEvent('filechooser');
  await tour.press('common.chooseFile');
  await (
    await choosing
  ).setFiles({
    name: 'cases.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(SHEET),
  });
  await tour.sees('button', 'intake.sheet.next');
  await tour.inspect("The sheet's columns");
  await tour.inspectScreen('intake.sheet.next');
  await tour.inspectScreen('intake.rows.next', { count: 1 });
  await tour.press('intake.allocate.send', { count: 1 });
  await tour.sees('heading', 'intake.sent.title', { count: 1 });
  await tour.inspect('Cases sent');
  await tour.press('common.back');
  await tour.press('intake.leave.confirm');

  await tour.inspectTab('common.tabs.Review');
  await tour.inspectDialog('review.map.enlarge');
  await tour.inspectTab('common.tabs.Map');
  await tour.openTab('common.tabs.Profile');
  await tour.press('profile.signOut');
  await tour.enter(executive);
  await tour.sees('heading', 'auth.phoneOnly.title');
  await tour.inspect('Phone only');
  expect(desk.complaints).toEqual([]);
});
