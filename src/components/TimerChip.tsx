import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Pause from 'lucide-react-native/icons/pause';
import TimerGlyph from 'lucide-react-native/icons/timer';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { corners } from '../constants/layout';
import { useLayout } from '../context/LayoutContext';
import { hasFinished } from '../domain/timers';
import { useTimerReading } from '../hooks/useClock';
import { type DishTimer, useCookingActions } from '../hooks/useCooking';
import { themedStyles } from '../hooks/useTheme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { TimerDigits } from './TimerDigits';
import { Touchable } from './Touchable';

/** A timer seen from away from its step. Tapping it opens that step. */
export function TimerChip({ recipe, timer }: Omit<DishTimer, 'key'>) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { cramped } = useLayout();
  const { set, removeTimer } = useCookingActions(recipe.id);
  const finished = useTimerReading(timer, hasFinished);
  const isPaused = timer.state === 'paused';

  function openStep() {
    set({ step: timer.step });
    navigation.navigate('Cook', { id: recipe.id });
  }

  return (
    <View style={[styles.chip, finished && styles.finished]}>
      <Touchable
        accessibilityHint={`Opens step ${timer.step} of ${recipe.title}`}
        style={[styles.reading, !finished && styles.alone]}
        onPress={openStep}
      >
        <Icon glyph={finished ? BellRing : isPaused ? Pause : TimerGlyph} size={16} />
        <Text size="small" face="medium">
          {isPaused ? `${timer.name}, paused` : timer.name}
        </Text>
        {finished && cramped ? (
          <Text size="small" face="bold">
            Done
          </Text>
        ) : (
          <TimerDigits timer={timer} size="small" face="bold" />
        )}
      </Touchable>
      {finished && (
        <IconButton
          glyph={X}
          label={`Dismiss ${timer.name} timer`}
          onPress={() => removeTimer(timer.step)}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  chip: {
    ...corners.pill,
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.page,
  },
  finished: { borderColor: colors.accent, backgroundColor: colors.caution },
  reading: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingLeft: 14 },
  alone: { paddingRight: 14 },
}));
