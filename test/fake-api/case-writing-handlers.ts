import { randomUUID } from 'node:crypto';
import { isOpen, Refusal, type NewCase } from '@doorproof/domain';
import {
  audit,
  move,
  orNotFound,
  visitsOf,
  type Call,
  type CaseRecord,
  type Handlers,
  type Records,
} from './records';

function assignment(records: Records, assigneeId = '', field = 'assigneeId') {
  const assignee = records.accounts.get(assigneeId);
  if (!assignee?.active || assignee.role !== 'executive') {
    throw Refusal.invalid({ field, code: 'not_an_executive' });
  }
  return { assigneeId, assigneeName: assignee.name };
}

function assign(records: Records, given: CaseRecord, assigneeId?: string) {
  Object.assign(given, assignment(records, assigneeId));
  given.holderIds.add(given.assigneeId);
}

function refuseTakenReference(records: Records, details: Partial<NewCase>) {
  const isRival = (other: CaseRecord) =>
    other.id !== details.id && other.reference === details.reference;
  if (details.reference && [...records.cases.values()].some(isRival)) {
    throw Refusal.invalid({ field: 'reference', code: 'taken' });
  }
}

function create(call: Call, details: NewCase): CaseRecord {
  const { records, caller } = call;
  const { id = randomUUID() } = details;
  const known = records.cases.get(id);
  if (known) {
    return known;
  }
  refuseTakenReference(records, details);
  const serial = String(records.cases.size + 1).padStart(6, '0');
  const created: CaseRecord = {
    pinPrecision: 'manual',
    client: null,
    clientReference: null,
    instructions: null,
    ...details,
    ...assignment(records, details.assigneeId),
    id,
    orgId: caller.orgId,
    reference: details.reference ?? `DP-${serial}`,
    createdBy: caller.id,
    status: 'assigned',
    reviewNote: null,
    latestVerificationId: null,
    outcome: null,
    flagCodes: [],
    checksPending: false,
    createdAt: records.now(),
    statusChangedAt: records.now(),
    updatedAt: records.now(),
    stamp: 0,
    holderIds: new Set([details.assigneeId]),
  };
  records.cases.set(id, created);
  audit(call, created, 'create', { fromStatus: null });
  return created;
}

/** Back to Assigned. A visit whose files are still coming is refused. */
function takeBack(call: Call, taken: CaseRecord, note: string) {
  move(call, taken, 'reassign', { note });
  for (const visit of visitsOf(call.records, taken.id)) {
    if (visit.state === 'receiving') {
      visit.state = 'refused';
    }
  }
}

export const caseWritingHandlers: Handlers = {
  createCase: call => create(call, call.body),

  createCases(call) {
    const { cases } = call.body;
    cases.forEach(({ assigneeId }, index) =>
      assignment(call.records, assigneeId, `cases.${index}.assigneeId`),
    );
    return { cases: cases.map(details => create(call, details)) };
  },

  updateCase(call) {
    const { records, params } = call;
    const { status, assigneeId, reference, ...details } = call.body;
    const found = orNotFound(records.cases.get(params.id));
    if (found.status !== 'assigned') {
      throw new Refusal('wrong_status');
    }
    if (status === 'cancelled') {
      move(call, found, 'cancel');
      return found;
    }
    refuseTakenReference(records, { id: found.id, reference });
    if (assigneeId) {
      assign(records, found, assigneeId);
    }
    Object.assign(found, details, { reference: reference ?? found.reference });
    audit(call, found, 'edit');
    return found;
  },

  reassignCase(call) {
    const { records, params, body } = call;
    const found = orNotFound(records.cases.get(params.id));
    if (body.cancel) {
      takeBack(call, found, body.note);
      move(call, found, 'cancel', { note: body.note });
    } else {
      const { assigneeId } = assignment(records, body.assigneeId);
      takeBack(call, found, body.note);
      assign(records, found, assigneeId);
    }
    return found;
  },

  reviewCase(call) {
    const { records, caller, params, body } = call;
    const found = orNotFound(records.cases.get(params.id));
    const latest = records.visits.get(found.latestVerificationId ?? '');
    if (!latest || found.status !== 'submitted') {
      throw new Refusal('wrong_status');
    }
    if ((body.verificationId ?? latest.id) !== latest.id) {
      throw new Refusal('stale_review');
    }
    if (latest.executiveId === caller.id) {
      throw new Refusal('self_review');
    }
    const { decision, note } = body;
    move(call, found, decision, { note, verificationId: latest.id });
    return Object.assign(found, { reviewNote: note });
  },

  changeCases(call) {
    const { records, body } = call;
    const cases = body.caseIds
      .flatMap(id => records.cases.get(id) ?? [])
      .filter(found => isOpen(found.status));
    for (const found of cases) {
      if (body.action !== 'move_due_date' && found.status !== 'assigned') {
        takeBack(call, found, body.note);
      }
      if (body.action === 'cancel') {
        move(call, found, 'cancel', { note: body.note });
      } else if (body.action === 'reassign') {
        assign(records, found, body.assigneeId);
        audit(call, found, 'edit', { note: body.note });
      } else {
        found.dueDate = body.dueDate;
        audit(call, found, 'edit');
      }
    }
    const changedIds = new Set(cases.map(found => found.id));
    return {
      cases,
      skippedIds: body.caseIds.filter(id => !changedIds.has(id)),
    };
  },
};
