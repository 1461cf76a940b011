import { CautionBanner } from '../../components/CautionBanner';
import { CheckName, CheckRow } from '../../components/CheckRow';
import { Group } from '../../components/Group';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { portionText } from '../../domain/amountText';
import { recipeCautions } from '../../domain/cautions';
import { withMember } from '../../domain/lists';
import type { ResolvedLine, ResolvedRecipe } from '../../domain/resolveRecipe';
import { counted } from '../../domain/words';
import { useCooking, useCookingActions } from '../../hooks/useCooking';
import { usePreference } from '../../hooks/usePreference';

function GatherRow({ recipeId, line }: { recipeId: string; line: ResolvedLine }) {
  const { ingredient, amount, note } = line;
  const { edit } = useCookingActions(recipeId);
  const checked = useCooking(
    recipeId,
    (cooking) => cooking?.gathered.includes(ingredient.id) ?? false,
  );
  const portion = portionText(amount, ingredient, usePreference('units'));
  return (
    <CheckRow
      label={note ? `${portion}, ${note}` : portion}
      checked={checked}
      onPress={() =>
        edit((cooking) => ({
          ...cooking,
          gathered: withMember(cooking.gathered, ingredient.id, !checked),
        }))
      }
    >
      <CheckName name={portion} checked={checked} />
      {note && (
        <Text size="small" tone="quiet">
          {note}
        </Text>
      )}
    </CheckRow>
  );
}

export function GatherSheet({ dish, onClose }: { dish: ResolvedRecipe; onClose: () => void }) {
  return (
    <Sheet
      eyebrow={`For ${counted(dish.servings, 'serving')}`}
      title="Gather ingredients"
      onClose={onClose}
    >
      <CautionBanner cautions={recipeCautions(dish)} />
      <Group>
        {dish.lines.map((line) => (
          <GatherRow key={line.ingredient.id} recipeId={dish.recipe.id} line={line} />
        ))}
      </Group>
    </Sheet>
  );
}
