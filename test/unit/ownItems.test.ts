import {
  refusalOf,
  withOwnItem,
  withOwnItemChecked,
  withOwnItemsRestored,
} from '../../src/domain/shopping/ownItems';

const added = (...texts) => texts.reduce((items, text) => withOwnItem(items, text), []);
const textsOf = (items) => items.map(({ text }) => text);

test('an item loses its stray spaces, and blank text is ignored', () => {
  expect(textsOf(added('  oat   milk ', '', ' \n ', '☕', '豆腐'))).toEqual([
    'oat milk',
    '☕',
    '豆腐',
  ]);
});

test('a repeat in another case unchecks the item that is there', () => {
  const items = added('Coffee', 'Soap');
  expect(withOwnItem(withOwnItemChecked(items, items[0].id, true), ' COFFEE')).toEqual(items);
});

test('an item holds 80 characters, and says so past that', () => {
  expect(textsOf(added('a'.repeat(80), 'b'.repeat(81)))).toEqual(['a'.repeat(80)]);
  expect(refusalOf([], 'b'.repeat(81))).toMatch(/80/);
});

test('the list holds 100 items, says so past that, and still takes a repeat', () => {
  const full = added(...Array.from({ length: 101 }, (_, index) => `Item ${index}`));
  expect(full).toHaveLength(100);
  expect(refusalOf(full, 'One more')).toMatch(/100/);
  expect(refusalOf(full, 'item 7')).toBeUndefined();
});

test('Undo puts a deleted item back in its place, and keeps the changes since', () => {
  const before = added('Coffee', 'Soap', 'Foil');
  const since = withOwnItem(withOwnItemChecked([before[0], before[2]], before[2].id, true), 'Tea');
  const restored = withOwnItemsRestored(since, before);
  expect(textsOf(restored)).toEqual(['Coffee', 'Soap', 'Foil', 'Tea']);
  expect(textsOf(restored.filter(({ checked }) => checked))).toEqual(['Foil']);
});

test('Undo does not double an item that was typed again', () => {
  expect(textsOf(withOwnItemsRestored(added('soap'), added('Soap')))).toEqual(['soap']);
});
