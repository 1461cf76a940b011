import { perServing } from '../../src/domain/nutrition';
import { methodOf, resolveRecipe } from '../../src/domain/resolveRecipe';
import { needsFor } from '../../src/domain/shopping/needs';
import { allowsSwap, withSwap } from '../../src/domain/swaps';
import { choice, cookbookOf, food, line, swap } from '../support/fixtures';

const simmer = (minutes) => ({
  text: `Simmer {rice} for ${minutes} minutes.`,
  timerSeconds: minutes * 60,
  timerName: '{rice:name}',
});
const walnuts = line('walnuts', 30, 'g', { swaps: [swap('seeds', 20, 'g')] });

const cookbook = cookbookOf(
  [
    food('rice', { protein100g: 8 }),
    food('quinoa', { protein100g: 15 }),
    ...['barley', 'walnuts', 'seeds'].map((id) => food(id)),
  ],
  [
    {
      id: 'pilaf',
      ingredients: [
        line('rice', 150, 'g', {
          swaps: [swap('quinoa', 120, 'g', { steps: { 1: simmer(15) } }), swap('barley', 140, 'g')],
        }),
      ],
      steps: [simmer(25), { text: 'Fluff the {rice:name}.' }],
    },
    { id: 'porridge', day: 2, ingredients: [walnuts] },
    { id: 'salad', day: 4, ingredients: [walnuts] },
    { id: 'pesto', day: 9, ingredients: [line('walnuts', 50, 'g')] },
  ],
);
const pilaf = cookbook.recipes.get('pilaf');
const porridge = cookbook.recipes.get('porridge');

const withQuinoa = withSwap([], pilaf, 'rice', 'quinoa');
const pilafWith = (choices, servings = 2) => resolveRecipe(cookbook, pilaf, servings, choices);
const listFor = (first, last, choices) =>
  needsFor(cookbook, { first, last }, 2, choices).map(({ ingredient }) => ingredient.id);

test('a swap changes the amount, steps, timer, nutrition and shopping together', () => {
  const dish = pilafWith(withQuinoa, 3);
  expect(dish.lines).toMatchObject([{ ingredient: { id: 'quinoa' }, amount: { qty: 180 } }]);
  expect(methodOf(dish, 'metric')).toMatchObject([
    { text: 'Simmer 180 g quinoa for 15 minutes.', timer: { name: 'Quinoa', seconds: 900 } },
    { text: 'Fluff the quinoa.' },
  ]);
  expect(perServing(dish, 'protein100g')).toBe(9);
  expect(listFor(1, 1, withQuinoa)).toEqual(['quinoa']);
});

test('a second swap starts from the original, and keeps nothing of the first', () => {
  const choices = withSwap(withQuinoa, pilaf, 'rice', 'barley');
  expect(choices).toEqual([choice('pilaf', 'rice', 'barley')]);
  expect(methodOf(pilafWith(choices), 'metric')[0].text).toBe(
    'Simmer 140 g barley for 25 minutes.',
  );
});

test('a replacement cannot itself be swapped', () => {
  const chained = [...withQuinoa, choice('pilaf', 'quinoa', 'barley')];
  expect(pilafWith(chained)).toEqual(pilafWith(withQuinoa));
});

test('choosing the original undoes the swap', () => {
  expect(withSwap(withQuinoa, pilaf, 'rice', 'rice')).toEqual([]);
});

test('a replacement that the recipe does not offer is neither stored nor used', () => {
  expect(withSwap([], pilaf, 'rice', 'walnuts')).toEqual([]);
  expect(pilafWith([choice('pilaf', 'rice', 'walnuts')])).toEqual(pilafWith([]));
  expect(pilafWith([choice('pilaf', 'rice', 'retired')])).toEqual(pilafWith([]));
});

test('a swap belongs to one recipe, so food that another needs stays on the list', () => {
  const choices = withSwap([], porridge, 'walnuts', 'seeds');
  expect(listFor(2, 2, choices)).toEqual(['seeds']);
  expect(listFor(2, 4, choices)).toEqual(['seeds', 'walnuts']);
});

test('the same swap is open to other recipes only where they list it', () => {
  const open = [...cookbook.recipes.values()].filter((each) =>
    allowsSwap(each, 'walnuts', 'seeds'),
  );
  expect(open.map(({ id }) => id)).toEqual(['porridge', 'salad']);
});
