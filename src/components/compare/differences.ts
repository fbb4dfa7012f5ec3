import {
  formatCount,
  joinQuantity,
  METRIC_LABELS,
  type Quantity,
} from '../../coaching/metricFormat';
import {
  compareMetrics,
  ROUND_LETTERS,
  type MetricDifference,
} from '../../replay/comparison';
import type { Round, Units } from '../../storage/schemas';

export interface Difference {
  title: string;
  verdict: string;
  /** One for each round, null where it was not measured. */
  cells: (Quantity | null)[];
  betterIndex: number | null;
}

function describeIndexDifference([first, second]: Round[]): Difference {
  const difference = first.consistencyIndex - second.consistencyIndex;
  const betterIndex = difference === 0 ? null : Number(difference < 0);
  return {
    title: 'Consistency',
    verdict:
      betterIndex === null
        ? 'The same'
        : `${ROUND_LETTERS[betterIndex]} by ${formatCount(Math.abs(difference), 'point')}`,
    cells: [first, second].map(round => ({
      amount: String(round.consistencyIndex),
      unit: '',
    })),
    betterIndex,
  };
}

function getVerdict({ gap, steadierIndex }: MetricDifference): string {
  if (!gap) {
    return 'Not measured in both';
  }
  return steadierIndex === null
    ? 'The same'
    : `${ROUND_LETTERS[steadierIndex]} steadier by ${joinQuantity(gap)}`;
}

function describeMetricDifference(difference: MetricDifference): Difference {
  return {
    title: METRIC_LABELS[difference.metricName],
    verdict: getVerdict(difference),
    cells: difference.spreads.map(
      spread => spread && { ...spread, amount: `±${spread.amount}` },
    ),
    betterIndex: difference.steadierIndex,
  };
}

/** Returns the index, then each metric. */
export function listDifferences(rounds: Round[], units: Units): Difference[] {
  return [
    describeIndexDifference(rounds),
    ...compareMetrics(rounds, units).map(describeMetricDifference),
  ];
}
