import { PREMIUM, scrollTo } from './app';
import { daysDone, reminder } from './records';

const DAL = '/recipe/red-lentil-dal';

function dalUnderWay(step) {
  const timers = [
    { state: 'running', step: 1, name: 'Onion', endsAt: Date.now() - 70_000 },
    { state: 'running', step: 3, name: 'Dal', endsAt: Date.now() + 1_060_000 },
  ];
  const dish = { recipeId: 'red-lentil-dal', step, servings: 3, gathered: ['onion'], timers };
  return { cooking: [{ ...dish, touchedAt: Date.now() }] };
}

const HALF_SHOPPED = {
  ...PREMIUM,
  preferences: { shoppingRange: { first: 1, last: 3, chosenOn: 1 } },
  checks: [
    { day: 1, ingredientId: 'spinach', checked: true, qty: 100, unit: 'g' },
    { day: 1, ingredientId: 'blueberries', checked: true, qty: 150, unit: 'g' },
  ],
  ownItems: [{ id: 'coffee', text: 'Coffee', checked: true }],
};

const REMINDERS = {
  ...PREMIUM,
  reminders: [
    reminder('a', { enabled: true }),
    reminder('b', { time: '10:00', weekdays: [0, 3], label: 'Market run', target: 'shopping' }),
  ],
};

const screen = (path, records) => (app, query) =>
  app.open(`${path}${path.includes('?') ? '&' : '?'}${query}`, records?.());

const afterPressing = (name, path, records) => async (app, query, page) => {
  await screen(path, records)(app, query);
  await (await scrollTo(page, app.button(name))).click();
};

/** Every screen, sheet and dialog, in the states that are hardest to lay out. */
export const VIEWS = {
  welcome: (app, query) => app.restart(`/?${query}`),
  today: screen('/today'),
  'today, starting later': screen('/today', () => ({ preferences: { startDate: '2099-01-05' } })),
  'today, behind and cooking': screen('/today', () => ({
    ...PREMIUM,
    ...dalUnderWay(3),
    progress: daysDone(2),
    preferences: { startDate: '2020-01-01' },
  })),
  'today, finished': screen('/today', () => ({ ...REMINDERS, progress: daysDone(14) })),
  'completed day': screen('/day/1', () => ({ ...PREMIUM, progress: daysDone(1) })),
  'locked day': screen('/day/3'),
  overview: screen('/overview', () => ({ progress: daysDone(1) })),
  library: screen('/library'),
  'library, nothing saved': screen('/library?show=saved'),
  recipe: screen('/recipe/blueberry-oat-pancakes', () => ({ preferences: { units: 'us' } })),
  'recipe under way': screen(DAL, () => dalUnderWay(3)),
  'locked recipe': screen('/recipe/chickpea-shakshuka'),
  'swap sheet': afterPressing('Swap', '/recipe/blueberry-oat-pancakes', () => PREMIUM),
  'start over dialog': afterPressing('Start over', DAL, () => dalUnderWay(3)),
  'cook mode': screen(`${DAL}/cook?notifications=denied`, () => dalUnderWay(3)),
  'cook mode, last step': screen(`${DAL}/cook?step=7`),
  'gather sheet': afterPressing(/Show ingredients/, `${DAL}/cook`, () => dalUnderWay(1)),
  'ingredient guide': screen('/ingredient/chickpeas'),
  shopping: screen('/shopping', () => HALF_SHOPPED),
  'days sheet': afterPressing('Choose days', '/shopping', () => HALF_SHOPPED),
  'household sheet': afterPressing('For 2 people', '/shopping'),
  'item sheet': afterPressing('About Baby spinach', '/shopping', () => HALF_SHOPPED),
  'clear checks dialog': afterPressing('Clear checks', '/shopping', () => ({
    ...HALF_SHOPPED,
    preferences: {},
  })),
  settings: screen('/settings', () => ({ ...REMINDERS, preferences: { startDate: '2027-01-11' } })),
  'start date': screen('/settings/start-date'),
  notice: screen('/settings/notice'),
  about: screen('/settings/about'),
  'reset dialog': afterPressing('Reset progress', '/settings'),
  premium: screen('/premium'),
  'premium, pending': afterPressing(/^Buy/, '/premium?store=pending'),
  'reminders, locked': screen('/reminders'),
  'reminders, empty': screen('/reminders', () => PREMIUM),
  'reminders, denied': screen('/reminders?notifications=denied', () => REMINDERS),
  'reminder form': screen('/reminders/edit?id=a', () => REMINDERS),
  'storage notice': screen('/today', () => ({ checks: 'not a list' })),
};
