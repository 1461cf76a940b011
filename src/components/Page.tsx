import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '../constants/layout';
import { useFooterPadding } from '../hooks/useSpacing';
import { BackButton } from './BackButton';
import { Column } from './Column';
import { Frame, type FrameProps } from './Frame';
import { ScrollContent, type ScrollContentProps } from './ScrollContent';
import { TimerTray } from './TimerTray';

/** A scrolling screen above the tab bar. */
export function TabPage(props: ScrollContentProps) {
  return (
    <Frame>
      <ScrollContent {...props} paddingTop={space.m} />
    </Frame>
  );
}

interface PageProps extends ScrollContentProps, Pick<FrameProps, 'ground'> {
  /** For a screen with nothing behind it. */
  withoutBack?: boolean;
  /** Buttons that stay in view. */
  footer?: ReactNode;
}

/** A scrolling screen that covers the tabs. */
export function Page({ ground, withoutBack, footer, isWide, inputRef, children }: PageProps) {
  const { bottom } = useSafeAreaInsets();
  const footerPadding = useFooterPadding();
  return (
    <Frame ground={ground}>
      {!withoutBack && (
        <Column isWide={isWide}>
          <BackButton style={styles.back} />
        </Column>
      )}
      <ScrollContent
        isWide={isWide}
        inputRef={inputRef}
        paddingTop={withoutBack ? space.l : space.xs}
      >
        {children}
      </ScrollContent>
      <TimerTray isWide={isWide} />
      {footer ? (
        <Column style={footerPadding}>{footer}</Column>
      ) : (
        <View style={{ height: Math.max(bottom, space.xs) }} />
      )}
    </Frame>
  );
}

const styles = StyleSheet.create({
  back: { alignSelf: 'flex-start', marginLeft: -space.s, marginTop: space.xs },
});
