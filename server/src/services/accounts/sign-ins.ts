import { randomUUID } from 'node:crypto';
import { MINUTE_MS, Refusal, type SignedIn } from '@doorproof/domain';
import type { Container } from '../../container';
import { inTransaction } from '../../db/in-transaction';
import { recordActivity } from './activity';
import { issueAccessToken } from './authenticate';
import { rememberOrigin, type Device } from './origins';
import { signToken, verifyToken, type Verified } from './tokens';
import { organisationOf, toUser, userWith, type UserRow } from './user-rows';

// A spent token this soon after a renewal is a request that the network delayed or doubled.
const STRAGGLER_MS = MINUTE_MS;

async function issueTokens(
  container: Container,
  user: UserRow,
  signInId: string,
  generation: number,
): Promise<SignedIn> {
  const [accessToken, refreshToken, organisation] = await Promise.all([
    issueAccessToken(container, { ...user, signInId }),
    signToken(container, 'refresh', {
      sub: user.id,
      signInId,
      generation,
      jti: randomUUID(),
    }),
    organisationOf(container.db, user),
  ]);
  return { accessToken, refreshToken, user: toUser(user), organisation };
}

const recordFromDevice = (
  container: Container,
  kind: 'sign_in' | 'rooted_device',
  user: UserRow,
  { network, deviceId, method }: Device & { method?: string },
) =>
  recordActivity(container, {
    orgId: user.orgId,
    actorId: user.id,
    kind,
    details: {
      address: network,
      ...(deviceId && { deviceId }),
      ...(method && { method }),
    },
  });

/** A new password ends the other sign-ins, so one that is under way must wait for it and end too. */
async function requireUnchanged(
  { db }: Container,
  user: UserRow,
): Promise<void> {
  const { passwordHash, active } = await userWith(db, 'id', user.id)
    .forShare()
    .executeTakeFirstOrThrow();
  if (passwordHash !== user.passwordHash) {
    throw new Refusal('wrong_credentials');
  }
  if (!active) {
    throw new Refusal('deactivated');
  }
}

/** For a user who has just proved who they are, and so may learn that they are deactivated. */
export async function beginSignIn(
  container: Container,
  user: UserRow,
  method: 'password' | 'code',
  device: Device,
): Promise<SignedIn> {
  const now = container.clock.now().toISOString();
  const { id } = await inTransaction(container, async within => {
    await requireUnchanged(within, user);
    await rememberOrigin(within, { ...device, email: user.email });
    await recordFromDevice(within, 'sign_in', user, { ...device, method });
    if (device.deviceRooted) {
      await recordFromDevice(within, 'rooted_device', user, device);
    }
    return within.db
      .insertInto('signIns')
      .values({
        userId: user.id,
        refreshedAt: now,
        codeVerifiedAt: method === 'code' ? now : null,
        deviceRooted: device.deviceRooted ?? false,
      })
      .returning('id')
      .executeTakeFirstOrThrow();
  });
  return issueTokens(container, user, id, 1);
}

/**
 * A token is spent only once its successor has been used, so a lost reply costs nothing. Any later
 * generation is taken too, so a database restored from a backup signs nobody out.
 */
async function advanceTo(
  { db, clock }: Container,
  { signInId, generation, jti }: Verified<'refresh'>,
) {
  const signIn = await db
    .updateTable('signIns')
    .set({
      generation,
      usedTokenId: jti,
      refreshedAt: clock.now().toISOString(),
    })
    .where('id', '=', signInId)
    .where(row =>
      row('generation', '<', generation).or('usedTokenId', '=', jti),
    )
    .returning('deviceRooted')
    .executeTakeFirst();
  if (signIn) {
    return signIn;
  }
  // A spent token means that two parties hold this sign-in, and there is no telling which is the thief.
  await db
    .deleteFrom('signIns')
    .where('id', '=', signInId)
    .where(
      'refreshedAt',
      '<',
      new Date(clock.now().getTime() - STRAGGLER_MS).toISOString(),
    )
    .execute();
  throw new Refusal('unauthenticated');
}

export async function renewSignIn(
  container: Container,
  refreshToken: string,
  device: Device,
): Promise<SignedIn> {
  const { db } = container;
  const claims = await verifyToken(container, 'refresh', refreshToken);
  const user =
    claims && (await userWith(db, 'id', claims.sub).executeTakeFirst());
  if (!user) {
    throw new Refusal('unauthenticated');
  }
  if (!user.active) {
    throw new Refusal('deactivated');
  }
  const signIn = await advanceTo(container, claims);
  await rememberOrigin(container, { ...device, email: user.email });
  if (device.deviceRooted && !signIn.deviceRooted) {
    await recordFromDevice(container, 'rooted_device', user, device);
    await db
      .updateTable('signIns')
      .set({ deviceRooted: true })
      .where('id', '=', claims.signInId)
      .execute();
  }
  return issueTokens(container, user, claims.signInId, claims.generation + 1);
}

export async function endSignIn(
  container: Container,
  refreshToken: string,
): Promise<void> {
  const claims = await verifyToken(container, 'refresh', refreshToken);
  if (claims) {
    await container.db
      .deleteFrom('signIns')
      .where('id', '=', claims.signInId)
      .execute();
  }
}
