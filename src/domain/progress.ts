import type { Day, Recipe } from './content';
import { withItem, withMember } from './lists';
import type { DayProgress } from './records';

type Progress = readonly DayProgress[];

export function progressOn(progress: Progress, day: number): DayProgress {
  return (
    progress.find((entry) => entry.day === day) ?? { day, state: 'available', mealsCooked: [] }
  );
}

export function isCompleted(progress: Progress, day: number): boolean {
  return progressOn(progress, day).state === 'completed';
}

export function completedCount(progress: Progress, days: readonly Day[]): number {
  return days.filter((day) => isCompleted(progress, day.number)).length;
}

/** The ids of a day's cooked meals, leaving out any that the day no longer has. */
export function cookedMeals(progress: Progress, day: Day): string[] {
  const { mealsCooked } = progressOn(progress, day.number);
  return Object.values(day.mealIds).filter((id) => mealsCooked.includes(id));
}

export function cookedCount(progress: Progress, days: readonly Day[]): number {
  return days.flatMap((day) => cookedMeals(progress, day)).length;
}

function withEntry(progress: Progress, entry: DayProgress): Progress {
  return withItem(progress, entry, ({ day }) => day === entry.day);
}

function stillOpen(day: number, mealsCooked: string[]): DayProgress {
  return { day, state: mealsCooked.length > 0 ? 'in_progress' : 'available', mealsCooked };
}

/** A completed day keeps at least one cooked meal. */
export function canUnmark(progress: Progress, day: Day, recipeId: Recipe['id']): boolean {
  return (
    !isCompleted(progress, day.number) || cookedMeals(progress, day).some((id) => id !== recipeId)
  );
}

export function withCooked(
  progress: Progress,
  day: Day,
  recipeId: Recipe['id'],
  cooked: boolean,
): Progress {
  if (!cooked && !canUnmark(progress, day, recipeId)) return progress;
  const entry = progressOn(progress, day.number);
  const mealsCooked = withMember(cookedMeals(progress, day), recipeId, cooked);
  return withEntry(
    progress,
    entry.state === 'completed' ? { ...entry, mealsCooked } : stillOpen(day.number, mealsCooked),
  );
}

export function withCompleted(progress: Progress, day: Day, completedAt: string): Progress {
  const mealsCooked = cookedMeals(progress, day);
  if (mealsCooked.length === 0) return progress;
  return withEntry(progress, { day: day.number, state: 'completed', mealsCooked, completedAt });
}

export function withoutCompleted(progress: Progress, day: Day): Progress {
  return withEntry(progress, stillOpen(day.number, cookedMeals(progress, day)));
}
