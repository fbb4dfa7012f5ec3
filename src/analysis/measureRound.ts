import { computeConsistencyIndex, computeLevel } from './consistency';
import { alignStrokes } from './fit/alignStrokes';
import { hasBackswing, hasHiddenBackswing } from './fit/backswing';
import { fitJoints } from './fit/joints';
import {
  computeMedianArmLength,
  fitReleasePoints,
  measureWristNoise,
} from './fit/sharedPath';
import { getStrokeOnsetMs } from './fit/stroke';
import { computeDistance } from './geometry';
import { computeRoundMetrics } from './metrics';
import { computeElbowAngleDeg } from './pose/arm';
import { createSequence } from './statistics';
import { ARM_TO_HEIGHT_RATIO } from './thresholds';
import type { SampledThrow } from './ThrowSampler';
import type { Dart, DartMotion, MeasuredRound, MotionSample } from './types';

/** A motion begins this long before the throw's start, where the samples reach that far. */
const AIM_DURATION_MS = 300;

/** A motion has short steps within this time of the release, and long ones elsewhere. */
const STROKE_RADIUS_MS = 120;
const STROKE_STEP_MS = 10;
const SLOW_STEP_MS = 40;

/** A round includes this much video before its first throw and after its last. */
const ROUND_MARGIN_MS = 1000;

function getMotionTimes(
  { track, stroke }: SampledThrow,
  startMs: number,
): number[] {
  const releaseMs = stroke.centerMs;
  const wristTimesMs = track.samples
    .filter(({ wrist }) => wrist)
    .map(({ t }) => t);
  const firstMs = Math.max(wristTimesMs[0], startMs - AIM_DURATION_MS);
  const createOffsets = (maxMs: number): number[] => [
    ...createSequence(
      STROKE_STEP_MS,
      Math.min(maxMs, STROKE_RADIUS_MS),
      STROKE_STEP_MS,
    ),
    ...createSequence(STROKE_RADIUS_MS + SLOW_STEP_MS, maxMs, SLOW_STEP_MS),
  ];
  return [
    ...createOffsets(releaseMs - firstMs)
      .map(offsetMs => releaseMs - offsetMs)
      .reverse(),
    releaseMs,
    ...createOffsets(Math.max(...wristTimesMs) - releaseMs).map(
      offsetMs => releaseMs + offsetMs,
    ),
  ];
}

function measureDart(
  sampledThrow: SampledThrow,
  index: number,
  startMs: number,
  getJoints: (timeMs: number) => MotionSample,
): { dart: Dart; motion: DartMotion } {
  const releaseMs = sampledThrow.stroke.centerMs;
  const start = getJoints(startMs);
  const release = getJoints(releaseMs);
  return {
    dart: {
      index,
      startMs,
      releaseMs,
      releaseX: release.wrist.x,
      releaseY: release.wrist.y,
      rhythmMs: Math.round(releaseMs - startMs),
      elbowDriftPx: release.elbow.y - start.elbow.y,
      elbowAngleDeg: computeElbowAngleDeg(release),
      headDriftPx:
        start.nose && release.nose && sampledThrow.isNoseReliable
          ? computeDistance(start.nose, release.nose)
          : null,
    },
    motion: getMotionTimes(sampledThrow, startMs).map(getJoints),
  };
}

export function measureRound(
  sampledThrows: SampledThrow[],
  bodyHeightCm: number,
  videoDurationMs: number,
): MeasuredRound {
  const noiseArms = measureWristNoise(sampledThrows);
  const throws = alignStrokes(sampledThrows, noiseArms);
  const wrists = fitReleasePoints(throws, 'wrist', noiseArms);
  const elbows = fitReleasePoints(throws, 'elbow', noiseArms);
  // Timed from the stroke alone, a dart with a hidden backswing would look rushed beside the others.
  const isFromBackswing = hasBackswing(throws) && !hasHiddenBackswing(throws);
  const measurements = throws.map((sampledThrow, index) => {
    const { backswing, stroke } = sampledThrow;
    const startMs =
      isFromBackswing && backswing
        ? backswing.startMs
        : getStrokeOnsetMs(stroke);
    const getJoints = fitJoints(sampledThrow, {
      wrist: wrists[index],
      elbow: elbows[index],
    });
    return measureDart(sampledThrow, index + 1, startMs, getJoints);
  });
  const darts = measurements.map(({ dart }) => dart);
  const armLength = computeMedianArmLength(throws);
  const metersPerPixel = (ARM_TO_HEIGHT_RATIO * bodyHeightCm) / 100 / armLength;
  const metrics = computeRoundMetrics(darts, metersPerPixel);
  const consistencyIndex = computeConsistencyIndex(metrics);
  return {
    startMs: Math.max(0, darts[0].startMs - ROUND_MARGIN_MS),
    endMs: Math.min(
      videoDurationMs,
      darts[darts.length - 1].releaseMs + ROUND_MARGIN_MS,
    ),
    consistencyIndex,
    level: computeLevel(consistencyIndex),
    metrics,
    metersPerPixel,
    direction: throws[0].candidate.direction,
    darts,
    motions: measurements.map(({ motion }) => motion),
  };
}
