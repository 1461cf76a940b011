import { Image } from 'expo-image';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { corners } from '../constants/layout';
import type { Recipe } from '../domain/content';
import { themedStyles } from '../hooks/useTheme';

interface DishPictureProps {
  recipe: Recipe;
  /** Lists use `small`, so that they never decode the large file. */
  version: 'large' | 'small';
  blurRadius?: number;
  /** Must give it a size, so that nothing moves when the picture arrives. */
  style: StyleProp<ViewStyle>;
}

/** A dish's picture. Its title is always beside it, so screen readers skip it. */
export function DishPicture({
  recipe: { id, picture },
  version,
  blurRadius,
  style,
}: DishPictureProps) {
  const styles = useStyles();
  const large = version === 'large';
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Image
        source={large ? picture.large : picture.small}
        placeholder={large ? picture.small : undefined}
        placeholderContentFit="cover"
        blurRadius={blurRadius}
        recyclingKey={id}
        cachePolicy="memory"
        accessibilityLabel=""
        style={styles.image}
      />
    </View>
  );
}

export function Thumbnail({
  recipe,
  size,
  blurred,
}: {
  recipe: Recipe;
  size: number;
  blurred?: boolean;
}) {
  const shape = size < 72 ? corners.thumbnail : corners.picture;
  return (
    <DishPicture
      recipe={recipe}
      version="small"
      blurRadius={blurred ? 3 : undefined}
      style={[shape, { width: size, height: size }]}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.track },
  image: { flex: 1 },
}));
