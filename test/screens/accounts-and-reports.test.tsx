import { DAY_MS, LIMITS, Refusal } from '@doorproof/domain';
import { describe, expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import {
  choose,
  createStage,
  expectText,
  happen,
  openTab,
  pickFrom,
  tap,
  type,
} from '../acceptance/support';

describe('signing in', () => {
  test('a wrong password is said, and what was typed stays', async () => {
    const stage = createStage();
    await stage.signIn({ ...stage.executive, password: 'not the password' });

    expectText('Wrong email or password.');
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(
      stage.executive.email,
    );
  });

  test('a code can be asked for again after two minutes, and leads to a new password', async () => {
    const stage = createStage();
    const { email } = stage.executive;
    await stage.launch();
    await type('Email', email);
    await tap('Email me a one-time code');
    expect(
      screen.queryByRole('button', { name: 'Send a new code' }),
    ).toBeNull();
    await stage.wait(LIMITS.code.resendMs);
    await stage.wait(1000);
    await tap('Send a new code');

    const code = stage.api.codeFor(email);
    await type('One-time code', code === '000000' ? '111111' : '000000');
    expectText('That code is wrong or has expired.');
    await type('One-time code', code);
    await type('New password', 'short');
    await tap('Save password');
    expectText('Use at least 10 characters.');
    await type('New password', 'four words make one');
    await tap('Save password');

    expectText('No cases assigned');
  });

  test('after the eighth day offline, the screen says why the sign-in ended', async () => {
    const stage = createStage();
    await stage.signIn();
    await happen(() => stage.phone.online.set(false));
    await happen(() => stage.clock.sleep(8 * DAY_MS));

    expectText(/offline for more than 7 days/);
  });

  test('a rooted phone is warned of, and can carry on', async () => {
    const stage = createStage();
    stage.phone.rooted = true;
    await stage.launch();
    expectText('This phone is rooted or jailbroken');
    await tap('I understand');

    expect(screen.queryByText(/rooted/)).toBeNull();
  });

  test('an executive at the desk is sent to the phone', async () => {
    const stage = createStage();
    await stage.signIn(stage.executive, { platform: { field: undefined } });

    expectText('Use Doorproof on your phone');
  });

  test('storage that fails to read once offers another try', async () => {
    const stage = createStage();
    await stage.signIn();
    stage.phone.storage.failReads.keystore = 1;
    await stage.launch();
    expectText('Your saved work could not be opened');
    expect(screen.queryByText('Erase and start again')).toBeNull();
    await tap('Try again');

    expectText('No cases assigned');
  });
});

test('signing out warns of work that is still on the phone', async () => {
  const stage = createStage();
  const { customerName } = stage.api.addCase(stage.executive);
  await stage.signIn();
  await tap(new RegExp(customerName));
  await tap('Start verification');
  await stage.launch();
  await openTab('Profile');
  await tap('Sign out');
  expectText('1 draft has not been submitted');
  await tap('Sign out anyway');

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

describe('Users', () => {
  async function openUsers(stage) {
    await stage.signIn(
      stage.api.addUser({ role: 'admin', name: 'Anita Admin' }),
    );
    await openTab('Profile');
    await tap('Users');
  }

  test("an invitation shows the server's refusal on its field, and is logged once sent", async () => {
    const stage = createStage();
    await openUsers(stage);
    await tap('Invite a user');
    await type('Name', 'Farah Shah');
    await type('Email', stage.executive.email);
    await choose('Supervisor');
    await tap('Send invitation');
    expectText('This is already in use.');

    await tap('Cancel');
    await tap('Keep editing');
    await type('Email', 'farah@agency.test');
    await tap('Send invitation');
    expectText('Farah Shah');

    await tap('Back');
    await tap('Activity log');
    expectText(/Anita Admin invited Farah Shah/);
  });

  test('a changed role is not lost without a question, and shows in the list once saved', async () => {
    const stage = createStage();
    const person = new RegExp(stage.executive.name);
    await openUsers(stage);
    await tap(person);
    await choose('Supervisor');
    await tap('Back');
    await tap('Keep editing');
    await tap('Save');
    await tap('Back');

    expect(screen.getByRole('button', { name: person })).toHaveTextContent(
      /Supervisor/,
    );
  });

  test("deactivating hands over all of a leaver's open cases, past one page", async () => {
    const stage = createStage();
    const { api, executive } = stage;
    const heir = api.addUser({ name: 'Bina Das' });
    const cases = Array.from({ length: LIMITS.page.max + 1 }, () =>
      api.addCase(executive),
    );
    api.call(executive, 'pullCases', { query: { unsent: 2 } });
    await openUsers(stage);
    await tap(new RegExp(executive.name));
    await tap('Deactivate account');
    expectText('More than 200 open cases');
    expectText(/held 2 unsent visits/);
    await pickFrom('Give them to', heir.name);
    await tap('Deactivate');

    expectText('Deactivated');
    expect(
      new Set(cases.map(moved => api.caseFile(moved).case.assigneeId)),
    ).toEqual(new Set([heir.id]));
  });
});

describe('Reports', () => {
  async function openReports() {
    const stage = createStage();
    const { api, executive } = stage;
    api.submitVisit(
      api.addCase(executive, {
        customerName: 'Visited Vani',
        client: 'Ravi Bank',
      }),
    );
    api.addCase(executive, { customerName: 'Waiting Wasim' });
    await stage.signIn(stage.supervisor);
    await openTab('Reports');
    return stage;
  }

  test('a count opens its cases', async () => {
    await openReports();
    await tap('Submitted: 1');

    expectText('Visited Vani');
    expect(screen.queryByText('Waiting Wasim')).toBeNull();
  });

  test("Android's Back returns from one executive's report to the whole", async () => {
    const listening = jest.spyOn(BackHandler, 'addEventListener');
    const { executive } = await openReports();
    await tap(executive.name);
    expect(screen.queryByRole('button', { name: 'Export' })).toBeNull();

    await happen(listening.mock.lastCall[1]);
    expect(screen.getByRole('button', { name: 'Export' })).toBeVisible();
  });

  test("one client's CSV goes to the share sheet, after a failure that is shown", async () => {
    const stage = await openReports();
    await pickFrom('Client', 'Ravi Bank');
    await tap('Export');
    stage.api.refuseNext('exportCsv', new Refusal('unavailable'));
    await tap('Share the CSV');
    expectText(/cannot do this right now/);
    await tap('Share the CSV');

    expect(stage.phoneOf(stage.supervisor).handed.files).toMatchObject([
      { name: expect.stringMatching(/^cases-ravi-bank-.*\.csv$/) },
    ]);
  });

  test('an export too large for mail says so and offers the file', async () => {
    const { api, supervisor } = await openReports();
    const real = api.call(supervisor, 'getReport', {
      query: { from: '2000-01-01', to: '2999-01-01' },
    });
    api.override('getReport', () => ({ ...real, total: 500_000 }));
    await tap('Refresh');
    await tap('Export');
    await tap('Email me the CSV');

    expectText(/too large for email/);
    expect(
      screen.getAllByRole('button', { name: 'Share the CSV' }),
    ).toHaveLength(2);
  });
});
