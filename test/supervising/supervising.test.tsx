import { LIMITS, Refusal, SECOND_MS } from '@doorproof/domain';
import { describe, expect, test } from '@jest/globals';
import { screen, within } from '@testing-library/react-native';
import {
  createStage,
  happen,
  openTab,
  pickFrom,
  tap,
  type,
} from '../acceptance/support';
import { DOOR, sampleJpeg, samplePdf } from '../fake-api';
import { createFakeDesk } from './fake-desk';

const FAR_AWAY = { gpsLat: DOOR.lat + 0.007195 };

function setUp() {
  const stage = createStage();
  const { api, executive, supervisor } = stage;
  const desk = createFakeDesk();
  return {
    ...stage,
    press: desk.press,
    atPhone: () => stage.signIn(supervisor),
    atDesk: () => stage.signIn(supervisor, desk.opening),
    stored: item => api.caseFile(item).case,
    async submitted(customerName = 'Meera Nair', changes = {}) {
      const item = api.addCase(executive, { customerName });
      const visit = api.submitVisit(item, changes);
      await stage.clock.advance(SECOND_MS);
      return { item, visit };
    },
    start: ({ id }) =>
      api.call(executive, 'startCase', {
        params: { id },
        body: { startedAt: new Date(stage.clock.now()).toISOString() },
      }),
  };
}

async function review(customerName = 'Meera Nair') {
  await openTab('Review');
  await tap(new RegExp(customerName));
}

async function fillInCase() {
  await tap('New case');
  await type('Customer name', 'Kabir Sethi');
  await type('Phone', '98000 12345');
  await type('Address', '7 Mill Road');
  await type('Coordinates', '30.7, 76.7');
  await pickFrom('Assign to', 'Arjun Rao');
}

describe('New case', () => {
  test('names each missing detail, and then lists the saved case', async () => {
    const { atPhone, api } = setUp();
    await atPhone();
    expect(screen.getByText('No cases yet')).toBeVisible();
    await tap('New case');
    await tap('Save case');
    expect(screen.getAllByText('This is required.')).toHaveLength(4);
    expect(screen.getByText(/^Place the pin/)).toBeVisible();
    await tap('Back');

    await fillInCase();
    await tap('Save case');

    expect(screen.getByRole('button', { name: /Kabir Sethi/ })).toBeVisible();
    expect([...api.records.cases.values()]).toMatchObject([
      { addrLat: 30.7, pinPrecision: 'manual' },
    ]);
  });

  test('keeps what was typed when the save fails, and tries again under the same id', async () => {
    const { atPhone, api } = setUp();
    await atPhone();
    await fillInCase();
    api.refuseNext('createCase', new Refusal('internal'));
    await tap('Save case');
    expect(screen.getByText(/went wrong on the server/)).toBeVisible();
    await tap('Back');
    await tap('Keep editing');
    await tap('Save case');

    const [first, second] = api.requests.filter(
      ({ name }) => name === 'createCase',
    );
    expect(second.body).toEqual(first.body);
    expect(api.records.cases.size).toBe(1);
  });

  test('Verify again copies a decided case under a new reference', async () => {
    const { atPhone, api, submitted } = setUp();
    const { item } = await submitted();
    api.review(item, { decision: 'reject', note: 'Wrong door.' });
    await atPhone();
    await tap(/Meera Nair/);
    await tap('Verify again');
    await tap('Save case');

    const [, again] = api.records.cases.values();
    expect(again).toMatchObject({
      status: 'assigned',
      address: item.address,
      addrLat: item.addrLat,
    });
    expect(again.reference).not.toBe(item.reference);
  });
});

describe('A case file', () => {
  test('edits and cancels a case that is still Assigned', async () => {
    const { atPhone, api, executive, stored } = setUp();
    const item = api.addCase(executive);
    await atPhone();
    await tap(/Meera Nair/);
    await tap('Edit case');
    await type('Instructions', 'Ring twice.');
    await tap('Save case');
    expect(screen.getByText('Ring twice.')).toBeVisible();

    await tap('Cancel case');
    await tap('Yes, cancel it');
    expect(stored(item).status).toBe('cancelled');
  });

  test('says that the pin stayed behind when the address is changed', async () => {
    const { atPhone, api, executive } = setUp();
    api.addCase(executive);
    await atPhone();
    await tap(/Meera Nair/);
    await tap('Edit case');
    await type('Address', '9 Canal Road');
    expect(screen.getByText(/but the pin has not/)).toBeVisible();

    await type('Coordinates', '30.7, 76.7');
    expect(screen.queryByText(/but the pin has not/)).toBeNull();
  });

  test('withdraws a started case only with a note, and offers no edit', async () => {
    const { atPhone, api, executive, start, stored } = setUp();
    const item = start(api.addCase(executive));
    await atPhone();
    await tap(/Meera Nair/);
    expect(screen.queryByRole('button', { name: 'Edit case' })).toBeNull();
    await tap('Withdraw');
    await tap('Withdraw case');
    expect(screen.getByText('Write a note that says why.')).toBeVisible();

    await type('Note', 'The bank withdrew it.');
    await tap('Withdraw case');
    expect(stored(item).status).toBe('cancelled');
  });

  test('shows a visit that arrived after the case was cancelled', async () => {
    const { atPhone, api, executive, supervisor } = setUp();
    const item = api.addCase(executive);
    api.call(supervisor, 'updateCase', {
      params: item,
      body: { status: 'cancelled' },
    });
    expect(() => api.submitVisit(item)).toThrow(
      'Case no longer assigned to you',
    );
    await atPhone();
    await tap(/Meera Nair/);
    await tap(/Visit not accepted/);
    expect(screen.getByText('Met the customer at the address.')).toBeVisible();

    await tap('View Photo 1');
    expect(screen.getByText('Not here yet')).toBeVisible();
  });
});

describe('Review', () => {
  test('lists the oldest first, and filters by flag', async () => {
    const { atPhone, submitted } = setUp();
    await submitted('Customer One');
    await submitted('Customer Two', FAR_AWAY);
    await atPhone();
    await openTab('Review');
    const listed = () =>
      screen.getAllByText(/^Customer /).map(name => name.props.children);
    expect(listed()).toEqual(['Customer One', 'Customer Two']);

    await pickFrom('Flag', 'Location mismatch');
    expect(listed()).toEqual(['Customer Two']);
    await tap(/Customer Two/);
    expect(
      screen.getByText('The position was captured 800 m from the address.'),
    ).toBeVisible();
  });

  test('opens photos and documents full screen', async () => {
    const { atPhone, submitted } = setUp();
    const bill = {
      bytes: samplePdf(),
      kind: 'document',
      mime: 'application/pdf',
      docType: 'address_proof',
    };
    await submitted('Meera Nair', {
      files: [{ bytes: sampleJpeg() }, { bytes: sampleJpeg() }, bill],
    });
    await atPhone();
    await review();
    await tap('View Photo 2');
    expect(screen.getByRole('button', { name: 'Zoom in' })).toBeVisible();

    await tap('Next');
    expect(screen.getByText('3 of 3')).toBeVisible();
    expect(
      screen.getByRole('heading', { name: 'Address proof' }),
    ).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Zoom in' })).toBeNull();
  });

  test('shows what a second attempt changed and carried over', async () => {
    const { atPhone, api, submitted } = setUp();
    const door = { bytes: sampleJpeg() };
    const { item } = await submitted('Meera Nair', {
      files: [door, { bytes: sampleJpeg() }],
    });
    api.review(item, { decision: 'refer_back', note: 'Ask who owns it.' });
    api.submitVisit(item, {
      ownership: 'rented',
      files: [door, { bytes: sampleJpeg() }],
    });
    await atPhone();
    await review();

    expect(screen.getByText('Changed from: Owned')).toBeVisible();
    expect(screen.getByText('Carried over')).toBeVisible();
    expect(screen.getByText('New in this attempt')).toBeVisible();
    expect(screen.getByRole('button', { name: /Attempt 1/ })).toBeVisible();
  });

  test('never calls unfinished checks clean, and shows their flag with its proof when they end', async () => {
    const { atPhone, api, submitted } = setUp();
    const other = await submitted('Other Customer');
    const { item, visit } = await submitted();
    const report = findings => {
      const file = api.caseFile(item);
      api.override('getCase', () => ({
        ...file,
        case: { ...file.case, checksPending: findings.checksPending },
        verifications: [{ ...visit, ...findings }],
      }));
    };
    report({ checksPending: true });
    await atPhone();
    await review();
    expect(screen.getByText(/still being compared/)).toBeVisible();
    expect(screen.queryByText('The checks raised no flag.')).toBeNull();

    const { id: caseId, reference } = other.item;
    const { remoteHandle } = other.visit.attachments[0];
    report({
      checksPending: false,
      flags: [
        {
          code: 'reused_photo',
          attachmentId: visit.attachments[0].id,
          other: { caseId, reference, remoteHandle },
        },
      ],
    });
    expect(
      await screen.findByText('This visit', {}, { timeout: 20_000 }),
    ).toBeVisible();
    expect(screen.getByText(`Case ${reference}`)).toBeVisible();
    await happen();
  });

  test('says so when someone else has decided first', async () => {
    const { atPhone, api, submitted } = setUp();
    const { item } = await submitted();
    await atPhone();
    await review();
    await tap('Reject');
    await type('Note', 'The photos show another house.');
    api.review(item, { decision: 'approve' });
    await tap('Reject case');

    expect(screen.getByText(/The case has moved on/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Verify again' })).toBeVisible();
  });

  test('says why the queue could not be loaded, and tries again', async () => {
    const { atPhone, api } = setUp();
    await atPhone();
    api.refuseNext('searchCases', new Refusal('internal'));
    await openTab('Review');
    await tap('Try again');
    expect(screen.getByText('Nothing to review')).toBeVisible();
  });
});

describe('At the desk', () => {
  test('a held or doubled key decides only the case that was in view', async () => {
    const { atDesk, submitted, press, wait, stored } = setUp();
    const first = await submitted('Customer One');
    const second = await submitted('Customer Two');
    await atDesk();
    await openTab('Review');
    await wait(SECOND_MS);
    for (let presses = 0; presses < 6; presses++) {
      await press('a');
      await wait(300);
    }
    await wait(SECOND_MS);
    await press('a', { held: true });
    await press('a', { typing: true });
    await press('a', { command: true });
    expect(stored(first.item).status).toBe('approved');
    expect(stored(second.item).status).toBe('submitted');

    await press('a');
    expect(stored(second.item).status).toBe('approved');
    expect(screen.getByText('Nothing to review')).toBeVisible();
  });

  test('approving a flagged visit stops for a note', async () => {
    const { atDesk, submitted, press, wait, stored } = setUp();
    const { item } = await submitted('Meera Nair', FAR_AWAY);
    await atDesk();
    await openTab('Review');
    await wait(SECOND_MS);
    await press('a');
    expect(stored(item).status).toBe('submitted');

    await type('Note', 'The pin was wrong.');
    await press('Enter', { command: true, typing: true, inDialog: true });
    expect(stored(item)).toMatchObject({
      status: 'approved',
      reviewNote: 'The pin was wrong.',
    });
  });

  test('reassigns the selected cases that are open, and leaves the rest', async () => {
    const { atDesk, api, executive, submitted, start, stored } = setUp();
    api.addUser({ name: 'Leela Das' });
    const cases = [
      api.addCase(executive),
      start(api.addCase(executive)),
      (await submitted()).item,
    ];
    await atDesk();
    await openTab('Cases');
    await tap('Select all listed', 'checkbox');
    await tap('Reassign');
    await pickFrom('Assign to', 'Leela Das');
    await type('Note', 'Arjun is on leave.');
    await tap('Reassign 2 cases');

    expect(cases.map(item => stored(item).assigneeName)).toEqual([
      'Leela Das',
      'Leela Das',
      'Arjun Rao',
    ]);
    expect(screen.queryByText('3 selected')).toBeNull();
  });

  test('moves the due date of every matching case, past those that are listed', async () => {
    const { atDesk, api, executive, stored } = setUp();
    const cases = Array.from({ length: LIMITS.page.max + 3 }, () =>
      api.addCase(executive, { dueDate: '2020-01-01' }),
    );
    await atDesk();
    await openTab('Cases');
    await tap('Select all listed', 'checkbox');
    await tap('Select all that match');
    await tap('Move due date');
    await tap('Move 203 dates');

    expect(cases.map(item => stored(item).dueDate)).not.toContain('2020-01-01');
  });

  test('keeps the ticked cases through a change of order, and cancels them', async () => {
    const { atDesk, api, executive, stored } = setUp();
    const item = api.addCase(executive);
    await atDesk();
    await openTab('Cases');
    await tap('Select Meera Nair', 'checkbox');
    await tap('Customer');
    await tap('Cancel cases');
    await type('Note', 'The bank withdrew it.');
    await tap('Cancel 1 case');

    expect(stored(item).status).toBe('cancelled');
  });

  test('keys open the first case of the list, and then its photos', async () => {
    const { atDesk, submitted, press } = setUp();
    await submitted();
    await atDesk();
    await openTab('Cases');
    await press('n');
    await press('v');

    expect(screen.getByRole('heading', { name: 'Photo 1' })).toBeVisible();
  });

  test("Today's figures lead to the cases that they count, whatever was searched for before", async () => {
    const { atDesk, api, executive } = setUp();
    api.addCase(executive, {
      customerName: 'Late Customer',
      dueDate: '2020-01-01',
    });
    api.addCase(executive, {
      customerName: 'Later Customer',
      dueDate: '2099-01-01',
    });
    await atDesk();
    expect(
      within(screen.getByLabelText('Field executives')).getByText('Never'),
    ).toBeVisible();

    await openTab('Cases');
    await type('Search cases', 'Later');
    await openTab('Today');
    await tap('Overdue: 1');
    expect(screen.getByLabelText('Search cases')).toHaveDisplayValue('');
    expect(screen.getByText('Late Customer')).toBeVisible();
    expect(screen.queryByText('Later Customer')).toBeNull();
    await tap('Clear filters');
    expect(screen.getByText('Later Customer')).toBeVisible();
  });
});

test("times are in the organisation's zone, which is named on a device in another", async () => {
  const { atPhone, api, submitted } = setUp();
  api.records.organisation.timeZone = 'Pacific/Chatham';
  const noon = '2026-06-01T12:00:00.000Z';
  await submitted('Meera Nair', { capturedAt: noon, gpsFixAt: noon });
  await atPhone();
  await review();

  expect(screen.getByText(/^2 Jun 2026, 12:45\sam GMT\+12:45$/)).toBeVisible();
});
