import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../coaching/metricFormat';
import { colors, radii, spacing } from '../../theme';
import { Flame } from '../../theme/icons';
import { AppText } from '../AppText';

export function StreakChip({ dayCount }: { dayCount: number }): ReactElement {
  const text = formatCount(dayCount, 'day');
  const isActive = dayCount > 0;
  return (
    <View
      accessible
      role="img"
      aria-label={`Streak: ${text}`}
      style={styles.chip}
    >
      <Flame size={16} color={isActive ? colors.warning : colors.textMuted} />
      <AppText
        variant="label"
        color={isActive ? 'text' : 'textMuted'}
        maxFontSizeMultiplier={1.5}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
});
