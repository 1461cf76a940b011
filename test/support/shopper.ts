import { afterTap, coveredQty, rowState, withRow } from '../../src/domain/shopping/checks';
import { needsFor } from '../../src/domain/shopping/needs';
import { rowText } from '../../src/domain/shopping/rowText';

/** A shopping list's needs, by ingredient id. */
export function listOf(cookbook, { first = 1, last = first, servings = 2, swaps = [] } = {}) {
  const needs = needsFor(cookbook, { first, last }, servings, swaps);
  return Object.fromEntries(needs.map((need) => [need.ingredient.id, need]));
}

export function tick(need, checks = []) {
  return withRow(checks, need, afterTap(need, checks));
}

/** A row as the shopper reads it. */
export function rowOf(need, checks = [], units = 'metric') {
  const covered = coveredQty(need, checks);
  return { state: rowState(need, covered), ...rowText(need, covered, units) };
}
