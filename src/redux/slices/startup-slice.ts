import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface StartupState {
  phase: 'opening' | 'ready' | 'unreadable';
  failedTries: number;
}

const initialState: StartupState = { phase: 'opening', failedTries: 0 };

export const startupSlice = createSlice({
  name: 'startup',
  initialState,
  reducers: {
    startupReached(state, { payload }: PayloadAction<StartupState['phase']>) {
      state.phase = payload;
      state.failedTries += payload === 'unreadable' ? 1 : 0;
    },
  },
  selectors: { selectStartup: state => state },
});

export const { startupReached } = startupSlice.actions;
export const { selectStartup } = startupSlice.selectors;
