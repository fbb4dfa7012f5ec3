import { Pause, Play, StepBack, StepForward } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePlaybackValue } from '../../hooks/replay/usePlayback';
import type { ProFeatureAccess } from '../../hooks/useProFeature';
import type { Playback } from '../../replay/playback/Playback';
import { colors, radii } from '../../theme';
import { Touchable } from '../Touchable';
import { FrameButton } from './FrameButton';
import { SpeedSelector } from './SpeedSelector';

interface TransportBarProps {
  playback: Playback;
  frameByFrame: ProFeatureAccess;
}

export function TransportBar({
  playback,
  frameByFrame,
}: TransportBarProps): ReactElement {
  const isPlaying = usePlaybackValue(playback, state => state.isPlaying);
  const PlayIcon = isPlaying ? Pause : Play;
  return (
    <View style={styles.bar}>
      <View style={styles.speed}>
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
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  speed: { width: '48%', minWidth: 140 },
  buttons: {
    width: '46%',
    minWidth: 144,
    maxWidth: 180,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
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
