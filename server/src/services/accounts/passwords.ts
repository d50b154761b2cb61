import {
  MINUTE_MS,
  Refusal,
  type ParsedRequest,
  type SignedIn,
} from '@doorproof/domain';
import type { Container, Context } from '../../container';
import { inTransaction } from '../../db/in-transaction';
import { recordActivity } from './activity';
import { allowancesFor, type Origin } from './origins';
import { hashPassword, isRightPassword } from './password-hashes';
import { limitGuess } from './rate-limits';
import { beginSignIn } from './sign-ins';
import { userWith } from './user-rows';

/** How long a sign-in by code stands in for the current password. */
const FRESH_CODE_MS = 30 * MINUTE_MS;

export async function signInWithPassword(
  container: Container,
  password: string,
  origin: Origin,
): Promise<SignedIn> {
  const user = await userWith(
    container.db,
    'email',
    origin.email,
  ).executeTakeFirst();
  const isRight = await limitGuess(
    container,
    await allowancesFor(container, 'passwords', origin),
    () => isRightPassword(password, user?.passwordHash),
  );
  if (!user || !isRight) {
    throw new Refusal('wrong_credentials');
  }
  return beginSignIn(container, user, 'password', origin);
}

/** The caller's sign-in, once they have shown that they may choose the password. */
async function proveOwnership(
  context: Context,
  currentPassword: string | undefined,
) {
  const { db, clock, caller } = context;
  const signIn = await db
    .selectFrom('signIns')
    .innerJoin('users', 'users.id', 'userId')
    .select(['signIns.id', 'codeVerifiedAt', 'passwordHash'])
    .where('signIns.id', '=', caller.signInId ?? null)
    .executeTakeFirstOrThrow(() => new Refusal('unauthenticated'));
  const { codeVerifiedAt, passwordHash } = signIn;
  const cameByCode =
    codeVerifiedAt &&
    clock.now().getTime() - Date.parse(codeVerifiedAt) <= FRESH_CODE_MS;
  if (cameByCode || !passwordHash) {
    return signIn;
  }
  if (!currentPassword) {
    throw Refusal.invalid({ field: 'currentPassword', code: 'required' });
  }
  const isRight = await limitGuess(
    context,
    [['wrongPasswordsByOrigin', signIn.id]],
    () => isRightPassword(currentPassword, passwordHash),
  );
  if (!isRight) {
    throw Refusal.invalid({ field: 'currentPassword', code: 'wrong_password' });
  }
  return signIn;
}

/** Signs the user out of every other device. */
export async function setPassword(
  context: Context,
  { password, currentPassword }: ParsedRequest<'setPassword'>['body'],
): Promise<void> {
  const { id, orgId } = context.caller;
  const signIn = await proveOwnership(context, currentPassword);
  const passwordHash = await hashPassword(password);
  await inTransaction(context, async within => {
    const { db } = within;
    await db
      .updateTable('users')
      .set({ passwordHash })
      .where('id', '=', id)
      .execute();
    await db
      .deleteFrom('signIns')
      .where('userId', '=', id)
      .where('id', '!=', signIn.id)
      .execute();
    await db
      .updateTable('signIns')
      .set({ codeVerifiedAt: null })
      .where('id', '=', signIn.id)
      .execute();
    await recordActivity(within, { orgId, actorId: id, kind: 'password_set' });
  });
}
