import { useMemo } from 'react';
import { createFootage, type Footage } from '../../replay/footage';
import type { Round } from '../../storage/schemas';
import { selectRecordingById } from '../../store/roundSelectors';
import { useRoundMedia } from '../useRoundMedia';
import { useAppSelector } from '../useStore';

export interface FootageState {
  isLoading: boolean;
  /** Null while loading, and when the round's motions cannot be read. */
  footage: Footage | null;
}

export function useFootage(round: Round): FootageState {
  const media = useRoundMedia(round);
  const recording = useAppSelector(state =>
    selectRecordingById(state, round.recordingId),
  );
  const footage = useMemo(
    () =>
      media.status === 'loaded' && media.motions && recording
        ? createFootage(
            { ...round, motions: media.motions },
            recording,
            media.videoPath,
          )
        : null,
    [media, recording, round],
  );
  return { isLoading: media.status === 'loading', footage };
}
