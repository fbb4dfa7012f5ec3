import { clamp, createSequence, findMinimum } from '../statistics';

export interface Observation {
  t: number;
  value: number;
  weight: number;
}

/** `base + amplitude * phase`, where the phase is a logistic step from 0 to 1. */
export interface Sigmoid {
  /** The time of the steepest slope. */
  centerMs: number;
  /** The phase goes from 0.27 to 0.73 between `centerMs - widthMs` and `centerMs + widthMs`. */
  widthMs: number;
  base: number;
  amplitude: number;
}

/** What the step is expected to be before the observations. Each deviation is a standard deviation. */
export interface SigmoidPrior {
  widthMs: number;
  logWidthDeviation: number;
  amplitude: number;
  amplitudeDeviation: number;
  /** That of an observation with weight 1. */
  observationDeviation: number;
}

export interface SigmoidOptions {
  centerMs: [min: number, max: number];
  widthMs: [min: number, max: number];
  /** The residual at which an observation has half the weight. */
  outlierScale: number;
  prior?: SigmoidPrior;
}

type Shape = Pick<Sigmoid, 'centerMs' | 'widthMs'>;
type Fit = Sigmoid & { loss: number };

const GRID_STEP_COUNT = 12;
const REFINEMENT_COUNT = 14;
const REWEIGHTING_COUNT = 3;

export function getPhase({ centerMs, widthMs }: Shape, timeMs: number): number {
  return 1 / (1 + Math.exp((centerMs - timeMs) / widthMs));
}

/** In the unit of a squared residual. */
function computePriorLoss(
  prior: SigmoidPrior,
  widthMs: number,
  amplitude: number,
): number {
  const widthScore =
    Math.log(widthMs / prior.widthMs) / prior.logWidthDeviation;
  const amplitudeScore =
    (amplitude - prior.amplitude) / prior.amplitudeDeviation;
  return (
    prior.observationDeviation ** 2 * (widthScore ** 2 + amplitudeScore ** 2)
  );
}

/** Solves for the base and amplitude of one shape, by least squares with Cauchy reweighting. */
function fitLevels(
  observations: Observation[],
  shape: Shape,
  { outlierScale, prior }: SigmoidOptions,
): Fit {
  const priorWeight = prior
    ? (prior.observationDeviation / prior.amplitudeDeviation) ** 2
    : 0;
  const phases = observations.map(({ t }) => getPhase(shape, t));
  const relativeErrors = observations.map(() => 0);
  let base = 0;
  let amplitude = 0;
  for (let pass = 0; pass < REWEIGHTING_COUNT; pass++) {
    let sum = 0;
    let sumX = 0;
    let sumY = 0;
    let sumXX = priorWeight;
    let sumXY = priorWeight * (prior?.amplitude ?? 0);
    for (let i = 0; i < phases.length; i++) {
      const weight = observations[i].weight / (1 + relativeErrors[i]);
      sum += weight;
      sumX += weight * phases[i];
      sumY += weight * observations[i].value;
      sumXX += weight * phases[i] * phases[i];
      sumXY += weight * phases[i] * observations[i].value;
    }
    amplitude =
      (sum * sumXY - sumX * sumY) / (sum * sumXX - sumX * sumX + 1e-9);
    base = (sumY - amplitude * sumX) / sum;
    for (let i = 0; i < phases.length; i++) {
      const error =
        (observations[i].value - base - amplitude * phases[i]) / outlierScale;
      relativeErrors[i] = error * error;
    }
  }
  let loss = prior
    ? computePriorLoss(prior, shape.widthMs, amplitude) / outlierScale ** 2
    : 0;
  for (let i = 0; i < phases.length; i++) {
    loss += observations[i].weight * Math.log(1 + relativeErrors[i]);
  }
  return {
    centerMs: shape.centerMs,
    widthMs: shape.widthMs,
    base,
    amplitude,
    loss,
  };
}

/** Fits a step to at least two observations, by a grid search and then a pattern search. */
export function fitSigmoid(
  observations: Observation[],
  options: SigmoidOptions,
): Sigmoid {
  const fitShape = (centerMs: number, widthMs: number): Fit =>
    fitLevels(
      observations,
      {
        centerMs: clamp(centerMs, ...options.centerMs),
        widthMs: clamp(widthMs, ...options.widthMs),
      },
      options,
    );
  const [minCenterMs, maxCenterMs] = options.centerMs;
  const [minWidthMs, maxWidthMs] = options.widthMs;
  let centerStepMs = Math.max(1, (maxCenterMs - minCenterMs) / GRID_STEP_COUNT);
  let widthFactor = (maxWidthMs / minWidthMs) ** 0.25;
  let best = findMinimum(
    createSequence(minCenterMs, maxCenterMs, centerStepMs).flatMap(centerMs =>
      [1, 3].map(power =>
        fitShape(centerMs, minWidthMs * widthFactor ** power),
      ),
    ),
    fit => fit.loss,
  );
  for (let step = 0; step < REFINEMENT_COUNT; step++) {
    const { centerMs, widthMs } = best;
    const previous = best;
    best = findMinimum(
      [
        previous,
        fitShape(centerMs - centerStepMs, widthMs),
        fitShape(centerMs + centerStepMs, widthMs),
        fitShape(centerMs, widthMs / widthFactor),
        fitShape(centerMs, widthMs * widthFactor),
      ],
      fit => fit.loss,
    );
    if (best === previous) {
      centerStepMs /= 2.5;
      widthFactor **= 0.4;
    }
  }
  return best;
}
