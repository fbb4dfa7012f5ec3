import { interpolatePoint } from '../../src/analysis/geometry';
import type { Point } from '../../src/analysis/types';
import { type Animation, BOARD_CENTER } from './animation';
import { getHeadingDeg, translate, translatePolar } from './geometry';
import { findRelease } from './groundTruth';
import { getGripPoint, toWorldPoint } from './skeleton';

const FLIGHT_MS = 360;
const ARC_HEIGHT_M = 0.16;
/** From the middle of the barrel to the point where the tip enters the board. */
const EXPOSED_LENGTH_M = 0.055;
/** Two darts in the treble 20, and a low one. Relative to the board's centre. */
const IMPACT_OFFSETS = [
  { x: -0.004, y: 0.105 },
  { x: 0.006, y: 0.1 },
  { x: -0.006, y: 0.045 },
];

/** The middle of the barrel, in world coordinates. */
export interface DartPose extends Point {
  angleDeg: number;
  /** From 0 to 2: the dart's position in its visit. */
  dartIndex: number;
  isHeld: boolean;
}

export interface DartState {
  poses: DartPose[];
  /** The number of darts that the other hand holds. */
  spareCount: number;
}

function getFlightPose(
  from: Point,
  to: Point,
  fraction: number,
): Point & { angleDeg: number } {
  const getPosition = (weight: number): Point =>
    translate(
      interpolatePoint(from, to, weight),
      0,
      4 * ARC_HEIGHT_M * weight * (1 - weight),
    );
  const position = getPosition(fraction);
  const angleDeg = getHeadingDeg(position, getPosition(fraction + 0.01));
  return {
    ...translatePolar(position, angleDeg, -EXPOSED_LENGTH_M * fraction),
    angleDeg,
  };
}

/** Returns a function that locates every dart: in the hand, in flight or in the board. */
export function createDartTracker(
  animation: Animation,
): (timeMs: number) => DartState {
  const getGripPose = (timeMs: number): Point & { angleDeg: number } => {
    const skeleton = animation.getSkeleton(timeMs);
    const arm = skeleton.throwingArm;
    return {
      ...toWorldPoint(skeleton, getGripPoint(arm)),
      angleDeg: 12 + 0.3 * (arm.handDeg - 115),
    };
  };
  const darts = animation.throws.map((dart, index, throws) => ({
    ...dart,
    ...findRelease(animation, dart),
    dartIndex:
      (index -
        throws.findIndex(other => other.visitIndex === dart.visitIndex)) %
      IMPACT_OFFSETS.length,
  }));

  return timeMs => {
    const poses = darts
      .filter(dart => timeMs >= dart.raiseStartMs && timeMs < dart.pullMs)
      .map(({ releaseMs, dartIndex }): DartPose => {
        if (timeMs < releaseMs) {
          return { ...getGripPose(timeMs), dartIndex, isHeld: true };
        }
        const offset = IMPACT_OFFSETS[dartIndex];
        const pose = getFlightPose(
          getGripPose(releaseMs),
          translate(BOARD_CENTER, offset.x, offset.y),
          Math.min(1, (timeMs - releaseMs) / FLIGHT_MS),
        );
        return { ...pose, dartIndex, isHeld: false };
      });
    return {
      poses,
      spareCount: Math.max(0, IMPACT_OFFSETS.length - poses.length),
    };
  };
}
