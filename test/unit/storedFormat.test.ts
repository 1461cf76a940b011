import { dayProgressSchema, entitlementSchema, preferencesSchema } from '../../src/domain/records';
import { recordTypes } from '../../src/store/recordTypes';
import { openStore } from '../../src/store/store';
import version1 from '../fixtures/stored-v1.json';
import { createMemoryStorage } from '../stand-ins/storage';
import { diskFrom, keyOf } from '../support/stored';

const NAMES = Object.keys(recordTypes(() => 'metric'));
const dataOf = (name) => version1[keyOf(name)].data;

// While the fixture's dish is still under way.
beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-07T18:00Z') }));

test('the version 1 fixture has every key and every optional field', () => {
  const fields = (object) => Object.keys(object).sort();
  expect(fields(version1)).toEqual(NAMES.map(keyOf).sort());
  expect(fields(dataOf('progress')[0])).toEqual(fields(dayProgressSchema.shape));
  expect(fields(dataOf('preferences'))).toEqual(fields(preferencesSchema.shape));
  expect(fields(dataOf('entitlement'))).toEqual(fields(entitlementSchema.shape));
});

test('what version 1 stored opens whole, and is left unchanged', async () => {
  const storage = createMemoryStorage(diskFrom(version1));
  const store = await openStore(storage, () => 'metric');
  await jest.runAllTimersAsync();
  expect(NAMES.map((name) => store[name].get())).toEqual(NAMES.map(dataOf));
  expect(store.problems.get()).toEqual([]);
  expect(storage.disk).toEqual(diskFrom(version1));
});

test('this release writes version 1', async () => {
  const storage = createMemoryStorage();
  const store = await openStore(storage, () => 'metric');
  NAMES.forEach((name) => store[name].update(() => dataOf(name)));
  await jest.runAllTimersAsync();
  expect(storage.disk).toEqual(diskFrom(version1));
});
