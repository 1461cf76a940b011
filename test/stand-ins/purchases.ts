import type {
  Ownership,
  PREMIUM_PRODUCT_ID,
  PurchaseOutcome,
  PurchaseService,
} from '../../src/services/purchases';

export const STORE_SCENARIOS = [
  'success',
  'cancelled',
  'pending',
  'failed',
  'offline',
  'slow',
] as const;

export type StoreScenario = (typeof STORE_SCENARIOS)[number];

/** Held to the real id by its type, because importing the value would load the billing library. */
const productId: typeof PREMIUM_PRODUCT_ID = 'sorrel.premium';
const SLOW_PURCHASE_MS = 45_000;

const OUTCOMES: Record<StoreScenario, PurchaseOutcome> = {
  success: 'success',
  cancelled: 'cancelled',
  pending: 'pending',
  failed: 'failed',
  offline: 'failed',
  slow: 'success',
};

export interface FakePurchasesOptions {
  store?: StoreScenario;
  /** The account has bought Premium before, which only `restore()` reveals. */
  owned?: boolean;
  /** How long each answer takes. With 0, no timer is involved. */
  delayMs?: number;
}

export interface FakePurchases extends PurchaseService {
  /** Can be changed between calls, such as to come back online. */
  store: StoreScenario;
  buyCalls: number;
  /** A purchase completed outside `buy()`, such as an approved Ask to Buy. */
  grant(): Promise<void>;
  revoke(): Promise<void>;
}

export function createFakePurchases({
  store = 'success',
  owned = false,
  delayMs = 0,
}: FakePurchasesOptions = {}): FakePurchases {
  const ownedIds = new Set<string>(owned ? [productId] : []);
  const listeners = new Set<(change: Ownership) => Promise<void>>();
  let openPurchase: Promise<PurchaseOutcome> | undefined;

  async function wait(ms: number) {
    if (ms > 0) await new Promise((resolve) => setTimeout(resolve, ms));
  }

  async function reachStore() {
    await wait(delayMs);
    if (fake.store === 'offline') throw new Error('The store could not be reached');
  }

  async function setOwned(isOwned: boolean) {
    if (isOwned) ownedIds.add(productId);
    else ownedIds.delete(productId);
    const change = { productId, owned: isOwned, transactionId: 'stand-in-transaction' };
    // As with the real store, a failed write does not change what was paid for.
    await Promise.allSettled([...listeners].map((listener) => listener(change)));
  }

  async function purchase(scenario: StoreScenario) {
    await wait(scenario === 'slow' ? SLOW_PURCHASE_MS : delayMs);
    if (OUTCOMES[scenario] === 'success') await setOwned(true);
    openPurchase = undefined;
    return OUTCOMES[scenario];
  }

  const fake: FakePurchases = {
    store,
    buyCalls: 0,
    grant: () => setOwned(true),
    revoke: () => setOwned(false),

    async getProduct() {
      await reachStore();
      return { productId, price: '$9.99' };
    },

    buy() {
      fake.buyCalls += 1;
      openPurchase ??= purchase(fake.store);
      return openPurchase;
    },

    async restore() {
      await reachStore();
      if (ownedIds.has(productId)) await setOwned(true);
      return [...ownedIds];
    },

    onOwnershipChange(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
  return fake;
}
