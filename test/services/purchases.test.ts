import * as iap from 'expo-iap';
import { AppState, Platform } from 'react-native';

import { createStorePurchases } from '../../src/services/purchases';
import { scriptStore, SKU, storeError } from './purchasesLibrary';

jest.mock('expo-iap', () => ({
  ErrorCode: jest.requireActual('expo-iap').ErrorCode,
  fetchProducts: jest.fn(),
  finishTransaction: jest.fn(),
  getAllTransactionsIOS: jest.fn(),
  getAvailablePurchases: jest.fn(),
  initConnection: jest.fn(),
  purchaseErrorListener: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  requestPurchase: jest.fn(),
  restorePurchases: jest.fn(),
}));

const GRANT = { productId: SKU, owned: true, transactionId: '1001' };
const REVOCATION = { ...GRANT, owned: false };
const REFUNDED = { revocationDateIOS: 1_800_000_100_000 };

let store, service, save, appStateListeners;

const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

function startOn(os) {
  jest.resetAllMocks();
  jest.useFakeTimers();
  jest.replaceProperty(Platform, 'OS', os);
  appStateListeners = new Set();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  store = scriptStore(os);
  service = createStorePurchases();
  save = jest.fn().mockResolvedValue(undefined);
}

async function launch() {
  const unsubscribe = service.onOwnershipChange(save);
  await pass();
  return unsubscribe;
}

async function moveApp(state) {
  appStateListeners.forEach((listener) => listener(state));
  await pass();
}

/** Taps Buy. `outcome` stays undefined while the purchase is open. */
async function tapBuy() {
  const tap = {};
  service.buy().then((outcome) => (tap.outcome = outcome));
  await pass();
  return tap;
}

async function buyAnd(answer) {
  const tap = await tapBuy();
  await answer();
  await pass();
  return tap.outcome;
}

afterEach(() => jest.clearAllTimers());

describe.each(['ios', 'android'])('on %s', (os) => {
  beforeEach(() => startOn(os));

  test('creating the service calls nothing in the library', () => {
    const calls = Object.values(iap)
      .filter(jest.isMockFunction)
      .flatMap(({ mock }) => mock.calls);
    expect(calls).toEqual([]);
  });

  describe('the price', () => {
    test("is the store's own text", async () => {
      expect(await service.getProduct()).toEqual({ productId: SKU, price: '10,99 €' });
      expect(iap.fetchProducts).toHaveBeenCalledWith({ skus: [SKU], type: 'in-app' });
    });

    test('is refused for a product that the store does not know', async () => {
      iap.fetchProducts.mockResolvedValue(os === 'ios' ? [] : [{ id: SKU, displayPrice: '' }]);
      await expect(service.getProduct()).rejects.toThrow('no price');
    });

    test('is refused when the connection is lost, and comes back with it', async () => {
      await service.getProduct();
      store.goOffline();
      await expect(service.getProduct()).rejects.toThrow();
      store.goOnline();
      expect(await service.getProduct()).toHaveProperty('price', '10,99 €');
    });
  });

  describe('buying', () => {
    beforeEach(async () => void (await launch()));

    test('stores the entitlement, and only then finishes the transaction, once', async () => {
      let written;
      save.mockReturnValue(new Promise((resolve) => (written = resolve)));
      const tap = await tapBuy();
      expect(iap.requestPurchase).toHaveBeenCalledWith({
        type: 'in-app',
        request: { apple: { sku: SKU }, google: { skus: [SKU] } },
      });

      store.pay();
      await pass();
      expect(save).toHaveBeenCalledWith(GRANT);
      expect(iap.finishTransaction).not.toHaveBeenCalled();
      expect(tap.outcome).toBeUndefined();

      written();
      await pass();
      expect(tap.outcome).toBe('success');
      expect(iap.finishTransaction.mock.calls).toEqual([
        [{ purchase: store.transaction(), isConsumable: false }],
      ]);
    });

    test('succeeds after a failed write, and finishes only when a later write works', async () => {
      save.mockRejectedValue(new Error('Disk full'));
      expect(await buyAnd(store.pay)).toBe('success');
      expect(iap.finishTransaction).not.toHaveBeenCalled();

      save.mockResolvedValue(undefined);
      await moveApp('active');
      expect(iap.finishTransaction).toHaveBeenCalledTimes(1);
    });

    test('does not wait for the transaction to be finished', async () => {
      iap.finishTransaction.mockReturnValue(new Promise(() => {}));
      expect(await buyAnd(store.pay)).toBe('success');
    });

    test('finishes again after finishing threw', async () => {
      iap.finishTransaction.mockRejectedValueOnce(storeError('service-error'));
      expect(await buyAnd(store.pay)).toBe('success');
      await pass(600_000);
      expect(iap.finishTransaction).toHaveBeenCalledTimes(2);
    });

    test.each([
      ['user-cancelled', 'cancelled'],
      ['deferred-payment', 'pending'],
      ['pending', 'pending'],
      ['network-error', 'failed'],
      ['query-product', 'failed'],
      ['already-owned', 'failed'],
    ])('reads %s with no purchase as %s, and grants nothing', async (code, outcome) => {
      expect(await buyAnd(() => store.refuse(code))).toBe(outcome);
      expect(save).not.toHaveBeenCalled();
    });

    test.each(['already-owned', 'service-disconnected'])(
      'succeeds on %s when the store has the purchase',
      async (code) => {
        store.hold();
        expect(await buyAnd(() => store.refuse(code))).toBe('success');
        expect(save).toHaveBeenCalledWith(GRANT);
      },
    );

    test('fails without a connection, and works on the next try', async () => {
      store.goOffline();
      expect(await service.buy()).toBe('failed');
      expect(iap.requestPurchase).not.toHaveBeenCalled();
      store.goOnline();
      expect(await buyAnd(store.pay)).toBe('success');
    });

    test('fails rather than rejects when the library throws', async () => {
      iap.purchaseUpdatedListener.mockImplementation(() => {
        throw new Error("Cannot find native module 'ExpoIap'");
      });
      expect(await service.buy()).toBe('failed');
    });

    test("ignores another product's purchase", async () => {
      const other = store.transaction({ productId: 'other' });
      expect(await buyAnd(() => store.emitUpdate(other))).toBeUndefined();
      expect(save).not.toHaveBeenCalled();
    });

    test('buys once for a second call at 30 s, and both succeed at 45 s', async () => {
      const first = await tapBuy();
      await pass(30_000);
      const second = await tapBuy();
      await pass(15_000);
      store.pay();
      await pass();
      expect([first.outcome, second.outcome]).toEqual(['success', 'success']);
      expect(iap.requestPurchase).toHaveBeenCalledTimes(1);
    });

    test('a second call finds a purchase whose answer was lost', async () => {
      await tapBuy();
      store.hold();
      expect((await tapBuy()).outcome).toBe('success');
      expect(iap.requestPurchase).toHaveBeenCalledTimes(1);
    });

    test('gives up on a store that answers nothing at all, so that Buy works again', async () => {
      iap.getAvailablePurchases.mockReturnValueOnce(new Promise(() => {}));
      expect(await buyAnd(() => pass(125_000))).toBe('failed');
      expect(await buyAnd(store.pay)).toBe('success');
      expect(iap.requestPurchase).toHaveBeenCalledTimes(2);
    });

    test('grants a reply that comes after it gave up', async () => {
      expect(await buyAnd(() => pass(600_000))).toBe('failed');
      store.request.resolve(os === 'ios' ? store.hold() : [store.hold()]);
      await pass();
      expect(save).toHaveBeenCalledWith(GRANT);
    });

    test('leaves no listener or timer behind', async () => {
      const listeners = store.listenerCount();
      await buyAnd(() => store.refuse('network-error'));
      expect(store.listenerCount()).toBe(listeners);
      expect(jest.getTimerCount()).toBe(0);
    });
  });

  describe('restoring', () => {
    beforeEach(async () => void (await launch()));

    test('grants what the sync brings', async () => {
      iap.restorePurchases.mockImplementation(async () => void store.hold());
      expect(await service.restore()).toEqual([SKU]);
      expect(save).toHaveBeenCalledWith(GRANT);
    });

    test('finds nothing, and takes nothing away', async () => {
      store.hold({ productId: 'other' });
      expect(await service.restore()).toEqual([]);
      expect(save).not.toHaveBeenCalled();
    });

    test('rejects without a connection', async () => {
      store.goOffline();
      await expect(service.restore()).rejects.toThrow();
    });

    test('rejects after a failed sync, unless the phone knows of the purchase', async () => {
      iap.restorePurchases.mockRejectedValue(storeError('sync-error'));
      await expect(service.restore()).rejects.toThrow('sync-error');
      store.hold();
      expect(await service.restore()).toEqual([SKU]);
    });
  });

  describe('the silent query', () => {
    test('grants and finishes a purchase completed while closed, without prompting', async () => {
      store.hold();
      await launch();
      expect(save.mock.calls).toEqual([[GRANT]]);
      expect(iap.finishTransaction).toHaveBeenCalledTimes(1);
      expect(iap.restorePurchases).not.toHaveBeenCalled();
    });

    test('changes nothing offline, and runs again on return to the app', async () => {
      store.hold();
      store.goOffline();
      await launch();
      store.goOnline();
      await moveApp('background');
      expect(save).not.toHaveBeenCalled();
      await moveApp('active');
      expect(save).toHaveBeenCalledWith(GRANT);
    });

    test('stops on unsubscribing, after which no transaction is finished', async () => {
      const unsubscribe = await launch();
      unsubscribe();
      expect([store.listenerCount(), appStateListeners.size]).toEqual([0, 0]);
      expect(await buyAnd(store.pay)).toBe('success');
      expect(save).not.toHaveBeenCalled();
      expect(iap.finishTransaction).not.toHaveBeenCalled();
    });
  });
});

describe('on the App Store', () => {
  beforeEach(async () => {
    startOn('ios');
    await launch();
  });

  test('the reply is enough when the event is suppressed as a repeat', async () => {
    expect(await buyAnd(() => store.request.resolve(store.hold()))).toBe('success');
    expect(save).toHaveBeenCalledWith(GRANT);
  });

  test("another call's error event does not end a purchase", async () => {
    expect(await buyAnd(() => store.emitError('query-product'))).toBeUndefined();
  });

  test('Ask to Buy unlocks when it is approved', async () => {
    expect(await buyAnd(() => store.refuse('deferred-payment'))).toBe('pending');
    store.emitUpdate(store.hold());
    await pass();
    expect(save.mock.calls).toEqual([[GRANT]]);
  });

  test('a refund in the history revokes', async () => {
    store.history = [store.transaction(REFUNDED)];
    await moveApp('active');
    expect(save.mock.calls).toEqual([[REVOCATION]]);
  });

  test('a refund that arrives as a "purchased" event revokes', async () => {
    store.history = [store.transaction(REFUNDED)];
    store.emitUpdate(store.history[0]);
    await pass();
    expect(save.mock.calls).toEqual([[REVOCATION]]);
  });

  test.each([
    ['of another product', [{ ...REFUNDED, productId: 'other' }]],
    ['followed by a new purchase', [REFUNDED, { id: '1002' }]],
  ])('a refund %s revokes nothing', async (_, history) => {
    store.history = history.map(store.transaction);
    await moveApp('active');
    expect(save).not.toHaveBeenCalled();
  });

  test('a slow answer about an old refund does not undo a new purchase', async () => {
    let answer;
    iap.getAllTransactionsIOS.mockReturnValue(new Promise((resolve) => (answer = resolve)));
    await moveApp('active');
    await buyAnd(() => store.pay({ id: '1002', transactionId: '1002' }));
    answer([store.transaction(REFUNDED)]);
    await pass();
    expect(save).toHaveBeenLastCalledWith({ ...GRANT, transactionId: '1002' });
  });
});

describe('on Google Play', () => {
  beforeEach(async () => {
    startOn('android');
    await launch();
  });

  test('the event is enough when the reply hangs', async () => {
    expect(await buyAnd(() => store.emitUpdate(store.hold()))).toBe('success');
  });

  test('an empty reply waits for the event that says why', async () => {
    const outcome = await buyAnd(async () => {
      store.request.resolve([]);
      await pass(200);
      store.emitError('user-cancelled');
    });
    expect(outcome).toBe('cancelled');
  });

  test('an empty reply with no event fails', async () => {
    const outcome = await buyAnd(async () => {
      store.request.resolve([]);
      await pass(1_000);
    });
    expect(outcome).toBe('failed');
  });

  test('a pending payment is neither granted, restored nor finished until it clears', async () => {
    expect(await buyAnd(() => store.pay({ purchaseState: 'pending' }))).toBe('pending');
    expect(await buyAnd(() => store.refuse('already-owned'))).toBe('pending');
    expect(await service.restore()).toEqual([]);
    expect(save).not.toHaveBeenCalled();
    expect(iap.finishTransaction).not.toHaveBeenCalled();

    store.emitUpdate(store.hold());
    await pass();
    expect(save.mock.calls).toEqual([[GRANT]]);
    expect(store.purchases[0].isAcknowledgedAndroid).toBe(true);
  });

  test('an acknowledged purchase is granted and not acknowledged again', async () => {
    store.hold({ isAcknowledgedAndroid: true });
    await moveApp('active');
    expect(save).toHaveBeenCalledWith(GRANT);
    expect(iap.finishTransaction).not.toHaveBeenCalled();
  });

  test('a refused acknowledgement is tried again a few times, then on the next return', async () => {
    store.refusesAcknowledgement = true;
    expect(await buyAnd(store.pay)).toBe('success');
    await pass(3_600_000);
    expect(iap.finishTransaction).toHaveBeenCalledTimes(4);

    store.refusesAcknowledgement = false;
    await moveApp('active');
    expect(store.purchases[0].isAcknowledgedAndroid).toBe(true);
  });

  test('a purchase that vanishes from the list is not revoked', async () => {
    await buyAnd(store.pay);
    store.purchases = [];
    await moveApp('active');
    expect(save).toHaveBeenLastCalledWith(GRANT);
  });
});
