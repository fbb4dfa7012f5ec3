/**
 * Positions are upright video pixels with y increasing downward. Times are
 * fractional milliseconds from the video's first frame.
 */

export const HANDS = ['L', 'R'] as const;
export type Hand = (typeof HANDS)[number];

export interface Point {
  x: number;
  y: number;
}

/** The pose model's output order. */
export const KEYPOINT_NAMES = [
  'nose',
  'leftEye',
  'rightEye',
  'leftEar',
  'rightEar',
  'leftShoulder',
  'rightShoulder',
  'leftElbow',
  'rightElbow',
  'leftWrist',
  'rightWrist',
  'leftHip',
  'rightHip',
  'leftKnee',
  'rightKnee',
  'leftAnkle',
  'rightAnkle',
] as const;
export type KeypointName = (typeof KEYPOINT_NAMES)[number];

export interface Keypoint extends Point {
  name: KeypointName;
  /** Calibrated probability that the position is correct. */
  conf: number;
}

export interface PoseFrame {
  t: number;
  /** Only the keypoints that reach the confidence threshold. */
  keypoints: Keypoint[];
}

export const METRIC_NAMES = [
  'release',
  'rhythm',
  'elbowDrift',
  'elbowAngle',
  'headDrift',
] as const;
export type MetricName = (typeof METRIC_NAMES)[number];

/**
 * Centimetres for `release`, `elbowDrift` and `headDrift`, a coefficient of
 * variation for `rhythm`, and degrees for `elbowAngle`.
 */
export interface Metric {
  /** The mean of the darts. For `release` and `rhythm`, equal to `spread`. */
  value: number;
  /** How much the darts differ. Lower is more consistent. */
  spread: number;
}

/** A metric that could not be measured is null. */
export type RoundMetrics = Record<MetricName, Metric | null>;

export interface Dart {
  /** From 1 to 3. */
  index: number;
  startMs: number;
  releaseMs: number;
  releaseX: number;
  releaseY: number;
  /** Duration from `startMs` to `releaseMs`. */
  rhythmMs: number;
  /** Vertical elbow movement from start to release. Positive is downward. */
  elbowDriftPx: number | null;
  /** Interior angle at release. A straight arm is 180. */
  elbowAngleDeg: number | null;
  /** Distance that the nose moved from start to release. */
  headDriftPx: number | null;
}

/** The fitted positions of the throwing side's joints at time `t`. */
export interface MotionSample {
  t: number;
  wrist: Point;
  elbow: Point;
  shoulder: Point;
  nose: Point | null;
  hip: Point | null;
}

/**
 * One dart from the aim to the follow-through, in ascending time and dense
 * enough for linear interpolation. Its wrist positions are the hand path.
 */
export type DartMotion = MotionSample[];

/** The direction of the board in the picture: 1 is right, -1 is left. */
export type ThrowDirection = 1 | -1;

export interface RoundMeasurement {
  startMs: number;
  endMs: number;
  /** An integer from 0 to 100. */
  consistencyIndex: number;
  level: number;
  metrics: RoundMetrics;
  metersPerPixel: number;
  direction: ThrowDirection;
  darts: Dart[];
}

export interface MeasuredRound extends RoundMeasurement {
  /** One for each of `darts`. */
  motions: DartMotion[];
}

export const QUALITIES = ['good', 'usable', 'failed'] as const;
export type Quality = (typeof QUALITIES)[number];

export const QUALITY_REASONS = [
  'personOutOfFrame',
  'tooDark',
  'tooFewDarts',
  'occludedArm',
  'cameraMoved',
] as const;
export type QualityReason = (typeof QUALITY_REASONS)[number];

export interface TimeRange {
  startMs: number;
  endMs: number;
}

export interface AnalysisOptions {
  videoPath: string;
  hand: Hand;
  /** Null selects the default body height. */
  bodyHeightCm: number | null;
  /** Approximate release times from the live counter. */
  hintTimesMs?: number[];
  /** Limits the analysis to a window that the player marked. */
  range?: TimeRange;
  /** Analysis may stop once it has this many rounds, and returns no more. */
  maxRoundCount?: number;
  signal?: AbortSignal;
  /** Receives a non-decreasing fraction from 0 to 1. */
  onProgress?(fraction: number): void;
  /** Receives each round as soon as it is final. */
  onRound?(round: MeasuredRound): void;
}

export interface AnalysisResult {
  video: { width: number; height: number; durationMs: number; fps: number };
  quality: Quality;
  qualityReasons: QualityReason[];
  /** Every detected throw, including those outside a complete round. */
  throws: { releaseMs: number; isOccluded: boolean }[];
  rounds: MeasuredRound[];
  /** The number of visits skipped for having fewer than three measurable darts. */
  incompleteVisitCount: number;
  /** The hand that threw, or null when the video does not show it clearly. */
  detectedHand: Hand | null;
  poseFrames: PoseFrame[];
  stats: { inferenceCount: number; elapsedMs: number };
}

/** Interleaved 8-bit RGBA without row padding. */
export interface RgbaImage {
  data: Uint8Array;
  width: number;
  height: number;
}

/** The length of the longer side of `LiveFrame.image`, in pixels. */
export const LIVE_FRAME_LONG_SIDE = 640;

export interface LiveFrame {
  /** Capture time on a monotonic clock with an arbitrary origin. */
  timeMs: number;
  /** Mean luma from 0 to 255. */
  luma: number;
  /** The whole picture, upright and unmirrored. Null when the phone cannot resize frames. */
  image: RgbaImage | null;
}

export type BodyPart = 'head' | 'shoulder' | 'elbow' | 'wrist' | 'hip';

/** What the live camera shows. Positions are fractions of the picture's width and height. */
export interface LiveStatus {
  /** The detected parts of the throwing side. */
  joints: Partial<Record<BodyPart, Point>>;
  /** The picture's width divided by its height, or null before the first image. */
  aspectRatio: number | null;
  isLowLight: boolean;
  /** The interval at which the tracker needs frames. It is longer while nobody is in frame. */
  frameIntervalMs: number;
}

export interface LiveTrackerOptions {
  hand: Hand;
  onStatus(status: LiveStatus): void;
  /** Receives each confirmed throw's release, on the clock of `LiveFrame.timeMs`. */
  onThrow(releaseTimeMs: number): void;
  /** Receives each failed inference. Tracking continues with the next frame. */
  onError?(error: unknown): void;
}

export interface LiveTracker {
  /** Returns at once. Frames that arrive during an inference may be skipped. */
  pushFrame(frame: LiveFrame): void;
  /** Throws are only detected while counting is enabled. */
  setCounting(isEnabled: boolean): void;
  dispose(): void;
}
