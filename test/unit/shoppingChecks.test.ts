import {
  countChecked,
  tapsBack,
  withDaysRestored,
  withoutDays,
} from '../../src/domain/shopping/checks';
import { check, choice, cookbookOf, food, line, swap } from '../support/fixtures';
import { listOf, rowOf, tick } from '../support/shopper';

const onion = line('onion', 1, 'piece');
const halfLemon = line('lemon', 0.5, 'piece');
const beans = line('beans', 150, 'g');
const milk = line('milk', 200, 'g', { swaps: [swap('soy', 200, 'g')] });

const cookbook = cookbookOf(
  [
    ...['oats', 'milk', 'soy'].map((id) => food(id)),
    ...['onion', 'lemon'].map((id) => food(id, { baseUnit: 'piece' })),
    food('beans', { pack: { name: 'can', plural: 'cans', qty: 240 } }),
  ],
  [
    { id: 'porridge', ingredients: [line('oats', 200, 'g'), milk] },
    { ingredients: [onion, halfLemon, beans] },
    { day: 2, ingredients: [onion, halfLemon, beans] },
    { day: 4, ingredients: [onion] },
    { day: 5, ingredients: [onion] },
  ],
);
const list = (options?) => listOf(cookbook, options);

describe('a check', () => {
  test('is stored for each selected day that needs the food, with its amount', () => {
    expect(tick(list({ last: 4 }).onion)).toMatchObject(
      [1, 2, 4].map((day) => ({ day, ingredientId: 'onion', checked: true, qty: 1 })),
    );
  });

  test('leaves the rest to buy for more servings, and covers fewer', () => {
    const checks = tick(list().oats);
    const oatsFor = (servings) => rowOf(list({ servings }).oats, checks);
    expect(oatsFor(3)).toMatchObject({ state: 'partial', amount: '100 g more' });
    expect(oatsFor(1).state).toBe('checked');
  });

  test.each([
    ['onion', '2 more'],
    ['beans', '1 can more'],
    ['lemon', 'Use what’s left'],
  ])('on Day 1’s %s reads "%s" for Days 1–4', (id, amount) => {
    const row = rowOf(list({ last: 4 })[id], tick(list()[id]));
    expect(row).toMatchObject({ state: 'partial', amount });
  });

  test('does not pass to a replacement, and is still there after swapping back', () => {
    const { soy } = list({ swaps: [choice('porridge', 'milk', 'soy')] });
    const checks = tick(list().milk);
    expect(rowOf(soy, checks).state).toBe('unchecked');
    expect(rowOf(list().milk, tick(soy, checks)).state).toBe('checked');
  });

  test('counts only when its row is fully covered, and its food is still in the plan', () => {
    const checks = tick(list().onion, tick(list().oats, [check('retired')]));
    expect(countChecked(Object.values(list()), checks)).toBe(2);
    expect(countChecked(Object.values(list({ last: 2 })), checks)).toBe(1);
  });
});

describe('a tap', () => {
  test('on a checked row clears the selected days only', () => {
    const checks = tick(list({ first: 2, last: 4 }).onion, tick(list({ last: 5 }).onion));
    expect(checks.map(({ day }) => day)).toEqual([1, 5]);
  });

  test('on a partial row checks it, and needs Undo to take back', () => {
    const [checks, need] = [tick(list().onion), list({ last: 4 }).onion];
    expect(rowOf(need, tick(need, checks)).state).toBe('checked');
    expect(tapsBack(need, checks)).toBe(false);
  });

  test('never shrinks what an earlier check covered', () => {
    const checks = tick(list({ last: 2 }).onion, tick(list({ servings: 6 }).onion));
    expect(rowOf(list({ servings: 6 }).onion, checks).state).toBe('checked');
  });
});

describe('Clear checks', () => {
  const range = { first: 4, last: 7 };
  const before = tick(list({ first: 5 }).onion, tick(list().onion));

  test('clears the selected days only', () => {
    expect(withoutDays(before, range)).toEqual(tick(list().onion));
  });

  test('is undone without losing a tick made since', () => {
    const since = tick(list({ first: 4 }).onion, withoutDays(before, range));
    expect(withDaysRestored(since, before, range).map(({ day }) => day)).toEqual([1, 4, 5]);
  });
});
