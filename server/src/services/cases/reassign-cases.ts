import {
  isOpen,
  type ApiReply,
  type Case,
  type ParsedRequest,
} from '@doorproof/domain';
import type { Context } from '../../container';
import type { Db } from '../../db/database';
import { FINDING_FIELDS } from '../audit/fingerprints';
import { requireAssignee } from './assignees';
import type { Assignee, CaseChange } from './case-change';
import { caseFor } from './case-scope';
import { withCase, withCases } from './case-transaction';

/** A visit whose files are still coming can't complete a case that has been taken back. */
async function refuseArrivingVisits(
  trx: Db,
  changes: CaseChange[],
): Promise<void> {
  const byCaseId = new Map(changes.map(change => [change.current.id, change]));
  const refused = await trx
    .updateTable('verifications')
    .set({ state: 'refused', checksPending: false })
    .where(eb => eb('caseId', '=', eb.fn.any(eb.val([...byCaseId.keys()]))))
    .where('state', '=', 'receiving')
    .returning([...FINDING_FIELDS, 'contentHash', 'caseId'])
    .execute();
  refused.forEach(visit => byCaseId.get(visit.caseId)?.refuse(visit));
}

/** Takes back a started case: for the given assignee, or else to withdraw it. */
function takeBack(change: CaseChange, note: string, assignee?: Assignee): void {
  change.move('reassign', { note }, assignee);
  if (!assignee) {
    change.move('cancel', { note });
  }
}

export function reassignCase(
  context: Context,
  id: string,
  { assigneeId, cancel, note }: ParsedRequest<'reassignCase'>['body'],
): Promise<Case> {
  const { caller } = context;
  return withCase(context, id, async (change, trx) => {
    const assignee =
      assigneeId && !cancel
        ? await requireAssignee(trx, caller.orgId, assigneeId)
        : undefined;
    takeBack(change, note, assignee);
    await refuseArrivingVisits(trx, [change]);
    return caseFor(caller, change.current);
  });
}

function handOverOrCancel(
  change: CaseChange,
  note: string,
  assignee?: Assignee,
): void {
  if (change.current.status !== 'assigned') {
    takeBack(change, note, assignee);
  } else if (assignee) {
    change.edit(assignee, note);
  } else {
    change.move('cancel', { note });
  }
}

export function changeCases(
  context: Context,
  order: ParsedRequest<'changeCases'>['body'],
): Promise<ApiReply<'changeCases'>> {
  const { caller } = context;
  return withCases(context, order.caseIds, async (changes, trx) => {
    const open = changes.filter(change => isOpen(change.current.status));
    if (order.action === 'move_due_date') {
      open.forEach(change => change.edit({ dueDate: order.dueDate }));
    } else {
      const assignee =
        order.action === 'reassign'
          ? await requireAssignee(trx, caller.orgId, order.assigneeId)
          : undefined;
      open.forEach(change => handOverOrCancel(change, order.note, assignee));
      await refuseArrivingVisits(trx, open);
    }
    const changedIds = new Set(open.map(change => change.current.id));
    return {
      cases: open.map(change => caseFor(caller, change.current)),
      skippedIds: order.caseIds.filter(id => !changedIds.has(id)),
    };
  });
}
