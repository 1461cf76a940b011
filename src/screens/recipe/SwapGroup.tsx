import { useState } from 'react';

import { Button } from '../../components/Button';
import { CheckRow } from '../../components/CheckRow';
import { ChoiceRow } from '../../components/ChoiceRow';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useCookbook } from '../../context/CookbookContext';
import { useStore } from '../../context/StoreContext';
import { scaled } from '../../domain/amounts';
import { portionText } from '../../domain/amountText';
import { allergenText } from '../../domain/cautions';
import { ingredientOf, type Recipe } from '../../domain/content';
import type { ResolvedLine, ResolvedRecipe } from '../../domain/resolveRecipe';
import { allowsSwap, chosenFor, withSwap } from '../../domain/swaps';
import { counted } from '../../domain/words';
import { usePreference } from '../../hooks/usePreference';
import { useSwaps } from '../../hooks/useSwaps';

interface SwapGroupProps {
  dish: ResolvedRecipe;
  line: ResolvedLine;
  label: string;
}

/** Carries one line's choice to the other recipes that allow it, and back again. */
function SwapElsewhere({
  dish,
  line: { written, ingredient, swap },
}: Omit<SwapGroupProps, 'label'>) {
  const store = useStore();
  const swaps = useSwaps();
  const [atOpening] = useState(swaps);
  const lineId = written.ingredientId;
  const others = [...useCookbook().recipes.values()].filter(
    (recipe) =>
      recipe !== dish.recipe &&
      (swap
        ? allowsSwap(recipe, lineId, ingredient.id)
        : chosenFor(swaps, recipe, lineId) !== lineId),
  );
  if (others.length === 0) return null;

  const where = counted(others.length, 'other recipe');
  const chooseInOthers = (choice: (recipe: Recipe) => string) =>
    store.swaps.update((all) =>
      others.reduce((choices, recipe) => withSwap(choices, recipe, lineId, choice(recipe)), all),
    );

  if (!swap) {
    return (
      <Button
        small
        kind="outline"
        label={`Also swap back in ${where}`}
        onPress={() => chooseInOthers(() => lineId)}
      />
    );
  }

  const everywhere = others.every((recipe) => chosenFor(swaps, recipe, lineId) === ingredient.id);
  // Unchecking gives back a different swap that a recipe had before this sheet was opened.
  const earlierChoice = (recipe: Recipe) => {
    const earlier = chosenFor(atOpening, recipe, lineId);
    return earlier === ingredient.id ? lineId : earlier;
  };
  const label = `Also swap in ${where}`;
  return (
    <CheckRow
      label={label}
      checked={everywhere}
      onPress={() => chooseInOthers(everywhere ? earlierChoice : () => ingredient.id)}
    >
      <Text size="small">{label}</Text>
    </CheckRow>
  );
}

export function SwapGroup({ dish, line, label }: SwapGroupProps) {
  const cookbook = useCookbook();
  const store = useStore();
  const units = usePreference('units');
  const { recipe, servings } = dish;
  const { written } = line;
  const options = [{ ...written, reason: 'Original' }, ...written.swaps];

  return (
    <Stack gap="xs">
      <Stack role="radiogroup" aria-label={label} gap="xs">
        {options.map((option) => {
          const food = ingredientOf(cookbook, option.ingredientId);
          const allergens = allergenText([food]);
          return (
            <ChoiceRow
              key={food.id}
              title={portionText(scaled(option, servings / recipe.baseServings), food, units)}
              detail={allergens ? `${option.reason} · contains ${allergens}` : option.reason}
              chosen={food === line.ingredient}
              onPress={() =>
                store.swaps.update((all) => withSwap(all, recipe, written.ingredientId, food.id))
              }
            />
          );
        })}
      </Stack>
      <SwapElsewhere dish={dish} line={line} />
    </Stack>
  );
}
