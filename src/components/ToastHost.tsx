import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { corners, MOTION_MS, space } from '../constants/layout';
import { useLayout } from '../context/LayoutContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { themedStyles } from '../hooks/useTheme';
import { hideToast, type ToastExtras } from '../services/toast';
import { Column } from './Column';
import { Text } from './Text';
import { TextLink } from './TextLink';

/** Offsets from the safe area that leave the header buttons, tab bar and footer uncovered. */
const TOP_OFFSET = 64;
const BOTTOM_OFFSET = 92;

function Message({ text, undo }: ToastExtras & { text?: string }) {
  const styles = useStyles();
  useAnnouncement(text);
  return (
    <Column style={styles.column}>
      <View role="status" style={styles.toast}>
        <View style={styles.text}>
          <Text size="small" tone="page">
            {text}
          </Text>
        </View>
        {undo && (
          <TextLink
            label="Undo"
            tone="page"
            face="bold"
            onPress={() => {
              hideToast();
              undo();
            }}
          />
        )}
      </View>
    </Column>
  );
}

const config: ToastConfig = {
  // The library keeps a hidden toast mounted off the screen, where a screen reader would find it.
  plain: ({ isVisible, text1, props }: ToastConfigParams<ToastExtras>) =>
    isVisible && <Message text={text1} undo={props.undo} />,
};

export function ToastHost() {
  const { top, bottom } = useSafeAreaInsets();
  const { reduceMotion } = useLayout();
  return (
    <Toast
      config={config}
      type="plain"
      topOffset={top + TOP_OFFSET}
      bottomOffset={bottom + BOTTOM_OFFSET}
      swipeable={false}
      animationConfig={{ type: 'timing', duration: reduceMotion ? 0 : MOTION_MS }}
    />
  );
}

// Taps pass through everything but Undo, so a toast never swallows a tick meant for a row under it.
const useStyles = themedStyles((colors) => ({
  column: { width: '100%', pointerEvents: 'box-none' },
  toast: {
    ...corners.note,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
    backgroundColor: colors.text,
    pointerEvents: 'box-none',
  },
  text: { flex: 1, paddingVertical: 14, pointerEvents: 'none' },
}));
