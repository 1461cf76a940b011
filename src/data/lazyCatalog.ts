import type { Catalog } from '../domain/content';

/** A catalog that calls each loader in `loadersById` on the first read of its id, and caches the item. */
export function createLazyCatalog<Item>(
  loadersById: ReadonlyMap<string, () => Item>,
): Catalog<Item> {
  const cache = new Map<string, Item>();

  function getOrLoadItem(id: string, loadItem: () => Item): Item {
    const item = cache.get(id) ?? loadItem();
    cache.set(id, item);
    return item;
  }

  return {
    size: loadersById.size,
    has: (id) => loadersById.has(id),
    get(id) {
      const loadItem = loadersById.get(id);
      return loadItem && getOrLoadItem(id, loadItem);
    },
    values: () => [...loadersById].map(([id, loadItem]) => getOrLoadItem(id, loadItem)),
  };
}
