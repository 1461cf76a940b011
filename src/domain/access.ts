import type { Entitlement } from './records';

/** A day, a recipe, a shopping range or a tool. */
export interface Gated {
  premium: boolean;
}

/** Swaps, reminders and shopping for several days. */
export const PREMIUM_TOOL: Gated = { premium: true };

/** The one rule for what a user may open. */
export function isLocked(thing: Gated, entitlement: Pick<Entitlement, 'premium'>): boolean {
  return thing.premium && !entitlement.premium;
}
