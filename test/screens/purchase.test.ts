import { act, fireEvent, screen } from '@testing-library/react-native';

import version1 from '../fixtures/stored-v1.json';
import { createFakePurchases } from '../stand-ins/purchases';
import { SECOND } from '../support/fixtures';
import { control, createPhone, heading, launch, rendered, tap, wait } from '../support/phone';
import { breakStorage, diskFrom, keyOf, slowWrites, storedIn } from '../support/stored';

const BUY = 'Buy for $9.99';

test('a double tap buys once, and Continue returns to what was locked', async () => {
  const purchases = createFakePurchases({ delayMs: SECOND });
  await launch('/recipe/minestrone', { purchases });
  expect(rendered(/zucchini/i)).toEqual([]);
  await tap('Unlock');
  await wait(SECOND);

  const button = control(BUY);
  // One `act`, so that the second tap lands before the first has been drawn.
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await wait(SECOND);
  expect(purchases.buyCalls).toBe(1);

  await tap('Continue');
  expect(heading('Minestrone')).toBeOnTheScreen();
  expect(rendered(/zucchini/i)).not.toEqual([]);
});

test('a success after the timeout unlocks on whichever screen is open', async () => {
  const phone = await launch('/day/5', { purchases: createFakePurchases({ store: 'slow' }) });
  await tap('Unlock');
  await tap(BUY);
  await wait(29 * SECOND);
  expect(control(BUY)).toBeDisabled();
  await wait(SECOND);
  expect(screen.getByText('The store is taking too long.')).toBeOnTheScreen();
  expect(control(BUY)).toBeEnabled();

  await tap('Close');
  expect(control('Unlock')).toBeOnTheScreen();
  await wait(15 * SECOND);
  expect(control(/Huevos rancheros/)).toBeOnTheScreen();

  phone.purchases.store = 'offline';
  await phone.restart('/day/5');
  expect(control(/Huevos rancheros/)).toBeOnTheScreen();
});

describe('the store may finish a transaction', () => {
  /** Hands the app a purchase as the store would, and follows the app's answer. */
  async function deliverPurchase(prepareStorage) {
    const phone = createPhone();
    const subscribe = jest.spyOn(phone.purchases, 'onOwnershipChange');
    await phone.launch('/day/5');
    prepareStorage(phone.storage);
    const [listener] = subscribe.mock.lastCall;
    const [finished, refused] = [jest.fn(() => storedIn(phone.storage, 'entitlement')), jest.fn()];
    act(() => {
      listener({ productId: 'sorrel.premium', owned: true, transactionId: 'T1' }).then(
        finished,
        refused,
      );
    });
    await wait();
    return { finished, refused };
  }

  test('only once the entitlement is on disk', async () => {
    const { finished } = await deliverPurchase((storage) => slowWrites(storage, () => SECOND));
    expect(finished).not.toHaveBeenCalled();
    await wait(SECOND);
    expect(finished).toHaveReturnedWith({
      premium: true,
      productId: 'sorrel.premium',
      transactionId: 'T1',
      verifiedAt: expect.any(String),
    });
  });

  test('never when that write fails, though the app unlocks', async () => {
    const { refused } = await deliverPurchase((storage) => breakStorage(storage, 'write'));
    expect(refused).toHaveBeenCalled();
    expect(control(/Huevos rancheros/)).toBeOnTheScreen();
  });
});

test('a revocation locks and deletes nothing, so buying again brings it all back', async () => {
  jest.setSystemTime(version1[keyOf('cooking')].data[0].touchedAt);
  const phone = createPhone({ disk: diskFrom(version1) });
  const { notifications, purchases, storage } = phone;
  const userData = (disk) => [...disk].filter(([key]) => key !== keyOf('entitlement'));
  notifications.setPermission('granted');
  await phone.launch('/day/2');
  const alerts = new Map(notifications.scheduled);

  await act(purchases.revoke);
  await wait();
  expect(control('Unlock')).toBeOnTheScreen();
  expect([...notifications.scheduled.values()]).toMatchObject([{ title: 'Dal timer finished' }]);
  expect(userData(storage.disk)).toEqual(userData(diskFrom(version1)));

  await act(purchases.grant);
  await wait();
  expect(control('Breakfast cooked', 'checkbox')).toBeChecked();
  expect(notifications.scheduled).toEqual(alerts);
});
