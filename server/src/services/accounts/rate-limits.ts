import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  Refusal,
  SECOND_MS,
} from '@doorproof/domain';
import { LRUCache } from 'lru-cache';
import pLimit, { type LimitFunction } from 'p-limit';
import { RateLimiterMemory, RateLimiterPostgres } from 'rate-limiter-flexible';
import type { Container } from '../../container';
import { keyedHash } from './tokens';

const QUARTER_HOUR_MS = 15 * MINUTE_MS;

/** An origin is one account with one device or network. */
const RATE_LIMITS = {
  wrongPasswordsByOrigin: { most: 10, perMs: QUARTER_HOUR_MS },
  wrongPasswordsByAccount: { most: 100, perMs: HOUR_MS },
  wrongCodesByAccount: { most: 20, perMs: DAY_MS },
  wrongGuessesByNetwork: { most: 500, perMs: QUARTER_HOUR_MS },
  codeMailsByOrigin: { most: 10, perMs: HOUR_MS },
  codeMailsByAccount: { most: 30, perMs: HOUR_MS },
  codeMailsByNetwork: { most: 1000, perMs: HOUR_MS },
  exportMailsByAccount: { most: 60, perMs: HOUR_MS },
  invitationsByAccount: { most: 10, perMs: HOUR_MS },
};

const waitOf = (ms: number) => ({
  retryAfterS: Math.max(1, Math.ceil(ms / SECOND_MS)),
});

// Each process keeps this count for itself, so that it costs a request no query.
const requests = new RateLimiterMemory({
  points: 12_000,
  duration: MINUTE_MS / SECOND_MS,
});

/** Counts a signed-in request of any kind against its account. */
export async function countRequest(userId: string): Promise<void> {
  const { consumedPoints, msBeforeNext } = await requests.penalty(userId);
  if (consumedPoints > requests.points) {
    throw new Refusal('too_many_requests', waitOf(msBeforeNext));
  }
}

/** A limit, and whom it counts. */
export type Allowance = [limit: keyof typeof RATE_LIMITS, ...whose: string[]];

// These counts live in PostgreSQL, so every server process sees the same.
function counterOf(container: Container, [limit, ...whose]: Allowance) {
  const limiter = new RateLimiterPostgres({
    storeClient: container.pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit,
    points: RATE_LIMITS[limit].most,
    duration: RATE_LIMITS[limit].perMs / SECOND_MS,
  });
  return { limit, limiter, key: keyedHash(container, ...whose) };
}

async function refund(
  container: Container,
  allowances: Allowance[],
): Promise<void> {
  for (const allowance of allowances) {
    const { limiter, key } = counterOf(container, allowance);
    await limiter.reward(key);
  }
}

/** Spends from all or from none, so that a caller who is refused by one can't drain the others. */
export async function spend(
  container: Container,
  allowances: Allowance[],
): Promise<void> {
  for (const [index, allowance] of allowances.entries()) {
    const { limit, limiter, key } = counterOf(container, allowance);
    const { consumedPoints, msBeforeNext } = await limiter.penalty(key);
    if (consumedPoints > limiter.points) {
      await refund(container, allowances.slice(0, index + 1));
      throw new Refusal(
        limit === 'wrongCodesByAccount' ? 'codes_closed' : 'too_many_tries',
        waitOf(msBeforeNext),
      );
    }
  }
}

const turns = new LRUCache<string, LimitFunction>({
  max: 10_000,
  memoMethod: () => pLimit(1),
});

/**
 * Only wrong guesses count. Each is paid for first, so that a burst can't outrun the count, and
 * those from one origin take turns, so that right ones don't use it up while they wait.
 */
export const limitGuess = (
  container: Container,
  allowances: Allowance[],
  isRight: () => Promise<boolean>,
): Promise<boolean> =>
  turns.memo(allowances.join())(async () => {
    await spend(container, allowances);
    let wasWrong = false;
    try {
      wasWrong = !(await isRight());
      return !wasWrong;
    } finally {
      await refund(container, wasWrong ? [] : allowances);
    }
  });

export async function refill(
  container: Container,
  allowances: Allowance[],
): Promise<void> {
  for (const allowance of allowances) {
    const { limiter, key } = counterOf(container, allowance);
    await limiter.delete(key);
  }
}
