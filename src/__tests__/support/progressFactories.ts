import type { MetricName, RoundMetrics } from '../../analysis/types';
import { addDays, getLocalDay, type LocalDay } from '../../coaching/localDay';
import { groupPracticeDays } from '../../coaching/practiceDays';
import type { Round } from '../../storage/schemas';
import { createRoundWithSpreads } from './roundFactories';

export const FIRST_DAY = '2026-03-02';

const BASE_ROUND = createRoundWithSpreads(
  {},
  { consistencyIndex: 60, level: 6 },
);

/** Creates metrics in which every spread that `spreads` omits is zero. */
export function createMetrics(
  spreads: Partial<Record<MetricName, number | null>> = {},
): RoundMetrics {
  return createRoundWithSpreads(spreads).metrics;
}

/** Creates `count` identical rounds on `day`, with the ids `<day>-1` and up. */
export function createRoundsOn(
  day: LocalDay,
  count = 1,
  overrides: Partial<Round> = {},
): Round[] {
  return Array.from({ length: count }, (_, index) => ({
    ...BASE_ROUND,
    id: `${day}-${index + 1}`,
    recordingId: `${day}-${index + 1}`,
    localDay: day,
    createdAt: `${day}T12:00:00.000Z`,
    ...overrides,
  }));
}

/** Creates consecutive days from `FIRST_DAY`, one for each of `overridesByDay`. */
export function createDays(overridesByDay: Partial<Round>[], roundsPerDay = 3) {
  return groupPracticeDays(
    overridesByDay.flatMap((overrides, index) =>
      createRoundsOn(addDays(FIRST_DAY, index), roundsPerDay, overrides),
    ),
  );
}

/** Creates one round for each of `dayCounts`, that many days before today. */
export function createRoundsDaysAgo(...dayCounts: number[]): Round[] {
  const today = getLocalDay(Date.now());
  return dayCounts.flatMap(count => createRoundsOn(addDays(today, -count)));
}
