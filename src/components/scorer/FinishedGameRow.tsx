import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import {
  formatOutcome,
  formatPlayedAt,
  formatSetup,
} from '../../scorer/gameText';
import type { StoredGame } from '../../storage/gameRecords';
import { colors, spacing } from '../../theme';
import { ChevronRight } from '../../theme/icons';
import { AppText } from '../AppText';
import { cardStyles } from '../Card';
import { Touchable } from '../Touchable';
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
    <Touchable
      label={`${outcome}, ${detail}`}
      onPress={() =>
        navigation.navigate('GameSummary', { gameId: storedGame.id })
      }
      style={[cardStyles.card, styles.row]}
    >
      {!isLargeText && <GameTypeIcon type={storedGame.type} />}
      <View style={styles.text}>
        <AppText variant="bodyStrong">{outcome}</AppText>
        <AppText variant="detail" color="textMuted">
          {detail}
        </AppText>
      </View>
      <ChevronRight size={18} color={colors.textMuted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.sm,
    padding: spacing.md,
  },
  text: { flex: 1 },
});
