import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '../context/ServicesContext';
import { useStore } from '../context/StoreContext';
import { createSchedule } from '../services/notificationSchedule';
import { showToast } from '../services/toast';
import { useAppInFront } from './useAppInFront';
import { usePermission } from './usePermission';

interface Family<Message> {
  prefix: string;
  messages: readonly Message[];
  send: (message: Message) => Promise<void>;
  /** What to tell the user if the system refuses. */
  failure: string;
}

/** Keeps what the system has scheduled in line with `messages`: on change, at launch and on return. */
export function useSchedule<Message extends { id: string }>(family: Family<Message>) {
  const { prefix, messages, send, failure } = family;
  const { notifications } = useServices();
  const { isLoaded } = useStore();
  const permission = usePermission();
  const inFront = useAppInFront();
  const [align] = useState(() => createSchedule(notifications, prefix, send, isLoaded));

  const alignNow = useEffectEvent(() =>
    align(permission === 'granted' ? messages : []).catch(() => showToast(failure)),
  );
  const content = JSON.stringify(messages);
  useEffect(() => {
    if (permission) void alignNow();
  }, [content, permission, inFront]);
}
