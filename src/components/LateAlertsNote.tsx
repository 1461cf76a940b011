import { useServices } from '../context/ServicesContext';
import { useSetPreferences } from '../hooks/usePreference';
import { Row } from './Stack';
import { Text } from './Text';
import { TextLink } from './TextLink';

/** Shows only on phones that delay alerts until the user allows exact alarms. */
export function LateAlertsNote() {
  const { openAlarmSettings } = useServices().notifications;
  const setPreferences = useSetPreferences();
  if (!openAlarmSettings) return null;
  return (
    <Row spread gap="xs">
      <Text size="caption" tone="quiet">
        Alerts can be late unless Sorrel may set alarms.
      </Text>
      <TextLink
        label="Check"
        aria-label="Check alarm settings"
        onPress={() => {
          setPreferences({ alarmSettingsOpened: true });
          void openAlarmSettings();
        }}
      />
    </Row>
  );
}
