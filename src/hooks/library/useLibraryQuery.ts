import { useMemo, useState } from 'react';
import { useSetting } from '@/hooks/settings';
import type { LibraryQuery } from '@/models/library';

export type LibraryFilter = Pick<LibraryQuery, 'tab' | 'search' | 'favouritesOnly'>;

export const NO_FILTER: LibraryFilter = { tab: 'all', search: '', favouritesOnly: false };

/** The filter, which another screen can set through `requested`, and the query that it makes. */
export function useLibraryQuery(requested: LibraryFilter | undefined) {
  const [filter, setFilter] = useState(requested ?? NO_FILTER);
  const [honoured, setHonoured] = useState(requested);
  if (requested && requested !== honoured) {
    setHonoured(requested);
    setFilter(requested);
  }

  const sort = useSetting('sort');
  const descending = useSetting('sortDescending');
  // Never deferred: FlashList changes its own state as it renders, so a dropped render breaks it.
  const query: LibraryQuery = useMemo(
    () => ({ ...filter, sort, descending }),
    [filter, sort, descending],
  );

  return {
    filter,
    changeFilter: (change: Partial<LibraryFilter>) => setFilter((last) => ({ ...last, ...change })),
    query,
  };
}
