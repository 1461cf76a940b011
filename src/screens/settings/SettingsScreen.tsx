import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '../../components/Button';
import { ChipChoice } from '../../components/Chip';
import { Section } from '../../components/Eyebrow';
import { Group } from '../../components/Group';
import { TabPage } from '../../components/Page';
import { ResetDialog } from '../../components/ResetDialog';
import { ServingsStepper } from '../../components/ServingsStepper';
import { Heading } from '../../components/Text';
import { PREMIUM_TOOL } from '../../domain/access';
import { dateText } from '../../domain/calendar';
import { THEMES } from '../../domain/records';
import { countOn } from '../../domain/reminders';
import { capitalize } from '../../domain/words';
import { useGate, useIsLocked } from '../../hooks/useAccess';
import { useSetPreferences } from '../../hooks/usePreference';
import { useRecords, useSelected } from '../../hooks/useRecords';
import { appVersion } from '../../services/appVersion';
import { SettingLink, SettingRow } from './SettingRows';

const UNIT_OPTIONS = [
  { value: 'metric', label: 'Metric' },
  { value: 'us', label: 'US' },
] as const;

const THEME_OPTIONS = THEMES.map((value) => ({ value, label: capitalize(value) }));

export function SettingsScreen() {
  const navigation = useNavigation();
  const gate = useGate();
  const locked = useIsLocked()(PREMIUM_TOOL);
  const preferences = useRecords('preferences');
  const setPreferences = useSetPreferences();
  const remindersOn = useSelected('reminders', countOn);
  const [resetting, setResetting] = useState(false);
  const { startDate } = preferences;

  return (
    <TabPage>
      <Heading level={1}>Settings</Heading>
      <Section title="Your reset">
        <Group>
          <SettingLink
            label="Start date"
            value={startDate ? dateText(startDate, 'short') : 'Not set'}
            onPress={() => navigation.navigate('StartDate')}
          />
          <SettingRow label="Household servings">
            <ServingsStepper
              servings={preferences.servings}
              onChange={(servings) => setPreferences({ servings })}
            />
          </SettingRow>
          <SettingLink
            label="Reminders"
            value={locked ? undefined : `${remindersOn || 'None'} on`}
            locked={locked}
            onPress={() => gate(PREMIUM_TOOL, () => navigation.navigate('Reminders'))}
          />
        </Group>
      </Section>
      <Section title="Display">
        <Group>
          <SettingRow label="Units">
            <ChipChoice
              label="Units"
              options={UNIT_OPTIONS}
              value={preferences.units}
              onChange={(units) => setPreferences({ units })}
            />
          </SettingRow>
          <SettingRow label="Theme">
            <ChipChoice
              label="Theme"
              options={THEME_OPTIONS}
              value={preferences.theme}
              onChange={(theme) => setPreferences({ theme })}
            />
          </SettingRow>
        </Group>
      </Section>
      <Section title="About">
        <Group>
          <SettingLink
            label="Premium"
            value={locked ? 'Unlock or restore' : 'Unlocked'}
            onPress={() => navigation.navigate('Premium')}
          />
          <SettingLink label="Safety notice" onPress={() => navigation.navigate('Notice')} />
          <SettingLink
            label="About Sorrel"
            value={appVersion}
            onPress={() => navigation.navigate('About')}
          />
        </Group>
      </Section>
      <Button small kind="danger" label="Reset progress" onPress={() => setResetting(true)} />
      {resetting && <ResetDialog onClose={() => setResetting(false)} />}
    </TabPage>
  );
}
