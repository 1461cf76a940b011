import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Frame } from '../../components/Frame';
import { List } from '../../components/List';
import { space } from '../../constants/layout';
import { useLayout } from '../../context/LayoutContext';
import type { Found } from '../../domain/search';
import { useColumnInset } from '../../hooks/useSpacing';
import type { TabScreenProps } from '../../navigation/routes';
import { LibraryHeader } from './LibraryHeader';
import { LibraryRow, ROW_MARGIN } from './LibraryRow';
import { NoRecipes } from './NoRecipes';
import { NO_FILTERS, useLibrary } from './useLibrary';

export function LibraryScreen({ route: { params } }: TabScreenProps<'Library'>) {
  const [filters, setFilters] = useState(NO_FILTERS);
  // Each arrival with parameters brings a new object, and is obeyed once.
  const [obeyed, setObeyed] = useState<typeof params>();
  if (params !== obeyed) {
    setObeyed(params);
    if (params?.show === 'saved') setFilters({ ...NO_FILTERS, savedOnly: true });
  }

  // Not deferred: FlashList takes in new data while it renders, and crashes if that is interrupted.
  const found = useLibrary(filters);
  const { roomy } = useLayout();
  const inset = useColumnInset(roomy);
  const list = useRef<FlashListRef<Found>>(null);
  useScrollToTop(list);

  return (
    <Frame>
      <List
        ref={list}
        data={found}
        numColumns={roomy ? 2 : 1}
        keyExtractor={({ entry }) => entry.recipe.id}
        renderItem={({ item }) => <LibraryRow entry={item.entry} through={item.through} />}
        contentContainerStyle={{ paddingHorizontal: inset - ROW_MARGIN, paddingVertical: space.m }}
        ListHeaderComponent={
          <View style={styles.block}>
            <LibraryHeader
              filters={filters}
              count={found.length}
              onChange={(changes) => setFilters((current) => ({ ...current, ...changes }))}
            />
          </View>
        }
        ListEmptyComponent={
          <View style={styles.block}>
            <NoRecipes filters={filters} onChange={setFilters} />
          </View>
        }
      />
    </Frame>
  );
}

const styles = StyleSheet.create({
  block: { marginHorizontal: ROW_MARGIN, marginBottom: space.xs },
});
