import type { ReactElement } from 'react';
import { useMonthlySummaries } from '../../hooks/progress/useMonthlySummaries';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { MonthlySummaryCard } from './MonthlySummaryCard';
import { SectionHeading } from './SectionHeading';

export function MonthlySummaryList(): ReactElement {
  const { summaries, hasMore, showMore } = useMonthlySummaries();
  return (
    <>
      <SectionHeading title="Monthly summaries" />
      {summaries.length === 0 && (
        <Card>
          <AppText variant="detail" color="textMuted">
            On the 1st of each month, a summary of the month before appears
            here.
          </AppText>
        </Card>
      )}
      {summaries.map(summary => (
        <MonthlySummaryCard key={summary.monthStart} summary={summary} />
      ))}
      {hasMore && (
        <Button variant="link" label="Show earlier months" onPress={showMore} />
      )}
    </>
  );
}
