import type { ReactElement } from 'react';
import { useGameEntry } from '../../hooks/scorer/useGameEntry';
import { getClockTarget } from '../../scorer/aroundTheClock';
import { MISS } from '../../scorer/darts';
import { applyDart, getCurrentScore } from '../../scorer/game';
import { formatSegment } from '../../scorer/gameText';
import type { Game } from '../../scorer/types';
import { Dartboard } from './Dartboard';
import { GameLayout, type GameViewport } from './GameLayout';
import { KeyRow, PadKey } from './PadKey';
import { Scoreboard } from './Scoreboard';
import { VisitBar } from './VisitBar';

function getCurrentTarget(game: Game): number {
  return getClockTarget(getCurrentScore(game));
}

function applyHit(game: Game): Game {
  return applyDart(game, { seg: getCurrentTarget(game), mult: 1 });
}

function applyMiss(game: Game): Game {
  return applyDart(game, MISS);
}

interface ClockGameProps {
  game: Game;
  viewport: GameViewport;
}

export function ClockGame({ game, viewport }: ClockGameProps): ReactElement {
  const { submitEntry } = useGameEntry(game);
  const target = getCurrentTarget(game);
  const scoreboard = <Scoreboard game={game} viewport={viewport} />;
  return (
    <GameLayout
      viewport={viewport}
      controlsGrowth={0.18}
      display={
        <>
          {viewport !== 'wide' && scoreboard}
          <Dartboard target={target} />
        </>
      }
      controls={
        <>
          {viewport === 'wide' && scoreboard}
          <VisitBar game={game} />
          <KeyRow>
            <PadKey
              text="Miss"
              tone="action"
              onPress={() => submitEntry(applyMiss)}
            />
            <PadKey
              text={`Hit ${formatSegment(target)}`}
              tone="primary"
              onPress={() => submitEntry(applyHit)}
            />
          </KeyRow>
        </>
      }
    />
  );
}
