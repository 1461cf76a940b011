import type { Recipe } from './content';
import { withItem } from './lists';
import type { Cooking, Timer } from './records';

type Kitchen = readonly Cooking[];

const IDLE_LIMIT_MS = 12 * 60 * 60 * 1000;

export function freshCooking(recipeId: string, servings: number): Cooking {
  return { recipeId, step: 1, servings, gathered: [], timers: [], touchedAt: 0 };
}

export function cookingOf(kitchen: Kitchen, recipeId: string): Cooking | undefined {
  return kitchen.find((cooking) => cooking.recipeId === recipeId);
}

/** The step to show, even if an update has shortened the recipe since. */
export function stepReached(cooking: Cooking, recipe: Recipe): number {
  return Math.min(cooking.step, recipe.steps.length);
}

export function withCooking(kitchen: Kitchen, cooking: Cooking, now: number): Kitchen {
  const touched = { ...cooking, touchedAt: now };
  return withItem(kitchen, touched, ({ recipeId }) => recipeId === cooking.recipeId);
}

export function withoutCooking(kitchen: Kitchen, recipeId: string): Kitchen {
  return kitchen.filter((cooking) => cooking.recipeId !== recipeId);
}

/** A dish with a timer running is not idle, however long the timer is. */
function lastActive({ touchedAt, timers }: Cooking): number {
  return Math.max(touchedAt, ...timers.map((each) => (each.state === 'running' ? each.endsAt : 0)));
}

/** Ends the dishes that have been left alone. Returns the same list when there are none. */
export function withoutIdle(kitchen: Kitchen, now: number): Kitchen {
  const active = kitchen.filter((cooking) => now - lastActive(cooking) < IDLE_LIMIT_MS);
  return active.length === kitchen.length ? kitchen : active;
}

export function timerOn(cooking: Cooking, step: number): Timer | undefined {
  return cooking.timers.find((timer) => timer.step === step);
}

/** Sets a step's timer, or removes it. */
export function withTimer(cooking: Cooking, step: number, timer: Timer | undefined): Cooking {
  const onStep = (other: Timer) => other.step === step;
  const timers = timer
    ? withItem(cooking.timers, timer, onStep)
    : cooking.timers.filter((other) => !onStep(other));
  return { ...cooking, timers };
}
