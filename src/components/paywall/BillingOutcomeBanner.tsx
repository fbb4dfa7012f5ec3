import { useEffect, type ComponentProps, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { BillingOutcome } from '../../hooks/paywall/useBilling';
import {
  CircleAlert,
  CircleCheck,
  Clock,
  CloudOff,
  Info,
} from '../../theme/icons';
import { Banner } from '../Banner';

const BANNERS: Record<BillingOutcome, ComponentProps<typeof Banner>> = {
  cancelled: {
    tone: 'info',
    icon: Info,
    title: 'Purchase cancelled',
    message: 'You have not been charged.',
  },
  refused: {
    tone: 'error',
    icon: CircleAlert,
    title: 'The store refused the purchase',
    message: 'Check your payment method, then try again.',
  },
  pending: {
    tone: 'warning',
    icon: Clock,
    title: 'Waiting for approval',
    message: 'Your plan starts once the store confirms it.',
  },
  unreachable: {
    tone: 'error',
    icon: CloudOff,
    title: 'Can’t reach the store',
    message: 'Check your connection, then try again.',
  },
  abandoned: {
    tone: 'info',
    icon: Info,
    title: 'Stopped waiting',
    message: 'If the payment goes through, you still get PRO.',
  },
  restored: { tone: 'success', icon: CircleCheck, title: 'Purchases restored' },
  restoreCancelled: { tone: 'info', icon: Info, title: 'Restore cancelled' },
  nothingToRestore: {
    tone: 'info',
    icon: Info,
    title: 'Nothing to restore',
    message: 'This store account has no active PRO plan.',
  },
};

export function BillingOutcomeBanner({
  outcome,
}: {
  outcome: BillingOutcome;
}): ReactElement {
  const banner = BANNERS[outcome];
  // iOS has no live regions.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(banner.title);
  }, [banner]);
  return <Banner {...banner} />;
}
