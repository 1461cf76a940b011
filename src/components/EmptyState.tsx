import type { ReactNode } from 'react';
import { View } from 'react-native';

import { corners } from '../constants/layout';
import { themedStyles } from '../hooks/useTheme';
import { type Glyph, Icon } from './Icon';
import { Stack } from './Stack';
import { Heading, Text } from './Text';

interface EmptyStateProps {
  glyph: Glyph;
  title: string;
  text: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ glyph, title, text, children }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <Stack gap="m" style={styles.card}>
      <View style={styles.disc}>
        <Icon glyph={glyph} size={24} tone="onSelected" />
      </View>
      <Stack gap="xxs">
        <Heading size="subheading">{title}</Heading>
        <Text tone="quiet">{text}</Text>
      </Stack>
      {children && <Stack gap="xs">{children}</Stack>}
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { ...corners.step, padding: 20, backgroundColor: colors.card },
  disc: { ...corners.pill, alignSelf: 'flex-start', padding: 14, backgroundColor: colors.selected },
}));
