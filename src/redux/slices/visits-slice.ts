import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Visit } from '../../services/visits/visit';

export type SaveState = 'saved' | 'saving' | 'failed';

interface VisitsState {
  /** Those of everyone who has used the phone. Selectors show each user their own. */
  byId: Record<string, Visit>;
  saveStates: Record<string, SaveState>;
  /** Stored visits that this version of the app can't read. They are left as they are. */
  damaged: number;
}

const initialState: VisitsState = { byId: {}, saveStates: {}, damaged: 0 };

export const visitsSlice = createSlice({
  name: 'visits',
  initialState,
  reducers: {
    visitsLoaded: (
      _,
      { payload }: PayloadAction<{ visits: Visit[]; damaged: number }>,
    ) => ({
      byId: Object.fromEntries(payload.visits.map(visit => [visit.id, visit])),
      saveStates: {},
      damaged: payload.damaged,
    }),
    visitChanged(
      state,
      { payload }: PayloadAction<{ visit: Visit; saveState: SaveState }>,
    ) {
      state.byId[payload.visit.id] = payload.visit;
      state.saveStates[payload.visit.id] = payload.saveState;
    },
    visitRemoved(state, { payload: id }: PayloadAction<string>) {
      delete state.byId[id];
      delete state.saveStates[id];
    },
  },
  selectors: {
    selectSaveState: (state, visitId: string) =>
      state.saveStates[visitId] ?? 'saved',
    selectDamagedCount: state => state.damaged,
  },
});

export const { visitsLoaded, visitChanged, visitRemoved } = visitsSlice.actions;
export const { selectSaveState, selectDamagedCount } = visitsSlice.selectors;
