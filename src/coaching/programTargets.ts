import { computeMean } from '../analysis/statistics';
import type { Program, ProgramSession } from '../storage/coachingRecords';
import type { Round, Units } from '../storage/schemas';
import { joinQuantity } from './metricFormat';
import { PROGRAM_WEEKS } from './program';
import {
  createSpreadSeries,
  FOCUS_SERIES,
  formatSeriesValue,
  type MetricSeries,
} from './series';

export const MIN_STARTING_ROUND_COUNT = 3;
const MAX_STARTING_ROUND_COUNT = 15;

/** No target is finer than this many display steps, which a video cannot measure. */
const MIN_TARGET_STEP_COUNT = 2;

/** Each session of a week asks for a larger share of its rounds. */
const SESSION_QUOTAS = ['1 of 3', '2 of 4', '3 of 5'];

export function getProgramSeries({ goal, metricName }: Program): MetricSeries {
  return goal === 'none' ? createSpreadSeries(metricName) : FOCUS_SERIES[goal];
}

/**
 * The mean of the last rounds before the program's first day or, for a player
 * who had too few, of their first rounds. Null until those exist.
 */
export function computeStartingLevel(
  program: Program,
  rounds: readonly Round[],
): number | null {
  const { getValue } = getProgramSeries(program);
  const measuredRounds = rounds.filter(round => getValue(round) !== null);
  if (measuredRounds.length < MIN_STARTING_ROUND_COUNT) {
    return null;
  }
  const earlierCount = measuredRounds.filter(
    ({ localDay }) => localDay < program.startDay,
  ).length;
  return computeMean(
    measuredRounds
      .slice(0, Math.max(earlierCount, MIN_STARTING_ROUND_COUNT))
      .slice(-MAX_STARTING_ROUND_COUNT)
      .flatMap(round => getValue(round) ?? []),
  );
}

function describeRelativeTarget({
  programWeek,
  session,
}: ProgramSession): string {
  const percentage = Math.round(PROGRAM_WEEKS[programWeek - 1].reduction * 100);
  const quota = SESSION_QUOTAS[session - 1];
  if (percentage > 0) {
    return `Beat your starting level by ${percentage}% in ${quota} rounds.`;
  }
  return session === 1
    ? `Record ${MIN_STARTING_ROUND_COUNT} rounds to find your starting level.`
    : `Match your starting level in ${quota} rounds.`;
}

export function describeTarget(
  session: ProgramSession,
  series: MetricSeries,
  startingLevel: number | null,
  units: Units,
): string {
  if (startingLevel === null) {
    return describeRelativeTarget(session);
  }
  const limit = Math.max(
    startingLevel * (1 - PROGRAM_WEEKS[session.programWeek - 1].reduction),
    MIN_TARGET_STEP_COUNT * series.resolution,
  );
  const limitText = joinQuantity(formatSeriesValue(series, limit, units));
  const quota = SESSION_QUOTAS[session.session - 1];
  return `${series.title} within ${limitText} in ${quota} rounds.`;
}
