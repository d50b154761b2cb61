import { Refusal, type Case, type ParsedRequest } from '@doorproof/domain';
import type { Context } from '../../container';
import { learnDoor } from '../geocoding/doors';
import { caseFor } from './case-scope';
import { withCase } from './case-transaction';

export function reviewCase(
  context: Context,
  id: string,
  {
    decision,
    note,
    verificationId: readId,
  }: ParsedRequest<'reviewCase'>['body'],
): Promise<Case> {
  return withCase(context, id, async (change, trx) => {
    const verificationId = change.before.latestVerificationId;
    change.move(decision, { note, verificationId }, { reviewNote: note });
    if (readId && readId !== verificationId) {
      throw new Refusal('stale_review');
    }
    const attempt = await trx
      .selectFrom('verifications')
      .selectAll()
      .where('id', '=', verificationId)
      .executeTakeFirstOrThrow();
    if (attempt.executiveId === context.caller.id) {
      throw new Refusal('self_review');
    }
    if (decision === 'approve') {
      await learnDoor(trx, { ...change.current, ...attempt.caseSeen }, attempt);
    }
    return caseFor(context.caller, change.current);
  });
}
