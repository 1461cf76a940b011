import { useSyncExternalStore } from 'react';

import { useStore } from '../context/StoreContext';
import type { RecordName, Records } from '../store/recordTypes';
import type { Slots } from '../store/store';

/**
 * Reads part of a record type, and redraws only when that part changes.
 * `select` must return a primitive or something already in the records, never a new object.
 */
export function useSelected<Name extends RecordName, T>(
  name: Name,
  select: (records: Records[Name]) => T,
): T {
  const slots: Slots = useStore();
  const slot = slots[name];
  return useSyncExternalStore(slot.subscribe, () => select(slot.get()));
}

export function useRecords<Name extends RecordName>(name: Name): Records[Name] {
  return useSelected(name, (records) => records);
}
