import { ServingsStepper } from '../../components/ServingsStepper';
import { Row, Stack } from '../../components/Stack';
import { Heading, Text } from '../../components/Text';
import type { ResolvedRecipe } from '../../domain/resolveRecipe';
import { counted, peopleText } from '../../domain/words';
import { usePreference } from '../../hooks/usePreference';
import { IngredientLine } from './IngredientLine';

interface IngredientListProps {
  dish: ResolvedRecipe;
  onServings: (servings: number) => void;
  onSwap: (lineId: string) => void;
}

export function IngredientList({
  dish: { servings, lines },
  onServings,
  onSwap,
}: IngredientListProps) {
  const household = usePreference('servings');
  return (
    <Stack gap="xxs">
      <Row spread wrap gap="xs">
        <Stack>
          <Heading>Ingredients</Heading>
          <Text size="small" tone="quiet">
            {counted(servings, 'serving')}
          </Text>
        </Stack>
        <ServingsStepper servings={servings} onChange={onServings} />
      </Row>
      {servings !== household && (
        <Text size="small" tone="quiet">
          {`Your shopping list is still for ${peopleText(household)}.`}
        </Text>
      )}
      <Stack>
        {lines.map((line) => (
          <IngredientLine key={line.written.ingredientId} line={line} onSwap={onSwap} />
        ))}
      </Stack>
    </Stack>
  );
}
