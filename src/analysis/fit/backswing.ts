import { OUTLIER_SCALE_ARMS } from '../thresholds';
import { fitSigmoid, type Observation } from './sigmoid';
import { getStrokeStartMs, type Stroke } from './stroke';
import { computeMedian } from '../statistics';

/** The wrist rests when it retracts by less than this, in arm lengths, over `REST_DURATION_MS`. */
const REST_TRAVEL_ARMS = 0.025;
const REST_DURATION_MS = 220;

/** The longest pause between the backswing and the stroke that is searched. */
const MAX_SEARCHED_PAUSE_MS = 600;

const WIDTH_LIMITS_MS: [number, number] = [20, 400];

export interface Backswing {
  startMs: number;
  endMs: number;
  /** In arm lengths. */
  depth: number;
  /** True when the wrist was already retracting in the earliest sample. */
  isTruncated: boolean;
}

/** A running median of three, which removes single outliers and keeps a ramp. */
function removeSpikes(observations: Observation[]): Observation[] {
  return observations.map((observation, index) =>
    index === 0 || index === observations.length - 1
      ? observation
      : {
          ...observation,
          value: computeMedian(
            observations.slice(index - 1, index + 2).map(({ value }) => value),
          ),
        },
  );
}

/** Walks back in time from the stroke, to the sample at which the last retraction began. */
function findRetractionStart(latestFirst: Observation[]): Observation | null {
  let deepest = latestFirst[0].value;
  for (const sample of latestFirst) {
    deepest = Math.min(deepest, sample.value);
    const depth = sample.value - deepest;
    if (depth < 2 * REST_TRAVEL_ARMS) {
      if (latestFirst[0].t - sample.t > MAX_SEARCHED_PAUSE_MS) {
        return null;
      }
      continue;
    }
    const earlier = latestFirst.filter(
      ({ t }) => t < sample.t && t >= sample.t - REST_DURATION_MS,
    );
    if (earlier.every(({ value }) => value - sample.value < REST_TRAVEL_ARMS)) {
      return sample;
    }
  }
  return null;
}

/** Fits the wrist's last retraction before the stroke. Returns null when there is none. */
export function fitBackswing(stroke: Stroke): Backswing | null {
  const strokeStartMs = getStrokeStartMs(stroke);
  const travel = stroke.travel.filter(({ t }) => t <= strokeStartMs);
  const roughStart =
    travel.length < 3
      ? null
      : findRetractionStart(removeSpikes(travel).reverse());
  if (!roughStart) {
    return null;
  }
  const observations = travel.filter(({ t }) => t >= roughStart.t - 220);
  const { centerMs, widthMs, amplitude } = fitSigmoid(observations, {
    centerMs: [roughStart.t, strokeStartMs],
    widthMs: WIDTH_LIMITS_MS,
    outlierScale: OUTLIER_SCALE_ARMS,
  });
  const halfDurationMs = 2.5 * widthMs;
  return {
    startMs: Math.max(observations[0].t, centerMs - halfDurationMs),
    endMs: centerMs + halfDurationMs,
    depth: -amplitude,
    isTruncated: roughStart.t - travel[0].t < REST_DURATION_MS / 2,
  };
}
