import { computeAngleDeg, computeDistance } from '../../src/analysis/geometry';
import type {
  Dart,
  KeypointName,
  Point,
  PoseFrame,
} from '../../src/analysis/types';
import {
  type AnimatedThrow,
  type Animation,
  createAnimation,
} from './animation';
import { getPixelsPerMeter, getProjection, projectPoint } from './projection';
import type { Scene } from './scene';
import { toWorldPoint } from './skeleton';

const COARSE_SEARCH_STEP_MS = 5;
const FINE_SEARCH_STEP_MS = 0.1;

/** The throwing side's joints in video pixels. */
export type TrueJoints = Record<'shoulder' | 'elbow' | 'wrist' | 'nose', Point>;

export interface TrueDart extends Dart {
  peakSpeedMps: number;
}

export interface GroundTruth {
  durationMs: number;
  metersPerPixel: number;
  /** The darts between one walk and the next. */
  visits: TrueDart[][];
  getJoints(timeMs: number): TrueJoints;
  /** Returns what a perfect pose model would report. */
  getPoseFrame(timeMs: number): PoseFrame;
}

interface Release {
  releaseMs: number;
  peakSpeedMps: number;
}

function findPeakWristSpeed(
  animation: Animation,
  startMs: number,
  endMs: number,
  stepMs: number,
): Release {
  const getWrist = (timeMs: number): Point => {
    const skeleton = animation.getSkeleton(timeMs);
    return toWorldPoint(skeleton, skeleton.throwingArm.wrist);
  };
  let peak = { releaseMs: startMs, peakSpeedMps: 0 };
  let previous = getWrist(startMs);
  for (let t = startMs + stepMs; t < endMs; t += stepMs) {
    const wrist = getWrist(t);
    const speedMps = (1000 * computeDistance(previous, wrist)) / stepMs;
    if (speedMps > peak.peakSpeedMps) {
      peak = { releaseMs: t - stepMs / 2, peakSpeedMps: speedMps };
    }
    previous = wrist;
  }
  return peak;
}

/** Returns the instant of peak wrist speed in the stroke, found on the true joints. */
export function findRelease(
  animation: Animation,
  { strokeStartMs, strokeEndMs }: AnimatedThrow,
): Release {
  const { releaseMs } = findPeakWristSpeed(
    animation,
    strokeStartMs,
    strokeEndMs,
    COARSE_SEARCH_STEP_MS,
  );
  return findPeakWristSpeed(
    animation,
    releaseMs - COARSE_SEARCH_STEP_MS,
    releaseMs + COARSE_SEARCH_STEP_MS,
    FINE_SEARCH_STEP_MS,
  );
}

function projectKeypoints(
  scene: Scene,
  animation: Animation,
  timeMs: number,
): [KeypointName, Point][] {
  const skeleton = animation.getSkeleton(timeMs);
  const projection = getProjection(scene.camera, timeMs);
  const isRightHanded = scene.player.hand === 'R';
  const sides = [
    [isRightHanded ? 'right' : 'left', skeleton.throwingArm, skeleton.frontLeg],
    [isRightHanded ? 'left' : 'right', skeleton.otherArm, skeleton.rearLeg],
  ] as const;
  const joints: [KeypointName, Point][] = [['nose', skeleton.nose]];
  for (const [side, arm, leg] of sides) {
    joints.push(
      [`${side}Eye`, skeleton.eye],
      [`${side}Ear`, skeleton.ear],
      [`${side}Shoulder`, arm.shoulder],
      [`${side}Elbow`, arm.elbow],
      [`${side}Wrist`, arm.wrist],
      [`${side}Hip`, leg.hip],
      [`${side}Knee`, leg.knee],
      [`${side}Ankle`, leg.ankle],
    );
  }
  return joints.map(([name, joint]) => [
    name,
    projectPoint(projection, toWorldPoint(skeleton, joint)),
  ]);
}

function projectJoints(
  scene: Scene,
  animation: Animation,
  timeMs: number,
): TrueJoints {
  const skeleton = animation.getSkeleton(timeMs);
  const projection = getProjection(scene.camera, timeMs);
  const projectJoint = (joint: Point): Point =>
    projectPoint(projection, toWorldPoint(skeleton, joint));
  return {
    shoulder: projectJoint(skeleton.throwingArm.shoulder),
    elbow: projectJoint(skeleton.throwingArm.elbow),
    wrist: projectJoint(skeleton.throwingArm.wrist),
    nose: projectJoint(skeleton.nose),
  };
}

function measureDart(
  scene: Scene,
  animation: Animation,
  animatedThrow: AnimatedThrow,
  index: number,
): TrueDart {
  const { releaseMs, peakSpeedMps } = findRelease(animation, animatedThrow);
  const startMs = animatedThrow.backswingStartMs;
  const start = projectJoints(scene, animation, startMs);
  const release = projectJoints(scene, animation, releaseMs);
  return {
    index,
    startMs,
    releaseMs,
    releaseX: release.wrist.x,
    releaseY: release.wrist.y,
    rhythmMs: releaseMs - startMs,
    elbowDriftPx: release.elbow.y - start.elbow.y,
    elbowAngleDeg: computeAngleDeg(
      release.shoulder,
      release.elbow,
      release.wrist,
    ),
    headDriftPx: computeDistance(start.nose, release.nose),
    peakSpeedMps,
  };
}

/** Measures the scene on its true joints, without pixels, the pose model or curve fitting. */
export function getGroundTruth(scene: Scene): GroundTruth {
  const animation = createAnimation(scene);
  const visits = new Map<number, TrueDart[]>();
  for (const animatedThrow of animation.throws) {
    const darts = visits.get(animatedThrow.visitIndex) ?? [];
    darts.push(measureDart(scene, animation, animatedThrow, darts.length + 1));
    visits.set(animatedThrow.visitIndex, darts);
  }
  const { width, height } = scene.camera;
  const isVisible = ({ x, y }: Point): boolean =>
    !scene.isRoomEmpty && x >= 0 && x < width && y >= 0 && y < height;
  return {
    durationMs: animation.durationMs,
    metersPerPixel: 1 / getPixelsPerMeter(scene.camera),
    visits: [...visits.values()],
    getJoints: timeMs => projectJoints(scene, animation, timeMs),
    getPoseFrame: timeMs => ({
      t: timeMs,
      keypoints: projectKeypoints(scene, animation, timeMs)
        .filter(([, point]) => isVisible(point))
        .map(([name, point]) => ({ name, ...point, conf: 1 })),
    }),
  };
}
