import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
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

export function useLibraryItems(query: LibraryQuery) {
  const { library } = useApp();
  const loaded = useLibraryLoaded();
  return { loaded, items: useLibraryAnswer(() => (loaded ? library.query(query) : NOTHING)) };
}

/** What a preview pages through: the query's items, or without one the item alone. */
export function usePreviewItems(id: string, query?: LibraryQuery): readonly SavedMedia[] {
  const { library } = useApp();
  const queried = useLibraryAnswer(() => query && library.query(query));
  const alone = useLibraryAnswer(() => library.find(id));
  return queried ?? (alone ? [alone] : NOTHING);
}
