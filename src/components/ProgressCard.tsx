import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Bar } from 'react-native-progress';
import { colors, spacing, typography } from '../theme';
import { AppText } from './AppText';
import { Card } from './Card';

interface ProgressCardProps {
  title: string;
  /** What a screen reader announces, if not the title. */
  label?: string;
  percent: number;
}

/** A running task. The spinner keeps moving while `percent` waits for a model or the video decoder. */
export function ProgressCard({
  title,
  label = title,
  percent,
}: ProgressCardProps): ReactElement {
  return (
    <Card
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.card}
    >
      <View style={styles.row}>
        <ActivityIndicator aria-hidden color={colors.accentLight} />
        <AppText variant="bodyStrong" style={styles.title}>
          {title}
        </AppText>
        {percent > 0 && <AppText variant="numeral">{percent}%</AppText>}
      </View>
      <Bar
        progress={percent / 100}
        animated={false}
        width={null}
        height={8}
        borderWidth={0}
        color={colors.accentLight}
        unfilledColor={colors.border}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: typography.numeral.lineHeight,
  },
  title: { flex: 1 },
});
