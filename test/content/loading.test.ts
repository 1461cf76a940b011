import { loadCookbook, validateCookbook } from '../../src/data/loadCookbook';
import { filesOf, food, line, swap } from '../support/fixtures';

const FOODS = [food('rice'), food('quinoa'), food('oil', { baseUnit: 'tsp' }), food('butter')];

const validateFiles = (files) => validateCookbook(loadCookbook(files));

function filesWith(fields = {}, foods = FOODS) {
  const pilaf = {
    id: 'pilaf',
    ingredients: [line('rice', 150, 'g'), line('oil', 1, 'tbsp')],
    steps: [{ text: 'Fry {rice} in {oil}.' }],
  };
  return filesOf(foods, [{ ...pilaf, ...fields }]);
}

const withSwaps = (riceSwaps, oilSwaps = []) => ({
  ingredients: [
    line('rice', 150, 'g', { swaps: riceSwaps }),
    line('oil', 1, 'tbsp', { swaps: oilSwaps }),
  ],
});

test('a sound recipe loads, with its day, aisles, swap ids and step numbers filled in', () => {
  const { recipes } = loadCookbook(filesWith(withSwaps([swap('quinoa', 120, 'g')])));
  expect(recipes.get('pilaf')).toMatchObject({
    day: 1,
    premium: false,
    ingredients: [{ aisle: 'produce', swapIds: ['quinoa'] }, { swapIds: [] }],
    steps: [{ order: 1 }],
  });
});

test('an invalid recipe throws on its first read', () => {
  const { recipes } = loadCookbook(filesWith({ minutes: -1 }));
  expect(() => recipes.get('pilaf')).toThrow('Recipe pilaf: minutes');
});

describe('a broken recipe is refused by name', () => {
  const rewrite = { steps: { 1: { text: 'Fry gently.' } } };

  test.each([
    [
      'a reference to no line',
      { steps: [{ text: 'Fry {rcie}.' }] },
      'step 1 refers to unlisted "rcie"',
    ],
    [
      'a reference left open',
      { steps: [{ text: 'Fry {rice.' }] },
      'step 1 has a malformed reference',
    ],
    [
      'a share that is no fraction',
      { steps: [{ text: 'Fry {rice:half}.' }] },
      'step 1 has a malformed reference',
    ],
    [
      'a broken reference in a timer',
      { steps: [{ text: 'Fry {rice}.', timerSeconds: 60, timerName: '{barley:name}' }] },
      'step 1 refers to unlisted "barley"',
    ],
    [
      'a timer with no name',
      { steps: [{ text: 'Fry {rice}.', timerSeconds: 60 }] },
      'step 1 needs both',
    ],
    [
      'an unknown ingredient',
      { ingredients: [line('farro', 150, 'g')] },
      '"farro" is not an ingredient',
    ],
    [
      'the wrong unit',
      { ingredients: [line('rice', 150, 'ml')] },
      '"rice" is given in ml but is measured in g',
    ],
    ['an unknown unit', { ingredients: [line('rice', 1, 'cup')] }, 'ingredients.0.unit'],
    ['an amount of nothing', { ingredients: [line('rice', 0, 'g')] }, 'ingredients.0.qty'],
    [
      'a misspelled field',
      { steps: [{ text: 'Fry {rice}.', timer: 60 }] },
      'steps.0: Unrecognized key',
    ],
    ['a missing picture', { imageAsset: 'risotto' }, 'unknown imageAsset "risotto"'],
    [
      'a swap to an unknown ingredient',
      withSwaps([swap('farro', 150, 'g')]),
      '"farro" is not an ingredient',
    ],
    [
      'a swap in the wrong unit',
      withSwaps([swap('quinoa', 2, 'piece')]),
      '"quinoa" is given in piece',
    ],
    [
      'a swap to a food it already has',
      withSwaps([swap('oil', 1, 'tsp')]),
      '"oil" is listed twice',
    ],
    [
      'a broken reference in a swap’s step',
      withSwaps([swap('quinoa', 120, 'g', { steps: { 1: { text: 'Fry {quinoa}.' } } })]),
      'step 1 of the "quinoa" swap refers to unlisted "quinoa"',
    ],
    [
      'a swap that rewrites a step beyond the last',
      withSwaps([swap('quinoa', 120, 'g', { steps: { 2: { text: 'Serve.' } } })]),
      'step 2 of the "quinoa" swap replaces no step',
    ],
    [
      'two lines whose swaps rewrite the same step',
      withSwaps([swap('quinoa', 120, 'g', rewrite)], [swap('butter', 15, 'g', rewrite)]),
      'step 1 of the "butter" swap is also rewritten by a swap of "rice"',
    ],
  ])('%s', (_, fields, fault) => {
    expect(() => validateFiles(filesWith(fields))).toThrow(`Recipe pilaf: ${fault}`);
  });
});

describe('a broken ingredient is refused by name', () => {
  test.each([
    ['an unknown allergen', food('miso', { allergens: ['soya'] }), 'Ingredient miso: allergens.0'],
    ['a short USDA code', food('milk', { sourceCode: '1079' }), 'Ingredient milk: sourceCode'],
    ['no prep tips', food('kale', { prepTips: [] }), 'Ingredient kale: prepTips'],
    ['an id that is taken', food('rice'), 'Ingredient rice: duplicate id'],
  ])('%s', (_, broken, message) => {
    expect(() => validateFiles(filesWith({}, [...FOODS, broken]))).toThrow(message);
  });
});

describe('a broken plan is refused by name', () => {
  function withDayTwo(fields, mealIds = {}) {
    const files = filesWith();
    files.days[1] = { ...files.days[1], ...fields };
    Object.assign(files.days[1].mealIds, mealIds);
    return files;
  }

  test.each([
    ['a day out of order', withDayTwo({ number: 3 }), 'number is 3, expected 2'],
    ['a meal with no recipe', withDayTwo({}, { lunch: 'soup' }), '"soup" is not a lunch recipe'],
    [
      'a breakfast for dinner',
      withDayTwo({}, { dinner: 'pilaf' }),
      '"pilaf" is not a dinner recipe',
    ],
    [
      'a recipe on two days',
      withDayTwo({}, { breakfast: 'pilaf' }),
      '"pilaf" is already on another day',
    ],
  ])('%s', (_, files, fault) => {
    expect(() => validateFiles(files)).toThrow(`Day 2: ${fault}`);
  });

  test('a recipe on no day', () => {
    const files = filesWith();
    files.recipes.push({ ...files.recipes[0], id: 'spare' });
    expect(() => validateFiles(files)).toThrow('Recipe spare: not in the mealIds of any day');
  });
});
