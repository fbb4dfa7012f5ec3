import { useEffect, useRef } from 'react';
import { navigationRef } from '../navigation/navigationRef';
import { noticeShown } from '../store/noticeSlice';
import {
  applyEntitlement,
  refreshEntitlement,
} from '../store/subscriptionThunks';
import { isRenewing } from '../subscription/plans';
import { useIsForeground } from './useIsForeground';
import { useServices } from './useServices';
import { useAppDispatch, useAppSelector } from './useStore';

/** Tells a subscriber to cancel when their lifetime purchase completes away from the paywall. */
function useLifetimeUpgradeNotice(): void {
  const dispatch = useAppDispatch();
  const source = useAppSelector(state => state.subscription.source);
  const previousSource = useRef(source);

  useEffect(() => {
    const isUpgrade =
      source === 'lifetime' && isRenewing(previousSource.current);
    previousSource.current = source;
    if (isUpgrade && navigationRef.getCurrentRoute()?.name !== 'Paywall') {
      dispatch(
        noticeShown({
          tone: 'warning',
          title: 'Cancel your subscription',
          message:
            'You now have Lifetime. In Settings, choose Manage subscription so that you are not billed again.',
        }),
      );
    }
  }, [dispatch, source]);
}

/** Follows the store's entitlement from launch, and refreshes it on return to the foreground. */
export function useEntitlementSync(): void {
  const dispatch = useAppDispatch();
  const { purchases } = useServices();
  const isForeground = useIsForeground();
  useLifetimeUpgradeNotice();

  useEffect(
    () =>
      purchases.onEntitlementChange(entitlement =>
        dispatch(applyEntitlement(entitlement)),
      ),
    [dispatch, purchases],
  );

  useEffect(() => {
    if (isForeground) {
      dispatch(refreshEntitlement()).catch(() => {
        // An unreachable store leaves the cached entitlement in force.
      });
    }
  }, [dispatch, isForeground]);
}
