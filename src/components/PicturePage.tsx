import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { corners, space, TARGET, WIDE_WIDTH } from '../constants/layout';
import { useLayout } from '../context/LayoutContext';
import { useTimers } from '../hooks/useCooking';
import { useColumnInset, useFooterPadding } from '../hooks/useSpacing';
import { themedStyles } from '../hooks/useTheme';
import { Frame } from './Frame';
import { Row, Stack } from './Stack';
import { TimerChips } from './TimerTray';

interface PicturePageProps {
  /** Fills the space that the page gives it. */
  picture: ReactNode;
  /** The picture's height as a share of its width. */
  pictureRatio: number;
  /** Round buttons that float over the picture's top corners. */
  buttons: ReactNode;
  /** What laps over the picture. */
  summary: ReactNode;
  footer?: ReactNode;
  /** Follows the summary, or stands beside it in a wide window. */
  children: ReactNode;
}

const LAP = 64;

/** A screen that opens on a picture, with a page lapping over it. */
export function PicturePage({
  picture,
  pictureRatio,
  buttons,
  summary,
  footer,
  children,
}: PicturePageProps) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { width, height, wide, gutter } = useLayout();
  const inset = useColumnInset();
  const footerPadding = useFooterPadding();
  const timers = useTimers();
  const [pastPicture, setPastPicture] = useState({ side: false, main: false });

  const paneWidth = wide ? Math.min(width, WIDE_WIDTH) / 2 : width;
  const pictureHeight = Math.min(paneWidth * pictureRatio, height * 0.5);
  const barHeight = top + TARGET + 2 * space.xs;
  const sides = { paddingHorizontal: wide ? gutter : inset };

  const opening = (
    <>
      <View style={{ height: Math.max(pictureHeight, barHeight + LAP + space.m) }}>{picture}</View>
      <Stack gap="m" style={[styles.lap, sides]}>
        {summary}
      </Stack>
    </>
  );

  const pane = (name: 'side' | 'main', content: ReactNode) => (
    <ScrollView
      tabIndex={0}
      scrollEventThrottle={32}
      onScroll={({ nativeEvent }) => {
        const past =
          nativeEvent.contentOffset.y > Math.max(space.m, pictureHeight - LAP - barHeight);
        if (past !== pastPicture[name]) setPastPicture({ ...pastPicture, [name]: past });
      }}
    >
      {content}
    </ScrollView>
  );

  return (
    <Frame underStatusBar>
      <View style={styles.panes}>
        <Row
          spread
          style={[
            styles.bar,
            {
              width: wide ? '50%' : '100%',
              height: barHeight,
              paddingTop: top,
              paddingHorizontal: gutter - space.xxs,
            },
            pastPicture[wide ? 'side' : 'main'] && styles.solidBar,
          ]}
        >
          {buttons}
        </Row>
        <Stack fill style={!wide && styles.absent}>
          {pane('side', wide && opening)}
        </Stack>
        {/* This pane is the same view at every width, so it keeps its place through a rotation. */}
        <Stack fill style={wide && { paddingTop: top }}>
          {pane(
            'main',
            <>
              {!wide && opening}
              <Stack gap="l" style={[styles.rest, wide && styles.beside, sides]}>
                {children}
              </Stack>
            </>,
          )}
          <TimerChips timers={timers} style={[styles.timers, sides]} />
          <View style={[footer ? styles.footer : null, footerPadding, sides]}>{footer}</View>
        </Stack>
      </View>
      <View style={[styles.statusBarScrim, { height: top }]} />
    </Frame>
  );
}

const useStyles = themedStyles((colors) => ({
  panes: {
    flex: 1,
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: WIDE_WIDTH,
  },
  absent: { display: 'none' },
  bar: { position: 'absolute', zIndex: 1, pointerEvents: 'box-none' },
  // Keeps the status bar text legible over both light and dark pictures.
  statusBarScrim: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.page,
    opacity: 0.6,
  },
  solidBar: {
    backgroundColor: colors.page,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.rule,
    pointerEvents: 'auto',
  },
  lap: {
    ...corners.page,
    marginTop: -LAP,
    paddingTop: space.l,
    paddingBottom: 20,
    backgroundColor: colors.page,
  },
  rest: { paddingBottom: space.l },
  beside: { paddingTop: space.l },
  timers: { paddingVertical: space.xs },
  footer: { borderTopWidth: 1, borderColor: colors.rule },
}));
