import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN_WIDTH, corners, MOTION_MS, space } from '../constants/layout';
import { useLayout } from '../context/LayoutContext';
import { themedStyles } from '../hooks/useTheme';
import { Button } from './Button';
import { Eyebrow } from './Eyebrow';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Row, Stack } from './Stack';
import { Heading } from './Text';

const CLOSE_TIMEOUT_MS = 2 * MOTION_MS;

interface SheetProps {
  eyebrow: string;
  title: string;
  /** The button at its foot, which closes it. */
  doneLabel?: string;
  onClose: () => void;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={props.style}>
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={1}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        style={[props.style, styles.backdrop]}
      />
    </View>
  );
}

function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

/** A bottom sheet as tall as its content. It opens when mounted, and calls `onClose` once shut. */
export function Sheet({ eyebrow, title, doneLabel = 'Done', onClose, children }: SheetProps) {
  const styles = useStyles();
  const sheet = useRef<BottomSheet>(null);
  const { top, bottom } = useSafeAreaInsets();
  const { width, gutter, cramped } = useLayout();
  const [isClosing, setIsClosing] = useState(false);
  const closeSheet = () => sheet.current?.close();

  // BottomSheet skips its own `onClose` if a layout change interrupts the closing animation, which
  // would leave a transparent Modal blocking input. This timeout does not depend on the animation.
  useEffect(() => {
    if (!isClosing) return undefined;
    const timeout = setTimeout(onClose, CLOSE_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [isClosing, onClose]);

  return (
    <Overlay label={title} onClose={onClose}>
      <GestureHandlerRootView>
        <BottomSheet
          ref={sheet}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          // Over-drag adds padding below the window, which focusing a control can scroll into view.
          enableOverDrag={false}
          overDragResistanceFactor={0}
          topInset={top + space.l}
          animationConfigs={{ duration: MOTION_MS }}
          handleComponent={null}
          backdropComponent={Backdrop}
          backgroundComponent={Background}
          style={{ marginHorizontal: Math.max(0, (width - COLUMN_WIDTH) / 2 - gutter) }}
          onAnimate={(_fromIndex, toIndex) => setIsClosing(toIndex === -1)}
          onClose={onClose}
        >
          <BottomSheetScrollView style={corners.sheet}>
            <Stack
              gap="m"
              style={[
                styles.content,
                { paddingHorizontal: gutter, paddingBottom: bottom + space.m },
              ]}
              onAccessibilityEscape={closeSheet}
            >
              <Row gap="xs">
                <Stack fill gap="xxs">
                  <Eyebrow label={eyebrow} />
                  {!cramped && <Heading>{title}</Heading>}
                </Stack>
                <IconButton glyph={X} label="Close" style={styles.close} onPress={closeSheet} />
              </Row>
              {cramped && <Heading>{title}</Heading>}
              {children}
              <Button label={doneLabel} onPress={closeSheet} />
            </Stack>
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  backdrop: { backgroundColor: colors.scrim },
  background: { ...corners.sheet, backgroundColor: colors.page },
  content: { paddingTop: space.l },
  close: { alignSelf: 'flex-start', marginRight: -space.xs },
}));
