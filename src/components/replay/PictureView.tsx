import {
  Skia,
  SkiaPictureView,
  type SkCanvas,
} from '@shopify/react-native-skia';
import { useEffect, useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

/** Fills its parent with what `draw` records, and records again when `draw` changes identity. */
export function PictureView({
  draw,
}: {
  draw(canvas: SkCanvas): void;
}): ReactElement {
  const picture = useMemo(() => {
    const recorder = Skia.PictureRecorder();
    draw(recorder.beginRecording());
    const recordedPicture = recorder.finishRecordingAsPicture();
    recorder.dispose();
    return recordedPicture;
  }, [draw]);

  useEffect(() => () => picture.dispose(), [picture]);

  return <SkiaPictureView picture={picture} style={StyleSheet.absoluteFill} />;
}
