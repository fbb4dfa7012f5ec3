import { SPREAD_LIMITS } from '../analysis/thresholds';
import { METRIC_NAMES, type MetricName } from '../analysis/types';
import {
  formatCount,
  formatMetric,
  formatNumber,
  METRIC_LABELS,
  type Quantity,
} from '../coaching/metricFormat';
import type { Round, Units } from '../storage/schemas';

export const ROUND_LETTERS = ['A', 'B'] as const;

export interface MetricDifference {
  metricName: MetricName;
  /** Each round's spread. Null where the metric was not measured. */
  spreads: (Quantity | null)[];
  /** The size of the difference between the spreads as displayed. Null unless both were measured. */
  gap: Quantity | null;
  /** The index of the round with the smaller spread, or null when neither is smaller. */
  steadierIndex: number | null;
}

/** Returns the saved round before `round`, or the nearest other one when there is none before it. */
export function findRoundToCompare(
  round: Round,
  rounds: Round[],
): Round | undefined {
  const index = rounds.findIndex(({ id }) => id === round.id);
  return index === -1
    ? rounds.at(-1)
    : (rounds[index - 1] ?? rounds[index + 1]);
}

export function compareMetrics(
  rounds: Round[],
  units: Units,
): MetricDifference[] {
  return METRIC_NAMES.map(metricName => {
    const spreads = rounds.map(({ metrics }) => {
      const metric = metrics[metricName];
      return metric && formatMetric(metricName, metric.spread, units);
    });
    const [first, second] = spreads;
    if (!first || !second) {
      return { metricName, spreads, gap: null, steadierIndex: null };
    }
    // Subtracting the rounded amounts keeps the row's three numbers consistent.
    const difference = Number(first.amount) - Number(second.amount);
    const digitCount = first.amount.split('.')[1]?.length ?? 0;
    return {
      metricName,
      spreads,
      gap: {
        amount: formatNumber(Math.abs(difference), digitCount),
        unit: first.unit,
      },
      steadierIndex: difference === 0 ? null : Number(difference > 0),
    };
  });
}

/** Returns the metric in which `better` gained the most on `worse`, relative to the metric's limit. */
function findLargestGain(better: Round, worse: Round): MetricName | undefined {
  return METRIC_NAMES.flatMap(metricName => {
    const [from, to] = [worse.metrics[metricName], better.metrics[metricName]];
    return from && to && to.spread < from.spread
      ? {
          metricName,
          gain: (from.spread - to.spread) / SPREAD_LIMITS[metricName],
        }
      : [];
  }).sort((first, second) => second.gain - first.gain)[0]?.metricName;
}

/** Returns one sentence on which round was more consistent, and where. */
export function describeComparison(rounds: Round[]): string {
  const difference = rounds[0].consistencyIndex - rounds[1].consistencyIndex;
  if (difference === 0) {
    return 'The two rounds are equally consistent.';
  }
  const betterIndex = Number(difference < 0);
  const metricName = findLargestGain(
    rounds[betterIndex],
    rounds[1 - betterIndex],
  );
  const cause = metricName
    ? `, led by ${METRIC_LABELS[metricName].toLowerCase()}`
    : '';
  return `Round ${ROUND_LETTERS[betterIndex]} is ${formatCount(Math.abs(difference), 'point')} more consistent${cause}.`;
}
