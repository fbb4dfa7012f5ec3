import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../theme';
import { Circle, CircleCheck, type LucideIcon } from '../theme/icons';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface OptionRowProps {
  title: string;
  detail?: string;
  /** A prominent value at the end of the row, such as a price. */
  value?: string;
  /** Illustrates the choice, at the end of the row. */
  icon?: LucideIcon;
  isSelected: boolean;
  disabled?: boolean;
  onPress(): void;
}

/** One choice of a radio group. */
export function OptionRow({
  title,
  detail,
  value,
  icon: Icon,
  isSelected,
  disabled,
  onPress,
}: OptionRowProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={[title, value, detail].filter(Boolean).join(', ')}
      disabled={disabled}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selected]}
    >
      {isSelected ? (
        <CircleCheck size={22} color={colors.accentLight} />
      ) : (
        <Circle size={22} color={colors.textMuted} />
      )}
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        {detail !== undefined && (
          <AppText variant="detail" color="textMuted">
            {detail}
          </AppText>
        )}
      </View>
      {value !== undefined && <AppText variant="numeral">{value}</AppText>}
      {Icon && <Icon size={24} strokeWidth={1.75} color={colors.accentLight} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 60,
    paddingHorizontal: spacing.md + 2,
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accentLight },
  text: { flex: 1 },
});
