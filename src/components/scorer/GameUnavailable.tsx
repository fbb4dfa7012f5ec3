import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { GameError } from '../../hooks/scorer/useGame';
import { CircleAlert, Trash2 } from '../../theme/icons';
import { Button } from '../Button';
import { Screen } from '../Screen';
import { StateMessage } from '../StateMessage';
import { DeleteGameButton } from './DeleteGameButton';

const MESSAGES = {
  deleted: {
    icon: Trash2,
    title: 'Game deleted',
    message: 'This game is no longer on your phone.',
  },
  damaged: {
    icon: CircleAlert,
    iconColor: 'error',
    title: 'This game can’t be opened',
    message: 'Its saved scores are damaged. Your other games are safe.',
  },
} as const;

interface GameUnavailableProps {
  gameId: string;
  error: GameError;
}

export function GameUnavailable({
  gameId,
  error,
}: GameUnavailableProps): ReactElement {
  const { goBack } = useNavigation();
  return (
    <Screen
      layout="singleColumn"
      actions={
        error === 'damaged' && (
          <DeleteGameButton gameId={gameId} onDeleted={goBack} />
        )
      }
      footer={<Button label="Go back" onPress={goBack} />}
    >
      <StateMessage {...MESSAGES[error]} />
    </Screen>
  );
}
