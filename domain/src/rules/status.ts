import type { AuditAction } from '../model/audit-event';
import type { CaseStatus } from '../model/case';

interface Move {
  from: readonly CaseStatus[];
  to: CaseStatus;
}

export const TRANSITIONS = {
  start: { from: ['assigned', 'referred_back'], to: 'in_progress' },
  queue: { from: ['in_progress'], to: 'pending_sync' },
  submit: { from: ['in_progress', 'pending_sync'], to: 'submitted' },
  approve: { from: ['submitted'], to: 'approved' },
  reject: { from: ['submitted'], to: 'rejected' },
  refer_back: { from: ['submitted'], to: 'referred_back' },
  cancel: { from: ['assigned'], to: 'cancelled' },
  reassign: {
    from: ['in_progress', 'pending_sync', 'referred_back'],
    to: 'assigned',
  },
} as const satisfies Partial<Record<AuditAction, Move>>;
export type Transition = keyof typeof TRANSITIONS;

export function allows(status: CaseStatus, transition: Transition): boolean {
  const move: Move = TRANSITIONS[transition];
  return move.from.includes(status);
}

/** The executive still owes a visit. */
export const OPEN_STATUSES: readonly CaseStatus[] = [
  'assigned',
  'in_progress',
  'referred_back',
  'pending_sync',
];

/** The `status` of a search for them. */
export const ANY_OPEN = OPEN_STATUSES.join(',');

/** The groups of the executive's list, in order. */
export const LISTED_STATUSES: readonly CaseStatus[] = [
  ...OPEN_STATUSES,
  'submitted',
];

export const isOpen = (status: CaseStatus): boolean =>
  OPEN_STATUSES.includes(status);

/** Open, and not merely waiting for its files to arrive. */
export const awaitsVisit = (status: CaseStatus): boolean =>
  isOpen(status) && status !== 'pending_sync';
