import type { Gesture, Scene } from './scene';
import {
  createSkeleton,
  type Posture,
  REST_POSTURE,
  type Skeleton,
} from './skeleton';
import {
  appendAim,
  appendLowering,
  appendThrow,
  type PostureTimeline,
  type ThrowTiming,
} from './throwMotion';
import { Timeline } from './Timeline';

/** The centre of the board at the regulation distance and height. */
export const BOARD_CENTER = { x: 2.37, y: 1.73 };

const WALKING_SPEED_M_PER_MS = 0.0011;
const OFFSCREEN_POSITION_M = -2.6;
const SWAY_PERIOD_MS = 2300;

const WALKING_POSTURE: Posture = {
  ...REST_POSTURE,
  stance: 0,
  gait: 1,
  upperArmDeg: -92,
  forearmDeg: -72,
  handOpenness: 0.4,
  otherUpperArmDeg: -92,
  otherForearmDeg: -72,
};

export interface AnimatedThrow extends ThrowTiming {
  visitIndex: number;
  /** When the dart is pulled from the board. Infinite if it never is. */
  pullMs: number;
}

export interface Animation {
  durationMs: number;
  throws: AnimatedThrow[];
  getSkeleton(timeMs: number): Skeleton;
}

function appendWalk(
  timeline: PostureTimeline,
  positionM: number,
  heading: number,
): void {
  const startM = timeline.getValues(timeline.cursorMs).positionM;
  const durationMs = Math.abs(positionM - startM) / WALKING_SPEED_M_PER_MS;
  timeline.appendTransition(
    { ...WALKING_POSTURE, positionM: startM, gait: 0, heading },
    350,
  );
  timeline.startTransition({ gait: 1 }, 300);
  timeline.startTransition({ gait: 0 }, 300, undefined, durationMs - 300);
  timeline.appendTransition({ positionM }, durationMs);
}

function appendReturnToLine(timeline: PostureTimeline, heading: number): void {
  appendWalk(timeline, REST_POSTURE.positionM, heading);
  timeline.appendTransition({ heading: 1 }, 200);
  timeline.appendTransition(REST_POSTURE, 500);
}

function appendDartCollection(
  timeline: PostureTimeline,
  throws: AnimatedThrow[],
): void {
  appendWalk(timeline, BOARD_CENTER.x - 0.7, 1);
  for (const dart of throws.filter(({ pullMs }) => pullMs === Infinity)) {
    timeline.appendTransition({ upperArmDeg: 5, forearmDeg: 42 }, 420);
    dart.pullMs = timeline.cursorMs;
    timeline.appendTransition({ upperArmDeg: -40, forearmDeg: 75 }, 280);
  }
  timeline.appendTransition({ upperArmDeg: -92, forearmDeg: -72 }, 500);
  appendReturnToLine(timeline, -1);
}

function appendGesture(
  timeline: PostureTimeline,
  scene: Scene,
  gesture: Gesture,
): void {
  switch (gesture) {
    case 'aimAndLower':
      appendAim(timeline, scene, {});
      break;
    case 'pointAtBoard':
      timeline.appendTransition({ upperArmDeg: -88, forearmDeg: -82 }, 450);
      timeline.appendTransition({ upperArmDeg: 14, forearmDeg: 18 }, 750);
      timeline.advanceCursor(500);
      break;
    case 'scratchHead':
      timeline.appendTransition({ upperArmDeg: 35, forearmDeg: 150 }, 950);
      timeline.appendTransition({ forearmDeg: 160 }, 200);
      timeline.appendTransition({ forearmDeg: 150 }, 200);
      timeline.appendTransition({ upperArmDeg: -45, forearmDeg: 95 }, 550);
      break;
  }
  appendLowering(timeline, scene);
}

/** Turns the scene's actions into joints as a function of time. It draws nothing. */
export function createAnimation(scene: Scene): Animation {
  const timeline: PostureTimeline = new Timeline(
    scene.actions[0]?.type === 'walkIn'
      ? { ...WALKING_POSTURE, positionM: OFFSCREEN_POSITION_M }
      : REST_POSTURE,
  );
  const throws: AnimatedThrow[] = [];
  let visitIndex = 0;
  for (const action of scene.actions) {
    switch (action.type) {
      case 'throw':
        throws.push({
          ...appendThrow(timeline, scene, action.variation),
          visitIndex,
          pullMs: Infinity,
        });
        break;
      case 'wait':
        timeline.advanceCursor(action.durationMs);
        break;
      case 'gesture':
        appendGesture(timeline, scene, action.gesture);
        break;
      case 'collectDarts':
        appendDartCollection(timeline, throws);
        visitIndex++;
        break;
      case 'walkIn':
        appendReturnToLine(timeline, 1);
        break;
      case 'walkOut':
        appendWalk(timeline, OFFSCREEN_POSITION_M, -1);
        visitIndex++;
        break;
    }
  }
  return {
    durationMs: timeline.cursorMs,
    throws: scene.isRoomEmpty ? [] : throws,
    getSkeleton(timeMs) {
      const posture = timeline.getValues(timeMs);
      posture.leanM +=
        (scene.player.swayCm / 100) *
        Math.sin((2 * Math.PI * timeMs) / SWAY_PERIOD_MS);
      return createSkeleton(posture, scene.player);
    },
  };
}

/** Returns the posture of somebody who starts to cross the picture at `elapsedMs` 0. */
export function getPasserByPosture(elapsedMs: number): Posture {
  return {
    ...WALKING_POSTURE,
    positionM: OFFSCREEN_POSITION_M + elapsedMs * WALKING_SPEED_M_PER_MS,
  };
}
