import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type Purchase,
} from 'expo-iap';
import { Platform } from 'react-native';
import {
  UNLOCK_PRODUCT_ID,
  type Billing,
  type BillingFailure,
  type BuyOutcome,
  type ProductResult,
  type PurchaseEvent,
} from './types';

type SheetOutcome = BuyOutcome | 'alreadyOwned';

/** Both stores report an offline product query only as `QueryProduct`. */
const OFFLINE_CODES: readonly unknown[] = [
  ErrorCode.NetworkError,
  ErrorCode.QueryProduct,
  ...(Platform.OS === 'android' ? [ErrorCode.ServiceError, ErrorCode.ServiceTimeout] : []),
];

/** StoreKit and Play Billing. Transactions are held in memory only, until they are acknowledged. */
export function createExpoIapBilling(): Billing {
  const unacknowledgedPurchases = new Map<string, Purchase>();
  const listeners = new Set<(event: PurchaseEvent) => void>();

  function rememberPurchase(purchase: Purchase): void {
    const isAcknowledged = 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid;
    if (!isAcknowledged) unacknowledgedPurchases.set(purchase.productId, purchase);
  }

  async function listOwnedProductIds(): Promise<string[]> {
    const purchases = await listPurchases();
    const ownedPurchases = purchases.filter(isOwned);
    const ownedProductIds = ownedPurchases.map(({ productId }) => productId);
    ownedPurchases.forEach(rememberPurchase);

    // expo-iap emits no event for a refund, so it is read from the history. A later purchase supersedes it.
    for (const { productId } of purchases.filter(isRevoked)) {
      if (!ownedProductIds.includes(productId))
        listeners.forEach((listener) => listener({ productId, state: 'revoked' }));
    }
    return ownedProductIds;
  }

  /** "Already owned" arrives without its transaction, and Play Billing also says it of one that awaits payment. */
  async function resolveExistingPurchase(productId: string): Promise<BuyOutcome> {
    const purchases = await listPurchases().catch((): Purchase[] => []);
    purchases.filter(isOwned).forEach(rememberPurchase);
    const isPending = purchases.some(
      (purchase) => purchase.productId === productId && purchase.purchaseState === 'pending',
    );
    return isPending ? 'pending' : 'purchased';
  }

  return {
    getProduct,
    listOwnedProductIds,
    async buy(productId) {
      // Play Billing sells only a product that it has fetched.
      const product = await getProduct(productId);
      if (product.outcome !== 'available') return product.outcome;
      const outcome = await openPaymentSheet(productId);
      return outcome === 'alreadyOwned' ? resolveExistingPurchase(productId) : outcome;
    },
    async restore() {
      // Offline, StoreKit's sync rejects without an error code and Play Billing answers from its cache.
      if ((await getProduct(UNLOCK_PRODUCT_ID)).outcome === 'offline') return { outcome: 'offline' };
      try {
        await restorePurchases();
        return { outcome: 'restored', productIds: await listOwnedProductIds() };
      } catch {
        return { outcome: 'failed' };
      }
    },
    async acknowledgePurchase(productId) {
      const purchase = unacknowledgedPurchases.get(productId);
      if (!purchase) return;
      await finishTransaction({ purchase, isConsumable: false });
      unacknowledgedPurchases.delete(productId);
    },
    addPurchaseListener(listener) {
      listeners.add(listener);
      const subscription = purchaseUpdatedListener((purchase) => {
        if (!isOwned(purchase)) return;
        rememberPurchase(purchase);
        listener({ productId: purchase.productId, state: 'purchased' });
      });
      return () => {
        listeners.delete(listener);
        subscription.remove();
      };
    },
  };
}

/** Returns at once when connected, and reconnects after Play Billing drops the connection. */
async function connectToStore(): Promise<void> {
  if (!(await initConnection())) throw new Error('initConnection returned false');
}

/** Includes pending purchases on Android, and refunded ones on iOS. */
async function listPurchases(): Promise<Purchase[]> {
  await connectToStore();
  return getAvailablePurchases({ onlyIncludeActiveItemsIOS: false });
}

async function getProduct(productId: string): Promise<ProductResult> {
  try {
    await connectToStore();
    const product = (await fetchProducts({ skus: [productId], type: 'in-app' }))?.[0];
    return product ? { outcome: 'available', price: product.displayPrice } : { outcome: 'failed' };
  } catch (error) {
    return { outcome: toFailure(error) };
  }
}

/** The result arrives through the listeners, or as a rejection of `requestPurchase`. */
function openPaymentSheet(productId: string): Promise<SheetOutcome> {
  return new Promise((resolve) => {
    const subscriptions = [
      purchaseUpdatedListener(
        (purchase) => {
          if (purchase.productId !== productId || isRevoked(purchase)) return;
          finishRequest(isOwned(purchase) ? 'purchased' : 'pending');
        },
        // Buying an owned product again returns its first transaction, which must not be dropped as a duplicate.
        { dedupeTransactionIOS: false },
      ),
      purchaseErrorListener((error) => finishRequest(toSheetOutcome(error))),
    ];

    function finishRequest(outcome: SheetOutcome): void {
      subscriptions.forEach((subscription) => subscription.remove());
      resolve(outcome);
    }

    requestPurchase({ type: 'in-app', request: { apple: { sku: productId }, google: { skus: [productId] } } }).catch(
      (error: unknown) => finishRequest(toSheetOutcome(error)),
    );
  });
}

function isRevoked(purchase: Purchase): boolean {
  return 'revocationDateIOS' in purchase && Boolean(purchase.revocationDateIOS);
}

function isOwned(purchase: Purchase): boolean {
  return purchase.purchaseState === 'purchased' && !isRevoked(purchase);
}

function getErrorCode(error: unknown): unknown {
  return (error as { code?: unknown }).code;
}

function toFailure(error: unknown): BillingFailure {
  const code = getErrorCode(error);
  if (code === ErrorCode.UserCancelled) return 'cancelled';
  return OFFLINE_CODES.includes(code) ? 'offline' : 'failed';
}

function toSheetOutcome(error: unknown): SheetOutcome {
  const code = getErrorCode(error);
  if (code === ErrorCode.AlreadyOwned) return 'alreadyOwned';
  return code === ErrorCode.DeferredPayment || code === ErrorCode.Pending ? 'pending' : toFailure(error);
}
