import type { ReactElement } from 'react';
import { PaywallOffer } from '../components/paywall/PaywallOffer';
import { PaywallStatus } from '../components/paywall/PaywallStatus';
import { PaywallSuccess } from '../components/paywall/PaywallSuccess';
import { usePaywall } from '../hooks/paywall/usePaywall';
import type { RootScreenProps } from '../navigation/routes';
import { describePlan } from '../subscription/plans';

export function PaywallScreen({
  route,
}: RootScreenProps<'Paywall'>): ReactElement {
  const paywall = usePaywall();
  switch (paywall.stage) {
    case 'offer':
      return <PaywallOffer paywall={paywall} feature={route.params?.feature} />;
    case 'alreadyPro':
      return <PaywallStatus paywall={paywall} />;
    case 'unlocked':
    case 'upgraded':
      return (
        <PaywallSuccess
          planText={describePlan(paywall.subscription, Date.now())}
          isUpgrade={paywall.stage === 'upgraded'}
        />
      );
  }
}
