import CookingPot from 'lucide-react-native/icons/cooking-pot';

import { Icon } from '../../components/Icon';
import { Note } from '../../components/Note';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { TextLink } from '../../components/TextLink';
import { space } from '../../constants/layout';
import type { Recipe } from '../../domain/content';
import { stepReached } from '../../domain/cooking';
import { useCooking } from '../../hooks/useCooking';

/** Renders the current step and a Start over link while `recipe` has a cooking record. */
export function UnderWayNote({ recipe, onStartOver }: { recipe: Recipe; onStartOver: () => void }) {
  const step = useCooking(recipe.id, (cooking) => cooking && stepReached(cooking, recipe));
  if (!step) return null;
  return (
    <Note style={{ paddingVertical: space.xxs }}>
      <Row spread wrap gap="xs">
        <Row gap="xs">
          <Icon glyph={CookingPot} />
          <Text size="small">{`You are on step ${step}`}</Text>
        </Row>
        <TextLink label="Start over" onPress={onStartOver} />
      </Row>
    </Note>
  );
}
