import { gramsOf } from '../../src/domain/amounts';
import { fold } from '../../src/domain/words';
import { expectNoFaults, ingredients, versions } from './cookbook';

const PERISHABLE_AISLES = ['produce', 'bakery', 'chilled'];

const sentencesOf = ({ about, storage, prepTips }) =>
  [about, storage, ...prepTips].flatMap((text) => text.split(/(?<=\.) /));

const figuresOf = (food) =>
  JSON.stringify(Object.entries(food).filter(([key]) => key.endsWith('100g')));

test('every ingredient is used by a recipe or a swap', () => {
  const used = new Set(versions.flatMap(({ foods }) => foods));
  expectNoFaults(ingredients, (food) => !used.has(food) && 'is never used');
});

describe('the guide', () => {
  test('never uses a sentence for two ingredients', () => {
    const all = ingredients.flatMap(sentencesOf);
    expectNoFaults(ingredients, (food) =>
      sentencesOf(food).map(
        (text) => all.indexOf(text) !== all.lastIndexOf(text) && `repeats "${text}"`,
      ),
    );
  });

  test('gives each name and alias to one ingredient only', () => {
    const namesOf = ({ name, aliases }) => [name, ...aliases].map(fold);
    const all = ingredients.flatMap(namesOf);
    expectNoFaults(ingredients, (food) =>
      namesOf(food).map(
        (name) => all.indexOf(name) !== all.lastIndexOf(name) && `shares the name "${name}"`,
      ),
    );
  });

  test.each([
    ['arugula', 'rocket'],
    ['chickpeas', 'garbanzo'],
    ['cilantro', 'coriander'],
    ['cornstarch', 'cornflour'],
    ['eggplant', 'aubergine'],
    ['scallion', 'spring onion'],
    ['whole-wheat', 'wholemeal'],
    ['zucchini', 'courgette'],
  ])('also knows %s as %s', (name, alias) => {
    expectNoFaults(
      ingredients.filter((food) => food.name.includes(name)),
      ({ aliases }) => !aliases.some((other) => other.includes(alias)) && `lacks "${alias}"`,
    );
  });
});

describe('shopping', () => {
  test('nobody is sent to buy a spoonful', () => {
    expectNoFaults(
      ingredients,
      ({ baseUnit, staple, pack }) =>
        baseUnit === 'tsp' && !staple && !pack && 'needs to be a staple or have a pack',
    );
  });

  test('a perishable says how long it keeps', () => {
    expectNoFaults(
      ingredients,
      ({ aisle, keepsDays }) =>
        PERISHABLE_AISLES.includes(aisle) && !keepsDays && 'has no keepsDays',
    );
  });

  test('canned food is bought by the can', () => {
    expectNoFaults(
      ingredients,
      ({ name, pack }) => name.startsWith('canned') && pack?.name !== 'can' && 'has no can',
    );
  });

  test('grains are weighed dry, and canned beans drained', () => {
    expectNoFaults(ingredients, ({ aisle, name, weighed }) => [
      aisle === 'grains' && weighed !== 'dry' && 'is not weighed dry',
      /^canned .*(beans|peas|lentils)/.test(name) &&
        weighed !== 'drained' &&
        'is not weighed drained',
    ]);
  });
});

describe('figures', () => {
  test('whatever is spooned, poured or counted has a weight', () => {
    expectNoFaults(
      ingredients,
      (food) =>
        !gramsOf({ qty: 1, unit: food.baseUnit }, food) && `has no weight for one ${food.baseUnit}`,
    );
  });

  test('only a seasoning may lack energy and protein, and no figure lacks its USDA code', () => {
    expectNoFaults(ingredients, (food) => [
      food.aisle !== 'spices' &&
        [food.energyKcal100g, food.protein100g].includes(undefined) &&
        'lacks energy or protein',
      figuresOf(food) !== '[]' && !food.sourceCode && 'has figures but no sourceCode',
    ]);
  });

  test('foods with the same USDA code have the same figures', () => {
    expectNoFaults(ingredients, (food) => {
      const twin = ingredients.find(({ sourceCode }) => sourceCode === food.sourceCode);
      return figuresOf(twin) !== figuresOf(food) && `differs from ${twin.id}`;
    });
  });

  test('the figures of a food agree with each other', () => {
    expectNoFaults(ingredients, (food) => {
      const { protein100g: protein = 0, carbs100g: carbs = 0, fat100g: fat = 0 } = food;
      // Fiber counts for less than 4 kcal a gram, and acids for more than nothing.
      const estimate = 4 * protein + 4 * carbs + 9 * fat;
      const plausible = Math.abs(food.energyKcal100g - estimate) <= 20 + estimate / 10;
      return [
        protein + carbs + fat > 100 && 'has more than 100 g in 100 g',
        food.fiber100g > carbs && 'has more fiber than carbohydrate',
        food.saturatedFat100g > fat && 'has more saturated fat than fat',
        food.aisle !== 'spices' && !plausible && `should have about ${Math.round(estimate)} kcal`,
      ];
    });
  });
});
