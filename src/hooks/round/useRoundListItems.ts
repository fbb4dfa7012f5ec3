import { useMemo } from 'react';
import {
  groupPracticeDays,
  type PracticeDay,
} from '../../coaching/practiceDays';
import type { Round } from '../../storage/schemas';
import { selectRounds } from '../../store/recordingsSlice';
import { useAppSelector } from '../useStore';

export type RoundListItem =
  | { type: 'day'; key: string; practiceDay: PracticeDay }
  | { type: 'round'; key: string; round: Round };

function createItems(rounds: readonly Round[]): RoundListItem[] {
  return groupPracticeDays(rounds)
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
  const rounds = useAppSelector(selectRounds);
  return useMemo(() => createItems(rounds), [rounds]);
}
