import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { CheckMark } from '../../components/CheckMark';
import { DishPicture, Thumbnail } from '../../components/DishPicture';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { corners, space, TARGET } from '../../constants/layout';
import { useLayout } from '../../context/LayoutContext';
import type { Recipe } from '../../domain/content';
import { capitalize } from '../../domain/words';
import { useProgressActions } from '../../hooks/useProgressActions';
import { themedStyles } from '../../hooks/useTheme';

interface MealCardProps {
  recipe: Recipe;
  cooked: boolean;
  upNext: boolean;
}

export function MealCard({ recipe, cooked, upNext }: MealCardProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { roomy, cramped, short, narrow } = useLayout();
  const { markCooked, unmarkCooked } = useProgressActions();
  const large = upNext || roomy;
  const stacked = large || cramped;
  const meal = capitalize(recipe.mealType);

  return (
    <View style={styles.card}>
      <Touchable
        style={[styles.opener, !stacked && styles.beside]}
        onPress={() => navigation.navigate('Recipe', { id: recipe.id })}
      >
        {large ? (
          <DishPicture
            recipe={recipe}
            version="large"
            style={[styles.picture, { aspectRatio: roomy && !short ? 1.22 : 1.92 }]}
          />
        ) : (
          <Thumbnail recipe={recipe} size={narrow ? 56 : 80} />
        )}
        <Stack fill={!stacked} style={styles.words}>
          <Text size="caption" tone="quiet">
            {upNext ? `${meal} · up next` : meal}
          </Text>
          <Text face="bold">{recipe.title}</Text>
          <Text size="small" tone="quiet">
            {`${recipe.minutes} min${cooked ? ' · cooked' : ''}`}
          </Text>
        </Stack>
      </Touchable>
      <Touchable
        role="checkbox"
        aria-label={`${meal} cooked`}
        aria-checked={cooked}
        style={[styles.toggle, !stacked && styles.toggleBeside]}
        onPress={() => (cooked ? unmarkCooked(recipe) : markCooked(recipe))}
      >
        <CheckMark round checked={cooked} />
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { ...corners.plain, flexGrow: 1, backgroundColor: colors.card },
  opener: { flexGrow: 1, gap: 10, padding: 10 },
  beside: { flexDirection: 'row', alignItems: 'center' },
  picture: { ...corners.step, width: '100%' },
  words: { gap: 2, paddingLeft: space.xxs, paddingRight: TARGET - space.xxs },
  toggle: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: TARGET + space.xs,
    height: 84,
    alignItems: 'center',
    justifyContent: 'center',
  },
  toggleBeside: { height: '100%' },
}));
