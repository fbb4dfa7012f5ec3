import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { CameraSession } from '../../hooks/capture/useCameraSession';
import type { Capture } from '../../hooks/capture/useCapture';
import { useLiveStatus } from '../../hooks/capture/useLiveStatus';
import { useAppSelector } from '../../hooks/useStore';
import { selectPreferences } from '../../store/profileSlice';
import { spacing } from '../../theme';
import { Lightbulb, RotateCw } from '../../theme/icons';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Card } from '../Card';
import { SegmentedControl } from '../SegmentedControl';
import { AutoTrimCount } from './AutoTrimCount';
import { PlacementDiagram } from './PlacementDiagram';

interface SetupPanelProps {
  session: CameraSession;
  capture: Capture;
}

/** The Setup guide's advice and actions. */
export function SetupPanel({
  session,
  capture,
}: SetupPanelProps): ReactElement {
  const hand = useAppSelector(state => selectPreferences(state).hand);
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
        <Card style={styles.placement}>
          <PlacementDiagram hand={hand} style={styles.diagram} />
          <View style={styles.placementText}>
            <AppText variant="bodyStrong">Side-on, hip height</AppText>
            <AppText variant="detail" color="textMuted">
              2–3 m to your {hand === 'R' ? 'right' : 'left'}. Same target and
              stance for all three.
            </AppText>
          </View>
        </Card>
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
  placement: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  diagram: { width: '40%', minHeight: 84, alignSelf: 'stretch' },
  placementText: { flex: 1, gap: 2 },
});
