import type { CameraVideoOutput, Recorder } from 'react-native-vision-camera';
import type {
  CameraRecorder,
  RecordingOptions,
} from '../../services/CameraService';
import type { VideoService } from '../../services/VideoService';

export class DeviceRecorder implements CameraRecorder {
  /** Also keeps the recorder from garbage collection, which ends a recording on Android. */
  private startedRecorder: Promise<Recorder> | null = null;
  private isStopping = false;
  private readonly deferredChanges: (() => void)[] = [];

  constructor(
    private readonly videoOutput: CameraVideoOutput,
    private readonly video: VideoService,
  ) {}

  get isRecording(): boolean {
    return this.startedRecorder !== null;
  }

  /** Defers `change` until the file is complete, because reconfiguring the camera can cut it short. */
  applyWhenIdle(change: () => void): void {
    if (this.isRecording) {
      this.deferredChanges.push(change);
    } else {
      change();
    }
  }

  async startRecording(options: RecordingOptions): Promise<void> {
    if (this.isRecording) {
      throw new Error(`Cannot record ${options.outputPath} during a recording`);
    }
    this.isStopping = false;
    this.startedRecorder = this.startRecorder(options);
    try {
      await this.startedRecorder;
    } catch (error) {
      this.clearRecording();
      throw error;
    }
  }

  async stopRecording(): Promise<void> {
    if (this.startedRecorder === null || this.isStopping) {
      return;
    }
    this.isStopping = true;
    // `startRecording` reports a failed start, and Android rejects a stop only
    // when the recording has just ended, which the callbacks report.
    await Promise.allSettled([
      this.startedRecorder.then(recorder => recorder.stopRecording()),
    ]);
  }

  private clearRecording(): void {
    this.startedRecorder = null;
    this.deferredChanges.splice(0).forEach(change => change());
  }

  private async startRecorder(options: RecordingOptions): Promise<Recorder> {
    const recorder = await this.videoOutput.createRecorder({
      filePath: options.outputPath,
      maxDuration: options.maxDurationMs / 1000,
      maxFileSize: options.maxFileSizeBytes,
    });
    await recorder.startRecording(
      () => {
        this.clearRecording();
        options.onFinished();
      },
      error => {
        this.clearRecording();
        // A call, the background and a full disk arrive as errors, but usually leave a complete file.
        this.video.getMetadata(options.outputPath).then(
          () => options.onFinished(),
          () => options.onError(error),
        );
      },
    );
    return recorder;
  }
}
