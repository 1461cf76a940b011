import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  Today: undefined;
  Overview: undefined;
  Library: { show: 'saved' } | undefined;
  Shopping: undefined;
  Settings: undefined;
};

export type StackParams = {
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Day: { number: number };
  Recipe: { id: string };
  Cook: { id: string; step?: number };
  Ingredient: { id: string };
  Premium: undefined;
  Reminders: undefined;
  ReminderForm: { id?: string; starter?: string } | undefined;
  StartDate: undefined;
  Notice: undefined;
  About: undefined;
};

export type StackScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<
  StackParams,
  Name
>;
export type TabScreenProps<Name extends keyof TabParams> = BottomTabScreenProps<TabParams, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- the library's way to type `useNavigation`
    interface RootParamList extends StackParams {}
  }
}
