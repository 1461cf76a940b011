import { Sheet } from '../../components/Sheet';
import { Stack } from '../../components/Stack';
import { Heading } from '../../components/Text';
import { useCookbook } from '../../context/CookbookContext';
import { titleName } from '../../domain/amountText';
import { ingredientOf } from '../../domain/content';
import type { ResolvedRecipe } from '../../domain/resolveRecipe';
import { SwapGroup } from './SwapGroup';

interface SwapSheetProps {
  dish: ResolvedRecipe;
  /** The one line to offer swaps for. Without it, every swappable line is offered. */
  lineId?: string;
  onClose: () => void;
}

export function SwapSheet({ dish, lineId, onClose }: SwapSheetProps) {
  const cookbook = useCookbook();
  const nameOf = (id: string) => titleName(ingredientOf(cookbook, id));
  const lines = dish.lines.filter(({ written }) =>
    lineId ? written.ingredientId === lineId : written.swapIds.length > 0,
  );

  return (
    <Sheet eyebrow="Swap" title={lineId ? nameOf(lineId) : 'Make it your own'} onClose={onClose}>
      {lines.map((line) => {
        const name = nameOf(line.written.ingredientId);
        return (
          <Stack key={name} gap="xs">
            {!lineId && (
              <Heading level={3} size="subheading">
                {name}
              </Heading>
            )}
            <SwapGroup dish={dish} line={line} label={name} />
          </Stack>
        );
      })}
    </Sheet>
  );
}
