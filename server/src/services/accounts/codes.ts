import { randomInt } from 'node:crypto';
import { LIMITS, Refusal, type SignedIn } from '@doorproof/domain';
import type { Container } from '../../container';
import { enqueue, type Job } from '../../jobs/enqueue';
import { codeMail } from './account-mails';
import { allowancesFor, type Origin } from './origins';
import { limitGuess, spend } from './rate-limits';
import { beginSignIn } from './sign-ins';
import { keyedHash } from './tokens';
import { readUser, userWith } from './user-rows';

const TRIES_PER_CODE = 5;

/** Behaves the same, limits included, whether or not the address is known. */
export async function requestCode(
  container: Container,
  origin: Origin,
): Promise<void> {
  await spend(container, await allowancesFor(container, 'codeMails', origin));
  const user = await userWith(
    container.db,
    'email',
    origin.email,
  ).executeTakeFirst();
  await enqueue(container.db, 'mailCode', { userId: user?.id ?? null });
}

/** Replaces the user's code. The digits exist only in the reply. */
export async function issueCode(
  container: Container,
  user: { id: string; email: string },
): Promise<string> {
  const { digits, lifeMs } = LIMITS.code;
  const code = String(randomInt(10 ** digits)).padStart(digits, '0');
  const fresh = {
    codeHash: keyedHash(container, 'code', user.email, code),
    tries: 0,
    expiresAt: new Date(container.clock.now().getTime() + lifeMs).toISOString(),
  };
  await container.db
    .insertInto('signInCodes')
    .values({ userId: user.id, ...fresh })
    .onConflict(conflict => conflict.column('userId').doUpdateSet(fresh))
    .execute();
  return code;
}

/** Makes the code only now, so that the queue never holds it and a late mail is still good. */
export const mailCode: Job<'mailCode'> = async (container, { userId }) => {
  if (userId) {
    const user = await readUser(container.db, userId);
    const code = await issueCode(container, user);
    await container.mailer.send(codeMail(user.email, code));
  }
};

// Each step is one statement, so guesses that arrive together get five tries and one success in all.
async function redeemCode(
  container: Container,
  email: string,
  code: string,
): Promise<boolean> {
  const { db, clock } = container;
  const live = await db
    .updateTable('signInCodes')
    .set(row => ({ tries: row('tries', '+', 1) }))
    .where(
      'userId',
      'in',
      db.selectFrom('users').select('id').where('email', '=', email),
    )
    .where('tries', '<', TRIES_PER_CODE)
    .where('expiresAt', '>=', clock.now().toISOString())
    .returning('userId')
    .executeTakeFirst();
  const { numDeletedRows } = await db
    .deleteFrom('signInCodes')
    .where('userId', '=', live?.userId ?? null)
    .where('codeHash', '=', keyedHash(container, 'code', email, code))
    .executeTakeFirst();
  return numDeletedRows > 0;
}

export async function signInWithCode(
  container: Container,
  code: string,
  origin: Origin,
): Promise<SignedIn> {
  const { email, network } = origin;
  const isRight = await limitGuess(
    container,
    [
      ['wrongGuessesByNetwork', network],
      ['wrongCodesByAccount', email],
    ],
    () => redeemCode(container, email, code),
  );
  if (!isRight) {
    throw new Refusal('wrong_code');
  }
  const user = await userWith(
    container.db,
    'email',
    email,
  ).executeTakeFirstOrThrow();
  return beginSignIn(container, user, 'code', origin);
}
