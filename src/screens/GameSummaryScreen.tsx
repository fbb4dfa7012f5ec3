import { useEffect, type ReactElement } from 'react';
import { Button } from '../components/Button';
import { DeleteGameButton } from '../components/scorer/DeleteGameButton';
import { GameResult } from '../components/scorer/GameResult';
import { GameUnavailable } from '../components/scorer/GameUnavailable';
import { VisitHistoryButton } from '../components/scorer/VisitHistoryButton';
import { useGame } from '../hooks/scorer/useGame';
import { useStartGame } from '../hooks/scorer/useStartGame';
import type { RootScreenProps } from '../navigation/routes';
import { getRematchSetup } from '../scorer/game';
import { countDarts, getPlayerVisits } from '../scorer/gameStatistics';
import { formatSetup } from '../scorer/gameText';
import type { Game } from '../scorer/types';

function formatHeadline(game: Game): string {
  return game.players.length === 1
    ? `Finished in ${countDarts(getPlayerVisits(game, 0))} darts`
    : `${game.players[game.playerIndex]} wins`;
}

export function GameSummaryScreen({
  navigation,
  route,
}: RootScreenProps<'GameSummary'>): ReactElement {
  const { gameId } = route.params;
  const { game, error } = useGame(gameId);
  const startGame = useStartGame();
  const isActive = game?.state === 'active';

  useEffect(() => {
    if (isActive) {
      navigation.replace('Game', { gameId });
    }
  }, [gameId, isActive, navigation]);

  if (!game) {
    return <GameUnavailable gameId={gameId} error={error} />;
  }
  return (
    <GameResult
      game={game}
      winnerIndex={game.playerIndex}
      screenTitle="Game summary"
      headerActions={
        <>
          <DeleteGameButton gameId={gameId} onDeleted={navigation.goBack} />
          <VisitHistoryButton game={game} />
        </>
      }
      headline={formatHeadline(game)}
      detail={formatSetup(game)}
      primaryButton={
        <Button
          label="Rematch"
          onPress={() => startGame(getRematchSetup(game))}
        />
      }
    />
  );
}
