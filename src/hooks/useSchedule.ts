import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '../context/ServicesContext';
import { useStore } from '../context/StoreContext';
import { createSchedule } from '../services/notificationSchedule';
import { showToast } from '../services/toast';
import { useAppInFront } from './useAppInFront';
import { usePermission } from './usePermission';

interface UseScheduleOptions<Message> {
  idPrefix: string;
  messages: readonly Message[];
  scheduleMessage: (message: Message) => Promise<void>;
  /** Shown in a toast if scheduling rejects. */
  errorText: string;
}

/** Synchronizes the scheduled notifications with `messages`, on change and on each foreground. */
export function useSchedule<Message extends { id: string }>(options: UseScheduleOptions<Message>) {
  const { idPrefix, messages, scheduleMessage, errorText } = options;
  const { notifications } = useServices();
  const { isLoaded: isStoreLoaded } = useStore();
  const permission = usePermission();
  const isForeground = useAppInFront();
  const [schedule] = useState(() =>
    createSchedule({ notifications, idPrefix, scheduleMessage, isStoreLoaded }),
  );

  const runUpdate = useEffectEvent((updateSchedule: typeof schedule.syncMessages) => {
    if (permission === undefined) return;
    updateSchedule(permission === 'granted' ? messages : []).catch(() => showToast(errorText));
  });

  // Android fixes an alarm's instant and exactness when it is scheduled. The time zone and the
  // exact-alarm permission can both change while the app is in the background.
  useEffect(() => {
    if (isForeground) runUpdate(schedule.rescheduleMessages);
  }, [isForeground, permission, schedule]);

  const messagesJson = JSON.stringify(messages);
  useEffect(() => runUpdate(schedule.syncMessages), [messagesJson, permission, schedule]);
}
