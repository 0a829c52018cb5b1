import { UNLOCK_PRODUCT_ID } from '../../store/billing/types';
import {
  buyUnlock,
  createSpiedBilling,
  getPurchaseStatus,
  isUnlocked,
  restoreUnlock,
  resumeFromBackground,
} from '../support/billing';
import { createMemoryStorage } from '../support/fakes';
import { createProgressRow, PAID_SPECIES, UNLOCKED } from '../support/rows';
import { START_TIME, startStore, stopStore } from '../support/startStore';

const SLOW_RESPONSE_MS = 600_000;

describe('timeout', () => {
  test('a purchase is still running just before 15 s', async () => {
    const store = await startStore({ billing: createSpiedBilling({ delayMs: SLOW_RESPONSE_MS }) });
    await buyUnlock(store);

    await jest.advanceTimersByTimeAsync(14_999);

    expect(getPurchaseStatus(store)).toBe('purchasing');
  });

  test.each([
    ['purchase', buyUnlock, 'failed'],
    ['restore', restoreUnlock, 'restoreFailed'],
  ])('a %s fails after 15 s', async (_name, startRequest, status) => {
    const store = await startStore({ billing: createSpiedBilling({ delayMs: SLOW_RESPONSE_MS }) });
    await startRequest(store);

    await jest.advanceTimersByTimeAsync(15_000);

    expect(getPurchaseStatus(store)).toBe(status);
  });

  test.each(['inactive', 'background'])('time while the app is %s is excluded', async (appStatus) => {
    const store = await startStore({ billing: createSpiedBilling({ delayMs: SLOW_RESPONSE_MS }) });
    await buyUnlock(store);

    store.services.setAppStatus(appStatus);
    await jest.advanceTimersByTimeAsync(120_000);

    expect(getPurchaseStatus(store)).toBe('purchasing');
  });

  test('active time before and after the payment sheet adds up', async () => {
    const store = await startStore({ billing: createSpiedBilling({ delayMs: SLOW_RESPONSE_MS }) });
    await buyUnlock(store);
    await jest.advanceTimersByTimeAsync(10_000);

    await resumeFromBackground(store);
    await jest.advanceTimersByTimeAsync(5000);

    expect(getPurchaseStatus(store)).toBe('failed');
  });

  test.each([
    ['purchase', buyUnlock],
    ['restore', restoreUnlock],
  ])('a %s that completes after the timeout still unlocks', async (_name, startRequest) => {
    const store = await startStore({
      billing: createSpiedBilling({ delayMs: 20_000, isOwned: true, isSignedOut: true }),
    });
    await startRequest(store);

    await jest.advanceTimersByTimeAsync(20_000);

    expect(isUnlocked(store)).toBe(true);
  });
});

describe('ownership query', () => {
  test('does not delay the launch', async () => {
    const store = await startStore({ billing: createSpiedBilling({ delayMs: SLOW_RESPONSE_MS }) });

    expect(store.lifecycle.getState().isReady).toBe(true);
  });

  test('unlocks at launch a purchase that completed while the app was closed', async () => {
    const store = await startStore({ billing: createSpiedBilling({ isOwned: true }) });

    expect(isUnlocked(store)).toBe(true);
  });

  test('unlocks on resume', async () => {
    const billing = createSpiedBilling();
    const store = await startStore({ billing });
    billing.options.setState({ isOwned: true });

    await resumeFromBackground(store);

    expect(isUnlocked(store)).toBe(true);
  });

  test('never uses the restore call, which can prompt', async () => {
    const billing = createSpiedBilling();
    const store = await startStore({ billing });

    await resumeFromBackground(store);

    expect(billing.restore).not.toHaveBeenCalled();
  });
});

describe('acknowledgement', () => {
  test('happens after the entitlement is saved', async () => {
    const billing = createSpiedBilling();
    const storage = createMemoryStorage();
    const savedEntitlements = [];
    billing.acknowledgePurchase.mockImplementation(async () =>
      savedEntitlements.push(storage.readTable('entitlement')),
    );
    const store = await startStore({ billing, storage });

    await buyUnlock(store);

    expect(savedEntitlements).toEqual([expect.objectContaining({ isUnlocked: true })]);
  });

  test('does not happen when the entitlement could not be saved', async () => {
    const billing = createSpiedBilling();
    const store = await startStore({ billing });
    store.services.storage.setItem.mockRejectedValue(new Error('Disk full'));

    await buyUnlock(store);

    expect(billing.acknowledgePurchase).not.toHaveBeenCalled();
  });

  test('is retried at the next launch after a failure', async () => {
    const billing = createSpiedBilling();
    billing.acknowledgePurchase.mockRejectedValueOnce(new Error('Service unavailable'));
    const store = await startStore({ billing });
    await buyUnlock(store);
    stopStore(store);

    await startStore({ billing, storage: store.services.storage });

    expect(billing.acknowledgePurchase).toHaveBeenCalledTimes(2);
  });

  test('a pending purchase is neither granted nor acknowledged', async () => {
    const billing = createSpiedBilling({ outcome: 'pending' });
    const store = await startStore({ billing });

    await buyUnlock(store);

    expect(isUnlocked(store)).toBe(false);
    expect(billing.acknowledgePurchase).not.toHaveBeenCalled();
  });
});

describe('relocking', () => {
  test('a revocation relocks, after a restart too', async () => {
    const store = await startStore({ tables: { entitlement: UNLOCKED } });

    store.services.billing.emitEvent('revoked');
    await jest.advanceTimersByTimeAsync(0);

    expect(isUnlocked(await startStore({ storage: store.services.storage }))).toBe(false);
  });

  test('a revocation keeps the progress of paid species', async () => {
    const progress = [createProgressRow(PAID_SPECIES, { seenCount: 4 })];
    const store = await startStore({ tables: { entitlement: UNLOCKED, progress } });

    store.services.billing.emitEvent('revoked');

    expect(store.progress.table.getState()).toEqual(progress);
  });

  test.each([
    ['an empty', {}],
    ['a failed', { outcome: 'failed' }],
    ['an offline', { outcome: 'offline' }],
  ])('%s response never relocks', async (_name, options) => {
    const store = await startStore({ billing: createSpiedBilling(options), tables: { entitlement: UNLOCKED } });

    await resumeFromBackground(store);
    await restoreUnlock(store);

    expect(isUnlocked(store)).toBe(true);
  });

  test('an approved purchase that is then refunded no longer waits for approval', async () => {
    const billing = createSpiedBilling({ outcome: 'pending' });
    const store = await startStore({ billing });
    await buyUnlock(store);

    billing.emitEvent('purchased');
    billing.emitEvent('revoked');

    expect(getPurchaseStatus(store)).toBe('ready');
  });
});

describe('requests', () => {
  test('repeated Buy taps make one call', async () => {
    const billing = createSpiedBilling({ delayMs: 1000 });
    const store = await startStore({ billing });

    await buyUnlock(store);
    await buyUnlock(store);

    expect(billing.buy).toHaveBeenCalledTimes(1);
  });

  test('Restore makes no call during a purchase', async () => {
    const billing = createSpiedBilling({ delayMs: 1000 });
    const store = await startStore({ billing });
    await buyUnlock(store);

    await restoreUnlock(store);

    expect(billing.restore).not.toHaveBeenCalled();
  });

  test('a rejected call counts as failed', async () => {
    const billing = createSpiedBilling();
    billing.buy.mockRejectedValue(new Error('Native module missing'));
    const store = await startStore({ billing });

    await buyUnlock(store);

    expect(getPurchaseStatus(store)).toBe('failed');
  });

  test.each([
    ['purchase', buyUnlock],
    ['restore', restoreUnlock],
  ])('a %s stores only the answer, its time and its source', async (source, startRequest) => {
    const store = await startStore({ billing: createSpiedBilling({ isOwned: true, isSignedOut: true }) });

    await startRequest(store);

    expect(store.services.storage.readTable('entitlement')).toEqual({
      isUnlocked: true,
      productId: UNLOCK_PRODUCT_ID,
      verifiedAt: START_TIME,
      source,
    });
  });
});
