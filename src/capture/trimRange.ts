import { clamp } from '../analysis/statistics';
import type { TimeRange } from '../analysis/types';

export type RangeEdge = keyof TimeRange;

const MIN_TRIM_DURATION_MS = 1000;

/** Moves one edge to `timeMs`, keeping it inside the video and clear of the other edge. */
export function moveRangeEdge(
  range: TimeRange,
  edge: RangeEdge,
  timeMs: number,
  videoDurationMs: number,
): TimeRange {
  const minDurationMs = Math.min(MIN_TRIM_DURATION_MS, videoDurationMs);
  return edge === 'startMs'
    ? { ...range, startMs: clamp(timeMs, 0, range.endMs - minDurationMs) }
    : {
        ...range,
        endMs: clamp(timeMs, range.startMs + minDurationMs, videoDurationMs),
      };
}
