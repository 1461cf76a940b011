import { fireEvent, screen } from '@testing-library/react-native';

import { swapped } from '../content/cookbook';
import { SECOND } from '../support/fixtures';
import { buyer, confirm, control, heading, launch, rendered, tap, wait } from '../support/phone';
import { storedIn } from '../support/stored';

test('a free user’s Library lists open recipes first, and locked ones by title and time', async () => {
  await launch('/library');
  fireEvent.changeText(screen.getByRole('searchbox'), 'spinach');
  const [first, second] = screen.getAllByRole('button', { name: /\d+ min/ });
  expect(first).toHaveAccessibleName(/^Red lentil dal/);
  expect(second).toHaveAccessibleName(/^Spinach and potato frittata, \d+ min, locked$/);
  expect(screen.queryByRole('button', { name: /Save Spinach/ })).toBeNull();

  await tap(/frittata/);
  expect(control('Unlock')).toBeOnTheScreen();
  expect(rendered(/\beggs?\b/i)).toEqual([]);
});

test('a swap reaches the other recipes only when asked to, and the original stays on offer', async () => {
  const soyChoices = swapped
    .flatMap(({ choices }) => choices)
    .filter(
      ({ ingredientId, replacementId }) => ingredientId === 'milk' && replacementId === 'soy-milk',
    );
  const { storage } = await launch('/recipe/blueberry-oat-pancakes', { disk: buyer() });
  await tap(/^Swap milk/);
  await tap(/^240 ml soy milk.*contains soy/, 'radio');
  expect(storedIn(storage, 'swaps')).toEqual(soyChoices.slice(0, 1));

  await tap(`Also swap in ${soyChoices.length - 1} other recipes`, 'checkbox');
  expect(storedIn(storage, 'swaps')).toEqual(soyChoices);

  await tap(/^240 ml milk, Original/, 'radio');
  expect(storedIn(storage, 'swaps')).toEqual(soyChoices.slice(1));
});

test('a meal cooked ahead counts for its own day', async () => {
  await launch('/recipe/huevos-rancheros/cook', { disk: buyer() });
  while (screen.queryByRole('button', { name: 'Next' })) await tap('Next');
  await wait(SECOND);
  await tap('Mark meal cooked');
  expect(control('Breakfast cooked', 'checkbox')).not.toBeChecked();
  await tap('Overview');
  expect(control(/^Day 5, .*1 of 3 meals cooked/)).toBeOnTheScreen();
});

test('starting over stops the timers and goes back to the first step', async () => {
  const { notifications } = await launch('/recipe/red-lentil-dal');
  await tap('Cook');
  await tap('Next');
  await tap('Start timer');
  await tap('Leave Cook Mode');
  await tap('Start over');
  await confirm('Start this dish over?', 'Start over');
  expect(notifications.scheduled.size).toBe(0);
  await tap('Cook');
  expect(heading('Step 1 of 7')).toBeOnTheScreen();
});
