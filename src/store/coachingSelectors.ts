import { createSelector } from '@reduxjs/toolkit';
import { groupPracticeDays } from '../coaching/practiceDays';
import { selectRounds } from './recordingsSlice';

export const selectPracticeDays = createSelector(
  selectRounds,
  groupPracticeDays,
);
