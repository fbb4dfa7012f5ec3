import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Paywall } from '../../hooks/paywall/usePaywall';
import { useAppDispatch } from '../../hooks/useStore';
import { openSubscriptionSettings } from '../../store/systemThunks';
import { describePlan, isRenewing } from '../../subscription/plans';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { CheckoutBanner } from './CheckoutBanner';
import { PaywallActions } from './PaywallActions';
import { PaywallFrame } from './PaywallFrame';
import { PaywallLinks } from './PaywallLinks';
import { PlanHero } from './PlanHero';
import { ProductPicker } from './ProductPicker';

/** The paywall as a player who opened it with PRO sees it. A subscriber can switch to lifetime. */
export function PaywallStatus({ paywall }: { paywall: Paywall }): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { subscription, checkout } = paywall;
  const isSubscriber = isRenewing(subscription.source);
  return (
    <PaywallFrame
      choices={
        isSubscriber && (
          <>
            <AppText role="heading" variant="overline" color="textMuted">
              Keep PRO for good
            </AppText>
            <ProductPicker paywall={paywall} />
          </>
        )
      }
      actions={
        <>
          {checkout.outcome && <CheckoutBanner outcome={checkout.outcome} />}
          {isSubscriber || checkout.isSlow ? (
            <PaywallActions paywall={paywall} />
          ) : (
            <Button label="Done" onPress={() => navigation.goBack()} />
          )}
          <PaywallLinks checkout={checkout} />
        </>
      }
    >
      <PlanHero
        title="You have PRO"
        planText={describePlan(subscription, Date.now())}
      >
        {isSubscriber && (
          <Button
            label="Manage subscription"
            variant="link"
            onPress={() => dispatch(openSubscriptionSettings())}
          />
        )}
      </PlanHero>
    </PaywallFrame>
  );
}
