import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Paywall } from '../../hooks/paywall/usePaywall';
import { useElementSize } from '../../hooks/useElementSize';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsPhoneLandscape } from '../../hooks/useIsPhoneLandscape';
import type { ProFeature } from '../../subscription/proFeatures';
import { spacing } from '../../theme';
import { HandPathsArt } from '../HandPathsArt';
import { CheckoutBanner } from './CheckoutBanner';
import { PaywallActions } from './PaywallActions';
import { PaywallFrame } from './PaywallFrame';
import { PaywallLinks } from './PaywallLinks';
import { BenefitList, PaywallTitle } from './PaywallPitch';
import { ProductPicker } from './ProductPicker';

/** On a shorter portrait screen, the prices come before the benefits so that they show without scrolling. */
const MIN_FULL_LAYOUT_HEIGHT = 760;
const MIN_ART_HEIGHT = 48;
const MAX_ART_HEIGHT = 132;

interface PaywallOfferProps {
  paywall: Paywall;
  feature?: ProFeature;
}

/** The paywall as a free player sees it. */
export function PaywallOffer({
  paywall,
  feature,
}: PaywallOfferProps): ReactElement {
  const [screenSize, onScreenLayout] = useElementSize();
  const [artSize, onArtLayout] = useElementSize();
  const isLargeText = useIsLargeText();
  const isLandscape = useIsPhoneLandscape();
  const isShort =
    screenSize.height > 0 && screenSize.height < MIN_FULL_LAYOUT_HEIGHT;
  const isCompact = isShort && !isLandscape && !isLargeText;
  const { checkout } = paywall;
  const links = <PaywallLinks checkout={checkout} />;
  const benefits = <BenefitList feature={feature} />;

  return (
    <View style={styles.screen} onLayout={onScreenLayout}>
      <PaywallFrame
        choices={
          <>
            <ProductPicker paywall={paywall} />
            {isCompact && benefits}
            {isCompact && links}
          </>
        }
        actions={
          <>
            {checkout.outcome && <CheckoutBanner outcome={checkout.outcome} />}
            <PaywallActions paywall={paywall} />
            {!isCompact && links}
          </>
        }
      >
        {!isLandscape && (
          <View style={styles.artArea} onLayout={onArtLayout}>
            {artSize.height >= MIN_ART_HEIGHT && (
              <View style={styles.art}>
                <HandPathsArt
                  height={Math.min(artSize.height, MAX_ART_HEIGHT)}
                />
              </View>
            )}
          </View>
        )}
        <PaywallTitle feature={feature} />
        {!isCompact && benefits}
      </PaywallFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  // The picture takes only the height that the content leaves free.
  artArea: { flexGrow: 1, justifyContent: 'center', marginTop: -spacing.md },
  art: { position: 'absolute', left: 0, right: 0 },
});
