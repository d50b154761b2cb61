import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Settings {
  theme: 'dark' | 'light' | 'system';
  /** Null follows the device. */
  language: string | null;
  caseSort: 'due' | 'nearest';
}

const initialState: Settings = {
  theme: 'dark',
  language: null,
  caseSort: 'due',
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged: (
      state,
      { payload }: PayloadAction<Partial<Settings>>,
    ) => ({ ...state, ...payload }),
  },
  selectors: { selectSettings: state => state },
});

export const { settingsChanged } = settingsSlice.actions;
export const { selectSettings } = settingsSlice.selectors;
