import type { Rect } from '../../services/VideoService';
import {
  computeCentroid,
  computeDistance,
  computeMedianPoint,
} from '../geometry';
import { computeMedian, computeSum } from '../statistics';
import {
  AIMING_PLAYER_WEIGHT,
  ARM_TO_TORSO_RATIO,
  MAX_FOREARM_TO_UPPER_ARM_RATIO,
  MIN_ARM_TO_PICTURE_RATIO,
  MIN_PERSON_CONFIDENCE_SUM,
  MIN_RESTING_DROP_ARMS,
  STANCE_TOLERANCE_ARMS,
} from '../thresholds';
import {
  HANDS,
  type KeypointName,
  type Point,
  type PoseFrame,
  type ThrowDirection,
} from '../types';
import {
  computeArmLength,
  findKeypoint,
  getSide,
  hasArm,
  isForearmRaised,
  type Arm,
} from './arm';

/** Where a person stands and how large they appear, in pixels. */
export interface Stance {
  /** The midpoint of the shoulders. */
  center: Point;
  armLength: number;
}

export interface Body extends Stance {
  isAiming: boolean;
}

function computeConfidenceSum({ keypoints }: PoseFrame): number {
  return computeSum(keypoints.map(({ conf }) => conf));
}

/** False when the wrist belongs to the other arm. */
function isProportionate({ shoulder, elbow, wrist }: Arm): boolean {
  return (
    computeDistance(elbow, wrist) <=
    MAX_FOREARM_TO_UPPER_ARM_RATIO * computeDistance(shoulder, elbow)
  );
}

function findMidpoint(frame: PoseFrame, names: KeypointName[]): Point | null {
  const points = names.flatMap(name => findKeypoint(frame, name) ?? []);
  return points.length > 0 ? computeCentroid(points) : null;
}

/** Returns null unless the keypoints are enough to be a person. */
export function findBody(frame: PoseFrame): Body | null {
  const center = findMidpoint(frame, ['leftShoulder', 'rightShoulder']);
  if (!center || computeConfidenceSum(frame) < MIN_PERSON_CONFIDENCE_SUM) {
    return null;
  }
  const hips = findMidpoint(frame, ['leftHip', 'rightHip']);
  const arms = HANDS.map(hand => getSide(frame, hand))
    .filter(hasArm)
    .filter(isProportionate);
  // Foreshortening only shortens a limb, so the longest estimate is the best.
  const armLength = Math.max(
    hips ? computeDistance(center, hips) * ARM_TO_TORSO_RATIO : 0,
    ...arms.map(computeArmLength),
  );
  const isAiming = arms.some(arm => isForearmRaised(arm, armLength));
  return armLength > 0 ? { center, armLength, isAiming } : null;
}

/** Returns null unless the keypoints are a person of a size that the player can have. */
export function findPlayerBody(
  frame: PoseFrame,
  picture: { width: number; height: number },
): Body | null {
  const body = findBody(frame);
  const ratio =
    (body?.armLength ?? 0) / Math.min(picture.width, picture.height);
  // The upper limit also bounds the size of the next crop.
  return ratio >= MIN_ARM_TO_PICTURE_RATIO && ratio <= 1 ? body : null;
}

/** The player is nearer to the camera than bystanders are, and so larger and clearer. */
export function scorePlayer(frame: PoseFrame, body: Body | null): number {
  const clarity = Math.sqrt(computeConfidenceSum(frame));
  return body
    ? body.armLength * clarity * (body.isAiming ? AIMING_PLAYER_WEIGHT : 1)
    : 0;
}

/** True when both arms are seen hanging, so that no throw can be imminent. */
export function isResting(frame: PoseFrame): boolean {
  const body = findBody(frame);
  if (!body) {
    return false;
  }
  const sides = HANDS.map(hand => getSide(frame, hand));
  const restingY = body.center.y + MIN_RESTING_DROP_ARMS * body.armLength;
  const wrists = sides.flatMap(({ wrist }) => wrist ?? []);
  return (
    sides.every(({ elbow }) => elbow && elbow.y > restingY) &&
    wrists.length > 0 &&
    wrists.every(({ y }) => y > restingY)
  );
}

export function computeMedianStance(stances: Stance[]): Stance {
  return {
    center: computeMedianPoint(stances.map(({ center }) => center)),
    armLength: computeMedian(stances.map(({ armLength }) => armLength)),
  };
}

export function isSameStance(a: Stance, b: Stance): boolean {
  const tolerance = STANCE_TOLERANCE_ARMS * Math.max(a.armLength, b.armLength);
  return (
    computeDistance(a.center, b.center) <= tolerance &&
    Math.abs(a.armLength - b.armLength) <= tolerance
  );
}

function createSquare(
  { center, armLength }: Stance,
  sideArms: number,
  shiftArms: number,
): Rect {
  const side = Math.ceil(sideArms * armLength);
  return {
    x: Math.round(center.x + shiftArms * armLength - side / 2),
    y: Math.round(center.y + 0.25 * armLength - side / 2),
    width: side,
    height: side,
  };
}

/** A square that holds the upper body with an arm extended to either side. */
export function getScanCrop(stance: Stance): Rect {
  return createSquare(stance, 3, 0);
}

/** A tighter square, for a throw in a known direction. */
export function getThrowCrop(stance: Stance, direction: ThrowDirection): Rect {
  return createSquare(stance, 2.7, 0.3 * direction);
}

/** Overlapping squares that cover the picture. The model reports one person for each. */
export function getSearchTiles(width: number, height: number): Rect[] {
  const side = Math.min(width, height);
  return [0.5, 0, 1].map(fraction => ({
    x: Math.round((width - side) * fraction),
    y: Math.round((height - side) * fraction),
    width: side,
    height: side,
  }));
}
