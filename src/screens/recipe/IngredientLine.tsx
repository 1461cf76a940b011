import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Lock from 'lucide-react-native/icons/lock';

import { Icon } from '../../components/Icon';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { space } from '../../constants/layout';
import { useCookbook } from '../../context/CookbookContext';
import { useLayout } from '../../context/LayoutContext';
import { PREMIUM_TOOL } from '../../domain/access';
import { amountText, generalName, nameFor } from '../../domain/amountText';
import { ingredientOf } from '../../domain/content';
import type { ResolvedLine } from '../../domain/resolveRecipe';
import { capitalize } from '../../domain/words';
import { useIsLocked } from '../../hooks/useAccess';
import { usePreference } from '../../hooks/usePreference';
import { themedStyles } from '../../hooks/useTheme';

interface SwapButtonProps {
  lineId: string;
  name: string;
  onSwap: (lineId: string) => void;
}

function SwapButton({ lineId, name, onSwap }: SwapButtonProps) {
  const styles = useStyles();
  const { narrow, largeText } = useLayout();
  const locked = useIsLocked()(PREMIUM_TOOL);
  return (
    <Touchable
      aria-label={`Swap ${name}${locked ? ', locked' : ''}`}
      style={styles.swap}
      onPress={() => onSwap(lineId)}
    >
      <Icon glyph={locked ? Lock : ArrowLeftRight} size={16} />
      {!narrow && !largeText && (
        <Text size="small" face="medium">
          Swap
        </Text>
      )}
    </Touchable>
  );
}

interface IngredientLineProps extends Pick<SwapButtonProps, 'onSwap'> {
  line: ResolvedLine;
}

const AMOUNT_COLUMN_WIDTH = { metric: 72, us: 88 };

export function IngredientLine({ line, onSwap }: IngredientLineProps) {
  const { written, swap, ingredient, amount, note } = line;
  const styles = useStyles();
  const navigation = useNavigation();
  const { fontScale, largeText } = useLayout();
  const original = generalName(ingredientOf(useCookbook(), written.ingredientId));
  const units = usePreference('units');
  const quantity = amountText(amount, ingredient, units);
  const name = nameFor(amount, ingredient);
  const swapped = swap && `Swapped from ${original}`;

  return (
    <Row gap="xs" style={styles.line}>
      <Touchable
        aria-label={[`${quantity} ${name}`, note, swapped].filter(Boolean).join(', ')}
        accessibilityHint="Opens its guide"
        style={styles.opener}
        onPress={() => navigation.navigate('Ingredient', { id: ingredient.id })}
      >
        {!largeText && (
          <Text style={{ width: AMOUNT_COLUMN_WIDTH[units] * fontScale }}>
            {quantity.replace(' (', '\n(')}
          </Text>
        )}
        <Stack fill>
          <Text face="bold">{capitalize(name)}</Text>
          {largeText && <Text>{quantity}</Text>}
          {note && (
            <Text size="small" tone="quiet">
              {note}
            </Text>
          )}
          {swapped && (
            <Text size="small" tone="done">
              {swapped}
            </Text>
          )}
        </Stack>
      </Touchable>
      {written.swapIds.length > 0 && (
        <SwapButton lineId={written.ingredientId} name={original} onSwap={onSwap} />
      )}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  line: { borderBottomWidth: 1, borderColor: colors.rule },
  opener: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xxs,
    minHeight: 52,
    paddingVertical: 6,
  },
  swap: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
}));
