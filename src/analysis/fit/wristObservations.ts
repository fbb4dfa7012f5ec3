import { computeMedianPoint } from '../geometry';
import { hasArm } from '../pose/arm';
import { getRelativeError } from '../pose/estimatePose';
import { computeMedian } from '../statistics';
import type { ThrowDirection } from '../types';
import { MIN_OBSERVATION_COUNT, selectNearest } from './selectNearest';
import type { Observation } from './sigmoid';
import type { ArmTrack } from './trackArm';

/** The arm is taken to be cocked for this long before the stroke. */
export const COCKED_DURATION_MS = 300;

/** The forearm's share of the arm length. */
const FOREARM_ARMS = 0.45;

/** The wrist's position toward the board, in arm lengths. */
export function computePositions(
  { samples, armLength }: ArmTrack,
  direction: ThrowDirection,
): Observation[] {
  return samples.flatMap(({ t, wrist }) =>
    wrist ? [{ t, value: (direction * wrist.x) / armLength, weight: 1 }] : [],
  );
}

/**
 * Measures the wrist along a circle around the elbow's position before the
 * stroke. Unlike the horizontal position, this keeps growing with the wrist's
 * speed as the arm straightens.
 */
export function computeTravel(
  { samples }: ArmTrack,
  releaseMs: number,
  direction: ThrowDirection,
): Observation[] {
  const cockedArms = selectNearest(
    samples.filter(hasArm),
    releaseMs - COCKED_DURATION_MS / 2,
    COCKED_DURATION_MS / 2,
  );
  const pivot = computeMedianPoint(cockedArms.map(({ elbow }) => elbow));
  return samples.flatMap(({ t, wrist }) => {
    if (!wrist) {
      return [];
    }
    const angle = Math.atan2(
      direction * (wrist.x - pivot.x),
      pivot.y - wrist.y,
    );
    return [
      { t, value: angle * FOREARM_ARMS, weight: getRelativeError(wrist) ** -2 },
    ];
  });
}

/** The median forward speed of `positions`, such as that of a walk, in arm lengths a second. */
export function computeBaselineSpeed(positions: Observation[]): number {
  const speeds = positions
    .slice(1)
    .map(
      ({ t, value }, index) =>
        (value - positions[index].value) / (t - positions[index].t),
    )
    // A frame that was also analysed mirrored has two positions at one time.
    .filter(Number.isFinite);
  return speeds.length < MIN_OBSERVATION_COUNT
    ? 0
    : Math.max(0, 1000 * computeMedian(speeds));
}
