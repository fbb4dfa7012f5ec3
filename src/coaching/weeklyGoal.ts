import type { Round } from '../storage/schemas';
import { addDays, getWeekStart, type LocalDay } from './localDay';
import type { PracticeDay } from './practiceDays';

/** Counts the rounds thrown from Monday to Sunday of the week that contains `day`. */
export function countRoundsInWeek(
  rounds: readonly Round[],
  day: LocalDay,
): number {
  const monday = getWeekStart(day);
  const sunday = addDays(monday, 6);
  return rounds.filter(
    ({ localDay }) => localDay >= monday && localDay <= sunday,
  ).length;
}

/** Returns Monday to Sunday of the week that contains `today`, each with its rounds, if any. */
export function listWeekDays(
  practiceDays: readonly PracticeDay[],
  today: LocalDay,
): PracticeDay[] {
  const monday = getWeekStart(today);
  return Array.from({ length: 7 }, (_, index) => {
    const day = addDays(monday, index);
    return (
      practiceDays.find(practiceDay => practiceDay.day === day) ?? {
        day,
        rounds: [],
      }
    );
  });
}
