import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsPhoneLandscape } from '../../hooks/useIsPhoneLandscape';
import { drawExportFrame } from '../../replay/drawing/drawExportFrame';
import type { Playback } from '../../replay/playback/Playback';
import type { PlaybackSpeed } from '../../replay/timeline';
import { colors, radii } from '../../theme';
import { PlaybackCanvas } from '../replay/PlaybackCanvas';

interface VideoPreviewProps {
  playback: Playback;
  speed: PlaybackSpeed;
  hasWatermark: boolean;
}

/** One frame of the exported video, drawn as the file is. */
export function VideoPreview({
  playback,
  speed,
  hasWatermark,
}: VideoPreviewProps): ReactElement {
  const [footage] = playback.footages;
  const isLandscape = useIsPhoneLandscape();
  return (
    <View style={[styles.preview, isLandscape && styles.smallPreview]}>
      <View style={styles.square}>
        <PlaybackCanvas
          playback={playback}
          label={`Preview of the video, ${hasWatermark ? 'with' : 'without'} a watermark`}
          draw={(canvas, [frame], size) =>
            drawExportFrame(
              canvas,
              { footage, frame, speed, hasWatermark, showsAllDarts: false },
              size.width,
            )
          }
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { alignSelf: 'center', width: '100%', maxWidth: 400 },
  smallPreview: { maxWidth: 260 },
  // A view of its own, because Yoga applies `aspectRatio` before `maxWidth`.
  square: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
});
