import { cookbook, expectNoFaults, ingredients, recipes, typedIn } from './cookbook';

const HEALTH_CLAIMS =
  /\b(detox\w*|cleans(e|ing)|health\w*|superfood\w*|nutritious|weight loss|lose weight|slimming|guilt\w*|immun\w+|metabolism|antioxidants?|inflamm\w+|cholesterol|gut|digestion|good for you)\b/gi;
const PROMISES = /\b(safe for|free from|allergen-free|allergy-friendly)\b/gi;
const BRITISH =
  /\b(aubergines?|courgettes?|rocket|spring onions?|chill(i|ies)|yoghurt|wholemeal|tinned|hob|cling film|kitchen paper|\w*(colour|flavour|savour)\w*|centres?|fibre|litres?|grey|labelled|mould|omelettes?|(caramel|pasteur)is\w+)\b/gi;

function recipeTexts({ title, intro, cautions, ingredients: lines, steps }) {
  const swaps = lines.flatMap((line) => line.swaps);
  const allSteps = [...steps, ...swaps.flatMap((swap) => Object.values(swap.steps ?? {}))];
  return [
    title,
    intro,
    ...cautions,
    ...[...lines, ...swaps].flatMap(({ note, reason }) => [note, reason]),
    ...allSteps.flatMap(({ text, timerName }) => [text, timerName]),
  ];
}

// Aliases are left out: they are where British names belong.
const pages = [
  ...cookbook.days.map(({ number, theme, prepNotes, shoppingNote }) => ({
    number,
    texts: [theme, ...prepNotes, shoppingNote],
  })),
  ...recipes.map((recipe) => ({ id: recipe.id, texts: recipeTexts(recipe) })),
  ...ingredients.map(({ id, name, about, storage, prepTips, cautions }) => ({
    id,
    texts: [name, about, storage, ...prepTips, ...cautions],
  })),
];

test.each([
  ['claims nothing about health or weight', HEALTH_CLAIMS],
  ['promises nothing to someone with an allergy', PROMISES],
  ['is in US English', BRITISH],
  ['has no straight quotes or stray spaces', /\w*['"]\w*|\w* {2}\w*|^ | $|\w* [,.]/g],
])('the cookbook %s', (_, pattern) => {
  expectNoFaults(pages, ({ texts }) =>
    texts
      .flatMap((text = '') => typedIn(text).match(pattern) ?? [])
      .map((words) => `says "${words}"`),
  );
});
