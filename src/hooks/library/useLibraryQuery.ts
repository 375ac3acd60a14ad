import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useEffect, useMemo, useState } from 'react';
import { useChangeSettings, useSetting } from '@/hooks/settings';
import type { LibraryQuery } from '@/models/library';
import type { TabRoutes } from '@/models/routes';
import type { Settings } from '@/models/settings';

export type LibraryScreenProps = BottomTabScreenProps<TabRoutes, 'Library'>;
export type LibraryFilter = Pick<LibraryQuery, 'tab' | 'search' | 'favouritesOnly'>;
export type ViewOptions = Pick<Settings, 'sort' | 'sortDescending' | 'layout'>;

export const NO_FILTER: LibraryFilter = { tab: 'all', search: '', favouritesOnly: false };
const LARGEST_FIRST: ViewOptions = { sort: 'size', sortDescending: true, layout: 'list' };

/** The Library's filter and view options, and the query that they produce. */
export function useLibraryQuery({ route: { params }, navigation }: LibraryScreenProps) {
  const changeSettings = useChangeSettings();
  const [filter, setFilter] = useState(NO_FILTER);

  // `largestFirst` overrides the stored options until the next tab press, and is never stored.
  const [override, setOverride] = useState<ViewOptions | null>(null);
  const [handledParams, setHandledParams] = useState<typeof params>();
  if (params?.largestFirst && params !== handledParams) {
    setHandledParams(params);
    setFilter(NO_FILTER);
    setOverride(LARGEST_FIRST);
  }
  useEffect(() => navigation.addListener('tabPress', () => setOverride(null)), [navigation]);

  const storedOptions = {
    sort: useSetting('sort'),
    sortDescending: useSetting('sortDescending'),
    layout: useSetting('layout'),
  };
  const options = override ?? storedOptions;
  const { sort, sortDescending } = options;
  // Never deferred: FlashList mutates its state during render, so a discarded render corrupts it.
  const query: LibraryQuery = useMemo(
    () => ({ ...filter, sort, descending: sortDescending }),
    [filter, sort, sortDescending],
  );

  function changeFilter(change: Partial<LibraryFilter>) {
    setFilter((previous) => ({ ...previous, ...change }));
  }

  function changeOptions(change: Partial<ViewOptions>) {
    if (override) setOverride({ ...override, ...change });
    changeSettings(change);
  }

  return { filter, changeFilter, options, changeOptions, query };
}
