import { METRIC_NAMES, type MetricName } from '../analysis/types';
import type { Round, Units } from '../storage/schemas';
import type { Focus } from './focus';
import {
  convertMetric,
  formatMetric,
  formatNumber,
  METRIC_LABELS,
  type Quantity,
} from './metricFormat';

/** A number that every round has and that can be followed over time. */
export interface Series {
  title: string;
  /** Null for the index, which is the only series where higher is better. */
  metricName: MetricName | null;
  /** Whether the number is a spread between darts, which is shown with "±". */
  isSpread: boolean;
  /** The smallest difference that the display shows, in the metric's unit. */
  resolution: number;
  trendLabels: { better: string; worse: string };
  /** Never negative. Null when the round did not measure it. */
  getValue(round: Round): number | null;
}

export interface MetricSeries extends Series {
  metricName: MetricName;
}

const METRIC_RESOLUTIONS: Record<MetricName, number> = {
  release: 0.1,
  rhythm: 0.01,
  elbowDrift: 0.1,
  elbowAngle: 1,
  headDrift: 0.1,
};

const STEADINESS_LABELS = { better: 'Getting steadier', worse: 'Less steady' };

export const INDEX_SERIES: Series = {
  title: 'Consistency',
  metricName: null,
  isSpread: false,
  resolution: 1,
  trendLabels: STEADINESS_LABELS,
  getValue: round => round.consistencyIndex,
};

export function createSpreadSeries(metricName: MetricName): MetricSeries {
  return {
    title: METRIC_LABELS[metricName],
    metricName,
    isSpread: true,
    resolution: METRIC_RESOLUTIONS[metricName],
    trendLabels: STEADINESS_LABELS,
    getValue: round => round.metrics[metricName]?.spread ?? null,
  };
}

export const SPREAD_SERIES = METRIC_NAMES.map(createSpreadSeries);

/** What each focus tracks. Without a focus, the screens follow the index. */
export const FOCUS_SERIES: Record<Exclude<Focus, 'none'>, MetricSeries> = {
  droppingElbow: {
    ...createSpreadSeries('elbowDrift'),
    title: 'Elbow drop',
    isSpread: false,
    trendLabels: { better: 'Dropping less', worse: 'Dropping more' },
    // An elbow that rises has no drop; rising further is not an improvement.
    getValue: ({ metrics: { elbowDrift } }) =>
      elbowDrift && Math.max(0, elbowDrift.value),
  },
  movingHead: {
    ...createSpreadSeries('headDrift'),
    title: 'Head drift',
    isSpread: false,
    trendLabels: { better: 'Moving less', worse: 'Moving more' },
    getValue: round => round.metrics.headDrift?.value ?? null,
  },
  rushing: createSpreadSeries('rhythm'),
  release: createSpreadSeries('release'),
};

export function getFocusSeries(focus: Focus): Series {
  return focus === 'none' ? INDEX_SERIES : FOCUS_SERIES[focus];
}

/** Converts a value to the unit that the player sees. */
export function convertSeriesValue(
  { metricName }: Series,
  value: number,
  units: Units,
): number {
  return metricName ? convertMetric(metricName, value, units) : value;
}

export function formatSeriesValue(
  { metricName, isSpread }: Series,
  value: number,
  units: Units,
): Quantity {
  if (!metricName) {
    return { amount: formatNumber(value, 0), unit: '' };
  }
  const { amount, unit } = formatMetric(metricName, value, units);
  return { amount: isSpread ? `±${amount}` : amount, unit };
}
