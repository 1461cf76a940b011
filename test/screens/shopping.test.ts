import { fireEvent, screen } from '@testing-library/react-native';

import { check, SECOND } from '../support/fixtures';
import {
  buyer,
  confirm,
  control,
  launch,
  PREFERENCES,
  rowLabels,
  tap,
  wait,
} from '../support/phone';
import { slowWrites, storedIn } from '../support/stored';

test('twenty rapid ticks on slow storage survive a restart, and no row moves', async () => {
  const phone = await launch('/shopping');
  const order = rowLabels();
  slowWrites(phone.storage, (earlier) => (earlier === 0 ? 3 * SECOND : 300));
  for (const row of screen.getAllByRole('checkbox').slice(0, 20)) {
    fireEvent.press(row);
    expect(row).toBeChecked();
    await wait(40);
  }
  expect(rowLabels()).toEqual(order);
  expect(phone.haptics.tap).toHaveBeenCalledTimes(20);

  await wait(3 * SECOND);
  await phone.restart();
  await tap(/20 of \d+ checked/);
  expect(rowLabels({ checked: true })).toEqual(order.slice(0, 20));
});

test('Undo brings back a partial row that a wrong tap checked and hid', async () => {
  const preferences = { ...PREFERENCES, hideChecked: true };
  await launch('/shopping', {
    disk: buyer({ preferences, checks: [check('spinach', { qty: 60 })] }),
  });
  await tap('Baby spinach, 40 g more', 'checkbox');
  await wait(3 * SECOND);
  expect(rowLabels({ name: /spinach/ })).toEqual([]);
  await tap('Undo');
  expect(control('Baby spinach, 40 g more', 'checkbox')).toBePartiallyChecked();
});

test('Clear checks takes the named days and checked own items, and can be undone', async () => {
  const checks = [check('spinach'), check('mushrooms', { day: 5 })];
  const ownItems = [true, false].map((checked, n) => ({ id: `${n}`, text: `Item ${n}`, checked }));
  const { storage } = await launch('/shopping', { disk: buyer({ checks, ownItems }) });
  await tap('Clear checks');
  await confirm('Clear checks for Day 1?', 'Clear checks');
  expect(storedIn(storage, 'checks')).toEqual([checks[1]]);
  expect(rowLabels({ name: /^Item/ })).toEqual(['Item 1']);

  await tap('Undo');
  expect(rowLabels({ checked: true })).toEqual(['Baby spinach, 100 g', 'Item 0']);
});
