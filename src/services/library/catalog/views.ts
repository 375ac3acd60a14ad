import type { LibraryQuery, LibraryTotals } from '@/models/library';
import type { SavedMedia } from '@/models/savedMedia';
import { createLibraryState, type LibraryState } from '@/stores/library';
import type { Catalog } from '.';

// More than the screens can show at once, so that no selector's answer is dropped under it.
const QUERIES_KEPT = 8;

/** What the screens read: answers that keep their identity until a change is published. */
export function createViews(catalog: Catalog) {
  const store = createLibraryState();
  const results = new Map<string, readonly SavedMedia[]>();
  let totals: LibraryTotals | undefined;

  function publish(change?: Pick<LibraryState, 'loaded'>): void {
    results.clear();
    totals = undefined;
    store.setState(({ revision }) => ({ ...change, revision: revision + 1 }));
  }

  function query(asked: LibraryQuery): readonly SavedMedia[] {
    const key = [
      asked.tab,
      asked.favouritesOnly,
      asked.sort,
      asked.descending,
      asked.search,
    ].join();
    const result = results.get(key) ?? catalog.select(asked);
    results.delete(key);
    results.set(key, result);
    const [leastRecent] = results.keys();
    if (results.size > QUERIES_KEPT) results.delete(leastRecent!);
    return result;
  }

  return { store, publish, query, totals: () => (totals ??= catalog.totals()) };
}
