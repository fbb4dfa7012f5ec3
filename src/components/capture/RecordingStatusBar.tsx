import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_RECORDING_DURATION_MS } from '../../analysis/thresholds';
import { formatClock } from '../../capture/formatClock';
import { colors, radii, spacing } from '../../theme';
import { AppText } from '../AppText';

const TICK_INTERVAL_MS = 250;
const LIMIT_WARNING_MS = 60_000;

function useElapsedSeconds(): number {
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  useEffect(() => {
    const startMs = Date.now();
    const timer = setInterval(
      () => setElapsedSeconds(Math.floor((Date.now() - startMs) / 1000)),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);
  return elapsedSeconds;
}

/** The elapsed time, counted from mounting, and the frame rate. */
export function RecordingStatusBar({
  fps,
}: {
  fps: number | null;
}): ReactElement {
  const elapsedMs = useElapsedSeconds() * 1000;
  const isNearLimit = MAX_RECORDING_DURATION_MS - elapsedMs <= LIMIT_WARNING_MS;
  return (
    <View style={styles.bar}>
      <View
        accessible
        role="timer"
        aria-label={`Recording, ${formatClock(elapsedMs)}`}
        style={styles.pill}
      >
        <View style={styles.dot} />
        <AppText variant="label" color={isNearLimit ? 'warning' : 'text'}>
          {formatClock(elapsedMs)}
          {isNearLimit && ` of ${formatClock(MAX_RECORDING_DURATION_MS)}`}
        </AppText>
      </View>
      {fps !== null && (
        <View style={styles.pill}>
          <AppText variant="label">{Math.round(fps)} fps</AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', justifyContent: 'space-between' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.scrim,
  },
  dot: {
    width: 10,
    height: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.error,
  },
});
