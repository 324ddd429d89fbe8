import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';

import { OrderedCell } from './OrderedCell';
import { useRowFocus } from './useRowFocus';

interface RecyclingListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
}

/** In a browser, the Tab key and screen readers follow the DOM, so it must match the rows. */
export function RecyclingList<Item>(props: RecyclingListProps<Item>) {
  const { data, keyExtractor } = props;
  const { recordFocus, restoreFocus } = useRowFocus((index) => {
    const item = data?.[index];
    return item && keyExtractor ? keyExtractor(item, index) : String(index);
  });
  return (
    <FlashList
      {...props}
      CellRendererComponent={OrderedCell}
      // A cell in the pool stays mounted, which would put a distant row in the reading order.
      maxItemsInRecyclePool={0}
      onFocus={recordFocus}
      onCommitLayoutEffect={restoreFocus}
    />
  );
}
