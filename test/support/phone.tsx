import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { useEffect } from 'react';
import { AppState, Dimensions, Linking } from 'react-native';

import { createApp } from '../../App';
import { cookbook as realCookbook } from '../content/cookbook';
import { createFakeNotifications } from '../stand-ins/notifications';
import { createFakePurchases } from '../stand-ins/purchases';
import { createMemoryStorage } from '../stand-ins/storage';
import { diskWith } from './stored';

export const PREFERENCES = {
  servings: 2,
  units: 'metric',
  theme: 'system',
  hideChecked: false,
  noticeAcceptedAt: '2027-01-01T09:00:00.000Z',
};

/** The disk of someone who has accepted the notice. */
const freeUser = (values = {}) => diskWith({ preferences: PREFERENCES, ...values });

export const buyer = (values = {}) =>
  freeUser({ entitlement: { premium: true, productId: 'sorrel.premium' }, ...values });

/** Lets time pass, and the app do all that follows from it. */
export const wait = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

export const control = (name, role = 'button') => screen.getByRole(role, { name });
export const heading = (name) => screen.queryByRole('heading', { name });

/** Text anywhere in the tree, hidden or not. */
export const rendered = (text) => screen.queryAllByText(text, { includeHiddenElements: true });

/** What a screen reader says for each checkbox, from the top. */
export const rowLabels = (filter = {}) =>
  screen.queryAllByRole('checkbox', filter).map((row) => row.props.accessibilityLabel);

export async function tap(name, role = 'button', scope = screen) {
  fireEvent.press(scope.getByRole(role, { name }));
  await wait();
}

export const confirm = (question, answer) =>
  tap(answer, 'button', within(screen.getByLabelText(question)));

const FRAME_MS = 20;

/** A phone with the app installed. Its disk, store account and notifications outlive the app. */
export function createPhone({
  disk = freeUser(),
  purchases = createFakePurchases(),
  notifications = createFakeNotifications(),
  cookbook = realCookbook,
  units = 'metric',
} = {}) {
  const stateListeners = new Set();
  let App;

  function WakeLock() {
    useEffect(() => {
      phone.wakeLocks += 1;
      return () => void (phone.wakeLocks -= 1);
    }, []);
    return null;
  }

  async function mount() {
    render(<App />);
    await wait();
    await wait(FRAME_MS);
  }

  async function setState(state) {
    AppState.currentState = state;
    act(() => [...stateListeners].forEach((listener) => listener(state)));
    await wait();
  }

  const phone = {
    storage: createMemoryStorage(disk),
    purchases,
    notifications,
    units,
    chime: { play: jest.fn(async () => undefined) },
    haptics: { tap: jest.fn(), alarm: jest.fn() },
    wakeLocks: 0,

    async launch(link?) {
      Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
      AppState.currentState = 'active';
      AppState.addEventListener.mockImplementation((_event, listener) => {
        stateListeners.add(listener);
        return { remove: () => stateListeners.delete(listener) };
      });
      Linking.getInitialURL.mockResolvedValue(link ? `sorrel:/${link}` : null);
      App = createApp(() => cookbook, {
        storage: phone.storage,
        purchases,
        notifications,
        chime: phone.chime,
        haptics: phone.haptics,
        sharing: { shareText: async () => undefined },
        display: { fontScale: () => 1, applyTheme: () => undefined },
        locale: { units: () => phone.units, uses24HourClock: () => true },
        DateTimeField: () => null,
        WakeLock,
      });
      await mount();
      return phone;
    },

    /** Writes that have not finished never reach the disk. */
    forceQuit() {
      phone.storage = createMemoryStorage(phone.storage.disk);
      screen.unmount();
    },

    restart(link?) {
      phone.forceQuit();
      return phone.launch(link);
    },

    /** What Android does when the text size changes: a new root in the same process. */
    async remount() {
      screen.unmount();
      await mount();
    },

    leaveApp: () => setState('background'),

    /** A suspended app runs no timeouts, so only the clock moves while it is away. */
    returnToApp(afterMs = 0) {
      jest.setSystemTime(Date.now() + afterMs);
      return setState('active');
    },
  };
  return phone;
}

export const launch = (link?, options?) => createPhone(options).launch(link);
