import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ApiFailure } from '../../services/api/failure';
import { sessionEnded } from './session-slice';

interface SyncStatus {
  pulling: boolean;
  /** The visit that is going out now. */
  sendingId: string | null;
  lastSyncAt: number | null;
  /** Why the last pull failed, when it did. */
  pullFailure: ApiFailure | null;
  /** The phone may have no room for a whole visit. */
  lowSpace: boolean;
}

const initialState: SyncStatus = {
  pulling: false,
  sendingId: null,
  lastSyncAt: null,
  pullFailure: null,
  lowSpace: false,
};

export const syncStatusSlice = createSlice({
  name: 'syncStatus',
  initialState,
  reducers: {
    syncStatusChanged(state, { payload }: PayloadAction<Partial<SyncStatus>>) {
      Object.assign(state, payload);
    },
  },
  extraReducers: builder =>
    builder.addCase(sessionEnded, state => {
      state.lastSyncAt = null;
      state.pullFailure = null;
    }),
  selectors: { selectSyncStatus: state => state },
});

export const { syncStatusChanged } = syncStatusSlice.actions;
export const { selectSyncStatus } = syncStatusSlice.selectors;
