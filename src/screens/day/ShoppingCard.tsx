import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { corners, space } from '../../constants/layout';
import type { Day } from '../../domain/content';
import { type DayRange, rangeOf, rangeText, tripOf } from '../../domain/shopping/ranges';
import { useChooseRange, useIsRangeOpen } from '../../hooks/useChooseRange';
import { useCheckedCount, useNeeds } from '../../hooks/useNeeds';
import { themedStyles } from '../../hooks/useTheme';

export function ShoppingCard({ day }: { day: Day }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const chooseRange = useChooseRange();
  const isOpen = useIsRangeOpen();
  const needs = useNeeds(rangeOf(day.number));
  const checked = useCheckedCount(needs);
  const trip = tripOf(day.number);

  function openList(range: DayRange) {
    chooseRange(range);
    navigation.navigate('Tabs', { screen: 'Shopping' }, { pop: true });
  }

  return (
    <View style={styles.card}>
      <Touchable style={styles.summary} onPress={() => openList(rangeOf(day.number))}>
        <Row gap="s">
          <Stack fill gap="xxs">
            <Text size="subheading">Shopping</Text>
            <Text size="small" tone="quiet">
              {`${checked} of ${needs.length} checked`}
            </Text>
          </Stack>
          <Icon glyph={ArrowRight} />
        </Row>
        <ProgressBar done={checked} total={needs.length} />
      </Touchable>
      <Stack gap="s" style={styles.guidance}>
        <Text size="small">{day.shoppingNote}</Text>
        {trip.first === day.number && isOpen(trip) && (
          <Button
            small
            kind="outline"
            label={`Shop for ${rangeText(trip)}`}
            onPress={() => openList(trip)}
          />
        )}
      </Stack>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { ...corners.plain, backgroundColor: colors.card },
  summary: { gap: space.s, padding: space.m, paddingBottom: space.s },
  guidance: { paddingHorizontal: space.m, paddingBottom: space.m },
}));
