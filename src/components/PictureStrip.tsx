import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { space } from '../constants/layout';
import type { Recipe } from '../domain/content';
import { DishPicture } from './DishPicture';

interface PictureStripProps {
  recipes: readonly Recipe[];
  style?: StyleProp<ViewStyle>;
}

/** Pictures side by side, swept at the first and the last corner. */
export function PictureStrip({ recipes, style }: PictureStripProps) {
  return (
    <View style={[styles.strip, style]}>
      {recipes.map((recipe) => (
        <DishPicture key={recipe.id} recipe={recipe} version="small" style={styles.picture} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    gap: space.xs,
    overflow: 'hidden',
    borderTopLeftRadius: 40,
    borderBottomRightRadius: 40,
  },
  picture: { flex: 1, aspectRatio: 5 / 6, borderRadius: space.xs },
});
