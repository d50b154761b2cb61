import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Fix } from '../../platform';

/** What the user must change before a capture can succeed. */
export type LocationBlocker = 'denied' | 'approximate' | 'switched_off';

export interface CaptureProgress {
  /** Counts from 1. */
  attempt: number;
  secondsLeft: number;
  /** The best so far. */
  accuracyM: number | null;
}

interface PositionState {
  fix: Fix | null;
  blocker: LocationBlocker | null;
  capture: CaptureProgress | null;
}

const initialState: PositionState = { fix: null, blocker: null, capture: null };

export const positionSlice = createSlice({
  name: 'position',
  initialState,
  reducers: {
    positionChanged(state, { payload }: PayloadAction<Partial<PositionState>>) {
      Object.assign(state, payload);
    },
  },
  selectors: {
    selectFix: state => state.fix,
    selectLocationBlocker: state => state.blocker,
    selectCaptureProgress: state => state.capture,
  },
});

export const { positionChanged } = positionSlice.actions;
export const { selectFix, selectLocationBlocker, selectCaptureProgress } =
  positionSlice.selectors;
