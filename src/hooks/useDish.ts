import { useCookbook } from '../context/CookbookContext';
import { known, type Recipe } from '../domain/content';
import { type ResolvedRecipe, resolveRecipe } from '../domain/resolveRecipe';
import { useSwaps } from './useSwaps';

export function useRecipe(id: string): Recipe {
  return known(useCookbook().recipes.get(id), `recipe "${id}"`);
}

/** A recipe as this cook makes it: scaled, and with their swaps. */
export function useDish(recipe: Recipe, servings: number): ResolvedRecipe {
  const cookbook = useCookbook();
  const swaps = useSwaps();
  return resolveRecipe(cookbook, recipe, servings, swaps);
}
