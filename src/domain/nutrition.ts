import { gramsOf } from './amounts';
import type { Ingredient } from './content';
import type { ResolvedRecipe } from './resolveRecipe';

/** The name of one of an ingredient's figures per 100 g. */
export type Nutrient = Extract<keyof Ingredient, `${string}100g`>;

/** How much of a nutrient one serving has, from the figures that are known. */
export function perServing({ recipe, lines }: ResolvedRecipe, nutrient: Nutrient): number {
  const total = lines.reduce(
    (sum, { baseAmount, ingredient }) =>
      sum + ((gramsOf(baseAmount, ingredient) ?? 0) * (ingredient[nutrient] ?? 0)) / 100,
    0,
  );
  return total / recipe.baseServings;
}
