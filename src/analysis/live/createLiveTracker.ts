import type {
  InferenceService,
  ModelName,
} from '../../services/InferenceService';
import type { Rect } from '../../services/VideoService';
import { cropImage } from '../frames/image';
import { estimatePose } from '../pose/estimatePose';
import { TaskQueue } from '../TaskQueue';
import { LIVE_FRAME_INTERVALS_MS } from '../thresholds';
import type {
  LiveFrame,
  LiveTracker,
  LiveTrackerOptions,
  PoseFrame,
} from '../types';
import { DartCounter, type TimedImage } from './DartCounter';
import { JointMemory } from './JointMemory';
import { LowLightDetector } from './LowLightDetector';
import { PlayerFollower } from './PlayerFollower';

class PoseTracker implements LiveTracker {
  private readonly inferenceQueue = new TaskQueue();
  private readonly lowLightDetector = new LowLightDetector();
  private readonly follower = new PlayerFollower();
  private readonly jointMemory: JointMemory;
  private counter: DartCounter | null = null;
  private aspectRatio: number | null = null;
  private nextFrame: TimedImage | null = null;
  private isTracking = false;
  private isDisposed = false;

  constructor(
    private readonly inference: InferenceService,
    private readonly options: LiveTrackerOptions,
  ) {
    this.jointMemory = new JointMemory(options.hand);
  }

  pushFrame({ timeMs, luma, image }: LiveFrame): void {
    if (this.isDisposed) {
      return;
    }
    const wasLowLight = this.lowLightDetector.isLowLight;
    this.lowLightDetector.pushLuma(timeMs, luma);
    if (image) {
      this.aspectRatio = image.width / image.height;
      this.counter?.pushImage({ timeMs, image });
    }
    if (!image || wasLowLight !== this.lowLightDetector.isLowLight) {
      this.reportStatus(timeMs);
    }
    this.nextFrame = image && { timeMs, image };
    if (!this.isTracking) {
      this.trackFrames();
    }
  }

  setCounting(isEnabled: boolean): void {
    if (!isEnabled) {
      this.counter?.dispose();
      this.counter = null;
      return;
    }
    this.counter ??= new DartCounter({
      estimateAccuratePose: (frame, crop) =>
        this.runModel('movenet_thunder', frame, crop),
      onThrow: releaseTimeMs => this.options.onThrow(releaseTimeMs),
      onError: error => this.options.onError?.(error),
    });
  }

  dispose(): void {
    this.isDisposed = true;
    this.setCounting(false);
  }

  /** Analyses the newest frame until none is waiting. */
  private async trackFrames(): Promise<void> {
    this.isTracking = true;
    while (this.nextFrame && !this.isDisposed) {
      const frame = this.nextFrame;
      this.nextFrame = null;
      await this.trackPlayer(frame);
    }
    this.isTracking = false;
  }

  private async trackPlayer(frame: TimedImage): Promise<void> {
    try {
      const pose = await this.runModel(
        'movenet_lightning',
        frame,
        this.follower.getCrop(frame.image),
      );
      const stance = this.follower.pushFrame(pose, frame.image);
      if (stance) {
        this.jointMemory.pushFrame(pose, frame.image, stance.armLength);
        this.counter?.pushPose(pose);
      }
    } catch (error) {
      this.options.onError?.(error);
    }
    this.reportStatus(frame.timeMs);
  }

  private runModel(
    modelName: ModelName,
    { timeMs, image }: TimedImage,
    crop: Rect,
  ): Promise<PoseFrame> {
    return this.inferenceQueue.runTask(async () => {
      const input = cropImage({ ...image, channelCount: 4 }, crop);
      return {
        t: timeMs,
        keypoints: await estimatePose(this.inference, modelName, input, crop),
      };
    });
  }

  private reportStatus(timeMs: number): void {
    if (this.isDisposed) {
      return;
    }
    const activity = this.counter ? 'counting' : 'framing';
    this.options.onStatus({
      joints: this.jointMemory.getJoints(timeMs),
      aspectRatio: this.aspectRatio,
      isLowLight: this.lowLightDetector.isLowLight,
      frameIntervalMs:
        LIVE_FRAME_INTERVALS_MS[this.follower.hasPlayer ? activity : 'empty'],
    });
  }
}

/**
 * Follows the player in live frames with MoveNet Lightning, and counts the
 * throws that Thunder confirms. While counting, it keeps recent images, so the
 * caller must not reuse their buffers.
 */
export function createLiveTracker(
  inference: InferenceService,
  options: LiveTrackerOptions,
): LiveTracker {
  return new PoseTracker(inference, options);
}
