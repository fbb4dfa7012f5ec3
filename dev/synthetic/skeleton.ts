import { interpolate } from '../../src/analysis/statistics';
import type { Point } from '../../src/analysis/types';
import { translatePoint, translatePolar } from './geometry';
import type { Player } from './scene';

/** Fractions of body height. Their sum is the 0.332 that defines the scale. */
export const UPPER_ARM_RATIO = 0.186;
export const FOREARM_RATIO = 0.146;

const REFERENCE_HEIGHT_CM = 175;
const STRIDE_LENGTH_M = 1.3;

export const REST_POSTURE = {
  positionM: -0.2,
  /** Positive faces the board and negative faces away. */
  heading: 1,
  /** 1 is the side-on throwing stance and 0 is a walking profile. */
  stance: 1,
  /** The amplitude of the gait, from 0 to 1. */
  gait: 0,
  leanM: 0.02,
  headShiftM: 0,
  upperArmDeg: -106,
  forearmDeg: 0,
  /** The hand's angle relative to the forearm. */
  wristDeg: 10,
  /** 0 grips a dart and 1 has the fingers extended. */
  handOpenness: 0,
  otherUpperArmDeg: -70,
  otherForearmDeg: -12,
};

export type Posture = typeof REST_POSTURE;

export interface Arm {
  shoulder: Point;
  elbow: Point;
  wrist: Point;
  handDeg: number;
  handOpenness: number;
}

export interface Leg {
  hip: Point;
  knee: Point;
  ankle: Point;
}

/**
 * Joints of a 175 cm body at the origin that faces +x, in metres.
 * `toWorldPoint` applies the position, heading and height.
 */
export interface Skeleton {
  positionM: number;
  heading: number;
  scale: number;
  stance: number;
  pelvis: Point;
  chest: Point;
  head: Point;
  nose: Point;
  eye: Point;
  ear: Point;
  throwingArm: Arm;
  otherArm: Arm;
  frontLeg: Leg;
  rearLeg: Leg;
}

function createArm(
  shoulder: Point,
  upperArmDeg: number,
  forearmDeg: number,
): Pick<Arm, 'shoulder' | 'elbow' | 'wrist'> {
  const heightM = REFERENCE_HEIGHT_CM / 100;
  const elbow = translatePolar(
    shoulder,
    upperArmDeg,
    UPPER_ARM_RATIO * heightM,
  );
  const wrist = translatePolar(elbow, forearmDeg, FOREARM_RATIO * heightM);
  return { shoulder, elbow, wrist };
}

function createLeg(
  hip: Point,
  standingAnkleX: number,
  gaitPhase: number,
  gait: number,
): Leg {
  const lift = gait * Math.max(0, Math.cos(gaitPhase));
  const ankle = {
    x: standingAnkleX + gait * 0.3 * Math.sin(gaitPhase),
    y: 0.08 + 0.08 * lift,
  };
  const knee = { x: (hip.x + ankle.x) / 2 + 0.02 + 0.11 * lift, y: 0.5 };
  return { hip, knee, ankle };
}

export function createSkeleton(posture: Posture, player: Player): Skeleton {
  const { stance, gait } = posture;
  const heading = posture.heading < 0 ? -1 : 1;
  const scale = player.heightCm / REFERENCE_HEIGHT_CM;
  const gaitPhase =
    (heading * 2 * Math.PI * posture.positionM) / STRIDE_LENGTH_M;
  const armSwingDeg = 14 * gait * Math.sin(gaitPhase);
  const lean = posture.leanM / scale;
  const headShift = posture.headShiftM / scale;
  const pelvis = { x: 0.45 * lean, y: 0.92 };
  const chest = { x: lean, y: 1.425 };
  const head = translatePoint(
    chest,
    0.025 + 0.8 * headShift,
    0.205 - 0.6 * headShift,
  );
  const shoulderOffset = interpolate(0.02, 0.145, stance);
  const hipOffset = interpolate(0.015, 0.075, stance);
  return {
    positionM: posture.positionM,
    heading,
    scale,
    stance,
    pelvis,
    chest,
    head,
    nose: translatePoint(head, 0.098, -0.026),
    eye: translatePoint(head, 0.062, 0.012),
    ear: translatePoint(head, -0.016, -0.01),
    throwingArm: {
      ...createArm(
        translatePoint(chest, shoulderOffset, -0.008),
        posture.upperArmDeg - armSwingDeg,
        posture.forearmDeg - armSwingDeg,
      ),
      handDeg: posture.forearmDeg - armSwingDeg + posture.wristDeg,
      handOpenness: posture.handOpenness,
    },
    otherArm: {
      ...createArm(
        translatePoint(chest, -shoulderOffset, -0.02),
        posture.otherUpperArmDeg + armSwingDeg,
        posture.otherForearmDeg + armSwingDeg,
      ),
      handDeg: posture.otherForearmDeg + armSwingDeg + 12,
      handOpenness: 0,
    },
    frontLeg: createLeg(
      translatePoint(pelvis, hipOffset, 0),
      0.08 * stance,
      gaitPhase,
      gait,
    ),
    rearLeg: createLeg(
      translatePoint(pelvis, -hipOffset, 0),
      -0.27 * stance,
      gaitPhase + Math.PI,
      gait,
    ),
  };
}

export function toWorldPoint(skeleton: Skeleton, joint: Point): Point {
  return {
    x: skeleton.positionM + skeleton.heading * skeleton.scale * joint.x,
    y: skeleton.scale * joint.y,
  };
}

/** Returns the point between thumb and index finger, in the skeleton's coordinates. */
export function getGripPoint({ wrist, handDeg }: Arm): Point {
  return translatePolar(wrist, handDeg - 20, 0.125);
}
