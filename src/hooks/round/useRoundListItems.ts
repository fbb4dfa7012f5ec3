import { useMemo } from 'react';
import type { PracticeDay } from '../../coaching/practiceDays';
import type { Round } from '../../storage/schemas';
import { selectPracticeDays } from '../../store/coachingSelectors';
import { useAppSelector } from '../useStore';

export type RoundListItem =
  | { type: 'day'; key: string; practiceDay: PracticeDay }
  | { type: 'round'; key: string; round: Round };

function createItems(practiceDays: readonly PracticeDay[]): RoundListItem[] {
  return practiceDays
    .flatMap((practiceDay): RoundListItem[] => [
      ...practiceDay.rounds.map((round): RoundListItem => ({
        type: 'round',
        key: round.id,
        round,
      })),
      { type: 'day', key: practiceDay.day, practiceDay },
    ])
    .reverse();
}

/** Returns each day's header followed by its rounds, newest first. */
export function useRoundListItems(): RoundListItem[] {
  const practiceDays = useAppSelector(selectPracticeDays);
  return useMemo(() => createItems(practiceDays), [practiceDays]);
}
