import { SPREAD_LIMITS } from '../analysis/thresholds';
import { METRIC_NAMES, type MetricName } from '../analysis/types';
import type { Round } from '../storage/schemas';
import {
  computeMetricBaseline,
  getBaselineRounds,
  getEarlierRounds,
} from './baseline';

export interface MetricScore {
  metricName: MetricName;
  /** The spread divided by its limit. It is not capped, so spreads past the limit still rank. */
  relativeSpread: number;
  /** Null while the metric has no baseline. */
  zScore: number | null;
}

/**
 * Returns the measured metrics, weakest first: by z-score against
 * `baselineRounds`, then those without a baseline by relative spread.
 */
export function rankMetrics(
  round: Round,
  baselineRounds: readonly Round[],
): MetricScore[] {
  const scores = METRIC_NAMES.flatMap(metricName => {
    const metric = round.metrics[metricName];
    if (!metric) {
      return [];
    }
    const baseline = computeMetricBaseline(baselineRounds, metricName);
    return {
      metricName,
      relativeSpread: metric.spread / SPREAD_LIMITS[metricName],
      zScore: baseline && (metric.spread - baseline.mean) / baseline.sd,
    };
  });
  return scores.sort((first, second) =>
    first.zScore === second.zScore
      ? second.relativeSpread - first.relativeSpread
      : (second.zScore ?? -Infinity) - (first.zScore ?? -Infinity),
  );
}

/** Judges `round` against the rounds before it in `allRounds`, which is ordered oldest first. */
export function findWeakestMetric(
  round: Round,
  allRounds: readonly Round[],
): MetricName {
  const baselineRounds = getBaselineRounds(getEarlierRounds(round, allRounds));
  return rankMetrics(round, baselineRounds)[0].metricName;
}
