import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigationState } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TabParams } from './routes';
import { ScreenBoundary } from './ScreenBoundary';
import { TabBar } from './TabBar';
import { TodayScreen } from '../screens/day/TodayScreen';
import { LibraryScreen } from '../screens/library/LibraryScreen';
import { OverviewScreen } from '../screens/overview/OverviewScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { ShoppingScreen } from '../screens/shopping/ShoppingScreen';

const Tabs = createBottomTabNavigator<TabParams>();

/** A tab that is not showing keeps its layout and scroll position, but cannot take the focus. */
function TabScene({ name, children }: { name: string; children: ReactNode }) {
  const showing = useNavigationState(({ routes, index }) => routes[index]?.name === name);
  return (
    <View style={[styles.scene, !showing && styles.hidden]}>
      <ScreenBoundary>{children}</ScreenBoundary>
    </View>
  );
}

// With Metro's inline requires, `getComponent` leaves a screen's code unloaded until it is opened.
export function TabNavigator() {
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => <TabScene name={route.name}>{children}</TabScene>}
    >
      <Tabs.Screen name="Today" getComponent={() => TodayScreen} />
      <Tabs.Screen name="Overview" getComponent={() => OverviewScreen} />
      <Tabs.Screen name="Library" getComponent={() => LibraryScreen} />
      <Tabs.Screen name="Shopping" getComponent={() => ShoppingScreen} />
      <Tabs.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tabs.Navigator>
  );
}

// Phones take such a tab out of the window. A browser needs `visibility`, which phones ignore.
const hidden = { visibility: 'hidden', pointerEvents: 'none' } as const;

const styles = StyleSheet.create({ scene: { flex: 1 }, hidden });
