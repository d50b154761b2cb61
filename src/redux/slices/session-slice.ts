import type { Organisation, User } from '@doorproof/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type EndReason =
  'signed_out' | 'expired' | 'offline_too_long' | 'deactivated' | 'forbidden';

interface SessionState {
  user: User | null;
  organisation: Organisation | null;
  endedBecause: EndReason | null;
  /** The user came in by code, and may set a password without giving the old one. */
  passwordPrompt: boolean;
  rootedWarning: boolean;
}

const initialState: SessionState = {
  user: null,
  organisation: null,
  endedBecause: null,
  passwordPrompt: false,
  rootedWarning: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    userConfirmed: (
      state,
      { payload }: PayloadAction<{ user: User; organisation: Organisation }>,
    ) => ({ ...state, ...payload, endedBecause: null }),
    sessionEnded: (state, { payload }: PayloadAction<EndReason>) => ({
      ...initialState,
      rootedWarning: state.rootedWarning,
      endedBecause: payload,
    }),
    passwordPromptSet(state, { payload }: PayloadAction<boolean>) {
      state.passwordPrompt = payload;
    },
    rootedWarningSet(state, { payload }: PayloadAction<boolean>) {
      state.rootedWarning = payload;
    },
  },
  selectors: {
    selectSession: state => state,
    selectUser: state => state.user,
    selectOrganisation: state => state.organisation,
  },
});

export const {
  userConfirmed,
  sessionEnded,
  passwordPromptSet,
  rootedWarningSet,
} = sessionSlice.actions;
export const { selectSession, selectUser, selectOrganisation } =
  sessionSlice.selectors;
