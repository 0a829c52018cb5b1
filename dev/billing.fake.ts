import { createStore, type StoreApi } from 'zustand';
import { UNLOCK_PRODUCT_ID, type Billing, type BuyOutcome, type PurchaseEvent } from '../store/billing/types';

export interface FakeBillingOptions {
  /** What `buy` returns. `offline` and `failed` also apply to the other calls. */
  outcome: BuyOutcome;
  delayMs: number;
  /** Whether the store account owns the unlock. */
  isOwned: boolean;
  /** Whether only `restore` finds the purchase, as when the device is signed out of the store. */
  isSignedOut: boolean;
}

export interface FakeBilling extends Billing {
  options: StoreApi<FakeBillingOptions>;
  /** Delivers an approval or a refund, as the store does outside a call. */
  emitEvent(state: PurchaseEvent['state']): void;
}

export function createFakeBilling(initialOptions: Partial<FakeBillingOptions> = {}): FakeBilling {
  const options = createStore<FakeBillingOptions>(() => ({
    outcome: 'purchased',
    delayMs: 0,
    isOwned: false,
    isSignedOut: false,
    ...initialOptions,
  }));
  const listeners = new Set<(event: PurchaseEvent) => void>();

  async function waitForResponse(): Promise<FakeBillingOptions> {
    const { delayMs } = options.getState();
    if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
    return options.getState();
  }

  return {
    options,
    emitEvent(state) {
      options.setState({ isOwned: state === 'purchased' });
      listeners.forEach((listener) => listener({ productId: UNLOCK_PRODUCT_ID, state }));
    },
    async getProduct() {
      const { outcome } = await waitForResponse();
      return outcome === 'offline' || outcome === 'failed' ? { outcome } : { outcome: 'available', price: '$4.99' };
    },
    async buy() {
      const { outcome } = await waitForResponse();
      if (outcome === 'purchased') options.setState({ isOwned: true });
      return outcome;
    },
    async restore() {
      const { outcome, isOwned } = await waitForResponse();
      if (outcome !== 'purchased' && outcome !== 'pending') return { outcome };
      return { outcome: 'restored', productIds: isOwned ? [UNLOCK_PRODUCT_ID] : [] };
    },
    async listOwnedProductIds() {
      const { outcome, isOwned, isSignedOut } = await waitForResponse();
      if (outcome === 'offline' || outcome === 'failed')
        throw new Error(`listOwnedProductIds failed: outcome is "${outcome}"`);
      return isOwned && !isSignedOut ? [UNLOCK_PRODUCT_ID] : [];
    },
    async acknowledgePurchase() {
      await waitForResponse();
    },
    addPurchaseListener(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
