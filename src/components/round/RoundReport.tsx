import { useMemo, type ReactElement } from 'react';
import { METRIC_NAMES } from '../../analysis/types';
import { METRIC_LABELS } from '../../coaching/metricFormat';
import { computeRoundCoaching } from '../../coaching/roundCoaching';
import { useAppSelector } from '../../hooks/useStore';
import type { Round } from '../../storage/schemas';
import { selectPreferences } from '../../store/profileSlice';
import { selectRounds } from '../../store/recordingsSlice';
import { AppText } from '../AppText';
import { DrillCard } from '../drills/DrillCard';
import { ListCard } from '../ListCard';
import { BaselineSection } from './BaselineSection';
import { DartTable } from './DartTable';
import { HeatmapCard } from './HeatmapCard';
import { MetricRow } from './MetricRow';
import { RoundHeadline } from './RoundHeadline';
import { TipCard } from './TipCard';
import { UsableBanner } from './UsableBanner';

/** The content of Round detail: the finding, then its numbers, then the advice. */
export function RoundReport({ round }: { round: Round }): ReactElement {
  const allRounds = useAppSelector(selectRounds);
  const { units } = useAppSelector(selectPreferences);
  const coaching = useMemo(
    () => computeRoundCoaching(round, allRounds),
    [round, allRounds],
  );
  const { finding, deltas, tips, drill } = coaching;
  const hasWeakPoint = finding.kind === 'weakPoint';
  return (
    <>
      <RoundHeadline
        round={round}
        finding={finding}
        indexDeltas={deltas?.[0]}
        units={units}
      />
      {round.quality === 'usable' && (
        <UsableBanner recordingId={round.recordingId} />
      )}
      <HeatmapCard round={round} units={units} />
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
