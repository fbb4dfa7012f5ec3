import { computeMean, computeStandardDeviation } from '../analysis/statistics';
import { SPREAD_LIMITS } from '../analysis/thresholds';
import type { MetricName } from '../analysis/types';
import type { Round } from '../storage/schemas';

export const MIN_BASELINE_ROUND_COUNT = 5;
const MAX_BASELINE_ROUND_COUNT = 20;

/** The floor on a standard deviation, as a fraction of the quantity's full scale. */
const MIN_SD_FRACTION = 0.05;
const INDEX_SCALE = 100;

export interface Baseline {
  mean: number;
  /** Floored, so that a run of near-identical rounds cannot inflate a z-score. */
  sd: number;
}

/** Returns the rounds before `round` in `allRounds`, oldest first; none when it is not among them. */
export function getEarlierRounds(
  round: Round,
  allRounds: readonly Round[],
): Round[] {
  const index = allRounds.findIndex(({ id }) => id === round.id);
  return allRounds.slice(0, Math.max(0, index));
}

/** Returns the latest Good rounds of `rounds`, oldest first. */
export function getBaselineRounds(rounds: readonly Round[]): Round[] {
  return rounds
    .filter(round => round.quality === 'good')
    .slice(-MAX_BASELINE_ROUND_COUNT);
}

function computeBaseline(values: number[], fullScale: number): Baseline | null {
  if (values.length < MIN_BASELINE_ROUND_COUNT) {
    return null;
  }
  return {
    mean: computeMean(values),
    sd: Math.max(computeStandardDeviation(values), MIN_SD_FRACTION * fullScale),
  };
}

/** The baseline of a metric's spread. Null while too few rounds measured it. */
export function computeMetricBaseline(
  baselineRounds: readonly Round[],
  metricName: MetricName,
): Baseline | null {
  return computeBaseline(
    baselineRounds.flatMap(round => round.metrics[metricName]?.spread ?? []),
    SPREAD_LIMITS[metricName],
  );
}

/** The baseline of the consistency index. Null while there are too few rounds. */
export function computeIndexBaseline(
  baselineRounds: readonly Round[],
): Baseline | null {
  return computeBaseline(
    baselineRounds.map(round => round.consistencyIndex),
    INDEX_SCALE,
  );
}
