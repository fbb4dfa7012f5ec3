import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { CameraSession } from '../../hooks/capture/useCameraSession';
import type { Capture } from '../../hooks/capture/useCapture';
import { useLiveStatus } from '../../hooks/capture/useLiveStatus';
import { useServices } from '../../hooks/useServices';
import { colors, radii, spacing } from '../../theme';
import { AppText } from '../AppText';
import { BodyChecklist } from './BodyChecklist';
import { BodyOverlay } from './BodyOverlay';
import { CameraErrorMessage } from './CameraErrorMessage';

interface CameraStageProps {
  session: CameraSession;
  capture: Capture;
  /** `card` is for the Setup guide, and `fullScreen` for Recording. */
  variant: 'card' | 'fullScreen';
}

/** The camera picture with its overlay. It stays mounted from the Setup guide through Recording. */
export function CameraStage({
  session,
  capture,
  variant,
}: CameraStageProps): ReactElement {
  const { CameraView } = useServices().camera;
  const { statusStore, pushFrame } = capture.tracking;
  const frameIntervalMs = useLiveStatus(
    statusStore,
    status => status.frameIntervalMs,
  );
  const isCard = variant === 'card';
  const isRunning = session.fps !== null && session.errorCode === null;

  return (
    <View style={styles[variant]}>
      <View style={styles.picture}>
        <CameraView
          key={session.attemptIndex}
          ref={capture.cameraRef}
          facing={session.facing}
          isActive={session.isActive}
          frameIntervalMs={frameIntervalMs}
          onFrame={pushFrame}
          onReady={session.onReady}
          onError={session.onError}
        />
        {isRunning && (
          <BodyOverlay
            statusStore={statusStore}
            isMirrored={session.facing === 'front'}
            hasFrameBox={isCard}
          />
        )}
        {isCard && !isRunning && (
          <View style={styles.cover}>
            {session.errorCode ? (
              <CameraErrorMessage code={session.errorCode} />
            ) : (
              <>
                <ActivityIndicator aria-hidden color={colors.accentLight} />
                <AppText color="textMuted">Starting the camera</AppText>
              </>
            )}
          </View>
        )}
      </View>
      {isCard && !session.errorCode && (
        <BodyChecklist statusStore={statusStore} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexBasis: 0,
    minHeight: '42%',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  fullScreen: StyleSheet.absoluteFill,
  picture: { flex: 1 },
  cover: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    backgroundColor: colors.surface,
  },
});
