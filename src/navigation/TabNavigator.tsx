import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { TodayScreen } from '../screens/day/TodayScreen';
import { LibraryScreen } from '../screens/library/LibraryScreen';
import { OverviewScreen } from '../screens/overview/OverviewScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { ShoppingScreen } from '../screens/shopping/ShoppingScreen';
import type { TabParams } from './routes';
import { Scene } from './Scene';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();

// With Metro's inline requires, `getComponent` leaves a screen's code unloaded until it is opened.
export function TabNavigator() {
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <Scene>{children}</Scene>}
    >
      <Tabs.Screen name="Today" getComponent={() => TodayScreen} />
      <Tabs.Screen name="Overview" getComponent={() => OverviewScreen} />
      <Tabs.Screen name="Library" getComponent={() => LibraryScreen} />
      <Tabs.Screen name="Shopping" getComponent={() => ShoppingScreen} />
      <Tabs.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tabs.Navigator>
  );
}
