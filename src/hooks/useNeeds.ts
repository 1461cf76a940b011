import { useMemo } from 'react';

import { useCookbook } from '../context/CookbookContext';
import { countChecked } from '../domain/shopping/checks';
import { type Need, needsFor } from '../domain/shopping/needs';
import type { DayRange } from '../domain/shopping/ranges';
import { usePreference } from './usePreference';
import { useSelected } from './useRecords';
import { useSwaps } from './useSwaps';

/** What the household needs for some days, after swaps. */
export function useNeeds({ first, last }: DayRange): Need[] {
  const cookbook = useCookbook();
  const servings = usePreference('servings');
  const swaps = useSwaps();
  return useMemo(
    () => needsFor(cookbook, { first, last }, servings, swaps),
    [cookbook, first, last, servings, swaps],
  );
}

export function useCheckedCount(needs: readonly Need[]): number {
  return useSelected('checks', (checks) => countChecked(needs, checks));
}
