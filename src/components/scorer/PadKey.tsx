import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  colors,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  type ColorName,
  type TextVariant,
} from '../../theme';
import type { LucideIcon } from '../../theme/icons';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

export const KEY_GAP = spacing.xs;

const TONES = {
  number: { background: colors.surface, content: 'text' },
  action: { background: colors.surfaceRaised, content: 'text' },
  shortcut: { background: colors.accentSurface, content: 'accentLight' },
  suggested: { background: colors.successSurface, content: 'success' },
  primary: { background: colors.accent, content: 'text' },
} satisfies Record<string, { background: string; content: ColorName }>;

export type KeyTone = keyof typeof TONES;

interface PadKeyProps {
  /** The key's text, and its accessible name unless `label` is given. */
  text: string;
  label?: string;
  /** Replaces the text. */
  icon?: LucideIcon;
  tone?: KeyTone;
  textVariant?: TextVariant;
  role?: 'button' | 'switch';
  'aria-checked'?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

export function PadKey({
  text,
  label = text,
  icon: Icon,
  tone = 'number',
  textVariant = 'numeralLarge',
  style,
  ...touchableProps
}: PadKeyProps): ReactElement {
  const { background, content } = TONES[tone];
  return (
    <Touchable
      {...touchableProps}
      label={label}
      style={[styles.key, { backgroundColor: background }, style]}
    >
      {Icon ? (
        <Icon size={24} color={colors[content]} />
      ) : (
        <AppText
          variant={textVariant}
          color={content}
          align="center"
          selectable={false}
          style={styles.text}
        >
          {text}
        </AppText>
      )}
    </Touchable>
  );
}

/** A row of keys at equal widths, which grows with the pad. */
export function KeyRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  // The line's leading would otherwise make enlarged keys taller than their text needs.
  text: { marginVertical: -spacing.xs },
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    gap: KEY_GAP,
    minHeight: MIN_TOUCH_SIZE,
  },
});
