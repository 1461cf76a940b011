import { useState } from 'react';

import { RecipeGate } from '../../components/RecipeGate';
import { useCooking } from '../../hooks/useCooking';
import { useRecipe } from '../../hooks/useDish';
import type { StackScreenProps } from '../../navigation/routes';
import { CookMode } from './CookMode';

export function CookScreen({ navigation, route: { params } }: StackScreenProps<'Cook'>) {
  const recipe = useRecipe(params.id);
  // Pressing another recipe's timer changes `params.id` on this route instead of pushing a route.
  const [initialRecipeId] = useState(params.id);
  const isInitialRecipeActive = useCooking(initialRecipeId, (cooking) => cooking !== undefined);

  function handleFinished() {
    if (recipe.id !== initialRecipeId && isInitialRecipeActive) {
      navigation.setParams({ id: initialRecipeId });
    } else {
      navigation.goBack();
    }
  }

  return (
    <RecipeGate recipe={recipe}>
      <CookMode
        key={recipe.id}
        recipe={recipe}
        stepParam={params.step}
        onFinished={handleFinished}
      />
    </RecipeGate>
  );
}
