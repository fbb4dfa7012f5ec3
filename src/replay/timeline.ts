import { computeDistance } from '../analysis/geometry';
import { computeMean, interpolate } from '../analysis/statistics';
import type { TimeRange } from '../analysis/types';
import { getCommonRange, getPose, type Clip } from './clip';
import type { Footage } from './footage';

export const PLAYBACK_SPEEDS = [1, 0.5, 0.25] as const;
export type PlaybackSpeed = (typeof PLAYBACK_SPEEDS)[number];

/** A zero-based dart index, or the three darts together. */
export type DartSelection = number | 'all';

export type Phase =
  'aim' | 'backswing' | 'stroke' | 'release' | 'followThrough';

/** What plays for one selection. All times are offsets from the release. */
export interface Timeline extends TimeRange {
  clips: Clip[];
  backswingOffsetMs: number;
  strokeOffsetMs: number;
  /** Half a frame interval: a frame this close to the release is the release frame. */
  releaseToleranceMs: number;
}

export function createTimeline(
  footages: Footage[],
  selection: DartSelection,
): Timeline {
  const clips = footages.flatMap(footage =>
    selection === 'all' ? footage.clips : [footage.clips[selection]],
  );
  return {
    ...getCommonRange(clips),
    clips,
    backswingOffsetMs: -computeMean(clips.map(clip => clip.dart.rhythmMs)),
    strokeOffsetMs: computeMean(clips.map(clip => clip.strokeOffsetMs)),
    releaseToleranceMs: 500 / Math.max(...footages.map(({ fps }) => fps)),
  };
}

export function getPhase(timeline: Timeline, offsetMs: number): Phase {
  if (Math.abs(offsetMs) <= timeline.releaseToleranceMs) {
    return 'release';
  }
  if (offsetMs > 0) {
    return 'followThrough';
  }
  if (offsetMs >= timeline.strokeOffsetMs) {
    return 'stroke';
  }
  return offsetMs >= timeline.backswingOffsetMs ? 'backswing' : 'aim';
}

/** Returns 0 at the start of the timeline and 1 at its end. */
export function getFraction(
  { startMs, endMs }: TimeRange,
  offsetMs: number,
): number {
  return (offsetMs - startMs) / (endMs - startMs);
}

export function getOffsetMs(
  { startMs, endMs }: TimeRange,
  fraction: number,
): number {
  return interpolate(startMs, endMs, fraction);
}

/** Returns the mean wrist speed in each of `binCount` equal spans, as a fraction of the highest. */
export function computeWristSpeeds(
  timeline: Timeline,
  binCount: number,
): number[] {
  const distances = Array.from({ length: binCount }, (_, index) => {
    const fromMs = getOffsetMs(timeline, index / binCount);
    const toMs = getOffsetMs(timeline, (index + 1) / binCount);
    return computeMean(
      timeline.clips.map(clip =>
        computeDistance(getPose(clip, fromMs).wrist, getPose(clip, toMs).wrist),
      ),
    );
  });
  const maxDistance = Math.max(...distances, Number.EPSILON);
  return distances.map(distance => distance / maxDistance);
}
