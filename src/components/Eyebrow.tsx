import type { ReactNode } from 'react';
import { View } from 'react-native';

import { themedStyles } from '../hooks/useTheme';
import { Row, Stack } from './Stack';
import { Heading, Text } from './Text';

/** A small label behind an ochre dot. */
export function Eyebrow({ label, heading }: { label: string; heading?: boolean }) {
  const styles = useStyles();
  const Label = heading ? Heading : Text;
  return (
    <Row style={styles.row}>
      <View style={styles.dot} />
      <Label size="caption">{label}</Label>
    </Row>
  );
}

/** A part of a page under its own small heading. */
export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Stack gap="xs">
      <Eyebrow label={title} heading />
      {children}
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { gap: 6 },
  dot: { width: 6, height: 6, borderRadius: 3, backgroundColor: colors.accent },
}));
