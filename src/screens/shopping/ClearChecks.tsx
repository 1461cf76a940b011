import { useState } from 'react';

import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { useStore } from '../../context/StoreContext';
import { withDaysRestored, withoutDays } from '../../domain/shopping/checks';
import { withOwnItemsRestored } from '../../domain/shopping/ownItems';
import { covers, type DayRange, rangeText } from '../../domain/shopping/ranges';
import { counted } from '../../domain/words';
import { useSelected } from '../../hooks/useRecords';
import { showToast } from '../../services/toast';

export function ClearChecks({ range }: { range: DayRange }) {
  const { checks, ownItems } = useStore();
  const anyChecks = useSelected('checks', (all) => all.some(({ day }) => covers(range, day)));
  const ownChecked = useSelected('ownItems', (all) => all.filter(({ checked }) => checked).length);
  const [asking, setAsking] = useState(false);
  const days = rangeText(range);
  const alsoOwn =
    ownChecked > 0 ? ` It also removes ${counted(ownChecked, 'checked item')} of your own.` : '';

  function clear() {
    const earlier = { checks: checks.get(), ownItems: ownItems.get() };
    checks.update((all) => withoutDays(all, range));
    ownItems.update((all) => all.filter(({ checked }) => !checked));
    setAsking(false);
    showToast(`Checks cleared for ${days}`, () => {
      checks.update((all) => withDaysRestored(all, earlier.checks, range));
      ownItems.update((all) => withOwnItemsRestored(all, earlier.ownItems));
    });
  }

  return (
    <>
      <Button
        small
        kind="outline"
        label="Clear checks"
        disabled={!anyChecks && ownChecked === 0}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Dialog
          destructive
          title={`Clear checks for ${days}?`}
          message={`This unchecks the list for ${days}, and no other day.${alsoOwn}`}
          confirmLabel="Clear checks"
          onConfirm={clear}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
