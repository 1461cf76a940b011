import { deviceChime } from './chime';
import { DeviceDateTimeField } from './dateTimeField';
import { deviceDisplay } from './display';
import { deviceHaptics } from './haptics';
import { DeviceWakeLock } from './keepAwake';
import { deviceLocale } from './locale';
import type { Services } from './services';
import { deviceSharing } from './sharing';
import { deviceStorage } from './storage';

/** The real services that need no store account and no permission. */
export const deviceServices: Omit<Services, 'purchases' | 'notifications'> = {
  storage: deviceStorage,
  sharing: deviceSharing,
  haptics: deviceHaptics,
  chime: deviceChime,
  display: deviceDisplay,
  locale: deviceLocale,
  DateTimeField: DeviceDateTimeField,
  WakeLock: DeviceWakeLock,
};
