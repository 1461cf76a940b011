import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type Ref, useLayoutEffect, useRef } from 'react';
import { Keyboard, type LayoutChangeEvent, View, type ViewProps } from 'react-native';

/**
 * Drops layout events that arrive after the cell has unmounted. FlashList 2.0.2 throws "index out of
 * bounds" for them once `data` has shrunk, for example during a search.
 */
function ListCell({ onLayout, ...viewProps }: ViewProps) {
  const isMounted = useRef(false);
  useLayoutEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  function handleLayout(event: LayoutChangeEvent) {
    if (isMounted.current) onLayout?.(event);
  }

  return <View {...viewProps} onLayout={handleLayout} />;
}

interface ListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
}

/** FlashList with the scroll and keyboard settings that every list in the app uses. */
export function List<Item>(props: ListProps<Item>) {
  return (
    <FlashList
      CellRendererComponent={ListCell}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      {...props}
    />
  );
}
