import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useAppDispatch } from '../../hooks/useStore';
import { openSubscriptionSettings } from '../../store/systemThunks';
import { TriangleAlert } from '../../theme/icons';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { PaywallFrame } from './PaywallFrame';
import { PlanHero } from './PlanHero';

interface PaywallSuccessProps {
  planText: string;
  /** Whether a subscriber bought lifetime, and so still has a subscription to cancel. */
  isUpgrade: boolean;
}

export function PaywallSuccess({
  planText,
  isUpgrade,
}: PaywallSuccessProps): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const title = isUpgrade ? 'PRO is yours for good' : 'PRO is unlocked';
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  const cancellationActions = (
    <>
      <Button
        label="Manage subscription"
        onPress={() => dispatch(openSubscriptionSettings())}
      />
      <Button
        label="Done"
        variant="secondary"
        onPress={() => navigation.goBack()}
      />
    </>
  );
  return (
    <PaywallFrame actions={isUpgrade && cancellationActions}>
      <PlanHero title={title} planText={planText} />
      {isUpgrade && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          title="Now cancel your subscription"
          message="The store keeps billing you for it until you do."
        />
      )}
    </PaywallFrame>
  );
}
