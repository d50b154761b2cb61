import { Refusal, type Case, type ParsedRequest } from '@doorproof/domain';
import type { Context } from '../../container';
import { violates } from '../../db/failures';
import { requireAssignee } from './assignees';
import { caseFor } from './case-scope';
import { withCase } from './case-transaction';

export function updateCase(
  context: Context,
  id: string,
  {
    status,
    reference,
    assigneeId,
    ...details
  }: ParsedRequest<'updateCase'>['body'],
): Promise<Case> {
  const { caller } = context;
  return withCase(context, id, async (change, trx) => {
    const { before } = change;
    if (before.status !== 'assigned') {
      throw new Refusal('wrong_status');
    }
    const { addrLat, addrLon } = { ...before, ...details };
    const pinMoved = addrLat !== before.addrLat || addrLon !== before.addrLon;
    const handedOver =
      assigneeId !== undefined && assigneeId !== before.assigneeId;
    change.edit({
      pinPrecision: pinMoved ? 'manual' : before.pinPrecision,
      ...details,
      reference: reference ?? before.reference,
      ...(handedOver && (await requireAssignee(trx, caller.orgId, assigneeId))),
    });
    if (status === 'cancelled') {
      change.move('cancel');
    }
    return caseFor(caller, change.current);
  }).catch((error: unknown) => {
    throw violates(error, 'cases_reference_key')
      ? Refusal.invalid({ field: 'reference', code: 'taken' })
      : error;
  });
}
