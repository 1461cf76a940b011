// Prints the plan's nutrition per person and day, as the Markdown table of docs/content.md.
import type { Nutrient } from '../src/domain/nutrition';
import { cookbook } from './cookbook';
import { markdownTable } from './markdownTable';
import { dailyMean, dayTotal } from './planFigures';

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
