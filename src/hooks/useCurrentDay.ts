import { useToday } from './useClock';
import { usePreference } from './usePreference';
import { useSelected } from './useRecords';
import { currentDay } from '../domain/currentDay';

export function useCurrentDay(): number {
  const today = useToday();
  const startDate = usePreference('startDate');
  return useSelected('progress', (progress) => currentDay(startDate, today, progress));
}
