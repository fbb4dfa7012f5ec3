import { useNavigation } from '@react-navigation/native';
import moment from 'moment';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useGame } from '../../hooks/scorer/useGame';
import {
  describePlayer,
  formatScore,
  formatSetup,
} from '../../scorer/gameText';
import type { StoredGame } from '../../storage/gameRecords';
import { colors, spacing } from '../../theme';
import { ChevronRight, Play } from '../../theme/icons';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card, cardStyles } from '../Card';
import { Touchable } from '../Touchable';
import { DeleteGameButton } from './DeleteGameButton';
import { LegPips } from './LegPips';
import { PlayerName } from './PlayerName';

interface GameItemProps {
  storedGame: StoredGame;
}

function formatPlayedAt({ updatedAt }: StoredGame): string {
  const time = moment(updatedAt);
  return time.format(
    time.isSame(moment(), 'year') ? 'D MMM, HH:mm' : 'D MMM YYYY',
  );
}

/** For example "Alex beat Sam 2–1". */
function formatOutcome({
  players,
  winner,
  legCount,
  legWinCounts,
}: StoredGame): string {
  const opponents = players.filter(name => name !== winner);
  if (opponents.length === 0) {
    return `${winner}, solo`;
  }
  const legScore = [...legWinCounts].sort((a, b) => b - a).join('–');
  const outcome = `${winner} beat ${opponents.join(', ')}`;
  return legCount > 1 ? `${outcome} ${legScore}` : outcome;
}

export function ActiveGameCard({ storedGame }: GameItemProps): ReactElement {
  const navigation = useNavigation();
  const gameId = storedGame.id;
  const { game } = useGame(gameId);
  return (
    <Card style={styles.item}>
      <View style={styles.cardHeader}>
        <View style={styles.text}>
          <AppText variant="heading">{formatSetup(storedGame)}</AppText>
          <AppText variant="detail" color="textMuted">
            {formatPlayedAt(storedGame)}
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
              style={styles.text}
            >
              <PlayerName name={name} color={color} />
              <AppText variant="title" color={color} maxFontSizeMultiplier={1}>
                {formatScore(game.type, game.standings[index].score)}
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

export function FinishedGameRow({ storedGame }: GameItemProps): ReactElement {
  const navigation = useNavigation();
  const outcome = formatOutcome(storedGame);
  const detail = `${formatSetup(storedGame)} · ${formatPlayedAt(storedGame)}`;
  return (
    <Touchable
      label={`${outcome}, ${detail}`}
      onPress={() =>
        navigation.navigate('GameSummary', { gameId: storedGame.id })
      }
      style={[cardStyles.card, styles.item, styles.row]}
    >
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {outcome}
        </AppText>
        <AppText variant="detail" color="textMuted">
          {detail}
        </AppText>
      </View>
      <ChevronRight size={18} color={colors.textMuted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: { marginBottom: spacing.sm },
  cardHeader: { flexDirection: 'row', marginRight: -spacing.sm },
  players: { flexDirection: 'row', gap: spacing.sm, marginBottom: spacing.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
