import { useState, type ReactElement } from 'react';
import { useExport, type ExportFormat } from '../../hooks/replay/useExport';
import { usePlaybackValue } from '../../hooks/replay/usePlayback';
import { useProFeature } from '../../hooks/useProFeature';
import type { Playback } from '../../replay/playback/Playback';
import type { Round } from '../../storage/schemas';
import { Share } from '../../theme/icons';
import { Button } from '../Button';
import { Screen } from '../Screen';
import { SegmentedControl } from '../SegmentedControl';
import { DataContents } from './DataContents';
import { ExportStatus } from './ExportStatus';
import { VideoOptions } from './VideoOptions';

const SHARE_LABELS: Record<ExportFormat, string> = {
  video: 'Share video',
  data: 'Share data package',
};

interface ExportFormProps {
  round: Round;
  playback: Playback;
}

export function ExportForm({ round, playback }: ExportFormProps): ReactElement {
  const [format, setFormat] = useState<ExportFormat>('video');
  const dataExport = useProFeature('dataExport');
  const hasWatermark = !useProFeature('cleanVideoExport').isUnlocked;
  const speed = usePlaybackValue(playback, state => state.speed);
  const problem = usePlaybackValue(playback, state => state.problems[0]);
  const { state, shareExport, cancelExport } = useExport(
    round,
    playback.footages[0],
    { format, speed, hasWatermark },
  );

  const renderAction = (): ReactElement => {
    if (state.status === 'creating') {
      return (
        <Button variant="secondary" label="Cancel" onPress={cancelExport} />
      );
    }
    if (format === 'data' && !dataExport.isUnlocked) {
      return (
        <Button label="Unlock with PRO" onPress={dataExport.openPaywall} />
      );
    }
    return (
      <Button
        icon={Share}
        label={SHARE_LABELS[format]}
        disabled={format === 'video' && problem !== null}
        isBusy={state.status === 'sharing'}
        onPress={shareExport}
      />
    );
  };

  return (
    <Screen
      title="Export"
      footer={
        <>
          <ExportStatus state={state} />
          {renderAction()}
        </>
      }
    >
      <SegmentedControl<ExportFormat>
        label="Format"
        segments={[
          { value: 'video', label: 'Video' },
          {
            value: 'data',
            label: 'Data package',
            isLocked: !dataExport.isUnlocked,
          },
        ]}
        value={format}
        onChange={setFormat}
      />
      {format === 'video' ? (
        <VideoOptions
          playback={playback}
          problem={problem}
          speed={speed}
          hasWatermark={hasWatermark}
        />
      ) : (
        <DataContents isUnlocked={dataExport.isUnlocked} />
      )}
    </Screen>
  );
}
