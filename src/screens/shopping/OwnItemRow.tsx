import X from 'lucide-react-native/icons/x';

import { CheckName, CheckRow } from '../../components/CheckRow';
import { useStore } from '../../context/StoreContext';
import type { OwnItem } from '../../domain/records';
import { withOwnItemChecked, withOwnItemsRestored } from '../../domain/shopping/ownItems';
import { showToast } from '../../services/toast';
import { RowWithButton } from './RowWithButton';
import { ownKey } from './useListItems';
import type { OnTick } from './useTicks';

export function OwnItemRow({
  item: { id, text, checked },
  onTick,
}: {
  item: OwnItem;
  onTick: OnTick;
}) {
  const { ownItems } = useStore();
  const setChecked = (value: boolean) =>
    ownItems.update((all) => withOwnItemChecked(all, id, value));

  function tick() {
    onTick({
      id: ownKey(id),
      name: text,
      checked: !checked,
      tapsBack: true,
      undo: () => setChecked(checked),
    });
    setChecked(!checked);
  }

  function remove() {
    const earlier = ownItems.get();
    ownItems.update((all) => all.filter((other) => other.id !== id));
    showToast(`${text} deleted`, () =>
      ownItems.update((all) => withOwnItemsRestored(all, earlier)),
    );
  }

  return (
    <RowWithButton glyph={X} label={`Delete ${text}`} onPress={remove}>
      <CheckRow label={text} checked={checked} onPress={tick}>
        <CheckName name={text} checked={checked} />
      </CheckRow>
    </RowWithButton>
  );
}
