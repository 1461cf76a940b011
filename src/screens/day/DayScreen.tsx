import { Page } from '../../components/Page';
import { useCookbook } from '../../context/CookbookContext';
import { useLayout } from '../../context/LayoutContext';
import { dateText } from '../../domain/calendar';
import { dayOf } from '../../domain/content';
import { dateOfDay } from '../../domain/currentDay';
import { usePreference } from '../../hooks/usePreference';
import type { StackScreenProps } from '../../navigation/routes';
import { DayHeader } from './DayHeader';
import { DayPlan } from './DayPlan';

export function DayScreen({ route }: StackScreenProps<'Day'>) {
  const day = dayOf(useCookbook(), route.params.number);
  const startDate = usePreference('startDate');
  const { roomy } = useLayout();
  return (
    <Page key={day.number} isWide={roomy}>
      <DayHeader day={day} caption={startDate && dateText(dateOfDay(day.number, startDate))} />
      <DayPlan day={day} />
    </Page>
  );
}
