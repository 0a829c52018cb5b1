import type { Unsubscribe } from '../services';

/** The non-consumable product, with this id in both stores. */
export const UNLOCK_PRODUCT_ID = 'unlock_all_beetles';

export type BillingFailure = 'cancelled' | 'failed' | 'offline';
export type BuyOutcome = 'purchased' | 'pending' | BillingFailure;
export type ProductResult = { outcome: 'available'; price: string } | { outcome: BillingFailure };
export type RestoreResult = { outcome: 'restored'; productIds: readonly string[] } | { outcome: BillingFailure };

export interface PurchaseEvent {
  productId: string;
  state: 'purchased' | 'revoked';
}

/** The store's billing. `getProduct`, `buy` and `restore` report a failure as an outcome; the others reject. */
export interface Billing {
  getProduct(productId: string): Promise<ProductResult>;
  buy(productId: string): Promise<BuyOutcome>;
  /** Can prompt for sign-in. */
  restore(): Promise<RestoreResult>;
  /** Never prompts. Omits pending purchases. A refund that it finds goes to the purchase listeners. */
  listOwnedProductIds(): Promise<readonly string[]>;
  /** Tells the store that the product was delivered. Does nothing if the store already knows. */
  acknowledgePurchase(productId: string): Promise<void>;
  addPurchaseListener(listener: (event: PurchaseEvent) => void): Unsubscribe;
}
