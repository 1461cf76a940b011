import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Platform } from 'react-native';

import { useLayout } from '../context/LayoutContext';
import { usePreference } from '../hooks/usePreference';
import { CookScreen } from '../screens/cook/CookScreen';
import { DayScreen } from '../screens/day/DayScreen';
import { IngredientScreen } from '../screens/ingredient/IngredientScreen';
import { PremiumScreen } from '../screens/premium/PremiumScreen';
import { RecipeScreen } from '../screens/recipe/RecipeScreen';
import { ReminderFormScreen } from '../screens/reminders/ReminderFormScreen';
import { RemindersScreen } from '../screens/reminders/RemindersScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { StartDateScreen } from '../screens/settings/StartDateScreen';
import { NoticeScreen } from '../screens/welcome/NoticeScreen';
import { WelcomeScreen } from '../screens/welcome/WelcomeScreen';
import type { StackParams } from './routes';
import { Scene } from './Scene';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

// In a browser a card collapses the screen under it, and a recycling list there loses its place.
const presentation = Platform.OS === 'web' ? 'transparentModal' : 'card';

/** Until the notice is accepted it is the only screen there is, so no link can get past it. */
export function StackNavigator() {
  const noticeAccepted = usePreference('noticeAcceptedAt') !== undefined;
  const { reduceMotion } = useLayout();
  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        presentation,
        animation: reduceMotion ? 'none' : 'default',
      }}
      screenLayout={({ children }) => <Scene>{children}</Scene>}
    >
      {noticeAccepted ? (
        <>
          <Stack.Screen name="Tabs" getComponent={() => TabNavigator} />
          <Stack.Screen name="Day" getComponent={() => DayScreen} />
          <Stack.Screen name="Recipe" getComponent={() => RecipeScreen} />
          {/* A swipe to the right turns back one step here; it must not leave the screen. */}
          <Stack.Screen
            name="Cook"
            getComponent={() => CookScreen}
            options={{ gestureEnabled: false }}
          />
          <Stack.Screen name="Ingredient" getComponent={() => IngredientScreen} />
          <Stack.Screen name="Premium" getComponent={() => PremiumScreen} />
          <Stack.Screen name="Reminders" getComponent={() => RemindersScreen} />
          <Stack.Screen name="ReminderForm" getComponent={() => ReminderFormScreen} />
          <Stack.Screen name="StartDate" getComponent={() => StartDateScreen} />
          <Stack.Screen name="Notice" getComponent={() => NoticeScreen} />
          <Stack.Screen name="About" getComponent={() => AboutScreen} />
        </>
      ) : (
        <Stack.Screen name="Welcome" getComponent={() => WelcomeScreen} />
      )}
    </Stack.Navigator>
  );
}
