import type { Ingredient, Recipe } from './content';
import { createWordMatcher, NO_MATCH, wordsOf } from './wordMatching';

export interface Searchable {
  recipe: Recipe;
  locked: boolean;
  /** What it is cooked with, after swaps. Never searched while the recipe is locked. */
  ingredients: readonly Ingredient[];
}

export interface Found {
  entry: Searchable;
  /** The ingredients that matched the words its title did not. */
  through: Ingredient[];
}

// A lower cost ranks higher. One word found only in an ingredient outweighs any number of prefixes.
const IN_INGREDIENT = 100;

const FILLERS = ['a', 'and', 'in', 'of', 'on', 'recipe', 'recipes', 'the', 'with'];

/**
 * The words that name an ingredient, and those of them that name it `alone`. A word from a title
 * that only qualifies one of its other names does not: "salad" means a dish, not "salad onions".
 */
function namesOf({ name, plural = '', kind = '', aliases }: Ingredient, titleWords: Set<string>) {
  const own = wordsOf(`${name} ${plural} ${kind}`);
  const others = aliases.map(wordsOf);
  const telling = others.flatMap((words) =>
    words.filter((word) => word === words.at(-1) || !titleWords.has(word)),
  );
  return { all: [...own, ...others.flat()], alone: [...own, ...telling] };
}

/**
 * Builds a search over recipes. Equal matches keep the order they are given in. Every name in the
 * `pantry` counts as a real word, so a food that no open recipe has is not mistaken for a typo.
 */
export function createSearch(entries: readonly Searchable[], pantry: readonly Ingredient[]) {
  const titles = entries.map(({ recipe }) => wordsOf(recipe.title));
  const titleWords = new Set(titles.flat());
  const names = new Map(pantry.map((ingredient) => [ingredient, namesOf(ingredient, titleWords)]));
  const foodWords = [...names.values()].flatMap(({ all }) => all);
  const { respaced, matcherFor } = createWordMatcher([...new Set([...titleWords, ...foodWords])]);

  return (query: string): Found[] => {
    const typed = respaced(wordsOf(query));
    const telling = typed.filter((word) => !FILLERS.includes(word));
    const matchers = (telling.length > 0 ? telling : typed).map(matcherFor);
    const foods = new Map(
      [...names].map(([ingredient, { all, alone }]) => {
        const matched = matchers.filter((costIn) => costIn(all) < NO_MATCH).length;
        return [ingredient, { matched, words: matched > 1 ? all : alone }];
      }),
    );

    const scored = entries.map((entry, index) => {
      const through = new Set<Ingredient>();
      const costs = matchers.map((costIn) => {
        const inTitle = costIn(titles[index]);
        if (inTitle < NO_MATCH || entry.locked) return inTitle;
        const [best] = entry.ingredients
          .map((ingredient) => {
            const { matched = 0, words } = foods.get(ingredient) ?? {};
            return { ingredient, matched, cost: costIn(words) };
          })
          .filter(({ cost }) => cost < NO_MATCH)
          .sort((a, b) => b.matched - a.matched || a.cost - b.cost);
        if (!best) return NO_MATCH;
        through.add(best.ingredient);
        return IN_INGREDIENT + best.cost;
      });
      return { entry, through: [...through], cost: costs.reduce((sum, cost) => sum + cost, 0) };
    });
    return scored.filter(({ cost }) => cost < NO_MATCH).sort((a, b) => a.cost - b.cost);
  };
}
