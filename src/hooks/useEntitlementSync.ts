import { useEffect } from 'react';
import { applyEntitlement } from '../store/subscriptionSlice';
import { useIsForeground } from './useIsForeground';
import { useServices } from './useServices';
import { useAppDispatch } from './useStore';

/** Follows the store's entitlement from launch, and refreshes it on return to the foreground. */
export function useEntitlementSync(): void {
  const dispatch = useAppDispatch();
  const { purchases } = useServices();
  const isForeground = useIsForeground();

  useEffect(
    () =>
      purchases.onEntitlementChange(entitlement =>
        dispatch(applyEntitlement(entitlement)),
      ),
    [dispatch, purchases],
  );

  useEffect(() => {
    if (isForeground) {
      purchases.getEntitlement().then(
        entitlement => dispatch(applyEntitlement(entitlement)),
        () => {
          // An unreachable store leaves the cached entitlement in force.
        },
      );
    }
  }, [dispatch, isForeground, purchases]);
}
