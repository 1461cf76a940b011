import { z } from 'zod/v3';

import { STORE_SCENARIOS } from '../test/stand-ins/purchases';

const scenarioSchema = z.object({
  store: z.enum(STORE_SCENARIOS).catch('success'),
  owned: z.enum(['0', '1']).catch('0'),
  notifications: z.enum(['granted', 'denied']).catch('granted'),
  fontScale: z.coerce.number().min(1).max(2).catch(1),
});

/** How the stand-ins behave, from the parameters of an address. */
export function scenarioFrom(search: string) {
  return scenarioSchema.parse(Object.fromEntries(new URLSearchParams(search)));
}
