import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext';
import { useStore } from '../context/StoreContext';
import { type Ownership, PREMIUM_PRODUCT_ID } from '../services/purchases';
import type { Store } from '../store/store';

export function recordOwnership(store: Store, { productId, owned, transactionId }: Ownership) {
  if (productId !== PREMIUM_PRODUCT_ID) return;
  const verifiedAt = new Date().toISOString();
  store.entitlement.update((current) => ({
    premium: owned,
    productId,
    transactionId: transactionId ?? current.transactionId,
    verifiedAt,
  }));
}

/** Follows the app store for as long as the app runs, whichever screen is open. */
export function useEntitlementSync() {
  const { purchases } = useServices();
  const store = useStore();
  useEffect(
    () =>
      purchases.onOwnershipChange(async (ownership) => {
        recordOwnership(store, ownership);
        // Rejecting leaves the transaction unfinished, so the app store delivers it again.
        if (!(await store.entitlement.flush())) throw new Error('The purchase is not saved yet');
      }),
    [purchases, store],
  );
}
