import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { ColorRole } from '../../constants/colors';
import { corners, space } from '../../constants/layout';
import { useLayout } from '../../context/LayoutContext';
import { useColors } from '../../hooks/useTheme';

interface LinkCardProps {
  mark: ReactNode;
  title: string;
  detail: string;
  ground?: ColorRole;
  onPress: () => void;
}

export function LinkCard({ mark, title, detail, ground = 'card', onPress }: LinkCardProps) {
  const backgroundColor = useColors()[ground];
  const { cramped } = useLayout();
  return (
    <Touchable style={[styles.card, { backgroundColor }]} onPress={onPress}>
      {!cramped && mark}
      <Stack fill>
        <Text face="bold">{title}</Text>
        <Text size="small" tone="quiet">
          {detail}
        </Text>
      </Stack>
      <Icon glyph={ArrowRight} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    ...corners.plain,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
  },
});
