import { findWeakestMetric } from '../coaching/weakestPoint';
import { exportData } from '../replay/export/exportData';
import type { ExportTask } from '../replay/export/exportFile';
import type { Footage } from '../replay/footage';
import type { Round } from '../storage/schemas';
import type { AppThunk } from './createStore';
import { selectRounds } from './recordingsSlice';
import { selectRecordingById } from './roundSelectors';
import { loadPoseFrames } from './roundThunks';

/** Writes the round's data package, and returns its path. */
export function exportRoundData(
  round: Round,
  footage: Footage,
  task: ExportTask,
): AppThunk<Promise<string>> {
  return async (dispatch, getState, { files }) => {
    const recording = selectRecordingById(getState(), round.recordingId);
    if (!recording) {
      throw new Error(`No recording has the id "${round.recordingId}".`);
    }
    const data = {
      round,
      recording,
      weakest: findWeakestMetric(round, selectRounds(getState())),
      motions: footage.clips.map(clip => clip.motion),
      poseFrames: await dispatch(loadPoseFrames(round)),
    };
    return exportData(files, data, task);
  };
}
