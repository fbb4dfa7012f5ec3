import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';

export function DrillSteps({
  steps,
}: {
  steps: readonly string[];
}): ReactElement {
  return (
    <Card role="list" style={styles.card}>
      {steps.map((step, index) => (
        <View key={step} accessible role="listitem" style={styles.step}>
          <AppText variant="numeral" color="accentLight" style={styles.number}>
            {index + 1}
          </AppText>
          <AppText style={styles.text}>{step}</AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  step: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md },
  number: { minWidth: 22, textAlign: 'center' },
  text: { flex: 1 },
});
