import List from 'lucide-react-native/icons/list';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';

import { BackButton } from '../../components/BackButton';
import { IconButton } from '../../components/IconButton';
import { type Segment, SegmentBar } from '../../components/ProgressBar';
import { Row, Stack } from '../../components/Stack';
import { Heading, Text } from '../../components/Text';
import { useLayout } from '../../context/LayoutContext';
import type { ResolvedRecipe } from '../../domain/resolveRecipe';
import { counted } from '../../domain/words';

export function DishName({ dish, centered }: { dish: ResolvedRecipe; centered?: boolean }) {
  return (
    <Stack>
      <Heading level={1} size="small" face="bold" style={centered && styles.centered}>
        {dish.recipe.title}
      </Heading>
      <Text size="caption" tone="quiet" style={centered && styles.centered}>
        {counted(dish.servings, 'serving')}
      </Text>
    </Stack>
  );
}

interface CookHeaderProps {
  dish: ResolvedRecipe;
  step: number;
  onShowIngredients: () => void;
}

/** With large text the dish's name would crowd out the step, so it scrolls with the step instead. */
export function CookHeader({ dish, step, onShowIngredients }: CookHeaderProps) {
  const { largeText, short } = useLayout();
  const segments = dish.recipe.steps.map(({ order }): Segment => {
    if (order === step) return 'current';
    return order < step ? 'done' : 'ahead';
  });
  const progress = <SegmentBar label="Steps done" segments={segments} />;

  return (
    <Stack gap={short ? 'xs' : 'm'}>
      <Row gap="s">
        <BackButton glyph={X} label="Leave Cook Mode" disc="page" />
        <Stack fill>{largeText ? progress : <DishName dish={dish} centered />}</Stack>
        <IconButton
          glyph={List}
          label="Show ingredients and cautions"
          disc="page"
          onPress={onShowIngredients}
        />
      </Row>
      {!largeText && progress}
    </Stack>
  );
}

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
