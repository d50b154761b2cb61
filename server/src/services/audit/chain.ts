import { createHmac } from 'node:crypto';
import { auditEventSchema } from '@doorproof/domain';
import { pick } from 'es-toolkit';
import type { Selectable } from 'kysely';
import type { Tables } from '../../db/tables';
import { storedKey } from '../keys/stored-key';
import { fingerprintOf } from './fingerprints';

export type ChainedEvent = Omit<Selectable<Tables['auditEvents']>, 'position'>;

export const EVENT_FIELDS = auditEventSchema
  .omit({ actorName: true })
  .keyof().options;

export const chainKey = storedKey('audit-chain');

export const EMPTY_CHAIN: Buffer = Buffer.alloc(0);

/**
 * Adds an event to the chain that ends in `head`. The event keeps `mac` and the case keeps the
 * new head. No head follows from a mac without the key, so a shortened chain can't be closed.
 */
export function extendChain(
  key: Buffer,
  head: Buffer,
  event: Omit<ChainedEvent, 'mac'>,
): { mac: Buffer; head: Buffer } {
  const content = fingerprintOf({
    ...pick(event, EVENT_FIELDS),
    subjectHash: event.subjectHash.toString('hex'),
  });
  const mac = createHmac('sha256', key)
    .update('event')
    .update(head)
    .update(content)
    .digest();
  return {
    mac,
    head: createHmac('sha256', key).update('head').update(mac).digest(),
  };
}
