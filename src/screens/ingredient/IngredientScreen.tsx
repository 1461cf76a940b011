import { CautionBanner } from '../../components/CautionBanner';
import { Eyebrow } from '../../components/Eyebrow';
import { NutritionStrip } from '../../components/NutritionStrip';
import { Page } from '../../components/Page';
import { Stack } from '../../components/Stack';
import { Heading, Text } from '../../components/Text';
import { TitledNote } from '../../components/TitledNote';
import { useCookbook } from '../../context/CookbookContext';
import { titleName } from '../../domain/amountText';
import { cautionsFor } from '../../domain/cautions';
import { type Ingredient, ingredientOf } from '../../domain/content';
import { AISLE_NAMES } from '../../domain/words';
import type { StackScreenProps } from '../../navigation/routes';
import { UsedIn } from './UsedIn';

function sourceText({ weighed, sourceCode, approximate }: Ingredient): string {
  const basis = weighed ? `Per 100 g, ${weighed}` : 'Per 100 g';
  if (!sourceCode) return `${basis} · USDA has no figures for it`;
  return `${basis} · USDA SR28 ${sourceCode}${approximate ? ', the nearest match' : ''}`;
}

export function IngredientScreen({ route }: StackScreenProps<'Ingredient'>) {
  const ingredient = ingredientOf(useCookbook(), route.params.id);
  const { aliases, allergens, cautions } = ingredient;

  return (
    <Page key={ingredient.id}>
      <Stack gap="xs">
        <Eyebrow label={AISLE_NAMES[ingredient.aisle]} />
        <Heading level={1}>{titleName(ingredient)}</Heading>
        <Text tone="quiet">{ingredient.about}</Text>
        {aliases.length > 0 && (
          <Text size="small" tone="quiet">
            {`Also called: ${aliases.join(', ')}`}
          </Text>
        )}
      </Stack>
      <NutritionStrip
        kcal={ingredient.energyKcal100g}
        nutrients={[
          { name: 'Protein', grams: ingredient.protein100g },
          { name: 'Fiber', grams: ingredient.fiber100g },
        ]}
        caption={sourceText(ingredient)}
      />
      <TitledNote title="Storage" paragraphs={[ingredient.storage]} />
      <TitledNote title="Prep tips" paragraphs={ingredient.prepTips} />
      {allergens.length + cautions.length > 0 && (
        <CautionBanner cautions={cautionsFor([ingredient])} />
      )}
      <UsedIn ingredient={ingredient} />
    </Page>
  );
}
