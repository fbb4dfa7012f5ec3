import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Badge, BadgeId, Program } from '../storage/coachingRecords';
import { stateLoaded } from './actions';

interface CoachingState {
  /** Null until the player chooses a goal or marks a session. */
  program: Program | null;
  badges: Badge[];
  /** Badges that wait for their celebration, in order. It is not stored. */
  celebrationQueue: BadgeId[];
}

export const coachingSlice = createSlice({
  name: 'coaching',
  initialState: (): CoachingState => ({
    program: null,
    badges: [],
    celebrationQueue: [],
  }),
  reducers: {
    programSaved(state, { payload }: PayloadAction<Program>) {
      state.program = payload;
    },
    badgesEarned(
      state,
      { payload }: PayloadAction<{ badges: Badge[]; shouldCelebrate: boolean }>,
    ) {
      state.badges.push(...payload.badges);
      if (payload.shouldCelebrate) {
        state.celebrationQueue.push(...payload.badges.map(({ id }) => id));
      }
    },
    celebrationEnded(state) {
      state.celebrationQueue.shift();
    },
  },
  extraReducers: builder => {
    builder.addCase(stateLoaded, (_state, { payload }) => ({
      program: payload.program,
      badges: payload.badges,
      celebrationQueue: [],
    }));
  },
});

export const { programSaved, badgesEarned, celebrationEnded } =
  coachingSlice.actions;
