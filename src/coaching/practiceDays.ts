import type { Round } from '../storage/schemas';
import type { LocalDay } from './localDay';

export interface PracticeDay {
  day: LocalDay;
  rounds: Round[];
}

/**
 * Returns the days that have rounds, oldest first. The days are sorted because
 * a later round can have an earlier day after a change of time zone.
 */
export function groupPracticeDays(rounds: readonly Round[]): PracticeDay[] {
  const practiceDays = new Map<LocalDay, PracticeDay>();
  for (const round of rounds) {
    const day = round.localDay;
    const practiceDay = practiceDays.get(day) ?? { day, rounds: [] };
    practiceDay.rounds.push(round);
    practiceDays.set(day, practiceDay);
  }
  return [...practiceDays.values()].sort((first, second) =>
    first.day < second.day ? -1 : 1,
  );
}

export function flattenRounds(practiceDays: readonly PracticeDay[]): Round[] {
  return practiceDays.flatMap(({ rounds }) => rounds);
}
