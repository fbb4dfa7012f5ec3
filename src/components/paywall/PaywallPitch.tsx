import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { listBenefits } from '../../subscription/benefits';
import { PRO_FEATURES, type ProFeature } from '../../subscription/proFeatures';
import { colors, spacing } from '../../theme';
import { Check } from '../../theme/icons';
import { AppText } from '../AppText';
import { ProBadge } from '../ProBadge';

interface FeatureProps {
  /** The locked feature that opened the paywall. */
  feature?: ProFeature;
}

export function PaywallTitle({ feature }: FeatureProps): ReactElement {
  const lead = feature && PRO_FEATURES[feature];
  return (
    <View>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="title" style={styles.text}>
          Throwprint
        </AppText>
        <ProBadge />
      </View>
      {lead && (
        <AppText variant="heading" color="accentLight" style={styles.lead}>
          {lead.title}
        </AppText>
      )}
      <AppText color="textMuted">
        {lead?.description ?? 'See exactly what changed in your throw.'}
      </AppText>
    </View>
  );
}

export function BenefitList({ feature }: FeatureProps): ReactElement {
  return (
    <View role="list" style={styles.list}>
      {listBenefits(feature).map(benefit => (
        <View key={benefit} role="listitem" style={styles.benefit}>
          <Check size={18} color={colors.accentLight} />
          <AppText style={styles.text}>{benefit}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  lead: { marginTop: spacing.xs },
  list: { gap: spacing.xs, marginVertical: spacing.xs },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flexShrink: 1 },
});
