import { screen } from '@testing-library/react-native';

import { cookbook } from '../content/cookbook';
import { control, heading, launch, tap } from '../support/phone';

test.each([
  ['us', 'US', 'metric'],
  ['metric', 'Metric', 'us'],
])('units start as the device’s %s, and then stay', async (units, label, otherUnits) => {
  const phone = await launch(undefined, { disk: [], units });
  await tap('I understand');
  await tap('Settings');
  expect(control(label, 'radio')).toBeChecked();

  phone.units = otherUnits;
  await phone.restart('/settings');
  expect(control(label, 'radio')).toBeChecked();
});

test('a remount of the root keeps the open screen and the way back from it', async () => {
  const phone = await launch('/today');
  await tap('Settings');
  await tap('Safety notice');
  await phone.remount();
  expect(screen.getByText(/supervising adult/)).toBeOnTheScreen();
  await tap('Go back');
  expect(control('Settings')).toBeSelected();
});

describe('a crash in a screen', () => {
  const CALM_PAGE = 'Something went wrong here';
  let recipe;

  beforeEach(async () => {
    // React logs every error that a boundary catches.
    console.error.mockImplementation(() => undefined);
    recipe = { ...cookbook.recipes.get('red-lentil-dal'), steps: undefined };
    const recipes = new Map([...cookbook.recipes.values(), recipe].map((item) => [item.id, item]));
    await launch(undefined, { cookbook: { ...cookbook, recipes } });
    await tap('Lunch cooked', 'checkbox');
    await tap(/Red lentil dal/);
  });

  test('shows a calm page with a way back, and loses nothing', async () => {
    expect(heading(CALM_PAGE)).toBeOnTheScreen();
    await tap('Go back');
    expect(control('Lunch cooked', 'checkbox')).toBeChecked();
  });

  test('can be tried again', async () => {
    await tap('Try again');
    expect(heading(CALM_PAGE)).toBeOnTheScreen();
    recipe.steps = cookbook.recipes.get(recipe.id).steps;
    await tap('Try again');
    expect(control('Cook')).toBeOnTheScreen();
  });
});
