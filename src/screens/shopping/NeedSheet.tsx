import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { CautionBanner } from '../../components/CautionBanner';
import { Thumbnail } from '../../components/DishPicture';
import { Group } from '../../components/Group';
import { Sheet } from '../../components/Sheet';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { space } from '../../constants/layout';
import { useLayout } from '../../context/LayoutContext';
import { portionText, titleName } from '../../domain/amountText';
import { cautionsFor } from '../../domain/cautions';
import type { Need } from '../../domain/shopping/needs';
import { neededText } from '../../domain/shopping/rowText';
import { AISLE_NAMES, slotText } from '../../domain/words';
import { usePreference } from '../../hooks/usePreference';

/** Why a row is on the list: which meals need how much of it. */
export function NeedSheet({
  need: { ingredient, uses },
  onClose,
}: {
  need: Need;
  onClose: () => void;
}) {
  const navigation = useNavigation();
  const units = usePreference('units');
  const { cramped } = useLayout();
  const { id, aisle, allergens, pack } = ingredient;

  function openGuide() {
    onClose();
    navigation.navigate('Ingredient', { id });
  }

  return (
    <Sheet eyebrow={AISLE_NAMES[aisle]} title={titleName(ingredient)} onClose={onClose}>
      <Group>
        {uses.map(({ recipe, amount }) => (
          <Row key={recipe.id} accessible gap="s" style={styles.use}>
            {!cramped && <Thumbnail recipe={recipe} size={44} />}
            <Stack fill>
              <Text face="bold">{portionText(amount, ingredient, units)}</Text>
              <Text size="small" tone="quiet">
                {`${slotText(recipe)} · ${recipe.title}`}
              </Text>
            </Stack>
          </Row>
        ))}
      </Group>
      {pack && (
        <Text size="small" tone="quiet">
          {`One ${pack.name} is about ${neededText(pack.qty, ingredient, units)}.`}
        </Text>
      )}
      {allergens.length > 0 && <CautionBanner cautions={cautionsFor([ingredient])} />}
      <Button small kind="outline" label="Open ingredient guide" onPress={openGuide} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ use: { paddingVertical: space.s } });
