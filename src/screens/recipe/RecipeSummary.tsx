import { CautionBanner } from '../../components/CautionBanner';
import { NutritionStrip } from '../../components/NutritionStrip';
import { Row, Stack } from '../../components/Stack';
import { Heading, Text } from '../../components/Text';
import { corners, space } from '../../constants/layout';
import { recipeCautions } from '../../domain/cautions';
import type { Recipe } from '../../domain/content';
import { type Nutrient, perServing } from '../../domain/nutrition';
import { capitalize } from '../../domain/words';
import { useDish } from '../../hooks/useDish';
import { themedStyles } from '../../hooks/useTheme';
import { UnderWayNote } from './UnderWayNote';

/** The recipe details that do not depend on the servings count. */
export function RecipeSummary({
  recipe,
  onStartOver,
}: {
  recipe: Recipe;
  onStartOver: () => void;
}) {
  const styles = useStyles();
  const dish = useDish(recipe, recipe.baseServings);
  const estimate = (nutrient: Nutrient) => Math.round(perServing(dish, nutrient));
  const tags = [`${recipe.minutes} min`, capitalize(recipe.mealType), `Day ${recipe.day}`];

  return (
    <>
      <Stack gap="s">
        <Heading level={1}>{recipe.title}</Heading>
        <Row wrap gap="xs">
          {tags.map((tag) => (
            <Text key={tag} size="caption" style={styles.tag}>
              {tag}
            </Text>
          ))}
        </Row>
        <Text tone="quiet">{recipe.intro}</Text>
      </Stack>
      <UnderWayNote recipe={recipe} onStartOver={onStartOver} />
      <NutritionStrip
        kcal={estimate('energyKcal100g')}
        nutrients={[
          { name: 'Protein', grams: estimate('protein100g') },
          { name: 'Carbs', grams: estimate('carbs100g') },
          { name: 'Fat', grams: estimate('fat100g') },
          { name: 'Fiber', grams: estimate('fiber100g') },
        ]}
        caption="Estimated per serving, from USDA figures"
      />
      <CautionBanner cautions={recipeCautions(dish)} />
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  tag: {
    ...corners.plain,
    paddingHorizontal: space.xs,
    paddingVertical: space.xxs,
    backgroundColor: colors.card,
  },
}));
