import { GroupItem } from '../../components/Group';
import { AisleHeading, OwnItemsHeading } from './ListHeadings';
import { NeedRow } from './NeedRow';
import { OwnItemRow } from './OwnItemRow';
import type { ListItem } from './useListItems';
import type { OnTick } from './useTicks';

interface ListEntryProps {
  entry: ListItem;
  onTick: OnTick;
  onInfo: (ingredientId: string) => void;
}

export function ListEntry({ entry, onTick, onInfo }: ListEntryProps) {
  switch (entry.type) {
    case 'aisle':
      return <AisleHeading section={entry.section} />;
    case 'need':
      return (
        <GroupItem first={entry.first} last={entry.last}>
          <NeedRow need={entry.need} onTick={onTick} onInfo={onInfo} />
        </GroupItem>
      );
    case 'ownHeading':
      return <OwnItemsHeading />;
    case 'own':
      return (
        <GroupItem first={entry.first} last={false}>
          <OwnItemRow item={entry.item} onTick={onTick} />
        </GroupItem>
      );
  }
}
