import { useMemo } from 'react';

import type { OwnItem } from '../../domain/records';
import { isChecked } from '../../domain/shopping/checks';
import { byAisle, type Need, type Section } from '../../domain/shopping/needs';
import { usePreference } from '../../hooks/usePreference';
import { useRecords, useSelected } from '../../hooks/useRecords';

export type ListItem = { key: string } & (
  | { type: 'aisle'; section: Section }
  | { type: 'need'; need: Need; first: boolean; last: boolean }
  | { type: 'ownHeading' }
  | { type: 'own'; item: OwnItem; first: boolean }
);

/** Keeps an item of the shopper's own apart from an ingredient of the same name. */
export function ownKey(id: string): string {
  return `own ${id}`;
}

function planItems(sections: readonly Section[], hiddenIds: Set<string>): ListItem[] {
  return sections.flatMap((section): ListItem[] => {
    const shown = section.needs.filter(({ ingredient }) => !hiddenIds.has(ingredient.id));
    if (shown.length === 0) return [];
    const rows = shown.map((need, index): ListItem => {
      const [first, last] = [index === 0, index === shown.length - 1];
      return { type: 'need', key: need.ingredient.id, need, first, last };
    });
    return [{ type: 'aisle', key: section.title, section }, ...rows];
  });
}

/** The list as one flat run of headings and rows. A tick changes it only when it hides a row. */
export function useListItems(needs: readonly Need[], lingering: readonly string[]): ListItem[] {
  const hideChecked = usePreference('hideChecked');
  const mayHide = (id: string) => hideChecked && !lingering.includes(id);
  const hidden = useSelected('checks', (checks) =>
    needs
      .filter((need) => mayHide(need.ingredient.id) && isChecked(need, checks))
      .map(({ ingredient }) => ingredient.id)
      .join(),
  );
  const sections = useMemo(() => byAisle(needs), [needs]);
  const plan = useMemo(() => planItems(sections, new Set(hidden.split(','))), [sections, hidden]);
  const own = useRecords('ownItems')
    .filter(({ id, checked }) => !(checked && mayHide(ownKey(id))))
    .map((item, index): ListItem => ({
      type: 'own',
      key: ownKey(item.id),
      item,
      first: index === 0,
    }));
  return [...plan, { type: 'ownHeading', key: 'ownHeading' }, ...own];
}
