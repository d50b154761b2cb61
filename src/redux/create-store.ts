import { configureStore, type Reducer } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';
import type { KeyValueStore } from '../platform';
import { serverApi, type QueryServices } from './queries/server-api';
import { sessionSlice } from './slices/session-slice';
import { settingsSlice } from './slices/settings-slice';
import { startupSlice } from './slices/startup-slice';

const SLICE_FORMAT = 1;

export function createStore(storage: KeyValueStore, services: QueryServices) {
  const persisted = <State>(slice: { name: string; reducer: Reducer<State> }) =>
    persistReducer(
      {
        key: slice.name,
        version: SLICE_FORMAT,
        storage,
        // Its default gives up on a slow read, and then writes over the data.
        timeout: 0,
      },
      slice.reducer,
    );

  const settings = persisted(settingsSlice);

  return configureStore({
    reducer: {
      startup: startupSlice.reducer,
      session: sessionSlice.reducer,
      settings,
      [serverApi.reducerPath]: serverApi.reducer,
    },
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
