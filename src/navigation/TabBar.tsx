import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Settings from 'lucide-react-native/icons/settings';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Sun from 'lucide-react-native/icons/sun';
import { Platform, View } from 'react-native';

import { type Glyph, Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { TimerTray } from '../components/TimerTray';
import { Touchable } from '../components/Touchable';
import { corners, space } from '../constants/layout';
import { useLayout } from '../context/LayoutContext';
import { themedStyles } from '../hooks/useTheme';
import type { TabParams } from './routes';
import { usePreloading } from './usePreloading';

const GLYPHS: Record<keyof TabParams, Glyph> = {
  Today: Sun,
  Overview: CalendarDays,
  Library: BookOpen,
  Shopping: ShoppingBasket,
  Settings,
};

const PILL_WIDTH = 380;
/** The narrowest window in which five labels fit, at normal text size. */
const LABELS_FIT_FROM = 310;

interface TabProps extends Pick<BottomTabBarProps, 'navigation'> {
  name: keyof TabParams;
  routeKey: string;
  focused: boolean;
}

function Tab({ navigation, name, routeKey, focused }: TabProps) {
  const styles = useStyles();
  const { width, fontScale, largeText } = useLayout();
  const labeled = !largeText && width / fontScale >= LABELS_FIT_FROM;
  const tone = focused ? 'text' : 'quiet';

  function open() {
    navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    if (!focused) navigation.navigate(name);
  }

  return (
    <Touchable
      // iOS has no tab trait, so VoiceOver would announce no role.
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      aria-label={name}
      aria-selected={focused}
      style={styles.tab}
      onPress={open}
    >
      <View style={[styles.lozenge, focused && styles.focused]}>
        <Icon glyph={GLYPHS[name]} tone={tone} size={labeled ? 20 : 24} />
      </View>
      {labeled && (
        <Text size="caption" face={focused ? 'bold' : 'medium'} tone={tone}>
          {name}
        </Text>
      )}
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { short, fontScale } = useLayout();
  const edge = short ? space.xxs : space.xs;
  const { left, right, bottom } = insets;
  usePreloading(navigation);
  return (
    <View style={[styles.band, { paddingLeft: left, paddingRight: right }]}>
      <TimerTray />
      <View style={[styles.center, { paddingTop: edge, paddingBottom: Math.max(edge, bottom) }]}>
        <View
          role="tablist"
          style={[styles.pill, { maxWidth: PILL_WIDTH * Math.max(1, fontScale) }]}
        >
          {state.routes.map(({ key, name }, index) => (
            <Tab
              key={key}
              navigation={navigation}
              name={name as keyof TabParams}
              routeKey={key}
              focused={index === state.index}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  band: { backgroundColor: colors.card },
  center: { alignItems: 'center', paddingHorizontal: space.s },
  pill: {
    ...corners.pill,
    flexDirection: 'row',
    width: '100%',
    paddingHorizontal: 6,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.page,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 1, paddingVertical: 6 },
  lozenge: {
    ...corners.pill,
    overflow: 'hidden',
    width: 46,
    alignItems: 'center',
    paddingVertical: space.xxs,
  },
  focused: { backgroundColor: colors.track },
}));
