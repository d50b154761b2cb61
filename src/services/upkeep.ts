import { MINUTE_MS } from '@doorproof/domain';
import { shallowEqual } from 'react-redux';
import type { Persistor } from 'redux-persist';
import type { Platform } from '../platform';
import type { AppState, AppStore } from '../redux/create-store';
import { serverApi } from '../redux/queries/server-api';
import type { Credentials } from './auth/credentials';
import type { FieldServices } from './field-services';

interface UpkeepParts {
  platform: Platform;
  store: AppStore;
  persistor: Persistor;
  credentials: Credentials;
  field: FieldServices | undefined;
}

const selectSignedInAs = ({ session: { user } }: AppState) =>
  user && `${user.id} ${user.role}`;

/** Starts all that the app does unasked: at launch, sign-in, foreground, reconnect and each minute. */
export function startUpkeep({
  platform: { clock, online, foreground },
  store,
  persistor,
  credentials,
  field,
}: UpkeepParts) {
  function onChange(select: (state: AppState) => unknown, react: () => void) {
    let last = select(store.getState());
    store.subscribe(() => {
      const current = select(store.getState());
      if (!shallowEqual(current, last)) {
        last = current;
        react();
      }
    });
  }

  async function makeRound(options?: { insist: boolean }): Promise<void> {
    await credentials.endIfOfflineTooLong();
    await Promise.all([
      field?.checkSpace(),
      field?.drafts.saveAgain(),
      field?.outbox.sync(options),
    ]);
  }

  function everyMinute(): void {
    clock.after(MINUTE_MS, everyMinute);
    if (foreground.get()) {
      void makeRound();
    }
  }

  onChange(selectSignedInAs, () => {
    field?.capture.cancel();
    void field?.outbox.syncNow();
  });

  // redux-persist writes on a timer, and Android stops timers in the background.
  const flush = () => void persistor.flush();
  onChange(state => state.settings, flush);
  onChange(state => state.cases, flush);
  onChange(state => state.session.endedBecause, flush);
  onChange(state => state.syncStatus.lastSyncAt, flush);

  online.subscribe(isOnline => {
    const { onOnline, onOffline } = serverApi.internalActions;
    store.dispatch(isOnline ? onOnline() : onOffline());
    if (isOnline) {
      void field?.outbox.syncNow();
    }
  });
  foreground.subscribe(
    isOpen => void (isOpen ? makeRound() : field?.drafts.saveAgain()),
  );
  everyMinute();

  return {
    async backgroundTurn(): Promise<void> {
      await makeRound({ insist: true });
      // The system may suspend the app as soon as the turn ends.
      await field?.drafts.saveAgain();
    },
  };
}
