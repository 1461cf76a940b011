import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Bell from 'lucide-react-native/icons/bell';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { StyleSheet } from 'react-native';

import { Group } from '../../components/Group';
import { Icon } from '../../components/Icon';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { space } from '../../constants/layout';
import { useCookbook } from '../../context/CookbookContext';

export function Benefits() {
  const { days, recipes } = useCookbook();
  const premiumRecipes = [...recipes.values()].filter(({ premium }) => premium).length;
  const benefits = [
    {
      glyph: CalendarDays,
      title: `Days 2–${days.length}`,
      detail: `${premiumRecipes} more recipes, with prep notes`,
    },
    { glyph: ShoppingBasket, title: 'Shop for several days', detail: 'One list, added up for you' },
    { glyph: ArrowLeftRight, title: 'Ingredient swaps', detail: 'Steps and shopping follow along' },
    { glyph: Bell, title: 'Reminders', detail: 'For meals and shopping trips' },
  ];

  return (
    <Group>
      {benefits.map(({ glyph, title, detail }) => (
        <Row key={title} accessible gap="m" style={styles.benefit}>
          <Icon glyph={glyph} size={22} tone="selected" />
          <Stack fill>
            <Text face="bold">{title}</Text>
            <Text size="small" tone="quiet">
              {detail}
            </Text>
          </Stack>
        </Row>
      ))}
    </Group>
  );
}

const styles = StyleSheet.create({ benefit: { paddingVertical: space.s } });
