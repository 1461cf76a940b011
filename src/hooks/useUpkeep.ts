import { useEffect } from 'react';

import { useCookbook } from '../context/CookbookContext';
import { useNotificationPermission } from '../context/PermissionContext';
import { useStore } from '../context/StoreContext';
import { validateCookbook } from '../data/loadCookbook';
import { useAppInFront } from './useAppInFront';
import { onEveryMinute } from './useClock';
import { useEntitlementSync } from './useEntitlement';
import { useReminderSchedule } from './useReminderSchedule';
import { useTimerAlerts } from './useTimerAlerts';

/** The work that belongs to no screen and goes on for as long as the app runs. */
export function useUpkeep() {
  const cookbook = useCookbook();
  const { endIdleCooking } = useStore();
  const permission = useNotificationPermission();
  const inFront = useAppInFront();

  useEffect(() => validateCookbook(cookbook), [cookbook]);
  useEffect(() => onEveryMinute(endIdleCooking), [endIdleCooking]);
  useEffect(() => {
    if (inFront) void permission.refreshStatus();
  }, [inFront, permission]);
  useEntitlementSync();
  useTimerAlerts();
  useReminderSchedule();
}
