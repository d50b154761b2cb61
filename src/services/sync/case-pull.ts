import {
  answersSchema,
  LIMITS,
  supervises,
  type User,
} from '@doorproof/domain';
import { selectUnsentCount } from '../../redux/selectors/outbox-selectors';
import { selectVisits } from '../../redux/selectors/visit-selectors';
import {
  casesPulled,
  earlierAnswersFetched,
} from '../../redux/slices/cases-slice';
import { isRefusal, type ApiFailure } from '../api/failure';
import type { FieldContext } from '../field-context';
import { owesServer, type Visit } from '../visits/visit';
import { requeued } from '../visits/visit-stages';
import { followCase } from './follow-case';

/** Brings the case list up to date, and acts on what it says about the visits in hand. */
export function createCasePull(
  { store: { dispatch, getState }, api, ledger }: FieldContext,
  forgetReceipts: () => void,
) {
  const checkedIn = new Set<string>();

  const visitsOf = (ownerId: string) =>
    selectVisits(getState()).filter(visit => visit.ownerId === ownerId);

  /** Without a cursor, the phone can't know that the server still has what it was sent. */
  function sendAllAgain(ownerId: string): void {
    forgetReceipts();
    for (const { id, stage } of visitsOf(ownerId)) {
      if (stage === 'sent' || stage === 'refused') {
        ledger.note(id, requeued);
      }
    }
  }

  async function pullPages(ownerId: string): Promise<ApiFailure | null> {
    let since = getState().cases.cursor ?? '';
    for (;;) {
      const query = { since, unsent: selectUnsentCount(getState()) };
      const { data, error } = await api.call('pullCases', { query }, ownerId);
      if (since && isRefusal(error, 'bad_cursor')) {
        since = '';
        continue;
      }
      if (error) {
        return error;
      }
      if (!since) {
        sendAllAgain(ownerId);
      }
      dispatch(casesPulled({ ...data, ownerId, first: !since }));
      if (!data.more) {
        return null;
      }
      since = data.cursor;
    }
  }

  async function followCases(ownerId: string): Promise<void> {
    const follow = (visit: Visit) => {
      const { cases } = getState();
      return cases.ownerId === ownerId ? followCase(visit, cases.byId) : visit;
    };
    // On a full phone this waits for the next pull, and must not stop the clearing that makes room.
    await Promise.allSettled(
      visitsOf(ownerId).map(({ id }) => ledger.commit(id, follow)),
    );
  }

  async function fetchEarlierAnswers(ownerId: string): Promise<void> {
    const { byId, earlierAnswers } = getState().cases;
    const held = new Set(visitsOf(ownerId).map(visit => visit.record.id));
    const wanting = Object.values(byId).filter(
      ({ id, status, latestVerificationId }) =>
        status === 'referred_back' &&
        latestVerificationId !== null &&
        !held.has(latestVerificationId) &&
        !earlierAnswers[id],
    );
    for (const { id, latestVerificationId } of wanting) {
      const { data } = await api.call('getCase', { params: { id } }, ownerId);
      if (!data) {
        return;
      }
      const earlier = data.verifications.find(
        attempt => attempt.id === latestVerificationId,
      );
      const answers = answersSchema.parse(earlier ?? {});
      dispatch(earlierAnswersFetched({ caseId: id, answers }));
    }
  }

  /** A delivered visit is kept for three days, in case the server is restored from a backup. */
  function isSpent(visit: Visit): boolean {
    const keptMs = api.serverNow() - (visit.deliveredAt ?? Infinity);
    return (
      !owesServer(visit) &&
      (visit.stage === 'discarded' || keptMs >= LIMITS.keepSentVisitMs)
    );
  }

  async function pullList(ownerId: string): Promise<ApiFailure | null> {
    const failure = await pullPages(ownerId);
    if (!failure) {
      await followCases(ownerId);
      await fetchEarlierAnswers(ownerId);
    }
    return failure;
  }

  /**
   * A supervisor's pull would bring the organisation's whole history. With no cursor to reveal a
   * restore, the visits from their days as an executive go again once at each start of the app.
   */
  async function checkIn(ownerId: string): Promise<ApiFailure | null> {
    const { error } = await api.call('health', {});
    if (!error && !checkedIn.has(ownerId)) {
      sendAllAgain(ownerId);
      checkedIn.add(ownerId);
    }
    return error ?? null;
  }

  /** Rejects when storage refuses a write. The next pull then takes up the same work. */
  return async function pull(user: User): Promise<ApiFailure | null> {
    const failure = await (supervises(user.role) ? checkIn : pullList)(user.id);
    if (failure) {
      return failure;
    }
    await ledger.removeWhere(
      visit => visit.ownerId === user.id && isSpent(visit),
    );
    return null;
  };
}
