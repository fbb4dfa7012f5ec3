import type { ReactElement } from 'react';
import { useDartInput } from '../../hooks/scorer/useDartInput';
import { MISS } from '../../scorer/darts';
import type { Game } from '../../scorer/types';
import { CricketGrid } from './CricketGrid';
import { DartKey, MultiplierKeys } from './DartKeys';
import { GameLayout, type GameViewport } from './GameLayout';
import { KeyRow } from './PadKey';
import { VisitBar } from './VisitBar';

interface CricketGameProps {
  game: Game;
  viewport: GameViewport;
}

export function CricketGame({
  game,
  viewport,
}: CricketGameProps): ReactElement {
  const input = useDartInput(game);
  return (
    <GameLayout
      viewport={viewport}
      controlsGrowth={0.12}
      display={
        <CricketGrid
          game={game}
          input={input}
          isTall={viewport === 'regular'}
        />
      }
      controls={
        <>
          <VisitBar game={game} />
          <KeyRow>
            <MultiplierKeys input={input} textVariant="heading" />
            <DartKey
              input={input}
              dart={MISS}
              tone="action"
              textVariant="heading"
            />
          </KeyRow>
        </>
      }
    />
  );
}
