import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet, View } from 'react-native';

import { space, TARGET } from '../constants/layout';
import { useLayout } from '../context/LayoutContext';
import type { Recipe } from '../domain/content';
import { Thumbnail } from './DishPicture';
import { type Glyph, Icon } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RecipeLinkProps {
  recipe: Recipe;
  detail: string;
  /** A further line, in green. */
  remark?: string;
  locked?: boolean;
  pictureSize: number;
  trailing?: Glyph;
}

/** A row that opens a recipe. */
export function RecipeLink({
  recipe,
  detail,
  remark,
  locked,
  pictureSize,
  trailing,
}: RecipeLinkProps) {
  const navigation = useNavigation();
  const { cramped } = useLayout();
  const glyph = locked ? Lock : trailing;
  return (
    <Touchable
      aria-label={[recipe.title, detail, remark, locked && 'locked'].filter(Boolean).join(', ')}
      style={[styles.row, styles.beside]}
      onPress={() => navigation.navigate('Recipe', { id: recipe.id })}
    >
      <Stack fill gap={cramped ? 'xs' : 'm'} style={!cramped && styles.beside}>
        <Thumbnail recipe={recipe} size={pictureSize} />
        <Stack fill={!cramped} style={styles.words}>
          <Text face="bold">{recipe.title}</Text>
          <Text size="small" tone="quiet">
            {detail}
          </Text>
          {remark && (
            <Text size="small" tone="done">
              {remark}
            </Text>
          )}
        </Stack>
      </Stack>
      {glyph && (
        <View style={styles.mark}>
          <Icon glyph={glyph} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10 },
  beside: { flexDirection: 'row', alignItems: 'center' },
  words: { gap: space.xxs / 2 },
  mark: { width: TARGET, alignItems: 'center' },
});
