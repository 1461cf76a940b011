import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { LockedCard } from '../../components/LockedCard';
import { RecipeLink } from '../../components/RecipeLink';
import { Stack } from '../../components/Stack';
import { Heading } from '../../components/Text';
import { useCookbook } from '../../context/CookbookContext';
import { generalName } from '../../domain/amountText';
import { type Ingredient, ingredientOf } from '../../domain/content';
import { chosenFor } from '../../domain/swaps';
import { counted, slotText } from '../../domain/words';
import { useIsLocked } from '../../hooks/useAccess';
import { useSwaps } from '../../hooks/useSwaps';

/** The recipes that have an ingredient, as written or as a swap. Locked ones are only counted. */
export function UsedIn({ ingredient: { id } }: { ingredient: Ingredient }) {
  const cookbook = useCookbook();
  const swaps = useSwaps();
  const isLocked = useIsLocked();

  const uses = [...cookbook.recipes.values()].flatMap((recipe) => {
    const lineId = recipe.ingredients.find(
      (line) => line.ingredientId === id || line.swapIds.includes(id),
    )?.ingredientId;
    if (!lineId) return [];
    const inUse = chosenFor(swaps, recipe, lineId) === id;
    const original = generalName(ingredientOf(cookbook, lineId));
    if (lineId === id) return { recipe, remark: inUse ? undefined : 'Swapped out' };
    return { recipe, remark: `${inUse ? 'Swapped in for' : 'As a swap for'} ${original}` };
  });
  const open = uses.filter(({ recipe }) => !isLocked(recipe));
  const lockedCount = uses.length - open.length;

  return (
    <Stack gap="xs">
      <Heading size="subheading">Used in</Heading>
      <Stack>
        {open.map(({ recipe, remark }) => (
          <RecipeLink
            key={recipe.id}
            recipe={recipe}
            detail={slotText(recipe)}
            remark={remark}
            pictureSize={64}
            trailing={ChevronRight}
          />
        ))}
      </Stack>
      {lockedCount > 0 && <LockedCard title={counted(lockedCount, 'locked recipe')} />}
    </Stack>
  );
}
