import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import {
  createContext,
  use,
  useLayoutEffect,
  useRef,
  type ReactElement,
  type Ref,
  type RefObject,
} from 'react';
import { View, type ViewProps } from 'react-native';

export type { FlashListRef as ListRef, ListRenderItemInfo } from '@shopify/flash-list';

const RowCountContext = createContext<RefObject<number>>({ current: 0 });

interface CellProps extends ViewProps {
  index: number;
  ref: Ref<View>;
}

/** A layout event can arrive after its row was removed, and FlashList would throw (issue 2291). */
function Cell({ index, onLayout, ...viewProps }: CellProps): ReactElement {
  const rowCountRef = use(RowCountContext);
  return (
    <View {...viewProps} onLayout={event => index < rowCountRef.current && onLayout?.(event)} />
  );
}

interface ListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
}

/** A FlashList whose data may shrink. The issue numbers are those of Shopify/flash-list. */
export function List<Item>(props: ListProps<Item>): ReactElement {
  const rowCount = props.data?.length ?? 0;
  const rowCountRef = useRef(rowCount);
  useLayoutEffect(() => {
    rowCountRef.current = rowCount;
  }, [rowCount]);
  return (
    <RowCountContext value={rowCountRef}>
      <FlashList
        CellRendererComponent={Cell}
        // A pooled cell can keep an index past the data, and its render would throw (issue 2440).
        // A row that leaves still passes its cell to one that enters in the same update.
        maxItemsInRecyclePool={0}
        {...props}
      />
    </RowCountContext>
  );
}
