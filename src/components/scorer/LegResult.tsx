import type { ReactElement } from 'react';
import { formatCount } from '../../coaching/metricFormat';
import { formatSetup } from '../../scorer/gameText';
import type { Game, Visit } from '../../scorer/types';
import { Button } from '../Button';
import { GameResult } from './GameResult';
import { VisitHistoryButton } from './VisitHistoryButton';

interface LegResultProps {
  game: Game;
  winningVisit: Visit;
  onContinue(): void;
}

function describeNextLeg(game: Game): string {
  return game.players.length === 1
    ? `${formatCount(game.legCount - game.legIndex, 'leg')} to go.`
    : `${game.players[game.playerIndex]} throws first in the next leg.`;
}

/** The pause between two legs of a match. */
export function LegResult({
  game,
  winningVisit: { player, playerIndex, legIndex },
  onContinue,
}: LegResultProps): ReactElement {
  return (
    <GameResult
      game={game}
      winnerIndex={playerIndex}
      screenTitle={formatSetup(game)}
      headerActions={<VisitHistoryButton game={game} />}
      headline={`${player} wins leg ${legIndex + 1}`}
      detail={describeNextLeg(game)}
      primaryButton={
        <Button label={`Start leg ${legIndex + 2}`} onPress={onContinue} />
      }
    />
  );
}
