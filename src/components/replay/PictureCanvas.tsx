import type { SkCanvas } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useElementSize, type Size } from '../../hooks/useElementSize';
import { PictureView } from './PictureView';

interface PictureCanvasProps {
  /** What a screen reader announces for the picture. */
  label: string;
  style: StyleProp<ViewStyle>;
  draw(canvas: SkCanvas, size: Size): void;
}

/** A labelled picture that is drawn at its laid-out size. */
export function PictureCanvas({
  label,
  style,
  draw,
}: PictureCanvasProps): ReactElement {
  const [size, onLayout] = useElementSize();
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={onLayout}
      style={style}
    >
      {size.width > 0 && <PictureView draw={canvas => draw(canvas, size)} />}
    </View>
  );
}
