import { ErrorCode, type Purchase, purchaseErrorListener } from 'expo-iap';
import { Platform } from 'react-native';

import type { PurchaseOutcome } from '../purchases';
import type { Ledger, Standing } from './ledger';
import { requestPayment, watchPurchases } from './storefront';

/**
 * A request cannot be cancelled, only given up on so that Buy works again. That is safe: the
 * ledger still hears a later success, and neither store sells a non-consumable twice.
 */
const GIVE_UP_MS = 120_000;
/** Google Play can reply with nothing just before the event that says why. */
const REASON_WAIT_MS = 1_000;
const LAST_LOOK_MS = 5_000;

const OUTCOMES: Record<Standing, PurchaseOutcome> = {
  owned: 'success',
  pending: 'pending',
  none: 'failed',
};

export interface Checkout {
  outcome: Promise<PurchaseOutcome>;
  /** Ends the checkout if the store already has the purchase and its answer went missing. */
  recheck(): void;
}

/** One request to pay. The store answers by reply, by event or both, and the first answer counts. */
export function openCheckout(productId: string, ledger: Ledger): Checkout {
  let settle: (outcome: PurchaseOutcome) => void;
  const outcome = new Promise<PurchaseOutcome>((resolve) => {
    settle = resolve;
  });

  function untilSettled(subscription: { remove(): void }) {
    void outcome.then(() => subscription.remove());
  }

  function after(delayMs: number, action: () => void) {
    const timer = setTimeout(action, delayMs);
    untilSettled({ remove: () => clearTimeout(timer) });
  }

  function settleIfBought(standing: Standing) {
    if (standing !== 'none') settle(OUTCOMES[standing]);
  }

  function onPurchase(purchase: Purchase) {
    void ledger.record(purchase).then(settleIfBought);
  }

  /** "Already owned", a dropped connection and silence can each hide a paid purchase. */
  function failUnlessBought() {
    const fail = () => settle('failed');
    ledger.refresh().then((standing) => settle(OUTCOMES[standing]), fail);
    after(LAST_LOOK_MS, fail);
  }

  function onError({ code }: { code?: ErrorCode }) {
    if (code === ErrorCode.UserCancelled) settle('cancelled');
    else if (code === ErrorCode.DeferredPayment || code === ErrorCode.Pending) settle('pending');
    else failUnlessBought();
  }

  async function request() {
    untilSettled(watchPurchases(productId, onPurchase));
    // On iOS the reply carries the error, and this event also carries those of unrelated calls.
    if (Platform.OS === 'android') untilSettled(purchaseErrorListener(onError));

    const purchase = await requestPayment(productId);
    if (purchase) settle(OUTCOMES[await ledger.record(purchase)]);
    else after(REASON_WAIT_MS, failUnlessBought);
  }

  request().catch(onError);
  after(GIVE_UP_MS, failUnlessBought);

  return {
    outcome,
    recheck() {
      ledger.refresh().then(settleIfBought, () => {
        // The request is still open, and its own answer or the time limit will end it.
      });
    },
  };
}
