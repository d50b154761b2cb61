import { MINUTE_MS, Refusal } from '@doorproof/domain';
import { jwtVerify, SignJWT } from 'jose';
import type { Caller, Container } from '../../container';
import { prepared, type Slots } from '../../db/prepared';

const TOKEN_LIFE_MS = 15 * MINUTE_MS;

export const issueAccessToken = (
  { clock, secrets }: Container,
  { id, orgId, role }: Pick<Caller, 'id' | 'orgId' | 'role'>,
): Promise<string> =>
  new SignJWT({ sub: id, orgId, role })
    .setProtectedHeader({ alg: 'HS256' })
    .setExpirationTime(new Date(clock.now().getTime() + TOKEN_LIFE_MS))
    .sign(secrets.tokenSecret);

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

export async function authenticate(
  { db, clock, secrets }: Container,
  token: string,
): Promise<Caller> {
  const { payload } = await jwtVerify<{ sub: string; role: string }>(
    token,
    secrets.tokenSecret,
    { algorithms: ['HS256'], currentDate: clock.now() },
  ).catch(() => {
    throw new Refusal('unauthenticated');
  });
  const [user] = await findUser(db, { id: payload.sub });
  if (user?.active === false) {
    throw new Refusal('deactivated');
  }
  if (user?.role !== payload.role) {
    throw new Refusal('unauthenticated');
  }
  return user;
}
