import type { ReactElement } from 'react';
import { formatSetup } from '../../scorer/gameText';
import { getRequiredLegCount } from '../../scorer/replay';
import { createSummaryRows } from '../../scorer/summaryRows';
import type { Game, Visit } from '../../scorer/types';
import { Button } from '../Button';
import { Screen } from '../Screen';
import { ResultActions } from './ResultActions';
import { StatisticsTable } from './StatisticsTable';
import { WinnerHero } from './WinnerHero';

interface LegResultProps {
  game: Game;
  winningVisit: Visit;
  onContinue(): void;
}

/** The pause between two legs of a match. */
export function LegResult({
  game,
  winningVisit: { player, playerIndex, legIndex },
  onContinue,
}: LegResultProps): ReactElement {
  return (
    <Screen
      title={formatSetup(game)}
      footer={
        <ResultActions gameId={game.id}>
          <Button label={`Start leg ${legIndex + 2}`} onPress={onContinue} />
        </ResultActions>
      }
    >
      <WinnerHero
        title={`${player} wins leg ${legIndex + 1}`}
        detail={`${game.players[game.playerIndex]} throws first in the next leg.`}
        fraction={game.legWinCounts[playerIndex] / getRequiredLegCount(game)}
      />
      <StatisticsTable
        players={game.players}
        winnerIndex={playerIndex}
        rows={createSummaryRows(game)}
      />
    </Screen>
  );
}
