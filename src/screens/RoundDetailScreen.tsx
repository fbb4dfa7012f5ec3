import type { ReactElement } from 'react';
import { DeletedRoundScreen } from '../components/DeletedRoundScreen';
import { IconButton } from '../components/IconButton';
import { RoundFooter } from '../components/round/RoundFooter';
import { RoundMenu } from '../components/round/RoundMenu';
import { RoundReport } from '../components/round/RoundReport';
import { Screen } from '../components/Screen';
import { useAppSelector } from '../hooks/useStore';
import type { RootScreenProps } from '../navigation/routes';
import { selectRoundById } from '../store/roundSelectors';
import { Share } from '../theme/icons';

export function RoundDetailScreen({
  navigation,
  route,
}: RootScreenProps<'RoundDetail'>): ReactElement {
  const { roundId } = route.params;
  const round = useAppSelector(state => selectRoundById(state, roundId));

  if (!round) {
    return <DeletedRoundScreen title="Round" />;
  }
  return (
    <Screen
      key={roundId}
      title={round.name}
      actions={
        <>
          <IconButton
            icon={Share}
            label="Export"
            onPress={() => navigation.navigate('Export', { roundId })}
          />
          {!round.isSample && <RoundMenu round={round} />}
        </>
      }
      footer={
        <RoundFooter
          recordLabel={round.isSample ? 'Record your own' : 'Record next round'}
          onReplay={() => navigation.navigate('Replay', { roundId })}
          onCompare={() => navigation.navigate('Compare', { roundId })}
          onRecord={() => navigation.replace('Capture')}
        />
      }
    >
      <RoundReport round={round} />
    </Screen>
  );
}
