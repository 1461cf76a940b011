import { useCookbook } from '../context/CookbookContext';
import { useServices } from '../context/ServicesContext';
import { useStore } from '../context/StoreContext';
import { type Day, dayOf, type Recipe } from '../domain/content';
import { cookingOf, withCooking, withoutCooking } from '../domain/cooking';
import { canUnmark, withCompleted, withCooked, withoutCompleted } from '../domain/progress';
import { hasFinished } from '../domain/timers';
import { counted, slotText } from '../domain/words';
import { showToast } from '../services/toast';

export function useProgressActions() {
  const cookbook = useCookbook();
  const { progress, cooking } = useStore();
  const { haptics } = useServices();

  function setCooked(recipe: Recipe, cooked: boolean) {
    haptics.tap();
    progress.update((all) => withCooked(all, dayOf(cookbook, recipe.day), recipe.id, cooked));
  }

  function undoComplete(day: Day) {
    progress.update((all) => withoutCompleted(all, day));
  }

  return {
    /** Also ends the dish if it is under way, with an Undo that brings back its step and timers. */
    markCooked(recipe: Recipe) {
      const underWay = cookingOf(cooking.get(), recipe.id);
      const wasCooked = progress.get().some(({ mealsCooked }) => mealsCooked.includes(recipe.id));
      setCooked(recipe, true);
      if (!underWay) return;
      cooking.update((kitchen) => withoutCooking(kitchen, recipe.id));
      const activeTimerCount = underWay.timers.filter(
        (timer) => !hasFinished(timer, Date.now()),
      ).length;
      const timerSuffix =
        activeTimerCount > 0 ? `, and ${counted(activeTimerCount, 'timer')} stopped` : '';
      showToast(`${slotText(recipe)} marked cooked${timerSuffix}`, () => {
        const now = Date.now();
        setCooked(recipe, wasCooked);
        cooking.update((kitchen) => withCooking(kitchen, underWay, now));
      });
    },
    unmarkCooked(recipe: Recipe) {
      if (canUnmark(progress.get(), dayOf(cookbook, recipe.day), recipe.id))
        setCooked(recipe, false);
      else showToast('A completed day keeps one cooked meal. Tap “Undo complete” first.');
    },
    complete(day: Day) {
      const completedAt = new Date().toISOString();
      haptics.tap();
      progress.update((all) => withCompleted(all, day, completedAt));
      showToast(`Day ${day.number} is done`, () => undoComplete(day));
    },
    undoComplete,
  };
}
