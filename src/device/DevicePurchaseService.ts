import moment from 'moment';
import {
  PurchaseError,
  type Entitlement,
  type Product,
  type ProductId,
  type PurchaseErrorCode,
  type PurchaseService,
} from '../services/PurchaseService';
import {
  deriveEntitlement,
  type StoreTransaction,
} from '../subscription/deriveEntitlement';
import { convertToError, findErrorCode } from './nativeError';
import type {
  NativeProduct,
  NativeTransaction,
  Spec,
} from './specs/NativeThrowprintBilling';
import { PRODUCT_IDS, STORE_PRODUCT_IDS } from './storeProducts';

const ERROR_CODES = ['cancelled', 'pending', 'refused', 'unreachable'] as const;

/** Returns a rejection handler that keeps only the native codes in `expectedCodes`. */
function createErrorHandler(
  expectedCodes: readonly PurchaseErrorCode[],
  defaultCode: PurchaseErrorCode,
): (error: unknown) => never {
  return error => {
    const code = findErrorCode(error, expectedCodes) ?? defaultCode;
    throw new PurchaseError(code, convertToError(error).message);
  };
}

const handleQueryError = createErrorHandler(['cancelled'], 'unreachable');
const handlePurchaseError = createErrorHandler(ERROR_CODES, 'refused');

function convertProduct(id: ProductId, product: NativeProduct): Product {
  const { displayPrice, trialPeriod } = product;
  const trialDays =
    trialPeriod === null ? null : moment.duration(trialPeriod).asDays();
  return { id, displayPrice, trialDays };
}

function throwIfPending(transactions: StoreTransaction[]): void {
  const pending = transactions.find(({ state }) => state === 'pending');
  if (pending) {
    throw new PurchaseError(
      'pending',
      `Payment for ${pending.productId} is pending`,
    );
  }
}

export class DevicePurchaseService implements PurchaseService {
  private readonly listeners = new Set<(entitlement: Entitlement) => void>();

  constructor(private readonly billing: Spec) {
    billing.onTransactionsChanged(() => this.handleTransactionsChanged());
    billing.startListening();
  }

  async getProducts(): Promise<Product[]> {
    const { monthly, yearly, lifetime } = STORE_PRODUCT_IDS;
    const nativeProducts = await this.billing
      .getProducts([monthly, yearly], [lifetime])
      .catch(handleQueryError);
    const products = PRODUCT_IDS.flatMap(id =>
      nativeProducts
        .filter(product => product.storeProductId === STORE_PRODUCT_IDS[id])
        .map(product => convertProduct(id, product)),
    );
    if (products.length === 0) {
      throw new PurchaseError('unreachable', 'The store returned no products');
    }
    return products;
  }

  async purchase(productId: ProductId): Promise<Entitlement> {
    const isSubscription = productId !== 'lifetime';
    const ownedTransactions = await this.queryTransactions();
    const current = deriveEntitlement(ownedTransactions, Date.now());
    // Google Play would bill a second subscription alongside the first.
    if (current.source === 'lifetime' || (current.isPro && isSubscription)) {
      return this.notifyListeners(current);
    }
    // Google Play would refuse the pending product as already owned, and bill any other as well.
    throwIfPending(ownedTransactions);

    const newTransactions = await this.billing
      .purchase(STORE_PRODUCT_IDS[productId], isSubscription)
      .then(transactions => this.receiveTransactions(transactions))
      .catch(handlePurchaseError);
    throwIfPending(newTransactions);
    const entitlement = deriveEntitlement(newTransactions, Date.now());
    if (!entitlement.isPro) {
      throw new PurchaseError('refused', `No active ${productId} transaction`);
    }
    return this.notifyListeners(entitlement);
  }

  async restore(): Promise<Entitlement> {
    await this.billing.syncTransactions().catch(handleQueryError);
    return this.getEntitlement();
  }

  async getEntitlement(): Promise<Entitlement> {
    const cached = await this.queryEntitlement();
    if (cached.isPro) {
      return cached;
    }
    // Offline, the store's cache can miss a renewal, so a lapse needs proof that the
    // store is reachable. The second query sees a purchase that completed meanwhile.
    await this.getProducts();
    return this.queryEntitlement();
  }

  onEntitlementChange(
    listener: (entitlement: Entitlement) => void,
  ): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private async handleTransactionsChanged(): Promise<void> {
    // A failed query changes nothing. The app queries again in the foreground.
    const [result] = await Promise.allSettled([this.getEntitlement()]);
    if (result.status === 'fulfilled') {
      this.notifyListeners(result.value);
    }
  }

  private notifyListeners(entitlement: Entitlement): Entitlement {
    this.listeners.forEach(listener => listener(entitlement));
    return entitlement;
  }

  private async queryEntitlement(): Promise<Entitlement> {
    return deriveEntitlement(await this.queryTransactions(), Date.now());
  }

  private async queryTransactions(): Promise<StoreTransaction[]> {
    return this.receiveTransactions(
      await this.billing.getTransactions().catch(handleQueryError),
    );
  }

  /** Finishes every transaction that is not pending, and returns those of known products. */
  private async receiveTransactions(
    transactions: NativeTransaction[],
  ): Promise<StoreTransaction[]> {
    // A failure must not withhold a paid plan. The next query finishes the transaction.
    await Promise.allSettled(
      transactions
        .filter(({ state, isFinished }) => state !== 'pending' && !isFinished)
        .map(({ id }) => this.billing.finishTransaction(id)),
    );
    return transactions.flatMap(transaction => {
      const productId = PRODUCT_IDS.find(
        id => STORE_PRODUCT_IDS[id] === transaction.storeProductId,
      );
      return productId ? [{ ...transaction, productId }] : [];
    });
  }
}
