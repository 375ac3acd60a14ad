import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { createSelection, type Selection } from '@/stores/selection';

export type { Selection };

/** A selection among `pool`. It never re-renders its owner, and ends when the screen is left. */
export function useMultiSelect<T>(pool: readonly T[], keyOf: (item: T) => string): Selection<T> {
  const navigation = useNavigation();
  const [selection] = useState(() => createSelection(keyOf));
  useEffect(() => selection.keepWithin(pool), [selection, pool]);
  useEffect(() => navigation.addListener('blur', selection.clear), [navigation, selection]);
  return selection;
}

export function useIsSelecting<T>(selection: Selection<T>): boolean {
  return useStore(selection.store, (state) => state.active);
}

export function useSelectedCount<T>(selection: Selection<T>): number {
  return useStore(selection.store, (state) => state.count);
}

export function useIsSelected<T>(selection: Selection<T>, item: T): boolean {
  return useStore(selection.store, () => selection.has(item));
}

export function useAllSelected<T>(selection: Selection<T>, test: (item: T) => boolean): boolean {
  return useStore(selection.store, (state) => state.count > 0 && selection.every(test));
}

/** The selected item, when there is exactly one. */
export function useOnlySelected<T>(selection: Selection<T>): T | undefined {
  return useStore(selection.store, (state) =>
    state.count === 1 ? selection.items()[0] : undefined,
  );
}
