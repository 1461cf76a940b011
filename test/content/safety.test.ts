import { recipeCautions } from '../../src/domain/cautions';
import { methodOf } from '../../src/domain/resolveRecipe';
import { fold } from '../../src/domain/words';
import { expectNoFaults, ingredients, referencesIn, versions } from './cookbook';
import { hasNuts, isCheese } from './foodWords';

const LONGEST_BANNER = 400;

/** Names that give an allergen away, the easily missed ones included. */
const ALLERGEN_SIGNS = {
  milk: /^milk|(?<!soy )yogurt|salted butter|cream|cheese|cheddar|feta|ricotta|mozzarella/,
  egg: /\begg\b|mayonnaise/,
  peanut: /peanut/,
  'tree-nut': /almond|cashew|hazelnut|pecan|pine nut|pistachio|walnut/,
  soy: /\bsoy|edamame|miso|tamari|tempeh|tofu/,
  wheat: /\bwheat|bulgur|couscous|soba|soy sauce/,
  gluten: /barley|\boats|\brye|\bwheat|bulgur|couscous|soba|soy sauce/,
  sesame: /sesame|hummus|tahini/,
  celery: /celery|broth|stock/,
  mustard: /mustard|curry powder/,
  sulfite: /balsamic|wine|raisin|dried (apricot|cranberr|fig)/,
};

const NOT_ALLOWED =
  /\b(parmesan|pecorino|gruyere|worcestershire|fish|oyster sauce|kimchi|pesto|curry paste|anchov\w+|bacon|beef|chicken|gelatin|ham|lard|pork|(?<!brussels )sprouts|(?<!canned )kidney beans)\b/;
const CHOKING_HAZARDS =
  /seed butter|cherry tomato|blueberr|grape|canned .*(beans|chickpeas)|edamame|apple|carrot|celery/;
const COOKING =
  /\b(bake|boil|boiling|brown|bubble|char|cook|fry|roast|sear|simmer|steam|steaming)\b/i;

const guideOf = ({ about, prepTips }) => [about, ...prepTips].join(' ');
const named = (pattern) => ingredients.filter(({ name }) => pattern.test(name));
const having = (pattern) =>
  versions.filter(({ foods }) => foods.some(({ name }) => pattern.test(name)));

function bannerOf(dish) {
  const { contains = '', notes } = recipeCautions(dish);
  return [contains, ...notes].join(' ');
}

describe('ingredients', () => {
  test.each(Object.entries(ALLERGEN_SIGNS))(
    '%s is declared wherever a name implies it',
    (allergen, signs) => {
      expectNoFaults(
        named(signs),
        ({ allergens }) => !allergens.includes(allergen) && `does not declare ${allergen}`,
      );
    },
  );

  test('none is meat, fish, a food that hides them, sprouts or dried kidney beans', () => {
    expectNoFaults(ingredients, ({ name }) => NOT_ALLOWED.test(fold(name)) && 'is not allowed');
  });

  test('the guide says to choose cheese, broth, miso and tortillas labeled vegetarian', () => {
    expectNoFaults(
      [...ingredients.filter(isCheese), ...named(/broth|stock|miso|tortilla/)],
      (food) =>
        !guideOf(food).includes('labeled vegetarian') && 'does not say "labeled vegetarian"',
    );
  });

  test('the guide says to choose pasteurized cheese', () => {
    expectNoFaults(
      ingredients.filter(isCheese),
      (food) => !/\bpasteurized/.test(guideOf(food)) && 'does not say "pasteurized"',
    );
  });

  test('foods that can choke a child say so, all in the same words', () => {
    const choking = ({ cautions }) => cautions.filter((caution) => /\bchok/.test(caution));
    expectNoFaults(
      [...ingredients.filter(hasNuts), ...named(CHOKING_HAZARDS)],
      (food) => choking(food).length === 0 && 'has no choking caution',
    );
    expect([...new Set(ingredients.flatMap(choking))]).toHaveLength(1);
  });
});

describe('methods', () => {
  test('eggs are cooked until firm', () => {
    expectNoFaults(having(/^egg$/), ({ dish }) => {
      const method = methodOf(dish, 'metric')
        .map(({ text }) => text)
        .join(' ');
      return [
        !/(?<!-)\bfirm\b|no wet batter/.test(method) && 'never says that the egg is firm',
        /(?<!no |not |nothing )\b(runny|jammy|soft) (yolk|egg)|soft-boil/i.test(method) &&
          'leaves the egg soft',
      ];
    });
  });

  test('tempeh and frozen food are cooked', () => {
    expectNoFaults(having(/tempeh|frozen/), ({ dish, steps }) =>
      dish.lines
        .filter(({ ingredient }) => /tempeh|frozen/.test(ingredient.name))
        .map(({ written, ingredient }) => {
          const added = steps.findIndex(({ text }) =>
            referencesIn(text).some(({ lineId }) => lineId === written.ingredientId),
          );
          const cooked = steps.slice(added, added + 2).some(({ text }) => COOKING.test(text));
          return !cooked && `${ingredient.id} is not cooked in step ${added + 1} or the next`;
        }),
    );
  });
});

describe('the caution banner', () => {
  test('stays short, says to check labels and promises nothing', () => {
    expectNoFaults(versions, ({ dish }) => {
      const banner = bannerOf(dish);
      return [
        banner.length > LONGEST_BANNER && `has ${banner.length} characters`,
        !/check labels/i.test(banner) && 'does not say to check labels',
        /\bsafe|\bfree\b/i.test(banner) && `makes a promise: "${banner}"`,
      ];
    });
  });

  test('says each thing once', () => {
    expectNoFaults(versions, ({ dish }) =>
      ['chok', 'yolk', 'frozen', 'two hours', 'label'].map((topic) => {
        const notes = recipeCautions(dish).notes.filter((note) => note.includes(topic));
        return notes.length > 1 && `repeats itself: "${notes.join(' ')}"`;
      }),
    );
  });

  test('gives rice one hour, one day and one reheating', () => {
    expectNoFaults(having(/ rice$/), ({ dish }) => [
      !/rice within an hour.*one day.*once/.test(bannerOf(dish)) && 'has no caution for rice',
    ]);
  });

  test('gives other leftovers two hours and two days', () => {
    expectNoFaults(versions, ({ dish }) =>
      recipeCautions(dish)
        .notes.filter((note) => /leftovers/i.test(note) && !/two hours.*two days/.test(note))
        .map((note) => `says "${note}"`),
    );
  });
});
