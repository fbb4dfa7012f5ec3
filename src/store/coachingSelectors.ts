import { createSelector } from '@reduxjs/toolkit';
import { groupPracticeDays } from '../coaching/practiceDays';
import { createProgram } from '../coaching/program';
import type { RootState } from './createStore';
import { selectPreferences } from './profileSlice';
import { selectRounds } from './recordingsSlice';

/** A program that has not started counts every round towards its starting level. */
const NOT_STARTED_AT = '9999-12-31T00:00:00.000Z';

export const selectPracticeDays = createSelector(
  selectRounds,
  groupPracticeDays,
);

/** Returns the stored program or, until there is one, a draft for the player's focus. */
export const selectProgram = createSelector(
  (state: RootState) => state.coaching.program,
  (state: RootState) => selectPreferences(state).focus,
  selectRounds,
  (program, focus, rounds) =>
    program ?? createProgram(focus, rounds, NOT_STARTED_AT),
);
