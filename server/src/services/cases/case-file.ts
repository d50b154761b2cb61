import { Refusal, type CaseFile } from '@doorproof/domain';
import type { Context } from '../../container';
import { prepared, type Slots } from '../../db/prepared';
import { EVENT_FIELDS } from '../audit/chain';
import { readVerifications } from '../verifications/read-verifications';
import {
  asCases,
  caseFor,
  seesVerification,
  verificationFor,
  visibleCases,
} from './case-scope';

const readEvents = prepared((db, { caseId }: Slots<{ caseId: string }>) =>
  db
    .selectFrom('auditEvents')
    .innerJoin('users', 'users.id', 'auditEvents.actorId')
    .select(EVENT_FIELDS.map(field => `auditEvents.${field}` as const))
    .select('users.name as actorName')
    .where('caseId', '=', caseId)
    .orderBy('position'),
);

/** A case with its attempts and its history, all as of one moment. */
export const readCaseFile = (
  { db, caller }: Context,
  caseId: string,
): Promise<CaseFile> =>
  db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async trx => {
      const found = await asCases(visibleCases(trx, caller))
        .where('id', '=', caseId)
        .executeTakeFirstOrThrow(() => new Refusal('not_found'));
      const verifications = await readVerifications(trx, caseId);
      return {
        case: caseFor(caller, found),
        verifications: verifications
          .filter(visit => seesVerification(caller, visit))
          .map(visit => verificationFor(caller, visit)),
        events: await readEvents(trx, { caseId }),
      };
    });
