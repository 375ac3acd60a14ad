import pLimit from 'p-limit';
import { coalesceCalls } from '@/utils/coalesce';
import { createCatalog } from './catalog';
import { createViews } from './catalog/views';
import type { LibraryContext, LibraryPorts } from './context';
import { removeMedia, rename, setFavourite } from './editing';
import { createReconciler } from './gallery/reconciler';
import { createLedger } from './records/ledger';
import { saveDownload } from './saving/download';
import { failureOf } from './saving/failure';
import { sweepStaging } from './saving/staging';
import { createStatusSaver } from './saving/statuses';
import type { LibraryService } from './types';

export type { LibraryService, SaveOptions } from './types';

export function createLibraryService({ ports }: { ports: LibraryPorts }): LibraryService {
  const catalog = createCatalog();
  const { store, publish, query, totals } = createViews(catalog);
  const ledger = createLedger(ports, catalog, publish);
  const reconciler = createReconciler({ ports, catalog, ledger });
  const queue = pLimit(1);
  const context: LibraryContext = { ports, catalog, ledger, reconciler, enqueue };
  const saveStatuses = createStatusSaver(context);
  let loading: Promise<void> | undefined;

  function load(): Promise<void> {
    return (loading ??= queue(async () => {
      await ledger.syncWithStorage();
      if (ledger.journal.size > 0) await reconciler.attempt();
      // An open entry may still need its staged file, to recognise its copy in the gallery.
      if (ledger.journal.size === 0) await sweepStaging(ports);
      await catalog.prepare(ports.shell);
      publish({ loaded: true });
    }));
  }

  function enqueue<T>(task: () => Promise<T>): Promise<T> {
    void load();
    return queue(task);
  }

  /** Re-indexes in slices after `change`, so that the next query does not block to do it. */
  function reindexAfter<T>(change: Promise<T>): Promise<T> {
    return change.finally(() => catalog.prepare(ports.shell));
  }

  return {
    store,
    load,
    loadRecent: ledger.readRecent,

    reconcile: coalesceCalls(async () => {
      await reconciler.attempt();
      await catalog.prepare(ports.shell);
    }, enqueue),

    saveStatuses: (items, options) => reindexAfter(load().then(() => saveStatuses(items, options))),
    saveDownload: (download) =>
      reindexAfter(enqueue(() => saveDownload(context, download)).catch(failureOf)),
    rename: (id, typedName) => reindexAfter(enqueue(() => rename(context, id, typedName))),
    remove: (ids, onProgress) => reindexAfter(removeMedia(context, ids, onProgress)),
    setFavourite: (ids, favourite) => reindexAfter(setFavourite(context, ids, favourite)),
    pruneDeletes: (listedNames) => enqueue(() => ledger.pruneDeletes(listedNames)),

    isSaved: catalog.isSaved,
    find: catalog.find,
    query,
    totals,
  };
}
