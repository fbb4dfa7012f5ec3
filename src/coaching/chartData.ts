import { computeMean, createSequence } from '../analysis/statistics';
import type { Point } from '../analysis/types';
import { getDayNumber, type LocalDay } from './localDay';
import type { PracticeDay } from './practiceDays';
import type { Series } from './series';

/** More dots than this overlap on a phone and cannot be tapped apart. */
const MAX_DOT_COUNT = 120;
const MAX_LINE_POINT_COUNT = 10;
const MAX_TICK_INTERVAL_COUNT = 3;

/** `x` is a day number with the day's rounds spread evenly across it; `y` is the series value. */
export interface RoundPoint extends Point {
  roundId: string;
  day: LocalDay;
}

export interface ChartData {
  roundCount: number;
  /** Every round, or an even sample that includes the first and the last. */
  dots: RoundPoint[];
  /** The means of equal runs of consecutive rounds. */
  line: Point[];
}

function collectPoints(
  series: Series,
  practiceDays: readonly PracticeDay[],
): RoundPoint[] {
  return practiceDays.flatMap(({ day, rounds }) => {
    const dayNumber = getDayNumber(day);
    return rounds.flatMap((round, index) => {
      const x = dayNumber + (index + 0.5) / rounds.length;
      const y = series.getValue(round);
      return y === null ? [] : { x, y, roundId: round.id, day };
    });
  });
}

function sampleDots(points: RoundPoint[]): RoundPoint[] {
  if (points.length <= MAX_DOT_COUNT) {
    return points;
  }
  const step = (points.length - 1) / (MAX_DOT_COUNT - 1);
  return Array.from(
    { length: MAX_DOT_COUNT },
    (_, index) => points[Math.round(index * step)],
  );
}

function poolLine(points: RoundPoint[]): Point[] {
  const length = Math.min(points.length, MAX_LINE_POINT_COUNT);
  const runLength = points.length / length;
  return Array.from({ length }, (_, index) => {
    const run = points.slice(
      Math.round(index * runLength),
      Math.round((index + 1) * runLength),
    );
    return {
      x: computeMean(run.map(({ x }) => x)),
      y: computeMean(run.map(({ y }) => y)),
    };
  });
}

export function buildChartData(
  series: Series,
  practiceDays: readonly PracticeDay[],
): ChartData {
  const points = collectPoints(series, practiceDays);
  return {
    roundCount: points.length,
    dots: sampleDots(points),
    line: poolLine(points),
  };
}

/** Returns round axis values from at most `min` to at least `max`, which must be greater. */
export function computeTicks(min: number, max: number): number[] {
  const minStep = (max - min) / MAX_TICK_INTERVAL_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const factor = [1, 2, 5].find(value => value * magnitude >= minStep) ?? 10;
  const step = factor * magnitude;
  return createSequence(Math.floor(min / step), Math.ceil(max / step), 1).map(
    // Removes floating-point residue such as 0.30000000000000004.
    multiple => Number((multiple * step).toPrecision(6)),
  );
}
