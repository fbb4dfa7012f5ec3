import type { SkCanvas } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePlaybackValue } from '../../hooks/replay/usePlayback';
import { useElementSize, type Size } from '../../hooks/useElementSize';
import type { Frame } from '../../replay/drawing/drawReplay';
import type { Playback } from '../../replay/playback/Playback';
import { PictureView } from './PictureView';

interface PlaybackCanvasProps {
  playback: Playback;
  /** What a screen reader announces for the picture. */
  label: string;
  draw(canvas: SkCanvas, frames: Frame[], size: Size): void;
}

/** Fills its parent with the current frames. */
export function PlaybackCanvas({
  playback,
  label,
  draw,
}: PlaybackCanvasProps): ReactElement {
  const [size, onLayout] = useElementSize();
  const frames = usePlaybackValue(playback, state => state.frames);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={onLayout}
      style={StyleSheet.absoluteFill}
    >
      {size.width > 0 && (
        <PictureView draw={canvas => draw(canvas, frames, size)} />
      )}
    </View>
  );
}
