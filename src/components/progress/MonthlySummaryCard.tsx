import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AREA_LABELS } from '../../coaching/areas';
import { addDays, formatDay } from '../../coaching/localDay';
import type { MonthlySummary } from '../../coaching/monthlySummary';
import { INDEX_SERIES } from '../../coaching/series';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { colors, spacing } from '../../theme';
import { ChevronRight } from '../../theme/icons';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Touchable } from '../Touchable';
import { TrendLabel } from './TrendLabel';

const COMPARISONS = {
  better: 'Steadier than',
  worse: 'Less steady than',
  steady: 'Much like',
};

function Statistic({
  value,
  label,
}: {
  value: number;
  label: string;
}): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View accessible style={isLargeText && styles.largeStatistic}>
      <AppText variant="numeralLarge">{value}</AppText>
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
    </View>
  );
}

export function MonthlySummaryCard({
  summary,
}: {
  summary: MonthlySummary;
}): ReactElement {
  const navigation = useNavigation();
  const { monthStart, roundCount, dayCount, bestRound, trend, priorityArea } =
    summary;
  const title = formatDay(monthStart, 'MMMM YYYY');
  const previousMonth = formatDay(addDays(monthStart, -1), 'MMMM');
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <AppText role="heading" variant="bodyStrong">
          {title}
        </AppText>
        {trend.status !== 'pending' && (
          <TrendLabel
            series={INDEX_SERIES}
            trend={trend}
            text={`${COMPARISONS[trend.status]} ${previousMonth}`}
          />
        )}
      </View>
      <View style={styles.row}>
        <Statistic value={summary.averageIndex} label="Average" />
        <Statistic
          value={roundCount}
          label={roundCount === 1 ? 'Round' : 'Rounds'}
        />
        <Statistic value={dayCount} label={dayCount === 1 ? 'Day' : 'Days'} />
        <Touchable
          label={`Best round of ${title}, ${bestRound.consistencyIndex}`}
          onPress={() =>
            navigation.navigate('RoundDetail', { roundId: bestRound.id })
          }
          style={styles.row}
        >
          <Statistic value={bestRound.consistencyIndex} label="Best" />
          <ChevronRight size={18} color={colors.textMuted} />
        </Touchable>
      </View>
      {priorityArea && (
        <AppText variant="detail" color="textMuted">
          {AREA_LABELS[priorityArea]} needed the most work.
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  // Two to a row on a phone.
  largeStatistic: { minWidth: 112 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
