import { inBaseUnit } from './amounts';
import type { Cookbook, RecipeFile, WrittenStep } from './content';
import { parseReferences } from './references';

function portionFaults(recipe: RecipeFile, ingredients: Cookbook['ingredients']): string[] {
  const seen = new Set<string>();
  return recipe.ingredients
    .flatMap((line) => [line, ...line.swaps])
    .flatMap((portion) => {
      const id = portion.ingredientId;
      const ingredient = ingredients.get(id);
      if (!ingredient) return `"${id}" is not an ingredient`;
      if (seen.has(id)) return `"${id}" is listed twice, as a line or a swap`;
      seen.add(id);
      if (inBaseUnit(portion).unit === ingredient.baseUnit) return [];
      return `"${id}" is given in ${portion.unit} but is measured in ${ingredient.baseUnit}`;
    });
}

function stepFaults(step: WrittenStep, where: string, lineIds: Set<string>): string[] {
  const faults = parseReferences(`${step.text} ${step.timerName ?? ''}`).flatMap((piece) => {
    if (typeof piece === 'string') {
      return /[{}]/.test(piece) ? `${where} has a malformed reference: ${piece}` : [];
    }
    return lineIds.has(piece.lineId) ? [] : `${where} refers to unlisted "${piece.lineId}"`;
  });
  if (!step.timerSeconds !== !step.timerName) {
    faults.push(`${where} needs both timerSeconds and timerName, or neither`);
  }
  return faults;
}

function rewriteFaults(recipe: RecipeFile, lineIds: Set<string>): string[] {
  const faults: string[] = [];
  // Any two lines can be swapped at once, so only one line's swaps may rewrite a given step.
  const rewrittenBy = new Map<string, string>();
  for (const { ingredientId: lineId, swaps } of recipe.ingredients) {
    for (const swap of swaps) {
      for (const [order, step] of Object.entries(swap.steps ?? {})) {
        const where = `step ${order} of the "${swap.ingredientId}" swap`;
        const owner = rewrittenBy.get(order) ?? lineId;
        rewrittenBy.set(order, owner);
        if (owner !== lineId) faults.push(`${where} is also rewritten by a swap of "${owner}"`);
        if (Number(order) > recipe.steps.length) faults.push(`${where} replaces no step`);
        faults.push(...stepFaults(step, where, lineIds));
      }
    }
  }
  return faults;
}

/** What is wrong with the references and units of a recipe whose shape is right. */
export function recipeFaults(recipe: RecipeFile, ingredients: Cookbook['ingredients']): string[] {
  const lineIds = new Set(recipe.ingredients.map(({ ingredientId }) => ingredientId));
  return [
    ...portionFaults(recipe, ingredients),
    ...recipe.steps.flatMap((step, index) => stepFaults(step, `step ${index + 1}`, lineIds)),
    ...rewriteFaults(recipe, lineIds),
  ];
}
