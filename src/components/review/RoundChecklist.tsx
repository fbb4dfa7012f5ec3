import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { MeasuredRound } from '../../analysis/types';
import { colors, spacing } from '../../theme';
import { Square, SquareCheck } from '../../theme/icons';
import { ListCard } from '../ListCard';
import { Touchable } from '../Touchable';
import { MeasuredRoundSummary } from './MeasuredRoundSummary';

interface RoundChecklistProps {
  rounds: MeasuredRound[];
  selectedRounds: MeasuredRound[];
  onChange(selectedRounds: MeasuredRound[]): void;
}

/** Lets the player choose which rounds of a long recording to save. */
export function RoundChecklist({
  rounds,
  selectedRounds,
  onChange,
}: RoundChecklistProps): ReactElement {
  const toggleRound = (toggledRound: MeasuredRound): void =>
    onChange(
      rounds.filter(
        round => selectedRounds.includes(round) !== (round === toggledRound),
      ),
    );

  return (
    <ListCard>
      {rounds.map((round, index) => {
        const isSelected = selectedRounds.includes(round);
        return (
          <Touchable
            key={round.startMs}
            role="checkbox"
            aria-checked={isSelected}
            label={`Round ${index + 1}, consistency ${round.consistencyIndex}`}
            onPress={() => toggleRound(round)}
            style={styles.row}
          >
            <MeasuredRoundSummary round={round} roundNumber={index + 1} />
            {isSelected ? (
              <SquareCheck size={24} color={colors.accentLight} />
            ) : (
              <Square size={24} color={colors.textMuted} />
            )}
          </Touchable>
        );
      })}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
