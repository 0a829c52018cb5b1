import { createStore } from 'zustand';
import type { Device } from '../device/createDevice';
import type { Services } from '../services';
import type { ReadonlyStore } from '../storage/createDatabase';
import type { Entitlement } from './createEntitlement';
import { UNLOCK_PRODUCT_ID } from './types';
import { withActiveTimeout } from './withActiveTimeout';

export type PurchaseStatus =
  | 'loading'
  | 'ready'
  | 'purchasing'
  | 'restoring'
  | 'pending'
  | 'offline'
  | 'failed'
  | 'restoreFailed'
  | 'nothingToRestore';

interface PurchaseState {
  status: PurchaseStatus;
  /** As the store formats it. */
  price?: string;
}

/** The state of the Purchase screen while the unlock is not owned. */
export interface Purchase {
  state: ReadonlyStore<PurchaseState>;
  isBusy(): boolean;
  loadPrice(): Promise<void>;
  buyUnlock(): Promise<void>;
  restoreUnlock(): Promise<void>;
}

export function createPurchase({ billing, clock }: Services, device: Device, entitlement: Entitlement): Purchase {
  const state = createStore<PurchaseState>(() => ({ status: 'loading' }));

  // An approval ends the wait, which would otherwise be shown again after a refund.
  entitlement.table.subscribe(({ isUnlocked }) => {
    if (isUnlocked && state.getState().status === 'pending') state.setState({ status: 'ready' });
  });

  function isBusy(): boolean {
    const { status } = state.getState();
    return status === 'purchasing' || status === 'restoring';
  }

  // The two requests grant the unlock themselves, so that one which completes after the timeout still unlocks.

  async function requestPurchase(): Promise<PurchaseStatus> {
    const outcome = await billing.buy(UNLOCK_PRODUCT_ID);
    if (outcome === 'purchased') void entitlement.grantUnlock('purchase');
    return outcome === 'purchased' || outcome === 'cancelled' ? 'ready' : outcome;
  }

  async function requestRestore(): Promise<PurchaseStatus> {
    const result = await billing.restore();
    if (result.outcome !== 'restored')
      return ({ cancelled: 'ready', offline: 'offline', failed: 'restoreFailed' } as const)[result.outcome];
    if (!result.productIds.includes(UNLOCK_PRODUCT_ID)) return 'nothingToRestore';
    void entitlement.grantUnlock('restore');
    return 'ready';
  }

  return {
    state,
    isBusy,
    async loadPrice() {
      if (isBusy() || state.getState().status === 'pending') return;
      state.setState({ status: 'loading' });
      const result = await withActiveTimeout(billing.getProduct(UNLOCK_PRODUCT_ID), device, clock);
      if (result?.outcome === 'available') state.setState({ price: result.price });
      if (state.getState().status === 'loading')
        state.setState({ status: result?.outcome === 'offline' ? 'offline' : 'ready' });
    },
    async buyUnlock() {
      if (isBusy()) return;
      state.setState({ status: 'purchasing' });
      state.setState({ status: (await withActiveTimeout(requestPurchase(), device, clock)) ?? 'failed' });
    },
    async restoreUnlock() {
      if (isBusy()) return;
      state.setState({ status: 'restoring' });
      state.setState({ status: (await withActiveTimeout(requestRestore(), device, clock)) ?? 'restoreFailed' });
    },
  };
}
