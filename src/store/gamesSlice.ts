import { createSlice } from '@reduxjs/toolkit';
import type { StoredGame } from '../storage/gameRecords';
import { stateLoaded } from './actions';

export const gamesSlice = createSlice({
  name: 'games',
  initialState: (): StoredGame[] => [],
  reducers: {},
  extraReducers: builder => {
    builder.addCase(stateLoaded, (_state, action) => action.payload.games);
  },
});
