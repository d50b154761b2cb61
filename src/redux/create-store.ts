import { configureStore, type Reducer } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';
import { serverApi, type QueryServices } from './queries/server-api';
import type { ReadFirstStorage } from './read-first-storage';
import { casesSlice } from './slices/cases-slice';
import { positionSlice } from './slices/position-slice';
import { sessionSlice } from './slices/session-slice';
import { settingsSlice } from './slices/settings-slice';
import { startupSlice } from './slices/startup-slice';
import { syncStatusSlice } from './slices/sync-status-slice';
import { visitsSlice } from './slices/visits-slice';

const SLICE_FORMAT = 1;

export function createStore(
  storage: ReadFirstStorage,
  services: QueryServices,
) {
  const persisted = <State>(
    slice: { name: string; reducer: Reducer<State> },
    whitelist?: (keyof State & string)[],
  ) =>
    persistReducer(
      {
        ...storage.persistConfig,
        key: slice.name,
        version: SLICE_FORMAT,
        whitelist,
        // Its default gives up on a slow read, and then writes over the data.
        timeout: 0,
        // No persisted slice holds work, so one in another format starts afresh.
        migrate: async stored =>
          stored?._persist.version === SLICE_FORMAT ? stored : undefined,
      },
      slice.reducer,
    );

  const reducer = {
    startup: startupSlice.reducer,
    session: persisted(sessionSlice, ['endedBecause']),
    settings: persisted(settingsSlice),
    cases: persisted(casesSlice),
    syncStatus: persisted(syncStatusSlice, ['lastSyncAt']),
    visits: visitsSlice.reducer,
    position: positionSlice.reducer,
    [serverApi.reducerPath]: serverApi.reducer,
  };

  return configureStore({
    reducer,
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: services },
        // Both checks walk the whole state on each action, and a list can hold thousands of cases.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(serverApi.middleware),
    devTools: false,
  });
}

export type AppStore = ReturnType<typeof createStore>;
export type AppState = ReturnType<AppStore['getState']>;
