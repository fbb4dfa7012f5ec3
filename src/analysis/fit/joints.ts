import { computeDistance } from '../geometry';
import type { JointName } from '../pose/arm';
import { computeMean } from '../statistics';
import { MAX_NOSE_SCATTER_ARMS, OUTLIER_SCALE_ARMS } from '../thresholds';
import type { MotionSample, Point } from '../types';
import { fitCurve } from './curve';
import { getPhase } from './sigmoid';
import type { Stroke, TrackedStroke } from './stroke';
import type { ArmTrack } from './trackArm';

interface Smoothing {
  /** The time over which the joint's movement is smooth outside the stroke. */
  timeScaleMs: number;
  /** The number of such periods that the stroke is worth. */
  strokeSpan: number;
  noiseRatio: number;
}

const SMOOTHING: Record<JointName, Smoothing> = {
  wrist: { timeScaleMs: 700, strokeSpan: 0.8, noiseRatio: 0.035 },
  elbow: { timeScaleMs: 700, strokeSpan: 0.8, noiseRatio: 0.045 },
  shoulder: { timeScaleMs: 2500, strokeSpan: 0.1, noiseRatio: 0.4 },
  nose: { timeScaleMs: 450, strokeSpan: 0.5, noiseRatio: 0.06 },
  hip: { timeScaleMs: 2000, strokeSpan: 0, noiseRatio: 0.5 },
};

/** The nose and the hip are left out when fewer than this share of the frames shows them. */
const MIN_VISIBLE_SHARE = 0.6;

type Path = (timeMs: number) => Point;

/**
 * Fits one joint against a clock that runs fast during the stroke. On that
 * clock the joint moves about evenly, so one smoothness suits the whole throw.
 */
function fitJoint(track: ArmTrack, stroke: Stroke, jointName: JointName): Path {
  const { timeScaleMs, strokeSpan, noiseRatio } = SMOOTHING[jointName];
  const warpTime = (timeMs: number): number =>
    timeMs / timeScaleMs + strokeSpan * getPhase(stroke, timeMs);
  const measurements = track.samples.flatMap(sample => {
    const point = sample[jointName];
    return point
      ? { input: warpTime(sample.t), x: point.x, y: point.y, noiseRatio }
      : [];
  });
  const curve = fitCurve(measurements, OUTLIER_SCALE_ARMS * track.armLength);
  return timeMs => curve(warpTime(timeMs));
}

/** Bends `path` within the stroke so that it passes through `releasePoint`. */
function bendPath(path: Path, stroke: Stroke, releasePoint: Point): Path {
  const pathRelease = path(stroke.centerMs);
  return timeMs => {
    const { x, y } = path(timeMs);
    const phase = getPhase(stroke, timeMs);
    const weight = 4 * phase * (1 - phase);
    return {
      x: x + weight * (releasePoint.x - pathRelease.x),
      y: y + weight * (releasePoint.y - pathRelease.y),
    };
  };
}

function fitOptionalJoint(
  track: ArmTrack,
  stroke: Stroke,
  jointName: JointName,
): Path | null {
  const visibleCount = track.samples.filter(sample => sample[jointName]).length;
  return visibleCount >= MIN_VISIBLE_SHARE * track.samples.length
    ? fitJoint(track, stroke, jointName)
    : null;
}

/** False when the nose is hidden, or scatters around its curve so much that its drift would measure the noise. */
export function isNoseReliable({ track, stroke }: TrackedStroke): boolean {
  const path = fitOptionalJoint(track, stroke, 'nose');
  if (!path) {
    return false;
  }
  const errors = track.samples.flatMap(({ t, nose }) =>
    nose ? computeDistance(nose, path(t)) : [],
  );
  return computeMean(errors) <= MAX_NOSE_SCATTER_ARMS * track.armLength;
}

/** Returns the throwing side's joints as a smooth function of time. */
export function fitJoints(
  { track, stroke }: TrackedStroke,
  release: { wrist: Point; elbow: Point },
): (timeMs: number) => MotionSample {
  const wrist = bendPath(
    fitJoint(track, stroke, 'wrist'),
    stroke,
    release.wrist,
  );
  const elbow = bendPath(
    fitJoint(track, stroke, 'elbow'),
    stroke,
    release.elbow,
  );
  const shoulder = fitJoint(track, stroke, 'shoulder');
  const nose = fitOptionalJoint(track, stroke, 'nose');
  const hip = fitOptionalJoint(track, stroke, 'hip');
  return t => ({
    t,
    wrist: wrist(t),
    elbow: elbow(t),
    shoulder: shoulder(t),
    nose: nose?.(t) ?? null,
    hip: hip?.(t) ?? null,
  });
}
