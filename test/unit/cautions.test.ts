import { recipeCautions } from '../../src/domain/cautions';
import { resolveRecipe } from '../../src/domain/resolveRecipe';
import { choice, cookbookOf, food, line, swap } from '../support/fixtures';

const CHILL = 'Keep it chilled.';
const NUTS = 'Some brands add other nuts.';
const milk = line('milk', 200, 'g', { swaps: [swap('almond-drink', 200, 'g')] });

const cookbook = cookbookOf(
  [
    food('milk', { allergens: ['milk'], cautions: [CHILL] }),
    food('yogurt', { allergens: ['milk'], cautions: [CHILL] }),
    food('almond-drink', { allergens: ['tree-nut'], cautions: [NUTS] }),
  ],
  [
    { id: 'porridge', ingredients: [milk], cautions: ['It spits as it boils.'] },
    { id: 'lassi', ingredients: [milk, line('yogurt', 100, 'g')], cautions: [CHILL] },
    { id: 'hot-water' },
  ],
);

const banner = (id, choices = []) =>
  recipeCautions(resolveRecipe(cookbook, cookbook.recipes.get(id), 2, choices));
const swapped = (id) => banner(id, [choice(id, 'milk', 'almond-drink')]);

test('the banner joins the cautions of a recipe and its ingredients', () => {
  expect(banner('porridge')).toEqual({
    contains: 'Contains milk.',
    notes: ['Check labels.', CHILL, 'It spits as it boils.'],
  });
});

test('a replacement brings its own allergens and cautions, and the original’s leave', () => {
  expect(swapped('porridge')).toEqual({
    contains: 'Contains tree nuts.',
    notes: ['Check labels.', NUTS, 'It spits as it boils.'],
  });
});

test('an allergen stays while another line has it', () => {
  expect(swapped('lassi').contains).toBe('Contains milk and tree nuts.');
});

test('what several lines share is said once', () => {
  expect(banner('lassi')).toEqual({ contains: 'Contains milk.', notes: ['Check labels.', CHILL] });
});

test('a dish with no known allergen promises nothing, and says to check labels', () => {
  expect(banner('hot-water')).toEqual({ notes: ['Check labels.'] });
});
