import { useMemo } from 'react';
import {
  computeRoundCoaching,
  type RoundCoaching,
} from '../../coaching/roundCoaching';
import type { Round } from '../../storage/schemas';
import { selectRounds } from '../../store/recordingsSlice';
import { useAppSelector } from '../useStore';

export function useRoundCoaching(round: Round): RoundCoaching {
  const allRounds = useAppSelector(selectRounds);
  return useMemo(
    () => computeRoundCoaching(round, allRounds),
    [round, allRounds],
  );
}
