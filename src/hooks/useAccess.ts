import { useNavigation } from '@react-navigation/native';

import { type Gated, isLocked } from '../domain/access';
import { useSelected } from './useRecords';

export function useIsLocked(): (thing: Gated) => boolean {
  const premium = useSelected('entitlement', (entitlement) => entitlement.premium);
  return (thing) => isLocked(thing, { premium });
}

/** Gives a function that runs an action, or opens Premium if what it is for is locked. */
export function useGate(): (thing: Gated, action: () => void) => void {
  const navigation = useNavigation();
  const locked = useIsLocked();
  return (thing, action) => (locked(thing) ? navigation.navigate('Premium') : action());
}
