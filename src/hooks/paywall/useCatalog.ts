import { useEffect, useState } from 'react';
import type { Product } from '../../services/PurchaseService';
import { useServices } from '../useServices';
import { useIsSlow } from './useIsSlow';

export interface Catalog {
  status: 'loading' | 'loaded' | 'unreachable';
  products: Product[];
  isSlow: boolean;
  reload(): void;
  cancel(): void;
}

/** Loads the store's products with their prices and trial eligibility. */
export function useCatalog(): Catalog {
  const { purchases } = useServices();
  const [status, setStatus] = useState<Catalog['status']>('loading');
  const [products, setProducts] = useState<Product[]>([]);
  const isLoading = status === 'loading';

  useEffect(() => {
    if (!isLoading) {
      return undefined;
    }
    let isCurrent = true;
    purchases.getProducts().then(
      loadedProducts => {
        if (isCurrent) {
          setProducts(loadedProducts);
          setStatus('loaded');
        }
      },
      () => isCurrent && setStatus('unreachable'),
    );
    return () => {
      isCurrent = false;
    };
  }, [isLoading, purchases]);

  return {
    status,
    products,
    isSlow: useIsSlow(isLoading),
    reload: () => setStatus('loading'),
    cancel: () => setStatus('unreachable'),
  };
}
