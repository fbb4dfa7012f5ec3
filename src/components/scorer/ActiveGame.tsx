import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useGamePlay } from '../../hooks/scorer/useGamePlay';
import { useGameTextScale } from '../../hooks/scorer/useGameTextScale';
import { useElementSize, type Size } from '../../hooks/useElementSize';
import { formatGameTitle } from '../../scorer/gameText';
import type { Game } from '../../scorer/types';
import { isX01 } from '../../scorer/x01';
import { Calculator, Target } from '../../theme/icons';
import { IconButton } from '../IconButton';
import { Screen } from '../Screen';
import { ClockGame } from './ClockGame';
import { CricketGame } from './CricketGame';
import type { GameViewport } from './GameLayout';
import { LegResult } from './LegResult';
import { VisitHistoryButton } from './VisitHistoryButton';
import { X01Game } from './X01Game';

const MIN_REGULAR_HEIGHT = 640;

function getViewport(
  { width, height }: Size,
  isLargeText: boolean,
): GameViewport {
  if (height === 0 || height >= MIN_REGULAR_HEIGHT) {
    return isLargeText ? 'compact' : 'regular';
  }
  return width > height ? 'wide' : 'compact';
}

export function ActiveGame({ game }: { game: Game }): ReactElement {
  const { padMode, setPadMode, legWinningVisit, startNextLeg } =
    useGamePlay(game);
  const [size, onLayout] = useElementSize();
  const { isLargeText } = useGameTextScale();
  const viewport = getViewport(size, isLargeText);

  if (legWinningVisit) {
    return (
      <LegResult
        game={game}
        winningVisit={legWinningVisit}
        onContinue={startNextLeg}
      />
    );
  }

  // Only the regular viewport has room for the pad switch above the pad.
  const padSwitch = isX01(game.type) && viewport !== 'regular' && (
    <IconButton
      icon={padMode === 'darts' ? Calculator : Target}
      label={padMode === 'darts' ? 'Enter visit totals' : 'Enter dart by dart'}
      onPress={() => setPadMode(padMode === 'darts' ? 'total' : 'darts')}
    />
  );
  return (
    <Screen
      layout="fill"
      title={formatGameTitle(game)}
      actions={
        <>
          {padSwitch}
          <VisitHistoryButton game={game} />
        </>
      }
    >
      <View
        onLayout={onLayout}
        style={[styles.fill, size.height === 0 && styles.unmeasured]}
      >
        {game.type === 'cricket' && (
          <CricketGame game={game} viewport={viewport} />
        )}
        {game.type === 'atc' && <ClockGame game={game} viewport={viewport} />}
        {isX01(game.type) && (
          <X01Game
            game={game}
            viewport={viewport}
            padMode={padMode}
            onPadModeChange={setPadMode}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  unmeasured: { opacity: 0 },
});
