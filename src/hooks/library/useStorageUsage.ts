import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { MINUTE_MS } from '@/constants/limits';
import { useApp, useNow } from '@/hooks/app';
import { selectPartialBytes } from '@/stores/downloads';
import { useLibraryLoaded, useLibrarySelector } from './useLibraryItems';

export const useLibraryTotals = () => useLibrarySelector(useApp().library.totals);

/** `freeBytes` is null while the system has not told it. */
export function useStorageUsage() {
  const { downloads, ports } = useApp();
  const loaded = useLibraryLoaded();
  const totals = useLibraryTotals();
  const partialBytes = useStore(downloads.store, selectPartialBytes);
  const now = useNow(MINUTE_MS);
  const [freeBytes, setFreeBytes] = useState<number | null>(null);

  useEffect(() => {
    ports.files.freeBytes().then(setFreeBytes, () => setFreeBytes(null));
  }, [ports, totals, now]);

  return { loaded, totals, partialBytes, freeBytes };
}
