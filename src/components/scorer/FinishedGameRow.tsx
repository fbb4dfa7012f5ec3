import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import {
  formatOutcome,
  formatPlayedAt,
  formatSetup,
} from '../../scorer/gameText';
import type { StoredGame } from '../../storage/gameRecords';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { LinkCard } from '../LinkCard';
import { GameTypeIcon } from './GameTypeIcon';

export function FinishedGameRow({
  storedGame,
}: {
  storedGame: StoredGame;
}): ReactElement {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const outcome = formatOutcome(storedGame);
  const detail = `${formatSetup(storedGame)} · ${formatPlayedAt(storedGame.updatedAt, Date.now())}`;
  return (
    <LinkCard
      label={`${outcome}, ${detail}`}
      onPress={() =>
        navigation.navigate('GameSummary', { gameId: storedGame.id })
      }
      picture={!isLargeText && <GameTypeIcon type={storedGame.type} />}
      style={styles.row}
    >
      <AppText variant="bodyStrong">{outcome}</AppText>
      <AppText variant="detail" color="textMuted">
        {detail}
      </AppText>
    </LinkCard>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: spacing.sm, padding: spacing.md },
});
