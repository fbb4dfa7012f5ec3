import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Paywall } from '../../hooks/paywall/usePaywall';
import { useIsPhoneLandscape } from '../../hooks/useIsPhoneLandscape';
import { useAppDispatch } from '../../hooks/useStore';
import { openSubscriptionSettings } from '../../store/systemThunks';
import { describePlan, isRenewing } from '../../subscription/plans';
import { Check, ExternalLink } from '../../theme/icons';
import { Button } from '../Button';
import { Card } from '../Card';
import { ResultHeadline } from '../ResultHeadline';
import { Section } from '../Section';
import { BenefitList } from './BenefitList';
import { BillingOutcomeBanner } from './BillingOutcomeBanner';
import { PaywallActions } from './PaywallActions';
import { PaywallFrame } from './PaywallFrame';
import { PaywallLinks } from './PaywallLinks';
import { ProductPicker } from './ProductPicker';

/** The paywall as a player who opened it with PRO sees it. A subscriber can switch to lifetime. */
export function PaywallStatus({ paywall }: { paywall: Paywall }): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { subscription, billing } = paywall;
  const isLandscape = useIsPhoneLandscape();
  const isSubscriber = isRenewing(subscription.source);
  return (
    <PaywallFrame
      choices={
        isSubscriber && (
          <Section title="Keep PRO for good">
            <ProductPicker paywall={paywall} />
          </Section>
        )
      }
      details={
        !isLandscape && (
          <Section title="Included in your plan">
            <Card>
              <BenefitList />
            </Card>
          </Section>
        )
      }
      actions={
        <>
          {billing.outcome && (
            <BillingOutcomeBanner outcome={billing.outcome} />
          )}
          {isSubscriber || billing.isSlow ? (
            <PaywallActions paywall={paywall} />
          ) : (
            <Button label="Done" onPress={() => navigation.goBack()} />
          )}
          <PaywallLinks billing={billing} />
        </>
      }
    >
      <ResultHeadline
        icon={Check}
        color="success"
        title="You have PRO"
        detail={describePlan(subscription, Date.now())}
      />
      {isSubscriber && (
        <Button
          label="Manage subscription"
          variant="secondary"
          icon={ExternalLink}
          onPress={() => dispatch(openSubscriptionSettings())}
        />
      )}
    </PaywallFrame>
  );
}
