import { getRelativeError } from '../pose/estimatePose';
import {
  computeMean,
  computeMedian,
  computeStandardDeviation,
} from '../statistics';
import { OUTLIER_SCALE_ARMS } from '../thresholds';
import type { Point } from '../types';
import {
  computeMaternCovariance,
  fitGaussianProcess,
  type ProcessFit,
} from './gaussianProcess';
import { selectNearest } from './selectNearest';
import { getPhase } from './sigmoid';
import type { TrackedStroke } from './stroke';

type ArmJointName = 'wrist' | 'elbow';

/** The fit covers a period of this radius, centred slightly after each release. */
const WINDOW_RADIUS_MS = 260;
const WINDOW_OFFSET_MS = 40;

/** The path that the darts share is smooth over this time, and the stroke is worth this many such periods. */
const SHARED_TIME_SCALE_MS = 300;
const SHARED_STROKE_SPAN = 1.2;

/** One dart's deviation from the shared path is smoother than that path. */
const DEVIATION_TIME_SCALES_MS: Record<ArmJointName, number> = {
  wrist: 1000,
  elbow: 400,
};
const DEVIATION_STROKE_SPAN = 0.33;

/** The deviation's variance, relative to the shared path's: for a player as yet unknown, and for the steadiest. */
const INITIAL_DEVIATION_VARIANCE = 0.25;
const MIN_DEVIATION_VARIANCE = 0.005;

/** Three darts can understate how much a player varies, so their variance is multiplied by this. */
const DEVIATION_VARIANCE_MARGIN = 3;

/** The darts are compared at these times from their releases. */
const COMPARISON_OFFSETS_MS = [-120, 0, 120];

/** The extent of the shared path, in arm lengths. */
const PATH_EXTENT_ARMS = 0.3;

/** The noise that is assumed while it is being measured, and the least that it can be, in arm lengths. */
const TYPICAL_NOISE_ARMS = 0.02;
const MIN_NOISE_ARMS = 0.008;

/** The fit discounts a position that is further from the path, so it adds only this much noise. */
const MAX_RESIDUAL_ARMS = 0.05;

/** One time in one dart. Both times count from its release in time scales, and run faster during the stroke. */
interface PathInput {
  dartIndex: number;
  sharedTime: number;
  deviationTime: number;
}

function createInput(
  strokes: TrackedStroke[],
  dartIndex: number,
  jointName: ArmJointName,
  timeMs: number,
): PathInput {
  const { stroke } = strokes[dartIndex];
  const offsetMs = timeMs - stroke.centerMs;
  const phase = getPhase(stroke, timeMs);
  return {
    dartIndex,
    sharedTime: offsetMs / SHARED_TIME_SCALE_MS + SHARED_STROKE_SPAN * phase,
    deviationTime:
      offsetMs / DEVIATION_TIME_SCALES_MS[jointName] +
      DEVIATION_STROKE_SPAN * phase,
  };
}

function computeCovariance(
  a: PathInput,
  b: PathInput,
  deviationVariance: number,
): number {
  const shared = computeMaternCovariance(a.sharedTime - b.sharedTime);
  return a.dartIndex === b.dartIndex
    ? shared +
        deviationVariance *
          computeMaternCovariance(a.deviationTime - b.deviationTime)
    : shared;
}

export function computeMedianArmLength(strokes: TrackedStroke[]): number {
  return computeMedian(strokes.map(({ track }) => track.armLength));
}

/**
 * Fits one joint through all the strokes at once, as a shared path plus a
 * deviation for each dart. The frames of one dart fall between those of the
 * others, so the path is known far better than any one stroke shows it.
 */
function fitSharedPath(
  strokes: TrackedStroke[],
  jointName: ArmJointName,
  noiseArms: number,
  deviationVariance = INITIAL_DEVIATION_VARIANCE,
): ProcessFit<PathInput> {
  const measurements = strokes.flatMap(({ track, stroke }, dartIndex) => {
    const keypoints = track.samples.flatMap(sample => {
      const joint = sample[jointName];
      return joint ? { ...joint, t: sample.t } : [];
    });
    return selectNearest(
      keypoints,
      stroke.centerMs + WINDOW_OFFSET_MS,
      WINDOW_RADIUS_MS,
    ).map(keypoint => ({
      x: keypoint.x,
      y: keypoint.y,
      input: createInput(strokes, dartIndex, jointName, keypoint.t),
      noiseRatio: (getRelativeError(keypoint) * noiseArms) / PATH_EXTENT_ARMS,
    }));
  });
  return fitGaussianProcess(
    measurements,
    (a, b) => computeCovariance(a, b, deviationVariance),
    OUTLIER_SCALE_ARMS * computeMedianArmLength(strokes),
  );
}

/** The root mean square distance of the wrist positions from their fitted paths, in arm lengths. */
export function measureWristNoise(strokes: TrackedStroke[]): number {
  const armLength = computeMedianArmLength(strokes);
  const { residuals } = fitSharedPath(strokes, 'wrist', TYPICAL_NOISE_ARMS);
  const squares = residuals.map(
    residual => Math.min(residual / armLength, MAX_RESIDUAL_ARMS) ** 2,
  );
  return Math.max(MIN_NOISE_ARMS, Math.sqrt(computeMean(squares)));
}

function predictPoints(
  strokes: TrackedStroke[],
  jointName: ArmJointName,
  { predictPoint }: ProcessFit<PathInput>,
  offsetMs: number,
): Point[] {
  return strokes.map(({ stroke }, dartIndex) =>
    predictPoint(
      createInput(strokes, dartIndex, jointName, stroke.centerMs + offsetMs),
    ),
  );
}

/** Estimates from a first fit how much this round's darts deviate from their shared path. */
function estimateDeviationVariance(
  strokes: TrackedStroke[],
  jointName: ArmJointName,
  noiseArms: number,
): number {
  const fit = fitSharedPath(strokes, jointName, noiseArms);
  const extent = PATH_EXTENT_ARMS * computeMedianArmLength(strokes);
  const variances = COMPARISON_OFFSETS_MS.flatMap(offsetMs => {
    const points = predictPoints(strokes, jointName, fit, offsetMs);
    return [points.map(({ x }) => x), points.map(({ y }) => y)].map(
      values => (computeStandardDeviation(values) / extent) ** 2,
    );
  });
  return (
    MIN_DEVIATION_VARIANCE + DEVIATION_VARIANCE_MARGIN * computeMean(variances)
  );
}

/**
 * Returns the joint's position at each stroke's release. The more alike the
 * darts' paths are, the more of a difference in a few frames counts as noise.
 */
export function fitReleasePoints(
  strokes: TrackedStroke[],
  jointName: ArmJointName,
  noiseArms: number,
): Point[] {
  const variance = estimateDeviationVariance(strokes, jointName, noiseArms);
  const fit = fitSharedPath(strokes, jointName, noiseArms, variance);
  return predictPoints(strokes, jointName, fit, 0);
}
