import { createSelector } from '@reduxjs/toolkit';
import type { Visit } from '../../services/visits/visit';
import type { AppState } from '../create-store';

/** The signed-in user's visits, oldest first. */
export const selectVisits = createSelector(
  (state: AppState) => state.visits.byId,
  (state: AppState) => state.session.user?.id,
  (byId, userId) =>
    Object.values(byId)
      .filter(visit => visit.ownerId === userId)
      .sort((one, other) => one.sequence - other.sequence),
);

export const selectLatestVisits = createSelector(
  selectVisits,
  visits => new Map(visits.map(visit => [visit.case.id, visit])),
);

const selectDrafts = (state: AppState) =>
  selectVisits(state).filter(visit => visit.stage === 'draft');

export const selectDraftCount = (state: AppState): number =>
  selectDrafts(state).length;

/** The case of the draft that was begun last. */
export const selectCaseUnderWay = (state: AppState) =>
  selectDrafts(state).at(-1)?.case;

/** The newest attempt at a case that the phone holds, at whatever stage. */
export function selectVisitOfCase(
  state: AppState,
  caseId: string,
): Visit | undefined {
  const visit = selectLatestVisits(state).get(caseId);
  return visit?.stage === 'discarded' ? undefined : visit;
}

/** The newest attempt at a case, once it is no longer a draft. */
export function selectFinishedVisit(
  state: AppState,
  caseId: string,
): Visit | undefined {
  const visit = selectVisitOfCase(state, caseId);
  return visit?.stage === 'draft' ? undefined : visit;
}

export function selectDraft(
  state: AppState,
  caseId: string,
): Visit | undefined {
  const visit = selectVisitOfCase(state, caseId);
  return visit?.stage === 'draft' ? visit : undefined;
}
