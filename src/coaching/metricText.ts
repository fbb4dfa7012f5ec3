import { computeDistance } from '../analysis/geometry';
import { computeMean } from '../analysis/statistics';
import type { MetricName, RoundMeasurement } from '../analysis/types';
import type { Units } from '../storage/schemas';
import { formatLength, formatMetric, joinQuantity } from './metricFormat';
import { describeThrowDuration } from './trendText';

export const METRIC_EXPLANATIONS: Record<MetricName, string> = {
  release:
    'Where your wrist was at its fastest, which is when the dart leaves. The ± figure is how far a release was from the middle of the three, on average.',
  rhythm:
    'The time from the start of your draw back to the release. The ± figure is how much that time varied. Quick or slow are both fine.',
  elbowDrift:
    'How far your elbow dropped or rose before the release. Lifting it in the follow-through does not count. The ± figure is how much the darts differed.',
  elbowAngle:
    'How open your arm was at the release, where 180° is straight. No angle is the correct one. The ± figure is how much the darts differed.',
  headDrift:
    'How far your head moved between the start of the throw and the release. The ± figure is how much the darts differed.',
};

function computeWidestReleaseGapCm(round: RoundMeasurement): number {
  const releases = round.darts.map(dart => ({
    x: dart.releaseX,
    y: dart.releaseY,
  }));
  const gapsPx = releases.flatMap(first =>
    releases.map(second => computeDistance(first, second)),
  );
  return Math.max(...gapsPx) * round.metersPerPixel * 100;
}

/** Describes what the darts did, to stand beside the metric's spread. */
export function describeMetricValue(
  round: RoundMeasurement,
  metricName: MetricName,
  units: Units,
): string {
  const metric = round.metrics[metricName];
  if (!metric) {
    return 'Not measured';
  }
  const size = joinQuantity(
    formatMetric(metricName, Math.abs(metric.value), units),
  );
  switch (metricName) {
    case 'release': {
      const gap = formatLength(computeWidestReleaseGapCm(round), units);
      return `Up to ${joinQuantity(gap)} apart`;
    }
    case 'rhythm':
      return describeThrowDuration(
        computeMean(round.darts.map(dart => dart.rhythmMs)),
      );
    case 'elbowDrift':
      return `${metric.value < 0 ? 'Rose' : 'Dropped'} ${size}`;
    case 'elbowAngle':
      return `${size} at release`;
    case 'headDrift':
      return `Moved ${size}`;
  }
}
