import type { ReactElement } from 'react';
import { useDartInput } from '../../hooks/scorer/useDartInput';
import { CRICKET_SEGMENTS } from '../../scorer/cricket';
import { MISS } from '../../scorer/darts';
import type { Game } from '../../scorer/types';
import { CricketGrid } from './CricketGrid';
import { CricketKeys } from './CricketKeys';
import { DartKey, MultiplierKeys } from './DartKeys';
import { GameLayout, type GameViewport } from './GameLayout';
import { KeyRow } from './PadKey';
import { VisitBar } from './VisitBar';

const LANDSCAPE_KEY_ROWS = [
  CRICKET_SEGMENTS.slice(0, 4),
  CRICKET_SEGMENTS.slice(4),
];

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
      display={<CricketGrid game={game} input={input} viewport={viewport} />}
      controls={
        <>
          <VisitBar game={game} />
          {viewport === 'wide' &&
            LANDSCAPE_KEY_ROWS.map(segments => (
              <KeyRow key={segments[0]}>
                <CricketKeys game={game} input={input} segments={segments} />
              </KeyRow>
            ))}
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
