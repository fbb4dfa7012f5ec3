import { useMemo } from 'react';
import type { LocalDay } from '../../coaching/localDay';
import { buildHomeOverview, type HomeOverview } from '../../coaching/overview';
import type { Round } from '../../storage/schemas';
import { selectPracticeDays } from '../../store/coachingSelectors';
import { selectPreferences } from '../../store/profileSlice';
import { selectRounds } from '../../store/recordingsSlice';
import { useAppSelector } from '../useStore';
import { useToday } from '../useToday';

interface HomeState extends HomeOverview {
  today: LocalDay;
  weeklyGoal: number;
  latestRound: Round | undefined;
}

export function useHome(): HomeState {
  const today = useToday();
  const { focus, weeklyGoal } = useAppSelector(selectPreferences);
  const rounds = useAppSelector(selectRounds);
  const practiceDays = useAppSelector(selectPracticeDays);
  const overview = useMemo(
    () => buildHomeOverview(practiceDays, focus, today),
    [practiceDays, focus, today],
  );
  const latestRound = rounds[rounds.length - 1];
  return { ...overview, today, weeklyGoal, latestRound };
}
