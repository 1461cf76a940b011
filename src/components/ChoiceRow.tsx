import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { corners, space } from '../constants/layout';
import { themedStyles } from '../hooks/useTheme';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChoiceRowProps {
  title: string;
  detail: string;
  chosen: boolean;
  onPress: () => void;
}

/** One of several answers. The chosen one changes shape as well as color. */
export function ChoiceRow({ title, detail, chosen, onPress }: ChoiceRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      aria-label={`${title}, ${detail}`}
      style={[styles.row, chosen && styles.chosen]}
      onPress={onPress}
    >
      <Stack fill>
        <Text face="bold" tone={chosen ? 'onSelected' : 'text'}>
          {title}
        </Text>
        <Text size="small" tone={chosen ? 'onSelected' : 'quiet'}>
          {detail}
        </Text>
      </Stack>
      <View style={styles.mark}>{chosen && <Icon glyph={Check} tone="onSelected" />}</View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    ...corners.plain,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 20,
    paddingVertical: space.s,
    backgroundColor: colors.card,
  },
  chosen: { ...corners.pill, backgroundColor: colors.selected },
  mark: { width: 20 },
}));
