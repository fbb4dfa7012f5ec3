import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { usePlaybackValue } from '../../hooks/replay/usePlayback';
import type { ProFeatureAccess } from '../../hooks/useProFeature';
import type { Playback } from '../../replay/playback/Playback';
import { colors, radii, spacing } from '../../theme';
import { Pause, Play, StepBack, StepForward } from '../../theme/icons';
import { Touchable } from '../Touchable';
import { FrameButton } from './FrameButton';
import { SpeedSelector } from './SpeedSelector';

/** At the default text size. A selector that does not fit moves above the buttons. */
const MIN_SPEED_WIDTH = 140;

interface TransportBarProps {
  playback: Playback;
  frameByFrame: ProFeatureAccess;
}

export function TransportBar({
  playback,
  frameByFrame,
}: TransportBarProps): ReactElement {
  const isPlaying = usePlaybackValue(playback, state => state.isPlaying);
  const flexBasis = MIN_SPEED_WIDTH * useWindowDimensions().fontScale;
  const PlayIcon = isPlaying ? Pause : Play;
  return (
    <View style={styles.bar}>
      <View style={[styles.speed, { flexBasis }]}>
        <SpeedSelector playback={playback} />
      </View>
      <View style={styles.buttons}>
        <FrameButton
          icon={StepBack}
          label="Previous frame"
          access={frameByFrame}
          onPress={() => playback.step(-1)}
        />
        <Touchable
          label={isPlaying ? 'Pause' : 'Play'}
          onPress={() => (isPlaying ? playback.pause() : playback.play())}
          style={styles.play}
        >
          <PlayIcon size={24} color={colors.text} fill={colors.text} />
        </Touchable>
        <FrameButton
          icon={StepForward}
          label="Next frame"
          access={frameByFrame}
          onPress={() => playback.step(1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  speed: { flexGrow: 1, flexShrink: 1 },
  buttons: {
    flexGrow: 1,
    flexBasis: 144,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
  },
  play: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
