import { computeMean, computeSum } from '../analysis/statistics';
import type { LocalDay } from './localDay';
import type { PracticeDay } from './practiceDays';
import type { Series } from './series';
import { findSlopeSign } from './slopeTest';

const MIN_TREND_ROUND_COUNT = 12;
const MIN_TREND_DAY_COUNT = 4;

export type Trend =
  | { status: 'pending'; missingRoundCount: number; missingDayCount: number }
  | { status: 'steady' }
  | { status: 'better' | 'worse'; isRising: boolean; earlierAverage: number };

interface SeriesLevel {
  /** The mean of the day means from `firstDay` on. */
  average: number;
  firstDay: LocalDay;
}

export interface SeriesSummary {
  trend: Trend;
  /** Covers the later half of the days once there is a trend. Null without data. */
  level: SeriesLevel | null;
}

interface DaySample {
  day: LocalDay;
  mean: number;
  roundCount: number;
}

/** Returns one sample for each day on which `series` was measured. */
export function sampleDays(
  series: Series,
  practiceDays: readonly PracticeDay[],
): DaySample[] {
  return practiceDays.flatMap(({ day, rounds }) => {
    const values = rounds.map(series.getValue).filter(value => value !== null);
    return values.length > 0
      ? { day, mean: computeMean(values), roundCount: values.length }
      : [];
  });
}

export function computeAverage(samples: readonly DaySample[]): number {
  return computeMean(samples.map(({ mean }) => mean));
}

/**
 * Compares two periods of at least two days each. The day is the unit of the
 * test, because the rounds of one day share that day's form and phone position.
 */
function compareSamples(
  series: Series,
  earlier: readonly DaySample[],
  later: readonly DaySample[],
): Trend {
  const earlierAverage = computeAverage(earlier);
  const difference = computeAverage(later) - earlierAverage;
  if (Math.abs(difference) < series.resolution) {
    return { status: 'steady' };
  }
  const isIndex = series.metricName === null;
  const samples = [...earlier, ...later];
  // The index is precise enough to test for a gradual slope. A single metric is
  // tested for a ramp plus a step between the periods, which covers a sudden
  // change too, on a logarithmic scale because its scatter grows with it.
  const points = samples.map(({ mean }, index) => {
    const ramp = index / (samples.length - 1);
    const step = index < earlier.length ? 0 : 1;
    return isIndex
      ? { x: ramp, y: mean }
      : { x: ramp + step, y: Math.log(mean + series.resolution) };
  });
  if (findSlopeSign(points) !== Math.sign(difference)) {
    return { status: 'steady' };
  }
  const isRising = difference > 0;
  const status = isRising === isIndex ? 'better' : 'worse';
  return { status, isRising, earlierAverage };
}

/** Judges `later` against `earlier`, or reports how much data is missing. */
export function computeTrend(
  series: Series,
  earlier: readonly DaySample[],
  later: readonly DaySample[],
): Trend {
  const missingDayCount = computeSum(
    [earlier, later].map(({ length }) =>
      Math.max(0, MIN_TREND_DAY_COUNT / 2 - length),
    ),
  );
  const roundCount = computeSum(
    [...earlier, ...later].map(sample => sample.roundCount),
  );
  const missingRoundCount = Math.max(
    MIN_TREND_ROUND_COUNT - roundCount,
    missingDayCount,
  );
  if (missingRoundCount > 0) {
    return { status: 'pending', missingRoundCount, missingDayCount };
  }
  return compareSamples(series, earlier, later);
}

/** Compares the later half of `practiceDays` with the earlier half. */
export function summarizeSeries(
  series: Series,
  practiceDays: readonly PracticeDay[],
): SeriesSummary {
  const samples = sampleDays(series, practiceDays);
  const middleIndex = Math.floor(samples.length / 2);
  const later = samples.slice(middleIndex);
  const trend = computeTrend(series, samples.slice(0, middleIndex), later);
  const levelSamples = trend.status === 'pending' ? samples : later;
  return {
    trend,
    level:
      levelSamples.length > 0
        ? {
            average: computeAverage(levelSamples),
            firstDay: levelSamples[0].day,
          }
        : null,
  };
}
