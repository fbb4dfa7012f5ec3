import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { CameraSession } from '../../hooks/capture/useCameraSession';
import type { Capture } from '../../hooks/capture/useCapture';
import { useLiveStatus } from '../../hooks/capture/useLiveStatus';
import { spacing } from '../../theme';
import { Lightbulb, RotateCw } from '../../theme/icons';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { SegmentedControl } from '../SegmentedControl';
import { AutoTrimCount } from './AutoTrimCount';
import { PlacementCard } from './PlacementCard';

interface SetupPanelProps {
  session: CameraSession;
  capture: Capture;
}

/** The Setup guide's advice and actions. */
export function SetupPanel({
  session,
  capture,
}: SetupPanelProps): ReactElement {
  const isLowLight = useLiveStatus(
    capture.tracking.statusStore,
    status => status.isLowLight,
  );

  return (
    <>
      <ScrollView
        tabIndex={0}
        style={styles.scroll}
        contentContainerStyle={styles.content}
      >
        {isLowLight && (
          <Banner
            tone="warning"
            icon={Lightbulb}
            title="It’s a bit dark"
            message="Turn on a light beside the phone."
          />
        )}
        <PlacementCard />
        <SegmentedControl
          label="Rounds to record"
          segments={[
            { value: 'oneRound', label: 'One round' },
            {
              value: 'severalRounds',
              label: 'Several rounds',
              isLocked: !capture.canRecordSeveral,
            },
          ]}
          value={capture.mode}
          onChange={capture.selectMode}
        />
        <AutoTrimCount />
      </ScrollView>
      {session.errorCode ? (
        <Button
          label="Try again"
          icon={RotateCw}
          onPress={session.retrySession}
        />
      ) : (
        <Button
          label="Start"
          disabled={session.fps === null}
          isBusy={capture.phase === 'starting'}
          onPress={capture.requestStart}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scroll: { flexShrink: 1 },
  content: { flexGrow: 1, gap: spacing.sm },
});
