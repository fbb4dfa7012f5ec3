import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DartInput } from '../../hooks/scorer/useDartInput';
import {
  CRICKET_SEGMENTS,
  getMarkCount,
  isClosedByAll,
} from '../../scorer/cricket';
import { BULL_SEGMENT, INNER_BULL, OUTER_BULL } from '../../scorer/darts';
import {
  describePlayer,
  formatCount,
  formatSegment,
} from '../../scorer/gameText';
import type { Game } from '../../scorer/types';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../theme';
import { AppText } from '../AppText';
import { CricketMarks } from './CricketMarks';
import { DartKey } from './DartKeys';
import { LegPips } from './LegPips';
import { KEY_GAP, MAX_GAME_FONT_SCALE } from './PadKey';
import { PlayerName } from './PlayerName';

const ROW_GAP = 2;

interface ColumnProps {
  game: Game;
  /** A tall header has room for larger scores. */
  isTall: boolean;
}

function PlayerColumn({
  game,
  isTall,
  playerIndex,
}: ColumnProps & { playerIndex: number }): ReactElement {
  const standing = game.standings[playerIndex];
  const name = game.players[playerIndex];
  const isActive = playerIndex === game.playerIndex;
  const isNarrow = game.players.length > 2;
  const color = isActive ? 'text' : 'textMuted';
  const largeVariant = isTall ? 'display' : 'title';
  return (
    <View style={[styles.column, styles.playerColumn]}>
      <View style={[styles.background, isActive && styles.activeBackground]} />
      <View
        accessible
        role="group"
        aria-label={describePlayer(game, playerIndex)}
        style={[styles.header, isTall && styles.tallHeader]}
      >
        <PlayerName
          name={name}
          variant={isNarrow ? 'caption' : 'label'}
          color={color}
        />
        <AppText
          variant={isNarrow ? 'numeralLarge' : largeVariant}
          color={color}
          maxFontSizeMultiplier={1}
        >
          {standing.score}
        </AppText>
        <LegPips game={game} playerIndex={playerIndex} />
      </View>
      {CRICKET_SEGMENTS.map(seg => {
        const markCount = getMarkCount(standing, seg);
        const isDead = isClosedByAll(game.standings, seg);
        return (
          <View
            key={seg}
            accessible
            role="img"
            aria-label={`${name}, ${formatSegment(seg)}: ${formatCount(markCount, 'mark')}`}
            style={[styles.cell, styles.marksCell, isDead && styles.dead]}
          >
            <CricketMarks markCount={markCount} color={colors[color]} />
          </View>
        );
      })}
    </View>
  );
}

function KeyColumn({
  game,
  isTall,
  input,
}: ColumnProps & { input: DartInput }): ReactElement {
  const roundNumber =
    game.visits.filter(
      visit =>
        visit.legIndex === game.legIndex &&
        visit.playerIndex === game.playerIndex &&
        visit.status === 'complete',
    ).length + 1;
  return (
    <View
      style={[
        styles.column,
        game.players.length < 3 && styles.playerColumn,
        styles.keyColumn,
      ]}
    >
      <View style={[styles.header, isTall && styles.tallHeader]}>
        <AppText
          variant="overline"
          color="textMuted"
          maxFontSizeMultiplier={MAX_GAME_FONT_SCALE}
        >
          {`Round ${roundNumber}`}
        </AppText>
      </View>
      {CRICKET_SEGMENTS.map(seg => {
        const isBull = seg === BULL_SEGMENT;
        const darts = isBull ? [OUTER_BULL, INNER_BULL] : [{ seg, mult: 1 }];
        return (
          <View key={seg} style={styles.cell}>
            {darts.map(dart => (
              <DartKey
                key={dart.mult}
                input={input}
                dart={dart}
                tone={isClosedByAll(game.standings, seg) ? 'number' : 'action'}
                textVariant={isBull ? 'numeral' : 'numeralLarge'}
              />
            ))}
          </View>
        );
      })}
    </View>
  );
}

/** The marks grid. Its numbers are the keys, between an even number of players or after an odd number. */
export function CricketGrid({
  input,
  ...columnProps
}: ColumnProps & { input: DartInput }): ReactElement {
  const playerCount = columnProps.game.players.length;
  const keyColumnIndex = playerCount % 2 === 0 ? playerCount / 2 : playerCount;
  const playerColumns = columnProps.game.players.map((name, playerIndex) => (
    <PlayerColumn key={name} {...columnProps} playerIndex={playerIndex} />
  ));
  return (
    <View style={styles.grid}>
      {playerColumns.slice(0, keyColumnIndex)}
      <KeyColumn {...columnProps} input={input} />
      {playerColumns.slice(keyColumnIndex)}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 1, flexDirection: 'row', gap: KEY_GAP },
  column: { gap: ROW_GAP },
  playerColumn: { flex: 1 },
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
  // The height is fixed so that the rows of every column line up.
  header: {
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
  tallHeader: { height: 108 },
  cell: {
    flexGrow: 1,
    flexDirection: 'row',
    gap: ROW_GAP,
    height: MIN_TOUCH_SIZE,
  },
  marksCell: {
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  dead: { opacity: 0.4 },
});
