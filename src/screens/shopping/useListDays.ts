import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { type DayRange, homeRange, shownRange } from '../../domain/shopping/ranges';
import { useIsRangeOpen } from '../../hooks/useChooseRange';
import { useCurrentDay } from '../../hooks/useCurrentDay';
import { usePreference } from '../../hooks/usePreference';

/** A phone that is locked for less than this is still on the same shopping trip. */
const LONG_ABSENCE_MS = 60 * 60 * 1000;

function useLongAbsences(): number {
  const [absences, setAbsences] = useState(0);
  useEffect(() => {
    let leftAt = Infinity;
    const subscription = AppState.addEventListener('change', (state) => {
      if (Date.now() - leftAt > LONG_ABSENCE_MS) setAbsences((count) => count + 1);
      leftAt = state === 'background' ? Date.now() : Infinity;
    });
    return () => subscription.remove();
  }, []);
  return absences;
}

/**
 * The days on the list, and the day it starts from. Midnight does not switch a list in use: it
 * catches up when the shopper comes back to it or chooses other days.
 */
export function useListDays(): { range: DayRange; home: DayRange } {
  const current = useCurrentDay();
  const chosen = usePreference('shoppingRange');
  const isOpen = useIsRangeOpen();
  const focused = useIsFocused();
  const absences = useLongAbsences();

  const [held, setHeld] = useState({ day: current, chosen, absences });
  const leftBehind = !focused && held.day !== current;
  if (leftBehind || held.chosen !== chosen || held.absences !== absences) {
    setHeld({ day: current, chosen, absences });
  }

  return { range: shownRange(chosen, held.day, isOpen), home: homeRange(held.day, isOpen) };
}
