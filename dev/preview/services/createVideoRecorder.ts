import type { RefObject } from 'react';
import type {
  CameraRecorder,
  RecordingOptions,
} from '../../../src/services/CameraService';
import type { CameraScene } from '../server/cameraScenes';
import { callDevice } from './deviceClient';

/** Records by playing the scene once from its start, and then copying the part that played. */
export function createVideoRecorder(
  videoRef: RefObject<HTMLVideoElement | null>,
  scene: CameraScene,
): CameraRecorder {
  let recording: {
    video: HTMLVideoElement;
    options: RecordingOptions;
    limitTimer: number;
  } | null = null;

  async function stopRecording(): Promise<void> {
    if (!recording) {
      return;
    }
    const { video, options, limitTimer } = recording;
    recording = null;
    clearTimeout(limitTimer);
    video.loop = true;
    await callDevice('recordCameraScene', [
      scene,
      video.currentTime * 1000,
      options.outputPath,
    ]).then(options.onFinished, options.onError);
  }

  async function startRecording(options: RecordingOptions): Promise<void> {
    const video = videoRef.current;
    if (!video) {
      throw new Error('startRecording requires a mounted CameraView.');
    }
    video.loop = false;
    video.currentTime = 0;
    await video.play();
    const limitTimer = window.setTimeout(stopRecording, options.maxDurationMs);
    recording = { video, options, limitTimer };
  }

  return { startRecording, stopRecording };
}
