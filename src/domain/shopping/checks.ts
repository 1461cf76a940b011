import type { ShoppingCheck } from '../records';
import { type Need, plus } from './needs';
import { covers, type DayRange } from './ranges';

export type Checks = readonly ShoppingCheck[];
export type RowState = 'unchecked' | 'partial' | 'checked';

// Every row and counter looks at the checks after each tick, so each version is indexed once.
const indexes = new WeakMap<Checks, Map<string, ShoppingCheck[]>>();

function byIngredient(checks: Checks): Map<string, ShoppingCheck[]> {
  let index = indexes.get(checks);
  if (!index) {
    index = new Map();
    for (const check of checks) {
      const same = index.get(check.ingredientId);
      if (same) same.push(check);
      else index.set(check.ingredientId, [check]);
    }
    indexes.set(checks, index);
  }
  return index;
}

/** The checks behind one row: its ingredient, on the days that need it. */
export function checksOf(need: Need, checks: Checks): Checks {
  const ofIngredient = byIngredient(checks).get(need.ingredient.id) ?? [];
  return ofIngredient.filter(({ day }) => need.byDay.has(day));
}

function boughtFor(need: Need, day: number, checks: Checks): number {
  const { id, baseUnit } = need.ingredient;
  const check = byIngredient(checks)
    .get(id)
    ?.find((each) => each.day === day);
  return check?.checked && check.unit === baseUnit ? check.qty : 0;
}

/** How much of a need is bought. One day's surplus may be eaten, so it never covers another day. */
export function coveredQty(need: Need, checks: Checks): number {
  let covered = 0;
  need.byDay.forEach((qty, day) => {
    covered = plus(covered, Math.min(qty, boughtFor(need, day, checks)));
  });
  return covered;
}

export function rowState(need: Need, covered: number): RowState {
  if (covered === 0) return 'unchecked';
  return covered < need.total ? 'partial' : 'checked';
}

export function isChecked(need: Need, checks: Checks): boolean {
  return rowState(need, coveredQty(need, checks)) === 'checked';
}

export function countChecked(needs: readonly Need[], checks: Checks): number {
  return needs.filter((need) => isChecked(need, checks)).length;
}

/** What a row's checks become when it is tapped. */
export function afterTap(need: Need, checks: Checks): Checks {
  if (isChecked(need, checks)) return [];
  return [...need.byDay].map(([day, qty]) => ({
    day,
    ingredientId: need.ingredient.id,
    checked: true,
    qty: Math.max(qty, boughtFor(need, day, checks)),
    unit: need.ingredient.baseUnit,
  }));
}

/** Whether tapping a row twice leaves it as it was, amounts included. */
export function tapsBack(need: Need, checks: Checks): boolean {
  return (
    coveredQty(need, checks) === 0 ||
    [...need.byDay].every(([day, qty]) => boughtFor(need, day, checks) === qty)
  );
}

/** Puts `row` in the place of one row's checks, leaving every other check alone. */
export function withRow(checks: Checks, need: Need, row: Checks): Checks {
  const replaced = checksOf(need, checks);
  return checks.filter((check) => !replaced.includes(check)).concat(row);
}

export function withoutDays(checks: Checks, range: DayRange): Checks {
  return checks.filter(({ day }) => !covers(range, day));
}

/** Brings back the checks that clearing a range removed, keeping any made since. */
export function withDaysRestored(checks: Checks, earlier: Checks, range: DayRange): Checks {
  const madeSince = ({ day, ingredientId }: ShoppingCheck) =>
    byIngredient(checks)
      .get(ingredientId)
      ?.some((check) => check.day === day);
  return checks.concat(earlier.filter((check) => covers(range, check.day) && !madeSince(check)));
}
