import type { StatusItem } from '@/models/status';
import type { SaveSummary } from '@/models/statusList';
import type { Unsubscribe } from '@/ports';
import { createStatusesState } from '@/stores/statuses';
import { coalesce } from './coalesce';
import { createFolders } from './folders';
import { createKeeper } from './keeper';
import { createScanner } from './scanner';
import type { StatusDependencies } from './types';

export type StatusService = ReturnType<typeof createStatusService>;

export function createStatusService(dependencies: StatusDependencies) {
  const { ports, settings } = dependencies;
  const store = createStatusesState();
  const scanner = createScanner(dependencies, store);
  const keeper = createKeeper(dependencies, scanner, store);
  let cancelTimer: Unsubscribe | undefined;
  let started = false;

  const keepUp = coalesce(async () => {
    started = true;
    cancelTimer?.();
    const readyAt = await keeper.catchUp(settings.store.getState().autosave ? 'both' : 'none');
    if (readyAt === null) return;
    cancelTimer = ports.clock.after(Math.max(0, readyAt - ports.clock.now()), refresh);
  });

  async function refresh(): Promise<void> {
    await scanner.scan();
    void keepUp();
  }

  // Loading the settings also flips the switch, and must not start the library's full load.
  settings.store.subscribe((now, before) => {
    if (started && now.autosave !== before.autosave) void refresh();
  });

  return {
    store,
    ...createFolders(dependencies, refresh),

    /** Puts the granted folders' statuses in the store, without touching the library. */
    scan: scanner.scan,
    /** Autosaves what the last scan found, or with autosave off only mends short copies. */
    keepUp,
    /** Both of those. It resolves after the scan, while the saving goes on. */
    refresh,

    async save(items: readonly StatusItem[]): Promise<SaveSummary> {
      const onProgress = (done: number, total: number) =>
        store.setState({ saving: { done, total } });
      onProgress(0, items.length);
      const { summary, stale } = await keeper.keep(items, { mode: 'asked', onProgress });
      if (stale) await refresh();
      store.setState({ saving: null });
      return summary;
    },

    /** For the headless task. It sets no timer: a file that is too young waits for the next run. */
    async saveInBackground(): Promise<void> {
      const { autosave, backgroundAutosave, backgroundKinds } = settings.store.getState();
      if (!autosave || !backgroundAutosave) return;
      await scanner.scan();
      await keeper.catchUp(backgroundKinds);
      await settings.update({ backgroundRanAt: ports.clock.now() });
    },

    acknowledgeAutosave: () => store.setState({ autosaved: 0 }),
  };
}
