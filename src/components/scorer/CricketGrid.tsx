import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../coaching/metricFormat';
import type { DartInput } from '../../hooks/scorer/useDartInput';
import {
  MAX_READOUT_FONT_SCALE,
  useGameTextScale,
} from '../../hooks/scorer/useGameTextScale';
import {
  CRICKET_SEGMENTS,
  getMarkCount,
  isClosedByAll,
} from '../../scorer/cricket';
import { getRoundNumber } from '../../scorer/game';
import {
  describePlayer,
  formatSegment,
  formatStanding,
} from '../../scorer/gameText';
import type { Game } from '../../scorer/types';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../theme';
import { AppText } from '../AppText';
import { CricketKeys } from './CricketKeys';
import { CricketMarks } from './CricketMarks';
import { FittedScore } from './FittedScore';
import type { GameViewport } from './GameLayout';
import { LegPips } from './LegPips';
import { KEY_GAP } from './PadKey';
import { PlayerName } from './PlayerName';

const ROW_GAP = 2;
const HEADER_HEIGHTS = { regular: 108, compact: 68, wide: 72 };
const LABEL_ROW_HEIGHT = 28;
const LABEL_COLUMN_WIDTH = 48;
const MAX_MARKS_SIZE = 36;

interface CricketGridProps {
  game: Game;
  /** Makes the numbers keys. With null they are labels. */
  input: DartInput | null;
  viewport: GameViewport;
}

/** The heights are fixed so that the rows of every column line up. */
interface GridSizes {
  headerHeight: number;
  rowHeight: number;
  labelColumnWidth: number;
}

function computeSizes(
  { input, viewport }: CricketGridProps,
  fontScale: number,
): GridSizes {
  const labelScale = Math.min(fontScale, MAX_READOUT_FONT_SCALE);
  return {
    headerHeight: HEADER_HEIGHTS[viewport] * labelScale,
    rowHeight: input ? MIN_TOUCH_SIZE : LABEL_ROW_HEIGHT * labelScale,
    labelColumnWidth: LABEL_COLUMN_WIDTH * labelScale,
  };
}

interface PlayerColumnProps {
  game: Game;
  playerIndex: number;
  sizes: GridSizes;
}

function PlayerColumn({
  game,
  playerIndex,
  sizes,
}: PlayerColumnProps): ReactElement {
  const standing = game.standings[playerIndex];
  const name = game.players[playerIndex];
  const isActive = playerIndex === game.playerIndex;
  const color = isActive ? 'text' : 'textMuted';
  return (
    <View style={styles.column}>
      <View style={[styles.background, isActive && styles.activeBackground]} />
      <View
        accessible
        role="group"
        aria-label={describePlayer(game, playerIndex)}
        style={[styles.header, { height: sizes.headerHeight }]}
      >
        <PlayerName
          name={name}
          variant={game.players.length > 2 ? 'caption' : 'label'}
          color={color}
        />
        <FittedScore
          score={formatStanding(game, playerIndex)}
          isActive={isActive}
        />
        <LegPips game={game} playerIndex={playerIndex} />
      </View>
      {CRICKET_SEGMENTS.map(seg => {
        const markCount = getMarkCount(standing, seg);
        return (
          <View
            key={seg}
            accessible
            role="img"
            aria-label={`${name}, ${formatSegment(seg)}: ${formatCount(markCount, 'mark')}`}
            style={[
              styles.cell,
              styles.centered,
              styles.marksCell,
              { height: sizes.rowHeight },
              game.players.length > 1 &&
                isClosedByAll(game.standings, seg) &&
                styles.closedByAll,
            ]}
          >
            <CricketMarks
              markCount={markCount}
              size={Math.min(sizes.rowHeight - 2, MAX_MARKS_SIZE)}
              color={colors[color]}
            />
          </View>
        );
      })}
    </View>
  );
}

function NumberColumn({
  game,
  input,
  sizes,
}: Omit<CricketGridProps, 'viewport'> & { sizes: GridSizes }): ReactElement {
  return (
    <View
      style={
        input
          ? [styles.column, styles.keyColumn]
          : [styles.labelColumn, { width: sizes.labelColumnWidth }]
      }
    >
      <View style={[styles.centered, { height: sizes.headerHeight }]}>
        <AppText variant="caption" color="textMuted" align="center">
          {`Round ${getRoundNumber(game)}`}
        </AppText>
      </View>
      {CRICKET_SEGMENTS.map(seg => (
        <View
          key={seg}
          style={[
            styles.cell,
            !input && styles.centered,
            { height: sizes.rowHeight },
          ]}
        >
          {input ? (
            <CricketKeys game={game} input={input} segments={[seg]} />
          ) : (
            <AppText
              variant="numeral"
              maxFontSizeMultiplier={MAX_READOUT_FONT_SCALE}
            >
              {formatSegment(seg)}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}

/** The marks grid, with its numbers between an even number of players, or after an odd number. */
export function CricketGrid(props: CricketGridProps): ReactElement {
  const { game, input } = props;
  const { players } = game;
  const sizes = computeSizes(props, useGameTextScale().fontScale);
  const splitIndex =
    players.length % 2 === 0 ? players.length / 2 : players.length;
  const playerColumns = players.map((name, playerIndex) => (
    <PlayerColumn
      key={name}
      game={game}
      playerIndex={playerIndex}
      sizes={sizes}
    />
  ));
  return (
    <View style={styles.grid}>
      {playerColumns.slice(0, splitIndex)}
      <NumberColumn game={game} input={input} sizes={sizes} />
      {playerColumns.slice(splitIndex)}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 1, flexDirection: 'row', gap: KEY_GAP },
  column: { flex: 1, gap: ROW_GAP },
  keyColumn: { minWidth: 2 * MIN_TOUCH_SIZE + ROW_GAP },
  labelColumn: { gap: ROW_GAP },
  background: {
    ...StyleSheet.absoluteFill,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  activeBackground: {
    borderColor: colors.accentLight,
    backgroundColor: colors.accentSurface,
  },
  header: {
    alignItems: 'center',
    paddingTop: spacing.xs + 2,
    paddingBottom: 2,
    paddingHorizontal: spacing.xs,
  },
  cell: { flexGrow: 1, flexDirection: 'row', gap: ROW_GAP },
  centered: { alignItems: 'center', justifyContent: 'center' },
  marksCell: {
    marginHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  closedByAll: { opacity: 0.4 },
});
