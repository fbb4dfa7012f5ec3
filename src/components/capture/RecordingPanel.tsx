import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DARTS_PER_ROUND } from '../../analysis/thresholds';
import { countDartsByVisit } from '../../capture/dartCounter';
import { formatCount } from '../../coaching/metricFormat';
import type { Capture } from '../../hooks/capture/useCapture';
import { useLiveStatus } from '../../hooks/capture/useLiveStatus';
import { colors, DART_COLORS, radii, spacing } from '../../theme';
import { Square } from '../../theme/icons';
import { AppText } from '../AppText';
import { Button } from '../Button';

function describeCounter(
  { mode, tracking }: Capture,
  hasLiveImage: boolean,
): { dartCount: number; hint: string } {
  if (!hasLiveImage) {
    return { dartCount: 0, hint: 'Tap Stop when you have thrown' };
  }
  if (mode === 'severalRounds') {
    const { dartCount, completeRoundCount } = countDartsByVisit(
      tracking.throws.map(({ releaseMs }) => releaseMs),
    );
    return {
      dartCount,
      hint: `${formatCount(completeRoundCount, 'round')} so far. Tap Stop to finish`,
    };
  }
  const dartCount = Math.min(tracking.throws.length, DARTS_PER_ROUND);
  return {
    dartCount,
    hint:
      dartCount === DARTS_PER_ROUND
        ? 'Got all three'
        : 'Stops by itself after your third dart',
  };
}

/** The dart counter, sized to be read from the throwing line, and the Stop button. */
export function RecordingPanel({
  capture,
}: {
  capture: Capture;
}): ReactElement {
  const hasLiveImage = useLiveStatus(
    capture.tracking.statusStore,
    status => status.aspectRatio !== null,
  );
  const { dartCount, hint } = describeCounter(capture, hasLiveImage);
  return (
    <>
      <View style={styles.counter}>
        <AppText
          variant="counter"
          accessibilityLiveRegion="polite"
          role="status"
          aria-label={`${dartCount} of ${DARTS_PER_ROUND} darts`}
        >
          {dartCount}
          <AppText variant="score" color="textMuted" style={styles.total}>
            /{DARTS_PER_ROUND}
          </AppText>
        </AppText>
        <View style={styles.bars}>
          {DART_COLORS.map((color, index) => (
            <View
              key={color}
              style={[
                styles.bar,
                index < dartCount && { backgroundColor: color },
              ]}
            />
          ))}
        </View>
        <AppText color="textMuted" align="center" maxFontSizeMultiplier={1.4}>
          {hint}
        </AppText>
      </View>
      <Button
        label="Stop"
        variant="danger"
        icon={Square}
        onPress={capture.stopRecording}
      />
    </>
  );
}

const styles = StyleSheet.create({
  counter: {
    alignItems: 'center',
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.lg,
    borderWidth: 1,
    borderColor: colors.surfaceRaised,
    borderRadius: radii.card,
    backgroundColor: colors.scrim,
  },
  // A nested line height would replace the outer one on Android.
  total: { lineHeight: undefined },
  bars: {
    flexDirection: 'row',
    alignSelf: 'stretch',
    gap: spacing.md,
    marginBottom: spacing.md,
  },
  bar: {
    flex: 1,
    height: 14,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
});
