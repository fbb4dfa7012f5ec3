import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { describePlayer, formatStanding } from '../../scorer/gameText';
import { formatRunningStatistic } from '../../scorer/summaryRows';
import type { Game } from '../../scorer/types';
import { colors, radii, spacing } from '../../theme';
import { AppText } from '../AppText';
import { FittedScore } from './FittedScore';
import { LegPips } from './LegPips';
import { PlayerName } from './PlayerName';

/** `tall` and `short` stack the name, score and statistic. `wide` has the score beside them, and `narrow` no statistic. */
export type PlayerCardShape = 'tall' | 'short' | 'wide' | 'narrow';

const NAME_VARIANTS = {
  tall: 'heading',
  short: 'label',
  wide: 'heading',
  narrow: 'caption',
} as const;

interface PlayerCardProps {
  game: Game;
  playerIndex: number;
  shape: PlayerCardShape;
}

export function PlayerCard({
  game,
  playerIndex,
  shape,
}: PlayerCardProps): ReactElement {
  const isActive = playerIndex === game.playerIndex;
  const name = (
    <PlayerName
      name={game.players[playerIndex]}
      variant={NAME_VARIANTS[shape]}
      color={isActive ? 'text' : 'textMuted'}
    />
  );
  const legs = <LegPips game={game} playerIndex={playerIndex} />;
  const score = (
    <FittedScore
      score={formatStanding(game, playerIndex)}
      isActive={isActive}
    />
  );
  const statistic = (
    <AppText variant="detail" color="textMuted">
      {formatRunningStatistic(game, playerIndex)}
    </AppText>
  );
  return (
    <View
      accessible
      role="group"
      aria-label={describePlayer(game, playerIndex)}
      style={[styles.card, styles[shape], isActive && styles.active]}
    >
      {(shape === 'tall' || shape === 'short') && (
        <>
          <View style={styles.nameRow}>
            {name}
            {legs}
          </View>
          {score}
          {statistic}
        </>
      )}
      {shape === 'wide' && (
        <>
          <View style={styles.details}>
            {name}
            {statistic}
            {legs}
          </View>
          {score}
        </>
      )}
      {shape === 'narrow' && (
        <>
          {name}
          {score}
          {legs}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  tall: { paddingVertical: spacing.sm },
  short: { paddingVertical: spacing.xs },
  wide: { flexDirection: 'row', paddingLeft: spacing.md, paddingVertical: 2 },
  narrow: {
    paddingHorizontal: spacing.xs,
    paddingTop: 2,
    paddingBottom: spacing.xs,
  },
  active: {
    borderColor: colors.accentLight,
    backgroundColor: colors.accentSurface,
  },
  nameRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
  },
  details: { width: '46%', gap: 2 },
});
