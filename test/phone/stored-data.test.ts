import { describe, expect, test } from 'vitest';
import {
  selectDamagedCount,
  selectShownCases,
  settingsChanged,
} from '../../src/redux';
import { createFakeApi, samplePdf, sha256Of } from '../fake-api';
import { createFakeClock, createFakePhone, settle } from '../fakes';
import frozen from './frozen/phone-format-1.json';
import { signedInExecutive } from './support/agency';
import { appOn } from './support/running-app';

const RECORD_BYTES = 256 * 1024 + 28;

async function draftWithDocument(bytes: Buffer) {
  const world = await signedInExecutive();
  const { app, door, phone } = world;
  phone.picks.file = () => bytes;
  await app.field.attachments.pickDocument(
    await app.start(door),
    'files',
    'other',
  );
  return { ...world, file: app.draftOf(door).record.attachments[0] };
}

test("a customer's name is in nothing that the phone stores outside its encrypted store", async () => {
  const marked = 'Zzyzx Markedname';
  const { app, api, phone, executive } = await draftWithDocument(
    Buffer.from(`%PDF-1.7 ${marked}`),
  );
  const visited = api.addCase(executive, { customerName: marked });
  await app.field.outbox.refresh();
  await app.submit(visited);

  const { keystore, preferences, folder, loose, store, storeKey } =
    phone.storage;
  expect([...keystore, ...preferences, ...folder].join()).not.toContain(marked);
  expect(loose.size).toBe(0);
  expect([...store].join()).toContain(marked);
  expect(storeKey).toHaveLength(32);
  expect([...preferences, ...store].join()).not.toContain(storeKey);
});

describe('an evidence file', () => {
  test('gives back any range of its bytes', async () => {
    const bytes = samplePdf(600_000);
    const { app, file } = await draftWithDocument(bytes);
    expect(file.sha256).toBe(sha256Of(bytes));
    for (const [from, length] of [
      [0, 1],
      [262_143, 2],
      [262_144, 262_144],
      [100, 700_000],
    ]) {
      const read = await app.field.files.read(file, from, length);
      expect(bytes.subarray(from, from + length).equals(read)).toBe(true);
    }
  });

  test.each([
    ['cut short', stored => stored.subarray(0, 1 + 2 * RECORD_BYTES)],
    [
      'given its second record in place of its first',
      stored => stored.copyWithin(1, 1 + RECORD_BYTES, 1 + 2 * RECORD_BYTES),
    ],
  ])('is refused once %s', async (_, alter) => {
    const { app, phone, file } = await draftWithDocument(samplePdf(600_000));
    const { folder } = phone.storage;
    folder.set(file.storedAs, alter(folder.get(file.storedAs)));
    await expect(app.field.files.read(file)).rejects.toThrow();
  });
});

test.each([
  ['lost', keystore => keystore.delete('storage-keys')],
  [
    'changed',
    keystore => keystore.set('storage-keys', frozen.keystore['storage-keys']),
  ],
])(
  'when the keystore has %s its key, the data stays until the user resets',
  async (_, harm) => {
    const { app, door, phone } = await signedInExecutive();
    await app.fill(door);
    const before = new Map(phone.storage.store);
    harm(phone.storage.keystore);

    await app.restart();
    await app.open();
    expect(app.state.startup).toEqual({ phase: 'unreadable', failedTries: 2 });
    expect(phone.storage.store).toEqual(before);
    expect(phone.storage.folder.size).toBe(2);

    await app.runtime.startup.reset();
    expect(app.state).toMatchObject({
      startup: { phase: 'ready' },
      session: { user: null },
    });
    expect(phone.storage.folder.size).toBe(0);
  },
);

test('a visit in an unknown format is counted and left alone, with its files', async () => {
  const { app, cases, phone } = await signedInExecutive(2);
  const key = `visit:${await app.fill(cases[0])}`;
  await app.fill(cases[1]);
  const newer = phone.storage.store
    .get(key)
    .replace('"format":1', '"format":2');
  phone.storage.store.set(key, newer);

  await app.restart();
  await app.submit(cases[1]);

  expect(selectDamagedCount(app.state)).toBe(1);
  expect(app.statusOf(cases[1])).toBe('submitted');
  expect(phone.storage.store.get(key)).toBe(newer);
  expect(phone.storage.folder.size).toBe(4);
});

describe('the stored list', () => {
  test('opens without a connection, and is not written again', async () => {
    const { app, phone } = await signedInExecutive(3);
    phone.online.set(false);
    const written = [];
    phone.storage.beforeWrite = part => written.push(part);

    await app.restart();
    // A change of setting makes redux-persist write all that it has queued.
    app.runtime.store.dispatch(settingsChanged({ theme: 'light' }));
    await settle();
    expect(selectShownCases(app.state)).toHaveLength(3);
    expect(written).toContain('preferences');
    expect(written).not.toContain('store');
  });

  test('is pulled afresh once it is damaged, and the draft is kept', async () => {
    const { app, door, phone } = await signedInExecutive();
    const id = await app.fill(door);
    const { store } = phone.storage;
    store.set('persist:cases', store.get('persist:cases').slice(0, 100));

    await app.restart();
    await app.field.outbox.refresh();
    expect(selectShownCases(app.state)).toHaveLength(1);
    expect(app.draftOf(door).id).toBe(id);
  });
});

// The sample is never made again: a change that can't open it would lose visits in the field.
test('a phone left in format 1 still opens, and sends its queued visit and its draft', async () => {
  const clock = createFakeClock(frozen.at);
  const api = createFakeApi({ clock });
  const phone = createFakePhone({ clock, http: api.http });
  Object.assign(phone.storage, {
    keystore: new Map(Object.entries(frozen.keystore)),
    preferences: new Map(Object.entries(frozen.preferences)),
    store: new Map(Object.entries(frozen.store)),
    storeKey: frozen.storeKey,
    folder: new Map(
      Object.entries(frozen.folder).map(([name, text]) => [
        name,
        Buffer.from(text, 'base64'),
      ]),
    ),
  });
  phone.online.set(false);
  const app = appOn(phone);
  await app.open();

  const cases = selectShownCases(app.state);
  expect(cases.map(({ status }) => status)).toEqual([
    'pending_sync',
    'in_progress',
  ]);
  expect(app.state.settings.theme).toBe('light');

  const executive = api.addUser({ id: app.state.session.user.id });
  cases.forEach(({ id }) => api.addCase(executive, { id }));
  await app.submit(cases[1]);
  await app.runtime.session.signOut();
  phone.online.set(true);
  await app.signIn(executive);

  expect(cases.map(sent => api.caseFile(sent).case.status)).toEqual([
    'submitted',
    'submitted',
  ]);
});
