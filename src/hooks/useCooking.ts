import { useCookbook } from '../context/CookbookContext';
import { useStore } from '../context/StoreContext';
import type { Recipe } from '../domain/content';
import { cookingOf, freshCooking, withCooking, withoutCooking, withTimer } from '../domain/cooking';
import type { Cooking, Timer } from '../domain/records';
import { useIsLocked } from './useAccess';
import { useRecords, useSelected } from './useRecords';

export interface DishUnderWay {
  recipe: Recipe;
  cooking: Cooking;
}

export interface DishTimer {
  key: string;
  recipe: Recipe;
  timer: Timer;
}

export function useCooking<T>(recipeId: string, select: (cooking: Cooking | undefined) => T): T {
  return useSelected('cooking', (kitchen) => select(cookingOf(kitchen, recipeId)));
}

export function useDishesUnderWay(): DishUnderWay[] {
  const { recipes } = useCookbook();
  const isLocked = useIsLocked();
  return useRecords('cooking').flatMap((cooking) => {
    const recipe = recipes.get(cooking.recipeId);
    return recipe && !isLocked(recipe) ? { recipe, cooking } : [];
  });
}

export function useTimers(): DishTimer[] {
  return useDishesUnderWay().flatMap(({ recipe, cooking }) =>
    cooking.timers.map((timer) => ({ key: `${recipe.id}:${timer.step}`, recipe, timer })),
  );
}

export function useCookingActions(recipeId: string) {
  const store = useStore();

  /** Changes the dish, starting it first if it is not under way. */
  function edit(change: (cooking: Cooking, now: number) => Cooking) {
    const now = Date.now();
    const fresh = freshCooking(recipeId, store.preferences.get().servings);
    store.cooking.update((kitchen) =>
      withCooking(kitchen, change(cookingOf(kitchen, recipeId) ?? fresh, now), now),
    );
  }

  return {
    edit,
    set: (fields: Partial<Cooking>) => edit((cooking) => ({ ...cooking, ...fields })),
    setTimer: (step: number, timerAt: (now: number) => Timer) =>
      edit((cooking, now) => withTimer(cooking, step, timerAt(now))),
    removeTimer: (step: number) => edit((cooking) => withTimer(cooking, step, undefined)),
    end: () => store.cooking.update((kitchen) => withoutCooking(kitchen, recipeId)),
  };
}
