import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { Product, ProductId } from '../../services/PurchaseService';
import type { Subscription } from '../../storage/schemas';
import {
  getAvailableProducts,
  type PlanSource,
} from '../../subscription/plans';
import { useAppSelector } from '../useStore';
import { useBilling, type Billing } from './useBilling';
import { useCatalog, type Catalog } from './useCatalog';

const SUCCESS_DURATION_MS = 1500;

/** `unlocked` and `upgraded` mean that the plan changed while the paywall was open. */
type PaywallStage = 'offer' | 'alreadyPro' | 'unlocked' | 'upgraded';

export interface Paywall {
  stage: PaywallStage;
  subscription: Subscription;
  catalog: Catalog;
  billing: Billing;
  availableProducts: Product[];
  selectedProduct: Product | undefined;
  selectProduct(productId: ProductId): void;
}

function getStage(initialSource: PlanSource, source: PlanSource): PaywallStage {
  if (source === null) {
    return 'offer';
  }
  if (initialSource === null) {
    return 'unlocked';
  }
  return source === 'lifetime' && initialSource !== 'lifetime'
    ? 'upgraded'
    : 'alreadyPro';
}

export function usePaywall(): Paywall {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const subscription = useAppSelector(state => state.subscription);
  const catalog = useCatalog();
  const billing = useBilling();
  const [selectedId, selectProduct] = useState<ProductId>();

  const { source } = subscription;
  const [initialSource, setInitialSource] = useState(source);
  // After a lapse with the paywall open, the next purchase is a new unlock.
  if (source === null && initialSource !== null) {
    setInitialSource(null);
  }
  const stage = getStage(initialSource, source);

  useEffect(() => {
    if (stage !== 'unlocked' || !isFocused) {
      return undefined;
    }
    const timer = setTimeout(() => navigation.goBack(), SUCCESS_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isFocused, navigation, stage]);

  const availableProducts = getAvailableProducts(catalog.products, source);
  return {
    stage,
    subscription,
    catalog,
    billing,
    availableProducts,
    selectedProduct:
      availableProducts.find(({ id }) => id === selectedId) ??
      availableProducts[0],
    selectProduct,
  };
}
