import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Recipe } from '../domain/content';
import { useIsLocked } from '../hooks/useAccess';
import { BackButton } from './BackButton';
import { DishPicture } from './DishPicture';
import { LockedCard } from './LockedCard';
import { PicturePage } from './PicturePage';
import { Heading } from './Text';

/** Shows only a locked recipe's title and picture, and the way to unlock it. */
export function RecipeGate({ recipe, children }: { recipe: Recipe; children: ReactNode }) {
  const isLocked = useIsLocked();
  if (!isLocked(recipe)) return children;
  return (
    <PicturePage
      picture={<DishPicture recipe={recipe} version="large" style={StyleSheet.absoluteFill} />}
      pictureRatio={1}
      preferSinglePane
      buttons={<BackButton disc="page" />}
      summary={<Heading level={1}>{recipe.title}</Heading>}
    >
      <LockedCard title="This recipe is locked" />
    </PicturePage>
  );
}
