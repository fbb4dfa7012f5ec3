import { formatCount } from '../coaching/metricFormat';
import { removePaths, removeTemporaryFiles } from '../storage/fileCleanup';
import { loadState, type StoredState } from '../storage/loadState';
import { getVideoPath, listRecordingFiles } from '../storage/recordingFiles';
import {
  getRecordKey,
  listRecordIds,
  type DamagedEntries,
} from '../storage/records';
import {
  PENDING_RECORDING_RECORD,
  RECORDING_RECORD,
} from '../storage/recordTypes';
import type { PendingRecording } from '../storage/schemas';
import { stateLoaded } from './actions';
import type { AppThunk, ThunkContext } from './createStore';
import { noticeShown } from './noticeSlice';

/** Maintenance never fails a launch, because the next launch repeats it. */
function logMaintenanceFailure(error: unknown): void {
  console.warn('Launch maintenance failed', error);
}

/** Returns the pending recordings that can still be processed, and removes the records of the rest. */
async function prunePendingRecordings(
  { storage, files }: ThunkContext,
  { pendingRecordings, recordings }: StoredState,
): Promise<PendingRecording[]> {
  const remaining: PendingRecording[] = [];
  for (const pending of pendingRecordings) {
    const isSaved = recordings.some(({ id }) => id === pending.id);
    // A failed check must not discard a video that may exist.
    const hasVideo = await files
      .exists(getVideoPath(files, pending.id))
      .catch(() => true);
    if (hasVideo && !isSaved) {
      remaining.push(pending);
    } else {
      await storage
        .removeMany([getRecordKey(PENDING_RECORDING_RECORD, pending.id)])
        .catch(logMaintenanceFailure);
    }
  }
  return remaining;
}

/** Loads the stored data. Rejects only when it cannot be read, or has a newer schema version. */
export function launchApp(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, context) => {
    const { storage, files } = context;
    const damagedEntries: DamagedEntries = new Map();
    // The cache is emptied before the first screen, which could otherwise start to use it.
    const [state] = await Promise.all([
      loadState(storage, damagedEntries),
      removeTemporaryFiles(files).catch(logMaintenanceFailure),
    ]);
    await storage
      .quarantineRecords(damagedEntries)
      .catch(logMaintenanceFailure);
    const pendingRecordings = await prunePendingRecordings(context, state);
    dispatch(stateLoaded({ ...state, pendingRecordings }));

    if (damagedEntries.size > 0) {
      dispatch(
        noticeShown({
          title: `${formatCount(damagedEntries.size, 'saved item')} could not be read`,
          message: 'Nothing was deleted, and everything else has opened.',
        }),
      );
    }
  };
}

function listOrphanPaths(): AppThunk<Promise<string[]>> {
  return async (_dispatch, getState, { storage, files }) => {
    // A record is stored before its files. Reading the keys after the listing
    // therefore protects a recording that starts in the meantime.
    const recordingFiles = await listRecordingFiles(files);
    const keys = await storage.getAllKeys();
    const { recordings, rounds } = getState().recordings;
    const knownIds = new Set([
      ...listRecordIds(RECORDING_RECORD, keys),
      ...listRecordIds(PENDING_RECORDING_RECORD, keys),
      ...rounds.map(round => round.recordingId),
    ]);
    const removedVideoIds = new Set(
      recordings
        .filter(({ videoUri }) => videoUri === null)
        .map(({ id }) => id),
    );
    return recordingFiles
      .filter(
        ({ recordingId, isVideo }) =>
          !knownIds.has(recordingId) ||
          (isVideo && removedVideoIds.has(recordingId)),
      )
      .map(({ path }) => path);
  };
}

/** Removes the files that an interrupted deletion left behind. It can run while the app is in use. */
export function removeOrphanFiles(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { files }) =>
    dispatch(listOrphanPaths())
      .then(paths => removePaths(files, paths))
      .catch(logMaintenanceFailure);
}
