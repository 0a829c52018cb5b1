import { Platform } from 'react-native';
import { UNLOCK_PRODUCT_ID } from '../../store/billing/types';

// A stand-in for the `ExpoIap` native module, modelled on the Swift and Kotlin sources of expo-iap and OpenIAP.

const IS_IOS = Platform.OS === 'ios';
const listenersByEvent = { 'purchase-updated': new Set(), 'purchase-error': new Set() };
let transactionCount = 0;

/** The device's store account. `sheetResult` is `purchased`, `pending` or an OpenIAP error code. */
export const storeAccount = {};

beforeEach(() => {
  jest.clearAllMocks();
  Object.values(listenersByEvent).forEach((listeners) => listeners.clear());
  Object.assign(storeAccount, {
    canConnect: true,
    isOnline: true,
    productIds: [UNLOCK_PRODUCT_ID],
    purchases: [],
    acknowledgedTokens: new Set(),
    sheetResult: 'purchased',
  });
});

/** Adds a transaction to the account without emitting an event, as when it happens while the app is closed. */
export function addPurchase(fields = {}) {
  const id = String(2_000_000_000 + ++transactionCount);
  const purchase = {
    id,
    transactionId: id,
    productId: UNLOCK_PRODUCT_ID,
    purchaseState: 'purchased',
    purchaseToken: `token-${id}`,
    store: IS_IOS ? 'apple' : 'google',
    transactionDate: 1_799_000_000_000,
    quantity: 1,
    isAutoRenewing: false,
    ...fields,
  };
  storeAccount.purchases.push(purchase);
  return purchase;
}

export function emitPurchaseUpdate(purchase) {
  emitEvent('purchase-updated', serializePurchase(purchase));
}

export function isAcknowledged(purchase) {
  return storeAccount.acknowledgedTokens.has(purchase.purchaseToken);
}

export function countNativeListeners() {
  return listenersByEvent['purchase-updated'].size + listenersByEvent['purchase-error'].size;
}

export function createCodedError(code, message = code) {
  return Object.assign(new Error(message), { code });
}

function emitEvent(eventName, payload) {
  [...listenersByEvent[eventName]].forEach((listener) => listener(payload));
}

function serializePurchase(purchase) {
  return IS_IOS ? { ...purchase } : { ...purchase, isAcknowledgedAndroid: isAcknowledged(purchase) };
}

/** Product queries and purchases carry the OpenIAP error as JSON in the message. */
function createEnvelopeError(code) {
  return createCodedError(code, `OPENIAP_ERROR_JSON:${JSON.stringify({ code, message: code, platform: Platform.OS })}`);
}

function failPurchase(code) {
  emitEvent('purchase-error', { code, message: code, productId: UNLOCK_PRODUCT_ID });
  throw createEnvelopeError(code);
}

function queryProducts(skus) {
  if (!storeAccount.isOnline) throw createEnvelopeError('query-product');
  return skus
    .filter((id) => storeAccount.productIds.includes(id))
    .map((id) => ({ id, platform: Platform.OS, type: 'in-app', displayPrice: '¥600', price: 600, currency: 'JPY' }));
}

function listActivePurchases() {
  return storeAccount.purchases.filter((purchase) => !purchase.revocationDateIOS);
}

const iosFunctions = {
  initConnection: async () => storeAccount.canConnect,
  setPurchaseUpdatedListenerOptions: async () => {},
  fetchProducts: async ({ skus }) => queryProducts(skus),
  getAvailableItems: async (_alsoPublish, onlyIncludeActive) =>
    (onlyIncludeActive ? listActivePurchases() : storeAccount.purchases).map(serializePurchase),
  async requestPurchase({ request }) {
    const { sheetResult } = storeAccount;
    if (sheetResult !== 'purchased') failPurchase(sheetResult === 'pending' ? 'deferred-payment' : sheetResult);
    const purchase = listActivePurchases()[0] ?? addPurchase({ productId: request.apple.sku });
    // The event is dispatched on the main actor, so it can arrive after the promise has resolved.
    setTimeout(() => emitPurchaseUpdate(purchase), 0);
    return serializePurchase(purchase);
  },
  async finishTransaction(purchase) {
    storeAccount.acknowledgedTokens.add(purchase.purchaseToken);
    return true;
  },
  async syncIOS() {
    // This function does not wrap its errors, so Expo replaces their code.
    if (!storeAccount.isOnline || !storeAccount.canConnect) throw createCodedError('ERR_UNEXPECTED');
    return true;
  },
};

const androidFunctions = {
  async initConnection() {
    if (!storeAccount.canConnect) throw createCodedError('init-connection');
    return true;
  },
  fetchProducts: async (_type, skus) => queryProducts(skus),
  async getAvailableItems() {
    if (!storeAccount.canConnect) throw createCodedError('service-error');
    return storeAccount.purchases.map(serializePurchase);
  },
  async requestPurchase({ skus }) {
    const { purchases, sheetResult } = storeAccount;
    if (purchases.length > 0) failPurchase('already-owned');
    if (sheetResult !== 'purchased' && sheetResult !== 'pending') failPurchase(sheetResult);
    const purchase = addPurchase({ productId: skus[0], purchaseState: sheetResult });
    emitPurchaseUpdate(purchase);
    return [serializePurchase(purchase)];
  },
  async acknowledgePurchaseAndroid(purchaseToken) {
    if (!storeAccount.isOnline) throw createCodedError('service-error');
    storeAccount.acknowledgedTokens.add(purchaseToken);
    return { responseCode: 0 };
  },
};

export const nativeModule = {
  ...Object.fromEntries(
    Object.entries(IS_IOS ? iosFunctions : androidFunctions).map(([name, implementation]) => [
      name,
      jest.fn(implementation),
    ]),
  ),
  addListener(eventName, listener) {
    listenersByEvent[eventName].add(listener);
    return { remove: () => listenersByEvent[eventName].delete(listener) };
  },
};

globalThis.expo.modules.ExpoIap = nativeModule;
