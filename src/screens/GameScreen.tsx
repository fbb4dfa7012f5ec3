import { useEffect, type ReactElement } from 'react';
import { ActiveGame } from '../components/scorer/ActiveGame';
import { GameUnavailable } from '../components/scorer/GameUnavailable';
import { useGame } from '../hooks/scorer/useGame';
import type { RootScreenProps } from '../navigation/routes';

export function GameScreen({
  navigation,
  route,
}: RootScreenProps<'Game'>): ReactElement {
  const { gameId } = route.params;
  const { game, error } = useGame(gameId);
  const isFinished = game?.state === 'finished';

  useEffect(() => {
    if (isFinished) {
      navigation.replace('GameSummary', { gameId });
    }
  }, [gameId, isFinished, navigation]);

  return game ? (
    <ActiveGame key={gameId} game={game} />
  ) : (
    <GameUnavailable gameId={gameId} error={error} />
  );
}
