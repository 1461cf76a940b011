import type { UnitSystem } from '../amounts';
import { peopleText } from '../words';
import { type Checks, coveredQty, isChecked } from './checks';
import { byAisle, type Need } from './needs';
import { OWN_ITEMS_TITLE, type OwnItems } from './ownItems';
import { type DayRange, rangeText } from './ranges';
import { NOTHING_TO_BUY, rowText } from './rowText';

interface List {
  range: DayRange;
  servings: number;
  units: UnitSystem;
  needs: readonly Need[];
  checks: Checks;
  ownItems: OwnItems;
}

/** What is left to buy as plain text by aisle, or undefined when nothing is. */
export function shareText(list: List): string | undefined {
  const { range, servings, units, needs, checks, ownItems } = list;
  const aisles = byAisle(needs.filter((need) => !isChecked(need, checks))).map((section) => ({
    title: section.title,
    lines: section.needs
      .map((need) => rowText(need, coveredQty(need, checks), units))
      .filter(({ amount }) => amount !== NOTHING_TO_BUY)
      .map(({ name, amount }) => `${name}: ${amount}`),
  }));
  const own = ownItems.filter(({ checked }) => !checked).map(({ text }) => text);
  const blocks = [...aisles, { title: OWN_ITEMS_TITLE, lines: own }]
    .filter(({ lines }) => lines.length > 0)
    .map(({ title, lines }) => [title, ...lines.map((line) => `- ${line}`)].join('\n'));
  if (blocks.length === 0) return undefined;
  return [`Sorrel shopping: ${rangeText(range)}, for ${peopleText(servings)}`, ...blocks].join(
    '\n\n',
  );
}
