import { useRef, type RefObject } from 'react';
import type { FlatList, ScrollViewProps } from 'react-native';

interface ScrollAnchor<Item> extends Pick<ScrollViewProps, 'onScroll' | 'onContentSizeChange'> {
  ref: RefObject<FlatList<Item> | null>;
}

/** Props for a grid that keeps its first visible item in view when a rotation changes its rows. */
export function useScrollAnchor<Item>(columnCount: number, rowHeight: number): ScrollAnchor<Item> {
  const list = useRef<FlatList<Item>>(null);
  const anchor = useRef({ itemIndex: 0, columnCount, rowHeight });

  function hasLayoutChanged(): boolean {
    return anchor.current.columnCount !== columnCount || anchor.current.rowHeight !== rowHeight;
  }

  return {
    ref: list,
    onScroll({ nativeEvent: { contentOffset } }) {
      if (hasLayoutChanged()) return;
      anchor.current.itemIndex = Math.max(0, Math.round(contentOffset.y / rowHeight)) * columnCount;
    },
    // The list cannot scroll until its new content has been laid out.
    onContentSizeChange() {
      if (!hasLayoutChanged()) return;
      const { itemIndex } = anchor.current;
      anchor.current = { itemIndex, columnCount, rowHeight };
      list.current?.scrollToOffset({ offset: Math.floor(itemIndex / columnCount) * rowHeight, animated: false });
    },
  };
}
