import { useEffect, useRef, useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useStore } from '../../context/StoreContext';
import { recordOwnership } from '../../hooks/useEntitlement';
import { useSelected } from '../../hooks/useRecords';
import { PREMIUM_PRODUCT_ID, type PurchaseOutcome } from '../../services/purchases';

export type PurchaseStatus =
  | PurchaseOutcome
  | 'buying'
  | 'restoring'
  | 'timedOut'
  | 'restored'
  | 'nothingToRestore'
  | 'unreachable'
  | 'noPrice'
  | 'alreadyUnlocked';

const TIMEOUT_MS = 30_000;

/** The store's price: undefined while it is being fetched, and null if it could not be. */
function usePrice(wanted: boolean) {
  const { purchases } = useServices();
  const [price, setPrice] = useState<string | null>();
  const fetching = wanted && price === undefined;

  useEffect(() => {
    if (!fetching) return undefined;
    const giveUp = () => setPrice((known) => known ?? null);
    const timeout = setTimeout(giveUp, TIMEOUT_MS);
    purchases.getProduct().then((product) => setPrice(product.price), giveUp);
    return () => clearTimeout(timeout);
  }, [fetching, purchases]);

  return { price, retryPrice: () => setPrice(undefined) };
}

export function usePurchase() {
  const { purchases } = useServices();
  const store = useStore();
  const premium = useSelected('entitlement', (entitlement) => entitlement.premium);
  const { price, retryPrice } = usePrice(!premium);
  const [outcome, setOutcome] = useState<PurchaseStatus>();
  /** What to say once Premium is there, however late that is. */
  const [onceUnlocked, setOnceUnlocked] = useState<PurchaseStatus>(
    premium ? 'alreadyUnlocked' : 'success',
  );
  // A ref, because a second tap can arrive before the first has been drawn.
  const latest = useRef({ busy: false });

  async function attempt(busy: 'buying' | 'restoring', ask: () => Promise<PurchaseStatus>) {
    if (latest.current.busy) return;
    const thisAttempt = { busy: true };
    latest.current = thisAttempt;
    const end = (status: PurchaseStatus) => {
      thisAttempt.busy = false;
      if (latest.current === thisAttempt) setOutcome(status);
    };
    const unlocked = busy === 'buying' ? 'success' : 'restored';
    setOutcome(busy);
    setOnceUnlocked(unlocked);
    // The timeout ends only the waiting. The store's answer still counts when it comes.
    const timeout = setTimeout(() => end('timedOut'), TIMEOUT_MS);
    const status = await ask();
    clearTimeout(timeout);
    if (status === unlocked) recordOwnership(store, { productId: PREMIUM_PRODUCT_ID, owned: true });
    end(status);
  }

  const askForOwned = () =>
    purchases.restore().then(
      (owned): PurchaseStatus =>
        owned.includes(PREMIUM_PRODUCT_ID) ? 'restored' : 'nothingToRestore',
      (): PurchaseStatus => 'unreachable',
    );
  const priceStatus: PurchaseStatus | undefined = price === null ? 'noPrice' : undefined;

  return {
    premium,
    price,
    status: premium ? onceUnlocked : (outcome ?? priceStatus),
    buy: () => attempt('buying', () => purchases.buy()),
    restore: () => attempt('restoring', askForOwned),
    retryPrice() {
      setOutcome(undefined);
      retryPrice();
    },
  };
}
