import type { Round } from '../storage/schemas';
import { addDays, getWeekStart, type LocalDay } from './localDay';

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
