import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, spacing } from '../theme';
import { ChevronRight } from '../theme/icons';
import { cardStyles } from './Card';
import { Touchable } from './Touchable';

interface LinkCardProps {
  /** What a screen reader announces. */
  label: string;
  /** Stands before the text. */
  picture: ReactNode;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
  children: ReactNode;
}

/** A card that opens another screen: a picture, lines of text and a chevron. */
export function LinkCard({
  label,
  picture,
  style,
  onPress,
  children,
}: LinkCardProps): ReactElement {
  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={[cardStyles.card, styles.card, style]}
    >
      {picture}
      <View style={styles.text}>{children}</View>
      <ChevronRight size={18} color={colors.textMuted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
