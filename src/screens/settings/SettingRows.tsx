import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { space } from '../../constants/layout';

/** A setting with its control beside it, or under it where both do not fit. */
export function SettingRow({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Row spread wrap style={styles.row}>
      <Text>{label}</Text>
      {children}
    </Row>
  );
}

interface SettingLinkProps {
  label: string;
  value?: string;
  locked?: boolean;
  onPress: () => void;
}

export function SettingLink({ label, value, locked, onPress }: SettingLinkProps) {
  return (
    <Touchable
      aria-label={[label, value, locked && 'locked'].filter(Boolean).join(', ')}
      style={styles.link}
      onPress={onPress}
    >
      <Stack fill>
        <SettingRow label={label}>{value && <Text tone="quiet">{value}</Text>}</SettingRow>
      </Stack>
      <Icon glyph={locked ? Lock : ChevronRight} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    alignContent: 'center',
    columnGap: space.s,
    rowGap: space.xxs,
    paddingVertical: space.xs,
  },
  link: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
