import { getCalendars, getLocales } from 'expo-localization';

import type { UnitSystem } from '../domain/amounts';

export interface LocaleService {
  units(): UnitSystem;
  uses24HourClock(): boolean;
}

export const deviceLocale: LocaleService = {
  units: () => (getLocales()[0].measurementSystem === 'us' ? 'us' : 'metric'),
  uses24HourClock: () => getCalendars()[0].uses24hourClock === true,
};
