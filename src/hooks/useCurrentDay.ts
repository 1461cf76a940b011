import { currentDay } from '../domain/currentDay';
import { useToday } from './useClock';
import { usePreference } from './usePreference';
import { useSelected } from './useRecords';

export function useCurrentDay(): number {
  const today = useToday();
  const startDate = usePreference('startDate');
  return useSelected('progress', (progress) => currentDay(startDate, today, progress));
}
