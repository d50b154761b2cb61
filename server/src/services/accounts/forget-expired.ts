import { DAY_MS } from '@doorproof/domain';
import type { Container } from '../../container';
import { TOKEN_LIFE_MS } from './tokens';

const FAMILIAR_FOR_MS = 90 * DAY_MS;

/** Deletes the counts, codes and sign-ins that can no longer matter. */
export async function forgetExpired({ db, clock }: Container): Promise<void> {
  const now = clock.now().getTime();
  const ago = (ms: number) => new Date(now - ms).toISOString();
  const deletions = [
    db.deleteFrom('rateLimits').where('expire', '<', now),
    db.deleteFrom('signInCodes').where('expiresAt', '<', ago(0)),
    db
      .deleteFrom('signIns')
      .where('refreshedAt', '<', ago(TOKEN_LIFE_MS.refresh)),
    db.deleteFrom('familiarOrigins').where('seenAt', '<', ago(FAMILIAR_FOR_MS)),
  ];
  for (const deletion of deletions) {
    await deletion.execute();
  }
}
