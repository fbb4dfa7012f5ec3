import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { joinQuantity } from '../../coaching/metricFormat';
import type { SeriesReport } from '../../coaching/overview';
import { describeTrend } from '../../coaching/trendText';
import { useSeriesFormat } from '../../hooks/progress/useSeriesFormat';
import { useElementSize } from '../../hooks/useElementSize';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { colors, spacing } from '../../theme';
import { ChevronDown, ChevronUp } from '../../theme/icons';
import { AppText } from '../AppText';
import { QuantityText } from '../QuantityText';
import { Touchable } from '../Touchable';
import { SeriesChart } from './SeriesChart';
import { Sparkline } from './Sparkline';
import { TrendLabel } from './TrendLabel';

const SPARKLINE_WIDTH = 56;
const MIN_ROW_WIDTH_WITH_SPARKLINE = 300;

/** The chart says what a pending trend needs, so that the rows do not all repeat it. */
function describeStatus({ series, level, trend }: SeriesReport): string {
  if (!level) {
    return 'Not measured';
  }
  return trend.status === 'pending'
    ? 'No trend yet'
    : describeTrend(series, trend);
}

interface SeriesRowProps {
  report: SeriesReport;
  isFocus: boolean;
}

/** One metric's level and trend. It expands to the metric's chart. */
export function SeriesRow({ report, isFocus }: SeriesRowProps): ReactElement {
  const { series, level, trend } = report;
  const [isExpanded, setIsExpanded] = useState(false);
  const [{ width }, onLayout] = useElementSize();
  const { fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const formatValue = useSeriesFormat(series);
  const average = level && formatValue(level.average);
  const trendText = describeStatus(report);
  const averageText = average && (
    <QuantityText quantity={average} variant="numeral" />
  );
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  const label = [
    series.title,
    isFocus && 'your focus',
    average && joinQuantity(average),
    trendText,
  ];
  return (
    <View onLayout={onLayout} style={isExpanded && styles.expanded}>
      <Touchable
        label={label.filter(Boolean).join(', ')}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.row}
      >
        <View style={styles.text}>
          {isFocus && (
            <AppText variant="overline" color="accentLight">
              Your focus
            </AppText>
          )}
          <AppText variant="bodyStrong">{series.title}</AppText>
          {!isExpanded && isLargeText && averageText}
          {!isExpanded && (
            <TrendLabel series={series} trend={trend} text={trendText} />
          )}
        </View>
        {!isExpanded && !isLargeText && average && (
          <>
            {width >= MIN_ROW_WIDTH_WITH_SPARKLINE * fontScale &&
              trend.status !== 'pending' && (
                <Sparkline report={report} width={SPARKLINE_WIDTH} />
              )}
            <View style={styles.value}>{averageText}</View>
          </>
        )}
        <Chevron size={18} color={colors.textMuted} />
      </Touchable>
      {isExpanded && <SeriesChart report={report} />}
    </View>
  );
}

const styles = StyleSheet.create({
  expanded: { paddingBottom: spacing.lg },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
  value: { minWidth: 68, alignItems: 'flex-end' },
});
