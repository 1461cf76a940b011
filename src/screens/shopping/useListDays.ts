import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { type DayRange, homeRange, shownRange } from '../../domain/shopping/ranges';
import { useAppInFront } from '../../hooks/useAppInFront';
import { useIsRangeOpen } from '../../hooks/useChooseRange';
import { useCurrentDay } from '../../hooks/useCurrentDay';
import { usePreference } from '../../hooks/usePreference';

/**
 * The days on the list, and the day it starts from. While someone is looking at the list, midnight
 * does not switch it: it catches up when they come back to it or choose other days.
 */
export function useListDays(): { range: DayRange; home: DayRange } {
  const current = useCurrentDay();
  const chosen = usePreference('shoppingRange');
  const isOpen = useIsRangeOpen();
  const focused = useIsFocused();
  const inUse = useAppInFront() && focused;

  const [held, setHeld] = useState({ day: current, chosen, inUse });
  if (held.inUse !== inUse || held.chosen !== chosen) setHeld({ day: current, chosen, inUse });

  return { range: shownRange(chosen, held.day, isOpen), home: homeRange(held.day, isOpen) };
}
