import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useAppDispatch } from '../../hooks/useStore';
import { openSubscriptionSettings } from '../../store/systemThunks';
import { Check, TriangleAlert } from '../../theme/icons';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { ResultHeadline } from '../ResultHeadline';
import { PaywallFrame } from './PaywallFrame';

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
      <Banner
        tone="warning"
        icon={TriangleAlert}
        title="Now cancel your subscription"
        message="The store keeps billing you for it until you do."
      />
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
      <ResultHeadline
        icon={Check}
        color="success"
        title={title}
        detail={planText}
      />
    </PaywallFrame>
  );
}
