import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useCameraSession } from '../../hooks/capture/useCameraSession';
import { useCapture } from '../../hooks/capture/useCapture';
import { useElementSize } from '../../hooks/useElementSize';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { colors, spacing } from '../../theme';
import { SwitchCamera } from '../../theme/icons';
import { IconButton } from '../IconButton';
import { ScreenHeader } from '../ScreenHeader';
import { CameraStage } from './CameraStage';
import { LowSpaceSheet } from './LowSpaceSheet';
import { RecordingPanel } from './RecordingPanel';
import { RecordingStatusBar } from './RecordingStatusBar';
import { SetupPanel } from './SetupPanel';

/** The Setup guide, and then Recording, around one camera session. */
export function CaptureView(): ReactElement {
  useKeepAwake();
  const session = useCameraSession();
  const capture = useCapture();
  const [size, onLayout] = useElementSize();
  const isLandscape = size.width > size.height;
  const isSetup = capture.phase === 'idle' || capture.phase === 'starting';

  return (
    <SafeAreaView onLayout={onLayout} style={styles.screen}>
      {isSetup && (
        <ScreenHeader
          title="Set up your phone"
          actions={
            <IconButton
              icon={SwitchCamera}
              label={
                session.facing === 'back'
                  ? 'Use the front camera'
                  : 'Use the back camera'
              }
              disabled={capture.phase === 'starting'}
              onPress={session.switchFacing}
            />
          }
        />
      )}
      <View style={[styles.body, isLandscape && styles.landscapeBody]}>
        <CameraStage
          session={session}
          capture={capture}
          variant={isSetup ? 'card' : 'fullScreen'}
        />
        {!isSetup && (
          <View style={styles.statusBar}>
            <RecordingStatusBar fps={session.fps} />
          </View>
        )}
        <View style={[styles.panel, isLandscape && styles.landscapePanel]}>
          {isSetup ? (
            <SetupPanel session={session} capture={capture} />
          ) : (
            <RecordingPanel capture={capture} />
          )}
        </View>
      </View>
      <LowSpaceSheet
        freeBytes={capture.lowSpaceBytes}
        onClose={capture.closeSpaceWarning}
      />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  body: {
    flex: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  landscapeBody: { flexDirection: 'row', gap: spacing.md },
  statusBar: { flex: 1, paddingTop: spacing.md },
  panel: { flexShrink: 1, justifyContent: 'flex-end', gap: spacing.md },
  landscapePanel: { width: '42%' },
});
