import { nanoid } from '@reduxjs/toolkit';
import { useCallback, useRef, useState, type RefObject } from 'react';
import { MAX_RECORDING_DURATION_MS } from '../../analysis/thresholds';
import { RESERVED_BYTES } from '../../capture/diskSpace';
import type { CameraRecorder } from '../../services/CameraService';
import { getVideoPath } from '../../storage/recordingFiles';
import { beginRecording, discardRecording } from '../../store/captureThunks';
import { noticeShown } from '../../store/noticeSlice';
import { useServices } from '../useServices';
import { useAppDispatch } from '../useStore';

export type RecorderState =
  | { phase: 'idle' | 'starting' }
  | { phase: 'recording' | 'finished'; recordingId: string };

interface Recorder {
  cameraRef: RefObject<CameraRecorder | null>;
  state: RecorderState;
  startRecording(freeBytes: number): Promise<void>;
  stopRecording(): void;
}

/** Records one video to a pending recording. */
export function useRecorder(): Recorder {
  const dispatch = useAppDispatch();
  const { files } = useServices();
  const cameraRef = useRef<CameraRecorder>(null);
  const [state, setState] = useState<RecorderState>({ phase: 'idle' });
  // Two taps can arrive before `state` updates.
  const hasStarted = useRef(false);

  function resetRecorder(): void {
    hasStarted.current = false;
    setState({ phase: 'idle' });
  }

  async function startCamera(
    recordingId: string,
    freeBytes: number,
  ): Promise<void> {
    if (!cameraRef.current) {
      throw new Error('The camera view is not mounted.');
    }
    // After an error the file may still hold the darts, so Review examines it either way.
    const finishRecording = (): void =>
      setState({ phase: 'finished', recordingId });
    await cameraRef.current.startRecording({
      outputPath: getVideoPath(files, recordingId),
      maxDurationMs: MAX_RECORDING_DURATION_MS,
      maxFileSizeBytes: freeBytes - RESERVED_BYTES,
      onFinished: finishRecording,
      onError: finishRecording,
    });
    setState(current =>
      current.phase === 'starting'
        ? { phase: 'recording', recordingId }
        : current,
    );
  }

  async function startRecording(freeBytes: number): Promise<void> {
    if (hasStarted.current) {
      return;
    }
    hasStarted.current = true;
    const recordingId = nanoid();
    setState({ phase: 'starting' });
    if (!(await dispatch(beginRecording(recordingId)))) {
      resetRecorder();
      return;
    }
    try {
      await startCamera(recordingId, freeBytes);
    } catch (error) {
      console.warn('Recording did not start', error);
      dispatch(
        noticeShown({
          title: 'Recording did not start',
          message: 'Close any other app that uses the camera, then try again.',
        }),
      );
      await dispatch(discardRecording(recordingId));
      resetRecorder();
    }
  }

  const stopRecording = useCallback(() => {
    // The outcome arrives through the recording's callbacks.
    cameraRef.current?.stopRecording().catch(console.warn);
  }, []);

  return { cameraRef, state, startRecording, stopRecording };
}
