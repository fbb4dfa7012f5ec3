import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AREA_LABELS, METRIC_AREAS } from '../../coaching/areas';
import { joinQuantity } from '../../coaching/metricFormat';
import type { SeriesReport } from '../../coaching/overview';
import { describeThrowDuration, describeTrend } from '../../coaching/trendText';
import { useSeriesFormat } from '../../hooks/progress/useSeriesFormat';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { QuantityText } from '../QuantityText';
import { Sparkline } from '../progress/Sparkline';
import { TrendLabel } from '../progress/TrendLabel';
import { Tile } from './Tile';

/** The focus over the last 30 days. It opens Progress. */
export function FocusCard({ report }: { report: SeriesReport }): ReactElement {
  const navigation = useNavigation();
  const { series, level, trend, meanThrowDurationMs } = report;
  const formatValue = useSeriesFormat(series);
  const average = level && formatValue(level.average);
  const name = series.metricName
    ? AREA_LABELS[METRIC_AREAS[series.metricName]]
    : 'Overall';
  const duration =
    meanThrowDurationMs !== null && describeThrowDuration(meanThrowDurationMs);
  const summary = [
    average && joinQuantity(average),
    duration,
    describeTrend(series, trend),
  ];
  return (
    <Tile
      heading={`Focus: ${name}`}
      summary={summary.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Tabs', { screen: 'Progress' })}
    >
      <View>
        <View style={styles.row}>
          <QuantityText quantity={average} variant="numeralLarge" />
          {trend.status !== 'pending' && (
            <Sparkline report={report} width={44} />
          )}
        </View>
        <TrendLabel series={series} trend={trend} />
        {duration && (
          <AppText variant="detail" color="textMuted">
            {duration}
          </AppText>
        )}
      </View>
    </Tile>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingRight: spacing.sm,
  },
});
