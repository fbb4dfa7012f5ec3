import type { ReactElement } from 'react';
import { METRIC_NAMES } from '../../analysis/types';
import { METRIC_LABELS } from '../../coaching/metricFormat';
import type { RoundCoaching } from '../../coaching/roundCoaching';
import type { Round, Units } from '../../storage/schemas';
import { AppText } from '../AppText';
import { DrillCard } from '../drills/DrillCard';
import { ListCard } from '../ListCard';
import { BaselineSection } from './BaselineSection';
import { DartTable } from './DartTable';
import { MetricRow } from './MetricRow';
import { TipCard } from './TipCard';

interface RoundBreakdownProps {
  round: Round;
  coaching: RoundCoaching;
  units: Units;
}

/** A round's numbers, then its advice. */
export function RoundBreakdown({
  round,
  coaching,
  units,
}: RoundBreakdownProps): ReactElement {
  const { finding, tips, drill } = coaching;
  const hasWeakPoint = finding.kind === 'weakPoint';
  return (
    <>
      <ListCard>
        {METRIC_NAMES.map(metricName => (
          <MetricRow
            key={metricName}
            round={round}
            metricName={metricName}
            isWeakPoint={hasWeakPoint && metricName === finding.metricName}
            units={units}
          />
        ))}
      </ListCard>
      <DartTable round={round} finding={finding} units={units} />
      <TipCard
        heading={`Tip · ${METRIC_LABELS[finding.metricName]}`}
        tips={tips}
      />
      <DrillCard
        drill={drill}
        heading={hasWeakPoint ? 'Drill' : 'Keep sharp'}
      />
      {round.isSample ? (
        <AppText variant="detail" color="textMuted" align="center">
          The sample round does not count towards your progress.
        </AppText>
      ) : (
        <BaselineSection coaching={coaching} units={units} />
      )}
    </>
  );
}
