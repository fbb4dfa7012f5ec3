import type { ComponentType, Ref } from 'react';
import type { LiveFrame } from '../analysis/types';

export type CameraPermission = 'notDetermined' | 'granted' | 'denied';
export type CameraFacing = 'back' | 'front';

/** `missing`: no camera faces that way. `busy`: a call or another app has it. */
export type CameraErrorCode = 'missing' | 'busy' | 'failed';

export interface RecordingOptions {
  /** Absolute path of the MP4 file to write, in an existing directory. */
  outputPath: string;
  maxDurationMs: number;
  maxFileSizeBytes: number;
  /** The file is complete: after `stopRecording`, at a limit, or after an interruption. */
  onFinished(): void;
  /** Recording ended with an error. The file may be absent or partial. */
  onError(error: Error): void;
}

export interface CameraRecorder {
  /** Resolves once recording has begun. Exactly one of the two callbacks follows. */
  startRecording(options: RecordingOptions): Promise<void>;
  /** Does nothing when no recording is running. */
  stopRecording(): Promise<void>;
}

export interface CameraViewProps {
  ref: Ref<CameraRecorder>;
  facing: CameraFacing;
  isActive: boolean;
  /** Minimum interval between `onFrame` calls. Frames can be slower, or absent. */
  frameIntervalMs: number;
  onFrame(frame: LiveFrame): void;
  /** The session is running at `fps`, and recording can start. */
  onReady(fps: number): void;
  onError(code: CameraErrorCode): void;
}

export interface CameraService {
  getPermission(): CameraPermission;
  requestPermission(): Promise<CameraPermission>;
  /**
   * Fills its parent and shows the whole picture, centred and letterboxed. The
   * front camera's preview is mirrored; live frames and files never are.
   */
  CameraView: ComponentType<CameraViewProps>;
}
