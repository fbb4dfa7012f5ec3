import { getDayNumber, type LocalDay } from './localDay';
import type { PracticeDay } from './practiceDays';

/** Returns, for each of `practiceDays`, the number of consecutive days that end with it. */
export function computeStreakLengths(
  practiceDays: readonly PracticeDay[],
): number[] {
  let previousDayNumber = -Infinity;
  let length = 0;
  return practiceDays.map(({ day }) => {
    const dayNumber = getDayNumber(day);
    length = dayNumber === previousDayNumber + 1 ? length + 1 : 1;
    previousDayNumber = dayNumber;
    return length;
  });
}

/**
 * A streak continues when it reaches yesterday, since today is not over, or
 * tomorrow, which a player who has travelled west may already have played.
 */
export function computeCurrentStreak(
  practiceDays: readonly PracticeDay[],
  today: LocalDay,
): number {
  const todayNumber = getDayNumber(today);
  const currentLengths = computeStreakLengths(practiceDays).filter(
    (_, index) =>
      Math.abs(getDayNumber(practiceDays[index].day) - todayNumber) <= 1,
  );
  return Math.max(0, ...currentLengths);
}
