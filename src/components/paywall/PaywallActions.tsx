import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { Paywall } from '../../hooks/paywall/usePaywall';
import { describeProduct } from '../../subscription/plans';
import { colors, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';

/** The paywall's main button for the current state, with the selected product's terms. */
export function PaywallActions({
  paywall,
}: {
  paywall: Paywall;
}): ReactElement {
  const { catalog, billing, selectedProduct, subscription } = paywall;
  if (billing.isSlow) {
    return (
      <>
        <View role="alert" style={styles.waiting}>
          <ActivityIndicator aria-hidden color={colors.accentLight} />
          <AppText style={styles.waitingText}>
            Still waiting for the store
          </AppText>
        </View>
        <Button label="Cancel" variant="secondary" onPress={billing.cancel} />
      </>
    );
  }
  if (catalog.isSlow) {
    return (
      <Button label="Cancel" variant="secondary" onPress={catalog.cancel} />
    );
  }
  if (!selectedProduct) {
    const isLoading = catalog.status === 'loading';
    return (
      <Button
        label={isLoading ? 'Continue' : 'Try again'}
        disabled={isLoading}
        onPress={catalog.reload}
      />
    );
  }
  const { action, terms } = describeProduct(
    selectedProduct,
    subscription.source,
  );
  return (
    <>
      <Button
        label={action}
        isBusy={billing.operation === 'purchase'}
        disabled={billing.operation === 'restore'}
        onPress={() => billing.purchase(selectedProduct.id)}
      />
      <AppText variant="caption" color="textMuted" align="center">
        {terms}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  waiting: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: spacing.xxl,
  },
  waitingText: { flexShrink: 1 },
});
