import { type Amount, inBaseUnit, TSP_PER_TBSP, type UnitSystem } from './amounts';
import type { Ingredient } from './content';
import { inUsMeasure, type UsAmount } from './usMeasures';
import { capitalize } from './words';

/** Quarters, thirds and eighths are all whole numbers of these. */
const PARTS = 24;
const GLYPHS: Record<number, string> = { 3: '⅛', 6: '¼', 8: '⅓', 12: '½', 16: '⅔', 18: '¾' };

/** "1½", for a quantity that is already rounded to a kitchen fraction. */
export function fractionText(qty: number): string {
  const parts = Math.round(qty * PARTS);
  const whole = Math.floor(parts / PARTS);
  const glyph = GLYPHS[parts % PARTS];
  return glyph ? `${whole || ''}${glyph}` : String(whole);
}

/** "33.3" or "300", never "300.0". */
export function decimalText(qty: number): string {
  return String(Math.round(qty * 10) / 10);
}

/** Teaspoons in the fewest scoops that a set of measuring spoons allows: "¾ tsp", "1½ tbsp". */
function spoonText(tsp: number): string {
  const tbsp = tsp / TSP_PER_TBSP;
  if (tbsp >= 1 && Number.isInteger(tbsp * 2)) return `${fractionText(tbsp)} tbsp`;
  if (tbsp < 2) return `${fractionText(tsp)} tsp`;
  return `${Math.floor(tbsp)} tbsp + ${fractionText(tsp % TSP_PER_TBSP)} tsp`;
}

function usText({ qty, unit }: UsAmount): string {
  if (unit === 'tbsp') return spoonText(Math.round(qty * TSP_PER_TBSP * 2) / 2);
  if (unit !== 'cup') return `${fractionText(qty)} ${unit}`;
  return qty % 1 === 1 / 8 ? `${withNoun(Math.floor(qty), 'cup')} + 2 tbsp` : withNoun(qty, 'cup');
}

function metricText({ qty, unit }: Amount, { countedIn }: Ingredient): string {
  if (unit === 'g' || unit === 'ml') return `${decimalText(qty)} ${unit}`;
  if (unit !== 'piece') return spoonText(inBaseUnit({ qty, unit }).qty);
  return countedIn ? withNoun(qty, countedIn) : fractionText(qty);
}

function withNoun(qty: number, noun: string): string {
  return `${fractionText(qty)} ${noun}${qty > 1 ? 's' : ''}`;
}

/** An amount as a recipe shows it: "300 g", "3⅔ cups (300 g)", "1½ tsp", "2". */
export function amountText(amount: Amount, ingredient: Ingredient, units: UnitSystem): string {
  const metric = metricText(amount, ingredient);
  const us = units === 'us' ? inUsMeasure(amount, ingredient) : undefined;
  return us ? `${usText(us)} (${metric})` : metric;
}

/** The name of a food when no number goes with it: "onions", "rolled oats". */
export function generalName(ingredient: Ingredient): string {
  return ingredient.plural ?? ingredient.name;
}

/** The same, to head a page or a row: "Onions". */
export function titleName(ingredient: Ingredient): string {
  return capitalize(generalName(ingredient));
}

/** The name that agrees with an amount: ½ onion, 1½ onions, 500 g tomatoes. */
export function nameFor({ qty, unit }: Amount, ingredient: Ingredient): string {
  return unit === 'piece' && qty <= 1 ? ingredient.name : generalName(ingredient);
}

/** "1½ onions", "150 g red lentils". */
export function portionText(amount: Amount, ingredient: Ingredient, units: UnitSystem): string {
  return `${amountText(amount, ingredient, units)} ${nameFor(amount, ingredient)}`;
}
