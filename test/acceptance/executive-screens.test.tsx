import { MB, Refusal, SECOND_MS } from '@doorproof/domain';
import { describe, expect, it, jest } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { DOOR, sampleJpeg, samplePdf } from '../fake-api';
import {
  answerContact,
  button,
  choose,
  createStage,
  expectNoText,
  expectText,
  fillInVisit,
  happen,
  makeVisit,
  openCase,
  openTab,
  pickFrom,
  signInWithACase,
  startVisit,
  submitVisit,
  tap,
  type,
} from './support';

const tab = name => screen.queryByRole('tab', { name });

const comeBackFromSettings = ({ foreground }) =>
  happen(() => [false, true].forEach(open => foreground.set(open)));

async function inWizard(step, details = {}) {
  const stage = await signInWithACase(details);
  await startVisit();
  await openTab(step);
  return stage;
}

describe('Cases', () => {
  // FlashList recycles its cells, so their order on screen is not their order in the tree.
  const rowOf = node => node.props.index ?? rowOf(node.parent);
  const listed = () =>
    screen
      .queryAllByText(/^(Asha Verma|Bilal Ahmed|Chitra Iyer)$/)
      .sort((one, other) => rowOf(one) - rowOf(other))
      .map(name => name.props.children);

  async function withThreeCases() {
    const stage = createStage();
    for (const [customerName, dueDate, north] of [
      ['Asha Verma', '2099-01-01', 0.001],
      ['Bilal Ahmed', '2020-01-01', 0.03],
      ['Chitra Iyer', '2098-01-01', 0.01],
    ] as const) {
      stage.api.addCase(stage.executive, {
        customerName,
        dueDate,
        addrLat: DOOR.lat + north,
      });
    }
    await stage.signIn();
    return stage;
  }

  it('puts the overdue first, or the nearest when asked', async () => {
    const { wait } = await withThreeCases();
    expect(screen.getByLabelText('Overdue: 1')).toBeOnTheScreen();
    expect(listed()).toEqual(['Bilal Ahmed', 'Chitra Iyer', 'Asha Verma']);

    await choose('Nearest first');
    await wait(SECOND_MS);
    expect(listed()).toEqual(['Asha Verma', 'Chitra Iyer', 'Bilal Ahmed']);
    expectText('111 m away');
  });

  it('finds a case by a misspelt name, or by its reference alone', async () => {
    await withThreeCases();
    for (const [query, found] of [
      ['bilaal', ['Bilal Ahmed']],
      ['chitro iy', ['Chitra Iyer']],
      ['verma asha', ['Asha Verma']],
      ['dp-000003', ['Chitra Iyer']],
      ['zzzz', []],
    ] as const) {
      await type('Search name or reference', query);
      expect(listed()).toEqual(found);
    }
    expectText('No case matches');
  });

  it('ignores the size of a row that a search has since taken away', async () => {
    await withThreeCases();
    const reporterOf = node => node.props.onLayout ?? reporterOf(node.parent);
    const reportSize = reporterOf(screen.getByText('Asha Verma'));

    await type('Search name or reference', 'bilal');
    const layout = { x: 0, y: 0, width: 360, height: 150 };
    await happen(() => reportSize({ nativeEvent: { layout } }));
    expect(listed()).toEqual(['Bilal Ahmed']);
  });

  it('keeps the list, and says so, when a refresh times out', async () => {
    const { api, wait } = await withThreeCases();
    api.switches.latencyMs = 60 * SECOND_MS;
    await tap('Refresh');
    await wait(20 * SECOND_MS);
    expectText('The list could not be refreshed');
    expect(listed()).toHaveLength(3);
  });

  it.each([401, 403] as const)('gives way to Sign-in on a %d', async status => {
    const { api } = await signInWithACase();
    api.switches.refuseWith = status;
    await tap('Refresh');
    expect(button('Sign in')).toBeOnTheScreen();
  });
});

describe('Case detail', () => {
  it.each([
    ['building', `${DOOR.lat},${DOOR.lon}`],
    ['postcode', '14 Neem Lane, Shanti Nagar'],
  ] as const)(
    'calls, and for a %s pin gives directions to %s',
    async (pinPrecision, destination) => {
      const { phone } = await signInWithACase({
        pinPrecision,
        instructions: 'Ring twice.',
      });
      await openCase();
      expectText('Ring twice.');
      await tap('Call');
      await tap('Directions');
      expect(phone.handed).toMatchObject({
        calls: ['+919800000011'],
        directions: [destination],
      });
    },
  );

  it('warns of low space before a visit starts', async () => {
    const { phone } = await signInWithACase();
    phone.storage.freeBytes = 40 * MB;
    await openCase();
    expectText('This phone is low on space');
  });
});

describe('the wizard', () => {
  it('opens on its step with the typed words after the app is killed', async () => {
    const { launch } = await inWizard('Outcome');
    await type('Remarks', 'Met the landlord');
    await launch();
    expectText('Your visit to Meera Nair is under way.');
    await tap('Resume');
    expect(screen.getByLabelText('Remarks')).toHaveDisplayValue(
      'Met the landlord',
    );
  });

  it("steps back on Android's Back, then leaves with the draft kept", async () => {
    const listening = jest.spyOn(BackHandler, 'addEventListener');
    await inWizard('Contact');
    const pressBack = () => happen(listening.mock.lastCall[1]);
    await answerContact();
    await tap('Next');

    await pressBack();
    expect(tab('Contact, done')).toBeSelected();
    await pressBack();
    await tap('Continue verification');
    expect(screen.getByLabelText('Years at address')).toHaveDisplayValue('6');
  });

  it('does not take a double tap on Next for Submit', async () => {
    const stage = await inWizard('Contact');
    await fillInVisit(stage);
    await openTab('Outcome');
    await tap('Next');
    await tap('Submit');
    expect(stage.onServer().verifications).toEqual([]);

    await stage.wait(SECOND_MS);
    await tap('Submit');
    expectText('Visit submitted');
  });

  it('keeps the camera open for a slow shot, and says when it has no position', async () => {
    const { phone, clock, wait } = await inWizard('Photos');
    expectText('No position yet');
    await wait(SECOND_MS);
    expectNoText('No position yet');

    phone.camera.shoot = () =>
      new Promise(taken => clock.after(SECOND_MS, () => taken(sampleJpeg())));
    await tap('Take photo');
    await tap('Next');
    expect(tab('Photos')).toBeSelected();
    await wait(SECOND_MS);
    expect(tab('Documents')).toBeSelected();
    expect(phone.storage.folder.size).toBe(1);
  });

  it('fails out loud when storage is full, and saves once there is room', async () => {
    const { phone } = await inWizard('Photos');
    await tap('Take photo');
    phone.storage.full = true;
    await tap('Take photo');
    expectText(/This could not be saved/);
    expectText('1 of at least 2 photos');
    await type('Caption for photo 1', 'Front door');
    expectText('Not saved');

    phone.storage.full = false;
    await tap('Try again');
    expectText('Saved');
  });

  it.each([
    ['Location is switched off', 'location_switch', false, 'granted'],
    ['Location is only approximate', 'app', true, 'approximate'],
  ] as const)(
    'says "%s", and carries on once that is mended',
    async (title, page, switchedOn, permission) => {
      const { phone, wait } = await signInWithACase();
      phone.gps.switchedOn = switchedOn;
      phone.permissions.location = permission;
      await startVisit();
      await openTab('Location');
      expectText(title);
      await tap(/^Open .*settings/);
      expect(phone.handed.settings).toEqual([page]);

      phone.gps.switchedOn = true;
      phone.permissions.location = 'granted';
      await comeBackFromSettings(phone);
      await wait(SECOND_MS);
      expectText('0 m from the address');
      expectText('14 Neem Lane, Shanti Nagar');
    },
  );

  it('explains how to allow the camera, and opens it once allowed', async () => {
    const { phone } = await inWizard('Contact');
    phone.permissions.camera = 'blocked';
    await openTab('Photos');
    expectText(/allow the camera for Doorproof/);
    expect(button('Take photo')).toBeNull();

    phone.permissions.camera = 'granted';
    await comeBackFromSettings(phone);
    expect(button('Take photo')).toBeEnabled();
  });

  it('refuses a document of the wrong type or size, and says why', async () => {
    const { phone } = await inWizard('Documents');
    phone.picks.file = () => Buffer.from('A letter in plain text');
    await tap('Choose a file');
    expectText('Choose a PDF, JPG or PNG file.');
    phone.picks.file = () => samplePdf(15 * MB + 1);
    await tap('Choose a file');
    expectText('A document may be 15 MB at most.');
    expect(button(/^View/)).toBeNull();
  });

  it('sends every answer, caption and document of an office visit', async () => {
    const stage = await inWizard('Contact', { visitType: 'office' });
    await fillInVisit(stage);
    await tap(/Contact: Business name/);
    expect(screen.getAllByText('This is required.')).toHaveLength(2);
    await choose('Someone else');
    expect(screen.getByLabelText('Person met')).toHaveDisplayValue('');
    await tap('Add a neighbour check');
    await choose('No');
    for (const [label, text] of [
      ['Their relation to the customer', 'Partner'],
      ['Person met', 'Dev Nair'],
      ['Years at address', '2,5'],
      ['Business name', 'Nair Textiles'],
      ['Nature of business', 'Cloth'],
      ['Designation', 'Owner'],
      ['Neighbour asked', 'Mr Gill'],
    ]) {
      await type(label, text);
    }
    await openTab('Photos');
    await type('Caption for photo 1', 'Signboard');
    await openTab('Documents');
    expectText(/masked Aadhaar/);
    await tap('Choose from the gallery');
    await choose('Business proof');
    expectNoText(/masked Aadhaar/);
    await tap('Choose a file');
    await tap('Photograph a document');
    await tap('Take the picture');
    await pickFrom('Type of document 3', 'Address proof');
    await openTab('Review & submit');
    await tap('Submit');

    expectText('Visit submitted');
    expect(stage.onServer().verifications[0]).toMatchObject({
      relation: 'Partner',
      personMet: 'Dev Nair',
      phoneConfirmed: true,
      yearsAtAddress: 2.5,
      businessName: 'Nair Textiles',
      businessNature: 'Cloth',
      designation: 'Owner',
      neighbourName: 'Mr Gill',
      neighbourConfirmed: false,
      attachments: [
        { kind: 'photo', caption: 'Signboard', ...DOOR },
        { kind: 'photo', caption: null },
        { docType: 'id_proof', mime: 'image/jpeg' },
        { docType: 'business_proof', mime: 'application/pdf' },
        { docType: 'address_proof', mime: 'image/jpeg' },
      ],
    });
  });

  it('asks a reason, and no contact details, when nobody was found', async () => {
    const stage = await inWizard('Contact');
    await fillInVisit(stage);
    await openTab('Contact');
    await tap('Clear this step');
    await tap('Clear');
    await openTab('Outcome');
    await choose('Untraceable');
    expectText('Choose a reason.');
    await pickFrom('Reason', 'Door locked');
    await openTab('Review & submit');
    await tap('Submit');
    expect(stage.onServer().verifications).toMatchObject([
      { outcome: 'untraceable', reasonCode: 'door_locked', personMet: null },
    ]);
  });

  it('discards a draft with its files, and leaves the case to be started afresh', async () => {
    const { phone } = await inWizard('Photos');
    await tap('Take photo');
    await tap('Discard draft');
    await tap('Discard');
    expectText('In progress');
    expect(button('Start verification')).toBeOnTheScreen();
    expect(phone.storage.folder.size).toBe(0);
    expect(phone.gps.watching).toBe(false);
  });

  it('withdraws its question when the sign-in ends, so that nobody else discards the draft', async () => {
    const { executive, phone } = await inWizard('Contact');
    await tap('Discard draft');
    executive.active = false;
    await happen(phone.backgroundTurn);
    expect(button('Sign in')).toBeOnTheScreen();
    expect(button('Discard')).toBeNull();
  });

  it('shows the visit read-only when the server answers Submit with 409', async () => {
    const stage = await inWizard('Contact');
    await fillInVisit(stage);
    stage.api.switches.refuseWith = 409;
    await tap('Submit');
    expectText('Case no longer assigned to you');
    expectText('Met the customer at home.');
    expectNoText('Visit submitted');
    await tap('Back to cases');
    expect(button(/Case no longer assigned to you/)).toHaveTextContent(
      /Meera Nair/,
    );
  });
});

describe('Sync', () => {
  it('shows the bytes that have arrived, and counts down to the next try', async () => {
    const stage = await signInWithACase();
    const { api, phone } = stage;
    phone.camera.shoot = () => sampleJpeg(10 * 1024);
    const restore = api.override('sendAttachment', ({ caller, form, file }) => {
      restore();
      api.refuseNext('sendAttachment', new Refusal('unavailable'));
      return api.call(caller, 'sendAttachment', { form, file });
    });
    await makeVisit(stage);
    await openTab('Sync');

    await stage.wait(10 * SECOND_MS);
    expectText('10 KB of 20 KB');
    expectText('Next try in 20 s');
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({
      now: 50,
    });
    await stage.wait(20 * SECOND_MS);
    expectText('Everything is sent');
    expectText(/^Last synced/);
  });

  it("shows a 422's message on the case, and offers Retry and a correction", async () => {
    const stage = await signInWithACase();
    const refuse = () =>
      stage.api.refuseNext(
        'sendVerification',
        Refusal.invalid({
          field: 'remarks',
          code: 'too_short',
          values: { min: 40 },
        }),
      );
    refuse();
    await makeVisit(stage);
    expect(tab('Sync, 1 waiting')).toBeOnTheScreen();
    await openCase();
    expectText('Remarks: Use at least 40 characters.');

    refuse();
    await tap('Retry');
    await tap('Correct the visit');
    await tap('Submit');
    expectText('Visit submitted');
    expect(
      stage.api.requests.filter(({ name }) => name === 'sendVerification'),
    ).toHaveLength(3);
  });

  it('says what to ask for when the server no longer has the case', async () => {
    const stage = await inWizard('Contact');
    await fillInVisit(stage);
    stage.api.records.cases.clear();
    stage.api.records.changes.epoch += 1;
    await submitVisit();

    await tap('See what to do');
    expectText(/Ask your supervisor to assign it to you again/);
  });

  it('lets a file that cannot be read be replaced', async () => {
    const stage = await signInWithACase();
    const { online, storage } = stage.phone;
    await happen(() => online.set(false));
    await makeVisit(stage);
    storage.folder.delete([...storage.folder.keys()][0]);
    await happen(() => online.set(true));

    expectText('1 visit could not be sent.');
    await tap('See what to do');
    expectText(/One of its files can no longer be read/);
    await tap('Replace the file');
    await tap('Take photo');
    await openTab('Review & submit');
    await tap('Submit');
    expect(stage.onServer().case.status).toBe('submitted');
  });
});
