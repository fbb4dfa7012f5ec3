import { addDays, type LocalDay } from './localDay';
import type { PracticeDay } from './practiceDays';

export interface HistoryRange {
  label: string;
  /** Includes today. Null means no limit. */
  dayCount: number | null;
}

export const FREE_HISTORY_RANGE: HistoryRange = {
  label: '30 days',
  dayCount: 30,
};

export const HISTORY_RANGES: readonly HistoryRange[] = [
  FREE_HISTORY_RANGE,
  { label: '90 days', dayCount: 90 },
  { label: '1 year', dayCount: 365 },
  { label: 'All', dayCount: null },
];

export function filterDaysInRange(
  practiceDays: readonly PracticeDay[],
  { dayCount }: HistoryRange,
  today: LocalDay,
): readonly PracticeDay[] {
  if (dayCount === null) {
    return practiceDays;
  }
  const firstDay = addDays(today, 1 - dayCount);
  return practiceDays.filter(({ day }) => day >= firstDay);
}
