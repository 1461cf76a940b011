import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ProgressBar } from '../../components/ProgressBar';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { space } from '../../constants/layout';
import type { Need } from '../../domain/shopping/needs';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCheckedCount } from '../../hooks/useNeeds';

/** The count and bar that stay in view above the list. */
export function ShoppingProgress({
  needs,
  beside,
}: {
  needs: readonly Need[];
  beside?: ReactNode;
}) {
  const checkedCount = useCheckedCount(needs);
  const isFocused = useIsFocused();
  useAnnouncement(isFocused && checkedCount === needs.length ? 'Everything is checked' : undefined);
  return (
    <Stack style={styles.progress}>
      <Row spread gap="xs" style={styles.count}>
        <Text size="small" face="bold">
          {`${checkedCount} of ${needs.length} checked`}
        </Text>
        {beside}
      </Row>
      <ProgressBar done={checkedCount} total={needs.length} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  progress: { paddingBottom: space.xxs },
  count: { minHeight: space.xl },
});
