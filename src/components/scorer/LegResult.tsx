import type { ReactElement } from 'react';
import { formatCount } from '../../coaching/metricFormat';
import { formatSetup } from '../../scorer/gameText';
import { getRequiredLegCount } from '../../scorer/replayEntries';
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
        detail={describeNextLeg(game)}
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
