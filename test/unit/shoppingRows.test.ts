import { byAisle } from '../../src/domain/shopping/needs';
import { shareText } from '../../src/domain/shopping/shareText';
import { cookbookOf, food, line } from '../support/fixtures';
import { listOf, rowOf, tick } from '../support/shopper';

const FOODS = [
  food('lemon', { baseUnit: 'piece', plural: 'lemons' }),
  food('oil', { baseUnit: 'tsp', aisle: 'condiments', staple: true }),
  food('chickpeas', { aisle: 'cans', pack: { name: 'can', plural: 'cans', qty: 240 } }),
  food('oats', { aisle: 'grains', gramsPerCup: 81 }),
  food('milk', { aisle: 'chilled', baseUnit: 'ml' }),
];

/** The list for a plan in which each line is a meal on a day of its own. */
function listFor(lines, servings = 2) {
  const recipes = lines.map((each, index) => ({ day: index + 1, ingredients: [each] }));
  return listOf(cookbookOf(FOODS, recipes), { last: 14, servings });
}

const times = (count, each) => Array(count).fill(each);

describe('summing', () => {
  test('adds the rounded amounts that the recipes show', () => {
    const { lemon } = listFor(times(4, line('lemon', 0.25, 'piece')), 1);
    expect(lemon.total).toBe(1);
    expect(rowOf(lemon).amount).toBe('1');
  });

  test('joins teaspoons and tablespoons in one row', () => {
    const list = listFor([line('oil', 1, 'tbsp'), line('oil', 3, 'tsp')]);
    expect(Object.values(list).map((need) => rowOf(need).amount)).toEqual(['2 tbsp']);
  });
});

describe('what to buy', () => {
  test('pieces round up once, after summing', () => {
    expect(rowOf(listFor(times(3, line('lemon', 0.5, 'piece'))).lemon)).toMatchObject({
      name: 'Lemons',
      amount: '2',
      detail: expect.stringContaining('Need 1½'),
    });
  });

  test.each([
    [120, '1 can'],
    [200, '2 cans'],
    [240, '2 cans'],
    [241, '3 cans'],
  ])('two meals with %d g of chickpeas take %s', (grams, amount) => {
    expect(rowOf(listFor(times(2, line('chickpeas', grams, 'g'))).chickpeas).amount).toBe(amount);
  });

  test.each([
    ['oats', 227, 'g', '1 lb'],
    ['oats', 85, 'g', '6 oz'],
    ['milk', 118, 'ml', '8 fl oz'],
  ])('in the US, %s at twice %d %s is %s', (id, qty, unit, amount) => {
    expect(rowOf(listFor(times(2, line(id, qty, unit)))[id], [], 'us').amount).toBe(amount);
  });
});

describe('the whole list', () => {
  const list = listFor([
    line('oil', 1, 'tbsp'),
    line('milk', 200, 'ml'),
    line('water', 500, 'ml'),
    line('lemon', 1, 'piece'),
  ]);
  const needs = Object.values(list);
  const shared = (checks, ownItems) =>
    shareText({
      range: { first: 1, last: 4 },
      servings: 2,
      units: 'metric',
      needs,
      checks,
      ownItems,
    });

  test('walks through the store, ends at the cupboard and never lists tap water', () => {
    const sections = byAisle(needs);
    expect(sections.map((section) => section.needs)).toEqual([
      [list.lemon],
      [list.milk],
      [list.oil],
    ]);
    expect(sections.at(-1).title).toBe('Check your cupboard');
  });

  test('is shared as what is left to buy, by aisle', () => {
    const own = [
      { text: 'Coffee', checked: false },
      { text: 'Soap', checked: true },
    ];
    expect(shared(tick(list.milk), own).split('\n\n')).toEqual([
      'Sorrel shopping: Days 1–4, for 2 people',
      'Produce\n- Lemons: 1',
      'Check your cupboard\n- Oil: 1 tbsp',
      'Your items\n- Coffee',
    ]);
  });

  test('has nothing to share once everything is checked', () => {
    expect(
      shared(
        needs.flatMap((need) => tick(need)),
        [],
      ),
    ).toBeUndefined();
  });
});
