import { createSequence, interpolate } from '../statistics';
import {
  MAX_BACKSWING_DEPTH_ARMS,
  MAX_BACKSWING_PAUSE_MS,
  MIN_BACKSWING_DEPTH_ARMS,
  MIN_BACKSWING_SPEED_ARMS,
  MIN_OBSERVED_BACKSWING_MS,
  OUTLIER_SCALE_ARMS,
} from '../thresholds';
import { fitCurve } from './curve';
import { getStrokeStartMs, type Stroke } from './stroke';

const TIME_SCALE_MS = 330;
const NOISE_RATIO = 0.06;
const STEP_MS = 20;
const MIN_SAMPLE_COUNT = 3;

/** A shallower retraction, in arm lengths, cannot be told from keypoint noise. */
const NOISE_DEPTH_ARMS = 0.05;

/** The wrist was aiming when it retracted at less than this share of its peak speed for `REST_DURATION_MS`. */
const REST_SPEED_SHARE = 0.15;
const REST_DURATION_MS = 200;

/** The start is extrapolated from the times at which these shares of the depth remained. */
const EARLY_SHARE = 0.85;
const MIDDLE_SHARE = 0.5;
const EXTRAPOLATION = 1;

export interface Backswing {
  startMs: number;
  /** When the wrist came within keypoint noise of its rearmost position. */
  endMs: number;
  /** In arm lengths. */
  depth: number;
  /** True when the wrist was already retracting in the earliest sample. */
  isTruncated: boolean;
}

interface FittedThrow {
  stroke: Stroke;
  backswing: Backswing | null;
}

/**
 * Follows `values`, the wrist's position at steps back in time, over the last
 * retraction. Returns the indexes of its rearmost and foremost positions.
 */
function findRetraction(values: number[]): {
  rearIndex: number;
  frontIndex: number;
  isTruncated: boolean;
} {
  const restStepCount = Math.round(REST_DURATION_MS / STEP_MS);
  let rearIndex = 0;
  let peakGain = 0;
  for (let index = 0; index + restStepCount < values.length; index++) {
    if (values[index] < values[rearIndex]) {
      rearIndex = index;
    }
    const depth = values[index] - values[rearIndex];
    const gain = values[index + restStepCount] - values[index];
    peakGain = Math.max(peakGain, gain);
    if (
      depth >= MAX_BACKSWING_DEPTH_ARMS ||
      (depth >= NOISE_DEPTH_ARMS && gain < REST_SPEED_SHARE * peakGain)
    ) {
      return { rearIndex, frontIndex: index, isTruncated: false };
    }
  }
  return { rearIndex, frontIndex: values.length - 1, isTruncated: true };
}

/** Fits the wrist's last retraction before the stroke. Returns null when there is none. */
export function fitBackswing(stroke: Stroke): Backswing | null {
  const strokeStartMs = getStrokeStartMs(stroke);
  const positions = stroke.positions.filter(({ t }) => t <= strokeStartMs);
  if (positions.length < MIN_SAMPLE_COUNT) {
    return null;
  }
  const curve = fitCurve(
    positions.map(({ t, value }) => ({
      input: t / TIME_SCALE_MS,
      x: value,
      y: 0,
      noiseRatio: NOISE_RATIO,
    })),
    OUTLIER_SCALE_ARMS,
  );
  const lastMs = positions[positions.length - 1].t;
  const values = createSequence(0, lastMs - positions[0].t, STEP_MS).map(
    offsetMs => curve((lastMs - offsetMs) / TIME_SCALE_MS).x,
  );
  const { rearIndex, frontIndex, isTruncated } = findRetraction(values);
  const depth = values[frontIndex] - values[rearIndex];
  if (depth < NOISE_DEPTH_ARMS) {
    return null;
  }

  const findCrossingMs = (remainingDepth: number): number => {
    const level = values[rearIndex] + remainingDepth;
    const index = values.findIndex(
      (value, i) => i > rearIndex && value >= level,
    );
    const overshoot =
      (values[index] - level) / (values[index] - values[index - 1]);
    return lastMs - (index - overshoot) * STEP_MS;
  };
  const startMs = interpolate(
    findCrossingMs(EARLY_SHARE * depth),
    findCrossingMs(MIDDLE_SHARE * depth),
    -EXTRAPOLATION,
  );
  return {
    startMs: Math.max(positions[0].t, startMs),
    endMs: findCrossingMs(NOISE_DEPTH_ARMS / 2),
    depth,
    isTruncated,
  };
}

/**
 * Decides for all the darts together whether the player has a backswing, so
 * that one near the threshold cannot make the rhythm look uneven.
 */
export function hasBackswing(throws: FittedThrow[]): boolean {
  const count = throws.filter(
    ({ backswing, stroke }) =>
      backswing &&
      backswing.depth >= MIN_BACKSWING_DEPTH_ARMS &&
      (1000 * backswing.depth) / (backswing.endMs - backswing.startMs) >=
        MIN_BACKSWING_SPEED_ARMS &&
      getStrokeStartMs(stroke) - backswing.endMs <= MAX_BACKSWING_PAUSE_MS,
  ).length;
  return count > throws.length / 2;
}

/** True when the player has a backswing, but one dart's wrist appears too late to show it. */
export function hasHiddenBackswing(throws: FittedThrow[]): boolean {
  const isHidden = ({ backswing, stroke }: FittedThrow): boolean =>
    backswing === null &&
    getStrokeStartMs(stroke) - stroke.positions[0].t <
      MIN_OBSERVED_BACKSWING_MS;
  return hasBackswing(throws) && throws.some(isHidden);
}
