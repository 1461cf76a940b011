import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet, View } from 'react-native';

import { space } from '../constants/layout';
import { useLayout } from '../context/LayoutContext';
import { useServices } from '../context/ServicesContext';
import { useScheme } from '../hooks/useTheme';
import type { DateTimeFieldProps } from '../services/dateTimeField';
import { showToast } from '../services/toast';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface DateTimeInputProps extends Pick<
  DateTimeFieldProps,
  'mode' | 'label' | 'value' | 'onChange'
> {
  /** The value in words. */
  text: string;
}

export function DateTimeInput({ text, ...field }: DateTimeInputProps) {
  const { DateTimeField, locale } = useServices();
  const { cramped } = useLayout();
  const size = field.mode === 'time' && !cramped ? 'display' : 'heading';
  return (
    <View style={styles.field}>
      <DateTimeField
        {...field}
        scheme={useScheme()}
        uses24HourClock={locale.uses24HourClock()}
        onError={() => showToast('The picker did not open. Please try again.')}
        renderOpener={(open) => (
          <Touchable aria-label={`${field.label}, ${text}`} style={styles.opener} onPress={open}>
            <Text size={size}>{text}</Text>
            <Icon glyph={Pencil} tone="quiet" />
          </Touchable>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { alignItems: 'flex-start' },
  opener: { flexDirection: 'row', alignItems: 'center', gap: space.s },
});
