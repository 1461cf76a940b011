import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { CheckMark } from '../../components/CheckMark';
import { DishPicture, Thumbnail } from '../../components/DishPicture';
import { LockedCard } from '../../components/LockedCard';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { corners, space } from '../../constants/layout';
import { useCookbook } from '../../context/CookbookContext';
import { useLayout } from '../../context/LayoutContext';
import { type Day, dayOf, mealOf, mealsOf } from '../../domain/content';
import { isCompleted } from '../../domain/progress';
import { useSelected } from '../../hooks/useRecords';
import { LinkCard } from './LinkCard';

export function LockedDay({ day }: { day: Day }) {
  const cookbook = useCookbook();
  const navigation = useNavigation();
  const { short, fontScale } = useLayout();
  const firstDayDone = useSelected('progress', (progress) => isCompleted(progress, 1));
  const freeDinner = mealOf(cookbook, dayOf(cookbook, 1), 'dinner');

  return (
    <>
      <View style={[styles.preview, !short && styles.tall]}>
        <DishPicture
          recipe={mealOf(cookbook, day, 'dinner')}
          version="small"
          blurRadius={10}
          style={StyleSheet.absoluteFill}
        />
        <View style={{ maxWidth: 420 * fontScale }}>
          <LockedCard title="On the menu" ground="page">
            <Stack gap="xxs">
              {mealsOf(cookbook, day).map(({ id, title }) => (
                <Text key={id}>{title}</Text>
              ))}
            </Stack>
          </LockedCard>
        </View>
      </View>
      <LinkCard
        mark={
          firstDayDone ? <CheckMark round checked /> : <Thumbnail recipe={freeDinner} size={44} />
        }
        title={firstDayDone ? 'Day 1 completed' : 'Back to Day 1'}
        detail="Its recipes stay free to cook."
        onPress={() => navigation.navigate('Day', { number: 1 })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  preview: { ...corners.feature, overflow: 'hidden', padding: space.m },
  tall: { paddingTop: 168 },
});
