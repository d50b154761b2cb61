import { Refusal, type Organisation, type User } from '@doorproof/domain';
import type { Container, Context } from '../../container';
import type { Db } from '../../db/database';
import { enqueue } from '../../jobs/enqueue';
import { recordActivity } from './activity';
import { refill, spend } from './rate-limits';
import { toUser } from './user-rows';
import { findColleague } from './users';

type Records = Pick<Container, 'db' | 'clock'>;
type Invitee = Pick<User, 'name' | 'email' | 'role'>;

async function sendInvitation(
  records: Records,
  user: User,
  actorId: string | null,
) {
  await enqueue(records.db, 'mailInvitation', { userId: user.id });
  await recordActivity(records, {
    orgId: user.orgId,
    kind: 'invited',
    actorId,
    subjectId: user.id,
    details: { role: user.role },
  });
  return user;
}

async function addUser(db: Db, orgId: string, invitee: Invitee): Promise<User> {
  const row = await db
    .insertInto('users')
    .values({ ...invitee, orgId })
    .onConflict(conflict => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(() =>
      Refusal.invalid({ field: 'email', code: 'taken' }),
    );
  return toUser(row);
}

export const inviteUser = (
  { db: outside, clock, caller }: Context,
  invitee: Invitee,
): Promise<User> =>
  outside.transaction().execute(async db => {
    const user = await addUser(db, caller.orgId, invitee);
    return sendInvitation({ db, clock }, user, caller.id);
  });

/** Also reopens whatever strangers' guesses have closed for the account. */
export async function inviteAgain(
  context: Context,
  userId: string,
): Promise<User> {
  const user = toUser(await findColleague(context, userId));
  await spend(context, [['invitationsByAccount', user.email]]);
  await refill(context, [
    ['wrongCodesByAccount', user.email],
    ['wrongPasswordsByAccount', user.email],
    ['codeMailsByAccount', user.email],
  ]);
  return context.db
    .transaction()
    .execute(db => sendInvitation({ ...context, db }, user, context.caller.id));
}

interface NewOrganisation extends Pick<Organisation, 'name' | 'timeZone'> {
  admin: Pick<User, 'name' | 'email'>;
}

/** Creates an organisation and invites its first admin. */
export const createOrganisation = (
  { db: outside, clock }: Records,
  { name, timeZone, admin }: NewOrganisation,
): Promise<{ organisation: Organisation; admin: User }> =>
  outside.transaction().execute(async db => {
    const organisation = await db
      .insertInto('organisations')
      .values({ name, timeZone, createdAt: clock.now().toISOString() })
      .returningAll()
      .executeTakeFirstOrThrow();
    const user = await addUser(db, organisation.id, {
      ...admin,
      role: 'admin',
    });
    return {
      organisation,
      admin: await sendInvitation({ db, clock }, user, null),
    };
  });
