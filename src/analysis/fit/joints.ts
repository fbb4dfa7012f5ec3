import type { JointName } from '../pose/arm';
import { OUTLIER_SCALE_ARMS } from '../thresholds';
import type { MotionSample, Point } from '../types';
import { fitCurve } from './curve';
import { getPhase } from './sigmoid';
import { type Stroke } from './stroke';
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
  nose: { timeScaleMs: 450, strokeSpan: 0.5, noiseRatio: 0.09 },
  hip: { timeScaleMs: 2000, strokeSpan: 0, noiseRatio: 0.5 },
};

/** A stiffer curve cuts the path's corners, but averages more frames into the release point. */
const RELEASE_SMOOTHING: Smoothing = {
  timeScaleMs: 1000,
  strokeSpan: 0.33,
  noiseRatio: 0.03,
};

/** The nose and the hip are left out when fewer than this share of the frames shows them. */
const MIN_VISIBLE_SHARE = 0.6;

type Path = (timeMs: number) => Point;

/**
 * Fits one joint against a clock that runs fast during the stroke. On that
 * clock the joint moves about evenly, so one smoothness suits the whole throw.
 */
function fitJoint(
  track: ArmTrack,
  stroke: Stroke,
  jointName: JointName,
  { timeScaleMs, strokeSpan, noiseRatio } = SMOOTHING[jointName],
): Path {
  const warpTime = (timeMs: number): number =>
    timeMs / timeScaleMs + strokeSpan * getPhase(stroke, timeMs);
  const points = track.samples.flatMap(sample => {
    const point = sample[jointName];
    return point ? [{ s: warpTime(sample.t), x: point.x, y: point.y }] : [];
  });
  const curve = fitCurve(points, {
    noiseRatio,
    outlierScale: OUTLIER_SCALE_ARMS * track.armLength,
  });
  return timeMs => curve(warpTime(timeMs));
}

/** The wrist's path, bent within the stroke so that it passes through the release point. */
function fitWrist(track: ArmTrack, stroke: Stroke): Path {
  const path = fitJoint(track, stroke, 'wrist');
  const release = fitJoint(
    track,
    stroke,
    'wrist',
    RELEASE_SMOOTHING,
  )(stroke.centerMs);
  const pathRelease = path(stroke.centerMs);
  return timeMs => {
    const { x, y } = path(timeMs);
    const phase = getPhase(stroke, timeMs);
    const weight = 4 * phase * (1 - phase);
    return {
      x: x + weight * (release.x - pathRelease.x),
      y: y + weight * (release.y - pathRelease.y),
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

/** Returns the throwing side's joints as a smooth function of time. */
export function fitJoints(
  track: ArmTrack,
  stroke: Stroke,
): (timeMs: number) => MotionSample {
  const wrist = fitWrist(track, stroke);
  const elbow = fitJoint(track, stroke, 'elbow');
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
