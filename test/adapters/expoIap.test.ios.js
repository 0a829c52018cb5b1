import { createExpoIapBilling } from '../../store/billing/expoIapAdapter';
import { buyUnlock, getPurchaseStatus, isUnlocked, restoreUnlock, resumeFromBackground } from '../support/billing';
import {
  addPurchase,
  createCodedError,
  emitPurchaseUpdate,
  nativeModule,
  storeAccount,
} from '../support/expoIapNativeModule';
import { UNLOCKED } from '../support/rows';
import { startStore } from '../support/startStore';

const REVOCATION_DATE = 1_799_500_000_000;

test('relocks on resume after a refund, for which StoreKit emits no event', async () => {
  const purchase = addPurchase();
  const store = await startStore({ billing: createExpoIapBilling() });
  purchase.revocationDateIOS = REVOCATION_DATE;

  await resumeFromBackground(store);

  expect(isUnlocked(store)).toBe(false);
});

test('relocks at launch after a refund', async () => {
  addPurchase({ revocationDateIOS: REVOCATION_DATE });

  const store = await startStore({ billing: createExpoIapBilling(), tables: { entitlement: UNLOCKED } });

  expect(isUnlocked(store)).toBe(false);
});

test('stays unlocked when the product was bought again after a refund', async () => {
  addPurchase({ revocationDateIOS: REVOCATION_DATE });
  addPurchase();

  const store = await startStore({ billing: createExpoIapBilling(), tables: { entitlement: UNLOCKED } });

  expect(isUnlocked(store)).toBe(true);
});

test('does not restore a refunded purchase', async () => {
  addPurchase({ revocationDateIOS: REVOCATION_DATE });
  const store = await startStore({ billing: createExpoIapBilling() });

  await restoreUnlock(store);

  expect(getPurchaseStatus(store)).toBe('nothingToRestore');
});

test('completes a purchase whose transaction was already delivered', async () => {
  const store = await startStore({ billing: createExpoIapBilling() });
  emitPurchaseUpdate(addPurchase());

  await buyUnlock(store);
  await jest.advanceTimersByTimeAsync(1);

  expect(getPurchaseStatus(store)).toBe('ready');
});

test('does not prompt for sign-in at launch or on resume', async () => {
  const store = await startStore({ billing: createExpoIapBilling() });

  await resumeFromBackground(store);

  expect(nativeModule.syncIOS).not.toHaveBeenCalled();
});

test('syncs with the App Store on Restore', async () => {
  const store = await startStore({ billing: createExpoIapBilling() });

  await restoreUnlock(store);

  expect(nativeModule.syncIOS).toHaveBeenCalledTimes(1);
});

test('reports a rejected sync as a failed restore', async () => {
  const store = await startStore({ billing: createExpoIapBilling() });
  nativeModule.syncIOS.mockRejectedValueOnce(createCodedError('ERR_UNEXPECTED'));

  await restoreUnlock(store);

  expect(getPurchaseStatus(store)).toBe('restoreFailed');
});

test('reports a service error as failed, not offline', async () => {
  const store = await startStore({ billing: createExpoIapBilling() });
  storeAccount.sheetResult = 'service-error';

  await buyUnlock(store);

  expect(getPurchaseStatus(store)).toBe('failed');
});
