import { Refusal, type Organisation, type User } from '@doorproof/domain';
import type { Container, Context } from '../../container';
import type { Db } from '../../db/database';
import { inTransaction } from '../../db/in-transaction';
import { enqueue, type Job } from '../../jobs/enqueue';
import { invitationMail } from './account-mails';
import { recordActivity } from './activity';
import { refill, spend } from './rate-limits';
import { organisationOf, readUser, toUser } from './user-rows';
import { findColleague } from './users';

type Records = Pick<Container, 'db' | 'clock'>;
type Invitee = Pick<User, 'name' | 'email' | 'role'>;

async function queueInvitation(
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

export const mailInvitation: Job<'mailInvitation'> = async (
  container,
  { userId },
) => {
  const user = await readUser(container.db, userId);
  const { name } = await organisationOf(container.db, user);
  await container.mailer.send(invitationMail(user, name, container));
};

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

export const inviteUser = (context: Context, invitee: Invitee): Promise<User> =>
  inTransaction(context, async within => {
    const user = await addUser(within.db, context.caller.orgId, invitee);
    return queueInvitation(within, user, context.caller.id);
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
  return inTransaction(context, within =>
    queueInvitation(within, user, context.caller.id),
  );
}

interface NewOrganisation extends Pick<Organisation, 'name' | 'timeZone'> {
  admin: Pick<User, 'name' | 'email'>;
}

/** Creates an organisation and invites its first admin. */
export const createOrganisation = (
  records: Records,
  { name, timeZone, admin }: NewOrganisation,
): Promise<{ organisation: Organisation; admin: User }> =>
  inTransaction(records, async within => {
    const { db, clock } = within;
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
      admin: await queueInvitation(within, user, null),
    };
  });
