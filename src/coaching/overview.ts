import { computeMean } from '../analysis/statistics';
import type { MetricName } from '../analysis/types';
import { buildChartData, type ChartData } from './chartData';
import type { Drill } from './drills';
import type { Focus } from './focus';
import { filterDaysInRange, FREE_HISTORY_RANGE } from './historyRange';
import type { LocalDay } from './localDay';
import { flattenRounds, type PracticeDay } from './practiceDays';
import { findRecentPriorityMetric } from './priorityArea';
import {
  getFocusSeries,
  INDEX_SERIES,
  SPREAD_SERIES,
  type Series,
} from './series';
import { computeCurrentStreak } from './streak';
import { chooseTodaysDrill } from './todaysDrill';
import { summarizeSeries, type SeriesSummary, type Trend } from './trend';
import { countRoundsInWeek, listWeekDays } from './weeklyGoal';

export interface SeriesReport extends SeriesSummary {
  series: Series;
  chart: ChartData;
  /** For rhythm only, which cannot show that all three darts became faster. */
  meanThrowDurationMs: number | null;
}

export interface HomeOverview {
  streak: number;
  weekRoundCount: number;
  /** Monday to Sunday, including the days without rounds. */
  weekDays: PracticeDay[];
  indexTrend: Trend;
  focusReport: SeriesReport;
  drill: Drill;
}

export interface ProgressOverview {
  indexReport: SeriesReport;
  /** The focus first, if there is one, then each other metric. */
  metricReports: SeriesReport[];
  priorityMetric: MetricName | null;
}

function computeMeanThrowDurationMs(
  practiceDays: readonly PracticeDay[],
  firstDay: LocalDay,
): number {
  const rounds = flattenRounds(
    practiceDays.filter(({ day }) => day >= firstDay),
  );
  return computeMean(
    rounds.flatMap(({ darts }) => darts.map(dart => dart.rhythmMs)),
  );
}

export function buildSeriesReport(
  series: Series,
  practiceDays: readonly PracticeDay[],
): SeriesReport {
  const { trend, level } = summarizeSeries(series, practiceDays);
  return {
    series,
    trend,
    level,
    chart: buildChartData(series, practiceDays),
    meanThrowDurationMs:
      series.metricName === 'rhythm' && level
        ? computeMeanThrowDurationMs(practiceDays, level.firstDay)
        : null,
  };
}

export function buildHomeOverview(
  practiceDays: readonly PracticeDay[],
  focus: Focus,
  today: LocalDay,
): HomeOverview {
  const recentDays = filterDaysInRange(practiceDays, FREE_HISTORY_RANGE, today);
  return {
    streak: computeCurrentStreak(practiceDays, today),
    weekRoundCount: countRoundsInWeek(flattenRounds(recentDays), today),
    weekDays: listWeekDays(recentDays, today),
    indexTrend: summarizeSeries(INDEX_SERIES, recentDays).trend,
    focusReport: buildSeriesReport(getFocusSeries(focus), recentDays),
    drill: chooseTodaysDrill(practiceDays, focus, today),
  };
}

export function buildProgressOverview(
  daysInRange: readonly PracticeDay[],
  focus: Focus,
): ProgressOverview {
  const focusSeries = focus === 'none' ? [] : [getFocusSeries(focus)];
  const otherSeries = SPREAD_SERIES.filter(({ title }) =>
    focusSeries.every(series => series.title !== title),
  );
  return {
    indexReport: buildSeriesReport(INDEX_SERIES, daysInRange),
    metricReports: [...focusSeries, ...otherSeries].map(series =>
      buildSeriesReport(series, daysInRange),
    ),
    priorityMetric: findRecentPriorityMetric(daysInRange),
  };
}
