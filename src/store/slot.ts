import type { StorageService } from '../services/storage';
import { type Observable, observable } from './observable';
import type { RecordType } from './recordTypes';
import { createSaver } from './saver';
import { decode, encode } from './storedValue';

export type Fault = 'unreadable' | 'newer' | 'damaged' | 'unsaved';

type Change<T> = (value: T) => T;

/** One record type under one storage key. Memory is the truth, and the disk follows it. */
export interface Slot<T> extends Observable<T> {
  /** `change` must be pure: it is run again if the stored value only becomes readable later. */
  update: (change: Change<T>) => void;
  /** Goes back to the value of a new install, and deletes the key. */
  clear: () => void;
  /** Reads the key, unless it has been read already. */
  load: () => Promise<void>;
  /** False while the stored value could not be read or understood. */
  isLoaded: () => boolean;
  /** Resolves to whether every change so far is on disk. */
  flush: () => Promise<boolean>;
}

export function createSlot<T>(
  storage: StorageService,
  key: string,
  type: RecordType<T>,
  report: (fault: Fault, present: boolean) => void,
): Slot<T> {
  const { get, set, subscribe } = observable(type.empty);
  /** Until the key has been read and understood, changes wait here and nothing is written. */
  let heldBack: Change<T>[] | undefined = [];
  let damagedText: string | null = null;

  const saver = createSaver(
    async () => {
      if (damagedText !== null) {
        await storage.write(`${key}.backup.${Date.now()}`, damagedText);
        damagedText = null;
      }
      await (get() === type.empty ? storage.remove(key) : storage.write(key, encode(get())));
    },
    (saved) => report('unsaved', !saved),
  );

  async function load() {
    if (!heldBack) return;
    const text = await storage.read(key).catch(() => undefined);
    // Another attempt may have finished during this read, and changes may have followed it.
    if (!heldBack) return;
    report('unreadable', text === undefined);
    if (text === undefined) return;

    const { value, fault } = decode(text, type);
    const changes = heldBack;
    if (fault !== 'newer') heldBack = undefined;
    if (fault === 'damaged') damagedText = text;
    report('newer', fault === 'newer');
    report('damaged', fault === 'damaged');
    set(changes.reduce((current, change) => change(current), value));
    if (!heldBack && (fault || get() !== value)) saver.request();
  }

  function update(change: Change<T>) {
    const before = get();
    heldBack?.push(change);
    set(change(before));
    if (get() === before) return;
    // Reading again either frees the change to be saved, or says again that it cannot be.
    if (heldBack) void load();
    else saver.request();
  }

  return {
    get,
    subscribe,
    update,
    load,
    isLoaded: () => !heldBack,
    clear: () => update(() => type.empty),
    flush: async () => !heldBack && saver.flush(),
  };
}
