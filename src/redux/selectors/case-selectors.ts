import { isOpen, LISTED_STATUSES, type Case } from '@doorproof/domain';
import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { isRefused, shownStatus } from '../../services/visits/visit';
import type { AppState } from '../create-store';
import { selectLatestVisits, selectVisitOfCase } from './visit-selectors';

const selectListed = (state: AppState) => state.cases.byId;

// Stays the same object while a draft is typed in, so that no keystroke rebuilds the list.
const selectMovedStatuses = createSelector(
  selectListed,
  selectLatestVisits,
  (byId, latest) =>
    Object.fromEntries(
      [...latest].flatMap(([id, visit]) =>
        byId[id] ? [[id, shownStatus(byId[id], visit)] as const] : [],
      ),
    ),
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

const compare = (one: string, other: string) =>
  Number(one > other) - Number(one < other);

const selectByDueDate = createSelector(selectListed, byId =>
  Object.values(byId).sort(
    (one, other) =>
      compare(one.dueDate, other.dueDate) ||
      compare(one.reference, other.reference),
  ),
);

/** The executive's cases with the status to show, the earliest due first. */
export const selectShownCases = createSelector(
  selectByDueDate,
  selectMovedStatuses,
  (cases, moved) =>
    cases.map((listed): Case => {
      const status = moved[listed.id] ?? listed.status;
      return status === listed.status ? listed : { ...listed, status };
    }),
);

export const selectShownCase = (state: AppState, caseId: string) =>
  selectShownCases(state).find(shown => shown.id === caseId);

/** False until the first pull, when an empty list says nothing yet. */
export const selectHasPulled = (state: AppState): boolean =>
  state.cases.cursor !== null;

/** Whether the wizard may open on the case, for a new draft or for the one in hand. */
export function selectCanStart(state: AppState, caseId: string): boolean {
  const shown = selectShownCase(state, caseId);
  const latest = selectVisitOfCase(state, caseId);
  const isGoing = latest?.stage === 'queued' && !isRefused(latest);
  return shown !== undefined && isOpen(shown.status) && !isGoing;
}

/** The groups that have cases, in the list's order. Each keeps the order it was given. */
export const groupByStatus = (cases: readonly Case[]) =>
  LISTED_STATUSES.map(status => ({
    status,
    cases: cases.filter(shown => shown.status === status),
  })).filter(group => group.cases.length > 0);
