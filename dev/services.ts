import { Platform } from 'react-native';

import { deviceServices } from '../src/services/deviceServices';
import type { Services } from '../src/services/services';
import { browserSharing, createBrowserDisplay } from '../test/stand-ins/browser';
import { BrowserDateTimeField } from '../test/stand-ins/BrowserDateTimeField';
import { registerBrowserFonts } from '../test/stand-ins/browserFonts';
import { createFakeNotifications } from '../test/stand-ins/notifications';
import { createFakePurchases } from '../test/stand-ins/purchases';
import { scenarioFrom } from './scenario';

/** The real services, with stand-ins for the store, notifications and what a browser lacks. */
export function createDevServices(): Services {
  const inBrowser = Platform.OS === 'web';
  const { store, owned, notifications, fontScale } = scenarioFrom(inBrowser ? location.search : '');
  if (inBrowser) registerBrowserFonts();
  return {
    ...deviceServices,
    purchases: createFakePurchases({ store, owned: owned === '1', delayMs: 300 }),
    notifications: createFakeNotifications({ answer: notifications }),
    ...(inBrowser && {
      display: createBrowserDisplay(fontScale),
      sharing: browserSharing,
      DateTimeField: BrowserDateTimeField,
    }),
  };
}
