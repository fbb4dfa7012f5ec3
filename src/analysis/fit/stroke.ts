import { computeDistance, computeMedianPoint } from '../geometry';
import { hasArm } from '../pose/arm';
import { isStrokeShape, type Candidate } from '../scan/CandidateDetector';
import { computeMedian } from '../statistics';
import {
  ARM_TO_HEIGHT_RATIO,
  MIN_STROKE_TRAVEL_ARMS,
  OUTLIER_SCALE_ARMS,
} from '../thresholds';
import type { Point, ThrowDirection } from '../types';
import { fitSigmoid, type Observation, type Sigmoid } from './sigmoid';
import type { ArmTrack } from './trackArm';

/** The step is fitted to this period around the release, whose edges fade over `WINDOW_FADE_MS`. */
const WINDOW_BEFORE_MS = 210;
const WINDOW_AFTER_MS = 160;
const WINDOW_FADE_MS = 80;

const WIDTH_LIMITS_MS: [number, number] = [12, 120];
const MIN_OBSERVATION_COUNT = 4;

/** The peak speed is fitted this close to the release, since a slow follow-through would flatten it. */
const SPEED_RADIUS_MS = 140;

/** The arm is taken to be cocked for this long before the stroke. */
const COCKED_DURATION_MS = 300;

/** The arm must be seen extended twice within this time after the release. */
const FOLLOW_THROUGH_MS = 550;

/** The release can lie this far outside the candidate's two samples. */
const CENTER_MARGIN_MS = 90;

/** The forward stroke, as a step in the wrist's travel along its arc. Its centre is the release. */
export interface Stroke extends Sigmoid {
  /** The wrist's position toward the board in arm lengths, at each time that shows it. */
  positions: Observation[];
  /** The peak forward speed above the baseline, in arm lengths a second. */
  peakSpeed: number;
  /** The time between the wrist positions on either side of the release. */
  releaseGapMs: number;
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

/**
 * Measures the wrist along a circle around the elbow's position before the
 * stroke. Unlike the horizontal position, this keeps growing with the wrist's
 * speed as the arm straightens.
 */
function computeTravel(
  { samples, armLength }: ArmTrack,
  pivot: Point,
  radius: number,
  direction: ThrowDirection,
): Observation[] {
  return samples.flatMap(({ t, wrist }) => {
    if (!wrist) {
      return [];
    }
    const angle = Math.atan2(
      direction * (wrist.x - pivot.x),
      pivot.y - wrist.y,
    );
    return [{ t, value: (angle * radius) / armLength, weight: 1 }];
  });
}

/** The samples within `radiusMs` of `centerMs`, or the nearest few when frames are sparse. */
function selectNearest<Sample extends { t: number }>(
  samples: Sample[],
  centerMs: number,
  radiusMs: number,
): Sample[] {
  const getOffset = ({ t }: Sample): number => Math.abs(t - centerMs);
  return [...samples]
    .sort((a, b) => getOffset(a) - getOffset(b))
    .filter(
      (sample, rank) =>
        rank < MIN_OBSERVATION_COUNT || getOffset(sample) <= radiusMs,
    );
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
        weight: Math.min(1, marginMs / WINDOW_FADE_MS + 0.5),
      };
    })
    .filter(({ weight }) => weight > 0);
}

function computePositions(
  { samples, armLength }: ArmTrack,
  direction: ThrowDirection,
): Observation[] {
  return samples.flatMap(({ t, wrist }) =>
    wrist ? [{ t, value: (direction * wrist.x) / armLength, weight: 1 }] : [],
  );
}

/** The median forward speed of `positions`, such as that of a walk, in arm lengths a second. */
function computeBaselineSpeed(positions: Observation[]): number {
  const speeds = positions
    .slice(1)
    .map(
      ({ t, value }, index) =>
        (value - positions[index].value) / (t - positions[index].t),
    );
  return speeds.length < MIN_OBSERVATION_COUNT
    ? 0
    : Math.max(0, 1000 * computeMedian(speeds));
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
  });
}

/** Locates the stroke on the forward positions, which a falling arm does not change, and then fits the arc. */
function fitRelease(
  positions: Observation[],
  travel: Observation[],
  { bentMs, extendedMs }: Candidate,
): Sigmoid {
  const centerMs = (bentMs + extendedMs) / 2;
  const radiusMs = (extendedMs - bentMs) / 2 + CENTER_MARGIN_MS;
  const roughStep = fitStep(
    selectNearest(positions, centerMs, radiusMs + CENTER_MARGIN_MS),
    centerMs,
    radiusMs,
  );
  const observations = applyWindow(travel, roughStep.centerMs);
  return observations.length < MIN_OBSERVATION_COUNT
    ? roughStep
    : fitStep(observations, roughStep.centerMs, CENTER_MARGIN_MS / 2);
}

/** Returns null unless the track shows a raised, bent arm that swings forward and straightens. */
export function fitStroke(
  track: ArmTrack,
  candidate: Candidate,
): Stroke | null {
  const { direction, bentMs } = candidate;
  const arms = track.samples.filter(hasArm);
  if (arms.length < MIN_OBSERVATION_COUNT) {
    return null;
  }
  const bentArms = selectNearest(
    arms,
    bentMs - COCKED_DURATION_MS / 2,
    COCKED_DURATION_MS / 2,
  );
  const pivot = computeMedianPoint(bentArms.map(({ elbow }) => elbow));
  const radius = computeMedian(
    bentArms.map(({ wrist }) => computeDistance(wrist, pivot)),
  );
  const travel = computeTravel(track, pivot, radius, direction);
  const positions = computePositions(track, direction);
  const sigmoid = fitRelease(positions, travel, candidate);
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
    peakSpeed:
      computePeakSpeed(positions, centerMs) -
      computeBaselineSpeed(positions.filter(({ t }) => t <= startMs)),
    releaseGapMs: travel[nextIndex].t - travel[nextIndex - 1].t,
  };
}
