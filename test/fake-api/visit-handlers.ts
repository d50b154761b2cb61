import { randomUUID } from 'node:crypto';
import {
  allows,
  assessVisit,
  evidenceTypeOf,
  forFormerHolder,
  isOpen,
  pointOf,
  Refusal,
  validateVisit,
  verificationSchema,
  type Attachment,
  type Submission,
} from '@doorproof/domain';
import {
  caseFor,
  maySee,
  maySeeVisit,
  visitFor,
} from './case-reading-handlers';
import { addressAt } from './place-handlers';
import {
  audit,
  move,
  orNotFound,
  visitsOf,
  type Call,
  type CaseRecord,
  type Handlers,
  type Records,
  type VisitRecord,
} from './records';
import { sha256Of } from './samples';

function caseOnceHeld({ records, caller }: Call, caseId: string) {
  const found = records.cases.get(caseId);
  return orNotFound(found?.holderIds.has(caller.id) && found);
}

const holds = ({ caller, lostEveryCase }: Call, found: CaseRecord) =>
  !lostEveryCase && found.assigneeId === caller.id && isOpen(found.status);

function startIfNeeded(call: Call, held: CaseRecord, verificationId?: string) {
  if (allows(held.status, 'start')) {
    move(call, held, 'start', { verificationId });
  }
}

function store(
  { records, caller, deviceTime }: Call,
  visited: CaseRecord,
  sent: Submission,
  state: VisitRecord['state'],
) {
  const fix = pointOf(sent.gpsLat, sent.gpsLon);
  const offsetMs = Date.parse(deviceTime ?? '') - Date.parse(records.now());
  const visit: VisitRecord = {
    ...sent,
    ...assessVisit(sent, visited, offsetMs || 0),
    sentAs: JSON.stringify(sent),
    executiveId: caller.id,
    executiveName: caller.name,
    state,
    attempt: null,
    geocodedAddress: fix && addressAt(fix),
    checksPending: false,
    receivedAt: records.now(),
    attachments: sent.attachments.map(file => ({
      ...file,
      verificationId: sent.id,
      receivedBytes: 0,
      remoteHandle: null,
    })),
  };
  records.visits.set(visit.id, visit);
  return visit;
}

function receive(call: Call, visited: CaseRecord, sent: Submission) {
  const verificationId = sent.id;
  if (sent.incomplete || !holds(call, visited)) {
    audit(call, visited, 'refuse', { verificationId });
    return store(call, visited, sent, 'refused');
  }
  const problems = validateVisit(sent, sent.caseSeen ?? visited);
  if (problems.length > 0) {
    throw Refusal.invalid(...problems);
  }
  for (const earlier of visitsOf(call.records, visited.id)) {
    if (earlier.state === 'receiving') {
      earlier.state = 'superseded';
    }
  }
  startIfNeeded(call, visited, verificationId);
  if (sent.submittedOffline && allows(visited.status, 'queue')) {
    move(call, visited, 'queue', { verificationId });
  }
  return store(call, visited, sent, 'receiving');
}

function addPiece(records: Records, file: Attachment, piece: Uint8Array) {
  const bytes = Buffer.concat([
    records.bytes.get(file.id) ?? Buffer.of(),
    piece,
  ]);
  const isWhole = bytes.length >= file.sizeBytes;
  const fault =
    (isWhole && sha256Of(bytes) !== file.sha256 && 'file_damaged') ||
    (isWhole && evidenceTypeOf(bytes) !== file.mime && 'file_wrong_type');
  if (fault) {
    records.bytes.delete(file.id);
    file.receivedBytes = 0;
    throw new Refusal(fault);
  }
  records.bytes.set(file.id, bytes);
  file.receivedBytes = bytes.length;
  file.remoteHandle = isWhole ? randomUUID() : null;
}

function accept(call: Call, visit: VisitRecord) {
  const visited = caseOnceHeld(call, visit.caseId);
  visit.state = 'accepted';
  visit.attempt = visitsOf(call.records, visited.id).filter(
    ({ state }) => state === 'accepted',
  ).length;
  visited.latestVerificationId = visit.id;
  visited.outcome = visit.outcome;
  visited.flagCodes = visit.flags.map(flag => flag.code);
  move(call, visited, 'submit', { verificationId: visit.id });
}

export const visitHandlers: Handlers = {
  startCase(call) {
    const { records, caller, params, body } = call;
    const found = caseOnceHeld(call, params.id);
    const sent = records.visits.get(body.verificationId ?? '');
    if (sent?.state !== 'accepted') {
      if (!holds(call, found)) {
        throw new Refusal('case_not_assigned');
      }
      startIfNeeded(call, found, body.verificationId);
    }
    return caseFor(caller, found);
  },

  sendVerification(call) {
    const { records, caller, body } = call;
    const visited = caseOnceHeld(call, body.caseId);
    const visit = records.visits.get(body.id) ?? receive(call, visited, body);
    if (visit.sentAs !== JSON.stringify(body)) {
      throw new Refusal('id_reused');
    }
    const isSeen = maySee(caller, visited);
    const whole = verificationSchema.parse(visitFor(caller, visit));
    const verification = isSeen ? whole : forFormerHolder(whole);
    if (visit.state === 'refused') {
      throw new Refusal('case_not_assigned', { beside: { verification } });
    }
    return { verification, case: isSeen ? caseFor(caller, visited) : null };
  },

  sendAttachment(call) {
    const { records, caller, form, file: piece } = call;
    const known = records.visits.get(form.verificationId);
    const visit = orNotFound(known?.executiveId === caller.id && known);
    const file = orNotFound(visit.attachments.find(({ id }) => id === form.id));
    if (!piece) {
      throw Refusal.invalid({ field: 'file', code: 'required' });
    }
    if (!file.remoteHandle && form.offset === file.receivedBytes) {
      addPiece(records, file, piece);
    }
    if (
      visit.state === 'receiving' &&
      visit.attachments.every(({ remoteHandle }) => remoteHandle)
    ) {
      accept(call, visit);
    }
    return { ...file, verificationState: visit.state };
  },

  getAttachment({ records, caller, params }) {
    const file = [...records.visits.values()]
      .filter(visit => maySeeVisit(caller, visit))
      .flatMap(visit => visit.attachments)
      .find(({ remoteHandle }) => remoteHandle === params.remoteHandle);
    return orNotFound(file && records.bytes.get(file.id));
  },
};
