import { Mutex } from 'async-mutex';
import type { Stop } from '../../platform';
import { selectVisits } from '../../redux/selectors/visit-selectors';
import { selectUser } from '../../redux/slices/session-slice';
import {
  selectSyncStatus,
  syncStatusChanged,
} from '../../redux/slices/sync-status-slice';
import type { ApiFailure } from '../api/failure';
import type { FieldContext } from '../field-context';
import { retried } from '../visits/visit-stages';
import { createCasePull } from './case-pull';
import { createCourier } from './courier';
import { nextToSend, sendable, waitMsOf } from './send-order';

/** Decides what goes to the server and when. None of its promises rejects. */
export function createOutboxService(context: FieldContext) {
  const { clock, online, reportCrash } = context.platform;
  const { dispatch, getState } = context.store;
  const { ledger } = context;
  const courier = createCourier(context);
  const pullCases = createCasePull(context, courier.forget);
  // One request at a time, so no reply is older than the one before it. A pull slips in between pieces.
  const line = new Mutex();
  const rounds = new Mutex();
  let cancelAlarm: Stop | undefined;

  const visits = () => selectVisits(getState());
  const due = () => nextToSend(visits(), clock.now());

  function stopWaiting(): void {
    for (const { id } of visits()) {
      ledger.note(id, visit =>
        visit.retry
          ? { ...visit, retry: { ...visit.retry, at: clock.now() } }
          : visit,
      );
    }
  }

  const pull = () =>
    line.runExclusive(async (): Promise<ApiFailure | null> => {
      const user = selectUser(getState());
      if (!user) {
        return null;
      }
      const wasFailing = selectSyncStatus(getState()).pullFailure !== null;
      dispatch(syncStatusChanged({ pulling: true }));
      const pullFailure = await pullCases(user).catch(reportCrash);
      dispatch(syncStatusChanged({ pulling: false }));
      if (pullFailure === null) {
        dispatch(syncStatusChanged({ pullFailure, lastSyncAt: clock.now() }));
        // The way is clear again, as when the user has got past a portal's page.
        if (wasFailing) {
          stopWaiting();
        }
      } else if (pullFailure && selectUser(getState())) {
        dispatch(syncStatusChanged({ pullFailure }));
      }
      return pullFailure ?? null;
    });

  /** Resolves to whether a request got through. */
  const sendNext = () =>
    line.runExclusive(async () => {
      const visit = due();
      if (!visit) {
        return false;
      }
      dispatch(syncStatusChanged({ sendingId: visit.id }));
      await courier.advance(visit);
      return !ledger.get(visit.id)?.retry;
    });

  function setAlarm(): void {
    cancelAlarm?.();
    const waits = sendable(visits()).map(visit => waitMsOf(visit, clock.now()));
    if (waits.length > 0 && online.get()) {
      cancelAlarm = clock.after(Math.min(...waits), () => void send());
    }
  }

  async function sendRound(mayGo: () => boolean): Promise<void> {
    let gotThrough = false;
    try {
      while (mayGo()) {
        gotThrough = (await sendNext()) || gotThrough;
      }
    } finally {
      courier.forget();
      dispatch(syncStatusChanged({ sendingId: null }));
    }
    if (gotThrough) {
      await pull();
    }
  }

  /** Sends all that is due. `insist` is for when the system may be wrong about being offline. */
  const send = ({ insist = false } = {}): Promise<void> =>
    rounds
      .runExclusive(async () => {
        const mayGo = () => (insist || online.get()) && due() !== undefined;
        while (mayGo()) {
          await sendRound(mayGo);
        }
        setAlarm();
      })
      .catch(reportCrash);

  /** Pulls, then sends what is due. A visit that is backing off keeps waiting. */
  async function sync({ insist = false } = {}): Promise<void> {
    if (insist || online.get()) {
      await pull();
      await send({ insist });
    }
  }

  return {
    send,
    sync,

    /** Syncs without waiting out any backoff. */
    syncNow(): Promise<void> {
      stopWaiting();
      return sync({ insist: true });
    },

    /** Resolves once the list is fresh, or with why it is not. Uploads carry on behind it. */
    async refresh(): Promise<ApiFailure | null> {
      const failure = await pull();
      if (!failure) {
        stopWaiting();
        void send({ insist: true });
      }
      return failure;
    },

    retry(visitId: string): Promise<void> {
      ledger.note(visitId, retried);
      return send({ insist: true });
    },
  };
}
