import { computeAngleDeg, computeDistance } from '../geometry';
import { computeMean } from '../statistics';
import {
  LABEL_SWAP_MARGIN_ARMS,
  MAX_AIM_BELOW_SHOULDER_ARMS,
  MAX_FOREARM_ARMS,
  MIN_WRIST_ABOVE_ELBOW_ARMS,
  SHOULDER_SWAP_MARGIN_ARMS,
} from '../thresholds';
import type {
  Hand,
  Keypoint,
  KeypointName,
  Point,
  PoseFrame,
  ThrowDirection,
} from '../types';

/** A whole arm outweighs an incomplete one by this many label-swap margins. */
const WHOLE_ARM_WEIGHT = 3;

export interface Arm {
  shoulder: Point;
  elbow: Point;
  wrist: Point;
}

export type JointName = keyof Arm | 'hip' | 'nose';

/** One side of the body in one frame. A joint that was not detected is undefined. */
export interface SideSample extends Partial<Record<JointName, Keypoint>> {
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

function getOtherHand(hand: Hand): Hand {
  return hand === 'L' ? 'R' : 'L';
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

/** How far forward and up the joints are, in pixels from an arbitrary origin. */
function computeLead(
  joints: (Point | undefined)[],
  direction: ThrowDirection,
): number {
  const points = joints.filter(joint => joint !== undefined);
  return points.length === 0
    ? -Infinity
    : computeMean(points.map(({ x, y }) => direction * x - y));
}

function isWristHeldUp(
  { shoulder, wrist }: SideSample,
  armLength: number,
): boolean {
  return Boolean(
    shoulder &&
    wrist &&
    wrist.y < shoulder.y &&
    computeDistance(wrist, shoulder) <= armLength,
  );
}

/** The model often mixes the two arms' labels. This gives an elbow the shoulder and the wrist that fit it. */
export function getRepairedSide(
  frame: PoseFrame,
  hand: Hand,
  armLength: number,
): SideSample {
  const side = getSide(frame, hand);
  const other = getSide(frame, getOtherHand(hand));
  const { elbow } = side;
  if (!elbow) {
    return side;
  }
  const getDistance = (point?: Point): number =>
    point ? computeDistance(point, elbow) / armLength : Infinity;
  const isShoulderSwapped =
    getDistance(other.shoulder) + SHOULDER_SWAP_MARGIN_ARMS <
    getDistance(side.shoulder);
  const shoulder = isShoulderSwapped ? other.shoulder : side.shoulder;
  // The idle hand often rests below the throwing elbow, holding the next darts.
  const raisedWrists = [side.wrist, other.wrist].filter(
    point => point && point.y < elbow.y,
  );
  const wrist = [...raisedWrists, side.wrist].find(
    point => getDistance(point) <= MAX_FOREARM_ARMS,
  );
  if (!wrist && isWristHeldUp(side, armLength)) {
    // The elbow is the wrong joint, such as that of somebody behind the player.
    return { ...side, elbow: undefined };
  }
  return { ...side, shoulder, wrist };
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
  const expected = getRepairedSide(frame, expectedHand, armLength);
  const other = getRepairedSide(frame, getOtherHand(expectedHand), armLength);
  const advantage =
    computeLead([other.elbow, other.wrist], direction) -
    computeLead([expected.elbow, expected.wrist], direction);
  const margin = LABEL_SWAP_MARGIN_ARMS * armLength;
  // A whole arm wins over a lone joint, which is usually a duplicate of one of its own.
  const completeness = Number(hasArm(other)) - Number(hasArm(expected));
  return advantage + WHOLE_ARM_WEIGHT * margin * completeness > margin
    ? other
    : expected;
}
