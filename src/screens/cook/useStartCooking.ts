import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import type { Recipe } from '../../domain/content';
import { useCooking, useCookingActions } from '../../hooks/useCooking';
import type { StackScreenProps } from '../../navigation/routes';

/** Creates the cooking record for `recipe`, and applies the route's `step` parameter once. */
export function useStartCooking(recipe: Recipe, stepParam: number | undefined) {
  const navigation = useNavigation<StackScreenProps<'Cook'>['navigation']>();
  const isStarted = useCooking(recipe.id, (cooking) => cooking !== undefined);
  const cookingActions = useCookingActions(recipe.id);

  const startCooking = useEffectEvent((step: number | undefined) => {
    const isValidStep = recipe.steps.some(({ order }) => order === step);
    if (isValidStep) cookingActions.set({ step });
    else if (!isStarted) cookingActions.set({ step: 1 });
    if (step !== undefined) navigation.setParams({ step: undefined });
  });
  useEffect(() => startCooking(stepParam), [stepParam]);
}
