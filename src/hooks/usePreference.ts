import { useStore } from '../context/StoreContext';
import type { Preferences } from '../domain/records';
import { useSelected } from './useRecords';

export function usePreference<Name extends keyof Preferences>(name: Name): Preferences[Name] {
  return useSelected('preferences', (preferences) => preferences[name]);
}

export function useSetPreferences(): (changes: Partial<Preferences>) => void {
  const { preferences } = useStore();
  return (changes) => preferences.update((current) => ({ ...current, ...changes }));
}
