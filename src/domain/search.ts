import Fuse from 'fuse.js/basic';

import type { Ingredient, Recipe } from './content';
import { fold } from './words';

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
const WHOLE_WORD = 0;
const PART_OF_WORD = 1;
const IN_INGREDIENT = 100;
const NO_MATCH = Infinity;

const CONNECTIVES = ['and', 'with', 'on', 'of', 'the'];
const SHORTEST_TYPO = 4;

function wordsOf(text: string): string[] {
  return fold(text)
    .replace(/['’]/g, '')
    .split(/[\s!-/:-@[-`{-~“”–—]+/)
    .filter(Boolean);
}

function singular(word: string): string {
  return word
    .replace(/ies$/, 'y')
    .replace(/oes$/, 'o')
    .replace(/(...)s$/, '$1');
}

function namesOf({ name, plural = '', aliases }: Ingredient): string[] {
  return wordsOf([name, plural, ...aliases].join(' '));
}

/** Gives, for one typed word, the cost of its best match among some known words. */
function createMatcher(vocabulary: string[]) {
  const singulars = vocabulary.map(singular);
  // About one slip in four letters.
  const fuse = new Fuse(vocabulary, { threshold: 0.26, includeScore: true });

  function misspelled(typed: string): string[] {
    if (typed.length < SHORTEST_TYPO) return [];
    // Fuse matches inside longer words too, which would take "pork" for "porridge".
    const close = fuse.search(typed).filter(({ item }) => item.length <= typed.length * 1.4);
    return close.filter(({ score }) => score === close[0]?.score).map(({ item }) => item);
  }

  return (typed: string) => {
    const costs = new Map<string, number>();
    const stem = singular(typed);
    vocabulary.forEach((word, index) => {
      if (singulars[index] === stem) costs.set(word, WHOLE_WORD);
      else if (word.startsWith(typed)) costs.set(word, PART_OF_WORD);
    });
    if (costs.size === 0) misspelled(typed).forEach((word) => costs.set(word, PART_OF_WORD));
    return (words: readonly string[] = []) =>
      words.reduce((best, word) => Math.min(best, costs.get(word) ?? NO_MATCH), NO_MATCH);
  };
}

/**
 * Builds a search over recipes. Equal matches keep the order they are given in. Every name in the
 * `pantry` counts as a real word, so a food that no open recipe has is not mistaken for a typo.
 */
export function createSearch(entries: readonly Searchable[], pantry: readonly Ingredient[]) {
  const titles = entries.map(({ recipe }) => wordsOf(recipe.title));
  const names = new Map(pantry.map((ingredient) => [ingredient, namesOf(ingredient)]));
  const matcherFor = createMatcher([...new Set([...titles, ...names.values()].flat())]);

  return (query: string): Found[] => {
    const typed = wordsOf(query);
    const telling = typed.filter((word) => !CONNECTIVES.includes(word));
    const matchers = (telling.length > 0 ? telling : typed).map(matcherFor);
    const wordsMatched = (ingredient: Ingredient) =>
      matchers.filter((costIn) => costIn(names.get(ingredient)) < NO_MATCH).length;

    const scored = entries.map((entry, index) => {
      const through = new Set<Ingredient>();
      const costs = matchers.map((costIn) => {
        const inTitle = costIn(titles[index]);
        if (inTitle < NO_MATCH || entry.locked) return inTitle;
        const [best] = entry.ingredients
          .map((ingredient) => ({ ingredient, cost: costIn(names.get(ingredient)) }))
          .filter(({ cost }) => cost < NO_MATCH)
          .sort(
            (a, b) => wordsMatched(b.ingredient) - wordsMatched(a.ingredient) || a.cost - b.cost,
          );
        if (!best) return NO_MATCH;
        through.add(best.ingredient);
        return IN_INGREDIENT + best.cost;
      });
      return { entry, through: [...through], cost: costs.reduce((sum, cost) => sum + cost, 0) };
    });
    return scored.filter(({ cost }) => cost < NO_MATCH).sort((a, b) => a.cost - b.cost);
  };
}
