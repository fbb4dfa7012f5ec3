import { useMemo, useState } from 'react';
import type { Focus } from '../../coaching/focus';
import {
  filterDaysInRange,
  FREE_HISTORY_RANGE,
  type HistoryRange,
} from '../../coaching/historyRange';
import {
  buildProgressOverview,
  type ProgressOverview,
} from '../../coaching/overview';
import { selectPracticeDays } from '../../store/coachingSelectors';
import { selectPreferences } from '../../store/profileSlice';
import { useProFeature } from '../useProFeature';
import { useAppSelector } from '../useStore';
import { useToday } from '../useToday';

interface ProgressState extends ProgressOverview {
  focus: Focus;
  range: HistoryRange;
  isHistoryUnlocked: boolean;
  hasRoundsInRange: boolean;
  hasOlderRounds: boolean;
  /** Opens the paywall first when `range` is locked. */
  selectRange(range: HistoryRange): void;
}

export function useProgress(): ProgressState {
  const today = useToday();
  const { focus } = useAppSelector(selectPreferences);
  const practiceDays = useAppSelector(selectPracticeDays);
  const { isUnlocked, runWhenUnlocked } = useProFeature('fullHistory');
  const [selectedRange, setSelectedRange] = useState(FREE_HISTORY_RANGE);
  const range = isUnlocked ? selectedRange : FREE_HISTORY_RANGE;

  const daysInRange = useMemo(
    () => filterDaysInRange(practiceDays, range, today),
    [practiceDays, range, today],
  );
  const overview = useMemo(
    () => buildProgressOverview(daysInRange, focus),
    [daysInRange, focus],
  );

  const selectRange = (newRange: HistoryRange): void => {
    if (newRange === FREE_HISTORY_RANGE) {
      setSelectedRange(newRange);
    } else {
      runWhenUnlocked(() => setSelectedRange(newRange));
    }
  };

  return {
    ...overview,
    focus,
    range,
    isHistoryUnlocked: isUnlocked,
    hasRoundsInRange: daysInRange.length > 0,
    hasOlderRounds: daysInRange.length < practiceDays.length,
    selectRange,
  };
}
