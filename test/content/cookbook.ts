import { cookbookFiles } from '../../src/data/cookbookFiles';
import { loadCookbook } from '../../src/data/loadCookbook';
import { MAX_SERVINGS, MIN_SERVINGS } from '../../src/domain/amounts';
import { parseReferences } from '../../src/domain/references';
import { resolveRecipe } from '../../src/domain/resolveRecipe';

export const cookbook = loadCookbook(cookbookFiles);
export const recipes = [...cookbook.recipes.values()];
export const ingredients = [...cookbook.ingredients.values()];

export const SERVINGS = Array.from(
  { length: MAX_SERVINGS - MIN_SERVINGS + 1 },
  (_, index) => MIN_SERVINGS + index,
);

function versionOf(recipe, line?, swap?) {
  const choices = swap
    ? [{ recipeId: recipe.id, ingredientId: line.ingredientId, replacementId: swap.ingredientId }]
    : [];
  const dishFor = (servings) => resolveRecipe(cookbook, recipe, servings, choices);
  const dish = dishFor(recipe.baseServings);
  return {
    id: swap ? `${recipe.id} with ${swap.ingredientId} for ${line.ingredientId}` : recipe.id,
    recipe,
    line,
    swap,
    choices,
    dishFor,
    dish,
    foods: dish.lines.map(({ ingredient }) => ingredient),
    /** As the author wrote them, references and all. */
    steps: recipe.steps.map(({ order, ...step }) => ({ order, ...(swap?.steps?.[order] ?? step) })),
  };
}

/** Each recipe as written. */
export const originals = recipes.map((recipe) => versionOf(recipe));

/** Each recipe under each one of its swaps. */
export const swapped = recipes.flatMap((recipe) =>
  recipe.ingredients.flatMap((line) => line.swaps.map((swap) => versionOf(recipe, line, swap))),
);

export const versions = [...originals, ...swapped];

export function referencesIn(text) {
  return parseReferences(text).filter((piece) => typeof piece !== 'string');
}

/** The words that the author typed, with a mark where each reference stands. */
export function typedIn(text) {
  return parseReferences(text)
    .map((piece) => (typeof piece === 'string' ? piece : '§'))
    .join('');
}

/**
 * Fails with one line for each fault, led by the id of its subject. `check` gives a fault, a list
 * of them, or something falsy where all is well.
 */
export function expectNoFaults(subjects, check) {
  expect(subjects.length).toBeGreaterThan(0);
  const faults = subjects.flatMap((subject) =>
    [check(subject)]
      .flat(Infinity)
      .filter(Boolean)
      .map((fault) => `${subject.id ?? `Day ${subject.number}`}: ${fault}`),
  );
  expect([...new Set(faults)]).toEqual([]);
}
