import { useKeepAwake } from 'expo-keep-awake';
import type { ComponentType } from 'react';

/** Holds the screen awake for as long as it is mounted. */
export type WakeLock = ComponentType;

export const DeviceWakeLock: WakeLock = () => {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
};
