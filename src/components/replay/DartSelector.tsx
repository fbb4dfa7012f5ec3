import type { ReactElement } from 'react';
import { usePlaybackValue } from '../../hooks/replay/usePlayback';
import type { Playback } from '../../replay/playback/Playback';
import type { DartSelection } from '../../replay/timeline';
import { SegmentedControl } from '../SegmentedControl';

interface DartSelectorProps {
  playback: Playback;
  selections: DartSelection[];
}

export function DartSelector({
  playback,
  selections,
}: DartSelectorProps): ReactElement {
  return (
    <SegmentedControl
      label="Dart"
      segments={selections.map(value => ({
        value,
        label: value === 'all' ? 'All three' : `Dart ${value + 1}`,
      }))}
      value={usePlaybackValue(playback, state => state.selection)}
      onChange={selection => playback.select(selection)}
    />
  );
}
