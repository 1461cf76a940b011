import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { corners } from '../constants/layout';
import { useLayout } from '../context/LayoutContext';
import { themedStyles } from '../hooks/useTheme';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Stack } from './Stack';
import { Heading, Text } from './Text';

interface DialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Marks a confirmation that deletes something. */
  destructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** At a `fontScale` of 1. */
const MAX_WIDTH = 420;

/** A question with two answers. It shows for as long as it is mounted. */
export function Dialog(props: DialogProps) {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', onConfirm, onCancel } = props;
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { gutter, fontScale, reduceMotion } = useLayout();
  return (
    <Overlay label={title} fade={!reduceMotion} onClose={onCancel}>
      <View style={[styles.scrim, { paddingTop: top, paddingBottom: bottom }]}>
        <ScrollView contentContainerStyle={[styles.center, { padding: gutter }]}>
          <Stack
            gap="m"
            style={[styles.card, { padding: gutter, maxWidth: MAX_WIDTH * fontScale }]}
            onAccessibilityEscape={onCancel}
          >
            <Stack gap="xs">
              <Heading>{title}</Heading>
              <Text tone="quiet">{message}</Text>
            </Stack>
            <Stack gap="xs">
              <Button
                small
                kind={props.destructive ? 'danger' : 'main'}
                label={confirmLabel}
                onPress={onConfirm}
              />
              <Button small kind="outline" label={cancelLabel} onPress={onCancel} />
            </Stack>
          </Stack>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  center: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  card: {
    ...corners.note,
    width: '100%',
    borderWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.page,
  },
}));
