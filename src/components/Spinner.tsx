import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { colors, type ColorName } from '../theme';

interface SpinnerProps {
  /** What a screen reader announces. */
  label: string;
  size?: 'small' | 'large';
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

/** A spinner without text beside it. The label is on a View, because on a phone ActivityIndicator ignores `aria-label`. */
export function Spinner({
  label,
  size,
  color = 'accentLight',
  style,
}: SpinnerProps): ReactElement {
  return (
    <View accessible role="progressbar" aria-label={label} style={style}>
      <ActivityIndicator aria-hidden size={size} color={colors[color]} />
    </View>
  );
}
