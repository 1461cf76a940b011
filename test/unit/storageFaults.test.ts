import * as fc from 'fast-check';

import { openStore } from '../../src/store/store';
import version1 from '../fixtures/stored-v1.json';
import { createMemoryStorage } from '../stand-ins/storage';
import { check, MINUTE, SEEDED } from '../support/fixtures';
import {
  backupsIn,
  breakStorage,
  diskFrom,
  diskWith,
  envelope,
  keyOf,
  storedIn,
} from '../support/stored';

const CHECKS = [...'abcdefghi'].map((id) => check(id));
const PURCHASE = { premium: true, productId: 'sorrel.premium' };

const storageWith = (values) => createMemoryStorage(diskWith({ entitlement: PURCHASE, ...values }));
const settle = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const problemsOf = (store) => store.problems.get().map(({ name, fault }) => `${name} ${fault}`);

async function open(storage) {
  const store = await openStore(storage, () => 'metric');
  await settle();
  return store;
}

function add(store, id) {
  store.checks.update((all) => [...all, check(id)]);
  return settle();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('with every key missing the app starts empty, and writes nothing', async () => {
  const storage = createMemoryStorage();
  const store = await open(storage);
  const lists = ['progress', 'saved', 'swaps', 'checks', 'ownItems', 'cooking', 'reminders'];
  expect(lists.flatMap((name) => store[name].get())).toEqual([]);
  expect(store.entitlement.get().premium).toBe(false);
  expect(store.preferences.get()).toMatchObject({ servings: 2, theme: 'system' });
  expect(problemsOf(store)).toEqual([]);
  expect(storage.disk.size).toBe(0);
});

describe('damage', () => {
  test.each([
    ['is truncated', envelope(CHECKS).slice(0, 30), []],
    ['is empty', '', []],
    ['is of the wrong type', envelope({ day: 1 }), []],
    ['has no version', JSON.stringify(CHECKS), []],
    ['has one bad record in ten', envelope([check('j', { day: 15 }), ...CHECKS]), CHECKS],
    ['has a null for a record', envelope([...CHECKS, null]), CHECKS],
  ])('a value that %s is set aside, and reported once', async (_, text, kept) => {
    const storage = storageWith({ checks: text });
    const store = await open(storage);
    expect(store.checks.get()).toEqual(kept);
    expect(store.entitlement.get()).toEqual(PURCHASE);
    expect(problemsOf(store)).toEqual(['checks damaged']);

    const reopened = await open(storage);
    expect(reopened.checks.get()).toEqual(kept);
    expect(problemsOf(reopened)).toEqual([]);
    expect(backupsIn(storage, 'checks')).toEqual([text]);
  });

  test('a list cut off at any point keeps every record before the cut', async () => {
    const items = ['Tea', 'a "}," b', 'Foil'].map((text) => ({ id: text, text, checked: false }));
    const text = envelope(items);
    for (let length = 0; length < text.length; length += 1) {
      const cut = text.slice(0, length);
      const store = await open(storageWith({ ownItems: cut }));
      expect(store.ownItems.get()).toEqual(
        items.filter((item) => cut.includes(JSON.stringify(item))),
      );
      expect(problemsOf(store)).toEqual(['ownItems damaged']);
    }
  });

  test('a purchase that is cut off partway is kept', async () => {
    const text = JSON.stringify(version1[keyOf('entitlement')]);
    const store = await open(storageWith({ entitlement: text.slice(0, text.length / 2) }));
    expect(store.entitlement.get().premium).toBe(true);
  });

  test('a bad theme leaves the other preferences', async () => {
    const { data } = version1[keyOf('preferences')];
    const store = await open(storageWith({ preferences: { ...data, theme: 'sepia' } }));
    expect(store.preferences.get()).toEqual({ ...data, theme: 'system' });
  });

  test('a bad date leaves the purchase, and a bad flag does not grant one', async () => {
    const opened = async (fields) =>
      (await open(storageWith({ entitlement: { ...PURCHASE, ...fields } }))).entitlement.get();
    expect(await opened({ verifiedAt: 'yesterday' })).toEqual(PURCHASE);
    expect(await opened({ premium: 'yes' })).toMatchObject({ premium: false });
  });

  test('a value is not written over until its copy is safe', async () => {
    const storage = storageWith({ checks: '{"vers' });
    const mend = breakStorage(storage, 'write', /backup/);
    await add(await open(storage), 'new');
    expect(storage.disk.get(keyOf('checks'))).toBe('{"vers');

    mend();
    await settle(MINUTE);
    expect(backupsIn(storage, 'checks')).toEqual(['{"vers']);
    expect(storedIn(storage, 'checks')).toEqual([check('new')]);
  });

  test('no text under one key stops the app or touches another key', async () => {
    const anyText = fc.oneof(
      fc.string(),
      fc.json(),
      fc.jsonValue().map((data) => envelope(data)),
    );
    const anyKey = fc.constantFrom(...Object.keys(version1));
    jest.setSystemTime(version1[keyOf('cooking')].data[0].touchedAt);
    await fc.assert(
      fc.asyncProperty(anyKey, anyText, async (key, text) => {
        const others = (disk) => [...disk].filter(([each]) => !each.startsWith(key));
        const storage = createMemoryStorage(diskFrom(version1).set(key, text));
        await open(storage);
        expect(others(storage.disk)).toEqual(others(diskFrom(version1)));
        expect(problemsOf(await open(storage))).toEqual([]);
      }),
      SEEDED,
    );
  });
});

test('a newer version is shown as far as it is understood, and never written over', async () => {
  const text = envelope([...CHECKS, { aisle: 4 }], 2);
  const storage = storageWith({ checks: text });
  const store = await open(storage);
  expect(store.checks.get()).toEqual(CHECKS);

  await add(store, 'new');
  await store.retry();
  expect(store.checks.get()).toEqual([...CHECKS, check('new')]);

  store.resetProgress();
  await settle(MINUTE);
  expect(storage.disk.get(keyOf('checks'))).toBe(text);
  expect(problemsOf(store)).toEqual(['checks newer']);
});

describe('a failed read', () => {
  let storage, mend, store;
  beforeEach(async () => {
    storage = storageWith({ checks: CHECKS });
    mend = breakStorage(storage, 'read', /checks/);
    store = await open(storage);
  });

  test('is reported, and the key is never written over', async () => {
    await add(store, 'new');
    await store.retry();
    await settle(MINUTE);
    expect(storedIn(storage, 'checks')).toEqual(CHECKS);
    expect(problemsOf(store)).toEqual(['checks unreadable']);
    expect(await store.checks.flush()).toBe(false);
  });

  test('tried again, even twice at once, joins what was stored with the changes since', async () => {
    await add(store, 'new');
    mend();
    await Promise.all([store.retry(), store.retry()]);
    expect(storedIn(storage, 'checks')).toEqual([...CHECKS, check('new')]);
    expect(problemsOf(store)).toEqual([]);
  });

  test('once dismissed, is reported again by a change that cannot be saved', async () => {
    store.dismissProblems();
    store.checks.update((all) => all);
    await settle();
    expect(problemsOf(store)).toEqual([]);
    await add(store, 'new');
    expect(problemsOf(store)).toEqual(['checks unreadable']);
  });

  test('once dismissed, does not stop later changes being saved when it has passed', async () => {
    store.dismissProblems();
    mend();
    await add(store, 'new');
    expect(storedIn(storage, 'checks')).toEqual([...CHECKS, check('new')]);
  });
});

test('a failed write is reported, keeps the change, and is tried again by itself', async () => {
  const storage = storageWith({ checks: CHECKS });
  const store = await open(storage);
  const mend = breakStorage(storage, 'write');
  await add(store, 'new');
  await settle(30 * MINUTE);
  expect(problemsOf(store)).toEqual(['checks unsaved']);
  expect(storedIn(storage, 'checks')).toEqual(CHECKS);

  mend();
  await settle(MINUTE);
  expect(problemsOf(store)).toEqual([]);
  expect(storedIn(storage, 'checks')).toEqual([...CHECKS, check('new')]);
});
