import { useMemo } from 'react';

import { useCookbook } from '../../context/CookbookContext';
import type { MealType } from '../../domain/content';
import { resolveRecipe } from '../../domain/resolveRecipe';
import { createSearch, type Found } from '../../domain/search';
import { useIsLocked } from '../../hooks/useAccess';
import { useSelected } from '../../hooks/useRecords';
import { useSwaps } from '../../hooks/useSwaps';

export interface Filters {
  query: string;
  mealType?: MealType;
  savedOnly: boolean;
}

export const NO_FILTERS: Filters = { query: '', savedOnly: false };

function useSearch() {
  const cookbook = useCookbook();
  const swaps = useSwaps();
  const isLocked = useIsLocked();
  return useMemo(() => {
    const entries = [...cookbook.recipes.values()].map((recipe) => ({
      recipe,
      locked: isLocked(recipe),
      ingredients: resolveRecipe(cookbook, recipe, recipe.baseServings, swaps).lines.map(
        ({ ingredient }) => ingredient,
      ),
    }));
    entries.sort((a, b) => Number(a.locked) - Number(b.locked));
    return createSearch(entries, [...cookbook.ingredients.values()]);
  }, [cookbook, isLocked, swaps]);
}

/** The recipes that pass the filters, best match first. */
export function useLibrary({ query, mealType, savedOnly }: Filters): Found[] {
  const search = useSearch();
  const saved = useSelected('saved', (all) => (savedOnly ? all : undefined));
  const savedIds = saved && new Set(saved.map(({ recipeId }) => recipeId));
  return search(query).filter(
    ({ entry: { recipe } }) =>
      (!mealType || recipe.mealType === mealType) && (!savedIds || savedIds.has(recipe.id)),
  );
}
