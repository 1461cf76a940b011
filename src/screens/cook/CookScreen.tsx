import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '../../components/Column';
import { Frame } from '../../components/Frame';
import { RecipeGate } from '../../components/RecipeGate';
import { Stack } from '../../components/Stack';
import { StayAwake } from '../../components/StayAwake';
import { TimerChips } from '../../components/TimerTray';
import { space } from '../../constants/layout';
import { useLayout } from '../../context/LayoutContext';
import { known, type Recipe } from '../../domain/content';
import { freshCooking, stepReached } from '../../domain/cooking';
import type { Cooking } from '../../domain/records';
import { methodOf } from '../../domain/resolveRecipe';
import { useCooking, useCookingActions, useTimers } from '../../hooks/useCooking';
import { useDish, useRecipe } from '../../hooks/useDish';
import { usePreference } from '../../hooks/usePreference';
import { useProgressActions } from '../../hooks/useProgressActions';
import { useFooterPadding } from '../../hooks/useSpacing';
import type { StackParams, StackScreenProps } from '../../navigation/routes';
import { CookHeader, DishName } from './CookHeader';
import { GatherSheet } from './GatherSheet';
import { StepButtons } from './StepButtons';
import { StepCard } from './StepCard';
import { StepTimer } from './StepTimer';
import { Swipeable } from './Swipeable';

interface CookModeProps {
  recipe: Recipe;
  params: StackParams['Cook'];
}

/** The dish on screen. Opening Cook Mode starts it, on the step that a link asks for if any. */
function useShownCooking({ recipe, params }: CookModeProps): Cooking {
  const navigation = useNavigation<StackScreenProps<'Cook'>['navigation']>();
  const stored = useCooking(recipe.id, (cooking) => cooking);
  const { set } = useCookingActions(recipe.id);
  const household = usePreference('servings');
  // A finished dish stays on its last step while the screen slides away.
  const [shown, setShown] = useState(stored ?? freshCooking(recipe.id, household));
  if (stored && stored !== shown) setShown(stored);

  const begin = useEffectEvent((step: number | undefined) => {
    const asked = recipe.steps.find(({ order }) => order === step);
    if (asked || !stored) set(asked ? { step: asked.order } : {});
    if (step !== undefined) navigation.setParams({ step: undefined });
  });
  useEffect(() => begin(params.step), [params.step]);
  return shown;
}

function CookMode({ recipe, params }: CookModeProps) {
  const navigation = useNavigation();
  const { roomy, wide, short, largeText } = useLayout();
  const footerPadding = useFooterPadding();
  const cooking = useShownCooking({ recipe, params });
  const { set } = useCookingActions(recipe.id);
  const { markCooked } = useProgressActions();
  const [gathering, setGathering] = useState(false);

  const dish = useDish(recipe, cooking.servings);
  const steps = methodOf(dish, usePreference('units'));
  const order = stepReached(cooking, recipe);
  const step = known(steps[order - 1], `step ${order} in ${recipe.id}`);
  const otherTimers = useTimers().filter(
    (each) => each.recipe !== recipe || each.timer.step !== order,
  );

  function turn(direction: 1 | -1) {
    if (steps[order - 1 + direction]) set({ step: order + direction });
  }

  function finish() {
    markCooked(recipe);
    navigation.goBack();
  }

  const gap = short ? 'xs' : 's';
  const chips = <TimerChips timers={otherTimers} />;
  const timer = <StepTimer recipeId={recipe.id} step={step} />;
  const timerPinned = roomy || !(short || largeText);

  return (
    <Frame ground="card">
      <StayAwake />
      <Column isWide={wide} style={[footerPadding, styles.fill, { gap: space[gap] }]}>
        <CookHeader dish={dish} step={order} onShowIngredients={() => setGathering(true)} />
        <Stack fill gap={roomy ? 'm' : gap} style={roomy && styles.beside}>
          {!roomy && chips}
          <Stack style={roomy ? styles.stepPane : styles.fill}>
            <Swipeable onSwipe={turn}>
              <StepCard
                step={step}
                steps={steps}
                above={largeText && <DishName dish={dish} />}
                below={!timerPinned && timer}
              />
            </Swipeable>
          </Stack>
          <Stack gap={gap} style={roomy && styles.controlPane}>
            {roomy && <Stack fill>{chips}</Stack>}
            {timerPinned && timer}
            <StepButtons
              first={order === 1}
              last={order === steps.length}
              onTurn={turn}
              onFinish={finish}
            />
          </Stack>
        </Stack>
      </Column>
      {gathering && <GatherSheet dish={dish} onClose={() => setGathering(false)} />}
    </Frame>
  );
}

export function CookScreen({ route: { params } }: StackScreenProps<'Cook'>) {
  const recipe = useRecipe(params.id);
  return (
    <RecipeGate recipe={recipe}>
      <CookMode key={recipe.id} recipe={recipe} params={params} />
    </RecipeGate>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  beside: { flexDirection: 'row' },
  stepPane: { flex: 11 },
  controlPane: { flex: 9 },
});
