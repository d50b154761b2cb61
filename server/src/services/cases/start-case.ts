import {
  allows,
  LISTED_STATUSES,
  Refusal,
  type Case,
  type ParsedRequest,
} from '@doorproof/domain';
import type { Context } from '../../container';
import type { Db } from '../../db/database';
import { caseFor, requireOnceHeld } from './case-scope';
import { withCase } from './case-transaction';

type Start = ParsedRequest<'startCase'>['body'];

/** Whether the visit that this start began is already here, which makes the start a late repeat. */
async function hasArrived(
  db: Db,
  caseId: string,
  { verificationId, startedAt }: Start,
) {
  const visit = await db
    .selectFrom('verifications')
    .select('id')
    .where('caseId', '=', caseId)
    .where(eb =>
      eb.and(verificationId ? { id: verificationId } : { startedAt }),
    )
    .executeTakeFirst();
  return visit !== undefined;
}

export function startCase(
  context: Context,
  id: string,
  start: Start,
): Promise<Case> {
  const { caller } = context;
  return withCase(context, id, async (change, trx) => {
    const { assigneeId, status, latestVerificationId } = change.before;
    await requireOnceHeld(trx, change.before, caller.id);
    const isRepeat =
      latestVerificationId !== null && (await hasArrived(trx, id, start));
    if (
      assigneeId !== caller.id ||
      !(isRepeat || LISTED_STATUSES.includes(status))
    ) {
      throw new Refusal('case_not_assigned');
    }
    if (!isRepeat && allows(status, 'start')) {
      change.move('start', { verificationId: start.verificationId });
    }
    return caseFor(caller, change.current);
  });
}
