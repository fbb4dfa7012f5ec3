import type { SkCanvas } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePlaybackValue } from '../../hooks/replay/usePlayback';
import type { Size } from '../../hooks/useElementSize';
import type { Frame } from '../../replay/drawing/drawReplay';
import type { Playback } from '../../replay/playback/Playback';
import { PictureCanvas } from './PictureCanvas';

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
  const frames = usePlaybackValue(playback, state => state.frames);
  return (
    <PictureCanvas
      label={label}
      style={StyleSheet.absoluteFill}
      draw={(canvas, size) => draw(canvas, frames, size)}
    />
  );
}
