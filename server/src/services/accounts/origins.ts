import type { Container } from '../../container';
import type { Allowance } from './rate-limits';
import { keyedHash } from './tokens';

export interface Device {
  /** The caller's IP address, or for IPv6 its subnet. */
  network: string;
  deviceId?: string;
  deviceRooted?: boolean;
}

/** Who is knocking, and at which account. */
export interface Origin extends Device {
  email: string;
}

const fingerprints = (
  container: Container,
  { email, network, deviceId }: Origin,
) => [
  keyedHash(container, 'network', email, network),
  ...(deviceId ? [keyedHash(container, 'device', email, deviceId)] : []),
];

export async function rememberOrigin(
  container: Container,
  origin: Origin,
): Promise<void> {
  const seenAt = container.clock.now().toISOString();
  await container.db
    .insertInto('familiarOrigins')
    .values(
      fingerprints(container, origin).map(fingerprint => ({
        fingerprint,
        seenAt,
      })),
    )
    .onConflict(conflict =>
      conflict.column('fingerprint').doUpdateSet({ seenAt }),
    )
    .execute();
}

const LIMITS_ON = {
  passwords: [
    'wrongPasswordsByOrigin',
    'wrongGuessesByNetwork',
    'wrongPasswordsByAccount',
  ],
  codeMails: ['codeMailsByOrigin', 'codeMailsByNetwork', 'codeMailsByAccount'],
} as const;

/**
 * Strangers can use up an account's allowance, and neighbours a network's. Neither shuts out a
 * device that has signed in to the account before, and the first spares a network that has.
 */
export async function allowancesFor(
  container: Container,
  what: keyof typeof LIMITS_ON,
  origin: Origin,
): Promise<Allowance[]> {
  const { email, network } = origin;
  const [byOrigin, byNetwork, byAccount] = LIMITS_ON[what];
  const candidates = fingerprints(container, origin);
  const rows = await container.db
    .selectFrom('familiarOrigins')
    .select('fingerprint')
    .where('fingerprint', 'in', candidates)
    .execute();
  const [familiarNetwork, familiarDevice] = candidates.map(candidate =>
    rows.some(row => row.fingerprint === candidate),
  );
  if (familiarDevice) {
    // A device's id is no secret from colleagues, so each familiar network has a count of its own.
    return [
      [byOrigin, email, 'own devices', familiarNetwork ? network : 'elsewhere'],
    ];
  }
  const fromHere: Allowance[] = [
    [byOrigin, email, network],
    [byNetwork, network],
  ];
  return familiarNetwork ? fromHere : [...fromHere, [byAccount, email]];
}
