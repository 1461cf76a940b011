import { registerRootComponent } from 'expo';

import { createApp } from './App';
import { cookbookFiles } from './src/data/cookbookFiles';
import { loadCookbook } from './src/data/loadCookbook';
import { deviceServices } from './src/services/deviceServices';
import { createLocalNotifications } from './src/services/notifications';
import { createStorePurchases } from './src/services/purchases';

registerRootComponent(
  createApp(() => loadCookbook(cookbookFiles), {
    ...deviceServices,
    purchases: createStorePurchases(),
    notifications: createLocalNotifications(),
  }),
);
