import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { usePlaybackValue } from '../../hooks/replay/usePlayback';
import type { Playback } from '../../replay/playback/Playback';
import {
  computeWristSpeeds,
  getFraction,
  getOffsetMs,
  getPhase,
  type Timeline,
} from '../../replay/timeline';
import { colors } from '../../theme';
import { PHASE_LABELS } from './playbackText';

const GRAPH_HEIGHT = 44;

const BAR_SPACING = 6;
const BAR_WIDTH = 3.5;
const MAX_BAR_HEIGHT = GRAPH_HEIGHT - 12;
const BASELINE_Y = GRAPH_HEIGHT - 5;
const PLAYHEAD_WIDTH = 3;

/** The part of the timeline that one screen reader swipe moves. */
const ACCESSIBILITY_STEP = 0.05;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SpeedGraphProps {
  playback: Playback;
  width: number;
  color: string;
}

/** Returns an SVG path segment for each bar. */
function createBars(timeline: Timeline, width: number): string[] {
  const barCount = Math.floor(width / BAR_SPACING);
  return computeWristSpeeds(timeline, barCount).map((speed, index) => {
    const x = ((index + 0.5) * width) / barCount;
    return `M${x.toFixed(1)} ${BASELINE_Y}v-${(0.1 + speed * MAX_BAR_HEIGHT).toFixed(1)}`;
  });
}

/** The wrist's speed through the throw, with the playhead. It renders as the playhead moves. */
export function SpeedGraph({
  playback,
  width,
  color,
}: SpeedGraphProps): ReactElement {
  const timeline = usePlaybackValue(playback, state => state.timeline);
  const offsetMs = usePlaybackValue(playback, state => state.offsetMs);
  const bars = useMemo(() => createBars(timeline, width), [timeline, width]);
  const fraction = getFraction(timeline, offsetMs);
  const playedCount = Math.round(fraction * bars.length);

  const moveByAction = ({ nativeEvent }: AccessibilityActionEvent): void => {
    const sign = nativeEvent.actionName === 'increment' ? 1 : -1;
    playback.seek(getOffsetMs(timeline, fraction + sign * ACCESSIBILITY_STEP));
  };

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label="Position in the throw. The bars show wrist speed, which peaks at release."
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      aria-valuetext={PHASE_LABELS[getPhase(timeline, offsetMs)]}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={moveByAction}
    >
      <Svg
        width={width}
        height={GRAPH_HEIGHT}
        strokeWidth={BAR_WIDTH}
        strokeLinecap="round"
      >
        <Path d={bars.join('')} stroke={colors.textMuted} opacity={0.45} />
        <Path d={bars.slice(0, playedCount).join('')} stroke={color} />
      </Svg>
      <View
        style={[
          styles.playhead,
          { transform: [{ translateX: fraction * (width - PLAYHEAD_WIDTH) }] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  playhead: {
    position: 'absolute',
    width: PLAYHEAD_WIDTH,
    height: GRAPH_HEIGHT,
    borderRadius: PLAYHEAD_WIDTH / 2,
    backgroundColor: colors.text,
  },
});
