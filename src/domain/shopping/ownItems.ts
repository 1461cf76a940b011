import { withItem } from '../lists';
import { MAX_OWN_ITEM_LENGTH, type OwnItem } from '../records';
import { fold, tidy } from '../words';

export type OwnItems = readonly OwnItem[];

export const OWN_ITEMS_TITLE = 'Your items';
const MAX_OWN_ITEMS = 100;

function sameAs(text: string) {
  const folded = fold(text);
  return (item: OwnItem) => fold(item.text) === folded;
}

/** Why this text cannot be added, if it cannot. */
export function refusalOf(items: OwnItems, text: string): string | undefined {
  const { length } = tidy(text);
  if (length > MAX_OWN_ITEM_LENGTH) {
    return `That is ${length} characters. Shorten it to ${MAX_OWN_ITEM_LENGTH} or fewer.`;
  }
  if (length > 0 && items.length >= MAX_OWN_ITEMS && !items.some(sameAs(text))) {
    return `Your list holds ${MAX_OWN_ITEMS} items of your own. Delete one to add another.`;
  }
  return undefined;
}

/** Adds an item. A repeat unchecks the one that is there; blank or refused text changes nothing. */
export function withOwnItem(items: OwnItems, text: string): OwnItems {
  if (!fold(text) || refusalOf(items, text)) return items;
  const item = items.find(sameAs(text)) ?? { id: fold(text), text: tidy(text) };
  return withItem(items, { ...item, checked: false }, sameAs(text));
}

export function withOwnItemChecked(items: OwnItems, id: string, checked: boolean): OwnItems {
  return items.map((item) => (item.id === id ? { ...item, checked } : item));
}

/** Puts back what is missing from an earlier list, where it was, keeping every change since. */
export function withOwnItemsRestored(items: OwnItems, earlier: OwnItems): OwnItems {
  const restored = earlier.map((item) => items.find(sameAs(item.text)) ?? item);
  return [...new Set([...restored, ...items])];
}
