import { METRIC_NAMES, type MetricName } from '../analysis/types';
import type { Round, Units } from '../storage/schemas';
import {
  computeIndexBaseline,
  computeMetricBaseline,
  type Baseline,
} from './baseline';
import { formatMetric, formatNumber, type Quantity } from './metricFormat';

/** A delta within this many standard deviations is the player's normal scatter. */
const SCATTER_SD_COUNT = 1.5;

export type DeltaSubject = 'index' | MetricName;
type DeltaVerdict = 'better' | 'worse' | 'withinScatter';

export interface Delta {
  /** In index points, or in the unit of the metric's spread. */
  amount: number;
  verdict: DeltaVerdict;
}

/** A delta is null when either of its two sides is missing. */
export interface SubjectDeltas {
  subject: DeltaSubject;
  baselineMean: number | null;
  fromBaseline: Delta | null;
  fromPrevious: Delta | null;
}

function readValue(round: Round, subject: DeltaSubject): number | undefined {
  return subject === 'index'
    ? round.consistencyIndex
    : round.metrics[subject]?.spread;
}

function createDelta(subject: DeltaSubject, amount: number, sd: number): Delta {
  if (Math.abs(amount) <= SCATTER_SD_COUNT * sd) {
    return { amount, verdict: 'withinScatter' };
  }
  const isBetter = subject === 'index' ? amount > 0 : amount < 0;
  return { amount, verdict: isBetter ? 'better' : 'worse' };
}

function computeSubjectDeltas(
  subject: DeltaSubject,
  round: Round,
  previousRound: Round,
  baseline: Baseline | null,
): SubjectDeltas {
  const value = readValue(round, subject);
  const previousValue = readValue(previousRound, subject);
  // Both rounds scatter. Without a baseline the scatter is unknown, so no change counts as real.
  const differenceSd = baseline ? Math.SQRT2 * baseline.sd : Infinity;
  return {
    subject,
    baselineMean: baseline?.mean ?? null,
    fromBaseline:
      value === undefined || !baseline
        ? null
        : createDelta(subject, value - baseline.mean, baseline.sd),
    fromPrevious:
      value === undefined || previousValue === undefined
        ? null
        : createDelta(subject, value - previousValue, differenceSd),
  };
}

/** Returns the deltas of the index, then of each metric's spread. */
export function computeRoundDeltas(
  round: Round,
  previousRound: Round,
  baselineRounds: readonly Round[],
): SubjectDeltas[] {
  const indexBaseline = computeIndexBaseline(baselineRounds);
  return [
    computeSubjectDeltas('index', round, previousRound, indexBaseline),
    ...METRIC_NAMES.map(metricName =>
      computeSubjectDeltas(
        metricName,
        round,
        previousRound,
        computeMetricBaseline(baselineRounds, metricName),
      ),
    ),
  ];
}

export function formatSubject(
  subject: DeltaSubject,
  value: number,
  units: Units,
): Quantity {
  return subject === 'index'
    ? { amount: formatNumber(value, 0), unit: '' }
    : formatMetric(subject, value, units);
}

/** Prefixes a formatted amount with "+" when it is above zero. */
export function addPlusSign(amount: string): string {
  return Number(amount) > 0 ? `+${amount}` : amount;
}

const BASELINE_PHRASES: Record<DeltaVerdict, string> = {
  better: 'better than usual',
  worse: 'below your usual',
  withinScatter: 'about usual',
};

/** Summarises the index's deltas: "+4 on last round · about usual". */
export function describeIndexDeltas({
  fromPrevious,
  fromBaseline,
}: SubjectDeltas): string {
  const phrases: string[] = [];
  if (fromPrevious) {
    phrases.push(
      fromPrevious.amount === 0
        ? 'Same as last round'
        : `${addPlusSign(formatNumber(fromPrevious.amount, 0))} on last round`,
    );
  }
  if (fromBaseline) {
    phrases.push(BASELINE_PHRASES[fromBaseline.verdict]);
  }
  return phrases.join(' · ');
}
