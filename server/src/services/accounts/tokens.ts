import { createHmac } from 'node:crypto';
import { DAY_MS, LIMITS, MINUTE_MS, type Role } from '@doorproof/domain';
import { jwtVerify, SignJWT } from 'jose';
import type { Container } from '../../container';

interface Claims {
  access: { sub: string; orgId: string; role: Role; signInId?: string };
  refresh: { sub: string; signInId: string; generation: number; jti: string };
}
type TokenKind = keyof Claims;
export type Verified<Kind extends TokenKind> = Claims[Kind] & { exp: number };

type Signer = Pick<Container, 'clock' | 'secrets'>;

export const TOKEN_LIFE_MS: Record<TokenKind, number> = {
  access: 15 * MINUTE_MS,
  // A phone that comes back on its last day offline can still renew.
  refresh: LIMITS.offlineSessionMs + DAY_MS,
};

export const signToken = <Kind extends TokenKind>(
  { clock, secrets }: Signer,
  kind: Kind,
  claims: Claims[Kind],
): Promise<string> =>
  new SignJWT(claims)
    .setProtectedHeader({ alg: 'HS256' })
    .setAudience(kind)
    .setExpirationTime(new Date(clock.now().getTime() + TOKEN_LIFE_MS[kind]))
    .sign(secrets.tokenSecret);

/** Null when the token is forged, expired or of the other kind. */
export const verifyToken = <Kind extends TokenKind>(
  { clock, secrets }: Signer,
  kind: Kind,
  token: string,
): Promise<Verified<Kind> | null> =>
  jwtVerify<Verified<Kind>>(token, secrets.tokenSecret, {
    algorithms: ['HS256'],
    audience: kind,
    currentDate: clock.now(),
  }).then(
    ({ payload }) => payload,
    () => null,
  );

/** A hash that someone who holds only the database can't reverse by trying every value. */
export const keyedHash = (
  { secrets }: Pick<Container, 'secrets'>,
  ...parts: string[]
): string =>
  createHmac('sha256', secrets.tokenSecret)
    .update(JSON.stringify(parts))
    .digest('base64url');
