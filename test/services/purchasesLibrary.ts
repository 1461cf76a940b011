import * as iap from 'expo-iap';

export const SKU = 'sorrel.premium';

export function storeError(code) {
  return Object.assign(new Error(code), { code });
}

/** Makes a mocked expo-iap answer as its bridge for `os` does, and returns the store behind it. */
export function scriptStore(os) {
  const updateListeners = new Set();
  const errorListeners = new Set();
  const listenIn = (listeners) => (listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };

  const store = {
    purchases: [],
    history: [],
    refusesAcknowledgement: false,
    /** The open `requestPurchase` promise. */
    request: undefined,
    listenerCount: () => updateListeners.size + errorListeners.size,
    emitUpdate: (purchase) => updateListeners.forEach((listener) => listener(purchase)),
    emitError: (code) => errorListeners.forEach((listener) => listener({ code, message: code })),

    transaction: (changes) => ({
      id: '1001',
      transactionId: '1001',
      productId: SKU,
      purchaseState: 'purchased',
      purchaseToken: 'token',
      quantity: 1,
      isAutoRenewing: false,
      transactionDate: 1_800_000_000_000,
      ...(os === 'ios' ? { store: 'apple' } : { store: 'google', isAcknowledgedAndroid: false }),
      ...changes,
    }),

    /** The store has the purchase and tells nobody. */
    hold(changes) {
      const purchase = store.transaction(changes);
      store.purchases = [purchase];
      return purchase;
    },

    pay(changes) {
      const purchase = store.hold(changes);
      store.emitUpdate(purchase);
      store.request.resolve(os === 'ios' ? purchase : [purchase]);
    },

    refuse(code) {
      store.emitError(code);
      store.request.reject(storeError(code));
    },

    goOffline() {
      if (os === 'ios') iap.initConnection.mockResolvedValue(false);
      else iap.initConnection.mockRejectedValue(storeError('init-connection'));
    },

    goOnline: () => iap.initConnection.mockResolvedValue(true),
  };

  store.goOnline();
  iap.purchaseUpdatedListener.mockImplementation(listenIn(updateListeners));
  iap.purchaseErrorListener.mockImplementation(listenIn(errorListeners));
  iap.fetchProducts.mockResolvedValue([{ id: SKU, displayPrice: '10,99 €', platform: os }]);
  iap.getAvailablePurchases.mockImplementation(async () => store.purchases);
  iap.getAllTransactionsIOS.mockImplementation(async () => {
    if (os !== 'ios') throw new Error('Only available on iOS');
    return [...store.history, ...store.purchases];
  });
  iap.restorePurchases.mockResolvedValue(undefined);
  iap.requestPurchase.mockImplementation(
    () => new Promise((resolve, reject) => (store.request = { resolve, reject })),
  );
  iap.finishTransaction.mockImplementation(async () => {
    if (os === 'ios' || store.refusesAcknowledgement) return;
    store.purchases = store.purchases.map((each) => ({ ...each, isAcknowledgedAndroid: true }));
  });
  return store;
}
