import type { ReactElement, ReactNode } from 'react';
import { useIsPhoneLandscape } from '../../hooks/useIsPhoneLandscape';
import { getRequiredLegCount } from '../../scorer/replayEntries';
import { createSummaryRows } from '../../scorer/summaryRows';
import type { Game } from '../../scorer/types';
import { Trophy } from '../../theme/icons';
import { ResultHeadline } from '../ResultHeadline';
import { Screen } from '../Screen';
import { ResultActions } from './ResultActions';
import { StatisticsTable } from './StatisticsTable';
import { SummaryChart } from './SummaryChart';

interface GameResultProps {
  game: Game;
  winnerIndex: number;
  screenTitle: string;
  headerActions: ReactNode;
  headline: string;
  detail: string;
  primaryButton: ReactNode;
}

/** The screen after a leg or a match. In landscape the winner stands beside the statistics. */
export function GameResult({
  game,
  winnerIndex,
  screenTitle,
  headerActions,
  headline,
  detail,
  primaryButton,
}: GameResultProps): ReactElement {
  const isLandscape = useIsPhoneLandscape();
  const winner = (
    <ResultHeadline
      icon={Trophy}
      color="accentLight"
      fraction={game.legWinCounts[winnerIndex] / getRequiredLegCount(game)}
      title={headline}
      detail={detail}
    />
  );
  return (
    <Screen
      title={screenTitle}
      actions={headerActions}
      aside={isLandscape && winner}
      footer={<ResultActions gameId={game.id}>{primaryButton}</ResultActions>}
    >
      {!isLandscape && winner}
      <StatisticsTable
        players={game.players}
        winnerIndex={winnerIndex}
        rows={createSummaryRows(game)}
      />
      {game.state === 'finished' && <SummaryChart game={game} />}
    </Screen>
  );
}
