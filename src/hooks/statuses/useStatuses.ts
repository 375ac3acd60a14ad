import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useApp } from '@/hooks/app';
import { useSetting } from '@/hooks/settings';
import type { StatusItem } from '@/models/status';
import { mergeStatuses } from '@/models/statusList';
import { useShownFolders } from './useAccounts';

/** The statuses of the accounts on show, newest first. */
export function useStatuses(): readonly StatusItem[] {
  const folders = useShownFolders();
  const lists = useStore(
    useApp().statuses.store,
    useShallow(({ listings }) => folders.map(({ uri }) => listings[uri]?.items)),
  );
  return useMemo(() => mergeStatuses(lists.filter((list) => list !== undefined)), [lists]);
}

/** While `filtering` is off, a save does not re-render the caller. */
export function useUnsaved(items: readonly StatusItem[], filtering = true): readonly StatusItem[] {
  const { library } = useApp();
  return useStore(
    library.store,
    useShallow(() =>
      filtering ? items.filter(({ originHash }) => !library.isSaved(originHash)) : items,
    ),
  );
}

/** What the two grids show, apart and together. */
export function useStatusGrids() {
  const all = useUnsaved(useStatuses(), useSetting('hideSaved'));
  return useMemo(
    () => ({
      all,
      image: all.filter(({ kind }) => kind === 'image'),
      video: all.filter(({ kind }) => kind === 'video'),
    }),
    [all],
  );
}

/** Those that are still listed. Saving one while Hide saved is on does not take it away. */
export function useStatusesAmong(uris: readonly string[]): readonly StatusItem[] {
  const items = useStatuses();
  return useMemo(() => {
    const wanted = new Set(uris);
    return items.filter(({ uri }) => wanted.has(uri));
  }, [items, uris]);
}

export function useIsSaved({ originHash }: StatusItem): boolean {
  const { library } = useApp();
  return useStore(library.store, () => library.isSaved(originHash));
}

export function useScanProgress() {
  return useStore(useApp().statuses.store, (state) => state.scanning);
}
