import { useSyncExternalStore } from 'react';

import { useNotificationPermission } from '../context/PermissionContext';
import type { Permission } from '../services/notifications';

/** Whether notifications may be shown. Undefined until the system has been asked. */
export function usePermission(): Permission | undefined {
  const { subscribe, get } = useNotificationPermission();
  return useSyncExternalStore(subscribe, get);
}
