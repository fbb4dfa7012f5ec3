import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useElementSize } from '../../hooks/useElementSize';
import { describePlayer, formatScore } from '../../scorer/gameText';
import { formatRunningStatistic } from '../../scorer/summaryRows';
import type { Game } from '../../scorer/types';
import { colors, radii, spacing, typography } from '../../theme';
import { AppText } from '../AppText';
import { LegPips } from './LegPips';
import { KEY_GAP, MAX_GAME_FONT_SCALE } from './PadKey';
import { PlayerName } from './PlayerName';

/** The width of the widest score, in font sizes. */
const SCORE_WIDTH_EM = 1.55;

interface FittedScoreProps {
  score: string;
  isActive: boolean;
}

/** Fills its box. The size does not depend on the score, so nothing moves as the score changes. */
function FittedScore({ score, isActive }: FittedScoreProps): ReactElement {
  const [{ width, height }, onLayout] = useElementSize();
  const fontSize = Math.floor(
    Math.min(width / SCORE_WIDTH_EM, height, typography.counter.fontSize),
  );
  return (
    <View onLayout={onLayout} style={styles.scoreBox}>
      {fontSize > 0 && (
        <View style={styles.scoreLayer}>
          <AppText
            variant="counter"
            color={isActive ? 'text' : 'textMuted'}
            style={{ fontSize, lineHeight: fontSize }}
          >
            {score}
          </AppText>
        </View>
      )}
    </View>
  );
}

interface PlayerCardProps {
  game: Game;
  playerIndex: number;
  hasStatistic: boolean;
}

function PlayerCard({
  game,
  playerIndex,
  hasStatistic,
}: PlayerCardProps): ReactElement {
  const isActive = playerIndex === game.playerIndex;
  return (
    <View
      accessible
      role="group"
      aria-label={describePlayer(game, playerIndex)}
      style={[
        styles.card,
        game.players.length <= 2 && styles.tallCard,
        isActive && styles.activeCard,
      ]}
    >
      <View style={styles.line}>
        <PlayerName
          name={game.players[playerIndex]}
          variant={game.players.length > 2 ? 'label' : 'heading'}
          color={isActive ? 'text' : 'textMuted'}
        />
        <LegPips game={game} playerIndex={playerIndex} />
      </View>
      <FittedScore
        score={formatScore(game.type, game.standings[playerIndex].score)}
        isActive={isActive}
      />
      {hasStatistic && (
        <AppText
          variant="detail"
          color="textMuted"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_GAME_FONT_SCALE}
        >
          {formatRunningStatistic(game, playerIndex)}
        </AppText>
      )}
    </View>
  );
}

interface ScoreboardProps {
  game: Game;
  /** Leaves the statistics out of a two-row scoreboard. */
  isCompact: boolean;
}

export function Scoreboard({ game, isCompact }: ScoreboardProps): ReactElement {
  const indexes = [...game.players.keys()];
  const hasTwoRows = indexes.length > 2;
  const rows = hasTwoRows ? [indexes.slice(0, 2), indexes.slice(2)] : [indexes];
  return (
    <View style={styles.board}>
      {rows.map(row => (
        <View key={row[0]} style={styles.row}>
          {row.map(playerIndex => (
            <PlayerCard
              key={playerIndex}
              game={game}
              playerIndex={playerIndex}
              hasStatistic={!(hasTwoRows && isCompact)}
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
  card: {
    flex: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  tallCard: { paddingVertical: spacing.sm },
  activeCard: {
    borderColor: colors.accentLight,
    backgroundColor: colors.accentSurface,
  },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  scoreBox: { flexGrow: 1, minHeight: 32 },
  scoreLayer: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
