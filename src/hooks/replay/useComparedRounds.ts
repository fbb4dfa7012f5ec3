import { useMemo, useState } from 'react';
import { findRoundToCompare } from '../../replay/comparison';
import type { Round } from '../../storage/schemas';
import { selectRounds } from '../../store/recordingsSlice';
import { selectRoundById } from '../../store/roundSelectors';
import { useAppSelector } from '../useStore';

export interface ComparedRounds {
  /** Undefined when the round was deleted. */
  first: Round | undefined;
  /** Undefined when no other round is saved. */
  second: Round | undefined;
  /** What the player can pick from, oldest first. */
  choices: Round[];
  replaceRound(roundIndex: number, round: Round): void;
}

/** Starts with the opened round against the one before it. */
export function useComparedRounds(openedRoundId: string): ComparedRounds {
  const savedRounds = useAppSelector(selectRounds);
  const openedRound = useAppSelector(state =>
    selectRoundById(state, openedRoundId),
  );
  const [pickedIds, setPickedIds] = useState<(string | undefined)[]>([]);
  const choices = useMemo(
    () => (openedRound?.isSample ? [openedRound, ...savedRounds] : savedRounds),
    [openedRound, savedRounds],
  );

  const findChoice = (roundId?: string): Round | undefined =>
    choices.find(({ id }) => id === roundId);
  const first = findChoice(pickedIds[0]) ?? openedRound;
  const second =
    findChoice(pickedIds[1]) ??
    (first && findRoundToCompare(first, savedRounds));

  const replaceRound = (roundIndex: number, round: Round): void =>
    setPickedIds(
      roundIndex === 0 ? [round.id, second?.id] : [first?.id, round.id],
    );

  return { first, second, choices, replaceRound };
}
