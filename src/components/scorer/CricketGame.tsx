import type { ReactElement } from 'react';
import { useDartInput } from '../../hooks/scorer/useDartInput';
import { useGameTextScale } from '../../hooks/scorer/useGameTextScale';
import { CRICKET_SEGMENTS } from '../../scorer/cricket';
import { MISS } from '../../scorer/darts';
import type { Game } from '../../scorer/types';
import { CricketGrid } from './CricketGrid';
import { CricketKeys } from './CricketKeys';
import { DartKey, MultiplierKeys } from './DartKeys';
import { GameLayout, type GameViewport } from './GameLayout';
import { KeyRow } from './PadKey';
import { VisitBar } from './VisitBar';

const PAD_ROWS = [CRICKET_SEGMENTS.slice(0, 4), CRICKET_SEGMENTS.slice(4)];

interface CricketGameProps {
  game: Game;
  viewport: GameViewport;
}

export function CricketGame({
  game,
  viewport,
}: CricketGameProps): ReactElement {
  const input = useDartInput(game);
  const { isLargeText } = useGameTextScale();
  const wordVariant = isLargeText ? 'label' : 'heading';
  // The grid's numbers are the keys, unless its rows would be too low to tap or its columns too narrow to read.
  const hasNumberPad =
    viewport === 'wide' ||
    isLargeText ||
    (viewport === 'compact' && game.players.length > 2);
  return (
    <GameLayout
      viewport={viewport}
      controlsGrowth={0.12}
      display={
        <CricketGrid
          game={game}
          input={hasNumberPad ? null : input}
          viewport={viewport}
        />
      }
      controls={
        <>
          <VisitBar game={game} />
          {hasNumberPad &&
            PAD_ROWS.map(segments => (
              <KeyRow key={segments[0]}>
                <CricketKeys game={game} input={input} segments={segments} />
              </KeyRow>
            ))}
          <KeyRow>
            <MultiplierKeys input={input} textVariant={wordVariant} />
            <DartKey
              input={input}
              dart={MISS}
              tone="action"
              textVariant={wordVariant}
            />
          </KeyRow>
        </>
      }
    />
  );
}
