import { clamp, computeMean } from './statistics';
import { SPREAD_LIMITS } from './thresholds';
import { METRIC_NAMES, type MetricName, type RoundMetrics } from './types';

/** Maps a spread to the range from 0 (identical darts) to 1 (at or past the limit). */
export function normalizeSpread(
  metricName: MetricName,
  spread: number,
): number {
  return clamp(spread / SPREAD_LIMITS[metricName], 0, 1);
}

/** An integer from 0 to 100, in which the measured metrics have equal weights. */
export function computeConsistencyIndex(metrics: RoundMetrics): number {
  const normalizedSpreads = METRIC_NAMES.flatMap(metricName => {
    const metric = metrics[metricName];
    return metric ? [normalizeSpread(metricName, metric.spread)] : [];
  });
  if (normalizedSpreads.length === 0) {
    throw new RangeError('metrics must contain at least one measured metric');
  }
  return Math.round(100 * (1 - computeMean(normalizedSpreads)));
}

/** The level, from 1 to 10, of an index as it is displayed. */
export function computeLevel(consistencyIndex: number): number {
  return Math.max(1, Math.ceil(Math.round(consistencyIndex) / 10));
}
