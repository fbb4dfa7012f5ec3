import type { ReactElement } from 'react';
import { usePlaybackValue } from '../../hooks/replay/usePlayback';
import type { Playback } from '../../replay/playback/Playback';
import { PLAYBACK_SPEEDS } from '../../replay/timeline';
import { SegmentedControl } from '../SegmentedControl';

const SEGMENTS = PLAYBACK_SPEEDS.map(value => ({ value, label: `${value}×` }));

export function SpeedSelector({
  playback,
}: {
  playback: Playback;
}): ReactElement {
  return (
    <SegmentedControl
      label="Speed"
      segments={SEGMENTS}
      value={usePlaybackValue(playback, state => state.speed)}
      onChange={speed => playback.setSpeed(speed)}
    />
  );
}
