import { createSlice } from '@reduxjs/toolkit';
import type { Badge, Program } from '../storage/coachingRecords';
import { stateLoaded } from './actions';

interface CoachingState {
  program: Program | null;
  badges: Badge[];
}

export const coachingSlice = createSlice({
  name: 'coaching',
  initialState: (): CoachingState => ({ program: null, badges: [] }),
  reducers: {},
  extraReducers: builder => {
    builder.addCase(stateLoaded, (_state, { payload }) => ({
      program: payload.program,
      badges: payload.badges,
    }));
  },
});
