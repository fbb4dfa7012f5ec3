import { useState, type ReactElement } from 'react';
import { useExport, type ExportFormat } from '../../hooks/replay/useExport';
import { usePlaybackValue } from '../../hooks/replay/usePlayback';
import { useProFeature } from '../../hooks/useProFeature';
import type { Playback } from '../../replay/playback/Playback';
import type { Round } from '../../storage/schemas';
import { Share, VideoOff } from '../../theme/icons';
import { Button } from '../Button';
import { DISK_FULL_ADVICE, PROBLEM_TITLES } from '../replay/playbackText';
import { Screen } from '../Screen';
import { SegmentedControl } from '../SegmentedControl';
import { StateMessage } from '../StateMessage';
import { DataContents } from './DataContents';
import { DataPreview } from './DataPreview';
import { ExportStatus } from './ExportStatus';
import { VideoOptions } from './VideoOptions';
import { VideoPreview } from './VideoPreview';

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
  const problem = usePlaybackValue(playback, state =>
    format === 'video' ? state.problems[0] : null,
  );
  const { state, shareExport, cancelExport } = useExport(
    round,
    playback.footages[0],
    { format, speed, hasWatermark },
  );

  const renderPreview = (): ReactElement => {
    if (problem) {
      return (
        <StateMessage
          icon={VideoOff}
          title={PROBLEM_TITLES[problem]}
          message={
            problem === 'diskFull'
              ? DISK_FULL_ADVICE
              : 'This round can only be exported as a data package.'
          }
        />
      );
    }
    return format === 'video' ? (
      <VideoPreview
        playback={playback}
        speed={speed}
        hasWatermark={hasWatermark}
      />
    ) : (
      <DataPreview />
    );
  };

  const details =
    format === 'video' ? (
      <VideoOptions playback={playback} hasWatermark={hasWatermark} />
    ) : (
      <DataContents isUnlocked={dataExport.isUnlocked} />
    );

  const renderAction = (): ReactElement => {
    if (state.status === 'creating') {
      return (
        <Button variant="secondary" label="Cancel" onPress={cancelExport} />
      );
    }
    if (problem) {
      return (
        <Button
          label="See the data package"
          onPress={() => setFormat('data')}
        />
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
        isBusy={state.status === 'sharing'}
        onPress={shareExport}
      />
    );
  };

  return (
    <Screen
      title="Export"
      layout={problem ? 'singleColumn' : 'scroll'}
      aside={!problem && details}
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
      {renderPreview()}
    </Screen>
  );
}
