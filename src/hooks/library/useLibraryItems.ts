import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useApp, useFocusedStore } from '@/hooks/app';
import type { LibraryQuery } from '@/models/library';
import type { SavedMedia } from '@/models/savedMedia';

const NO_ITEMS: readonly SavedMedia[] = [];

export const idOf = (media: SavedMedia) => media.id;

export function useLibraryLoaded(): boolean {
  const { library } = useApp();
  useEffect(() => void library.load(), [library]);
  return useStore(library.store, (state) => state.loaded);
}

export function useLibrarySelector<Value>(select: () => Value): Value {
  return useFocusedStore(useApp().library.store, select);
}

/** Start-up reads the newest records first, and they are a correct prefix of only this query. */
const isNewestFirstQuery = ({ tab, search, favouritesOnly, sort, descending }: LibraryQuery) =>
  tab === 'all' && search === '' && !favouritesOnly && sort === 'date' && descending;

export function useLibraryItems(query: LibraryQuery) {
  const { library } = useApp();
  const loaded = useLibraryLoaded();
  const canQuery = loaded || isNewestFirstQuery(query);
  return { loaded, items: useLibrarySelector(() => (canQuery ? library.query(query) : NO_ITEMS)) };
}

/**
 * The results of `query` at mount, or without a query the record `id`. The list follows edits and
 * deletes but keeps its members and order, so a rename never moves the viewer to another file.
 */
export function usePreviewItems(id: string, query?: LibraryQuery): readonly SavedMedia[] {
  const { library } = useApp();
  const [items, setItems] = useState(() => {
    if (query) return library.query(query);
    const media = library.find(id);
    return media ? [media] : NO_ITEMS;
  });

  useEffect(
    () =>
      library.store.subscribe((_state, previousState) => {
        // Before the library has loaded, the results were incomplete.
        if (query && !previousState.loaded) setItems(library.query(query));
        else setItems((previous) => previous.flatMap((media) => library.find(media.id) ?? []));
      }),
    [library, query],
  );

  return items;
}
