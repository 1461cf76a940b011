import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { BackButton } from '../../components/BackButton';
import { Button } from '../../components/Button';
import { DishPicture } from '../../components/DishPicture';
import { PicturePage } from '../../components/PicturePage';
import { RecipeGate } from '../../components/RecipeGate';
import { SaveButton } from '../../components/SaveButton';
import { Row } from '../../components/Stack';
import { StayAwake } from '../../components/StayAwake';
import { PREMIUM_TOOL } from '../../domain/access';
import type { Recipe } from '../../domain/content';
import { useGate, useIsLocked } from '../../hooks/useAccess';
import { useAfterFirstRender } from '../../hooks/useAfterFirstRender';
import { useCooking, useCookingActions } from '../../hooks/useCooking';
import { useDish, useRecipe } from '../../hooks/useDish';
import { usePreference } from '../../hooks/usePreference';
import type { StackScreenProps } from '../../navigation/routes';
import { IngredientList } from './IngredientList';
import { Method } from './Method';
import { RecipeSummary } from './RecipeSummary';
import { StartOverDialog } from './StartOverDialog';
import { SwapSheet } from './SwapSheet';

function OpenRecipe({ recipe }: { recipe: Recipe }) {
  const navigation = useNavigation();
  const gate = useGate();
  const swapsLocked = useIsLocked()(PREMIUM_TOOL);
  const cooking = useCookingActions(recipe.id);
  const household = usePreference('servings');
  const beingCooked = useCooking(recipe.id, (underWay) => underWay?.servings);
  const [chosenServings, setChosenServings] = useState<number>();
  const [swapping, setSwapping] = useState<{ lineId?: string }>();
  // Held here because RecipeSummary remounts when a rotation moves it to the other pane.
  const [isStartOverOpen, setIsStartOverOpen] = useState(false);
  const servings = beingCooked ?? chosenServings ?? household;
  const dish = useDish(recipe, servings);
  const isAfterFirstRender = useAfterFirstRender();

  const openSwaps = (lineId?: string) => gate(PREMIUM_TOOL, () => setSwapping({ lineId }));

  function changeServings(next: number) {
    setChosenServings(next);
    if (beingCooked) cooking.set({ servings: next });
  }

  function cook() {
    cooking.set({ servings });
    navigation.navigate('Cook', { id: recipe.id });
  }

  return (
    <PicturePage
      picture={<DishPicture recipe={recipe} version="large" style={StyleSheet.absoluteFill} />}
      pictureRatio={0.96}
      buttons={
        <>
          <BackButton disc="page" />
          <SaveButton disc="page" recipe={recipe} />
        </>
      }
      summary={<RecipeSummary recipe={recipe} onStartOver={() => setIsStartOverOpen(true)} />}
      footer={
        <Row wrap gap="xs">
          <Button
            kind="outline"
            label="Swap"
            aria-label={swapsLocked ? 'Swap, locked' : undefined}
            leading={swapsLocked ? Lock : undefined}
            style={styles.swap}
            onPress={() => openSwaps()}
          />
          <Button label={beingCooked ? 'Resume' : 'Cook'} style={styles.cook} onPress={cook} />
        </Row>
      }
    >
      <StayAwake />
      {isAfterFirstRender && (
        <>
          <IngredientList dish={dish} onServings={changeServings} onSwap={openSwaps} />
          <Method dish={dish} />
        </>
      )}
      {swapping && (
        <SwapSheet dish={dish} lineId={swapping.lineId} onClose={() => setSwapping(undefined)} />
      )}
      {isStartOverOpen && (
        <StartOverDialog recipeId={recipe.id} onClose={() => setIsStartOverOpen(false)} />
      )}
    </PicturePage>
  );
}

export function RecipeScreen({ route }: StackScreenProps<'Recipe'>) {
  const recipe = useRecipe(route.params.id);
  return (
    <RecipeGate recipe={recipe}>
      <OpenRecipe key={recipe.id} recipe={recipe} />
    </RecipeGate>
  );
}

const styles = StyleSheet.create({ swap: { flexGrow: 1 }, cook: { flexGrow: 12 } });
