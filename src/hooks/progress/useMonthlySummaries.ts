import { useMemo, useState } from 'react';
import {
  listFinishedMonths,
  summarizeMonth,
  type MonthlySummary,
} from '../../coaching/monthlySummary';
import { selectPracticeDays } from '../../store/coachingSelectors';
import { useAppSelector } from '../useStore';
import { useToday } from '../useToday';

const PAGE_SIZE = 3;

interface MonthlySummariesState {
  /** Newest first. */
  summaries: MonthlySummary[];
  hasMore: boolean;
  showMore(): void;
}

export function useMonthlySummaries(): MonthlySummariesState {
  const today = useToday();
  const practiceDays = useAppSelector(selectPracticeDays);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return useMemo(() => {
    const months = listFinishedMonths(practiceDays, today);
    return {
      summaries: months
        .slice(0, visibleCount)
        .map(monthStart => summarizeMonth(practiceDays, monthStart)),
      hasMore: months.length > visibleCount,
      showMore: () => setVisibleCount(visibleCount + PAGE_SIZE),
    };
  }, [practiceDays, today, visibleCount]);
}
