import type { ProductId } from '../services/PurchaseService';

/** The same IDs are configured in App Store Connect, Play Console and Throwprint.storekit. */
export const STORE_PRODUCT_IDS: Record<ProductId, string> = {
  monthly: 'app.throwprint.pro.monthly',
  yearly: 'app.throwprint.pro.yearly',
  lifetime: 'app.throwprint.pro.lifetime',
};

export const PRODUCT_IDS: ProductId[] = ['monthly', 'yearly', 'lifetime'];
