import { createExpoIapBilling } from '../../store/billing/expoIapAdapter';
import { UNLOCK_PRODUCT_ID } from '../../store/billing/types';
import { buyUnlock, getPurchaseStatus, isUnlocked, restoreUnlock, resumeFromBackground } from '../support/billing';
import {
  addPurchase,
  countNativeListeners,
  createCodedError,
  emitPurchaseUpdate,
  isAcknowledged,
  nativeModule,
  storeAccount,
} from '../support/expoIapNativeModule';
import { UNLOCKED } from '../support/rows';
import { startStore, stopStore } from '../support/startStore';

function startRealBilling(tables) {
  return startStore({ billing: createExpoIapBilling(), tables });
}

describe('product query', () => {
  test('returns the price as the store formats it', async () => {
    const result = await createExpoIapBilling().getProduct(UNLOCK_PRODUCT_ID);

    expect(result).toEqual({ outcome: 'available', price: '¥600' });
  });

  test.each([
    ['offline', 'the device is offline', { isOnline: false }],
    ['failed', 'the store does not list the product', { productIds: [] }],
    ['failed', 'the store cannot be connected', { canConnect: false }],
  ])('returns %s when %s', async (outcome, _condition, accountChanges) => {
    Object.assign(storeAccount, accountChanges);

    const result = await createExpoIapBilling().getProduct(UNLOCK_PRODUCT_ID);

    expect(result).toEqual({ outcome });
  });

  test('reconnects after a failed connection', async () => {
    const billing = createExpoIapBilling();
    storeAccount.canConnect = false;
    await billing.getProduct(UNLOCK_PRODUCT_ID);
    storeAccount.canConnect = true;

    const result = await billing.getProduct(UNLOCK_PRODUCT_ID);

    expect(result.outcome).toBe('available');
  });
});

describe('purchase', () => {
  test('unlocks', async () => {
    const store = await startRealBilling();

    await buyUnlock(store);
    await jest.advanceTimersByTimeAsync(1);

    expect(isUnlocked(store)).toBe(true);
    expect(getPurchaseStatus(store)).toBe('ready');
  });

  test('is acknowledged', async () => {
    const store = await startRealBilling();

    await buyUnlock(store);
    await jest.advanceTimersByTimeAsync(1);

    expect(storeAccount.purchases.map(isAcknowledged)).toEqual([true]);
  });

  test('stores no receipt or identifier', async () => {
    const store = await startRealBilling();

    await buyUnlock(store);
    await jest.advanceTimersByTimeAsync(1);

    const { storage } = store.services;
    expect(Object.keys(storage.readTable('entitlement'))).toEqual(['isUnlocked', 'productId', 'verifiedAt', 'source']);
    // The stand-in's purchase token contains the transaction id.
    expect(JSON.stringify(storage.setItem.mock.calls)).not.toContain(storeAccount.purchases[0].id);
  });

  test.each([
    ['user-cancelled', 'ready'],
    ['pending', 'pending'],
    ['network-error', 'offline'],
    ['item-unavailable', 'failed'],
    ['purchase-error', 'failed'],
  ])('stays locked after the sheet result %s, with the status %s', async (sheetResult, status) => {
    const store = await startRealBilling();
    storeAccount.sheetResult = sheetResult;

    await buyUnlock(store);

    expect(getPurchaseStatus(store)).toBe(status);
    expect(isUnlocked(store)).toBe(false);
  });

  test('opens no payment sheet offline', async () => {
    const store = await startRealBilling();
    storeAccount.isOnline = false;

    await buyUnlock(store);

    expect(getPurchaseStatus(store)).toBe('offline');
    expect(nativeModule.requestPurchase).not.toHaveBeenCalled();
  });

  test('fails when the request is rejected without an error event', async () => {
    const store = await startRealBilling();
    nativeModule.requestPurchase.mockRejectedValueOnce(createCodedError('developer-error'));

    await buyUnlock(store);

    expect(getPurchaseStatus(store)).toBe('failed');
  });

  test('unlocks and acknowledges a product that the account already owns', async () => {
    const store = await startRealBilling();
    const purchase = addPurchase();

    await buyUnlock(store);
    await jest.advanceTimersByTimeAsync(1);

    expect(isUnlocked(store)).toBe(true);
    expect(isAcknowledged(purchase)).toBe(true);
  });

  test('leaves no native listener once the store is disposed', async () => {
    const store = await startRealBilling();
    storeAccount.sheetResult = 'user-cancelled';
    await buyUnlock(store);

    stopStore(store);

    expect(countNativeListeners()).toBe(0);
  });
});

describe('restore', () => {
  test('unlocks an earlier purchase', async () => {
    const store = await startRealBilling();
    addPurchase();

    await restoreUnlock(store);

    expect(isUnlocked(store)).toBe(true);
  });

  test.each([
    ['nothingToRestore', 'nothing is owned', {}],
    ['offline', 'the device is offline', { isOnline: false }],
    ['restoreFailed', 'the store cannot be connected', { canConnect: false }],
  ])('has the status %s when %s', async (status, _condition, accountChanges) => {
    const store = await startRealBilling();
    Object.assign(storeAccount, accountChanges);

    await restoreUnlock(store);

    expect(getPurchaseStatus(store)).toBe(status);
  });
});

describe('outside the Purchase screen', () => {
  test('unlocks and acknowledges a purchase that completed while the app was closed', async () => {
    const purchase = addPurchase();

    const store = await startRealBilling();

    expect(isUnlocked(store)).toBe(true);
    expect(isAcknowledged(purchase)).toBe(true);
  });

  test('queries the store once when an owner returns to the app', async () => {
    addPurchase();
    const store = await startRealBilling();
    const queryPurchases = jest.spyOn(nativeModule, 'getAvailableItems').mockClear();

    await resumeFromBackground(store);

    expect(queryPurchases).toHaveBeenCalledTimes(1);
  });

  test('unlocks and acknowledges an approval that arrives as an event', async () => {
    const store = await startRealBilling();
    const purchase = addPurchase();

    emitPurchaseUpdate(purchase);
    await jest.advanceTimersByTimeAsync(0);

    expect(isUnlocked(store)).toBe(true);
    expect(isAcknowledged(purchase)).toBe(true);
  });

  test('ignores a purchase of another product', async () => {
    const store = await startRealBilling();

    emitPurchaseUpdate(addPurchase({ productId: 'another_product' }));
    await resumeFromBackground(store);

    expect(isUnlocked(store)).toBe(false);
  });

  test.each([
    ['the account owns nothing', {}],
    ['the store cannot be connected', { canConnect: false }],
  ])('keeps the unlock when %s', async (_condition, accountChanges) => {
    Object.assign(storeAccount, accountChanges);

    const store = await startRealBilling({ entitlement: UNLOCKED });

    expect(isUnlocked(store)).toBe(true);
  });
});
