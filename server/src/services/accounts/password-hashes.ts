import { Refusal } from '@doorproof/domain';
import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';

// OWASP's setting for Argon2id, which is the library's default algorithm.
const COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

// Hashing shares Node's four threads with file writes, which a rush of sign-ins must not hold up.
const queue = pLimit(2);
// Nor may those who wait for it take every place that the server has for requests.
const LONGEST_QUEUE = 400;

async function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
  if (queue.pendingCount >= LONGEST_QUEUE) {
    throw new Refusal('unavailable', { retryAfterS: 10 });
  }
  return queue(work);
}

// Keyboards differ in how they compose the same accented or Devanagari letter.
const composed = (password: string) => password.normalize('NFKC');

export const hashPassword = (password: string): Promise<string> =>
  inTurn(() => hash(composed(password), COST));

/** Takes as long without a stored hash, so that timing tells nobody which accounts exist. */
export async function isRightPassword(
  password: string,
  storedHash: string | null | undefined,
): Promise<boolean> {
  if (!storedHash) {
    await hashPassword(password);
    return false;
  }
  return inTurn(() => verify(storedHash, composed(password)));
}
