import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDay } from '../../coaching/localDay';
import { formatCount } from '../../coaching/metricFormat';
import { buildSeriesReport } from '../../coaching/overview';
import { INDEX_SERIES } from '../../coaching/series';
import { useElementSize } from '../../hooks/useElementSize';
import { useAppSelector } from '../../hooks/useStore';
import { selectPracticeDays } from '../../store/coachingSelectors';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { ProPrompt } from '../ProPrompt';
import { Sparkline } from './Sparkline';

/** Previews the locked history with the outline of the player's own index. It needs at least one round. */
export function HistoryPrompt(): ReactElement {
  const practiceDays = useAppSelector(selectPracticeDays);
  const [{ width }, onLayout] = useElementSize();
  const report = useMemo(
    () => buildSeriesReport(INDEX_SERIES, practiceDays),
    [practiceDays],
  );
  return (
    <ProPrompt feature="fullHistory">
      <View onLayout={onLayout} style={styles.preview}>
        <AppText variant="overline" color="textMuted">
          {formatCount(report.chart.roundCount, 'round')} since{' '}
          {formatDay(practiceDays[0].day, 'D MMM YYYY')}
        </AppText>
        <Sparkline report={report} width={width} height={56} />
      </View>
    </ProPrompt>
  );
}

const styles = StyleSheet.create({
  preview: { gap: spacing.xs },
});
