import { type Checkout, openCheckout } from './billing/checkout';
import { createLedger } from './billing/ledger';
import { fetchPrice, syncAccount } from './billing/storefront';

export const PREMIUM_PRODUCT_ID = 'sorrel.premium';

export interface Product {
  productId: string;
  price: string;
}

export type PurchaseOutcome = 'success' | 'cancelled' | 'pending' | 'failed';

export interface Ownership {
  productId: string;
  /** False only for the store's explicit revocation, never for an error or an empty answer. */
  owned: boolean;
  transactionId?: string;
}

export interface PurchaseService {
  /** Rejects when the store has no price for it or cannot be reached. */
  getProduct(): Promise<Product>;
  /** Never rejects. A call made while a purchase is open shares that purchase's outcome. */
  buy(): Promise<PurchaseOutcome>;
  /** The owned product ids. Rejects when the store could not be reached. */
  restore(): Promise<string[]>;
  /**
   * Hears every grant, repeats included, and starts asking the store silently, now and on each
   * return to the app. The listener resolves once the change is on disk; until then the
   * transaction stays unfinished.
   */
  onOwnershipChange(listener: (change: Ownership) => Promise<void>): () => void;
}

export function createStorePurchases(): PurchaseService {
  const productId = PREMIUM_PRODUCT_ID;
  const ledger = createLedger(productId);
  let checkout: Checkout | undefined;

  return {
    async getProduct() {
      return { productId, price: await fetchPrice(productId) };
    },

    async buy() {
      if (checkout) {
        checkout.recheck();
        return checkout.outcome;
      }
      checkout = openCheckout(productId, ledger);
      const outcome = await checkout.outcome;
      checkout = undefined;
      return outcome;
    },

    async restore() {
      try {
        await syncAccount();
      } catch (error) {
        // The phone may know of the purchase anyway. If not, "nothing to restore" would be a guess.
        if ((await ledger.refresh()) === 'owned') return [productId];
        throw error;
      }
      return (await ledger.refresh()) === 'owned' ? [productId] : [];
    },

    onOwnershipChange: ledger.subscribe,
  };
}
