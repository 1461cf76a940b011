import {
  fetchProducts,
  finishTransaction,
  getAllTransactionsIOS,
  getAvailablePurchases,
  initConnection,
  type Purchase,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
} from 'expo-iap';
import { Platform } from 'react-native';

/** Costs nothing while connected and mends a dropped connection, so every call starts with it. */
async function connect() {
  // A failure rejects on Android, but resolves false on iOS.
  if (!(await initConnection())) throw new Error('The store could not be reached');
}

function isRevoked(purchase: Purchase) {
  return 'revocationDateIOS' in purchase && Boolean(purchase.revocationDateIOS);
}

function isAcknowledged(purchase: Purchase) {
  return 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid === true;
}

/** A refunded App Store transaction still says "purchased". */
export function isPaid(purchase: Purchase) {
  return purchase.purchaseState === 'purchased' && !isRevoked(purchase);
}

export async function fetchPrice(productId: string) {
  await connect();
  const products = await fetchProducts({ skus: [productId], type: 'in-app' });
  // The App Store leaves an unknown product out; Google Play can list it with an empty price.
  const price = products?.find(({ id }) => id === productId)?.displayPrice;
  if (!price) throw new Error(`The store has no price for ${productId}`);
  return price;
}

/** Opens the store's payment sheet. No purchase in the reply says nothing about the outcome. */
export async function requestPayment(productId: string) {
  await connect();
  const reply = await requestPurchase({
    type: 'in-app',
    request: { apple: { sku: productId }, google: { skus: [productId] } },
  });
  return [reply ?? []].flat().find((purchase) => purchase.productId === productId);
}

export function watchPurchases(productId: string, listener: (purchase: Purchase) => void) {
  return purchaseUpdatedListener((purchase) => {
    if (purchase.productId === productId) listener(purchase);
  });
}

/** The paid purchase, or else one awaiting payment. Never prompts. */
export async function findPurchase(productId: string): Promise<Purchase | undefined> {
  await connect();
  const purchases = (await getAvailablePurchases()).filter((each) => each.productId === productId);
  return purchases.find(isPaid) ?? purchases.find((each) => each.purchaseState === 'pending');
}

/** Google Play reports refunds only to a server, so only the App Store can have one. */
export async function findRevocation(productId: string): Promise<Purchase | undefined> {
  if (Platform.OS !== 'ios') return undefined;
  await connect();
  const history = (await getAllTransactionsIOS()).filter((each) => each.productId === productId);
  return history.every(isRevoked) ? history[0] : undefined;
}

/** Can ask for the Apple Account's password, so it is only for a tap on Restore. */
export async function syncAccount() {
  await connect();
  await restorePurchases();
}

/** Tells the store that the purchase was delivered. Rejects unless the store accepted that. */
export async function confirmDelivery(purchase: Purchase) {
  if (isAcknowledged(purchase)) return;
  await connect();
  await finishTransaction({ purchase, isConsumable: false });
  if (Platform.OS !== 'android') return;

  // The call resolves even when Google Play refused, so only a second look tells.
  const latest = await findPurchase(purchase.productId);
  if (!latest || !isAcknowledged(latest)) throw new Error('The purchase is not acknowledged');
}
