import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Paywall } from '../../hooks/paywall/usePaywall';
import { useElementSize } from '../../hooks/useElementSize';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsPhoneLandscape } from '../../hooks/useIsPhoneLandscape';
import { PRO_FEATURES, type ProFeature } from '../../subscription/proFeatures';
import { AppText } from '../AppText';
import { BenefitList } from './BenefitList';
import { BillingOutcomeBanner } from './BillingOutcomeBanner';
import { PaywallActions } from './PaywallActions';
import { PaywallArt } from './PaywallArt';
import { PaywallFrame } from './PaywallFrame';
import { PaywallLinks } from './PaywallLinks';
import { PaywallTitle } from './PaywallTitle';
import { ProductPicker } from './ProductPicker';

const MIN_FULL_LAYOUT_HEIGHT = 760;

interface PaywallOfferProps {
  paywall: Paywall;
  feature?: ProFeature;
}

/**
 * The paywall as a free player sees it. On a short screen or with large text,
 * the prices come before the benefits, so that they show without scrolling.
 */
export function PaywallOffer({
  paywall,
  feature,
}: PaywallOfferProps): ReactElement {
  const [{ height }, onLayout] = useElementSize();
  const isLargeText = useIsLargeText();
  const isLandscape = useIsPhoneLandscape();
  const isShort = height > 0 && height < MIN_FULL_LAYOUT_HEIGHT;
  const arePricesFirst = isLargeText || (isShort && !isLandscape);
  // With large text the outcome of a restore scrolls with the actions, so its link stays beside them.
  const linksPosition = isShort && !isLargeText ? 'benefits' : 'actions';
  const { billing } = paywall;
  const description = feature
    ? PRO_FEATURES[feature].description
    : 'See exactly what changed in your throw.';
  const links = <PaywallLinks billing={billing} />;
  const benefits = (
    <>
      <BenefitList leadFeature={feature} />
      {linksPosition === 'benefits' && links}
    </>
  );

  return (
    <View style={styles.screen} onLayout={onLayout}>
      <PaywallFrame
        choices={<ProductPicker paywall={paywall} />}
        actions={
          <>
            {billing.outcome && (
              <BillingOutcomeBanner outcome={billing.outcome} />
            )}
            <PaywallActions paywall={paywall} />
            {linksPosition === 'actions' && links}
          </>
        }
        details={
          arePricesFirst && (
            <>
              {isLargeText && (
                <AppText color="textMuted">{description}</AppText>
              )}
              {benefits}
            </>
          )
        }
      >
        {!isLandscape && <PaywallArt />}
        <PaywallTitle
          feature={feature}
          description={isLargeText ? null : description}
        />
        {!arePricesFirst && benefits}
      </PaywallFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
