import { sql } from 'kysely';
import type { Db } from '../../db/database';
import { prepared, type Slots } from '../../db/prepared';
import { enqueue } from '../../jobs/enqueue';
import { FINDING_FIELDS } from '../audit/fingerprints';
import { aboutVisit, flagCodesOf, type CaseChange } from '../cases/case-change';

const markAccepted = prepared(
  (db, { id, caseId }: Slots<{ id: string; caseId: string }>) =>
    db
      .updateTable('verifications')
      .set({
        state: 'accepted',
        attempt: sql`(select count(attempt) + 1 from verifications where case_id = ${caseId})`,
      })
      .where('id', '=', id)
      .where('state', '=', 'receiving')
      .where(
        sql<boolean>`not exists (select from attachments where verification_id = ${id} and remote_handle is null)`,
      )
      .returning([...FINDING_FIELDS, 'contentHash', 'outcome']),
);

/** Accepts a record that has all its files and still counts, and submits its case. */
export async function acceptIfWhole(
  trx: Db,
  change: CaseChange,
  id: string,
): Promise<boolean> {
  const { id: caseId, orgId } = change.current;
  const [accepted] = await markAccepted(trx, { id, caseId });
  if (!accepted) {
    return false;
  }
  // The case repeats these facts of its latest attempt, so that lists need no join.
  change.move('submit', aboutVisit(accepted), {
    latestVerificationId: id,
    outcome: accepted.outcome,
    flagCodes: flagCodesOf(accepted.flags),
    checksPending: true,
  });
  await enqueue(trx, 'checkVisit', { orgId, caseId, verificationId: id });
  return true;
}
