import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDate } from '../../coaching/localDay';
import { formatCount, joinQuantity } from '../../coaching/metricFormat';
import type { SeriesReport } from '../../coaching/overview';
import { describeThrowDuration, describeTrend } from '../../coaching/trendText';
import { useSeriesFormat } from '../../hooks/progress/useSeriesFormat';
import { useToday } from '../../hooks/useToday';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { QuantityText } from '../QuantityText';
import { LineChart } from './LineChart';
import { TrendLabel } from './TrendLabel';

/** A series in full: its level and trend, the chart, and how to read it. */
export function SeriesChart({
  report,
}: {
  report: SeriesReport;
}): ReactElement {
  const { series, level, trend, chart, meanThrowDurationMs } = report;
  const today = useToday();
  const formatValue = useSeriesFormat(series);
  if (!level) {
    return (
      <AppText variant="detail" color="textMuted">
        No round in this period measured it. Keep your head and whole throwing
        arm in the picture.
      </AppText>
    );
  }

  const average = formatValue(level.average);
  const trendText =
    'isRising' in trend
      ? `${trend.isRising ? 'Up' : 'Down'} from ${joinQuantity(formatValue(trend.earlierAverage))}`
      : describeTrend(series, trend);
  const period =
    level.firstDay === today
      ? 'Average today'
      : `Average since ${formatDate(level.firstDay, today)}`;
  const roundCountText = formatCount(chart.roundCount, 'round');
  return (
    <View style={styles.container}>
      <View>
        <View style={styles.headline}>
          <QuantityText quantity={average} variant="title" />
          <TrendLabel series={series} trend={trend} text={trendText} />
        </View>
        <AppText variant="detail" color="textMuted">
          {period}
          {meanThrowDurationMs !== null &&
            ` · ${describeThrowDuration(meanThrowDurationMs)}`}
        </AppText>
      </View>
      <LineChart
        report={report}
        summary={`${series.title} chart of ${roundCountText}. ${period}: ${joinQuantity(average)}. ${trendText}.`}
      />
      {trend.status === 'pending' && trend.missingDayCount > 0 && (
        <AppText variant="caption" color="textMuted">
          A trend compares days, so it needs rounds on{' '}
          {formatCount(trend.missingDayCount, 'more day')}.
        </AppText>
      )}
      <AppText variant="caption" color="textMuted">
        {series.metricName ? 'Lower' : 'Higher'} is better.{' '}
        {chart.dots.length < chart.roundCount
          ? `The dots show ${chart.dots.length} of ${roundCountText}. Tap one to open it.`
          : 'Tap a dot to open its round.'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
});
