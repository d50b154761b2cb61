import { LIMITS, SECOND_MS } from '@doorproof/domain';
import { describe, expect, it } from '@jest/globals';
import { screen, within } from '@testing-library/react-native';
import { Image } from 'react-native';
import { DOOR, sampleJpeg } from '../fake-api';
import {
  button,
  createStage,
  EIGHT_HUNDRED_M_AWAY,
  expectText,
  fillInVisit,
  happen,
  heading,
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

it('1. Executive login', async () => {
  await createStage().signIn();

  expect(screen.getByRole('tab', { name: 'Cases' })).toBeSelected();
  expectText('No cases assigned');
});

it('2. Assignment reaches the executive', async () => {
  const { api, executive, supervisor, signIn, launch } = createStage();
  await signIn(executive);

  await signIn(supervisor);
  await tap('New case');
  await type('Customer name', 'Kabir Sethi');
  await type('Phone', '9800000012');
  await type('Address', '14 Neem Lane');
  await type('Coordinates', `${DOOR.lat}, ${DOOR.lon}`);
  await pickFrom('Assign to', executive.name);
  await tap('Save case');

  // Opening the app would fetch the case by itself, and it is Refresh that is checked here.
  api.switches.offline = true;
  await launch(executive);
  api.switches.offline = false;
  expectText('No cases assigned');
  await tap('Refresh');

  expect(heading('Assigned')).toBeOnTheScreen();
  expect(button(/Kabir Sethi/)).toHaveTextContent(
    /Residence.*DP-000001.*14 Neem Lane.*Assigned.*Due/,
  );
});

it('3. Poor GPS accuracy', async () => {
  const stage = await signInWithACase();
  stage.phone.gps.accuracyM = 120;
  await startVisit();
  await openTab('Location');

  for (const attempt of [1, 2, 3]) {
    await stage.wait(12 * SECOND_MS);
    await tap('Next');
    expectText(`Try ${attempt} of 3, 120 m, 18 s left`);
    await stage.wait(LIMITS.gps.captureMs - 12 * SECOND_MS);
  }
  expectText('Low accuracy');
  await tap('Next');
  expect(heading('Photos')).toBeOnTheScreen();

  await openTab('Contact');
  await fillInVisit(stage);
  await submitVisit();
  expect(stage.onServer().verifications[0].flags).toEqual([
    { code: 'low_accuracy', accuracyM: 120 },
  ]);
});

it('4. Location mismatch', async () => {
  const stage = await signInWithACase();
  Object.assign(stage.phone.gps, EIGHT_HUNDRED_M_AWAY);
  await startVisit();
  await fillInVisit(stage, { remarks: 'Met at his shop' });
  expectText('800 m from the address');

  for (const longer of ['Met at his own shop', 'Met at his own shop.']) {
    await tap('Submit');
    expect(stage.onServer().verifications).toEqual([]);
    await tap(/Say why you were away from the address, in at least 20/);
    await type('Remarks', longer);
    await tap('Next');
    await stage.wait(SECOND_MS);
  }
  await submitVisit();

  expect(button(/Meera Nair/)).toHaveTextContent(
    /Submitted.*Location mismatch/,
  );
  expect(stage.onServer().verifications[0].locationMismatch).toBe(true);
});

it('5. Photo minimum', async () => {
  const stage = await signInWithACase();
  await startVisit();
  await fillInVisit(stage, { photos: 1 });

  await tap('Submit');
  await tap(/Take at least 2 photos/);

  expect(
    screen.getByRole('tab', { name: 'Photos, needs attention' }),
  ).toBeSelected();
  expect(stage.onServer().verifications).toEqual([]);
});

it('6. Offline submission', async () => {
  const stage = await signInWithACase();
  const photos = [sampleJpeg(), sampleJpeg()];
  const film = [...photos];
  stage.phone.camera.shoot = () => film.shift();

  await happen(() => stage.phone.online.set(false));
  await makeVisit(stage);
  expect(button(/Meera Nair/)).toHaveTextContent(/Pending sync/);
  await happen(() => stage.phone.online.set(true));
  expect(button(/Meera Nair/)).toHaveTextContent(/Submitted/);

  await stage.signIn(stage.supervisor);
  await openTab('Review');
  await openCase();
  photos.forEach((bytes, index) => {
    const picture = within(button(`View Photo ${index + 1}`)).UNSAFE_getByType(
      Image,
    );
    expect(picture.props.source.uri).toContain(bytes.toString('base64'));
  });
});

it('7. Delete before and after submit', async () => {
  const stage = await signInWithACase();
  const expectNothingToDelete = async () => {
    await tap('View Photo 2');
    expect(button(/delete|discard|remove/i)).toBeNull();
  };
  await startVisit();
  await fillInVisit(stage, { photos: 3 });

  await openTab('Photos');
  await tap('Delete Photo 3');
  await tap('Delete');
  expect(button('View Photo 3')).toBeNull();
  await openTab('Review & submit');
  await submitVisit();
  expect(stage.onServer().verifications[0].attachments).toHaveLength(2);

  await openCase();
  await expectNothingToDelete();
  await stage.signIn(stage.supervisor);
  await openCase();
  await expectNothingToDelete();
});

it('8. Refer back', async () => {
  const stage = await signInWithACase();
  await makeVisit(stage);

  await stage.signIn(stage.supervisor);
  await openTab('Review');
  await openCase();
  await tap('Refer back');
  await type('Note', 'Say which floor she lives on.');
  await tap('Refer back case');

  await stage.wait(SECOND_MS);
  await stage.launch();
  expect(heading('Referred back')).toBeOnTheScreen();
  await openCase();
  expectText('Say which floor she lives on.');
  await tap('Restart verification');
  await openTab('Location');
  expectText(/^Kept from your earlier attempt/);
  await openTab('Outcome');
  await type('Remarks', 'Met her at home, on the second floor.');
  await openTab('Review & submit');
  await submitVisit();

  expect(heading('Submitted')).toBeOnTheScreen();
  expect(stage.onServer().verifications).toMatchObject([
    { attempt: 1, remarks: 'Met the customer at home.' },
    { attempt: 2, remarks: 'Met her at home, on the second floor.' },
  ]);
});

describe('9. Cancelled during offline draft', () => {
  it.each([
    ['offline', 'submitted'],
    ['offline', 'left as a draft'],
    ['online', 'submitted'],
    ['online', 'left as a draft'],
  ])('started %s and %s', async (started, ending) => {
    const stage = await signInWithACase();
    const setOnline = online => happen(() => stage.phone.online.set(online));
    await setOnline(started === 'online');
    await startVisit();
    await setOnline(false);
    await fillInVisit(stage);
    if (ending === 'submitted') {
      await submitVisit();
    }

    await stage.signIn(stage.supervisor);
    await openCase();
    if (started === 'online') {
      await tap('Withdraw');
      await type('Note', 'The bank withdrew it.');
      await tap('Withdraw case');
    } else {
      await tap('Cancel case');
      await tap('Yes, cancel it');
    }

    await stage.launch();
    await openTab('Sync');
    await setOnline(true);
    expectText('Case no longer assigned to you');
    expect(button('Retry')).toBeNull();

    await tap('Open the case of Meera Nair');
    expectText('Met the customer at home.');
    expect(button(/verification|delete|discard/i)).toBeNull();
    const whole = { remoteHandle: expect.any(String) };
    expect(stage.onServer()).toMatchObject({
      case: { status: 'cancelled' },
      verifications: [
        {
          state: 'refused',
          incomplete: ending !== 'submitted',
          attachments: [whole, whole],
        },
      ],
    });
  });
});

it('10. Location permission denied', async () => {
  const { phone } = await signInWithACase();
  phone.permissions.location = 'denied';
  await startVisit();
  await openTab('Location');

  expectText(/Your position is the proof of a visit/);
  await tap('Open settings');
  expect(phone.handed.settings).toEqual(['app']);
  await openTab('Review & submit');
  expect(button('Submit')).toBeDisabled();
});

it('11. Reports', async () => {
  const { api, executive, supervisor, signIn } = createStage();
  for (const decision of ['approve', 'approve', 'approve', 'reject'] as const) {
    const visited = api.addCase(executive);
    api.submitVisit(visited);
    api.review(visited, { decision, note: 'Checked.' });
  }

  await signIn(supervisor);
  await openTab('Reports');
  await tap('Today', 'radio');

  expect(button('Approved: 3')).toBeOnTheScreen();
  expect(button('Rejected: 1')).toBeOnTheScreen();
});
