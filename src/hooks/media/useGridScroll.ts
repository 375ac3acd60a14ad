import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { GridRow } from '@/models/grid';

/**
 * Keeps the top item in view when `columns` changes. A new `scrollKey`, or a press on the active
 * tab, scrolls to the top.
 */
export function useGridScroll(rows: readonly GridRow[], columns: number, scrollKey: unknown) {
  const list = useRef<FlashListRef<GridRow>>(null);
  const topItemIndex = useRef(0);
  useScrollToTop(list);

  const restoreTopItem = useEffectEvent(() => {
    if (topItemIndex.current === 0) return;
    const index = rows.findIndex((row) => row.end > topItemIndex.current);
    void list.current?.scrollToIndex({ index, animated: false });
  });
  useEffect(() => restoreTopItem(), [columns]);

  useEffect(() => {
    topItemIndex.current = 0;
    list.current?.scrollToTop({ animated: false });
  }, [scrollKey]);

  function onScroll() {
    topItemIndex.current = rows[list.current?.getFirstVisibleIndex() ?? 0]?.start ?? 0;
  }

  return [list, onScroll] as const;
}
