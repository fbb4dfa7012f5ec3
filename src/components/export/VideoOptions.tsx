import type { ReactElement } from 'react';
import type { Playback } from '../../replay/playback/Playback';
import { AppText } from '../AppText';
import { ProPrompt } from '../ProPrompt';
import { SpeedSelector } from '../replay/SpeedSelector';

interface VideoOptionsProps {
  playback: Playback;
  hasWatermark: boolean;
}

export function VideoOptions({
  playback,
  hasWatermark,
}: VideoOptionsProps): ReactElement {
  return (
    <>
      <SpeedSelector playback={playback} />
      <AppText variant="detail" color="textMuted" align="center">
        Each dart in turn, then all three together.
      </AppText>
      {hasWatermark && <ProPrompt feature="cleanVideoExport" />}
    </>
  );
}
