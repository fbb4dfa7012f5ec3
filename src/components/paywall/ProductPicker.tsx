import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { Paywall } from '../../hooks/paywall/usePaywall';
import { describeProduct } from '../../subscription/plans';
import { colors, spacing } from '../../theme';
import { CloudOff } from '../../theme/icons';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { OptionRow } from '../OptionRow';

/** The height of three products, so that the layout stays still when they load. */
const PLACEHOLDER_HEIGHT = 199;

/** The products with the store's prices, or why they are missing. */
export function ProductPicker({ paywall }: { paywall: Paywall }): ReactElement {
  const { catalog, billing, subscription } = paywall;
  if (catalog.status === 'loading') {
    return (
      <Card aria-live="polite" style={styles.placeholder}>
        <ActivityIndicator
          aria-hidden
          size="large"
          color={colors.accentLight}
        />
        <AppText color="textMuted" align="center">
          {catalog.isSlow
            ? 'The store is taking longer than usual.'
            : 'Getting prices from the store…'}
        </AppText>
      </Card>
    );
  }
  if (catalog.status === 'unreachable') {
    return (
      <Card role="alert" style={styles.placeholder}>
        <CloudOff size={32} strokeWidth={1.75} color={colors.warning} />
        <AppText variant="heading" align="center">
          Can’t reach the store
        </AppText>
        <AppText variant="detail" color="textMuted" align="center">
          Check your connection to see prices. The rest of Throwprint works
          offline.
        </AppText>
      </Card>
    );
  }
  return (
    <View role="radiogroup" aria-label="Plan" style={styles.products}>
      {paywall.availableProducts.map(product => {
        const { title, detail } = describeProduct(product, subscription.source);
        const isSelected = product.id === paywall.selectedProduct?.id;
        return (
          <OptionRow
            key={product.id}
            title={title}
            detail={detail}
            value={product.displayPrice}
            isSelected={isSelected}
            disabled={billing.operation !== null && !isSelected}
            onPress={() => paywall.selectProduct(product.id)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    minHeight: PLACEHOLDER_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
  },
  products: { gap: spacing.sm },
});
