import { isOpen, type Case } from '@doorproof/domain';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import {
  isRefused,
  isUnsent,
  owesServer,
  progressOf,
  type Visit,
} from '../../services/visits/visit';
import type { AppState } from '../create-store';
import { selectLatestVisits, selectVisits } from './visit-selectors';

export interface OutboxItem {
  visit: Visit;
  kind: 'start' | 'visit';
  /** `delivered` is only ever a refused visit, which stays listed so that its owner learns why. */
  state: 'waiting' | 'sending' | 'failed' | 'delivered';
  refused: boolean;
  sentBytes: number;
  totalBytes: number;
  nextTryAt: number | null;
  /** What a failed item offers besides Retry. */
  remedy: 'correct' | 'discard' | null;
}

function stateOf(visit: Visit, sendingId: string | null): OutboxItem['state'] {
  if (visit.fault) {
    return 'failed';
  }
  if (!owesServer(visit)) {
    return 'delivered';
  }
  return visit.id === sendingId ? 'sending' : 'waiting';
}

function remedyFor(
  visit: Visit,
  latest: Visit | undefined,
  listed: Case | undefined,
): OutboxItem['remedy'] {
  if (!visit.fault) {
    return null;
  }
  const stillWanted = listed && isOpen(listed.status) && !isRefused(visit);
  return stillWanted && visit === latest ? 'correct' : 'discard';
}

// An item stays the same object while another visit is typed in or sent.
const itemOf = weakMapMemoize(
  (
    visit: Visit,
    state: OutboxItem['state'],
    remedy: OutboxItem['remedy'],
  ): OutboxItem => ({
    visit,
    kind: visit.startOwed ? 'start' : 'visit',
    state,
    refused: isRefused(visit),
    ...progressOf(visit),
    nextTryAt: visit.retry?.at ?? null,
    remedy,
  }),
);

export const selectOutbox = createSelector(
  selectVisits,
  selectLatestVisits,
  (state: AppState) => state.cases.byId,
  (state: AppState) => state.syncStatus.sendingId,
  (visits, latest, cases, sendingId) =>
    visits
      .filter(visit => owesServer(visit) || isRefused(visit))
      .map(visit =>
        itemOf(
          visit,
          stateOf(visit, sendingId),
          remedyFor(visit, latest.get(visit.case.id), cases[visit.case.id]),
        ),
      ),
);

/** Submitted visits that the server does not yet hold whole, the failed ones included. */
export const selectUnsentCount = (state: AppState): number =>
  selectVisits(state).filter(isUnsent).length;
