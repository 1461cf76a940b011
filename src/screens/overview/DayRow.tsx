import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet } from 'react-native';

import { Thumbnail } from '../../components/DishPicture';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { space } from '../../constants/layout';
import { useCookbook } from '../../context/CookbookContext';
import { useLayout } from '../../context/LayoutContext';
import { type Day, mealOf } from '../../domain/content';
import { MEAL_TYPES } from '../../domain/contentSchema';
import { cookedMeals, progressOn } from '../../domain/progress';
import { useIsLocked } from '../../hooks/useAccess';
import { useSelected } from '../../hooks/useRecords';

const STATE_NAMES = {
  locked: 'Locked',
  available: 'Available',
  in_progress: 'In progress',
  completed: 'Completed',
};

const NUMERAL_WIDTH = 32;

export function DayRow({ day, isToday }: { day: Day; isToday: boolean }) {
  const navigation = useNavigation();
  const cookbook = useCookbook();
  const { cramped, fontScale } = useLayout();
  const isLocked = useIsLocked();
  const stored = useSelected('progress', (progress) => progressOn(progress, day.number).state);
  const cooked = useSelected('progress', (progress) => cookedMeals(progress, day).length);
  const state = isLocked(day) ? 'locked' : stored;
  const status = `${STATE_NAMES[state]}${isToday ? ' · today' : ''}`;
  const meals = MEAL_TYPES.length;
  const spoken = state === 'in_progress' ? `${status}, ${cooked} of ${meals} meals cooked` : status;

  return (
    <Touchable
      aria-label={`Day ${day.number}, ${day.theme}, ${spoken}`}
      style={[styles.row, !cramped && styles.beside]}
      onPress={() => navigation.navigate('Day', { number: day.number })}
    >
      <Text size="step" face="serif" style={{ minWidth: NUMERAL_WIDTH * fontScale }}>
        {day.number}
      </Text>
      <Stack fill={!cramped} gap="xxs">
        <Text face="bold">{day.theme}</Text>
        <Row gap="xxs">
          {state === 'locked' && <Icon glyph={Lock} size={14} tone="quiet" />}
          <Text size="small" tone={state === 'completed' ? 'done' : 'quiet'}>
            {status}
          </Text>
        </Row>
        <ProgressBar done={state === 'completed' ? meals : cooked} total={meals} />
      </Stack>
      {!cramped && (
        <Thumbnail
          recipe={mealOf(cookbook, day, 'dinner')}
          size={56}
          blurred={state === 'locked'}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.s },
  beside: { flexDirection: 'row', alignItems: 'center', gap: space.s },
});
