import { GRAMS_PER_OZ, OZ_PER_LB, TSP_PER_TBSP, type UnitSystem } from '../amounts';
import { amountText, fractionText } from '../amountText';
import type { Ingredient } from '../content';

const ML_PER_FL_OZ = 29.574;

/** How many of something make up a quantity. A hair over, from converting, is not one more. */
export function wholesIn(qty: number, size: number): number {
  return qty > 0 ? Math.max(1, Math.ceil(qty / size - 1e-6)) : 0;
}

function upTo(step: number, qty: number): number {
  return wholesIn(qty, step) * step;
}

function metricText(qty: number, unit: 'g' | 'ml'): string {
  const amount = upTo(qty > 1000 ? 50 : 5, qty);
  return amount < 1000 ? `${amount} ${unit}` : `${amount / 1000} ${unit === 'g' ? 'kg' : 'L'}`;
}

function usText(qty: number, unit: 'g' | 'ml'): string {
  // To the tenth first, so that 454 g is the pound it is sold as.
  const ounces = Math.round((qty / (unit === 'g' ? GRAMS_PER_OZ : ML_PER_FL_OZ)) * 10) / 10 || 0.1;
  const whole = upTo(ounces < 4 ? 1 / 2 : 1, ounces);
  if (unit === 'ml') return `${fractionText(whole)} fl oz`;
  if (whole < OZ_PER_LB) return `${fractionText(whole)} oz`;
  return `${fractionText(upTo(1 / 4, ounces / OZ_PER_LB))} lb`;
}

/** A summed quantity in a shopper's terms. Weights and volumes round up, so it is never short. */
export function quantityText(qty: number, ingredient: Ingredient, units: UnitSystem): string {
  const unit = ingredient.baseUnit;
  if (unit === 'piece') return amountText({ qty, unit }, ingredient, units);
  if (unit === 'tsp') {
    const tsp = qty > 2 * TSP_PER_TBSP ? upTo(TSP_PER_TBSP / 2, qty) : qty;
    return amountText({ qty: tsp, unit }, ingredient, 'metric');
  }
  return units === 'us' ? usText(qty, unit) : metricText(qty, unit);
}
