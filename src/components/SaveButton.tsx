import Bookmark from 'lucide-react-native/icons/bookmark';

import { useServices } from '../context/ServicesContext';
import { useStore } from '../context/StoreContext';
import type { Recipe } from '../domain/content';
import { useSelected } from '../hooks/useRecords';
import { IconButton, type IconButtonProps } from './IconButton';

interface SaveButtonProps extends Pick<IconButtonProps, 'disc' | 'style'> {
  recipe: Recipe;
  /** What its label calls the recipe. */
  subject?: string;
}

export function SaveButton({ recipe, subject = 'recipe', ...look }: SaveButtonProps) {
  const store = useStore();
  const { haptics } = useServices();
  const saved = useSelected('saved', (all) => all.some(({ recipeId }) => recipeId === recipe.id));

  function toggle() {
    haptics.tap();
    const added = saved ? [] : [{ recipeId: recipe.id, savedAt: new Date().toISOString() }];
    store.saved.update((all) => all.filter(({ recipeId }) => recipeId !== recipe.id).concat(added));
  }

  const label = `${saved ? 'Unsave' : 'Save'} ${subject}`;
  return <IconButton {...look} glyph={Bookmark} filled={saved} label={label} onPress={toggle} />;
}
