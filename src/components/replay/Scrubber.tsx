import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { usePlaybackValue } from '../../hooks/replay/usePlayback';
import { useElementSize } from '../../hooks/useElementSize';
import type { ProFeatureAccess } from '../../hooks/useProFeature';
import type { Playback } from '../../replay/playback/Playback';
import { getFraction, getOffsetMs } from '../../replay/timeline';
import { colors, spacing } from '../../theme';
import { Crosshair } from '../../theme/icons';
import { AppText } from '../AppText';
import { FrameButton } from './FrameButton';
import { PHASE_LABELS } from './playbackText';
import { SpeedGraph } from './SpeedGraph';

const LABEL_WIDTH = 72;
const MARKER_SIZE = 4;

/** A horizontal drag of this length scrubs. Until then a vertical drag can scroll the screen. */
const DRAG_THRESHOLD = 4;

interface ScrubberProps {
  playback: Playback;
  /** The colour of the part that has played. */
  color: string;
  frameByFrame: ProFeatureAccess;
}

export function Scrubber({
  playback,
  color,
  frameByFrame,
}: ScrubberProps): ReactElement {
  const timeline = usePlaybackValue(playback, state => state.timeline);
  const [{ width }, onLayout] = useElementSize();
  const releaseX = getFraction(timeline, 0) * width;
  const backswingX =
    getFraction(
      timeline,
      (timeline.backswingOffsetMs + timeline.strokeOffsetMs) / 2,
    ) * width;
  const fitsBackswingLabel =
    backswingX > 0.8 * LABEL_WIDTH && releaseX - backswingX > 0.8 * LABEL_WIDTH;

  const seekTo = ({ x }: { x: number }): void =>
    playback.seek(getOffsetMs(timeline, x / width));
  const gesture = useCompetingGestures(
    usePanGesture({
      disableReanimated: true,
      activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
      onActivate: seekTo,
      onUpdate: seekTo,
    }),
    useTapGesture({ disableReanimated: true, onActivate: seekTo }),
  );

  return (
    <View style={styles.row}>
      <View onLayout={onLayout} style={styles.track}>
        <GestureDetector gesture={gesture}>
          <View collapsable={false}>
            <SpeedGraph playback={playback} width={width} color={color} />
            <View aria-hidden style={styles.labels}>
              <AppText
                variant="caption"
                color="textMuted"
                maxFontSizeMultiplier={1.2}
              >
                {PHASE_LABELS.aim}
              </AppText>
              {fitsBackswingLabel && (
                <AppText
                  variant="caption"
                  color="textMuted"
                  align="center"
                  maxFontSizeMultiplier={1.2}
                  style={[styles.label, { left: backswingX }]}
                >
                  {PHASE_LABELS.backswing}
                </AppText>
              )}
              <View style={[styles.marker, { left: releaseX }]} />
              <AppText
                variant="caption"
                align="center"
                maxFontSizeMultiplier={1.2}
                style={[styles.label, { left: releaseX }]}
              >
                {PHASE_LABELS.release}
              </AppText>
            </View>
          </View>
        </GestureDetector>
      </View>
      <FrameButton
        icon={Crosshair}
        label="Jump to release"
        access={frameByFrame}
        onPress={() => playback.seek(0)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  track: { flex: 1 },
  labels: { paddingTop: MARKER_SIZE + 2 },
  label: {
    position: 'absolute',
    bottom: 0,
    width: LABEL_WIDTH,
    marginLeft: -LABEL_WIDTH / 2,
  },
  marker: {
    position: 'absolute',
    top: 1,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: MARKER_SIZE / 2,
    backgroundColor: colors.text,
  },
});
