import { findMinimum } from '../analysis/statistics';
import type { Round } from '../storage/schemas';
import { METRIC_AREAS, type Area } from './areas';
import { addDays, getMonthStart, type LocalDay } from './localDay';
import { flattenRounds, type PracticeDay } from './practiceDays';
import { findPriorityMetric } from './priorityArea';
import { INDEX_SERIES } from './series';
import { computeAverage, computeTrend, sampleDays, type Trend } from './trend';

export interface MonthlySummary {
  monthStart: LocalDay;
  roundCount: number;
  dayCount: number;
  averageIndex: number;
  bestRound: Round;
  /** The index against the calendar month before. */
  trend: Trend;
  /** Null when the month has too few rounds. */
  priorityArea: Area | null;
}

/** Returns the first day of every finished month that has rounds, newest first. */
export function listFinishedMonths(
  practiceDays: readonly PracticeDay[],
  today: LocalDay,
): LocalDay[] {
  const monthStarts = new Set(
    practiceDays.map(({ day }) => getMonthStart(day)),
  );
  return [...monthStarts]
    .filter(monthStart => monthStart < getMonthStart(today))
    .reverse();
}

function filterDaysInMonth(
  practiceDays: readonly PracticeDay[],
  dayInMonth: LocalDay,
): PracticeDay[] {
  const monthStart = getMonthStart(dayInMonth);
  return practiceDays.filter(({ day }) => getMonthStart(day) === monthStart);
}

/** `monthStart` must be one of `listFinishedMonths`. */
export function summarizeMonth(
  practiceDays: readonly PracticeDay[],
  monthStart: LocalDay,
): MonthlySummary {
  const days = filterDaysInMonth(practiceDays, monthStart);
  const previousDays = filterDaysInMonth(practiceDays, addDays(monthStart, -1));
  const rounds = flattenRounds(days);
  const samples = sampleDays(INDEX_SERIES, days);
  const priorityMetric = findPriorityMetric(rounds);
  return {
    monthStart,
    roundCount: rounds.length,
    dayCount: days.length,
    averageIndex: Math.round(computeAverage(samples)),
    bestRound: findMinimum(rounds, round => -round.consistencyIndex),
    trend: computeTrend(
      INDEX_SERIES,
      sampleDays(INDEX_SERIES, previousDays),
      samples,
    ),
    priorityArea: priorityMetric && METRIC_AREAS[priorityMetric],
  };
}
