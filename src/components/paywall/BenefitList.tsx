import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { listBenefits } from '../../subscription/benefits';
import type { ProFeature } from '../../subscription/proFeatures';
import { colors, spacing } from '../../theme';
import { Check } from '../../theme/icons';
import { AppText } from '../AppText';

interface BenefitListProps {
  /** The feature that the title already names. */
  leadFeature?: ProFeature;
}

export function BenefitList({ leadFeature }: BenefitListProps): ReactElement {
  return (
    <View role="list" style={styles.list}>
      {listBenefits(leadFeature).map(benefit => (
        <View key={benefit} role="listitem" style={styles.benefit}>
          <Check size={18} color={colors.accentLight} />
          <AppText style={styles.text}>{benefit}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xs, marginVertical: spacing.xs },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
