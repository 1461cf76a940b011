import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Group } from '../../components/Group';
import { LateAlertsNote } from '../../components/LateAlertsNote';
import { Banner } from '../../components/Note';
import { Page } from '../../components/Page';
import { Heading } from '../../components/Text';
import { useServices } from '../../context/ServicesContext';
import type { Reminder } from '../../domain/records';
import { usePermission } from '../../hooks/usePermission';
import { useRecords } from '../../hooks/useRecords';
import { ReminderRow } from './ReminderRow';
import { RemindersGate } from './RemindersGate';

export function RemindersScreen() {
  const navigation = useNavigation();
  const { notifications } = useServices();
  const permission = usePermission();
  const reminders = [...useRecords('reminders')].sort((a, b) => a.time.localeCompare(b.time));
  const add = (target?: Reminder['target']) =>
    navigation.navigate('ReminderForm', { starter: target });

  return (
    <RemindersGate>
      <Page footer={<Button label="Add reminder" onPress={() => add()} />}>
        <Heading level={1}>Reminders</Heading>
        {permission === 'denied' && (
          <Banner
            announced
            glyph={BellOff}
            ground="caution"
            lead="Notifications are off for Sorrel."
            text="Your reminders are saved, but cannot ring until you allow notifications."
          >
            <Button
              small
              kind="outline"
              label="Open settings"
              onPress={() => notifications.openSettings()}
            />
          </Banner>
        )}
        {reminders.length === 0 ? (
          <EmptyState
            glyph={Bell}
            title="No reminders yet"
            text="Start from one of these, and change it to suit your week."
          >
            <Button small kind="outline" label="A dinner reminder" onPress={() => add('meal')} />
            <Button
              small
              kind="outline"
              label="A shopping reminder"
              onPress={() => add('shopping')}
            />
          </EmptyState>
        ) : (
          <Group>
            {reminders.map((reminder) => (
              <ReminderRow key={reminder.id} reminder={reminder} />
            ))}
          </Group>
        )}
        {reminders.some(({ enabled }) => enabled) && <LateAlertsNote />}
      </Page>
    </RemindersGate>
  );
}
