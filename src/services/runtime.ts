import { MINUTE_MS } from '@doorproof/domain';
import { persistStore } from 'redux-persist';
import type { Platform } from '../platform';
import { createStore, type AppStore } from '../redux/create-store';
import { serverApi } from '../redux/queries/server-api';
import { createReadFirstStorage } from '../redux/read-first-storage';
import { rootedWarningSet } from '../redux/slices/session-slice';
import { startupReached } from '../redux/slices/startup-slice';
import { createSignedCalls } from './api/signed-calls';
import { createTransport } from './api/transport';
import { createCredentials } from './auth/credentials';
import { createSignInService } from './auth/sign-in-service';

function createRuntime(platform: Platform) {
  const storage = createReadFirstStorage();
  const credentials = createCredentials(platform, action => {
    store.dispatch(action);
    if (!credentials.current()) {
      store.dispatch(serverApi.util.resetApiState());
    }
  });
  const api = createSignedCalls(
    platform,
    createTransport(platform),
    credentials,
  );
  const store: AppStore = createStore(storage, { api });
  const session = createSignInService(platform, store, api, credentials);

  function tick() {
    void credentials.endIfOfflineTooLong();
    platform.clock.after(MINUTE_MS, tick);
  }

  async function open() {
    store.dispatch(startupReached('opening'));
    try {
      await storage.read('settings', platform.preferences);
      await credentials.load();
    } catch {
      store.dispatch(startupReached('unreadable'));
      return;
    }
    await new Promise<void>(done => persistStore(store, null, done));
    store.dispatch(rootedWarningSet(platform.device.isRooted()));
    store.dispatch(startupReached('ready'));
    tick();
  }

  async function reset() {
    await credentials.end('signed_out');
    await open();
  }

  void open();
  return { platform, store, api, session, startup: { open, reset } };
}

export type Runtime = ReturnType<typeof createRuntime>;

const runtimes = new WeakMap<Platform, Runtime>();

/** The running app, without its screens. There is one for each platform, and it opens itself. */
export function runtimeOf(platform: Platform): Runtime {
  const runtime = runtimes.get(platform) ?? createRuntime(platform);
  runtimes.set(platform, runtime);
  return runtime;
}
