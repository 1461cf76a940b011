import type { Ingredient } from './content';
import { ALLERGENS } from './contentSchema';
import type { ResolvedRecipe } from './resolveRecipe';
import { ALLERGEN_NAMES, listed } from './words';

export interface Cautions {
  /** "Contains milk and soy." Absent where no listed allergen is known. */
  contains?: string;
  notes: string[];
}

/** "milk and soy", or an empty text where none of these foods has a listed allergen. */
export function allergenText(ingredients: readonly Ingredient[]): string {
  const present = ALLERGENS.filter((allergen) =>
    ingredients.some(({ allergens }) => allergens.includes(allergen)),
  );
  return listed(present.map((allergen) => ALLERGEN_NAMES[allergen]));
}

export function cautionsFor(
  ingredients: readonly Ingredient[],
  others: readonly string[] = [],
): Cautions {
  const allergens = allergenText(ingredients);
  return {
    contains: allergens ? `Contains ${allergens}.` : undefined,
    notes: [
      ...new Set(['Check labels.', ...ingredients.flatMap(({ cautions }) => cautions), ...others]),
    ],
  };
}

/** The cautions of a recipe joined with those of the ingredients it really uses. */
export function recipeCautions({ recipe, lines }: ResolvedRecipe): Cautions {
  return cautionsFor(
    lines.map(({ ingredient }) => ingredient),
    recipe.cautions,
  );
}
