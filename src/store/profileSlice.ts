import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';
import { encodeRecord, SINGLETON_ID } from '../storage/records';
import { PROFILE_RECORD } from '../storage/recordTypes';
import type { Profile } from '../storage/schemas';
import { stateLoaded } from './actions';
import type { RootState } from './createStore';
import { createWriteThunk, type WriteThunk } from './createWriteThunk';

export type Preferences = Omit<Profile, 'id' | 'createdAt'>;

export const DEFAULT_PREFERENCES: Preferences = {
  hand: 'R',
  focus: 'none',
  weeklyGoal: 7,
  units: 'metric',
  bodyHeightCm: null,
  cameraFacing: 'back',
  hasWeeklyGoalReminder: false,
  hasMonthlySummaryReminder: false,
};

/** The profile is null until onboarding is complete. */
export const profileSlice = createSlice({
  name: 'profile',
  initialState: (): Profile | null => null,
  reducers: {
    profileSaved: (_state, action: PayloadAction<Profile>) => action.payload,
  },
  extraReducers: builder => {
    builder.addCase(stateLoaded, (_state, action) => action.payload.profile);
  },
});

export function selectPreferences(state: RootState): Preferences {
  return state.profile ?? DEFAULT_PREFERENCES;
}

/** Applies `changes`, and creates the profile when there is none. */
export function savePreferences(changes: Partial<Preferences>): WriteThunk {
  return createWriteThunk(
    'Your settings were not saved',
    async (dispatch, getState, { storage }) => {
      const currentProfile = getState().profile ?? {
        ...DEFAULT_PREFERENCES,
        id: nanoid(),
        createdAt: new Date().toISOString(),
      };
      const profile = { ...currentProfile, ...changes };
      await storage.setMany(
        encodeRecord(PROFILE_RECORD, SINGLETON_ID, profile),
      );
      dispatch(profileSlice.actions.profileSaved(profile));
    },
  );
}
