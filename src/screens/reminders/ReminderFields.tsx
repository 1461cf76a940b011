import type { Ref } from 'react';
import { type Control, useController } from 'react-hook-form';
import type { TextInput } from 'react-native';

import { Chip, ChipChoice } from '../../components/Chip';
import { DateTimeInput } from '../../components/DateTimeInput';
import { Section } from '../../components/Eyebrow';
import { Row } from '../../components/Stack';
import { FieldError, TextField } from '../../components/TextField';
import { useServices } from '../../context/ServicesContext';
import { withMember } from '../../domain/lists';
import { REMINDER_TARGETS } from '../../domain/records';
import { type ReminderDraft, parseTime, timeOf, timeText, WEEKDAYS } from '../../domain/reminders';
import { capitalize } from '../../domain/words';

const TARGET_OPTIONS = REMINDER_TARGETS.map((value) => ({ value, label: capitalize(value) }));

interface ReminderFieldsProps {
  control: Control<ReminderDraft>;
  labelInputRef: Ref<TextInput>;
}

export function ReminderFields({ control, labelInputRef }: ReminderFieldsProps) {
  const { locale } = useServices();
  const time = useController({ control, name: 'time' }).field;
  const target = useController({ control, name: 'target' }).field;
  const weekdays = useController({ control, name: 'weekdays' });
  const label = useController({ control, name: 'label' });
  const chosenDays = weekdays.field.value;

  return (
    <>
      <Section title="Time">
        <DateTimeInput
          mode="time"
          label="Time"
          value={parseTime(time.value)}
          text={timeText(time.value, locale.uses24HourClock())}
          onChange={(date) => time.onChange(timeOf(date))}
        />
      </Section>
      <Section title="Days">
        <Row role="group" aria-label="Days" wrap gap="xs">
          {WEEKDAYS.map(({ day, name, short }) => (
            <Chip
              key={day}
              role="checkbox"
              label={short}
              aria-label={name}
              selected={chosenDays.includes(day)}
              onPress={() =>
                weekdays.field.onChange(
                  withMember(chosenDays, day, !chosenDays.includes(day)).sort(),
                )
              }
            />
          ))}
        </Row>
        <FieldError message={weekdays.fieldState.error?.message} />
      </Section>
      <Section title="Remind me about">
        <ChipChoice
          label="Remind me about"
          options={TARGET_OPTIONS}
          value={target.value}
          onChange={target.onChange}
        />
      </Section>
      <Section title="Label">
        <TextField
          ref={labelInputRef}
          label="Label"
          placeholder={capitalize(target.value)}
          value={label.field.value}
          enterKeyHint="done"
          onChangeText={label.field.onChange}
          onBlur={label.field.onBlur}
        />
        <FieldError message={label.fieldState.error?.message} />
      </Section>
    </>
  );
}
