import { useGate, useIsLocked } from './useAccess';
import { useCurrentDay } from './useCurrentDay';
import { usePreference, useSetPreferences } from './usePreference';
import { useCookbook } from '../context/CookbookContext';
import { type DayRange, gateOf, homeRange, shownRange } from '../domain/shopping/ranges';

export function useIsRangeOpen(): (range: DayRange) => boolean {
  const { days } = useCookbook();
  const isLocked = useIsLocked();
  return (range) => !isLocked(gateOf(days, range));
}

export function useShoppingRange(): { range: DayRange; home: DayRange } {
  const current = useCurrentDay();
  const isOpen = useIsRangeOpen();
  const chosen = usePreference('shoppingRange');
  return { range: shownRange(chosen, current, isOpen), home: homeRange(current, isOpen) };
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
