import { useIsFocused } from '@react-navigation/native';

import { useServices } from '../context/ServicesContext';
import { useAppInFront } from '../hooks/useAppInFront';

/** Keeps the display on while the screen it is in is being looked at. */
export function StayAwake() {
  const { WakeLock } = useServices();
  const focused = useIsFocused();
  const inFront = useAppInFront();
  return focused && inFront && <WakeLock />;
}
