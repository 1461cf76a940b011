import type { Purchase } from 'expo-iap';
import { AppState } from 'react-native';

import type { Ownership } from '../purchases';
import {
  confirmDelivery,
  findPurchase,
  findRevocation,
  isPaid,
  watchPurchases,
} from './storefront';

/** Google Play refunds after three days without confirmation, and the app may not reopen by then. */
const CONFIRM_RETRY_PAUSES_MS = [2_000, 10_000, 60_000];

type Listener = (change: Ownership) => Promise<void>;

export type Standing = 'owned' | 'pending' | 'none';

/** Carries what the store says about one product to the app, and confirms it once stored. */
export interface Ledger {
  /** Never rejects. */
  record(purchase: Purchase): Promise<Standing>;
  /** Asks the store without prompting. Rejects when it cannot be reached. */
  refresh(): Promise<Standing>;
  subscribe(listener: Listener): () => void;
}

export function createLedger(productId: string): Ledger {
  const listeners = new Set<Listener>();
  const confirming = new Set<string>();
  let grantCount = 0;

  /** Resolves to whether the change is on disk. Showing a failed write is the listener's job. */
  async function announce(purchase: Purchase, owned: boolean) {
    const change = { productId, owned, transactionId: purchase.transactionId ?? undefined };
    const writes = await Promise.allSettled([...listeners].map(async (each) => each(change)));
    return writes.length > 0 && writes.every(({ status }) => status === 'fulfilled');
  }

  async function confirm(purchase: Purchase, [pause, ...later] = CONFIRM_RETRY_PAUSES_MS) {
    try {
      await confirmDelivery(purchase);
    } catch {
      // Once the pauses run out, the next refresh starts over.
      if (pause === undefined) return;
      await new Promise((resolve) => setTimeout(resolve, pause));
      await confirm(purchase, later);
    }
  }

  async function record(purchase: Purchase): Promise<Standing> {
    if (!isPaid(purchase)) return purchase.purchaseState === 'pending' ? 'pending' : 'none';
    grantCount += 1;
    // One purchase can arrive as a reply, as an event and in a query, all at once.
    if ((await announce(purchase, true)) && !confirming.has(purchase.id)) {
      confirming.add(purchase.id);
      void confirm(purchase).then(() => confirming.delete(purchase.id));
    }
    return 'owned';
  }

  async function refresh(): Promise<Standing> {
    const grantsBefore = grantCount;
    const purchase = await findPurchase(productId);
    if (purchase) return record(purchase);

    const revoked = await findRevocation(productId);
    // An old refund must not undo a purchase made while the store was answering.
    if (revoked && grantCount === grantsBefore) await announce(revoked, false);
    return 'none';
  }

  function refreshSilently() {
    refresh().catch(() => {
      // Being offline is ordinary: the stored entitlement holds, and the next return asks again.
    });
  }

  function subscribe(listener: Listener) {
    listeners.add(listener);
    const updates = watchPurchases(productId, (purchase) => {
      if (isPaid(purchase)) void record(purchase);
      else refreshSilently();
    });
    const returns = AppState.addEventListener('change', (state) => {
      if (state === 'active') refreshSilently();
    });
    refreshSilently();

    return () => {
      listeners.delete(listener);
      updates.remove();
      returns.remove();
    };
  }

  return { record, refresh, subscribe };
}
