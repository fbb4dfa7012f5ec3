import type { ReactElement } from 'react';
import { DeletedRoundScreen } from '../components/DeletedRoundScreen';
import { ExportButton } from '../components/export/ExportButton';
import { HeatmapCard } from '../components/round/HeatmapCard';
import { RoundBreakdown } from '../components/round/RoundBreakdown';
import { RoundFooter } from '../components/round/RoundFooter';
import { RoundHeadline } from '../components/round/RoundHeadline';
import { RoundMenu } from '../components/round/RoundMenu';
import { UsableBanner } from '../components/round/UsableBanner';
import { Screen } from '../components/Screen';
import { useRoundCoaching } from '../hooks/round/useRoundCoaching';
import { useAppSelector } from '../hooks/useStore';
import type { RootScreenProps } from '../navigation/routes';
import type { Round } from '../storage/schemas';
import { selectPreferences } from '../store/profileSlice';
import { selectRoundById } from '../store/roundSelectors';

function RoundDetail({ round }: { round: Round }): ReactElement {
  const { units } = useAppSelector(selectPreferences);
  const coaching = useRoundCoaching(round);
  return (
    <Screen
      title={round.name}
      actions={
        <>
          <ExportButton roundId={round.id} />
          {!round.isSample && <RoundMenu round={round} />}
        </>
      }
      aside={<RoundBreakdown round={round} coaching={coaching} units={units} />}
      footer={<RoundFooter round={round} />}
    >
      <RoundHeadline
        round={round}
        finding={coaching.finding}
        indexDeltas={coaching.deltas?.[0]}
        units={units}
      />
      {round.quality === 'usable' && (
        <UsableBanner recordingId={round.recordingId} />
      )}
      <HeatmapCard round={round} units={units} />
    </Screen>
  );
}

export function RoundDetailScreen({
  route,
}: RootScreenProps<'RoundDetail'>): ReactElement {
  const round = useAppSelector(state =>
    selectRoundById(state, route.params.roundId),
  );
  return round ? (
    <RoundDetail key={round.id} round={round} />
  ) : (
    <DeletedRoundScreen title="Round" />
  );
}
