import { useCookbook } from '../context/CookbookContext';
import { type DayRange, gateOf } from '../domain/shopping/ranges';
import { useGate, useIsLocked } from './useAccess';
import { useCurrentDay } from './useCurrentDay';
import { useSetPreferences } from './usePreference';

export function useIsRangeOpen(): (range: DayRange) => boolean {
  const { days } = useCookbook();
  const isLocked = useIsLocked();
  return (range) => !isLocked(gateOf(days, range));
}

/** Gives a function that puts a range on the shopping list, or opens Premium if it is locked. */
export function useChooseRange(): (range: DayRange) => void {
  const { days } = useCookbook();
  const chosenOn = useCurrentDay();
  const gate = useGate();
  const setPreferences = useSetPreferences();
  return (range) =>
    gate(gateOf(days, range), () => setPreferences({ shoppingRange: { ...range, chosenOn } }));
}
