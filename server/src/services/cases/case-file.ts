import { Refusal, type AuditEvent, type CaseFile } from '@doorproof/domain';
import { omit } from 'es-toolkit';
import type { Caller, Context } from '../../container';
import type { Db } from '../../db/database';
import { prepared, type Slots } from '../../db/prepared';
import { EVENT_FIELDS, type ChainedEvent } from '../audit/chain';
import {
  readVerifications,
  type StoredVerification,
} from '../verifications/read-verifications';
import type { StoredCase } from './case-change';
import {
  asCases,
  caseFor,
  seesVerification,
  verificationFor,
  visibleCases,
} from './case-scope';

/** All that is stored about a case, with the hashes that vouch for it. */
export interface CaseRecords {
  stored: StoredCase;
  visits: StoredVerification[];
  events: (AuditEvent & ChainedEvent)[];
}

const readEvents = prepared((db, { caseId }: Slots<{ caseId: string }>) =>
  db
    .selectFrom('auditEvents')
    .innerJoin('users', 'users.id', 'auditEvents.actorId')
    .select(EVENT_FIELDS.map(field => `auditEvents.${field}` as const))
    .select(['users.name as actorName', 'subjectHash', 'mac'])
    .where('caseId', '=', caseId)
    .orderBy('position'),
);

/** Reads them all as of one moment. The operator's commands have no caller, and see any case. */
export const readCaseRecords = (
  { db, caller }: { db: Db; caller?: Caller },
  caseId: string,
): Promise<CaseRecords> =>
  db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async trx => ({
      stored: await asCases(
        caller ? visibleCases(trx, caller) : trx.selectFrom('cases'),
      )
        .select(['submittedAt', 'chainHead'])
        .where('id', '=', caseId)
        .executeTakeFirstOrThrow(() => new Refusal('not_found')),
      visits: await readVerifications(trx, caseId),
      events: await readEvents(trx, { caseId }),
    }));

export const caseFileFor = (
  caller: Caller,
  { stored, visits, events }: CaseRecords,
): CaseFile => ({
  case: caseFor(caller, stored),
  verifications: visits
    .filter(visit => seesVerification(caller, visit))
    .map(visit => verificationFor(caller, visit)),
  events: events.map(event => omit(event, ['subjectHash', 'mac'])),
});

export const readCaseFile = async (
  context: Context,
  caseId: string,
): Promise<CaseFile> =>
  caseFileFor(context.caller, await readCaseRecords(context, caseId));
