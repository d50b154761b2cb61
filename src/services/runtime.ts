import { Mutex } from 'async-mutex';
import { persistStore, type Persistor } from 'redux-persist';
import type { FieldKit, Platform } from '../platform';
import { createStore, type AppStore } from '../redux/create-store';
import { serverApi } from '../redux/queries/server-api';
import { createReadFirstStorage } from '../redux/read-first-storage';
import { casesSlice } from '../redux/slices/cases-slice';
import { rootedWarningSet, sessionSlice } from '../redux/slices/session-slice';
import { settingsSlice } from '../redux/slices/settings-slice';
import { startupReached } from '../redux/slices/startup-slice';
import { syncStatusSlice } from '../redux/slices/sync-status-slice';
import { createSignedCalls } from './api/signed-calls';
import { createTransport } from './api/transport';
import { createCredentials } from './auth/credentials';
import { createSignInService } from './auth/sign-in-service';
import { openFieldServices, type FieldServices } from './field-services';
import { startUpkeep } from './upkeep';
import { eraseVault, unlockVault } from './vault/storage-keys';

const rehydrate = (store: AppStore) =>
  new Promise<Persistor>(resolve => {
    const persistor = persistStore(store, null, () => resolve(persistor));
  });

function createRuntime(platform: Platform) {
  let field: FieldServices | undefined;
  let upkeep: ReturnType<typeof startUpkeep> | undefined;

  const opening = new Mutex();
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
  const store: AppStore = createStore(storage, {
    api,
    heldFiles: () => field?.files,
  });

  async function openField(kit: FieldKit): Promise<FieldServices> {
    const vault = await unlockVault(platform, kit);
    await storage.read(casesSlice.name, {
      ...vault.store,
      // A cursor stored ahead of the visits that it sends again would let a kill forget them.
      async setItem(key, list) {
        if (await field?.drafts.saveAgain()) {
          await vault.store.setItem(key, list);
        }
      },
    });
    await storage.read(syncStatusSlice.name, vault.store);
    return openFieldServices({ platform, kit, store, api }, vault);
  }

  /** Every read that can fail comes first, so a failure leaves nothing started or written over. */
  async function start(): Promise<void> {
    await storage.read(settingsSlice.name, platform.preferences);
    await storage.read(sessionSlice.name, platform.preferences);
    const signedIn = await credentials.read();
    field = platform.field && (await openField(platform.field));

    const persistor = await rehydrate(store);
    await credentials.resume(signedIn);
    store.dispatch(rootedWarningSet(platform.device.isRooted()));
    upkeep = startUpkeep({ platform, store, persistor, credentials, field });
  }

  async function erase(): Promise<void> {
    await credentials.end('signed_out');
    if (platform.field) {
      await eraseVault(platform, platform.field);
    }
  }

  const openAfter = (prepare?: () => Promise<void>) =>
    opening.runExclusive(async () => {
      if (upkeep) {
        return;
      }
      store.dispatch(startupReached('opening'));
      try {
        await prepare?.();
        await start();
      } catch (error) {
        platform.reportCrash(error);
      }
      store.dispatch(startupReached(upkeep ? 'ready' : 'unreadable'));
    });

  /** One round of syncing, for the time that the system grants an app in the background. */
  async function backgroundTurn(): Promise<void> {
    await openAfter();
    await upkeep?.backgroundTurn();
  }

  void openAfter();
  platform.field?.onBackgroundTurn(backgroundTurn);

  return {
    platform,
    store,
    api,
    backgroundTurn,
    session: createSignInService(platform, store, api, credentials),
    startup: {
      /** Resolves once the app is ready or unreadable. After a failure it tries again. */
      open: () => openAfter(),
      /** Gives up on storage that can't be read, with any unsent visits in it. */
      reset: () => openAfter(erase),
    },
    /** Undefined on the desk, and until the app is ready. */
    get field() {
      return field;
    },
  };
}

export type Runtime = ReturnType<typeof createRuntime>;

const runtimes = new WeakMap<Platform, Runtime>();

/** The running app, without its screens. There is one for each platform, and it opens itself. */
export function runtimeOf(platform: Platform): Runtime {
  const runtime = runtimes.get(platform) ?? createRuntime(platform);
  runtimes.set(platform, runtime);
  return runtime;
}
