import { computeAngleDeg, computeDistance } from '../geometry';
import { computeMean } from '../statistics';
import {
  LABEL_SWAP_MARGIN_ARMS,
  MAX_AIM_BELOW_SHOULDER_ARMS,
  MIN_WRIST_ABOVE_ELBOW_ARMS,
} from '../thresholds';
import type {
  Hand,
  Keypoint,
  KeypointName,
  Point,
  PoseFrame,
  ThrowDirection,
} from '../types';

export interface Arm {
  shoulder: Point;
  elbow: Point;
  wrist: Point;
}

export type JointName = keyof Arm | 'hip' | 'nose';

/** One side of the body in one frame. A joint that was not detected is undefined. */
export interface SideSample extends Partial<Record<JointName, Point>> {
  t: number;
  /** The side as the model labelled it. */
  hand: Hand;
}

export function findKeypoint(
  { keypoints }: PoseFrame,
  name: KeypointName,
): Keypoint | undefined {
  return keypoints.find(keypoint => keypoint.name === name);
}

export function getSide(frame: PoseFrame, hand: Hand): SideSample {
  const side = hand === 'L' ? 'left' : 'right';
  const otherSide = hand === 'L' ? 'right' : 'left';
  return {
    t: frame.t,
    hand,
    // From the side, the far shoulder is hidden behind the near one.
    shoulder:
      findKeypoint(frame, `${side}Shoulder`) ??
      findKeypoint(frame, `${otherSide}Shoulder`),
    elbow: findKeypoint(frame, `${side}Elbow`),
    wrist: findKeypoint(frame, `${side}Wrist`),
    hip: findKeypoint(frame, `${side}Hip`),
    nose: findKeypoint(frame, 'nose'),
  };
}

export function hasArm(sample: SideSample): sample is SideSample & Arm {
  return Boolean(sample.shoulder && sample.elbow && sample.wrist);
}

export function computeArmLength({ shoulder, elbow, wrist }: Arm): number {
  return computeDistance(shoulder, elbow) + computeDistance(elbow, wrist);
}

export function computeElbowAngleDeg({ shoulder, elbow, wrist }: Arm): number {
  return computeAngleDeg(shoulder, elbow, wrist);
}

/** True from the aim to the release. */
export function isForearmRaised(
  { shoulder, elbow, wrist }: Arm,
  armLength: number,
): boolean {
  return (
    elbow.y - wrist.y >= MIN_WRIST_ABOVE_ELBOW_ARMS * armLength &&
    wrist.y - shoulder.y <= MAX_AIM_BELOW_SHOULDER_ARMS * armLength
  );
}

/** How far forward and up the arm is, in pixels from an arbitrary origin. */
function computeArmLead(
  { elbow, wrist }: SideSample,
  direction: ThrowDirection,
): number {
  const joints = [elbow, wrist].filter(joint => joint !== undefined);
  return joints.length === 0
    ? -Infinity
    : computeMean(joints.map(({ x, y }) => direction * x - y));
}

/**
 * Returns the side whose arm throws. The model swaps its left and right labels
 * at times, so position decides, and `expectedHand` only breaks near ties.
 */
export function selectThrowingSide(
  frame: PoseFrame,
  direction: ThrowDirection,
  expectedHand: Hand,
  armLength: number,
): SideSample {
  const expected = getSide(frame, expectedHand);
  const other = getSide(frame, expectedHand === 'L' ? 'R' : 'L');
  const margin =
    hasArm(other) && !hasArm(expected)
      ? -LABEL_SWAP_MARGIN_ARMS
      : LABEL_SWAP_MARGIN_ARMS;
  return computeArmLead(other, direction) >
    computeArmLead(expected, direction) + margin * armLength
    ? other
    : expected;
}
