import * as fc from 'fast-check';

import { createSearch } from '../../src/domain/search';
import { ingredients, originals } from '../content/cookbook';
import { SEEDED } from '../support/fixtures';

function searchFor({ premium }) {
  const entries = originals.map(({ recipe, foods }) => ({
    recipe,
    locked: recipe.premium && !premium,
    ingredients: foods,
  }));
  return createSearch(entries, ingredients);
}

const search = searchFor({ premium: true });
const found = (query, using = search) => using(query).map(({ entry }) => entry.recipe.id);
const everything = originals.map(({ id }) => id);
const cookedWith = (foodId) =>
  originals.filter(({ foods }) => foods.some(({ id }) => id === foodId)).map(({ id }) => id);

describe('words', () => {
  test('every recipe comes first for its own title', () => {
    expect(originals.map(({ recipe }) => found(recipe.title)[0])).toEqual(everything);
  });

  test('a recipe stays in the results at every letter of its title', () => {
    const lost = originals.flatMap(({ id, recipe: { title } }) =>
      [...title]
        .map((_, index) => title.slice(0, index + 1))
        .filter((typed) => !found(typed).includes(id)),
    );
    expect(lost).toEqual([]);
  });

  test.each([
    'carrot soup',
    'soup carrot',
    '  CARROT   Soup ',
    'carrots, soup!',
    '¿carrot soup?',
    'carrot🥕 soup 🙂',
    'carr sou',
    'a soup with carrots in',
    'carrot soup recipe',
  ])('"%s" finds the carrot soup alone', (query) => {
    expect(found(query)).toEqual(['carrot-lentil-soup']);
  });

  test('"rice" does not find a spiced soup', () => {
    expect(found('rice')).toContain('egg-tofu-fried-rice');
    expect(found('rice')).not.toContain('carrot-lentil-soup');
  });

  test.each(['chili', 'chilli', 'chilies', 'chillies'])(
    '"%s" ranks the title above the ingredient',
    (query) => {
      expect(found(query)[0]).toBe('three-bean-chili');
      expect(found(query)).toEqual(expect.arrayContaining(cookedWith('chili-flakes')));
    },
  );

  test('a whole word ranks above a word that starts with it', () => {
    const ids = found('pea');
    expect(ids.indexOf('barley-risotto')).toBeLessThan(ids.indexOf('peanut-banana-toast'));
  });

  test('the name of a dish does not find foods that are merely used in such dishes', () => {
    expect(found('salad')).toEqual(everything.filter((id) => id.endsWith('salad')));
    expect(found('salad onions')).toEqual(expect.arrayContaining(cookedWith('scallion')));
    expect(found('sweet potato')).toEqual(cookedWith('sweet-potato'));
  });

  test('a kind of food finds every food of that kind', () => {
    expect(found('berries')).toEqual(expect.arrayContaining(cookedWith('blueberries')));
    expect(found('nuts')).toEqual(expect.arrayContaining(cookedWith('walnuts')));
  });

  test('a row found by an ingredient says which', () => {
    const [first] = search('garbanzo');
    expect(first.through.map(({ id }) => id)).toEqual(['chickpeas']);
    expect(search('minestrone')[0].through).toEqual([]);
  });
});

describe('as people type them', () => {
  test.each([
    ['garbanzo', 'chickpeas'],
    ['aubergine', 'eggplant'],
    ['courgettes', 'zucchini'],
    ['capsicum', 'bell-pepper'],
    ['spring onion', 'scallion'],
    ['pak choi', 'bok-choy'],
    ['jalapeno', 'jalapeno'],
    ['JALAPEÑO', 'jalapeno'],
    ['jalapen\u0303o', 'jalapeno'],
    ['tomato puree', 'tomato-paste'],
  ])('"%s" finds the recipes with %s', (query, foodId) => {
    expect(cookedWith(foodId)).not.toEqual([]);
    expect(found(query).sort()).toEqual(cookedWith(foodId).sort());
  });

  test.each([
    ['brocolli', 'broccoli'],
    ['avacado', 'avocado'],
    ['zuchini', 'zucchini'],
    ['spinich', 'spinach'],
    ['cauliflour', 'cauliflower'],
    ['lentels', 'lentil'],
    ['tomatoe', 'tomato'],
    ['lemn', 'lemon'],
    ['noodels', 'noodles'],
    ['qiunoa', 'quinoa'],
    ['suop', 'soup'],
    ['dhal', 'dahl'],
    ['omelette', 'omelet'],
    ["shepherd's pie", 'shepherd’s pie'],
    ['shepards pie', 'shepherd’s pie'],
    ['stirfry', 'stir-fry'],
    ['peanutbutter', 'peanut butter'],
    ['egg plant', 'eggplant'],
    ['chick peas', 'chickpeas'],
  ])('"%s" finds what "%s" does', (typed, meant) => {
    expect(found(meant)).not.toEqual([]);
    expect(found(typed)).toEqual(found(meant));
  });

  test.each(
    'chicken beef pork meat steak salmon fish beer wine vegan pizza asdf 12345 豆腐'.split(' '),
  )('"%s" finds nothing', (query) => {
    expect(found(query)).toEqual([]);
  });

  test.each(['', '   ', '.*', '(['])('"%s" has no word, and leaves the plan in order', (query) => {
    expect(found(query)).toEqual(everything);
  });

  test('no text lists a recipe twice or breaks the search', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' }), fc.lorem()), (query) => {
        const ids = found(query);
        expect(ids).toEqual([...new Set(ids)]);
      }),
      { ...SEEDED, numRuns: 60 },
    );
  });
});

describe('for a free user', () => {
  const free = searchFor({ premium: false });

  test('a locked recipe is found by its title and never by its ingredients', () => {
    expect(found('minestrone', free)).toEqual(['minestrone']);
    expect(found('garbanzo', free)).toEqual(['chickpea-feta-bowl']);
    expect(found('zucchini', free)).toEqual([]);
  });
});
