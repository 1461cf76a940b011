import { useNavigation } from '@react-navigation/native';

import { Button } from '../../components/Button';
import { ChoiceRow } from '../../components/ChoiceRow';
import { DateTimeInput } from '../../components/DateTimeInput';
import { Section } from '../../components/Eyebrow';
import { Page } from '../../components/Page';
import { Stack } from '../../components/Stack';
import { Heading, Text } from '../../components/Text';
import { dateText, localDate, mondayAfter, startOf } from '../../domain/calendar';
import { useToday } from '../../hooks/useClock';
import { usePreference, useSetPreferences } from '../../hooks/usePreference';

export function StartDateScreen() {
  const navigation = useNavigation();
  const today = useToday();
  const startDate = usePreference('startDate');
  const setPreferences = useSetPreferences();
  const choices = [
    { title: 'No start date', date: undefined },
    { title: 'Today', date: today },
    { title: 'Next Monday', date: mondayAfter(today) },
  ];

  return (
    <Page footer={<Button label="Done" onPress={() => navigation.goBack()} />}>
      <Stack gap="xs">
        <Heading level={1}>Start date</Heading>
        <Text tone="quiet">
          With a start date, Today follows the calendar. Changing it keeps your progress.
        </Text>
      </Stack>
      <Stack role="radiogroup" aria-label="When to start" gap="xs">
        {choices.map(({ title, date }) => (
          <ChoiceRow
            key={title}
            title={title}
            detail={date ? dateText(date) : 'Move on whenever you complete a day'}
            chosen={date === startDate}
            onPress={() => setPreferences({ startDate: date })}
          />
        ))}
      </Stack>
      <Section title="Or any other day">
        <DateTimeInput
          mode="date"
          label="Start date"
          value={startOf(startDate ?? today)}
          text={startDate ? dateText(startDate) : 'Choose a date'}
          onChange={(date) => setPreferences({ startDate: localDate(date) })}
        />
      </Section>
    </Page>
  );
}
