import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '../../components/Note';
import { ProgressBar } from '../../components/ProgressBar';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { TextLink } from '../../components/TextLink';
import { space } from '../../constants/layout';
import type { Need } from '../../domain/shopping/needs';
import { peopleText } from '../../domain/words';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCheckedCount } from '../../hooks/useNeeds';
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

/** The count and bar that stay in view above the list. */
export function ShoppingProgress({
  needs,
  beside,
}: {
  needs: readonly Need[];
  beside?: ReactNode;
}) {
  const checked = useCheckedCount(needs);
  useAnnouncement(checked === needs.length ? 'Everything is checked' : undefined);
  return (
    <Stack style={styles.progress}>
      <Row spread gap="xs" style={styles.count}>
        <Text size="small" face="bold">
          {`${checked} of ${needs.length} checked`}
        </Text>
        {beside}
      </Row>
      <ProgressBar done={checked} total={needs.length} />
    </Stack>
  );
}

/** The quiet finish, at the foot of the list where it moves no row. */
export function AllChecked({ needs, days }: { needs: readonly Need[]; days: string }) {
  if (useCheckedCount(needs) < needs.length) return null;
  return (
    <Banner
      glyph={CircleCheck}
      lead={`That is everything for ${days}.`}
      text="Enjoy the cooking."
    />
  );
}

const styles = StyleSheet.create({
  options: { columnGap: space.m },
  progress: { paddingBottom: space.xxs },
  count: { minHeight: space.xl },
});
