import type { ReactElement } from 'react';
import { DeletedRoundScreen } from '../components/DeletedRoundScreen';
import { ExportForm } from '../components/export/ExportForm';
import { GoBackButton } from '../components/GoBackButton';
import { RoundSpinner } from '../components/replay/RoundSpinner';
import { Screen } from '../components/Screen';
import { StateMessage } from '../components/StateMessage';
import { useRoundPlayback } from '../hooks/replay/useRoundPlayback';
import { useAppSelector } from '../hooks/useStore';
import type { RootScreenProps } from '../navigation/routes';
import type { Round } from '../storage/schemas';
import { selectRoundById } from '../store/roundSelectors';
import { FileWarning } from '../theme/icons';

function RoundExport({ round }: { round: Round }): ReactElement {
  // A still preview leaves the processor to the export.
  const { playback, isUnavailable } = useRoundPlayback(round, {
    autoplay: false,
  });
  if (playback) {
    return <ExportForm round={round} playback={playback} />;
  }
  return (
    <Screen
      title="Export"
      layout="singleColumn"
      footer={isUnavailable && <GoBackButton />}
    >
      {isUnavailable ? (
        <StateMessage
          icon={FileWarning}
          iconColor="warning"
          title="This round can’t be exported"
          message="Its movement data can’t be read."
        />
      ) : (
        <RoundSpinner />
      )}
    </Screen>
  );
}

export function ExportScreen({
  route,
}: RootScreenProps<'Export'>): ReactElement {
  const round = useAppSelector(state =>
    selectRoundById(state, route.params.roundId),
  );
  return round ? (
    <RoundExport round={round} />
  ) : (
    <DeletedRoundScreen title="Export" />
  );
}
