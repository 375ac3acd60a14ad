import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useApp } from '@/hooks/app';
import type { LibraryQuery } from '@/models/library';
import type { SavedMedia } from '@/models/savedMedia';

const NOTHING: readonly SavedMedia[] = [];
const ignoreChanges = () => () => {};

export const idOf = (media: SavedMedia) => media.id;

export function useLibraryLoaded(): boolean {
  const { library } = useApp();
  useEffect(() => void library.load(), [library]);
  return useStore(library.store, (state) => state.loaded);
}

/** Follows the library only while the screen shows, so that saving elsewhere pays nothing for it. */
export function useLibraryAnswer<Answer>(ask: () => Answer): Answer {
  const { store } = useApp().library;
  return useSyncExternalStore(useIsFocused() ? store.subscribe : ignoreChanges, ask);
}

/** Start-up reads the newest records first, and they are a correct prefix of only this query. */
const isNewestFirstQuery = ({ tab, search, favouritesOnly, sort, descending }: LibraryQuery) =>
  tab === 'all' && search === '' && !favouritesOnly && sort === 'date' && descending;

export function useLibraryItems(query: LibraryQuery) {
  const { library } = useApp();
  const loaded = useLibraryLoaded();
  const canQuery = loaded || isNewestFirstQuery(query);
  return { loaded, items: useLibraryAnswer(() => (canQuery ? library.query(query) : NOTHING)) };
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
    return media ? [media] : NOTHING;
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
