import { useMemo } from 'react';
import { groupRoundsByDay, type PracticeDay } from '../../coaching/practiceDay';
import type { Round } from '../../storage/schemas';
import { selectRounds } from '../../store/recordingsSlice';
import { useAppSelector } from '../useStore';

export type RoundListItem =
  | { type: 'day'; key: string; day: PracticeDay }
  | { type: 'round'; key: string; round: Round };

function createItems(rounds: readonly Round[]): RoundListItem[] {
  return groupRoundsByDay(rounds).flatMap((day): RoundListItem[] => [
    { type: 'day', key: day.localDay, day },
    ...day.rounds
      .map((round): RoundListItem => ({ type: 'round', key: round.id, round }))
      .reverse(),
  ]);
}

/** Returns each day's header followed by its rounds, newest first. */
export function useRoundListItems(): RoundListItem[] {
  const rounds = useAppSelector(selectRounds);
  return useMemo(() => createItems(rounds), [rounds]);
}
