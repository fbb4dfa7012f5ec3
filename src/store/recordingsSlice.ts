import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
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

/**
 * Passes the plain state to `getChanges` and freezes only the top of the
 * result. Otherwise Immer creates a proxy for each of thousands of rounds.
 */
function updateState(
  draft: RecordingsState,
  getChanges: (state: RecordingsState) => Partial<RecordingsState>,
): RecordingsState {
  const state = current(draft);
  return Object.freeze({ ...state, ...getChanges(state) });
}

export const recordingsSlice = createSlice({
  name: 'recordings',
  initialState: (): RecordingsState => ({
    recordings: [],
    rounds: [],
    pendingRecordings: [],
  }),
  reducers: {
    pendingRecordingSaved: (
      draft,
      { payload }: PayloadAction<PendingRecording>,
    ) =>
      updateState(draft, state => ({
        pendingRecordings: [
          ...excludeIds(state.pendingRecordings, [payload.id]),
          payload,
        ],
      })),
    pendingRecordingRemoved: (draft, { payload }: PayloadAction<string>) =>
      updateState(draft, state => ({
        pendingRecordings: excludeIds(state.pendingRecordings, [payload]),
      })),
    recordingSaved: (
      draft,
      { payload }: PayloadAction<{ recording: Recording; rounds: Round[] }>,
    ) =>
      updateState(draft, state => ({
        recordings: [...state.recordings, payload.recording],
        rounds: [...state.rounds, ...payload.rounds].sort(compareByCreation),
        pendingRecordings: excludeIds(state.pendingRecordings, [
          payload.recording.id,
        ]),
      })),
    recordingsUpdated: (draft, { payload }: PayloadAction<Recording[]>) =>
      updateState(draft, state => ({
        recordings: replaceById(state.recordings, payload),
      })),
    roundUpdated: (draft, { payload }: PayloadAction<Round>) =>
      updateState(draft, state => ({
        rounds: replaceById(state.rounds, [payload]),
      })),
    recordsDeleted: (
      draft,
      {
        payload,
      }: PayloadAction<{ roundIds: string[]; recordingIds: string[] }>,
    ) =>
      updateState(draft, state => ({
        rounds: excludeIds(state.rounds, payload.roundIds),
        recordings: excludeIds(state.recordings, payload.recordingIds),
      })),
  },
  extraReducers: builder => {
    builder.addCase(stateLoaded, (draft, { payload }) =>
      updateState(draft, () => ({
        recordings: payload.recordings,
        rounds: [...payload.rounds].sort(compareByCreation),
        pendingRecordings: payload.pendingRecordings,
      })),
    );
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
