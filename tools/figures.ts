// Prints the plan's nutrition per person and day, as the Markdown table of docs/content.md.
import { dailyMean, dayTotal } from './planFigures';
import days from '../src/data/days.json';
import { ingredients } from '../src/data/ingredients';
import { loadCookbook } from '../src/data/loadCookbook';
import { recipes } from '../src/data/recipes';
import type { Nutrient } from '../src/domain/nutrition';

const COLUMNS: readonly { heading: string; nutrient: Nutrient; decimals: number }[] = [
  { heading: 'Energy, kcal', nutrient: 'energyKcal100g', decimals: 0 },
  { heading: 'Protein, g', nutrient: 'protein100g', decimals: 0 },
  { heading: 'Fiber, g', nutrient: 'fiber100g', decimals: 0 },
  { heading: 'Sodium, mg', nutrient: 'sodiumMg100g', decimals: 0 },
  { heading: 'Saturated fat, g', nutrient: 'saturatedFat100g', decimals: 1 },
  { heading: 'Iron, mg', nutrient: 'ironMg100g', decimals: 1 },
  { heading: 'Calcium, mg', nutrient: 'calciumMg100g', decimals: 0 },
];

function row(label: string, figureOf: (nutrient: Nutrient) => number): string[] {
  const cells = COLUMNS.map(({ nutrient, decimals }) =>
    figureOf(nutrient).toLocaleString('en-US', {
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    }),
  );
  return [label, ...cells];
}

function markdownTable(headings: readonly string[], rows: readonly string[][]): string {
  const widths = headings.map((heading, column) =>
    Math.max(heading.length, ...rows.map((cells) => cells[column]?.length ?? 0)),
  );
  const rule = widths.map((width) => ':'.padStart(width, '-'));
  return [headings, rule, ...rows]
    .map((cells) => cells.map((cell, column) => cell.padStart(widths[column] ?? 0)))
    .map((cells) => `| ${cells.join(' | ')} |`)
    .join('\n');
}

// Only the app's bundler can load the picture files, and the figures do not need them.
const pictures = Object.fromEntries(
  recipes.map(({ imageAsset }) => [imageAsset, { large: 0, small: 0 }]),
);
const cookbook = loadCookbook({ days, recipes, ingredients, pictures });

console.log(
  markdownTable(
    ['Day', ...COLUMNS.map(({ heading }) => heading)],
    [
      ...cookbook.days.map((day) =>
        row(String(day.number), (nutrient) => dayTotal(cookbook, day, nutrient)),
      ),
      row('Mean', (nutrient) => dailyMean(cookbook, nutrient)),
    ],
  ),
);
