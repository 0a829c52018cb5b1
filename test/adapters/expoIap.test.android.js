import { createExpoIapBilling } from '../../store/billing/expoIapAdapter';
import { buyUnlock, getPurchaseStatus, isUnlocked, resumeFromBackground } from '../support/billing';
import { addPurchase, isAcknowledged, nativeModule, storeAccount } from '../support/expoIapNativeModule';
import { startStore, stopStore } from '../support/startStore';

test.each(['service-error', 'service-timeout'])('reports %s as offline', async (sheetResult) => {
  const store = await startStore({ billing: createExpoIapBilling() });
  storeAccount.sheetResult = sheetResult;

  await buyUnlock(store);

  expect(getPurchaseStatus(store)).toBe('offline');
});

test('neither grants nor acknowledges a pending purchase at launch', async () => {
  const purchase = addPurchase({ purchaseState: 'pending' });

  const store = await startStore({ billing: createExpoIapBilling() });

  expect(isUnlocked(store)).toBe(false);
  expect(isAcknowledged(purchase)).toBe(false);
});

test('does not unlock when Buy is tapped again while the purchase is pending', async () => {
  const store = await startStore({ billing: createExpoIapBilling() });
  storeAccount.sheetResult = 'pending';
  await buyUnlock(store);

  await buyUnlock(store);

  expect(getPurchaseStatus(store)).toBe('pending');
  expect(isUnlocked(store)).toBe(false);
});

test('unlocks on resume once a pending purchase is paid', async () => {
  const purchase = addPurchase({ purchaseState: 'pending' });
  const store = await startStore({ billing: createExpoIapBilling() });
  purchase.purchaseState = 'purchased';

  await resumeFromBackground(store);

  expect(isUnlocked(store)).toBe(true);
});

test('acknowledges at the next launch when the first attempt failed', async () => {
  const purchase = addPurchase();
  storeAccount.isOnline = false;
  const store = await startStore({ billing: createExpoIapBilling() });
  stopStore(store);
  storeAccount.isOnline = true;

  await startStore({ billing: createExpoIapBilling(), storage: store.services.storage });

  expect(nativeModule.acknowledgePurchaseAndroid).toHaveBeenCalledTimes(2);
  expect(isAcknowledged(purchase)).toBe(true);
});

test('does not acknowledge a purchase again on resume', async () => {
  addPurchase();
  const store = await startStore({ billing: createExpoIapBilling() });

  await resumeFromBackground(store);

  expect(nativeModule.acknowledgePurchaseAndroid).toHaveBeenCalledTimes(1);
});
