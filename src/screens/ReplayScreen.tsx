import type { ReactElement } from 'react';
import { DeletedRoundScreen } from '../components/DeletedRoundScreen';
import { ExportButton } from '../components/export/ExportButton';
import { DartMetrics } from '../components/replay/DartMetrics';
import { ReplayPlayer } from '../components/replay/ReplayPlayer';
import { RoundSpinner } from '../components/replay/RoundSpinner';
import { Screen } from '../components/Screen';
import { StateMessage } from '../components/StateMessage';
import { useRoundPlayback } from '../hooks/replay/useRoundPlayback';
import { useAppSelector } from '../hooks/useStore';
import type { RootScreenProps } from '../navigation/routes';
import type { Round } from '../storage/schemas';
import { selectPreferences } from '../store/profileSlice';
import { selectRoundById } from '../store/roundSelectors';
import { FileWarning } from '../theme/icons';

function RoundReplay({ round }: { round: Round }): ReactElement {
  const { units } = useAppSelector(selectPreferences);
  const { playback, isUnavailable } = useRoundPlayback(round, {
    autoplay: true,
  });

  if (isUnavailable) {
    return (
      <Screen
        title="Replay"
        layout="centered"
        aside={round.darts.map((dart, dartIndex) => (
          <DartMetrics
            key={dart.index}
            round={round}
            dartIndex={dartIndex}
            units={units}
          />
        ))}
      >
        <StateMessage
          icon={FileWarning}
          iconColor="warning"
          title="This round can’t be replayed"
          message="Its movement data can’t be read. Your numbers are still here."
        />
      </Screen>
    );
  }
  return (
    <Screen
      title="Replay"
      layout="fill"
      actions={<ExportButton roundId={round.id} />}
    >
      {playback ? (
        <ReplayPlayer round={round} playback={playback} units={units} />
      ) : (
        <RoundSpinner />
      )}
    </Screen>
  );
}

export function ReplayScreen({
  route,
}: RootScreenProps<'Replay'>): ReactElement {
  const round = useAppSelector(state =>
    selectRoundById(state, route.params.roundId),
  );
  return round ? (
    <RoundReplay round={round} />
  ) : (
    <DeletedRoundScreen title="Replay" />
  );
}
