import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';

import { Button } from '../../components/Button';
import { CheckMark } from '../../components/CheckMark';
import { Banner } from '../../components/Note';
import { useCookbook } from '../../context/CookbookContext';
import { type LocalDate, localDate } from '../../domain/calendar';
import type { Day } from '../../domain/content';
import { dayLeftBehind, startDateFor, startsText } from '../../domain/currentDay';
import { progressOn } from '../../domain/progress';
import { useIsLocked } from '../../hooks/useAccess';
import { usePreference, useSetPreferences } from '../../hooks/usePreference';
import { useRecords } from '../../hooks/useRecords';
import { LinkCard } from './LinkCard';

/** Says where the cook stands against the calendar: early, behind, or just done with a day. */
export function PaceNote({ day, today }: { day: Day; today: LocalDate }) {
  const navigation = useNavigation();
  const { days } = useCookbook();
  const progress = useRecords('progress');
  const startDate = usePreference('startDate');
  const setPreferences = useSetPreferences();
  const isLocked = useIsLocked();

  const starts = startDate && startsText(startDate, today);
  if (starts) {
    return (
      <Banner
        glyph={CalendarClock}
        lead={`${starts}.`}
        text="Shop ahead, or cook any of Day 1 now if you are hungry for it."
      />
    );
  }

  const openDays = days.filter((each) => !isLocked(each));
  const behind = dayLeftBehind(openDays, day.number, progress)?.number;
  if (behind) {
    return (
      <Banner
        glyph={CalendarClock}
        lead={`Day ${behind} is still open.`}
        text="Pick up there, and the dates move to fit. Your checks stay."
      >
        <Button
          small
          kind="outline"
          label={`Continue from Day ${behind}`}
          onPress={() => setPreferences({ startDate: startDateFor(behind, today) })}
        />
      </Banner>
    );
  }

  const { day: number, completedAt } = progressOn(progress, day.number - 1);
  if (isLocked(day) || !completedAt || localDate(new Date(completedAt)) !== today) return null;
  return (
    <LinkCard
      mark={<CheckMark round checked />}
      title={`Day ${number} completed`}
      detail={`Day ${day.number} is here when you are ready.`}
      onPress={() => navigation.navigate('Day', { number })}
    />
  );
}
