import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { colors, typography, type ColorName, type TextVariant } from '../theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

/** Text at least this large is already readable, so the system text size does not scale it. */
const MIN_FIXED_FONT_SIZE = 58;

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const textStyle = typography[variant];
  return (
    <Text
      maxFontSizeMultiplier={textStyle.fontSize >= MIN_FIXED_FONT_SIZE ? 1 : 2}
      {...textProps}
      style={[textStyle, { color: colors[color], textAlign: align }, style]}
    />
  );
}
