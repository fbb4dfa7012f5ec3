import { interpolatePoint } from '../../src/analysis/geometry';
import type { Point } from '../../src/analysis/types';
import { type Animation, BOARD_CENTER } from './animation';
import { getHeadingDeg, translatePoint, translatePolar } from './geometry';
import { findRelease } from './groundTruth';
import { getGripPoint, toWorldPoint } from './skeleton';

const FLIGHT_MS = 360;
/** From the middle of the barrel to the point where the tip enters the board. */
const EXPOSED_LENGTH_M = 0.055;
/** Two darts in the treble 20 and a low one, relative to the board's centre. */
const TRAJECTORIES = [
  { x: -0.004, y: 0.106, arcHeightM: 0.25 },
  { x: 0.004, y: 0.1, arcHeightM: 0.17 },
  { x: -0.003, y: 0.045, arcHeightM: 0.17 },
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
  arcHeightM: number,
  fraction: number,
): Point & { angleDeg: number } {
  const getPosition = (weight: number): Point =>
    translatePoint(
      interpolatePoint(from, to, weight),
      0,
      4 * arcHeightM * weight * (1 - weight),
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
      TRAJECTORIES.length,
  }));

  return timeMs => {
    const poses = darts
      .filter(dart => timeMs >= dart.raiseStartMs && timeMs < dart.pullMs)
      .map(({ releaseMs, dartIndex }): DartPose => {
        if (timeMs < releaseMs) {
          return { ...getGripPose(timeMs), dartIndex, isHeld: true };
        }
        const { x, y, arcHeightM } = TRAJECTORIES[dartIndex];
        const pose = getFlightPose(
          getGripPose(releaseMs),
          translatePoint(BOARD_CENTER, x, y),
          arcHeightM,
          Math.min(1, (timeMs - releaseMs) / FLIGHT_MS),
        );
        return { ...pose, dartIndex, isHeld: false };
      });
    return {
      poses,
      spareCount: Math.max(0, TRAJECTORIES.length - poses.length),
    };
  };
}
