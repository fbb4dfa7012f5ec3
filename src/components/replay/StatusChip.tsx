import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { usePlaybackValue } from '../../hooks/replay/usePlayback';
import type { Playback, PlaybackState } from '../../replay/playback/Playback';
import { getPhase } from '../../replay/timeline';
import { colors, radii, spacing } from '../../theme';
import { AppText } from '../AppText';
import { formatOffset, PHASE_LABELS } from './playbackText';

function getStatusText(
  { isLoading, isPlaying, timeline, frames }: PlaybackState,
  frameIndex: number,
): string {
  if (isLoading) {
    return 'Loading frames';
  }
  const { offsetMs } = frames[frameIndex];
  const phaseLabel = PHASE_LABELS[getPhase(timeline, offsetMs)];
  return isPlaying ? phaseLabel : `${phaseLabel} · ${formatOffset(offsetMs)}`;
}

/** Names the part of the throw on screen and, while paused, the frame's time from the release. */
export function StatusChip({ playback }: { playback: Playback }): ReactElement {
  const isLoading = usePlaybackValue(playback, state => state.isLoading);
  const text = usePlaybackValue(playback, state =>
    getStatusText(state, playback.fastestIndex),
  );
  return (
    <View style={[chipStyles.chip, styles.corner]}>
      {isLoading && (
        <ActivityIndicator aria-hidden size="small" color={colors.text} />
      )}
      <AppText variant="label" maxFontSizeMultiplier={1.3}>
        {text}
      </AppText>
    </View>
  );
}

export const chipStyles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm - 2,
    minHeight: 32,
    paddingHorizontal: spacing.md - 2,
    borderRadius: radii.control,
    backgroundColor: colors.scrim,
  },
});

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    bottom: spacing.sm,
    left: spacing.sm,
    pointerEvents: 'none',
  },
});
