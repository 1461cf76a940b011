import { StyleSheet } from 'react-native';

import { Row } from '../../components/Stack';
import { TextLink } from '../../components/TextLink';
import { space } from '../../constants/layout';
import { peopleText } from '../../domain/words';
import { usePreference, useSetPreferences } from '../../hooks/usePreference';

export function ListOptions({ onHousehold }: { onHousehold: () => void }) {
  const household = usePreference('servings');
  const hideChecked = usePreference('hideChecked');
  const setPreferences = useSetPreferences();
  return (
    <Row wrap style={styles.options}>
      <TextLink
        label={`For ${peopleText(household)}`}
        accessibilityHint="Changes household servings"
        onPress={onHousehold}
      />
      <TextLink
        label={hideChecked ? 'Show checked' : 'Hide checked'}
        onPress={() => setPreferences({ hideChecked: !hideChecked })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ options: { columnGap: space.m } });
