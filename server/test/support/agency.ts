import { randomUUID } from 'node:crypto';
import { clientFor } from '../../../dev/route-client';
import type { Container } from '../../src/container';
import { issueAccessToken } from '../../src/services/accounts/authenticate';
import { hashPassword } from '../../src/services/accounts/password-hashes';
import { buildVisit, caseDetails, sendFiles } from './builders';

const password = 'a long test password';
const passwordHash = await hashPassword(password);

/** A new organisation with one user in each role, so that tests on one server never meet. */
export async function addAgency(
  container: Container,
  url: string,
  details = {},
) {
  const { db, clock } = container;
  const organisation = await db
    .insertInto('organisations')
    .values({ name: 'Northstar Checks', timeZone: 'Asia/Kolkata', ...details })
    .returningAll()
    .executeTakeFirstOrThrow();

  /** The user stays signed in however far the clock moves. */
  function signedIn(user) {
    const token = () => issueAccessToken(container, user);
    return { ...user, password, token, ...clientFor(url, token) };
  }

  /** `columns` go into the user's row. */
  async function addUser(role = 'executive', columns = {}) {
    const user = await db
      .insertInto('users')
      .values({
        orgId: organisation.id,
        name: `Another ${role}`,
        email: `${randomUUID()}@agency.test`,
        role,
        passwordHash,
        ...columns,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    return signedIn(user);
  }

  const admin = await addUser('admin', { name: 'Anita Rao' });
  const supervisor = await addUser('supervisor', { name: 'Sunil Mehta' });
  const executive = await addUser('executive', { name: 'Imran Khan' });

  const changeRole = async ({ id }, role) =>
    signedIn(
      await admin.call('updateUser', { params: { id }, body: { role } }),
    );

  const addCase = (changes = {}) =>
    supervisor.call('createCase', { body: caseDetails(executive, changes) });

  /** Sends a whole visit, with the changes that `buildVisit` takes. */
  async function submitVisit(visited, { by = executive, ...changes } = {}) {
    const visit = await buildVisit(visited, {
      endedAt: clock.now(),
      ...changes,
    });
    await by.call('sendVerification', { body: visit.record });
    await sendFiles(by, visit);
    return visit;
  }

  const review = ({ id }, decision, note = 'Checked against the photos.') =>
    supervisor.call('reviewCase', { params: { id }, body: { decision, note } });

  const caseFile = ({ id }) => supervisor.call('getCase', { params: { id } });

  return {
    organisation,
    admin,
    supervisor,
    executive,
    addUser,
    changeRole,
    addCase,
    submitVisit,
    review,
    caseFile,
  };
}
