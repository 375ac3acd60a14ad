import pLimit from 'p-limit';
import { createCatalog } from './catalog';
import { createViews } from './catalog/views';
import type { LibraryContext, LibraryPorts } from './context';
import { remove, rename, setFavourite } from './editing';
import { createReconciler } from './gallery/reconciler';
import { createLedger } from './records/ledger';
import { saveDownload } from './saving/download';
import { failureOf } from './saving/failure';
import { sweepStaging } from './saving/staging';
import { createStatusSaver } from './saving/statuses';
import type { LibraryService } from './types';

export type { FinishedDownload, LibraryService, SaveOptions } from './types';

export function createLibraryService({ ports }: { ports: LibraryPorts }): LibraryService {
  const catalog = createCatalog();
  const { store, publish, query, totals } = createViews(catalog);
  const ledger = createLedger(ports, catalog, publish);
  const reconciler = createReconciler({ ports, catalog, ledger });
  const queue = pLimit(1);
  const context: LibraryContext = { ports, catalog, ledger, reconciler, inTurn };
  const saveStatuses = createStatusSaver(context);
  let loading: Promise<void> | undefined;
  let waitingReconcile: Promise<void> | undefined;

  function load(): Promise<void> {
    return (loading ??= queue(async () => {
      await ledger.catchUp();
      if (ledger.journal.size > 0) await reconciler.attempt();
      // An open entry may still need its staged file, to recognise its copy in the gallery.
      if (ledger.journal.size === 0) await sweepStaging(ports);
      await catalog.prepare(ports.shell);
      publish({ loaded: true });
    }));
  }

  function inTurn<T>(work: () => Promise<T>): Promise<T> {
    void load();
    return queue(work);
  }

  return {
    store,
    load,
    loadRecent: ledger.readRecent,

    // A run that has not yet begun will see all that a second one would.
    reconcile: () =>
      (waitingReconcile ??= inTurn(async () => {
        waitingReconcile = undefined;
        await reconciler.attempt();
        await catalog.prepare(ports.shell);
      })),

    saveStatuses: (items, options) => load().then(() => saveStatuses(items, options)),
    saveDownload: (download) => inTurn(() => saveDownload(context, download)).catch(failureOf),
    rename: (id, typedName) => inTurn(() => rename(context, id, typedName)),
    remove: (ids, onProgress) => remove(context, ids, onProgress),
    setFavourite: (ids, favourite) => setFavourite(context, ids, favourite),

    forgetDeletesExcept: (listedHashes) =>
      inTurn(() => {
        const unlisted = [...ledger.deletes.keys()].filter((hash) => !listedHashes.has(hash));
        return ledger.note({ deletes: { remove: unlisted } });
      }),

    isSaved: catalog.isSaved,
    find: catalog.find,
    query,
    totals,
  };
}
