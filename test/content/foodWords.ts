import { fold } from '../../src/domain/words';
import { ingredients } from './cookbook';

/** Folded and made singular, with a space around each word so that `includes` finds whole words. */
function stems(text) {
  const words = fold(text).match(/[a-z]+|[§.,;:]/g) ?? [];
  return ` ${words.map((word) => word.replace(/ies$/, 'y').replace(/(?<=o|ch)es$|s$/, '')).join(' ')} `;
}

export function hasNuts({ allergens }) {
  return allergens.includes('peanut') || allergens.includes('tree-nut');
}

export function isCheese({ name }) {
  return /cheese|cheddar|feta|ricotta|mozzarella|halloumi|paneer/.test(name);
}

function namesOf(food) {
  return [
    food.name,
    food.shortName,
    hasNuts(food) && 'nuts',
    isCheese(food) && 'cheese',
    /berries/.test(food.name) && 'berries',
    /pepper/.test(food.name) && 'pepper',
    /beans|chickpeas|edamame/.test(food.name) && 'beans',
    /spaghetti|penne/.test(food.name) && 'pasta',
    /spaghetti/.test(food.name) && 'noodles',
  ]
    .filter(Boolean)
    .map(stems);
}

// Foods that a writer reaches for from habit, whether or not the cookbook has them.
const HABITS = ['sugar', 'honey', 'wine', 'stock', 'hot sauce', 'cooking spray', 'sour cream'];

// Water for boiling and rinsing is not measured, and so is not listed.
const FOOD_NAMES = [...new Set([...ingredients.flatMap(namesOf), ...HABITS.map(stems)])]
  .filter((name) => name !== ' water ')
  .sort((a, b) => b.length - a.length);

/** The foods that a text names although they are not among `foods`. */
export function strayFoods(text, foods) {
  const allowed = foods.flatMap(namesOf).join('|');
  // "Pea-size dice" names no food.
  let rest = stems(text.replace(/\w+-size/g, ''));
  const strays = [];
  // Longest first, so that "peanut butter" is not also read as "butter".
  for (const name of FOOD_NAMES) {
    if (!rest.includes(name)) continue;
    if (!allowed.includes(name)) strays.push(name.trim());
    rest = rest.replaceAll(name, ' § ');
  }
  return strays;
}
