import { useState } from 'react';

import { TabPage } from '../../components/Page';
import { ResetDialog } from '../../components/ResetDialog';
import { useCookbook } from '../../context/CookbookContext';
import { useLayout } from '../../context/LayoutContext';
import { dateText } from '../../domain/calendar';
import { dayOf } from '../../domain/content';
import { completedCount } from '../../domain/progress';
import { useToday } from '../../hooks/useClock';
import { useCurrentDay } from '../../hooks/useCurrentDay';
import { useSelected } from '../../hooks/useRecords';
import { DayHeader } from './DayHeader';
import { DayPlan } from './DayPlan';
import { FinishCard } from './FinishCard';
import { PaceNote } from './PaceNote';
import { ResumeCards } from './ResumeCards';

export function TodayScreen() {
  const cookbook = useCookbook();
  const { days } = cookbook;
  const today = useToday();
  const day = dayOf(cookbook, useCurrentDay());
  const finished = useSelected('progress', (all) => completedCount(all, days) === days.length);
  const { roomy } = useLayout();
  const [resetting, setResetting] = useState(false);

  return (
    <>
      {/* The key starts a new day, and the finish, at the top of the page. */}
      <TabPage key={finished ? 'finished' : day.number} isWide={roomy}>
        <DayHeader day={day} caption={dateText(today)} />
        {finished ? (
          <FinishCard onFreshStart={() => setResetting(true)} />
        ) : (
          <PaceNote day={day} today={today} />
        )}
        <ResumeCards />
        <DayPlan day={day} />
      </TabPage>
      {resetting && <ResetDialog onClose={() => setResetting(false)} />}
    </>
  );
}
