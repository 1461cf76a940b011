import type { BaseUnit, Ingredient, Unit } from './content';

export interface Amount<U extends Unit = Unit> {
  qty: number;
  unit: U;
}

export const UNIT_SYSTEMS = ['metric', 'us'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const MIN_SERVINGS = 1;
export const MAX_SERVINGS = 8;

export const TSP_PER_TBSP = 3;
export const TSP_PER_CUP = 48;
export const ML_PER_CUP = 240;
export const GRAMS_PER_OZ = 28.35;
export const OZ_PER_LB = 16;

// Lets a tie that floating point puts a hair under its true value still round up.
const NUDGE = 1e-9;

/** Rounds to a tenth of a gram or milliliter, or a quarter of a piece or spoon. Never to zero. */
function rounded({ qty, unit }: Amount): Amount {
  const parts = unit === 'g' || unit === 'ml' ? 10 : 4;
  return { qty: Math.max(1, Math.round(qty * parts + NUDGE)) / parts, unit };
}

/** Always give this the amount as written: scaling a rounded amount compounds the rounding. */
export function scaled({ qty, unit }: Amount, factor: number): Amount {
  return rounded({ qty: qty * factor, unit });
}

export function inBaseUnit({ qty, unit }: Amount): Amount<BaseUnit> {
  return unit === 'tbsp' ? { qty: qty * TSP_PER_TBSP, unit: 'tsp' } : { qty, unit };
}

/** The weight of an amount, or undefined where the ingredient lacks the household weight for it. */
export function gramsOf(amount: Amount, ingredient: Ingredient): number | undefined {
  const { qty, unit } = inBaseUnit(amount);
  const { gramsPerCup, gramsPerPiece } = ingredient;
  switch (unit) {
    case 'g':
      return qty;
    case 'piece':
      return gramsPerPiece && qty * gramsPerPiece;
    case 'ml':
      return gramsPerCup && (qty / ML_PER_CUP) * gramsPerCup;
    case 'tsp':
      return gramsPerCup && (qty / TSP_PER_CUP) * gramsPerCup;
  }
}
