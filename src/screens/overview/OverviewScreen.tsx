import { Columns } from '../../components/Columns';
import { Section } from '../../components/Eyebrow';
import { Group } from '../../components/Group';
import { TabPage } from '../../components/Page';
import { Heading } from '../../components/Text';
import { useCookbook } from '../../context/CookbookContext';
import { useLayout } from '../../context/LayoutContext';
import { weeksOf } from '../../domain/content';
import { useCurrentDay } from '../../hooks/useCurrentDay';
import { DayRow } from './DayRow';
import { SummaryCard } from './SummaryCard';

export function OverviewScreen() {
  const weeks = weeksOf(useCookbook());
  const current = useCurrentDay();
  const { roomy } = useLayout();
  return (
    <TabPage isWide={roomy}>
      <Heading level={1}>Your reset</Heading>
      <SummaryCard />
      <Columns gap="m">
        {weeks.map((week, index) => (
          <Section key={index} title={`Week ${index + 1}`}>
            <Group>
              {week.map((day) => (
                <DayRow key={day.number} day={day} isToday={day.number === current} />
              ))}
            </Group>
          </Section>
        ))}
      </Columns>
    </TabPage>
  );
}
