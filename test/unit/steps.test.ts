import { methodOf, resolveRecipe } from '../../src/domain/resolveRecipe';
import { cookbookOf, food, line } from '../support/fixtures';

const cookbook = cookbookOf(
  [
    food('oil', { baseUnit: 'tsp' }),
    food('oats', { gramsPerCup: 81 }),
    food('onion', { baseUnit: 'piece', plural: 'onions' }),
  ],
  [
    {
      id: 'bake',
      ingredients: [
        line('oil', 3, 'tbsp'),
        line('oats', 200, 'g'),
        line('onion', 1, 'piece', { note: 'finely chopped' }),
      ],
      steps: [
        { text: 'Fry {onion} in {oil:2/3}.' },
        { text: 'Stir in {oats} and {oil:1/3}.' },
        {
          text: 'Bake the {oats:name} at 200°C for 20 minutes.',
          timerSeconds: 1200,
          timerName: '{oats:name}',
        },
      ],
    },
    {
      id: 'porridge',
      baseServings: 3,
      ingredients: [line('oats', 100, 'g')],
      steps: [{ text: 'Add {oats}.' }],
    },
  ],
);

const method = (id, servings, units = 'metric') =>
  methodOf(resolveRecipe(cookbook, cookbook.recipes.get(id), servings, []), units);

test('an ingredient used twice shows each share, scaled', () => {
  const [fry, stir] = method('bake', 4);
  expect(fry.text).toBe('Fry 2 onions in 4 tbsp oil.');
  expect(stir.text).toBe('Stir in 400 g oats and 2 tbsp oil.');
});

test('every serving count scales from the amount as written', () => {
  expect(method('porridge', 1)[0].text).toBe('Add 33.3 g oats.');
  expect(method('porridge', 6)[0].text).toBe('Add 200 g oats.');
});

test('a step is converted to US measures', () => {
  expect(method('bake', 3, 'us')[1].text).toMatch(/^Stir in 3[⅔¾] cups \(300 g\) oats and 1½ tbsp/);
});

test.each([1, 2, 8])('times and temperatures stay the same for %d', (servings) => {
  expect(method('bake', servings)[2]).toMatchObject({
    text: 'Bake the oats at 200°C for 20 minutes.',
    timer: { name: 'Oats', seconds: 1200 },
  });
});

test('a step marks its amounts, and says how they are cut', () => {
  const [{ parts, preparations }] = method('bake', 1);
  const amounts = parts.filter(({ measured }) => measured).map(({ text }) => text);
  expect(amounts).toEqual(['½ onion', '1 tbsp oil']);
  expect(preparations).toEqual(['Onion, finely chopped']);
});
