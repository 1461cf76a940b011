import * as fc from 'fast-check';

import { openStore } from '../../src/store/store';
import version1 from '../fixtures/stored-v1.json';
import { createMemoryStorage } from '../stand-ins/storage';
import { check, choice, MINUTE, reminder, SECOND, SEEDED } from '../support/fixtures';
import { diskFrom, keyOf, slowWrites } from '../support/stored';

const open = (storage) => openStore(storage, () => 'metric');
/** A force-quit: writes still under way go to a disk that nobody reads again. */
const afterQuit = (storage) => createMemoryStorage(storage.disk);

beforeEach(() => jest.useFakeTimers({ now: version1[keyOf('cooking')].data[0].touchedAt }));
afterEach(() => jest.clearAllTimers());

test('ten quick ticks, with the first write slow, all survive a restart', async () => {
  const storage = createMemoryStorage();
  const store = await open(storage);
  const ticks = [...'abcdefghij'].map((id) => check(id));
  slowWrites(storage, (earlier) => (earlier === 0 ? 5 * SECOND : 1));
  for (const tick of ticks) {
    store.checks.update((all) => [...all, tick]);
    await jest.advanceTimersByTimeAsync(50);
  }
  expect(store.checks.get()).toEqual(ticks);

  await jest.runAllTimersAsync();
  expect((await open(afterQuit(storage))).checks.get()).toEqual(ticks);
});

test('a write cut off by a force-quit leaves the value before it', async () => {
  const storage = createMemoryStorage(diskFrom(version1));
  const store = await open(storage);
  const before = store.checks.get();
  slowWrites(storage, () => MINUTE);
  store.checks.update((all) => [...all, check('late')]);
  await jest.advanceTimersByTimeAsync(SECOND);

  const reopened = await open(afterQuit(storage));
  expect(reopened.checks.get()).toEqual(before);
  expect(reopened.problems.get()).toEqual([]);
});

test('each key is read once, and a change writes only its own', async () => {
  const storage = createMemoryStorage(diskFrom(version1));
  storage.before = jest.fn();
  const store = await open(storage);
  store.checks.update((all) => [...all, check('new')]);
  await jest.runAllTimersAsync();
  expect(storage.before.mock.calls).toEqual([
    ...Object.keys(version1).map((key) => ['read', key]),
    ['write', keyOf('checks')],
  ]);
});

test('Reset progress removes the progress, check and swap keys, and nothing else', async () => {
  const storage = createMemoryStorage(diskFrom(version1));
  const store = await open(storage);
  store.resetProgress();
  await jest.runAllTimersAsync();

  const left = diskFrom(version1);
  for (const name of ['progress', 'checks', 'swaps']) {
    expect(store[name].get()).toEqual([]);
    left.delete(keyOf(name));
  }
  expect(storage.disk).toEqual(left);
});

test('restarts at random points, on a slow and failing disk, lose no finished write', async () => {
  const MAKERS = { checks: check, reminders: reminder, swaps: (id) => choice(id, 'a', 'b') };
  const names = Object.keys(MAKERS);
  const anyAction = fc.record({
    name: fc.constantFrom(...names),
    kind: fc.constantFrom('add', 'add', 'add', 'remove', 'reset'),
    thenWaitMs: fc.constantFrom(0, 10, 100, 500, 3 * SECOND),
    thenQuit: fc.constantFrom(false, false, false, true),
  });
  const anyWrite = fc.record({
    ms: fc.nat(400),
    fails: fc.constantFrom(false, false, false, true),
  });

  async function run(actions, writes) {
    let storage = createMemoryStorage();
    let store;
    /** For each record type, its last value known to be saved and every value since. */
    let possible;
    let writeCount = 0;

    async function launch() {
      storage = afterQuit(storage);
      store = await open(storage);
      possible = Object.fromEntries(names.map((name) => [name, [store[name].get()]]));
      storage.before = async () => {
        const { ms, fails } = writes[writeCount++] ?? { ms: 1 };
        await new Promise((resolve) => setTimeout(resolve, ms));
        if (fails) throw new Error('The disk is full');
      };
    }

    function noteChange(name) {
      const values = possible[name];
      const value = [...store[name].get()];
      values.push(value);
      void store[name].flush().then((saved) => saved && values.splice(0, values.indexOf(value)));
    }

    await launch();
    for (const [index, { name, kind, thenWaitMs, thenQuit }] of actions.entries()) {
      if (kind === 'reset') store.resetProgress();
      else if (kind === 'remove') store[name].update((all) => all.slice(1));
      else store[name].update((all) => [...all, MAKERS[name](`record-${index}`)]);
      names.forEach(noteChange);
      await jest.advanceTimersByTimeAsync(thenWaitMs);
      if (!thenQuit) continue;

      const allowed = possible;
      await launch();
      names.forEach((each) => expect(allowed[each]).toContainEqual(store[each].get()));
      expect(store.problems.get()).toEqual([]);
    }

    const final = names.map((name) => store[name].get());
    await jest.runAllTimersAsync();
    await launch();
    expect(names.map((name) => store[name].get())).toEqual(final);
  }

  const tenOrMore = (arbitrary) => fc.array(arbitrary, { minLength: 10 });
  await fc.assert(fc.asyncProperty(tenOrMore(anyAction), tenOrMore(anyWrite), run), {
    ...SEEDED,
    numRuns: 40,
  });
});
