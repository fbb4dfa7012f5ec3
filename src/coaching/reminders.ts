import moment from 'moment';
import type { Reminder } from '../services/NotificationService';
import type { Profile, Round } from '../storage/schemas';
import { addDays, getLocalDay, getWeekStart, type LocalDay } from './localDay';
import { formatCount } from './metricFormat';
import { countRoundsInWeek } from './weeklyGoal';

/** Friday, counted from Monday, which leaves the weekend to reach the goal. */
const WEEKLY_REMINDER_DAY_OFFSET = 4;
const WEEKLY_REMINDER_HOUR = 18;
const MONTHLY_REMINDER_HOUR = 9;

/** A player who does not open the app for this many weeks gets no more reminders. */
const SCHEDULED_WEEK_COUNT = 4;

type ReminderSettings = Pick<
  Profile,
  'weeklyGoal' | 'hasWeeklyGoalReminder' | 'hasMonthlySummaryReminder'
>;

function getLocalTimeMs(day: LocalDay, hour: number): number {
  return moment(day).hour(hour).valueOf();
}

function planWeeklyReminders(
  rounds: readonly Round[],
  weeklyGoal: number,
  today: LocalDay,
): Reminder[] {
  const firstDay = addDays(getWeekStart(today), WEEKLY_REMINDER_DAY_OFFSET);
  const days = Array.from({ length: SCHEDULED_WEEK_COUNT }, (_, weekIndex) =>
    addDays(firstDay, weekIndex * 7),
  );
  return days.flatMap(day => {
    const remainingCount = weeklyGoal - countRoundsInWeek(rounds, day);
    if (remainingCount <= 0) {
      return [];
    }
    return {
      id: `weeklyGoal-${day}`,
      title: `${formatCount(remainingCount, 'round')} to go this week`,
      body: 'There is still time to reach your goal by Sunday.',
      timestampMs: getLocalTimeMs(day, WEEKLY_REMINDER_HOUR),
    };
  });
}

/** Covers the previous month too, whose reminder is still ahead early on the 1st. */
function planMonthlyReminders(
  rounds: readonly Round[],
  today: LocalDay,
): Reminder[] {
  return [moment(today).subtract(1, 'month'), moment(today)].flatMap(month => {
    const monthPrefix = month.format('YYYY-MM');
    if (!rounds.some(round => round.localDay.startsWith(monthPrefix))) {
      return [];
    }
    const nextMonth = month.clone().add(1, 'month').startOf('month');
    return {
      id: `monthlySummary-${monthPrefix}`,
      title: `Your ${month.format('MMMM')} summary is ready`,
      body: 'Open Progress to see how your throw changed.',
      timestampMs: nextMonth.hour(MONTHLY_REMINDER_HOUR).valueOf(),
    };
  });
}

/** Returns every reminder to schedule. A met goal and a month without rounds get none. */
export function planReminders(
  rounds: readonly Round[],
  settings: ReminderSettings,
  nowMs: number,
): Reminder[] {
  const today = getLocalDay(nowMs);
  return [
    ...(settings.hasWeeklyGoalReminder
      ? planWeeklyReminders(rounds, settings.weeklyGoal, today)
      : []),
    ...(settings.hasMonthlySummaryReminder
      ? planMonthlyReminders(rounds, today)
      : []),
  ].filter(({ timestampMs }) => timestampMs > nowMs);
}
