import type { Dispatch, ReactElement, SetStateAction } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { usePlaybackValue } from '../../hooks/replay/usePlayback';
import { useZoom } from '../../hooks/replay/useZoom';
import { useElementSize } from '../../hooks/useElementSize';
import { getPose } from '../../replay/clip';
import { drawReplay, type Layer } from '../../replay/drawing/drawReplay';
import { frameFootage } from '../../replay/framing';
import type { Playback } from '../../replay/playback/Playback';
import { transformPoint } from '../../replay/transform';
import type { Zoom } from '../../replay/zoom';
import type { Units } from '../../storage/schemas';
import { colors, radii, spacing } from '../../theme';
import { ZoomIn, ZoomOut } from '../../theme/icons';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';
import { PlaybackCanvas } from './PlaybackCanvas';
import { chipStyles, StatusChip } from './StatusChip';

interface ReplayStageProps {
  playback: Playback;
  layers: Layer[];
  units: Units;
  zoom: Zoom;
  setZoom: Dispatch<SetStateAction<Zoom>>;
}

/** The zoomable picture with its overlay. */
export function ReplayStage({
  playback,
  layers,
  units,
  zoom,
  setZoom,
}: ReplayStageProps): ReactElement {
  const [footage] = playback.footages;
  const selection = usePlaybackValue(playback, state => state.selection);
  const [stageSize, onLayout] = useElementSize();
  const { gesture, toggleZoom } = useZoom(stageSize, zoom, setZoom);
  const showsAllDarts = selection === 'all';
  const isZoomed = zoom.scale > 1;
  const ZoomIcon = isZoomed ? ZoomOut : ZoomIn;

  const toggleZoomAtRelease = (): void => {
    const { wrist } = getPose(playback.getState().timeline.clips[0], 0);
    toggleZoom(transformPoint(frameFootage(footage, stageSize), wrist));
  };

  return (
    <View onLayout={onLayout} style={styles.stage}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <PlaybackCanvas
            playback={playback}
            label={
              showsAllDarts
                ? 'Replay of all three darts, overlaid and lined up at release'
                : `Replay of dart ${selection + 1}`
            }
            draw={(canvas, [frame], size) =>
              drawReplay(canvas, {
                footage,
                frame,
                size,
                transform: frameFootage(footage, size, zoom),
                layers,
                showsAllDarts,
                units,
              })
            }
          />
        </View>
      </GestureDetector>
      <StatusChip playback={playback} />
      <Touchable
        label={isZoomed ? 'Reset zoom' : 'Zoom in'}
        onPress={toggleZoomAtRelease}
        style={styles.zoomButton}
      >
        <View style={chipStyles.chip}>
          {isZoomed && (
            <AppText variant="label" maxFontSizeMultiplier={1.3}>
              {zoom.scale.toFixed(1)}×
            </AppText>
          )}
          <ZoomIcon size={18} color={colors.text} />
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    flexGrow: 1,
    // In less, the status chip covers the elbow angles.
    minHeight: 256,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  zoomButton: {
    position: 'absolute',
    bottom: 0,
    right: 0,
    padding: spacing.sm,
  },
});
