import { z } from 'zod/v3';

import { MAX_SERVINGS, MIN_SERVINGS, UNIT_SYSTEMS } from './amounts';
import { BASE_UNITS, dayNumberSchema } from './contentSchema';

export const MAX_OWN_ITEM_LENGTH = 80;
export const MAX_REMINDER_LABEL_LENGTH = 40;
export const REMINDER_TARGETS = ['meal', 'shopping'] as const;
export const THEMES = ['system', 'light', 'dark'] as const;

const id = z.string().min(1);
const instant = z.string().datetime();
const epochMs = z.number().int().nonnegative();
const servings = z.number().int().min(MIN_SERVINGS).max(MAX_SERVINGS);
const stepOrder = z.number().int().positive();

export const dayProgressSchema = z.object({
  day: dayNumberSchema,
  state: z.enum(['available', 'in_progress', 'completed']),
  /** Recipe ids. */
  mealsCooked: z.array(id),
  completedAt: instant.optional(),
});

export const savedRecipeSchema = z.object({ recipeId: id, savedAt: instant });

export const swapChoiceSchema = z.object({ recipeId: id, ingredientId: id, replacementId: id });

export const shoppingCheckSchema = z.object({
  day: dayNumberSchema,
  ingredientId: id,
  checked: z.boolean(),
  /** The amount that the check covered. */
  qty: z.number().positive(),
  unit: z.enum(BASE_UNITS),
});

export const ownItemSchema = z.object({
  id,
  text: z.string().min(1).max(MAX_OWN_ITEM_LENGTH),
  checked: z.boolean(),
});

const timerSchema = z.discriminatedUnion('state', [
  z.object({ state: z.literal('running'), step: stepOrder, name: id, endsAt: epochMs }),
  z.object({ state: z.literal('paused'), step: stepOrder, name: id, remainingMs: epochMs }),
]);

export const cookingSchema = z.object({
  recipeId: id,
  step: stepOrder,
  servings,
  /** Ingredient ids. */
  gathered: z.array(id),
  timers: z.array(timerSchema),
  touchedAt: epochMs,
});

export const reminderSchema = z.object({
  id,
  time: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/),
  /** 0 is Sunday, as in `Date.getDay`. */
  weekdays: z.array(z.number().int().min(0).max(6)).min(1),
  label: z.string().min(1).max(MAX_REMINDER_LABEL_LENGTH),
  target: z.enum(REMINDER_TARGETS),
  enabled: z.boolean(),
  osNotificationIds: z.array(id),
});

export const preferencesSchema = z.object({
  startDate: z.string().date().optional(),
  servings,
  units: z.enum(UNIT_SYSTEMS),
  theme: z.enum(THEMES),
  noticeAcceptedAt: instant.optional(),
  /** `chosenOn` is the day of the reset on which the range was picked. */
  shoppingRange: z
    .object({ first: dayNumberSchema, last: dayNumberSchema, chosenOn: dayNumberSchema })
    .refine(({ first, last }) => first <= last)
    .optional(),
  hideChecked: z.boolean(),
  /** Set when the user opens Android's exact-alarm setting, whose value the app cannot read. */
  alarmSettingsOpened: z.boolean().optional(),
});

export const entitlementSchema = z.object({
  premium: z.boolean(),
  productId: z.string(),
  transactionId: z.string().optional(),
  verifiedAt: instant.optional(),
});

export type DayProgress = z.infer<typeof dayProgressSchema>;
export type SwapChoice = z.infer<typeof swapChoiceSchema>;
export type ShoppingCheck = z.infer<typeof shoppingCheckSchema>;
export type OwnItem = z.infer<typeof ownItemSchema>;
export type Timer = z.infer<typeof timerSchema>;
export type Cooking = z.infer<typeof cookingSchema>;
export type Reminder = z.infer<typeof reminderSchema>;
export type Preferences = z.infer<typeof preferencesSchema>;
export type Entitlement = z.infer<typeof entitlementSchema>;
