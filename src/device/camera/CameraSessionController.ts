import {
  VisionCamera,
  type CameraDevice,
  type CameraOutput,
  type CameraOutputConfiguration,
  type CameraSession,
  type ListenerSubscription,
} from 'react-native-vision-camera';
import type {
  CameraErrorCode,
  CameraFacing,
} from '../../services/CameraService';
import { cacheResult } from '../cacheResult';

interface SessionRequest {
  facing: CameraFacing;
  previewOutput: CameraOutput;
  videoOutput: CameraOutput;
  frameOutput: CameraOutput;
  isRecording(): boolean;
  onReady(fps: number): void;
  onError(code: CameraErrorCode): void;
}

interface CaptureProfile {
  /** The camera runs at the supported rate nearest to this. */
  fps: number;
  hasLiveFrames: boolean;
}

/** Tried in order until the camera accepts one. Live frames matter more than the rate. */
const CAPTURE_PROFILES: CaptureProfile[] = [
  { fps: 240, hasLiveFrames: true },
  { fps: 120, hasLiveFrames: true },
  { fps: 60, hasLiveFrames: true },
  { fps: 30, hasLiveFrames: true },
  { fps: 240, hasLiveFrames: false },
  { fps: 30, hasLiveFrames: false },
];

/** The rate of a camera that reports no frame rate ranges. */
const DEFAULT_FPS = 30;

/** The `<Camera>` component cannot be used: it applies one mirror mode to every output. */
function getOutputs(
  request: SessionRequest,
  profile: CaptureProfile,
): CameraOutputConfiguration[] {
  const outputs: CameraOutputConfiguration[] = [
    { output: request.previewOutput, mirrorMode: 'auto' },
    { output: request.videoOutput, mirrorMode: 'off' },
  ];
  if (profile.hasLiveFrames) {
    outputs.push({ output: request.frameOutput, mirrorMode: 'off' });
  }
  return outputs;
}

/** Resolves to the frame rate that the camera selected. */
async function configureSession(
  session: CameraSession,
  device: CameraDevice,
  request: SessionRequest,
  profile: CaptureProfile,
): Promise<number> {
  let fps = DEFAULT_FPS;
  await session.configure([
    {
      input: device,
      outputs: getOutputs(request, profile),
      constraints: [
        { fps: profile.fps },
        { resolutionBias: request.videoOutput },
        // Stabilisation warps the picture, which would be measured as movement.
        { videoStabilizationMode: 'off' },
        { pixelFormat: 'yuv-420-8-bit-full' },
      ],
      onSessionConfigSelected: config => {
        fps = config.selectedFPS ?? DEFAULT_FPS;
      },
    },
  ]);
  return fps;
}

async function releaseSession(session: CameraSession): Promise<void> {
  await Promise.allSettled([session.stop(), session.configure([])]);
  session.dispose();
}

/**
 * Runs one camera session at a time, for the latest request. On Android,
 * releasing any session unbinds all of them, so views cannot each have their own.
 * A session is not kept after its request closes either: once Android destroys
 * the activity it never starts again, and this object outlives the activity.
 */
export class CameraSessionController {
  private readonly loadDevices = cacheResult(() =>
    VisionCamera.createDeviceFactory(),
  );
  private session: Promise<CameraSession> | null = null;
  private lastRelease: Promise<unknown> = Promise.resolve();
  private request: SessionRequest | null = null;
  private subscriptions: ListenerSubscription[] = [];

  /** Replaces any earlier request. Returns the function that releases the camera. */
  open(request: SessionRequest): () => void {
    this.removeSubscriptions();
    this.request = request;
    this.startProfile(request, 0);
    return () => this.close(request);
  }

  private close(request: SessionRequest): void {
    if (this.request !== request) {
      return;
    }
    this.request = null;
    this.removeSubscriptions();
    // Nobody is left to report a failure to.
    this.lastRelease = Promise.allSettled([this.session?.then(releaseSession)]);
    this.session = null;
  }

  private loadSession(): Promise<CameraSession> {
    this.session ??= this.lastRelease.then(() =>
      VisionCamera.createCameraSession(false),
    );
    return this.session;
  }

  private async startProfile(
    request: SessionRequest,
    profileIndex: number,
  ): Promise<void> {
    let hasFailed = false;
    const handleFailure = (): void => {
      if (hasFailed || this.request !== request) {
        return;
      }
      hasFailed = true;
      this.removeSubscriptions();
      if (
        profileIndex + 1 < CAPTURE_PROFILES.length &&
        !request.isRecording()
      ) {
        this.startProfile(request, profileIndex + 1);
      } else {
        request.onError('failed');
      }
    };
    await this.startSession(
      request,
      CAPTURE_PROFILES[profileIndex],
      handleFailure,
    ).catch(handleFailure);
  }

  private async startSession(
    request: SessionRequest,
    profile: CaptureProfile,
    onFailure: () => void,
  ): Promise<void> {
    const session = await this.loadSession();
    const device = (await this.loadDevices()).getDefaultCamera(request.facing);
    if (this.request !== request) {
      return;
    }
    if (!device) {
      request.onError('missing');
      return;
    }
    // A stopped session sends no events between `configure` and the subscriptions below.
    const [, fps] = await Promise.all([
      session.stop(),
      configureSession(session, device, request, profile),
    ]);
    if (this.request !== request) {
      return;
    }

    let isReady = false;
    const reportReady = (): void => {
      if (!isReady && this.subscriptions === subscriptions) {
        isReady = true;
        request.onReady(fps);
      }
    };
    // Subscribing after `configure` skips the previous configuration's error, which Android replays.
    const subscriptions = [
      session.addOnErrorListener(onFailure),
      session.addOnStartedListener(reportReady),
      session.addOnInterruptionStartedListener(reason => {
        isReady = false;
        if (reason !== 'video-device-not-available-in-background') {
          request.onError('busy');
        }
      }),
      session.addOnInterruptionEndedListener(() => {
        if (session.isRunning) {
          reportReady();
        }
      }),
    ];
    this.subscriptions = subscriptions;
    await session.start();
    // Android sends no start event when the camera has not closed since the last stop.
    if (session.isRunning) {
      reportReady();
    }
  }

  private removeSubscriptions(): void {
    this.subscriptions.forEach(subscription => subscription.remove());
    this.subscriptions = [];
  }
}
