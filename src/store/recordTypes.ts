import type { z } from 'zod/v3';

import type { UnitSystem } from '../domain/amounts';
import {
  cookingSchema,
  dayProgressSchema,
  entitlementSchema,
  ownItemSchema,
  preferencesSchema,
  reminderSchema,
  savedRecipeSchema,
  shoppingCheckSchema,
  swapChoiceSchema,
} from '../domain/records';

export interface RecordType<T> {
  /** What a message to the user calls it. */
  label: string;
  /** Its value on a new install. */
  empty: T;
  /** Keeps every good part of stored data, and says whether that was all of it. */
  salvage(data: unknown): { value: T; whole: boolean };
}

function listOf<T>(label: string, schema: z.ZodType<T>): RecordType<readonly T[]> {
  const empty: readonly T[] = [];
  return {
    label,
    empty,
    salvage(data) {
      if (!Array.isArray(data)) return { value: empty, whole: false };
      const value = data.flatMap((record) => schema.safeParse(record).data ?? []);
      return { value, whole: value.length === data.length };
    },
  };
}

function fieldsOf<T extends object>(
  label: string,
  schema: z.ZodType<T>,
  empty: NoInfer<T>,
): RecordType<T> {
  return {
    label,
    empty,
    salvage(data) {
      const parsed = schema.safeParse(data);
      if (parsed.success) return { value: parsed.data, whole: true };
      const bad = parsed.error.issues.map(({ path }) => path[0]);
      const good = Object.entries(data ?? {}).filter(([field]) => !bad.includes(field));
      return { value: schema.parse({ ...empty, ...Object.fromEntries(good) }), whole: false };
    },
  };
}

export function recordTypes(firstUnits: () => UnitSystem) {
  return {
    progress: listOf('progress', dayProgressSchema),
    saved: listOf('saved recipes', savedRecipeSchema),
    swaps: listOf('swaps', swapChoiceSchema),
    checks: listOf('shopping checks', shoppingCheckSchema),
    ownItems: listOf('own shopping items', ownItemSchema),
    cooking: listOf('dishes under way', cookingSchema),
    reminders: listOf('reminders', reminderSchema),
    preferences: fieldsOf('settings', preferencesSchema, {
      servings: 2,
      // Only a new install has to ask the device.
      get units() {
        return firstUnits();
      },
      theme: 'system',
      hideChecked: false,
    }),
    entitlement: fieldsOf('purchase', entitlementSchema, { premium: false, productId: '' }),
  };
}

type RecordTypes = ReturnType<typeof recordTypes>;
export type RecordName = keyof RecordTypes;
export type Records = { [Name in RecordName]: RecordTypes[Name]['empty'] };
