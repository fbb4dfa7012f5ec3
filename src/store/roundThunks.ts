import type { DartMotion, PoseFrame } from '../analysis/types';
import {
  readPoseFrames,
  removeRecordingFiles,
  resolveDataPath,
} from '../storage/recordingFiles';
import { encodeRecord, getRecordKey, readRecord } from '../storage/records';
import {
  MOTIONS_RECORD,
  PENDING_RECORDING_RECORD,
  RECORDING_RECORD,
  ROUND_RECORD,
} from '../storage/recordTypes';
import { getSample } from '../storage/sample';
import type { Round } from '../storage/schemas';
import type { AppThunk } from './createStore';
import { createWriteThunk, type WriteThunk } from './createWriteThunk';
import { recordsDeleted, roundUpdated, selectRounds } from './recordingsSlice';
import { selectRecordingById } from './roundSelectors';

/** The large parts of a round, which are not kept in the Redux state. */
export interface RoundMedia {
  /** One for each dart. Null when the stored record is damaged. */
  motions: DartMotion[] | null;
  /** Absolute. Null when the player removed the video. The file can still be missing. */
  videoPath: string | null;
}

export function loadRoundMedia(round: Round): AppThunk<Promise<RoundMedia>> {
  return async (_dispatch, getState, { storage, files }) => {
    if (round.isSample) {
      return {
        motions: getSample().motions,
        videoPath: await files.getSampleVideoPath(),
      };
    }
    const recording = selectRecordingById(getState(), round.recordingId);
    return {
      motions: await readRecord(storage, MOTIONS_RECORD, round.id),
      videoPath: recording?.videoUri
        ? resolveDataPath(files, recording.videoUri)
        : null,
    };
  };
}

/** Returns the pose frames of the round's whole recording. */
export function loadPoseFrames(round: Round): AppThunk<Promise<PoseFrame[]>> {
  return async (_dispatch, _getState, { files }) =>
    round.isSample
      ? getSample().poseFrames
      : readPoseFrames(files, round.recordingId);
}

export function renameRound(roundId: string, name: string): WriteThunk {
  return createWriteThunk(
    'The round was not renamed',
    async (dispatch, getState, { storage }) => {
      const round = selectRounds(getState()).find(({ id }) => id === roundId);
      if (!round) {
        throw new Error(`No saved round has the id "${roundId}".`);
      }
      const renamedRound = { ...round, name };
      await storage.setMany(encodeRecord(ROUND_RECORD, roundId, renamedRound));
      dispatch(roundUpdated(renamedRound));
    },
  );
}

/** Deletes the matching rounds in one transaction, with every recording that they leave empty. */
function deleteRounds(isTarget: (round: Round) => boolean): WriteThunk {
  return createWriteThunk(
    'Nothing was deleted',
    async (dispatch, getState, { storage, files }) => {
      const rounds = selectRounds(getState());
      const deletedRounds = rounds.filter(isTarget);
      const roundIds = deletedRounds.map(round => round.id);
      const recordingIds = [
        ...new Set(deletedRounds.map(round => round.recordingId)),
      ].filter(id =>
        rounds.every(round => round.recordingId !== id || isTarget(round)),
      );

      await storage.removeMany([
        ...roundIds.map(id => getRecordKey(ROUND_RECORD, id)),
        ...roundIds.map(id => getRecordKey(MOTIONS_RECORD, id)),
        ...recordingIds.map(id => getRecordKey(RECORDING_RECORD, id)),
        ...recordingIds.map(id => getRecordKey(PENDING_RECORDING_RECORD, id)),
      ]);
      dispatch(recordsDeleted({ roundIds, recordingIds }));

      // The next launch removes any file that is left behind.
      await Promise.allSettled(
        recordingIds.map(id => removeRecordingFiles(files, id)),
      );
    },
  );
}

/** Deleting a recording's last round deletes the recording too. */
export function deleteRound(roundId: string): WriteThunk {
  return deleteRounds(round => round.id === roundId);
}

/** Deletes the recording with its rounds, video and pose file. */
export function deleteRecording(recordingId: string): WriteThunk {
  return deleteRounds(round => round.recordingId === recordingId);
}
