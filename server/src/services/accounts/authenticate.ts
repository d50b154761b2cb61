import { Refusal, SECOND_MS } from '@doorproof/domain';
import { LRUCache } from 'lru-cache';
import type { Caller, Container } from '../../container';
import { prepared, type Slots } from '../../db/prepared';
import { countRequest } from './rate-limits';
import { signToken, verifyToken, type Verified } from './tokens';

export const issueAccessToken = (
  container: Container,
  {
    id,
    orgId,
    role,
    signInId,
  }: Pick<Caller, 'id' | 'orgId' | 'role' | 'signInId'>,
): Promise<string> =>
  signToken(container, 'access', { sub: id, orgId, role, signInId });

const findUser = prepared((db, { id }: Slots<{ id: string }>) =>
  db
    .selectFrom('users')
    .innerJoin('organisations', 'organisations.id', 'users.orgId')
    .select([
      'users.id',
      'orgId',
      'users.name',
      'email',
      'role',
      'active',
      'timeZone',
    ])
    .where('users.id', '=', id),
);

/** Checks a token's signature once, and its expiry, its rate and its user on every request. */
export function authenticator(
  container: Container,
): (token: string) => Promise<Caller> {
  const verified = new LRUCache<string, Verified<'access'>>({ max: 20_000 });

  async function verify(token: string) {
    const claims = await verifyToken(container, 'access', token);
    if (claims) {
      verified.set(token, claims);
    }
    return claims;
  }

  return async token => {
    const claims = verified.get(token) ?? (await verify(token));
    if (!claims || claims.exp * SECOND_MS <= container.clock.now().getTime()) {
      throw new Refusal('unauthenticated');
    }
    await countRequest(claims.sub);
    const [user] = await findUser(container.db, { id: claims.sub });
    if (user?.active === false) {
      throw new Refusal('deactivated');
    }
    if (user?.role !== claims.role) {
      throw new Refusal('unauthenticated');
    }
    return { ...user, signInId: claims.signInId };
  };
}
