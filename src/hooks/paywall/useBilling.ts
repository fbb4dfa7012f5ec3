import { useRef, useState } from 'react';
import {
  PurchaseError,
  type ProductId,
  type PurchaseErrorCode,
} from '../../services/PurchaseService';
import {
  purchaseProduct,
  restorePurchases,
} from '../../store/subscriptionThunks';
import { useAppDispatch } from '../useStore';
import { useIsSlow } from './useIsSlow';

type BillingOperation = 'purchase' | 'restore';

/** How the last operation ended. A completed purchase has none, because the entitlement shows it. */
export type BillingOutcome =
  | PurchaseErrorCode
  | 'abandoned'
  | 'restored'
  | 'restoreCancelled'
  | 'nothingToRestore';

export interface Billing {
  operation: BillingOperation | null;
  outcome: BillingOutcome | null;
  isSlow: boolean;
  purchase(productId: ProductId): void;
  restore(): void;
  /** Stops waiting. The store cannot abort, so a later success still unlocks PRO. */
  cancel(): void;
}

function getFailureOutcome(
  operation: BillingOperation,
  error: unknown,
): BillingOutcome {
  const code = error instanceof PurchaseError ? error.code : 'unreachable';
  return operation === 'restore' && code === 'cancelled'
    ? 'restoreCancelled'
    : code;
}

/** Runs one purchase or restore at a time. */
export function useBilling(): Billing {
  const dispatch = useAppDispatch();
  const [operation, setOperation] = useState<BillingOperation | null>(null);
  const [outcome, setOutcome] = useState<BillingOutcome | null>(null);
  const activeRequest = useRef<Promise<unknown> | null>(null);

  const finishOperation = (result: BillingOutcome | null): void => {
    activeRequest.current = null;
    setOperation(null);
    setOutcome(result);
  };

  const startOperation = (
    name: BillingOperation,
    sendRequest: () => Promise<BillingOutcome | null>,
  ): void => {
    if (activeRequest.current) {
      return;
    }
    const request = sendRequest().catch(error =>
      getFailureOutcome(name, error),
    );
    activeRequest.current = request;
    setOperation(name);
    setOutcome(null);
    request.then(result => {
      if (activeRequest.current === request) {
        finishOperation(result);
      }
    });
  };

  return {
    operation,
    outcome,
    isSlow: useIsSlow(operation !== null),
    purchase: productId =>
      startOperation('purchase', async () => {
        await dispatch(purchaseProduct(productId));
        return null;
      }),
    restore: () =>
      startOperation('restore', async () => {
        const { isPro } = await dispatch(restorePurchases());
        return isPro ? 'restored' : 'nothingToRestore';
      }),
    cancel: () =>
      finishOperation(
        operation === 'purchase' ? 'abandoned' : 'restoreCancelled',
      ),
  };
}
