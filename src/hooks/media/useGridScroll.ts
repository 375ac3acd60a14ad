import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { GridRow } from '@/models/grid';

/** Keeps the same item at the top when the columns change, and starts a new list from its top. */
export function useGridScroll(rows: readonly GridRow[], columns: number, scrollKey: unknown) {
  const list = useRef<FlashListRef<GridRow>>(null);
  const topItem = useRef(0);

  const restoreTopItem = useEffectEvent(() => {
    if (topItem.current === 0) return;
    const index = rows.findIndex((row) => row.end > topItem.current);
    void list.current?.scrollToIndex({ index, animated: false });
  });
  useEffect(() => restoreTopItem(), [columns]);

  useEffect(() => {
    topItem.current = 0;
    list.current?.scrollToTop({ animated: false });
  }, [scrollKey]);

  function onScroll() {
    topItem.current = rows[list.current?.getFirstVisibleIndex() ?? 0]?.start ?? 0;
  }

  return [list, onScroll] as const;
}
