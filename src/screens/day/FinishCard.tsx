import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Columns } from '../../components/Columns';
import { DishPicture } from '../../components/DishPicture';
import { Eyebrow } from '../../components/Eyebrow';
import { Row, Stack } from '../../components/Stack';
import { Heading, Text } from '../../components/Text';
import { corners, space } from '../../constants/layout';
import { useCookbook } from '../../context/CookbookContext';
import { mealOf, weeksOf } from '../../domain/content';
import { cookedCount } from '../../domain/progress';
import { countOn } from '../../domain/reminders';
import { counted } from '../../domain/words';
import { useSelected } from '../../hooks/useRecords';
import { useReminderActions } from '../../hooks/useReminderActions';
import { themedStyles } from '../../hooks/useTheme';

export function FinishCard({ onFreshStart }: { onFreshStart: () => void }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const cookbook = useCookbook();
  const cooked = useSelected('progress', (progress) => cookedCount(progress, cookbook.days));
  const remindersOn = useSelected('reminders', countOn);
  const { switchAllOff } = useReminderActions();

  return (
    <View style={styles.card}>
      <Stack gap="xxs">
        {weeksOf(cookbook).map((week, index) => (
          <Row key={index} gap="xxs">
            {week.map((day) => (
              <DishPicture
                key={day.number}
                recipe={mealOf(cookbook, day, 'dinner')}
                version="small"
                style={styles.tile}
              />
            ))}
          </Row>
        ))}
      </Stack>
      <View style={styles.body}>
        <Columns gap="m">
          <Stack gap="xs">
            <Eyebrow label={`${cookbook.days.length} days, ${counted(cooked, 'meal')} cooked`} />
            <Heading size="title">You finished the reset</Heading>
            <Text tone="quiet">
              Every recipe stays yours. Keep the ones you loved, or go around again.
            </Text>
          </Stack>
          <Stack gap="xs">
            <Button
              label="See saved recipes"
              onPress={() =>
                navigation.navigate('Tabs', { screen: 'Library', params: { show: 'saved' } })
              }
            />
            <Button small kind="outline" label="Start a fresh reset" onPress={onFreshStart} />
            {remindersOn > 0 && (
              <Button small kind="outline" label="Switch reminders off" onPress={switchAllOff} />
            )}
          </Stack>
        </Columns>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { ...corners.feature, overflow: 'hidden', backgroundColor: colors.card },
  tile: { flex: 1, aspectRatio: 1 },
  body: { padding: space.l },
}));
