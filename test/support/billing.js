import { createFakeBilling } from '../../dev/billing.fake';

const BILLING_CALLS = ['getProduct', 'buy', 'restore', 'listOwnedProductIds', 'acknowledgePurchase'];

/** The billing fake, with a Jest spy on each call. */
export function createSpiedBilling(options) {
  const billing = createFakeBilling(options);
  BILLING_CALLS.forEach((name) => jest.spyOn(billing, name));
  return billing;
}

export function isUnlocked(store) {
  return store.entitlement.table.getState().isUnlocked;
}

export function getPurchaseStatus(store) {
  return store.purchase.state.getState().status;
}

/** Taps Buy, and runs everything that needs no time to pass. */
export async function buyUnlock(store) {
  void store.purchase.buyUnlock();
  await jest.advanceTimersByTimeAsync(0);
}

/** Taps Restore, and runs everything that needs no time to pass. */
export async function restoreUnlock(store) {
  void store.purchase.restoreUnlock();
  await jest.advanceTimersByTimeAsync(0);
}

export async function resumeFromBackground(store) {
  store.services.setAppStatus('background');
  store.services.setAppStatus('active');
  await jest.advanceTimersByTimeAsync(0);
}
