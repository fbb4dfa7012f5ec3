import type { ReactElement } from 'react';
import { getFocusSeries } from '../coaching/series';
import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { RecordButton } from '../components/RecordButton';
import { ListCard } from '../components/ListCard';
import { BadgeList } from '../components/progress/BadgeList';
import { HistoryPrompt } from '../components/progress/HistoryPrompt';
import { MonthlySummaryList } from '../components/progress/MonthlySummaryList';
import { PriorityCard } from '../components/progress/PriorityCard';
import { RangePicker } from '../components/progress/RangePicker';
import { SeriesChart } from '../components/progress/SeriesChart';
import { SeriesRow } from '../components/progress/SeriesRow';
import { Screen } from '../components/Screen';
import { StateMessage } from '../components/StateMessage';
import { useProgress } from '../hooks/progress/useProgress';
import { ChartLine } from '../theme/icons';

export function ProgressScreen(): ReactElement {
  const progress = useProgress();
  return (
    <Screen variant="tab" title="Progress">
      <RangePicker
        range={progress.range}
        isHistoryUnlocked={progress.isHistoryUnlocked}
        onChange={progress.selectRange}
      />
      {progress.hasRoundsInRange ? (
        <>
          <Card>
            <AppText role="heading" variant="overline" color="textMuted">
              {progress.indexReport.series.title}
            </AppText>
            <SeriesChart report={progress.indexReport} />
          </Card>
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
      ) : (
        <Card>
          <StateMessage
            icon={ChartLine}
            title={
              progress.hasOlderRounds
                ? `No rounds in ${progress.range.label}`
                : 'Nothing to chart yet'
            }
            message="Each round you record adds a dot to your charts."
          />
          <RecordButton />
        </Card>
      )}
      {progress.hasOlderRounds && !progress.isHistoryUnlocked && (
        <HistoryPrompt />
      )}
      <BadgeList />
      <MonthlySummaryList />
    </Screen>
  );
}
