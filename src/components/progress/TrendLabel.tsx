import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Series } from '../../coaching/series';
import type { Trend } from '../../coaching/trend';
import { describeTrend } from '../../coaching/trendText';
import { colors, spacing, type ColorName } from '../../theme';
import { TrendingDown, TrendingUp } from '../../theme/icons';
import { AppText } from '../AppText';

const TREND_COLORS: Record<Trend['status'], ColorName> = {
  better: 'success',
  worse: 'warning',
  steady: 'textMuted',
  pending: 'textMuted',
};

interface TrendLabelProps {
  series: Series;
  trend: Trend;
  /** Replaces the trend's own words. */
  text?: string;
}

/** The arrow points the way that the number moved, and its colour says whether that is good. */
export function TrendLabel({
  series,
  trend,
  text = describeTrend(series, trend),
}: TrendLabelProps): ReactElement {
  const color = TREND_COLORS[trend.status];
  const Arrow =
    'isRising' in trend && (trend.isRising ? TrendingUp : TrendingDown);
  return (
    <View style={styles.row}>
      {Arrow && <Arrow size={16} color={colors[color]} />}
      <AppText variant="detail" color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  text: { flexShrink: 1 },
});
