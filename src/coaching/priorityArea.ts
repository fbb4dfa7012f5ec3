import { findMinimum } from '../analysis/statistics';
import { SPREAD_LIMITS } from '../analysis/thresholds';
import { METRIC_NAMES, type MetricName } from '../analysis/types';
import type { Round } from '../storage/schemas';
import { computePooledSpread } from './pooling';
import { flattenRounds, type PracticeDay } from './practiceDays';

export const MIN_PRIORITY_ROUND_COUNT = 5;
const RECENT_DAY_COUNT = 5;

/** Where coaching starts for a player with no focus and too few rounds. */
export const DEFAULT_PRIORITY_METRIC: MetricName = 'release';

/**
 * Returns the metric that costs `rounds` the most index points, or null when no
 * metric was measured often enough. A z-score cannot do this: over many rounds
 * it averages to zero for every metric.
 */
export function findPriorityMetric(
  rounds: readonly Round[],
): MetricName | null {
  const candidates = METRIC_NAMES.filter(
    metricName =>
      rounds.filter(round => round.metrics[metricName]).length >=
      MIN_PRIORITY_ROUND_COUNT,
  );
  if (candidates.length === 0) {
    return null;
  }
  return findMinimum(
    candidates,
    metricName =>
      -(computePooledSpread(rounds, metricName) ?? 0) /
      SPREAD_LIMITS[metricName],
  );
}

/** Returns the metric that still needs work, judged on the latest practice days. */
export function findRecentPriorityMetric(
  practiceDays: readonly PracticeDay[],
): MetricName | null {
  return findPriorityMetric(
    flattenRounds(practiceDays.slice(-RECENT_DAY_COUNT)),
  );
}
