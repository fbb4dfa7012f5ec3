import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PRO_FEATURES, type ProFeature } from '../../subscription/proFeatures';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { ProBadge } from '../ProBadge';

interface PaywallTitleProps {
  /** The locked feature that opened the paywall. */
  feature?: ProFeature;
  /** The sentence under the title. */
  description: string | null;
}

export function PaywallTitle({
  feature,
  description,
}: PaywallTitleProps): ReactElement {
  return (
    <View>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="title">
          Throwprint
        </AppText>
        <ProBadge />
      </View>
      {feature && (
        <AppText variant="heading" color="accentLight" style={styles.feature}>
          {PRO_FEATURES[feature].title}
        </AppText>
      )}
      {description !== null && (
        <AppText color="textMuted">{description}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  feature: { marginTop: spacing.xs },
});
