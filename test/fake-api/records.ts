import { randomUUID } from 'node:crypto';
import {
  allows,
  Refusal,
  TRANSITIONS,
  type Activity,
  type ApiReply,
  type AuditAction,
  type AuditEvent,
  type Case,
  type ParsedRequest,
  type RouteName,
  type Transition,
  type User,
  type Verification,
} from '@doorproof/domain';
import type { Clock } from '../../src/platform';

export interface Account extends User {
  password: string | null;
  code: string | null;
  lastSyncAt: string | null;
  unsentVisits: number;
}

export interface CaseRecord extends Case {
  /** The value of the change counter when the case last changed. */
  stamp: number;
  /** Everyone it has ever been assigned to. */
  holderIds: Set<string>;
}

export interface VisitRecord extends Verification {
  /** The submission as it first came, to tell a repeat from other content. */
  sentAs: string;
}

interface Token {
  userId: string;
  role: User['role'];
  byCode: boolean;
}

/** All that the fake server remembers. It serves one organisation. */
export function createRecords(clock: Clock) {
  const now = () => new Date(clock.now()).toISOString();
  return {
    now,
    organisation: {
      id: randomUUID(),
      name: 'Sutlej Field Services',
      timeZone: 'Asia/Kolkata',
      createdAt: now(),
    },
    accounts: new Map<string, Account>(),
    accessTokens: new Map<string, Token>(),
    refreshTokens: new Map<string, Token>(),
    activity: [] as Activity[],
    cases: new Map<string, CaseRecord>(),
    visits: new Map<string, VisitRecord>(),
    bytes: new Map<string, Buffer>(),
    events: [] as AuditEvent[],
    changes: { epoch: 1, counter: 0 },
  };
}
export type Records = ReturnType<typeof createRecords>;

export interface Call {
  records: Records;
  caller: Account;
  token?: Token;
  deviceTime?: string;
  lostEveryCase?: boolean;
  file?: Uint8Array;
}

export type Handlers = {
  [Name in RouteName]?: (
    request: ParsedRequest<Name> & Call,
  ) => ApiReply<Name> | Uint8Array;
};

type EventDetails = Partial<
  Pick<AuditEvent, 'fromStatus' | 'note' | 'verificationId'>
>;

export function audit(
  { records, caller }: Call,
  changed: CaseRecord,
  action: AuditAction,
  { fromStatus = changed.status, note, verificationId }: EventDetails = {},
) {
  changed.stamp = ++records.changes.counter;
  changed.updatedAt = records.now();
  records.events.push({
    id: randomUUID(),
    caseId: changed.id,
    actorId: caller.id,
    actorName: caller.name,
    action,
    fromStatus,
    toStatus: changed.status,
    note: note ?? null,
    verificationId: verificationId ?? null,
    at: records.now(),
  });
}

export function move(
  call: Call,
  moved: CaseRecord,
  transition: Transition,
  details: EventDetails = {},
) {
  const fromStatus = moved.status;
  if (!allows(fromStatus, transition)) {
    throw new Refusal('wrong_status');
  }
  moved.status = TRANSITIONS[transition].to;
  moved.statusChangedAt = call.records.now();
  audit(call, moved, transition, { ...details, fromStatus });
}

export function orNotFound<Found>(found: Found | undefined | false): Found {
  if (!found) {
    throw new Refusal('not_found');
  }
  return found;
}

export const visitsOf = (records: Records, caseId: string) =>
  [...records.visits.values()].filter(visit => visit.caseId === caseId);

/** The organisation's calendar day at an instant. */
export const dayOf = (records: Records, instant: string) =>
  new Date(instant).toLocaleDateString('en-CA', {
    timeZone: records.organisation.timeZone,
  });

export const isWithin = (day: string, from = day, to = day) =>
  from <= day && day <= to;

export const mentions = (texts: (string | null)[], wanted = '') =>
  texts.some(text => text?.toLowerCase().includes(wanted.toLowerCase()));

export function pageOf<Row>(
  rows: Row[],
  { cursor, limit }: { cursor?: string; limit: number },
) {
  const start = Number(cursor ?? 0);
  if (Number.isNaN(start)) {
    throw new Refusal('bad_cursor');
  }
  const more = start + limit < rows.length;
  return [
    rows.slice(start, start + limit),
    { cursor: more ? String(start + limit) : null, more },
  ] as const;
}
