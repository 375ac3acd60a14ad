import { useState } from 'react';

/** Tracks one item of a changing list by key, and moves to a neighbour when it is removed. */
export function useCursor<T>(items: readonly T[], getKey: (item: T) => string, initialKey: string) {
  const [cursor, setCursor] = useState({ key: initialKey, index: 0 });
  // Pages moved since opening. Unlike `index`, it is unaffected by changes to `items`.
  const [pageOffset, setPageOffset] = useState(0);
  const [removedKey, setRemovedKey] = useState<string | null>(null);

  const hasCursorKey = (item: T | undefined) => item !== undefined && getKey(item) === cursor.key;
  const foundIndex = hasCursorKey(items[cursor.index])
    ? cursor.index
    : items.findIndex(hasCursorKey);
  const index = foundIndex >= 0 ? foundIndex : Math.min(cursor.index, items.length - 1);
  const item = items[index];
  if (foundIndex < 0 && removedKey !== cursor.key) setRemovedKey(cursor.key);
  if (item !== undefined && foundIndex !== cursor.index) setCursor({ key: getKey(item), index });

  function moveCursor(step: number) {
    const target = items[index + step];
    if (target !== undefined) setCursor({ key: getKey(target), index: index + step });
    // Also without a `target`, because a swipe has already moved the pager by `step`.
    setPageOffset(pageOffset + step);
  }

  return { item, index, pageOffset, removedKey, moveCursor };
}
