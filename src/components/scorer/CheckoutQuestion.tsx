import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../coaching/metricFormat';
import { getCheckoutDartCounts } from '../../scorer/checkout';
import { DARTS_PER_VISIT, type VisitTotal } from '../../scorer/types';
import { colors, radii, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';

interface CheckoutQuestionProps {
  total: number;
  onAnswer(visitTotal: VisitTotal): void;
  onCancel(): void;
}

/** Replaces the pad when a typed total would finish the leg. */
export function CheckoutQuestion({
  total,
  onAnswer,
  onCancel,
}: CheckoutQuestionProps): ReactElement {
  const dartCounts = getCheckoutDartCounts(total);
  const isDartCountForced = dartCounts.length === 1;
  return (
    <View style={styles.panel}>
      <AppText role="heading" variant="headline" align="center">
        {isDartCountForced
          ? `Did ${total} end on a double?`
          : `How many darts for ${total}?`}
      </AppText>
      <ButtonRow minCellWidth={72}>
        {dartCounts.map(dartCount => (
          <Button
            key={dartCount}
            label={
              isDartCountForced
                ? 'Yes, checked out'
                : formatCount(dartCount, 'dart')
            }
            onPress={() => onAnswer({ total, dartCount, isBust: false })}
            style={styles.answer}
          />
        ))}
      </ButtonRow>
      <Button
        label="No double, bust"
        variant="secondary"
        onPress={() =>
          onAnswer({ total, dartCount: DARTS_PER_VISIT, isBust: true })
        }
      />
      <Button label="Cancel" variant="link" onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingBottom: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  answer: { paddingHorizontal: spacing.xs },
});
