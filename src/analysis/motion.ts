import { interpolatePoint } from './geometry';
import type { DartMotion, MotionSample, Point } from './types';

function interpolateOptionalPoint(
  from: Point | null,
  to: Point | null,
  fraction: number,
): Point | null {
  return from && to ? interpolatePoint(from, to, fraction) : null;
}

/** The joints at `timeMs`. A time outside the motion gives its first or last sample. */
export function interpolateMotion(
  motion: DartMotion,
  timeMs: number,
): MotionSample {
  const nextIndex = motion.findIndex(sample => sample.t >= timeMs);
  if (nextIndex === -1) {
    return motion[motion.length - 1];
  }
  const next = motion[nextIndex];
  if (nextIndex === 0 || next.t === timeMs) {
    return next;
  }
  const previous = motion[nextIndex - 1];
  const fraction = (timeMs - previous.t) / (next.t - previous.t);
  return {
    t: timeMs,
    wrist: interpolatePoint(previous.wrist, next.wrist, fraction),
    elbow: interpolatePoint(previous.elbow, next.elbow, fraction),
    shoulder: interpolatePoint(previous.shoulder, next.shoulder, fraction),
    nose: interpolateOptionalPoint(previous.nose, next.nose, fraction),
    hip: interpolateOptionalPoint(previous.hip, next.hip, fraction),
  };
}
