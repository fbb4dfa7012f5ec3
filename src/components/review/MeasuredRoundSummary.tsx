import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MeasuredRound } from '../../analysis/types';
import { formatClock } from '../../capture/formatClock';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { IndexRing } from '../IndexRing';

interface MeasuredRoundSummaryProps {
  round: MeasuredRound;
  roundNumber: number;
}

/** One unsaved round of a long recording. */
export function MeasuredRoundSummary({
  round,
  roundNumber,
}: MeasuredRoundSummaryProps): ReactElement {
  return (
    <View style={styles.row}>
      <IndexRing
        consistencyIndex={round.consistencyIndex}
        level={round.level}
        size={48}
      />
      <View style={styles.text}>
        <AppText variant="bodyStrong">Round {roundNumber}</AppText>
        <AppText variant="detail" color="textMuted">
          {formatClock(round.startMs)} to {formatClock(round.endMs)} ·
          Level&nbsp;{round.level}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
