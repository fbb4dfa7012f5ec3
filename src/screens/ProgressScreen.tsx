import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getFocusSeries } from '../coaching/series';
import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { ListCard } from '../components/ListCard';
import { BadgeList } from '../components/progress/BadgeList';
import { HistoryPrompt } from '../components/progress/HistoryPrompt';
import { MonthlySummaryList } from '../components/progress/MonthlySummaryList';
import { PriorityCard } from '../components/progress/PriorityCard';
import { RangePicker } from '../components/progress/RangePicker';
import { SeriesChart } from '../components/progress/SeriesChart';
import { SeriesRow } from '../components/progress/SeriesRow';
import { RecordButton } from '../components/RecordButton';
import { Screen } from '../components/Screen';
import { StateMessage } from '../components/StateMessage';
import { useProgress } from '../hooks/progress/useProgress';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { useIsPhoneLandscape } from '../hooks/useIsPhoneLandscape';
import { spacing } from '../theme';
import { ChartLine } from '../theme/icons';

export function ProgressScreen(): ReactElement {
  const progress = useProgress();
  const { range, hasRoundsInRange, hasOlderRounds, isHistoryUnlocked } =
    progress;
  const isLargeText = useIsLargeText();
  // In landscape the chart needs the picker's height.
  const isPickerInHeader = useIsPhoneLandscape() && !isLargeText;
  const rangePicker = (
    <RangePicker
      range={range}
      isHistoryUnlocked={isHistoryUnlocked}
      onChange={progress.selectRange}
    />
  );
  return (
    <Screen
      variant="tab"
      title="Progress"
      actions={
        isPickerInHeader && (
          <View style={styles.headerPicker}>{rangePicker}</View>
        )
      }
      aside={
        <>
          {hasRoundsInRange && (
            <>
              <PriorityCard metricName={progress.priorityMetric} />
              <ListCard>
                {progress.metricReports.map(report => (
                  <SeriesRow
                    key={report.series.title}
                    report={report}
                    isFocus={report.series === getFocusSeries(progress.focus)}
                  />
                ))}
              </ListCard>
            </>
          )}
          {hasOlderRounds && !isHistoryUnlocked && <HistoryPrompt />}
          <BadgeList />
          <MonthlySummaryList />
        </>
      }
      footer={!hasRoundsInRange && <RecordButton />}
    >
      {!isPickerInHeader && rangePicker}
      <Card style={isPickerInHeader && styles.chartCard}>
        {hasRoundsInRange ? (
          <>
            <AppText role="heading" variant="overline" color="textMuted">
              {progress.indexReport.series.title}
            </AppText>
            <SeriesChart report={progress.indexReport} />
          </>
        ) : (
          <StateMessage
            icon={ChartLine}
            title={
              hasOlderRounds
                ? `No rounds in ${range.label}`
                : 'Nothing to chart yet'
            }
            message="Each round adds a dot to your charts."
          />
        )}
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  chartCard: { flexGrow: 1 },
  headerPicker: { width: '50%', paddingRight: spacing.sm + 2 },
});
