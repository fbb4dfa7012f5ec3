import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useGame } from '../../hooks/scorer/useGame';
import {
  describePlayer,
  formatPlayedAt,
  formatSetup,
  formatStanding,
} from '../../scorer/gameText';
import type { StoredGame } from '../../storage/gameRecords';
import { spacing } from '../../theme';
import { Play } from '../../theme/icons';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { DeleteGameButton } from './DeleteGameButton';
import { LegPips } from './LegPips';
import { PlayerName } from './PlayerName';

const MIN_PLAYER_WIDTH = 56;

export function ActiveGameCard({
  storedGame,
}: {
  storedGame: StoredGame;
}): ReactElement {
  const navigation = useNavigation();
  const flexBasis = MIN_PLAYER_WIDTH * useWindowDimensions().fontScale;
  const gameId = storedGame.id;
  const { game } = useGame(gameId);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.title}>
          <AppText variant="heading">{formatSetup(storedGame)}</AppText>
          <AppText variant="detail" color="textMuted">
            {formatPlayedAt(storedGame.updatedAt, Date.now())}
          </AppText>
        </View>
        <DeleteGameButton gameId={gameId} />
      </View>
      <View style={styles.players}>
        {game?.players.map((name, index) => {
          const color = index === game.playerIndex ? 'text' : 'textMuted';
          return (
            <View
              key={name}
              accessible
              role="group"
              aria-label={describePlayer(game, index)}
              style={[styles.player, { flexBasis }]}
            >
              <PlayerName name={name} color={color} />
              <AppText variant="title" color={color}>
                {formatStanding(game, index)}
              </AppText>
              <LegPips game={game} playerIndex={index} />
            </View>
          );
        })}
      </View>
      <Button
        label="Resume"
        icon={Play}
        variant="secondary"
        onPress={() => navigation.navigate('Game', { gameId })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm },
  header: { flexDirection: 'row', marginRight: -spacing.sm },
  title: { flex: 1 },
  players: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginBottom: spacing.xs,
  },
  player: { flexGrow: 1 },
});
