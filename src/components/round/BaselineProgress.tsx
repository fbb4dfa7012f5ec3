import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  getBaselineRounds,
  MIN_BASELINE_ROUND_COUNT,
} from '../../coaching/baseline';
import { useAppSelector } from '../../hooks/useStore';
import { selectRounds } from '../../store/recordingsSlice';
import { colors, radii, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';

/** Shown on a round that has too few Good rounds before it to be judged against a baseline. */
export function BaselineProgress(): ReactElement {
  const goodRoundCount = useAppSelector(
    state => getBaselineRounds(selectRounds(state)).length,
  );
  if (goodRoundCount >= MIN_BASELINE_ROUND_COUNT) {
    return (
      <Card>
        <AppText role="heading" variant="heading">
          Your baseline is ready
        </AppText>
        <AppText variant="detail" color="textMuted">
          This round came before it. Every round after your first{' '}
          {MIN_BASELINE_ROUND_COUNT} Good ones is judged against your own level.
        </AppText>
      </Card>
    );
  }
  return (
    <Card>
      <View style={styles.header}>
        <AppText role="heading" variant="heading">
          Building your baseline
        </AppText>
        <AppText variant="label" color="accentLight">
          {goodRoundCount} of {MIN_BASELINE_ROUND_COUNT} Good rounds
        </AppText>
      </View>
      <View style={styles.steps}>
        {Array.from({ length: MIN_BASELINE_ROUND_COUNT }, (_, index) => (
          <View
            key={index}
            style={[styles.step, index < goodRoundCount && styles.filled]}
          />
        ))}
      </View>
      <AppText variant="detail" color="textMuted">
        After that, each round is judged against your own level. Usable rounds
        do not count, because their numbers are less certain.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  steps: { flexDirection: 'row', gap: spacing.xs, marginVertical: spacing.xs },
  step: {
    flex: 1,
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  filled: { backgroundColor: colors.accentLight },
});
