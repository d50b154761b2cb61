import { DAY_MS } from '@doorproof/domain';
import { sql } from 'kysely';
import {
  afterAll,
  beforeAll,
  beforeEach,
  expect,
  onTestFinished,
  test,
  vi,
} from 'vitest';
import { enqueue } from '../src/jobs/enqueue';
import { freeAbandonedJobs, renewLease } from '../src/jobs/leases';
import { startWorker } from '../src/jobs/worker';
import { forgetExpired } from '../src/services/accounts/forget-expired';
import { startTestServer } from './support';

let server, agency;
beforeAll(async () => {
  server = await startTestServer();
  agency = await server.addAgency();
});
beforeEach(() => void server.mailbox.splice(0));
afterAll(() => server.stop());

const invite = (db, { id }) => enqueue(db, 'mailInvitation', { userId: id });
const mailsTo = ({ email }) =>
  server.mailbox.filter(mail => mail.to === email).length;
const until = condition => vi.waitUntil(condition, { timeout: 30_000 });

test('a job is rolled back with its transaction', async () => {
  const undone = await server.db.startTransaction().execute();
  await invite(undone, agency.admin);
  await undone.rollback().execute();
  await server.db.transaction().execute(trx => invite(trx, agency.executive));
  await server.runJobs();
  expect([agency.admin, agency.executive].map(mailsTo)).toEqual([0, 1]);
});

test("a silent worker's job is taken over, and a long job of a living one is not", async () => {
  const lockAs = worker =>
    sql`
    update graphile_worker._private_jobs
    set locked_by = ${worker}, locked_at = now() - interval '1 minute'
    where locked_by is null`.execute(server.db);
  await invite(server.db, agency.admin);
  await lockAs('killed');
  await invite(server.db, await agency.addUser());
  await lockAs('living');

  await renewLease(server.db, 'living');
  await freeAbandonedJobs(server.db);
  await server.runJobs();
  expect(server.mailbox.map(mail => mail.to)).toEqual([agency.admin.email]);
});

test('in a rush, mail overtakes background work, which catches up afterwards', async () => {
  const range = { from: '2020-01-01', to: '2020-01-01' };
  for (let count = 0; count < 40; count++) {
    await enqueue(server.db, 'mailExport', {
      userId: agency.supervisor.id,
      range,
    });
  }
  let isRush = true;
  onTestFinished(startWorker(server.container, () => isRush).stop);

  await until(() => mailsTo(agency.supervisor) > 4);
  await invite(server.db, agency.executive);
  await until(() => mailsTo(agency.executive) === 1);
  expect(mailsTo(agency.supervisor)).toBeLessThan(20);

  isRush = false;
  await until(() => mailsTo(agency.supervisor) === 40);
});

test('a sign-in is forgotten only once its refresh token has expired', async () => {
  const { email, password } = agency.executive;
  await server.anonymous.call('login', { body: { email, password } });
  const signInsAfter = async days => {
    server.clock.advance(days * DAY_MS);
    await forgetExpired(server.container);
    return server.db.selectFrom('signIns').select('id').execute();
  };
  expect(await signInsAfter(7)).toHaveLength(1);
  expect(await signInsAfter(2)).toHaveLength(0);
});
