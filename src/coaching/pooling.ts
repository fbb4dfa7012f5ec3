/**
 * Rounds are pooled by their arithmetic mean. A root mean square of three-dart
 * spreads is about 13% higher than a typical round, which would make every day
 * look worse than its rounds.
 */
import { computeMean } from '../analysis/statistics';
import type { MetricName } from '../analysis/types';
import type { Round } from '../storage/schemas';

/** Returns null when no round measured the metric. */
export function computePooledSpread(
  rounds: readonly Round[],
  metricName: MetricName,
): number | null {
  const spreads = rounds.flatMap(
    round => round.metrics[metricName]?.spread ?? [],
  );
  return spreads.length > 0 ? computeMean(spreads) : null;
}

/** Returns an integer on the scale of a single round's index, or null for no rounds. */
export function computePooledIndex(rounds: readonly Round[]): number | null {
  const indexes = rounds.map(round => round.consistencyIndex);
  return indexes.length > 0 ? Math.round(computeMean(indexes)) : null;
}
