import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PendingRecording, Recording, Round } from '../storage/schemas';
import { stateLoaded } from './actions';
import type { RootState } from './createStore';

interface RecordingsState {
  recordings: Recording[];
  /** Oldest first. The sample round is never among them. */
  rounds: Round[];
  pendingRecordings: PendingRecording[];
}

function compareByCreation(first: Round, second: Round): number {
  if (first.createdAt === second.createdAt) {
    return first.startMs - second.startMs;
  }
  return first.createdAt < second.createdAt ? -1 : 1;
}

function excludeIds<Item extends { id: string }>(
  items: Item[],
  ids: string[],
): Item[] {
  return items.filter(item => !ids.includes(item.id));
}

function replaceById<Item extends { id: string }>(
  items: Item[],
  replacements: Item[],
): Item[] {
  const replacementsById = new Map(replacements.map(item => [item.id, item]));
  return items.map(item => replacementsById.get(item.id) ?? item);
}

export const recordingsSlice = createSlice({
  name: 'recordings',
  initialState: (): RecordingsState => ({
    recordings: [],
    rounds: [],
    pendingRecordings: [],
  }),
  reducers: {
    pendingRecordingSaved(state, { payload }: PayloadAction<PendingRecording>) {
      state.pendingRecordings = [
        ...excludeIds(state.pendingRecordings, [payload.id]),
        payload,
      ];
    },
    pendingRecordingRemoved(state, { payload }: PayloadAction<string>) {
      state.pendingRecordings = excludeIds(state.pendingRecordings, [payload]);
    },
    recordingSaved(
      state,
      { payload }: PayloadAction<{ recording: Recording; rounds: Round[] }>,
    ) {
      state.recordings.push(payload.recording);
      state.rounds = [...state.rounds, ...payload.rounds].sort(
        compareByCreation,
      );
      state.pendingRecordings = excludeIds(state.pendingRecordings, [
        payload.recording.id,
      ]);
    },
    recordingsUpdated(state, { payload }: PayloadAction<Recording[]>) {
      state.recordings = replaceById(state.recordings, payload);
    },
    roundUpdated(state, { payload }: PayloadAction<Round>) {
      state.rounds = replaceById(state.rounds, [payload]);
    },
    recordsDeleted(
      state,
      {
        payload,
      }: PayloadAction<{ roundIds: string[]; recordingIds: string[] }>,
    ) {
      state.rounds = excludeIds(state.rounds, payload.roundIds);
      state.recordings = excludeIds(state.recordings, payload.recordingIds);
    },
  },
  extraReducers: builder => {
    builder.addCase(stateLoaded, (_state, { payload }) => ({
      recordings: payload.recordings,
      rounds: [...payload.rounds].sort(compareByCreation),
      pendingRecordings: payload.pendingRecordings,
    }));
  },
});

export const {
  pendingRecordingSaved,
  pendingRecordingRemoved,
  recordingSaved,
  recordingsUpdated,
  roundUpdated,
  recordsDeleted,
} = recordingsSlice.actions;

/** Returns the player's rounds, oldest first, without the sample round. */
export function selectRounds(state: RootState): Round[] {
  return state.recordings.rounds;
}
