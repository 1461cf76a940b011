import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';

import type { Cookbook } from '../domain/content';
import type { StackParams } from './routes';

type Links = LinkingOptions<StackParams>;

const config: Links['config'] = {
  // Puts the tabs under every linked screen, so that Back always has somewhere to go.
  initialRouteName: 'Tabs',
  screens: {
    Tabs: {
      screens: {
        Today: 'today',
        Overview: 'overview',
        Library: 'library',
        Shopping: 'shopping',
        Settings: 'settings',
      },
    },
    Welcome: 'welcome',
    Day: { path: 'day/:number', parse: { number: Number } },
    Recipe: 'recipe/:id',
    Cook: { path: 'recipe/:id/cook', parse: { step: Number } },
    Ingredient: 'ingredient/:id',
    Premium: 'premium',
    Reminders: 'reminders',
    ReminderForm: 'reminders/edit',
    StartDate: 'settings/start-date',
    Notice: 'settings/notice',
    About: 'settings/about',
  },
};

function exists(cookbook: Cookbook, screen: string, params: { id?: string; number?: number } = {}) {
  const { id = '', number } = params;
  if (screen === 'Day') return cookbook.days.some((day) => day.number === number);
  if (screen === 'Recipe' || screen === 'Cook') return cookbook.recipes.has(id);
  return screen !== 'Ingredient' || cookbook.ingredients.has(id);
}

function stateOf(path: string, cookbook: Cookbook) {
  try {
    const state = getStateFromPath(path, config);
    return state?.routes.every(({ name, params }) => exists(cookbook, name, params))
      ? state
      : undefined;
  } catch {
    // A link with broken percent-encoding is one more unknown link.
    return undefined;
  }
}

/** The app's links. One that leads nowhere lands on Today. */
export function linksFor(cookbook: Cookbook): Links {
  return {
    prefixes: ['sorrel://'],
    config,
    getStateFromPath: (path) => stateOf(path, cookbook) ?? stateOf('/today', cookbook),
  };
}
