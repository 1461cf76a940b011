import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { Column } from '../../components/Column';
import { Frame } from '../../components/Frame';
import { GroupItem } from '../../components/Group';
import { List } from '../../components/List';
import { Stack } from '../../components/Stack';
import { space } from '../../constants/layout';
import { useLayout } from '../../context/LayoutContext';
import { rangeText } from '../../domain/shopping/ranges';
import { useNeeds } from '../../hooks/useNeeds';
import { useColumnPadding } from '../../hooks/useSpacing';
import { AddItemField } from './AddItemField';
import { AllChecked } from './AllChecked';
import { ClearChecks } from './ClearChecks';
import { DaysSheet } from './DaysSheet';
import { HouseholdSheet } from './HouseholdSheet';
import { ListEntry } from './ListEntry';
import { ListOptions } from './ListOptions';
import { NeedSheet } from './NeedSheet';
import { ShoppingHeader } from './ShoppingHeader';
import { ShoppingProgress } from './ShoppingProgress';
import { useListDays } from './useListDays';
import { type ListItem, useListItems } from './useListItems';
import { useTicks } from './useTicks';

/** The width, at normal text size, at which the count and both options share a line. */
const OPTIONS_FIT_FROM = 360;

export function ShoppingScreen() {
  const { short, largeText, width, fontScale } = useLayout();
  const columnPadding = useColumnPadding();
  const { range, home } = useListDays();
  const needs = useNeeds(range);
  const { lingering, onTick } = useTicks();
  const items = useListItems(needs, lingering);
  const [sheet, setSheet] = useState<'days' | 'household'>();
  const [infoId, setInfoId] = useState<string>();
  const list = useRef<FlashListRef<ListItem>>(null);
  const input = useRef<TextInput>(null);
  const days = rangeText(range);
  const explained = needs.find(({ ingredient }) => ingredient.id === infoId);

  useScrollToTop(list);
  useEffect(() => list.current?.scrollToTop({ animated: false }), [days]);

  // The field is the last thing in the list, and new items and the keyboard both push it down.
  function keepFieldInView() {
    if (input.current?.isFocused())
      list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  function addItem() {
    input.current?.focus();
    keepFieldInView();
  }

  const headerPinned = !short && !largeText;
  const optionsPinned = !largeText && width / fontScale >= OPTIONS_FIT_FROM;
  const header = (
    <ShoppingHeader
      range={range}
      home={home}
      needs={needs}
      onAddItem={addItem}
      onChooseDays={() => setSheet('days')}
    />
  );
  const options = <ListOptions onHousehold={() => setSheet('household')} />;

  return (
    <Frame>
      <Column>
        {headerPinned && header}
        <ShoppingProgress needs={needs} beside={optionsPinned && options} />
      </Column>
      <Stack fill onLayout={keepFieldInView}>
        <List
          ref={list}
          data={items}
          keyExtractor={({ key }) => key}
          getItemType={({ type }) => type}
          renderItem={({ item }) => <ListEntry entry={item} onTick={onTick} onInfo={setInfoId} />}
          contentContainerStyle={columnPadding}
          onContentSizeChange={keepFieldInView}
          ListHeaderComponent={
            <>
              {!headerPinned && header}
              {!optionsPinned && options}
            </>
          }
          ListFooterComponent={
            <Stack gap="m" style={styles.footer}>
              <GroupItem first={items.at(-1)?.type !== 'own'} last>
                <AddItemField input={input} />
              </GroupItem>
              <AllChecked needs={needs} days={days} />
              <ClearChecks range={range} />
            </Stack>
          }
        />
      </Stack>
      {sheet === 'days' && <DaysSheet range={range} onClose={() => setSheet(undefined)} />}
      {sheet === 'household' && <HouseholdSheet onClose={() => setSheet(undefined)} />}
      {explained && <NeedSheet need={explained} onClose={() => setInfoId(undefined)} />}
    </Frame>
  );
}

const styles = StyleSheet.create({ footer: { paddingBottom: space.l } });
