import type { ReactElement } from 'react';
import type { PadMode } from '../../hooks/scorer/useGamePlay';
import { useGameTextScale } from '../../hooks/scorer/useGameTextScale';
import { useTotalInput } from '../../hooks/scorer/useTotalInput';
import { getCurrentScore } from '../../scorer/game';
import { getOpenVisit } from '../../scorer/replayEntries';
import type { Game } from '../../scorer/types';
import { MIN_TOUCH_SIZE } from '../../theme';
import { SegmentedControl } from '../SegmentedControl';
import { CheckoutBar } from './CheckoutBar';
import { CheckoutQuestion } from './CheckoutQuestion';
import { DartPad } from './DartPad';
import { GameLayout, type GameViewport } from './GameLayout';
import { KEY_GAP } from './PadKey';
import { Scoreboard } from './Scoreboard';
import { TapGuard } from './TapGuard';
import { TotalPad } from './TotalPad';
import { VisitBar } from './VisitBar';

interface X01GameProps {
  game: Game;
  viewport: GameViewport;
  padMode: PadMode;
  onPadModeChange(padMode: PadMode): void;
}

export function X01Game({
  game,
  viewport,
  padMode,
  onPadModeChange,
}: X01GameProps): ReactElement {
  const { isLargeText } = useGameTextScale();
  const isPadCompact = viewport !== 'regular' && !isLargeText;
  // A visit that has begun dart by dart also ends that way.
  const isTotalDeferred = padMode === 'total' && getOpenVisit(game) !== null;
  const isTotalPad = padMode === 'total' && !isTotalDeferred;
  const totalInput = useTotalInput(game, isTotalPad);
  const { typedTotal, checkoutTotal, clearInput } = totalInput;
  // Every pad has the height of the dart pad, so switching moves nothing.
  const padRowCount = isPadCompact ? 5 : 6;
  const padStyle = {
    flexGrow: 1,
    gap: KEY_GAP,
    minHeight: padRowCount * (MIN_TOUCH_SIZE + KEY_GAP) - KEY_GAP,
  };

  function renderPad(): ReactElement {
    if (!isTotalPad) {
      return <DartPad game={game} isCompact={isPadCompact} />;
    }
    return checkoutTotal === null ? (
      <TotalPad input={totalInput} remainingScore={getCurrentScore(game)} />
    ) : (
      <CheckoutQuestion
        total={checkoutTotal}
        onAnswer={totalInput.resolveCheckout}
        onCancel={clearInput}
      />
    );
  }

  const draft = { total: checkoutTotal ?? typedTotal, onClear: clearInput };
  return (
    <GameLayout
      viewport={viewport}
      controlsGrowth={game.players.length > 2 || isLargeText ? 0.2 : 0.7}
      display={
        <>
          <Scoreboard game={game} viewport={viewport} />
          <CheckoutBar game={game} />
          <VisitBar game={game} draft={isTotalPad ? draft : undefined} />
        </>
      }
      controls={
        <>
          {viewport === 'regular' && (
            <SegmentedControl<PadMode>
              label="Score entry"
              segments={[
                { value: 'darts', label: 'Dart by dart' },
                {
                  value: 'total',
                  label: isTotalDeferred
                    ? 'Total from next visit'
                    : 'Visit total',
                },
              ]}
              value={padMode}
              onChange={onPadModeChange}
            />
          )}
          <TapGuard key={checkoutTotal} style={padStyle}>
            {renderPad()}
          </TapGuard>
        </>
      }
    />
  );
}
