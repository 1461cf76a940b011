import type { UnitSystem } from '../domain/amounts';
import { withoutIdle } from '../domain/cooking';
import type { StorageService } from '../services/storage';
import { type Observable, observable } from './observable';
import { type RecordName, type Records, type RecordType, recordTypes } from './recordTypes';
import { createSlot, type Fault, type Slot } from './slot';

export interface Problem {
  fault: Fault;
  name: RecordName;
  label: string;
}

export type Slots = { [Name in RecordName]: Slot<Records[Name]> };

export interface Store extends Slots {
  problems: Observable<readonly Problem[]>;
  dismissProblems: () => void;
  isLoaded: () => boolean;
  /** Reads what could not be read, and writes what could not be written. */
  retry: () => Promise<void>;
  resetProgress: () => void;
  endIdleCooking: () => void;
}

/** Loads every record type. It never rejects: whatever went wrong is in `problems`. */
export async function openStore(
  storage: StorageService,
  firstUnits: () => UnitSystem,
): Promise<Store> {
  const types: { [Name in RecordName]: RecordType<Records[Name]> } = recordTypes(firstUnits);
  const problems = observable<readonly Problem[]>([]);

  function slot<Name extends RecordName>(name: Name): Slot<Records[Name]> {
    const type = types[name];
    return createSlot(storage, `sorrel.${name}`, type, (fault, present) => {
      const others = problems.get().filter((each) => each.name !== name || each.fault !== fault);
      const listed = others.length < problems.get().length;
      if (listed === present) return;
      problems.set(present ? [...others, { fault, name, label: type.label }] : others);
    });
  }

  const slots: Slots = {
    progress: slot('progress'),
    saved: slot('saved'),
    swaps: slot('swaps'),
    checks: slot('checks'),
    ownItems: slot('ownItems'),
    cooking: slot('cooking'),
    reminders: slot('reminders'),
    preferences: slot('preferences'),
    entitlement: slot('entitlement'),
  };
  await Promise.all(Object.values(slots).map(({ load }) => load()));

  const endIdleCooking = () => slots.cooking.update((dishes) => withoutIdle(dishes, Date.now()));
  endIdleCooking();

  return {
    ...slots,
    endIdleCooking,
    problems,
    dismissProblems: () => problems.set([]),
    isLoaded: () => Object.values(slots).every(({ isLoaded }) => isLoaded()),
    async retry() {
      await Promise.all(Object.values(slots).map(({ load, flush }) => load().then(flush)));
    },
    resetProgress() {
      slots.progress.clear();
      slots.checks.clear();
      slots.swaps.clear();
    },
  };
}
