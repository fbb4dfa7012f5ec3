import { useEffect, useState } from 'react';
import type { Round } from '../storage/schemas';
import { loadRoundMedia, type RoundMedia } from '../store/roundThunks';
import { useAppDispatch } from './useStore';

type RoundMediaState =
  | { status: 'loading' }
  | { status: 'failed' }
  | ({ status: 'loaded' } & RoundMedia);

/** Loads a round's fitted motions and finds its video. */
export function useRoundMedia(round: Round): RoundMediaState {
  const dispatch = useAppDispatch();
  const [result, setResult] = useState<{
    roundId: string;
    state: RoundMediaState;
  }>();

  useEffect(() => {
    let isCurrent = true;
    const setState = (state: RoundMediaState): void => {
      if (isCurrent) {
        setResult({ roundId: round.id, state });
      }
    };
    dispatch(loadRoundMedia(round)).then(
      media => setState({ status: 'loaded', ...media }),
      () => setState({ status: 'failed' }),
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, round]);

  return result?.roundId === round.id ? result.state : { status: 'loading' };
}
