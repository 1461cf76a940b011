import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { corners, space } from '../../constants/layout';
import { useLayout } from '../../context/LayoutContext';
import { useServices } from '../../context/ServicesContext';
import type { Reminder } from '../../domain/records';
import { timeText, TOO_MANY_ON, weekdaysText } from '../../domain/reminders';
import { capitalize } from '../../domain/words';
import { useReminderActions } from '../../hooks/useReminderActions';
import { themedStyles } from '../../hooks/useTheme';
import { showToast } from '../../services/toast';

export function ReminderRow({ reminder }: { reminder: Reminder }) {
  const { id, label, enabled } = reminder;
  const styles = useStyles();
  const navigation = useNavigation();
  const { cramped } = useLayout();
  const { save } = useReminderActions();
  const time = timeText(reminder.time, useServices().locale.uses24HourClock());
  const detail = `${capitalize(reminder.target)} · ${weekdaysText(reminder.weekdays)}`;

  async function toggle() {
    const outcome = await save(id, reminder, !enabled);
    if (outcome === 'tooMany') showToast(TOO_MANY_ON);
    if (outcome === 'notAllowed') showToast('Allow notifications for Sorrel to switch this on.');
  }

  return (
    <Row gap="s">
      <Touchable
        aria-label={`Edit ${label}, ${time}, ${detail}`}
        style={styles.opener}
        onPress={() => navigation.navigate('ReminderForm', { id })}
      >
        <Text size={cramped ? 'body' : 'heading'}>{time}</Text>
        <Text face="bold">{label}</Text>
        <Text size="small" tone="quiet">
          {detail}
        </Text>
      </Touchable>
      <Touchable
        role="switch"
        aria-label={`${label}, ${time}`}
        aria-checked={enabled}
        style={styles.switch}
        onPress={toggle}
      >
        <View style={[styles.track, enabled && styles.on]}>
          <View style={styles.thumb} />
        </View>
      </Touchable>
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  opener: { flex: 1, gap: 2, paddingVertical: space.s },
  switch: { justifyContent: 'center' },
  track: { ...corners.pill, width: 48, padding: 3, backgroundColor: colors.edge },
  on: { alignItems: 'flex-end', backgroundColor: colors.done },
  thumb: { ...corners.pill, width: 22, height: 22, backgroundColor: colors.page },
}));
