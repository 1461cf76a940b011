import CookingPot from 'lucide-react-native/icons/cooking-pot';
import { useState } from 'react';

import { Dialog } from '../../components/Dialog';
import { Icon } from '../../components/Icon';
import { Note } from '../../components/Note';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { TextLink } from '../../components/TextLink';
import { space } from '../../constants/layout';
import type { Recipe } from '../../domain/content';
import { stepReached } from '../../domain/cooking';
import { useCooking, useCookingActions } from '../../hooks/useCooking';

/** Says how far a dish under way has come, with the way to start it over. */
export function UnderWayNote({ recipe }: { recipe: Recipe }) {
  const step = useCooking(recipe.id, (cooking) => cooking && stepReached(cooking, recipe));
  const { end } = useCookingActions(recipe.id);
  const [asking, setAsking] = useState(false);
  if (!step) return null;
  return (
    <Note style={{ paddingVertical: space.xxs }}>
      <Row spread wrap gap="xs">
        <Row gap="xs">
          <Icon glyph={CookingPot} />
          <Text size="small">{`You are on step ${step}`}</Text>
        </Row>
        <TextLink label="Start over" onPress={() => setAsking(true)} />
      </Row>
      {asking && (
        <Dialog
          destructive
          title="Start this dish over?"
          message="Its timers stop, and it goes back to the first step."
          confirmLabel="Start over"
          onConfirm={() => {
            setAsking(false);
            end();
          }}
          onCancel={() => setAsking(false)}
        />
      )}
    </Note>
  );
}
