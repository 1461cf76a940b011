import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect, useState } from 'react';

type TabNavigation = BottomTabBarProps['navigation'];

/** Idle time before each task, in which the JavaScript thread can handle input. */
const TASK_DELAY_MS = 300;

/** Cook Mode and the sheets need this module. With inline requires it would load on their first render. */
function loadGestureHandler() {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- a side-effect import would run at startup
  require('react-native-gesture-handler');
}

/** In order of likely first use. */
const PRELOAD_TASKS: readonly ((navigation: TabNavigation) => void)[] = [
  (navigation) => navigation.preload('Shopping'),
  (navigation) => navigation.preload('Library'),
  (navigation) => navigation.preload('Overview'),
  loadGestureHandler,
  (navigation) => navigation.preload('Settings'),
];

/** Runs `PRELOAD_TASKS` one at a time after mount, to reduce the latency of each first tap. */
export function usePreloading(navigation: TabNavigation) {
  const [taskIndex, setTaskIndex] = useState(0);
  useEffect(() => {
    const runTask = PRELOAD_TASKS[taskIndex];
    if (!runTask) return undefined;
    const timeout = setTimeout(() => {
      runTask(navigation);
      setTaskIndex(taskIndex + 1);
    }, TASK_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [taskIndex, navigation]);
}
