import { removePaths, removeTemporaryFiles } from '../storage/fileCleanup';
import { EMPTY_STATE } from '../storage/loadState';
import {
  getVideoPath,
  listRecordingFiles,
  RECORDINGS_DIRECTORY,
  resolveDataPath,
} from '../storage/recordingFiles';
import { encodeRecord, getRecordKey, SINGLETON_ID } from '../storage/records';
import { RECORDING_RECORD, SUBSCRIPTION_RECORD } from '../storage/recordTypes';
import { SCHEMA_VERSION_KEY } from '../storage/schemaVersion';
import { stateLoaded } from './actions';
import type { AppThunk } from './createStore';
import { createWriteThunk, type WriteThunk } from './createWriteThunk';
import { noticeShown } from './noticeSlice';
import { recordingsUpdated } from './recordingsSlice';

/** Small, so that a nearly full disk has room for the first transaction, which then frees space. */
const VIDEO_BATCH_SIZE = 50;

const KEYS_KEPT_ON_DELETE = [
  SCHEMA_VERSION_KEY,
  getRecordKey(SUBSCRIPTION_RECORD, SINGLETON_ID),
];

const FILES_LEFT_NOTICE = {
  title: 'Some files are still on your phone',
  message: 'They will be removed the next time you open Throwprint.',
};

export interface StoredVideo {
  recordingId: string;
  createdAt: string;
  sizeBytes: number;
}

export interface StorageUsage {
  /** Every video and pose file. */
  usedBytes: number;
  freeBytes: number;
  /** The videos of saved recordings. */
  videos: StoredVideo[];
}

export function measureStorageUsage(): AppThunk<Promise<StorageUsage>> {
  return async (_dispatch, getState, { files }) => {
    const recordingFiles = await listRecordingFiles(files);
    const creationTimes = new Map(
      getState().recordings.recordings.map(({ id, createdAt }) => [
        id,
        createdAt,
      ]),
    );
    return {
      usedBytes: sumFileSizes(recordingFiles),
      freeBytes: await files.getFreeBytes(),
      videos: recordingFiles.flatMap(({ recordingId, isVideo, sizeBytes }) => {
        const createdAt = creationTimes.get(recordingId);
        return isVideo && createdAt
          ? [{ recordingId, createdAt, sizeBytes }]
          : [];
      }),
    };
  };
}

export function sumFileSizes(entries: { sizeBytes: number }[]): number {
  return entries.reduce((total, { sizeBytes }) => total + sizeBytes, 0);
}

/** Removes the videos of the given recordings, and keeps their rounds, motions and pose files. */
export function removeVideos(recordingIds: string[]): WriteThunk {
  return createWriteThunk(
    'Some videos were not removed',
    async (dispatch, getState, { storage, files }) => {
      const targetIds = new Set(recordingIds);
      const recordings = getState()
        .recordings.recordings.filter(({ id }) => targetIds.has(id))
        .map(recording => ({ ...recording, videoUri: null }));

      for (
        let start = 0;
        start < recordings.length;
        start += VIDEO_BATCH_SIZE
      ) {
        const batch = recordings.slice(start, start + VIDEO_BATCH_SIZE);
        const entries = batch.map(recording =>
          encodeRecord(RECORDING_RECORD, recording.id, recording),
        );
        await storage.setMany(Object.assign({}, ...entries));
        dispatch(recordingsUpdated(batch));
        await removePaths(
          files,
          batch.map(({ id }) => getVideoPath(files, id)),
        ).catch(() => dispatch(noticeShown(FILES_LEFT_NOTICE)));
      }
    },
  );
}

/** Deletes every record in one transaction, and then the files. The entitlement and the auto-trim count stay. */
export function deleteAllData(): WriteThunk {
  return createWriteThunk(
    'Your data was not deleted',
    async (dispatch, getState, { storage, files }) => {
      const keys = await storage.getAllKeys();
      await storage.removeMany(
        keys.filter(key => !KEYS_KEPT_ON_DELETE.includes(key)),
      );
      const { subscription } = getState();
      dispatch(stateLoaded({ ...EMPTY_STATE, subscription }));

      const results = await Promise.allSettled([
        files.remove(resolveDataPath(files, RECORDINGS_DIRECTORY)),
        removeTemporaryFiles(files),
      ]);
      if (results.some(({ status }) => status === 'rejected')) {
        dispatch(noticeShown(FILES_LEFT_NOTICE));
      }
    },
  );
}
