import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useGameTextScale } from '../../hooks/scorer/useGameTextScale';
import type { Game } from '../../scorer/types';
import type { GameViewport } from './GameLayout';
import { KEY_GAP } from './PadKey';
import { PlayerCard, type PlayerCardShape } from './PlayerCard';

interface CardRow {
  shape: PlayerCardShape;
  playerIndexes: number[];
}

/**
 * Three or four players form a grid. Where that would make every score small,
 * the player to throw has a row alone, above the others in throwing order.
 */
function arrangeCards(game: Game, isCramped: boolean): CardRow[] {
  const indexes = [...game.players.keys()];
  if (indexes.length <= 2) {
    return [{ shape: isCramped ? 'short' : 'tall', playerIndexes: indexes }];
  }
  if (!isCramped) {
    return [
      { shape: 'short', playerIndexes: indexes.slice(0, 2) },
      { shape: 'short', playerIndexes: indexes.slice(2) },
    ];
  }
  const [throwerIndex, ...waitingIndexes] = indexes.map(
    offset => (game.playerIndex + offset) % indexes.length,
  );
  return [
    { shape: 'wide', playerIndexes: [throwerIndex] },
    { shape: 'narrow', playerIndexes: waitingIndexes },
  ];
}

interface ScoreboardProps {
  game: Game;
  viewport: GameViewport;
}

export function Scoreboard({ game, viewport }: ScoreboardProps): ReactElement {
  const { isLargeText } = useGameTextScale();
  const rows = arrangeCards(game, viewport === 'compact' || isLargeText);
  // The keys are positions, so that a card keeps its measured size when the turn passes.
  return (
    <View style={styles.board}>
      {rows.map(({ shape, playerIndexes }, rowIndex) => (
        <View
          key={rowIndex}
          style={[styles.row, shape === 'narrow' && styles.waitingRow]}
        >
          {playerIndexes.map((playerIndex, columnIndex) => (
            <PlayerCard
              key={columnIndex}
              game={game}
              playerIndex={playerIndex}
              shape={shape}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  board: { flexGrow: 1, gap: KEY_GAP },
  row: { flexGrow: 1, flexDirection: 'row', gap: KEY_GAP },
  waitingRow: { flexGrow: 0.35 },
});
