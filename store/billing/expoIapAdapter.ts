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
import type { Billing, BillingFailure, BuyOutcome, ProductResult } from './types';

/** Both stores report an offline product query only as `QueryProduct`. */
const OFFLINE_CODES: readonly unknown[] = [
  ErrorCode.NetworkError,
  ErrorCode.QueryProduct,
  ...(Platform.OS === 'android' ? [ErrorCode.ServiceError, ErrorCode.ServiceTimeout] : []),
];

/** StoreKit and Play Billing. Transactions are held in memory only, until they are acknowledged. */
export function createExpoIapBilling(): Billing {
  const unacknowledgedPurchases = new Map<string, Purchase>();

  function rememberPurchase(purchase: Purchase): void {
    const isAcknowledged = 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid;
    if (!isAcknowledged) unacknowledgedPurchases.set(purchase.productId, purchase);
  }

  async function listOwnedProductIds(): Promise<string[]> {
    await connectToStore();
    const purchases = (await getAvailablePurchases()).filter(isOwned);
    purchases.forEach(rememberPurchase);
    return purchases.map(({ productId }) => productId);
  }

  return {
    getProduct,
    listOwnedProductIds,
    async buy(productId) {
      // Play Billing sells only a product that it has fetched.
      const product = await getProduct(productId);
      return product.outcome === 'available' ? openPaymentSheet(productId) : product.outcome;
    },
    async restore() {
      try {
        await connectToStore();
        await restorePurchases();
        return { outcome: 'restored', productIds: await listOwnedProductIds() };
      } catch (error) {
        return { outcome: toFailure(error) };
      }
    },
    async acknowledgePurchase(productId) {
      // "Already owned" arrives without a transaction, which only a query supplies.
      if (!unacknowledgedPurchases.has(productId)) await listOwnedProductIds();
      const purchase = unacknowledgedPurchases.get(productId);
      if (!purchase) return;
      await finishTransaction({ purchase, isConsumable: false });
      unacknowledgedPurchases.delete(productId);
    },
    addPurchaseListener(listener) {
      // A refund has the id of the transaction that it revokes, so it must not be dropped as a duplicate.
      const options = { dedupeTransactionIOS: false };
      const subscription = purchaseUpdatedListener((purchase) => {
        if (isRevoked(purchase)) {
          listener({ productId: purchase.productId, state: 'revoked' });
          // StoreKit redelivers an unfinished revocation at each launch, which would relock a later purchase.
          finishTransaction({ purchase, isConsumable: false }).catch(() => undefined);
        } else if (isOwned(purchase)) {
          rememberPurchase(purchase);
          listener({ productId: purchase.productId, state: 'purchased' });
        }
      }, options);
      return () => subscription.remove();
    },
  };
}

/** Returns at once when connected, and reconnects after Play Billing drops the connection. */
async function connectToStore(): Promise<void> {
  if (!(await initConnection())) throw new Error('initConnection returned false');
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

/** The result arrives through the listeners. `requestPurchase` itself only rejects. */
function openPaymentSheet(productId: string): Promise<BuyOutcome> {
  return new Promise((resolve) => {
    const subscriptions = [
      purchaseUpdatedListener(
        (purchase) => {
          if (purchase.productId !== productId || isRevoked(purchase)) return;
          finishRequest(isOwned(purchase) ? 'purchased' : 'pending');
        },
        { dedupeTransactionIOS: false },
      ),
      purchaseErrorListener((error) => finishRequest(toBuyOutcome(error))),
    ];

    function finishRequest(outcome: BuyOutcome): void {
      subscriptions.forEach((subscription) => subscription.remove());
      resolve(outcome);
    }

    requestPurchase({ type: 'in-app', request: { apple: { sku: productId }, google: { skus: [productId] } } }).catch(
      (error: unknown) => finishRequest(toBuyOutcome(error)),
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

function toBuyOutcome(error: unknown): BuyOutcome {
  const code = getErrorCode(error);
  if (code === ErrorCode.AlreadyOwned) return 'purchased';
  return code === ErrorCode.DeferredPayment || code === ErrorCode.Pending ? 'pending' : toFailure(error);
}
