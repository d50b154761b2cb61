import { DAY_MS, MINUTE_MS } from '@doorproof/domain';
import { expect, test } from 'vitest';
import { signedInExecutive } from './support/agency';

/** Returns the function that takes the server back to this moment. */
function backUp({ records }) {
  const { cases, visits, events } = records;
  const kept = structuredClone({ cases, visits, events });
  return () => {
    Object.assign(records, kept, { bytes: new Map() });
    records.changes.epoch += 1;
  };
}

test('a full phone that holds sent visits still gets its list, and clears them when it is time', async () => {
  const { app, phone, clock, cases, executive } = await signedInExecutive(2);
  await app.submit(cases[0]);
  await app.runtime.session.signOut();
  phone.storage.full = true;

  await app.signIn(executive);
  expect(cases.map(app.statusOf)).toEqual(['submitted', 'assigned']);

  await clock.sleep(4 * DAY_MS);
  expect(phone.storage.folder.size).toBe(0);
});

test('a phone that had no room to note a restore still sends its visit after a kill', async () => {
  const { app, api, link, phone, door } = await signedInExecutive();
  const restore = backUp(api);
  await app.submit(door);
  restore();
  // There is room for the list of one case, but not for the visit.
  phone.storage.beforeWrite = (_, bytes) => {
    if (bytes > 2_000) {
      throw new Error('No space left on device');
    }
  };
  link.carry = config =>
    config.method === 'get' ? api.http.adapter(config) : new Promise(() => {});
  await app.field.outbox.refresh();

  link.carry = api.http.adapter;
  await phone.clock.advance(0);
  await app.restart();

  expect(api.caseFile(door).case.status).toBe('submitted');
});

async function strandAVisit(makeCase) {
  const world = await signedInExecutive(0);
  const { app, api, clock } = world;
  const colleaguesCase = api.addCase(api.addUser());
  const restore = backUp(api);
  const assign = () => makeCase({ ...world, colleaguesCase });
  const visited = assign();
  await clock.advance(MINUTE_MS);
  await app.submit(visited);
  restore();
  await clock.advance(MINUTE_MS);
  expect(app.outbox).toMatchObject([{ visit: { fault: { status: 404 } } }]);
  return { ...world, assign };
}

const reassign = ({ api, executive, colleaguesCase: { id } }) =>
  api.call(api.supervisor, 'updateCase', {
    params: { id },
    body: { assigneeId: executive.id },
  });

const create = ({ api, executive }) => api.addCase(executive);

test.each([
  ['assigned', reassign],
  ['created', create],
])(
  'a visit whose case was %s after the backup goes by itself once that is done again',
  async (_, makeCase) => {
    const { app, api, clock, assign } = await strandAVisit(makeCase);

    const again = assign();
    await clock.advance(MINUTE_MS);

    expect(api.caseFile(again).case.status).toBe('submitted');
    expect(app.statusOf(again)).toBe('submitted');
    expect(app.outbox).toEqual([]);
  },
);

test.each([
  { customerName: 'Kabir Sethi' },
  { customerPhone: '9800000099' },
  { visitType: 'office' },
  { client: 'Another Bank' },
])('such a visit never goes to a case with %o', async details => {
  const { app, api, clock, executive } = await strandAVisit(create);

  const other = api.addCase(executive, details);
  await clock.sleep(4 * DAY_MS);

  expect(api.caseFile(other).verifications).toEqual([]);
  expect(app.outbox).toMatchObject([{ state: 'failed' }]);
});
