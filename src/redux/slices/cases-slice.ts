import {
  supervises,
  type Answers,
  type ApiReply,
  type Case,
} from '@doorproof/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionEnded, userConfirmed } from './session-slice';

/** The executive's cases exactly as the server last gave them. */
interface CasesState {
  ownerId: string | null;
  cursor: string | null;
  byId: Record<string, Case>;
  /** By case: the answers of a referred-back attempt that the phone does not hold. */
  earlierAnswers: Record<string, Answers>;
}

type PulledPage = ApiReply<'pullCases'> & { ownerId: string; first: boolean };

const initialState: CasesState = {
  ownerId: null,
  cursor: null,
  byId: {},
  earlierAnswers: {},
};

export const casesSlice = createSlice({
  name: 'cases',
  initialState,
  reducers: {
    casesPulled(state, { payload }: PayloadAction<PulledPage>) {
      const { cases, removedIds, cursor, ownerId, first } = payload;
      if (first) {
        state.byId = {};
        state.earlierAnswers = {};
      } else if (cases.length + removedIds.length === 0) {
        // The old cursor serves as well, and keeping it spares a write of the whole list.
        return;
      }
      state.ownerId = ownerId;
      state.cursor = cursor;
      for (const id of removedIds) {
        delete state.byId[id];
        delete state.earlierAnswers[id];
      }
      for (const pulled of cases) {
        state.byId[pulled.id] = pulled;
        delete state.earlierAnswers[pulled.id];
      }
    },
    earlierAnswersFetched(
      state,
      { payload }: PayloadAction<{ caseId: string; answers: Answers }>,
    ) {
      state.earlierAnswers[payload.caseId] = payload.answers;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sessionEnded, () => initialState)
      .addCase(userConfirmed, (state, { payload: { user } }) =>
        user.id === state.ownerId && !supervises(user.role)
          ? state
          : initialState,
      ),
});

export const { casesPulled, earlierAnswersFetched } = casesSlice.actions;
