import type { UnitSystem } from '../amounts';
import { titleName } from '../amountText';
import type { Ingredient } from '../content';
import { counted, slotText } from '../words';
import { rowState } from './checks';
import { type Need, plus } from './needs';
import { quantityText, wholesIn } from './storeAmounts';

export interface RowText {
  name: string;
  /** What to buy: "2 cans", "100 g more". */
  amount: string;
  /** Why: "Need 1½ · 3 meals". */
  detail: string;
}

export const NOTHING_TO_BUY = 'Use what’s left';

interface Whole {
  size: number;
  text: (count: number) => string;
}

/** The pack or piece that a food is sold by, if any. A staple's pack is probably open at home. */
function soldBy(ingredient: Ingredient, units: UnitSystem): Whole | undefined {
  const { pack, staple, baseUnit } = ingredient;
  if (pack && !staple) {
    return { size: pack.qty, text: (count) => counted(count, pack.name, pack.plural) };
  }
  if (baseUnit !== 'piece') return undefined;
  return { size: 1, text: (count) => quantityText(count, ingredient, units) };
}

/** "480 g, drained". */
export function neededText(qty: number, ingredient: Ingredient, units: UnitSystem): string {
  const quantity = quantityText(qty, ingredient, units);
  const { baseUnit, weighed } = ingredient;
  return weighed && baseUnit === 'g' ? `${quantity}, ${weighed}` : quantity;
}

export function rowText(need: Need, covered: number, units: UnitSystem): RowText {
  const { ingredient, total, uses } = need;
  const name = titleName(ingredient);
  const quantity = (qty: number) => quantityText(qty, ingredient, units);
  const whole = soldBy(ingredient, units);
  const toBuy = (bought: number) => {
    if (!whole) return quantity(plus(total, -bought));
    const count = wholesIn(total, whole.size) - wholesIn(bought, whole.size);
    return count > 0 ? whole.text(count) : '';
  };

  if (rowState(need, covered) === 'partial') {
    const more = toBuy(covered);
    return {
      name,
      amount: more ? `${more} more` : NOTHING_TO_BUY,
      detail: `${quantity(covered)} of ${quantity(total)} bought`,
    };
  }

  const [first, second] = uses;
  const meals = first && !second ? slotText(first.recipe) : `${uses.length} meals`;
  const amount = toBuy(0);
  if (amount === quantity(total)) return { name, amount, detail: meals };
  return { name, amount, detail: `Need ${neededText(total, ingredient, units)} · ${meals}` };
}
