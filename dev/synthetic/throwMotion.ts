import { interpolate } from '../../src/analysis/statistics';
import { RADIANS_PER_DEGREE } from './geometry';
import type { DartVariation, Scene } from './scene';
import {
  FOREARM_RATIO,
  type Posture,
  REST_POSTURE,
  UPPER_ARM_RATIO,
} from './skeleton';
import { type Easing, easeMinimumJerk, type Timeline } from './Timeline';

const AIM_LEAN_M = 0.09;
const STROKE_ARC_DEG = 102;
const PUMP_ARC_DEG = 20;
const PUMP_HALF_PERIOD_MS = 240;
/** The elbow starts to rise at this fraction of the stroke. */
const ELBOW_LIFT_DELAY = 0.3;

export type PostureTimeline = Timeline<keyof Posture>;

export interface ThrowTiming {
  raiseStartMs: number;
  backswingStartMs: number;
  strokeStartMs: number;
  strokeEndMs: number;
}

type ArmPosture = Pick<Posture, 'upperArmDeg' | 'forearmDeg' | 'leanM'>;

/** Returns the posture at the end of the backswing, which determines the release. */
function getCockedPosture(
  { player, style }: Scene,
  variation: DartVariation,
): ArmPosture {
  const {
    releaseForwardCm = 0,
    releaseDropCm = 0,
    elbowExtensionDeg = 0,
  } = variation;
  const forearmCm = FOREARM_RATIO * player.heightCm;
  const wristReachCm = UPPER_ARM_RATIO * player.heightCm + 0.2 * forearmCm;
  // Rotating the whole arm lowers the wrist and preserves the elbow angle.
  const rotationDeg = releaseDropCm / wristReachCm / RADIANS_PER_DEGREE;
  // The lean cancels the forward displacement that both rotations give the wrist.
  const displacementCm =
    (elbowExtensionDeg + 0.7 * rotationDeg) * RADIANS_PER_DEGREE * forearmCm;
  return {
    upperArmDeg: style.upperArmDeg - rotationDeg,
    forearmDeg: style.cockedForearmDeg - rotationDeg - elbowExtensionDeg,
    leanM: AIM_LEAN_M + (releaseForwardCm - displacementCm) / 100,
  };
}

/** Raises the arm, pumps and holds the aim. */
export function appendAim(
  timeline: PostureTimeline,
  scene: Scene,
  variation: DartVariation,
): void {
  const { player, style } = scene;
  const cocked = getCockedPosture(scene, variation);
  const elbowDropDeg =
    (variation.elbowDropCm ?? 0) /
    (UPPER_ARM_RATIO * player.heightCm) /
    RADIANS_PER_DEGREE;
  const forearmDeg = cocked.forearmDeg - style.backswingDeg;
  timeline.startTransition({ forearmDeg, wristDeg: 22 }, 0.85 * style.raiseMs);
  timeline.appendTransition(
    {
      upperArmDeg: cocked.upperArmDeg + elbowDropDeg,
      leanM: cocked.leanM,
      otherUpperArmDeg: -104,
      otherForearmDeg: -16,
    },
    style.raiseMs,
  );
  for (let index = 0; index < style.pumpCount; index++) {
    const pumpDeg =
      style.backswingDeg < PUMP_ARC_DEG ? -PUMP_ARC_DEG : PUMP_ARC_DEG;
    timeline.appendTransition(
      { forearmDeg: forearmDeg + pumpDeg },
      PUMP_HALF_PERIOD_MS,
    );
    timeline.appendTransition({ forearmDeg }, PUMP_HALF_PERIOD_MS);
  }
  timeline.advanceCursor(style.aimMs);
}

/** Lowers the arm toward the other hand, which holds the next dart. */
export function appendLowering(
  timeline: PostureTimeline,
  { style }: Scene,
): void {
  const { upperArmDeg, forearmDeg } = REST_POSTURE;
  timeline.appendTransition(
    {
      ...REST_POSTURE,
      upperArmDeg: interpolate(
        style.upperArmDeg,
        upperArmDeg,
        style.lowerFraction,
      ),
      forearmDeg: interpolate(60, forearmDeg, style.lowerFraction),
    },
    style.lowerMs,
  );
}

function appendStroke(
  timeline: PostureTimeline,
  { style }: Scene,
  cocked: ArmPosture,
  strokeMs: number,
): void {
  const easeStroke: Easing = fraction =>
    easeMinimumJerk(fraction ** style.strokeSkew);
  timeline.startTransition(
    { upperArmDeg: cocked.upperArmDeg + style.elbowLiftDeg },
    0.9 * strokeMs,
    easeStroke,
    ELBOW_LIFT_DELAY * strokeMs,
  );
  timeline.startTransition(
    { wristDeg: -42, handOpenness: 1 },
    0.6 * strokeMs,
    easeMinimumJerk,
    0.4 * strokeMs,
  );
  timeline.appendTransition(
    { forearmDeg: cocked.forearmDeg - STROKE_ARC_DEG },
    strokeMs,
    easeStroke,
  );
}

/** Appends one dart from the raise to the lowered arm. */
export function appendThrow(
  timeline: PostureTimeline,
  scene: Scene,
  variation: DartVariation,
): ThrowTiming {
  const { style, camera } = scene;
  const { durationScale = 1, headDriftCm = 0, framePhase } = variation;
  const cocked = getCockedPosture(scene, variation);
  const backswingMs = style.backswingMs * durationScale;
  const strokeMs = style.strokeMs * durationScale ** 0.25;

  const raiseStartMs = timeline.cursorMs;
  appendAim(timeline, scene, variation);
  if (framePhase !== undefined) {
    const frameMs = 1000 / camera.fps;
    const strokeFrame = (timeline.cursorMs + backswingMs) / frameMs;
    timeline.advanceCursor(
      (Math.ceil(strokeFrame) - strokeFrame + framePhase) * frameMs,
    );
  }

  const backswingStartMs = timeline.cursorMs;
  timeline.startTransition(
    { upperArmDeg: cocked.upperArmDeg, headShiftM: headDriftCm / 100 },
    backswingMs + 0.5 * strokeMs,
  );
  timeline.appendTransition(
    { forearmDeg: cocked.forearmDeg, wristDeg: 22 + 0.4 * style.backswingDeg },
    backswingMs,
  );

  const strokeStartMs = timeline.cursorMs;
  appendStroke(timeline, scene, cocked, strokeMs);
  timeline.appendTransition(
    { forearmDeg: cocked.upperArmDeg + style.elbowLiftDeg + 6 },
    style.followThroughMs,
  );
  appendLowering(timeline, scene);
  return {
    raiseStartMs,
    backswingStartMs,
    strokeStartMs,
    strokeEndMs: strokeStartMs + strokeMs,
  };
}
