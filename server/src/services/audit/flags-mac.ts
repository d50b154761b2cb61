import { createHmac } from 'node:crypto';
import type { Verification } from '@doorproof/domain';
import { fingerprintOf } from './fingerprints';

type Flagged = Pick<Verification, 'id' | 'flags' | 'checksPending'>;

/** Flags can be added after a visit has joined its case's chain, so they have a MAC of their own. */
export const flagsMacOf = (
  key: Buffer,
  { id, flags, checksPending }: Flagged,
): Buffer =>
  createHmac('sha256', key)
    .update('flags')
    .update(fingerprintOf({ id, flags, checksPending }))
    .digest();

export const hasSoundFlags = (
  key: Buffer,
  visit: Flagged & { flagsMac: Buffer },
): boolean => visit.flagsMac.equals(flagsMacOf(key, visit));
