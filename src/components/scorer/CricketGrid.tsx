import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../coaching/metricFormat';
import type { DartInput } from '../../hooks/scorer/useDartInput';
import {
  CRICKET_SEGMENTS,
  getMarkCount,
  isClosedByAll,
} from '../../scorer/cricket';
import { getRoundNumber } from '../../scorer/game';
import { describePlayer, formatSegment } from '../../scorer/gameText';
import type { Game } from '../../scorer/types';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../theme';
import { AppText } from '../AppText';
import { CricketKeys } from './CricketKeys';
import { CricketMarks } from './CricketMarks';
import type { GameViewport } from './GameLayout';
import { LegPips } from './LegPips';
import { KEY_GAP, MAX_GAME_FONT_SCALE } from './PadKey';
import { PlayerName } from './PlayerName';

const ROW_GAP = 2;

/** The heights are fixed so that the rows of every column line up. */
const SIZES = {
  regular: { header: 108, row: MIN_TOUCH_SIZE, marks: 36, score: 'display' },
  compact: { header: 68, row: MIN_TOUCH_SIZE, marks: 32, score: 'title' },
  wide: { header: 68, row: 28, marks: 26, score: 'title' },
} as const;

interface CricketGridProps {
  game: Game;
  input: DartInput;
  viewport: GameViewport;
}

function PlayerColumn({
  game,
  viewport,
  playerIndex,
}: CricketGridProps & { playerIndex: number }): ReactElement {
  const sizes = SIZES[viewport];
  const standing = game.standings[playerIndex];
  const name = game.players[playerIndex];
  const isActive = playerIndex === game.playerIndex;
  const isNarrow = game.players.length > 2;
  const color = isActive ? 'text' : 'textMuted';
  return (
    <View style={styles.column}>
      <View style={[styles.background, isActive && styles.activeBackground]} />
      <View
        accessible
        role="group"
        aria-label={describePlayer(game, playerIndex)}
        style={[styles.header, { height: sizes.header }]}
      >
        <PlayerName
          name={name}
          variant={isNarrow ? 'caption' : 'label'}
          color={color}
        />
        <AppText
          variant={isNarrow ? 'numeralLarge' : sizes.score}
          color={color}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1}
        >
          {standing.score}
        </AppText>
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
              { height: sizes.row },
              isClosedByAll(game.standings, seg) && styles.closedByAll,
            ]}
          >
            <CricketMarks
              markCount={markCount}
              size={sizes.marks}
              color={colors[color]}
            />
          </View>
        );
      })}
    </View>
  );
}

/** The numbers are the keys, except in landscape, where the rows are too low to tap. */
function NumberColumn({
  game,
  input,
  viewport,
}: CricketGridProps): ReactElement {
  const sizes = SIZES[viewport];
  const isWide = viewport === 'wide';
  return (
    <View style={[styles.column, !isWide && styles.keyColumn]}>
      <View style={[styles.header, { height: sizes.header }]}>
        <AppText
          variant="overline"
          color="textMuted"
          align="center"
          maxFontSizeMultiplier={MAX_GAME_FONT_SCALE}
        >
          {`Round ${getRoundNumber(game)}`}
        </AppText>
      </View>
      {CRICKET_SEGMENTS.map(seg => (
        <View
          key={seg}
          style={[
            styles.cell,
            isWide && styles.centered,
            { height: sizes.row },
          ]}
        >
          {isWide ? (
            <AppText variant="numeral" maxFontSizeMultiplier={1}>
              {formatSegment(seg)}
            </AppText>
          ) : (
            <CricketKeys game={game} input={input} segments={[seg]} />
          )}
        </View>
      ))}
    </View>
  );
}

/** The marks grid, with its numbers between an even number of players, or after an odd number. */
export function CricketGrid(props: CricketGridProps): ReactElement {
  const { players } = props.game;
  const splitIndex =
    players.length % 2 === 0 ? players.length / 2 : players.length;
  const playerColumns = players.map((name, playerIndex) => (
    <PlayerColumn key={name} {...props} playerIndex={playerIndex} />
  ));
  return (
    <View style={styles.grid}>
      {playerColumns.slice(0, splitIndex)}
      <NumberColumn {...props} />
      {playerColumns.slice(splitIndex)}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 1, flexDirection: 'row', gap: KEY_GAP },
  column: { flex: 1, gap: ROW_GAP },
  keyColumn: { minWidth: 2 * MIN_TOUCH_SIZE + ROW_GAP },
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
    justifyContent: 'center',
    paddingHorizontal: 2,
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
