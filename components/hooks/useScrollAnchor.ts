import { useRef, type RefObject } from 'react';
import type { FlatList, ScrollViewProps } from 'react-native';

interface ScrollAnchor<Item> extends Pick<ScrollViewProps, 'onScroll' | 'onContentSizeChange'> {
  ref: RefObject<FlatList<Item> | null>;
}

interface GridLayout {
  columnCount: number;
  rowHeight: number;
  /** The height of what scrolls above the first row. */
  headerHeight: number;
}

/** Props for a grid that keeps its first visible item in view when a rotation changes its rows. */
export function useScrollAnchor<Item>({ columnCount, rowHeight, headerHeight }: GridLayout): ScrollAnchor<Item> {
  const list = useRef<FlatList<Item>>(null);
  const anchor = useRef({ itemIndex: 0, columnCount, rowHeight });

  function hasLayoutChanged(): boolean {
    return anchor.current.columnCount !== columnCount || anchor.current.rowHeight !== rowHeight;
  }

  return {
    ref: list,
    onScroll({ nativeEvent: { contentOffset } }) {
      if (hasLayoutChanged()) return;
      anchor.current.itemIndex = Math.max(0, Math.round((contentOffset.y - headerHeight) / rowHeight)) * columnCount;
    },
    // The list cannot scroll until its new content has been laid out.
    onContentSizeChange() {
      if (!hasLayoutChanged()) return;
      const { itemIndex } = anchor.current;
      anchor.current = { itemIndex, columnCount, rowHeight };
      const offset = itemIndex === 0 ? 0 : headerHeight + Math.floor(itemIndex / columnCount) * rowHeight;
      list.current?.scrollToOffset({ offset, animated: false });
    },
  };
}
