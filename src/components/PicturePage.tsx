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
  /** Must fill its parent. */
  picture: ReactNode;
  /** The picture's height divided by its width. */
  pictureRatio: number;
  /** Rendered in a toolbar over the top of `picture`. */
  buttons: ReactNode;
  /** Overlaps the bottom of `picture`. */
  summary: ReactNode;
  footer?: ReactNode;
  /** For short `children`: uses one pane in every window except a landscape phone. */
  preferSinglePane?: boolean;
  /** Rendered below `summary`, or in a second pane in a wide window. */
  children: ReactNode;
}

const SUMMARY_OVERLAP = 64;

/** A scrolling page with a picture as its header. */
export function PicturePage(props: PicturePageProps) {
  const { picture, pictureRatio, buttons, summary, footer, preferSinglePane, children } = props;
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { width, height, wide, short, gutter } = useLayout();
  const columnInset = useColumnInset();
  const footerPadding = useFooterPadding();
  const timers = useTimers();
  const [pastPicture, setPastPicture] = useState({ side: false, main: false });

  const hasTwoPanes = wide && (short || !preferSinglePane);
  const paneWidth = hasTwoPanes ? Math.min(width, WIDE_WIDTH) / 2 : width;
  const maxPictureHeight = height * (wide && !hasTwoPanes ? 0.38 : 0.5);
  const pictureHeight = Math.min(paneWidth * pictureRatio, maxPictureHeight);
  const toolbarHeight = top + TARGET + 2 * space.xs;
  const horizontalPadding = { paddingHorizontal: hasTwoPanes ? gutter : columnInset };
  const opaqueToolbarOffset = Math.max(space.m, pictureHeight - SUMMARY_OVERLAP - toolbarHeight);

  const header = (
    <>
      <View style={{ height: Math.max(pictureHeight, toolbarHeight + SUMMARY_OVERLAP + space.m) }}>
        {picture}
      </View>
      <Stack gap="m" style={[styles.summary, horizontalPadding]}>
        {summary}
      </Stack>
    </>
  );

  const renderPane = (paneName: 'side' | 'main', content: ReactNode) => (
    <ScrollView
      tabIndex={0}
      scrollEventThrottle={32}
      onScroll={({ nativeEvent }) => {
        const isPast = nativeEvent.contentOffset.y > opaqueToolbarOffset;
        if (isPast !== pastPicture[paneName])
          setPastPicture({ ...pastPicture, [paneName]: isPast });
      }}
    >
      {content}
    </ScrollView>
  );

  return (
    <Frame underStatusBar>
      <View style={[styles.panes, hasTwoPanes && styles.twoPanes]}>
        <Row
          spread
          style={[
            styles.toolbar,
            {
              width: hasTwoPanes ? '50%' : '100%',
              height: toolbarHeight,
              paddingTop: top,
              paddingHorizontal: gutter - space.xxs,
            },
            pastPicture[hasTwoPanes ? 'side' : 'main'] && styles.opaqueToolbar,
          ]}
        >
          {buttons}
        </Row>
        <Stack fill style={!hasTwoPanes && styles.hidden}>
          {renderPane('side', hasTwoPanes && header)}
        </Stack>
        {/* The main pane stays mounted at every width, so a rotation keeps its scroll offset. */}
        <Stack fill style={hasTwoPanes && { paddingTop: top }}>
          {renderPane(
            'main',
            <>
              {!hasTwoPanes && header}
              <Stack
                gap="l"
                style={[styles.body, hasTwoPanes && styles.twoPaneBody, horizontalPadding]}
              >
                {children}
              </Stack>
            </>,
          )}
          <TimerChips timers={timers} style={[styles.timers, horizontalPadding]} />
          <View style={[footer ? styles.footer : null, footerPadding, horizontalPadding]}>
            {footer}
          </View>
        </Stack>
      </View>
      <View style={[styles.statusBarScrim, { height: top }]} />
    </Frame>
  );
}

const useStyles = themedStyles((colors) => ({
  panes: { flex: 1, flexDirection: 'row', width: '100%' },
  twoPanes: { alignSelf: 'center', maxWidth: WIDE_WIDTH },
  hidden: { display: 'none' },
  toolbar: { position: 'absolute', zIndex: 1, pointerEvents: 'box-none' },
  opaqueToolbar: {
    backgroundColor: colors.page,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.rule,
    pointerEvents: 'auto',
  },
  // Keeps the status bar text legible over both light and dark pictures.
  statusBarScrim: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.page,
    opacity: 0.6,
  },
  summary: {
    ...corners.page,
    marginTop: -SUMMARY_OVERLAP,
    paddingTop: space.l,
    paddingBottom: 20,
    backgroundColor: colors.page,
  },
  body: { paddingBottom: space.l },
  twoPaneBody: { paddingTop: space.l },
  timers: { paddingVertical: space.xs },
  footer: { borderTopWidth: 1, borderColor: colors.rule },
}));
