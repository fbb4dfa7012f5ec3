import { interpolateMotion } from '../analysis/motion';
import type {
  Dart,
  DartMotion,
  MotionSample,
  Point,
  ThrowDirection,
  TimeRange,
} from '../analysis/types';

/** These limits also bound the number of frames that are cached on disk. */
const MAX_LEAD_IN_MS = 1500;
const MAX_FOLLOW_THROUGH_MS = 500;

/**
 * One dart, without the waiting around it. An offset is a time in milliseconds
 * from the release, so equal offsets synchronise any two clips.
 */
export interface Clip {
  dart: Dart;
  motion: DartMotion;
  /** The offsets that play. */
  range: TimeRange;
  /** The offset at which the backswing ends and the forward stroke starts. */
  strokeOffsetMs: number;
}

export function createClip(
  dart: Dart,
  motion: DartMotion,
  direction: ThrowDirection,
): Clip {
  const rearmostSample = motion
    .filter(({ t }) => t >= dart.startMs && t <= dart.releaseMs)
    .reduce(
      (rearmost, sample) =>
        sample.wrist.x * direction < rearmost.wrist.x * direction
          ? sample
          : rearmost,
      interpolateMotion(motion, dart.startMs),
    );
  return {
    dart,
    motion,
    range: {
      startMs: Math.max(motion[0].t - dart.releaseMs, -MAX_LEAD_IN_MS),
      endMs: Math.min(
        motion[motion.length - 1].t - dart.releaseMs,
        MAX_FOLLOW_THROUGH_MS,
      ),
    },
    strokeOffsetMs: rearmostSample.t - dart.releaseMs,
  };
}

export function getPose(
  { dart, motion }: Clip,
  offsetMs: number,
): MotionSample {
  return interpolateMotion(motion, dart.releaseMs + offsetMs);
}

/** Returns the wrist's positions between two offsets, or none when the span is empty. */
export function getHandPath(
  clip: Clip,
  fromOffsetMs: number,
  toOffsetMs: number,
): Point[] {
  if (toOffsetMs <= fromOffsetMs) {
    return [];
  }
  const first = getPose(clip, fromOffsetMs);
  const last = getPose(clip, toOffsetMs);
  const between = clip.motion.filter(({ t }) => t > first.t && t < last.t);
  return [first, ...between, last].map(sample => sample.wrist);
}

/** Returns the offsets that every one of `clips` covers. */
export function getCommonRange(clips: Clip[]): TimeRange {
  return {
    startMs: Math.max(...clips.map(clip => clip.range.startMs)),
    endMs: Math.min(...clips.map(clip => clip.range.endMs)),
  };
}
