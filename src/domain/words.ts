import type { Aisle, Allergen, Recipe } from './content';

export const AISLE_NAMES: Record<Aisle, string> = {
  produce: 'Produce',
  bakery: 'Bakery',
  grains: 'Grains and pulses',
  cans: 'Cans and jars',
  nuts: 'Nuts, seeds and dried fruit',
  condiments: 'Oils and sauces',
  spices: 'Spices and baking',
  chilled: 'Dairy, eggs and tofu',
  frozen: 'Frozen',
  tap: 'From the tap',
};

export const ALLERGEN_NAMES: Record<Allergen, string> = {
  milk: 'milk',
  egg: 'egg',
  peanut: 'peanuts',
  'tree-nut': 'tree nuts',
  soy: 'soy',
  wheat: 'wheat',
  gluten: 'gluten',
  sesame: 'sesame',
  celery: 'celery',
  mustard: 'mustard',
  sulfite: 'sulfites',
};

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "1 serving", "3 servings". */
export function counted(count: number, one: string, many = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`;
}

export function peopleText(count: number): string {
  return counted(count, 'person', 'people');
}

/** "milk, egg and soy". Hermes has no Intl.ListFormat. */
export function listed(words: readonly string[]): string {
  if (words.length < 2) return words.join('');
  return `${words.slice(0, -1).join(', ')} and ${words.at(-1)}`;
}

/** "Day 1 dinner". */
export function slotText({ day, mealType }: Recipe): string {
  return `Day ${day} ${mealType}`;
}

/** Typed text without its stray spaces, and with each accented letter as one character. */
export function tidy(text: string): string {
  return text.normalize().trim().replace(/\s+/g, ' ');
}

/** The form in which typed text is compared: no case, accents or stray spaces. */
export function fold(text: string): string {
  return tidy(text)
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}
