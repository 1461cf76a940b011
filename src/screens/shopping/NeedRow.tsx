import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Checked } from '../../components/CheckMark';
import { CheckName, CheckRow } from '../../components/CheckRow';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { space } from '../../constants/layout';
import { useLayout } from '../../context/LayoutContext';
import { useStore } from '../../context/StoreContext';
import {
  afterTap,
  checksOf,
  coveredQty,
  type RowState,
  rowState,
  tapsBack,
  withRow,
} from '../../domain/shopping/checks';
import type { Need } from '../../domain/shopping/needs';
import { type RowText, rowText } from '../../domain/shopping/rowText';
import { usePreference } from '../../hooks/usePreference';
import { useSelected } from '../../hooks/useRecords';
import { RowWithButton } from './RowWithButton';
import type { OnTick } from './useTicks';

interface NeedRowProps {
  need: Need;
  onTick: OnTick;
  onInfo: (ingredientId: string) => void;
}

const CHECKED: Record<RowState, Checked> = { unchecked: false, partial: 'mixed', checked: true };

function Wording({ text, state }: { text: RowText; state: RowState }) {
  const { narrow, largeText } = useLayout();
  const stacked = narrow || largeText;
  const amount = (
    <Text tone={state === 'checked' ? 'quiet' : 'text'} style={!stacked && styles.amount}>
      {text.amount}
    </Text>
  );
  return (
    <View style={styles.wording}>
      <Stack fill>
        <CheckName name={text.name} checked={state === 'checked'} />
        {stacked && amount}
        <Text size="caption" tone={state === 'partial' ? 'done' : 'quiet'}>
          {text.detail}
        </Text>
      </Stack>
      {!stacked && amount}
    </View>
  );
}

export function NeedRow({ need, onTick, onInfo }: NeedRowProps) {
  const { checks } = useStore();
  const units = usePreference('units');
  const covered = useSelected('checks', (all) => coveredQty(need, all));
  const state = rowState(need, covered);
  const text = rowText(need, covered, units);

  // A partial row is worded differently once ticked. Both wordings take up room, one unseen, so
  // that the tick cannot change the row's height. Rows are recycled, hence the check on `need`.
  const [wasPartial, setWasPartial] = useState<{ need: Need; covered: number }>();
  const earlier = wasPartial?.need === need ? wasPartial.covered : undefined;
  const unseen = state === 'partial' ? need.total : earlier;

  function tick() {
    const now = checks.get();
    const [before, after] = [checksOf(need, now), afterTap(need, now)];
    if (state === 'partial') setWasPartial({ need, covered });
    onTick({
      id: need.ingredient.id,
      name: text.name,
      checked: state !== 'checked',
      tapsBack: tapsBack(need, now),
      undo: () => checks.update((all) => withRow(all, need, before)),
    });
    checks.update((all) => withRow(all, need, after));
  }

  return (
    <RowWithButton
      glyph={Info}
      label={`About ${text.name}`}
      onPress={() => onInfo(need.ingredient.id)}
    >
      <CheckRow label={`${text.name}, ${text.amount}`} checked={CHECKED[state]} onPress={tick}>
        <View style={styles.layers}>
          <Wording text={text} state={state} />
          {unseen !== undefined && (
            <View aria-hidden style={styles.unseen}>
              <Wording text={rowText(need, unseen, units)} state={state} />
            </View>
          )}
        </View>
      </CheckRow>
    </RowWithButton>
  );
}

const styles = StyleSheet.create({
  layers: { flexDirection: 'row' },
  wording: { width: '100%', flexDirection: 'row', alignItems: 'center', gap: space.xs },
  unseen: { width: '100%', marginLeft: '-100%', opacity: 0 },
  amount: { maxWidth: '45%', textAlign: 'right' },
});
