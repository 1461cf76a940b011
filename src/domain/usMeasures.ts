import {
  type Amount,
  GRAMS_PER_OZ,
  inBaseUnit,
  ML_PER_CUP,
  OZ_PER_LB,
  TSP_PER_CUP,
  TSP_PER_TBSP,
} from './amounts';
import type { Ingredient } from './content';

export interface UsAmount {
  qty: number;
  unit: 'cup' | 'tbsp' | 'tsp' | 'lb' | 'oz';
}

interface Measure {
  unit: UsAmount['unit'];
  /** In teaspoons for a volume, in ounces for a weight. */
  size: number;
  /** The least that anyone would measure with it. */
  least: number;
  /** The parts of one that a kitchen can measure. */
  marks: readonly number[];
}

const QUARTERS = [0, 1 / 4, 1 / 2, 3 / 4, 1];
const THIRDS = [1 / 3, 2 / 3];

const CUP: Measure = {
  unit: 'cup',
  size: TSP_PER_CUP,
  least: 1 / 4,
  marks: [...QUARTERS, ...THIRDS, 1 / 8],
};

const VOLUMES: readonly Measure[] = [
  CUP,
  { unit: 'tbsp', size: TSP_PER_TBSP, least: 1, marks: [0, 1 / 2, 1] },
  { unit: 'tbsp', size: TSP_PER_TBSP, least: 1, marks: THIRDS },
  { unit: 'tsp', size: 1, least: 1 / 4, marks: QUARTERS },
  { unit: 'tsp', size: 1, least: 1 / 8, marks: [1 / 8] },
];

const WEIGHTS: readonly Measure[] = [
  { unit: 'lb', size: OZ_PER_LB, least: 1, marks: QUARTERS },
  { unit: 'oz', size: 1, least: 5, marks: [0, 1] },
  { unit: 'oz', size: 1, least: 1 / 4, marks: QUARTERS },
  { unit: 'oz', size: 1, least: 1 / 8, marks: [1 / 8, ...THIRDS] },
];

/** A closer fit is tried first, so that a grain and its water do not drift far apart. */
const TOLERANCES = [0.07, 0.1];

function nearestMark(exact: number, { least, marks }: Measure): number {
  const whole = Math.floor(exact);
  const nearest = marks
    .map((mark) => whole + mark)
    .reduce((best, qty) => (Math.abs(qty - exact) <= Math.abs(best - exact) ? qty : best));
  return Math.max(least, nearest);
}

function largestThatFits(total: number, measures: readonly Measure[]): UsAmount | undefined {
  for (const tolerance of TOLERANCES) {
    for (const measure of measures) {
      const exact = total / measure.size;
      const qty = nearestMark(exact, measure);
      if (Math.abs(qty - exact) <= exact * tolerance) return { qty, unit: measure.unit };
    }
  }
  return undefined;
}

/**
 * An amount as a US kitchen measures it. Undefined for pieces and a few spoons, which need no
 * converting, and for an amount so small that no US measure comes close to it.
 */
export function inUsMeasure(amount: Amount, food: Ingredient): UsAmount | undefined {
  const { qty, unit } = inBaseUnit(amount);
  if (unit === 'piece') return undefined;
  if (unit === 'tsp') return qty < TSP_PER_CUP / 2 ? undefined : largestThatFits(qty, [CUP]);
  const perCup = unit === 'ml' ? ML_PER_CUP : food.gramsPerCup;
  return perCup
    ? largestThatFits((qty / perCup) * TSP_PER_CUP, VOLUMES)
    : largestThatFits(qty / GRAMS_PER_OZ, WEIGHTS);
}
