import { useState } from 'react';

/** A place in a changing list. It follows its item; when that goes, a neighbour takes over. */
export function useCursor<T>(items: readonly T[], keyOf: (item: T) => string, initialKey: string) {
  // `turns` counts the pages turned, which a change to the list leaves alone.
  const [place, setPlace] = useState({ key: initialKey, index: 0, turns: 0 });

  const holdsKey = (item: T | undefined) => item !== undefined && keyOf(item) === place.key;
  const found = holdsKey(items[place.index]) ? place.index : items.findIndex(holdsKey);
  const index = found >= 0 ? found : Math.min(place.index, items.length - 1);
  const item = items[index];
  if (item !== undefined && found !== place.index) setPlace({ ...place, key: keyOf(item), index });

  function turn(by: number) {
    const next = items[index + by];
    if (next !== undefined)
      setPlace({ key: keyOf(next), index: index + by, turns: place.turns + by });
  }

  return { item, index, turns: place.turns, turn };
}
