import { ServingsStepper } from '../../components/ServingsStepper';
import { Sheet } from '../../components/Sheet';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { peopleText } from '../../domain/words';
import { usePreference, useSetPreferences } from '../../hooks/usePreference';

export function HouseholdSheet({ onClose }: { onClose: () => void }) {
  const household = usePreference('servings');
  const setPreferences = useSetPreferences();
  return (
    <Sheet eyebrow="Shopping" title="Household servings" onClose={onClose}>
      <Row spread wrap gap="xs">
        <Text size="subheading">{peopleText(household)}</Text>
        <ServingsStepper
          servings={household}
          onChange={(servings) => setPreferences({ servings })}
        />
      </Row>
      <Text size="small" tone="quiet">
        Recipes start from this number too. Your checks remember what you bought, so the list shows
        only what is still needed.
      </Text>
    </Sheet>
  );
}
