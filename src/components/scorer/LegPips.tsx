import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getRequiredLegCount } from '../../scorer/replayEntries';
import type { Game } from '../../scorer/types';
import { colors, radii } from '../../theme';

interface LegPipsProps {
  game: Game;
  playerIndex: number;
}

/** One circle for each leg that wins the match, filled when the player has won it. */
export function LegPips({
  game,
  playerIndex,
}: LegPipsProps): ReactElement | null {
  if (game.legCount === 1) {
    return null;
  }
  return (
    <View aria-hidden style={styles.row}>
      {Array.from({ length: getRequiredLegCount(game) }, (_, index) => (
        <View
          key={index}
          style={[
            styles.pip,
            index < game.legWinCounts[playerIndex] && styles.won,
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 3 },
  pip: {
    width: 8,
    height: 8,
    borderWidth: 1,
    borderColor: colors.textMuted,
    borderRadius: radii.pill,
  },
  won: { borderColor: colors.accentLight, backgroundColor: colors.accentLight },
});
