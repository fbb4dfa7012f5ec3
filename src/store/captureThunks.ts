import type { AnalysisResult } from '../analysis/types';
import {
  getVideoUri,
  RECORDINGS_DIRECTORY,
  removeRecordingFiles,
  resolveDataPath,
  writePoseFrames,
} from '../storage/recordingFiles';
import { encodeRecord, getRecordKey, SINGLETON_ID } from '../storage/records';
import {
  MOTIONS_RECORD,
  PENDING_RECORDING_RECORD,
  RECORDING_RECORD,
  ROUND_RECORD,
  SUBSCRIPTION_RECORD,
} from '../storage/recordTypes';
import type { PendingRecording, Recording } from '../storage/schemas';
import { createRounds } from './createRounds';
import type { RootState } from './createStore';
import { createWriteThunk, type WriteThunk } from './createWriteThunk';
import {
  pendingRecordingRemoved,
  pendingRecordingSaved,
  recordingSaved,
  selectRounds,
} from './recordingsSlice';
import { subscriptionChanged } from './subscriptionSlice';

export function selectPendingRecording(
  state: RootState,
  recordingId: string,
): PendingRecording | undefined {
  return state.recordings.pendingRecordings.find(
    ({ id }) => id === recordingId,
  );
}

export function selectLatestPendingRecording(
  state: RootState,
): PendingRecording | undefined {
  return [...state.recordings.pendingRecordings]
    .sort((first, second) => (first.createdAt < second.createdAt ? -1 : 1))
    .at(-1);
}

/** Registers a video before the camera writes it, so that the next launch finds it after a crash. */
export function beginRecording(recordingId: string): WriteThunk {
  return createWriteThunk(
    'Recording did not start',
    async (dispatch, _getState, { storage, files }) => {
      const pending = {
        id: recordingId,
        createdAt: new Date().toISOString(),
        hasUsedAutoTrim: false,
      };
      await files.makeDirectory(resolveDataPath(files, RECORDINGS_DIRECTORY));
      await storage.setMany(
        encodeRecord(PENDING_RECORDING_RECORD, recordingId, pending),
      );
      dispatch(pendingRecordingSaved(pending));
    },
  );
}

/** Does nothing when the recording is no longer pending, so it never removes a saved video. */
export function discardRecording(recordingId: string): WriteThunk {
  return createWriteThunk(
    'The recording was not removed',
    async (dispatch, getState, { storage, files }) => {
      if (!selectPendingRecording(getState(), recordingId)) {
        return;
      }
      await storage.removeMany([
        getRecordKey(PENDING_RECORDING_RECORD, recordingId),
      ]);
      dispatch(pendingRecordingRemoved(recordingId));
      // The next launch removes any file that is left behind.
      await Promise.allSettled([removeRecordingFiles(files, recordingId)]);
    },
  );
}

/** Uses one free auto-trim, at most once for each recording. */
export function consumeAutoTrim(recordingId: string): WriteThunk {
  return createWriteThunk(
    'Your auto-trim count was not saved',
    async (dispatch, getState, { storage }) => {
      const { subscription } = getState();
      const pending = selectPendingRecording(getState(), recordingId);
      if (subscription.isPro || !pending || pending.hasUsedAutoTrim) {
        return;
      }
      const nextPending = { ...pending, hasUsedAutoTrim: true };
      const nextSubscription = {
        ...subscription,
        autoTrimsUsed: subscription.autoTrimsUsed + 1,
      };
      await storage.setMany({
        ...encodeRecord(PENDING_RECORDING_RECORD, recordingId, nextPending),
        ...encodeRecord(SUBSCRIPTION_RECORD, SINGLETON_ID, nextSubscription),
      });
      dispatch(pendingRecordingSaved(nextPending));
      dispatch(subscriptionChanged(nextSubscription));
    },
  );
}

export interface SaveRecordingRequest {
  recordingId: string;
  /** Its `rounds` are the rounds to keep. */
  result: AnalysisResult;
  autoTrimmed: boolean;
}

/** Stores the recording with its rounds in one transaction. */
export function saveRecording({
  recordingId,
  result,
  autoTrimmed,
}: SaveRecordingRequest): WriteThunk {
  return createWriteThunk(
    'The round was not saved',
    async (dispatch, getState, { storage, files }) => {
      const pending = selectPendingRecording(getState(), recordingId);
      if (!pending) {
        throw new Error(`No pending recording has the id "${recordingId}".`);
      }
      const recording: Recording = {
        ...result.video,
        id: recordingId,
        videoUri: getVideoUri(recordingId),
        createdAt: pending.createdAt,
        quality: result.quality,
        qualityReasons: result.qualityReasons,
        autoTrimmed,
      };
      const rounds = createRounds(
        recording,
        result.rounds,
        selectRounds(getState()),
      );
      const entries = encodeRecord(RECORDING_RECORD, recordingId, recording);
      rounds.forEach((round, index) =>
        Object.assign(
          entries,
          encodeRecord(ROUND_RECORD, round.id, round),
          encodeRecord(MOTIONS_RECORD, round.id, result.rounds[index].motions),
        ),
      );

      await writePoseFrames(files, recordingId, result.poseFrames);
      await storage.setMany(entries);
      dispatch(recordingSaved({ recording, rounds }));
      // The next launch drops a pending record whose recording is saved.
      await Promise.allSettled([
        storage.removeMany([
          getRecordKey(PENDING_RECORDING_RECORD, recordingId),
        ]),
      ]);
    },
  );
}
