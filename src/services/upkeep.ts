import { MINUTE_MS } from '@doorproof/domain';
import type { Persistor } from 'redux-persist';
import type { Platform } from '../platform';
import type { AppStore } from '../redux/create-store';
import { serverApi } from '../redux/queries/server-api';
import { selectUser } from '../redux/slices/session-slice';
import { syncStatusChanged } from '../redux/slices/sync-status-slice';
import type { Credentials } from './auth/credentials';
import type { FieldServices } from './field-services';

interface UpkeepParts {
  platform: Platform;
  store: AppStore;
  persistor: Persistor;
  credentials: Credentials;
  field: FieldServices | undefined;
}

/** Starts all that the app does unasked: at launch, sign-in, foreground, reconnect and each minute. */
export function startUpkeep({
  platform: { clock, online, foreground },
  store,
  persistor,
  credentials,
  field,
}: UpkeepParts) {
  // Android stops timers in the background, redux-persist's among them.
  const flush = () =>
    Promise.all([persistor.flush(), field?.drafts.saveAgain()]);

  async function makeRound(options?: { insist: boolean }): Promise<void> {
    await credentials.endIfOfflineTooLong();
    await Promise.all([field?.checkSpace(), field?.outbox.sync(options)]);
    await flush();
  }

  function everyMinute(): void {
    clock.after(MINUTE_MS, everyMinute);
    if (foreground.get()) {
      void makeRound();
    }
  }

  function signedInAs(): string | undefined {
    const user = selectUser(store.getState());
    return user ? `${user.id} ${user.role}` : undefined;
  }

  let lastSignedInAs = signedInAs();
  store.subscribe(() => {
    if (signedInAs() !== lastSignedInAs) {
      lastSignedInAs = signedInAs();
      field?.capture.cancel();
      void field?.outbox.syncNow();
    }
  });

  online.subscribe(isOnline => {
    const { onOnline, onOffline } = serverApi.internalActions;
    store.dispatch(syncStatusChanged({ online: isOnline }));
    store.dispatch(isOnline ? onOnline() : onOffline());
    if (isOnline) {
      void field?.outbox.syncNow();
    }
  });
  foreground.subscribe(isOpen => void (isOpen ? makeRound() : flush()));
  store.dispatch(syncStatusChanged({ online: online.get() }));
  everyMinute();

  return { backgroundTurn: () => makeRound({ insist: true }) };
}
