import { useMemo } from 'react';
import type { Playback } from '../../replay/playback/Playback';
import type { Round } from '../../storage/schemas';
import { useFootage } from './useFootage';
import { usePlayback, type PlaybackOptions } from './usePlayback';

export interface RoundPlayback {
  /** Null while loading, and when the round is unavailable. */
  playback: Playback | null;
  /** Whether the round's motions cannot be read. */
  isUnavailable: boolean;
}

export function useRoundPlayback(
  round: Round,
  options: PlaybackOptions,
): RoundPlayback {
  const { isLoading, footage } = useFootage(round);
  const footages = useMemo(() => footage && [footage], [footage]);
  return {
    playback: usePlayback(footages, options),
    isUnavailable: !isLoading && !footage,
  };
}
