import type { ChimeService } from './chime';
import type { DateTimeField } from './dateTimeField';
import type { DisplayService } from './display';
import type { HapticsService } from './haptics';
import type { WakeLock } from './keepAwake';
import type { LocaleService } from './locale';
import type { NotificationService } from './notifications';
import type { PurchaseService } from './purchases';
import type { SharingService } from './sharing';
import type { StorageService } from './storage';

/** Everything the app needs from the device. An entry point hands these in. */
export interface Services {
  storage: StorageService;
  purchases: PurchaseService;
  notifications: NotificationService;
  sharing: SharingService;
  haptics: HapticsService;
  chime: ChimeService;
  display: DisplayService;
  locale: LocaleService;
  DateTimeField: DateTimeField;
  WakeLock: WakeLock;
}
