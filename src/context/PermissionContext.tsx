import { type ReactNode, useState } from 'react';

import type { NotificationService, Permission } from '../services/notifications';
import { observable } from '../store/observable';
import { requiredContext } from './requiredContext';
import { useServices } from './ServicesContext';

function trackPermission(notifications: NotificationService) {
  const { get, set, subscribe } = observable<Permission | undefined>(undefined);
  return {
    get,
    subscribe,
    async refreshStatus() {
      const systemStatus = await notifications.permission();
      // Android 13+ still reports `askable` after the first refusal, which must remain `denied`.
      if (systemStatus === 'askable' && get() === 'denied') return;
      set(systemStatus);
    },
    /** Resolves to whether notifications may be shown. */
    async ask() {
      const granted = await notifications.requestPermission().catch(() => false);
      set(granted ? 'granted' : 'denied');
      return granted;
    },
  };
}

const [PermissionContext, useNotificationPermission] =
  requiredContext<ReturnType<typeof trackPermission>>('notification permission');
export { useNotificationPermission };

export function PermissionProvider({ children }: { children: ReactNode }) {
  const { notifications } = useServices();
  const [permission] = useState(() => trackPermission(notifications));
  return <PermissionContext value={permission}>{children}</PermissionContext>;
}
