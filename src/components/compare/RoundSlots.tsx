import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ROUND_LETTERS } from '../../replay/comparison';
import type { Round } from '../../storage/schemas';
import { colors, spacing } from '../../theme';
import { ChevronDown } from '../../theme/icons';
import { AppText } from '../AppText';
import { cardStyles } from '../Card';
import { formatRoundTime } from '../round/formatRoundTime';
import { Touchable } from '../Touchable';
import { RoundLetter } from './RoundLetter';

interface RoundSlotsProps {
  rounds: Round[];
  onChange(roundIndex: number): void;
}

/** The two compared rounds, each a button that opens the picker. */
export function RoundSlots({
  rounds,
  onChange,
}: RoundSlotsProps): ReactElement {
  return (
    <View style={styles.row}>
      {rounds.map((round, index) => (
        <Touchable
          key={index}
          label={`Change round ${ROUND_LETTERS[index]}, ${round.name}`}
          onPress={() => onChange(index)}
          style={[cardStyles.card, styles.slot]}
        >
          <View style={styles.heading}>
            <RoundLetter roundIndex={index} />
            <AppText variant="caption" color="textMuted" style={styles.date}>
              {formatRoundTime(round)}
            </AppText>
            <ChevronDown size={16} color={colors.textMuted} />
          </View>
          <AppText variant="label" numberOfLines={2}>
            {round.name}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  slot: { flex: 1, gap: spacing.xs, padding: spacing.md - 2 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  date: { flex: 1, marginLeft: 2 },
});
