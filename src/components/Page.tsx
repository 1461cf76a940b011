import { useScrollToTop } from '@react-navigation/native';
import { type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '../constants/layout';
import { useColumnPadding, useFooterPadding } from '../hooks/useSpacing';
import { BackButton } from './BackButton';
import { Column } from './Column';
import { Frame, type FrameProps } from './Frame';
import { TimerTray } from './TimerTray';

interface ScrollingProps {
  /** Uses the room of a wide window instead of one column. */
  isWide?: boolean;
  children: ReactNode;
}

function Scrolling({ isWide, paddingTop, children }: ScrollingProps & { paddingTop: number }) {
  const scrollView = useRef<ScrollView>(null);
  useScrollToTop(scrollView);
  return (
    <ScrollView
      ref={scrollView}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, useColumnPadding(isWide), { paddingTop }]}
    >
      {children}
    </ScrollView>
  );
}

/** A scrolling screen above the tab bar. */
export function TabPage(props: ScrollingProps) {
  return (
    <Frame>
      <Scrolling {...props} paddingTop={space.m} />
    </Frame>
  );
}

interface PageProps extends ScrollingProps, Pick<FrameProps, 'ground'> {
  /** For a screen with nothing behind it. */
  withoutBack?: boolean;
  /** Buttons that stay in view. */
  footer?: ReactNode;
}

/** A scrolling screen that covers the tabs. */
export function Page({ ground, withoutBack, footer, isWide, children }: PageProps) {
  const { bottom } = useSafeAreaInsets();
  const footerPadding = useFooterPadding();
  return (
    <Frame ground={ground}>
      {!withoutBack && (
        <Column isWide={isWide}>
          <BackButton style={styles.back} />
        </Column>
      )}
      <Scrolling isWide={isWide} paddingTop={withoutBack ? space.l : space.xs}>
        {children}
      </Scrolling>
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
  content: { gap: space.m, paddingBottom: space.l },
  back: { alignSelf: 'flex-start', marginLeft: -space.s, marginTop: space.xs },
});
