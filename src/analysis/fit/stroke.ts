import { hasArm } from '../pose/arm';
import { isStrokeShape, type Candidate } from '../scan/CandidateDetector';
import {
  ARM_TO_HEIGHT_RATIO,
  MIN_STROKE_TRAVEL_ARMS,
  OUTLIER_SCALE_ARMS,
} from '../thresholds';
import {
  fitSigmoid,
  type Observation,
  type Sigmoid,
  type SigmoidPrior,
} from './sigmoid';
import { MIN_OBSERVATION_COUNT, selectNearest } from './selectNearest';
import type { ArmTrack } from './trackArm';
import {
  COCKED_DURATION_MS,
  computeBaselineSpeed,
  computePositions,
  computeTravel,
} from './wristObservations';

/** The step is fitted to this period around the release, whose edges fade over `WINDOW_FADE_MS`. */
const WINDOW_BEFORE_MS = 210;
const WINDOW_AFTER_MS = 160;
const WINDOW_FADE_MS = 80;

const WIDTH_LIMITS_MS: [number, number] = [12, 120];

/** The peak speed is fitted this close to the release, since a slow follow-through would flatten it. */
const SPEED_RADIUS_MS = 140;

/** The arm must be seen extended twice within this time after the release. */
const FOLLOW_THROUGH_MS = 550;

/** The release can lie this far outside the candidate's two samples. */
const CENTER_MARGIN_MS = 90;

/** The forward stroke, as a step in the wrist's travel along its arc. Its centre is the release. */
export interface Stroke extends Sigmoid {
  /** The wrist's position toward the board in arm lengths, at each time that shows it. */
  positions: Observation[];
  /** The wrist's travel along its arc in arm lengths, at the same times. */
  travel: Observation[];
  /** The peak forward speed above the baseline, in arm lengths a second. */
  peakSpeed: number;
  /** The time between the wrist positions on either side of the release. */
  releaseGapMs: number;
}

export interface TrackedStroke {
  track: ArmTrack;
  stroke: Stroke;
}

export function convertToMetersPerSecond(
  armsPerSecond: number,
  bodyHeightCm: number,
): number {
  return (armsPerSecond * ARM_TO_HEIGHT_RATIO * bodyHeightCm) / 100;
}

/** The wrist begins to move at this time. */
export function getStrokeOnsetMs({ centerMs, widthMs }: Sigmoid): number {
  return centerMs - 6.5 * widthMs;
}

/** The stroke's first 5% of travel is done by this time. */
export function getStrokeStartMs({ centerMs, widthMs }: Sigmoid): number {
  return centerMs - 3 * widthMs;
}

/** The weights fade out, so that the fit does not depend on where the frames fall. */
function applyWindow(travel: Observation[], centerMs: number): Observation[] {
  return travel
    .map(observation => {
      const offsetMs = observation.t - centerMs;
      const marginMs = Math.min(
        offsetMs + WINDOW_BEFORE_MS,
        WINDOW_AFTER_MS - offsetMs,
      );
      return {
        ...observation,
        weight:
          observation.weight * Math.min(1, marginMs / WINDOW_FADE_MS + 0.5),
      };
    })
    .filter(({ weight }) => weight > 0);
}

/** In arm lengths a second. */
function computePeakSpeed(positions: Observation[], releaseMs: number): number {
  const { amplitude, widthMs } = fitSigmoid(
    selectNearest(positions, releaseMs, SPEED_RADIUS_MS),
    {
      centerMs: [releaseMs - CENTER_MARGIN_MS, releaseMs + CENTER_MARGIN_MS],
      widthMs: WIDTH_LIMITS_MS,
      outlierScale: OUTLIER_SCALE_ARMS,
    },
  );
  return (1000 * amplitude) / (4 * widthMs);
}

function fitStep(
  observations: Observation[],
  centerMs: number,
  radiusMs: number,
  prior?: SigmoidPrior,
): Sigmoid {
  // Without a sample before the stroke, its tail alone would fit a release at any earlier time.
  const firstMs = Math.min(...observations.map(({ t }) => t));
  const earliestMs = Math.max(
    centerMs - radiusMs,
    firstMs + 2 * WIDTH_LIMITS_MS[0],
  );
  return fitSigmoid(observations, {
    centerMs: [earliestMs, Math.max(earliestMs, centerMs + radiusMs)],
    widthMs: WIDTH_LIMITS_MS,
    outlierScale: OUTLIER_SCALE_ARMS,
    prior,
  });
}

/** Locates the stroke on the forward positions, which a falling arm does not change. */
function fitForwardStep(
  positions: Observation[],
  { bentMs, extendedMs }: Candidate,
): Sigmoid {
  const centerMs = (bentMs + extendedMs) / 2;
  const radiusMs = (extendedMs - bentMs) / 2 + CENTER_MARGIN_MS;
  return fitStep(
    selectNearest(positions, centerMs, radiusMs + CENTER_MARGIN_MS),
    centerMs,
    radiusMs,
  );
}

/** Returns `estimate` itself when too few frames lie near it. */
function fitArcStep(
  travel: Observation[],
  estimate: Sigmoid,
  prior?: SigmoidPrior,
): Sigmoid {
  const observations = applyWindow(travel, estimate.centerMs);
  return observations.length < MIN_OBSERVATION_COUNT
    ? estimate
    : fitStep(observations, estimate.centerMs, CENTER_MARGIN_MS / 2, prior);
}

export function refitStroke(stroke: Stroke, prior: SigmoidPrior): Stroke {
  return { ...stroke, ...fitArcStep(stroke.travel, stroke, prior) };
}

/** Returns null unless the track shows a raised, bent arm that swings forward and straightens. */
export function fitStroke(
  track: ArmTrack,
  candidate: Candidate,
): Stroke | null {
  const { direction } = candidate;
  const arms = track.samples.filter(hasArm);
  if (arms.length < MIN_OBSERVATION_COUNT) {
    return null;
  }
  const positions = computePositions(track, direction);
  const forwardStep = fitForwardStep(positions, candidate);
  const travel = computeTravel(track, forwardStep.centerMs, direction);
  const sigmoid = fitArcStep(travel, forwardStep);
  if (sigmoid.amplitude < MIN_STROKE_TRAVEL_ARMS) {
    return null;
  }

  const { centerMs, widthMs, base, amplitude } = sigmoid;
  const startMs = getStrokeStartMs(sigmoid);
  const armsBefore = arms.filter(
    ({ t }) => t < centerMs && t > startMs - COCKED_DURATION_MS,
  );
  const armsAfter = arms.filter(
    ({ t }) => t > centerMs && t < centerMs + FOLLOW_THROUGH_MS,
  );
  const strokeEnds = armsAfter.filter(to =>
    armsBefore.some(from =>
      isStrokeShape(from, to, direction, track.armLength),
    ),
  );
  if (strokeEnds.length < 2) {
    return null;
  }
  const nextIndex = travel.findIndex(({ t }) => t > centerMs);
  return {
    centerMs,
    widthMs,
    base,
    amplitude,
    positions,
    travel,
    peakSpeed:
      computePeakSpeed(positions, centerMs) -
      computeBaselineSpeed(positions.filter(({ t }) => t <= startMs)),
    releaseGapMs: travel[nextIndex].t - travel[nextIndex - 1].t,
  };
}
