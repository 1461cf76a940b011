import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '../../components/Column';
import { DishPicture } from '../../components/DishPicture';
import { Frame } from '../../components/Frame';
import { Stack } from '../../components/Stack';
import { StayAwake } from '../../components/StayAwake';
import { TimerChips } from '../../components/TimerTray';
import { corners, space } from '../../constants/layout';
import { useLayout } from '../../context/LayoutContext';
import { known, type Recipe } from '../../domain/content';
import { freshCooking, stepReached } from '../../domain/cooking';
import type { Cooking } from '../../domain/records';
import { methodOf } from '../../domain/resolveRecipe';
import { useCooking, useCookingActions, useTimers } from '../../hooks/useCooking';
import { useDish } from '../../hooks/useDish';
import { usePreference } from '../../hooks/usePreference';
import { useProgressActions } from '../../hooks/useProgressActions';
import { useFooterPadding } from '../../hooks/useSpacing';
import { CookHeader, DishName } from './CookHeader';
import { GatherSheet } from './GatherSheet';
import { StepButtons } from './StepButtons';
import { StepCard } from './StepCard';
import { StepTimer } from './StepTimer';
import { Swipeable } from './Swipeable';
import { useStartCooking } from './useStartCooking';

interface CookModeProps {
  recipe: Recipe;
  stepParam: number | undefined;
  onFinished: () => void;
}

export function CookMode({ recipe, stepParam, onFinished }: CookModeProps) {
  const { roomy, wide, short, largeText } = useLayout();
  const footerPadding = useFooterPadding();
  const { set } = useCookingActions(recipe.id);
  const { markCooked } = useProgressActions();
  const [gathering, setGathering] = useState(false);

  useStartCooking(recipe, stepParam);
  const storedCooking = useCooking(recipe.id, (record) => record);
  const householdServings = usePreference('servings');
  // `markCooked` deletes the stored record. This copy keeps the last step rendered during the exit.
  const [finishedCooking, setFinishedCooking] = useState<Cooking>();
  const cooking = storedCooking ?? finishedCooking ?? freshCooking(recipe.id, householdServings);

  const dish = useDish(recipe, cooking.servings);
  const steps = methodOf(dish, usePreference('units'));
  const order = stepReached(cooking, recipe);
  const step = known(steps[order - 1], `step ${order} in ${recipe.id}`);
  const otherTimers = useTimers().filter(
    (each) => each.recipe !== recipe || each.timer.step !== order,
  );

  function changeStep(direction: 1 | -1) {
    if (steps[order - 1 + direction]) set({ step: order + direction });
  }

  function finishCooking() {
    setFinishedCooking(cooking);
    markCooked(recipe);
    onFinished();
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
            <Swipeable onSwipe={changeStep}>
              <StepCard
                step={step}
                steps={steps}
                above={largeText && <DishName dish={dish} />}
                below={!timerPinned && timer}
              />
            </Swipeable>
          </Stack>
          <Stack gap={gap} style={roomy && styles.controlPane}>
            {roomy && (
              <Stack fill gap={gap}>
                {!short && <DishPicture recipe={recipe} version="large" style={styles.picture} />}
                {chips}
              </Stack>
            )}
            {timerPinned && timer}
            <StepButtons
              first={order === 1}
              last={order === steps.length}
              onTurn={changeStep}
              onFinish={finishCooking}
            />
          </Stack>
        </Stack>
      </Column>
      {gathering && <GatherSheet dish={dish} onClose={() => setGathering(false)} />}
    </Frame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  beside: { flexDirection: 'row' },
  stepPane: { flex: 11 },
  controlPane: { flex: 9 },
  picture: { ...corners.picture, flex: 1 },
});
